import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Emoji } from '../../../components/Emoji';
import { ProgressBar } from '../../../components/ProgressBar';
import { useLocale } from '../../../contexts/LocaleContext';
import { useActions } from '../../../contexts/StoreContext';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import type { WishAvailability } from '../../../domain';
import { radii, spacing, type Theme } from '../../../theme';

export const WishTile = memo(function WishTile({
  memberId,
  wish,
  missingPointCount,
  pendingCount,
}: WishAvailability & { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatNumber } = useLocale();
  const { createRedemption } = useActions();
  const missingText =
    missingPointCount > 0 ? t('wishes.missing', { count: missingPointCount }) : undefined;
  const askLabel = t('wishes.askLabel', { title: wish.title });

  return (
    <Card style={styles.tile}>
      <View style={styles.picture}>
        <Emoji value={wish.emoji} size={44} />
        {pendingCount > 0 && (
          <View style={styles.badge}>
            <Badge
              icon={Hourglass}
              accent="warning"
              text={t('wishes.requested', { count: pendingCount })}
            />
          </View>
        )}
      </View>
      <AppText variant="bodyStrong" isCentered style={styles.title}>
        {wish.title}
      </AppText>
      <View style={styles.costRow}>
        <View style={styles.progress}>
          <ProgressBar percent={100 - (100 * missingPointCount) / wish.cost} />
        </View>
        <AppText variant="captionStrong" aria-label={t('common.points', { count: wish.cost })}>
          {formatNumber(wish.cost)}
        </AppText>
      </View>
      <Button
        isCompact
        title={t('wishes.ask')}
        detail={missingText}
        label={missingText ? `${askLabel}, ${missingText}` : askLabel}
        isDisabled={missingPointCount > 0}
        onPress={() => createRedemption(memberId, wish.id)}
      />
    </Card>
  );
});

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    tile: { flexGrow: 1, padding: spacing.sm },
    picture: {
      alignItems: 'center',
      paddingVertical: 6,
      borderRadius: radii.md,
      backgroundColor: colors.background,
    },
    badge: {
      position: 'absolute',
      top: -spacing.lg,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.warning,
    },
    title: { flexGrow: 1 },
    costRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    progress: { flex: 1 },
  });
}
