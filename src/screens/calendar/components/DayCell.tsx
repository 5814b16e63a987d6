import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SpringPressable } from '../../../components/SpringPressable';
import { useLocale } from '../../../contexts/LocaleContext';
import { useThemedStyles } from '../../../contexts/ThemeContext';
import type { CalendarDay } from '../../../domain';
import { useToday } from '../../../hooks/storeSelectors';
import { getContrastingColor, radii, sizes, type Theme } from '../../../theme';

interface DayCellProps extends CalendarDay {
  memberColor: string;
  onSelect(day: string): void;
}

const MARKER_SIZE = 36;
const MAX_MARKER_SIZE = 42;

export const DayCell = memo(function DayCell({
  day,
  dayOfMonth,
  status,
  isConnectedToPrevious,
  isConnectedToNext,
  memberColor,
  onSelect,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { formatDay } = useLocale();
  const { fontScale } = useWindowDimensions();
  const today = useToday();
  const isFuture = day > today;
  const isFilled = status === 'filled';
  const markerSize = Math.min(MARKER_SIZE * Math.max(1, fontScale), MAX_MARKER_SIZE);
  const fillStyle = { backgroundColor: memberColor };

  return (
    <View style={styles.cell}>
      {isConnectedToPrevious && (
        <View style={[styles.connector, styles.leadingConnector, fillStyle]} />
      )}
      {isConnectedToNext && (
        <View style={[styles.connector, styles.trailingConnector, fillStyle]} />
      )}
      <SpringPressable
        label={t(`calendar.dayLabels.${status}`, {
          day: day === today ? t('common.today') : formatDay(day, today),
        })}
        disabled={isFuture}
        onPress={() => onSelect(day)}
        style={styles.button}
      >
        <View style={[styles.marker, { maxWidth: markerSize, maxHeight: markerSize }]}>
          {day === today && <View style={styles.todayRing} />}
          <View
            style={[
              styles.circle,
              isFilled && fillStyle,
              status === 'pending' && styles.pendingCircle,
            ]}
          />
          <AppText
            variant="captionStrong"
            color={isFuture ? 'disabled' : 'text'}
            maxFontSizeMultiplier={1.5}
            style={isFilled && { color: getContrastingColor(memberColor) }}
          >
            {dayOfMonth}
          </AppText>
        </View>
      </SpringPressable>
    </View>
  );
});

function createStyles({ colors }: Theme) {
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  return StyleSheet.create({
    cell: { flex: 1, justifyContent: 'center' },
    button: { ...centered, height: sizes.touchTarget },
    // Each half overlaps the next cell slightly, so that pixel rounding leaves no gap.
    connector: { position: 'absolute', width: '52%', height: 10 },
    leadingConnector: { right: '50%' },
    trailingConnector: { left: '50%' },
    marker: { ...centered, width: '84%', aspectRatio: 1 },
    circle: { position: 'absolute', inset: 0, borderRadius: radii.full },
    pendingCircle: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.warning },
    todayRing: {
      position: 'absolute',
      inset: -4,
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: colors.text,
    },
  });
}
