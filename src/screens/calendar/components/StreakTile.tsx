import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useLocale } from '../../../contexts/LocaleContext';
import { spacing } from '../../../theme';

interface StreakTileProps {
  icon: LucideIcon;
  title: string;
  dayCount: number;
}

export function StreakTile({ icon, title, dayCount }: StreakTileProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  return (
    <Card
      accessible
      role="img"
      aria-label={`${title}, ${t('common.days', { count: dayCount })}`}
      style={styles.tile}
    >
      <Icon glyph={icon} color="warning" />
      <AppText variant="display">{formatNumber(dayCount)}</AppText>
      <AppText variant="overline" color="secondaryText" isCentered>
        {title}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
});
