import { daysInWeek } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { getOrderedWeekdays, getWeekday, shiftDay } from '../dates';
import type { FamilyRecords } from '../records';
import { findDaySummary } from './summaries';

export interface CalendarDay {
  day: string;
  dayOfMonth: number;
  status: 'filled' | 'pending' | 'empty';
  isConnectedToPrevious: boolean;
  isConnectedToNext: boolean;
}

/** Seven cells. Those outside the month are undefined. */
type CalendarWeek = (CalendarDay | undefined)[];

function getDayStatus(
  records: FamilyRecords,
  memberId: string,
  day: string,
): CalendarDay['status'] {
  const summary = findDaySummary(records, memberId, day);
  if (summary && summary.points > 0) return 'filled';
  return summary?.completions.some(({ status }) => status === 'pending') ? 'pending' : 'empty';
}

export function getCalendarWeeks(
  records: FamilyRecords,
  memberId: string,
  month: string,
  firstWeekday: number,
): CalendarWeek[] {
  const firstDay = `${month}-01`;
  // One extra day at each end lets a streak connect across months.
  const cells = Array.from({ length: getDaysInMonth(parseISO(month)) + 2 }, (_, dayOfMonth) => {
    const day = shiftDay(firstDay, dayOfMonth - 1);
    return { day, dayOfMonth, status: getDayStatus(records, memberId, day) };
  });
  const isFilled = (dayOfMonth: number): boolean => cells[dayOfMonth]?.status === 'filled';
  const days = cells.slice(1, -1).map((cell) => ({
    ...cell,
    isConnectedToPrevious: isFilled(cell.dayOfMonth) && isFilled(cell.dayOfMonth - 1),
    isConnectedToNext: isFilled(cell.dayOfMonth) && isFilled(cell.dayOfMonth + 1),
  }));

  const weekdays = getOrderedWeekdays(firstWeekday);
  const leadingCellCount = weekdays.indexOf(getWeekday(firstDay));
  const weekCount = Math.ceil((leadingCellCount + days.length) / daysInWeek);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    weekdays.map(
      (_weekday, columnIndex) => days[weekIndex * daysInWeek + columnIndex - leadingCellCount],
    ),
  );
}
