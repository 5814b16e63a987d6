import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useLocale } from '../../../contexts/LocaleContext';
import { useRecords } from '../../../contexts/RecordsContext';
import {
  getCalendarWeeks,
  getMonth,
  getOrderedWeekdays,
  type Member,
  shiftMonth,
} from '../../../domain';
import { useToday } from '../../../hooks/storeSelectors';
import { spacing } from '../../../theme';
import { DayCell } from './DayCell';

interface MonthGridProps {
  member: Member;
  onSelectDay(day: string): void;
}

export function MonthGrid({ member, onSelectDay }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const { firstWeekday, formatMonth, formatWeekday } = useLocale();
  const records = useRecords();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const weeks = useMemo(
    () => getCalendarWeeks(records, member.id, month, firstWeekday),
    [records, member.id, month, firstWeekday],
  );
  const arrowProps = { color: 'text', fill: 'surface' } as const;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          {...arrowProps}
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <AppText variant="heading" role="heading" isCentered style={styles.column}>
          {formatMonth(month)}
        </AppText>
        <IconButton
          {...arrowProps}
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          isDisabled={month >= currentMonth}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {getOrderedWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="overline"
            color="secondaryText"
            isCentered
            style={styles.column}
          >
            {formatWeekday(weekday, 'narrow')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((cell, columnIndex) =>
            cell ? (
              <DayCell
                key={columnIndex}
                {...cell}
                memberColor={member.color}
                onSelect={onSelectDay}
              />
            ) : (
              <View key={columnIndex} style={styles.column} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingBottom: spacing.xs },
  column: { flex: 1 },
});
