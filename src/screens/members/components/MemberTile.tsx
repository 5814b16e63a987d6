import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Flame from 'lucide-react-native/icons/flame';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { SpringPressable } from '../../../components/SpringPressable';
import { useLocale } from '../../../contexts/LocaleContext';
import { useActions } from '../../../contexts/StoreContext';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import type { MemberOverview } from '../../../domain';
import { spacing, type Theme } from '../../../theme';

export const MemberTile = memo(function MemberTile({
  member,
  balance,
  currentStreakDays,
  missionCount,
  remainingMissionCount,
}: MemberOverview): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatNumber } = useLocale();
  const navigation = useNavigation();
  const { selectMember } = useActions();

  function getProgressText(): string {
    if (missionCount === 0) return t('members.nothingToday');
    if (remainingMissionCount === 0) return t('members.allDone');
    return t('members.remaining', { count: remainingMissionCount });
  }

  function openMember(): void {
    selectMember(member.id);
    navigation.navigate('MemberToday', { memberId: member.id });
  }

  const label = [
    member.name,
    t('common.points', { count: balance }),
    t('members.streakLabel', { days: currentStreakDays }),
    getProgressText(),
  ].join(', ');

  return (
    <SpringPressable label={label} onPress={openMember} style={styles.tile}>
      <Avatar member={member} size={64} />
      <AppText variant="heading" isCentered>
        {member.name}
      </AppText>
      <View style={styles.badges}>
        <Badge icon={Coins} text={formatNumber(balance)} />
        <Badge icon={Flame} accent="warning" text={formatNumber(currentStreakDays)} />
      </View>
      <AppText variant="caption" color="secondaryText" isCentered>
        {getProgressText()}
      </AppText>
    </SpringPressable>
  );
});

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    tile: {
      ...card,
      flexGrow: 1,
      alignItems: 'center',
      gap: 5,
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.xxs,
    },
    badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xxs },
  });
}
