import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Emoji } from '../../../components/Emoji';
import type { MemberActivity } from '../../../domain';
import { radii, spacing } from '../../../theme';

export function MemberActivityCard({ member, submittedMissions }: MemberActivity): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.card}>
      <Avatar member={member} size={48} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{member.name}</AppText>
        {submittedMissions.map(({ missionId, mission, completion }) => {
          const title = mission?.title ?? t('missions.unknown');
          const isPending = completion?.status === 'pending';
          return (
            <View key={missionId} style={styles.mission}>
              <Emoji value={mission?.emoji} size={15} />
              <AppText variant="caption" color={isPending ? 'warning' : 'secondaryText'}>
                {isPending ? `${title} · ${t('status.pending')}` : title}
              </AppText>
            </View>
          );
        })}
        {submittedMissions.length === 0 && (
          <AppText variant="caption" color="secondaryText">
            {t('review.noActivity')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  text: { flex: 1, gap: 2 },
  mission: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
