import { getDayNumber } from '../dates';
import type { FamilyRecords } from '../records';
import { memoizeByReference } from '../utils';
import { type DaySummary, getCompletionSummary } from './summaries';

export interface Streaks {
  currentStreakDays: number;
  bestStreakDays: number;
}

/** Consecutive filled days, as inclusive day numbers. */
interface DayInterval {
  start: number;
  end: number;
}

const getFilledIntervals = memoizeByReference((months: readonly { days: DaySummary[] }[]) => {
  const intervals: DayInterval[] = [];
  let current: DayInterval | undefined;
  for (const { days } of months) {
    for (const { dayNumber, points } of days) {
      if (points === 0) continue;
      if (current?.end === dayNumber - 1) {
        current.end = dayNumber;
      } else {
        current = { start: dayNumber, end: dayNumber };
        intervals.push(current);
      }
    }
  }
  return intervals;
});

export function getStreaks(records: FamilyRecords, memberId: string, today: string): Streaks {
  const todayNumber = getDayNumber(today);
  const streaks = { currentStreakDays: 0, bestStreakDays: 0 };
  for (const { start, end } of getFilledIntervals(getCompletionSummary(records, memberId).months)) {
    // Westward travel or another device's clock can leave filled days after `today`.
    if (start > todayNumber) break;
    const dayCount = Math.min(end, todayNumber) - start + 1;
    streaks.bestStreakDays = Math.max(streaks.bestStreakDays, dayCount);
    if (end >= todayNumber - 1) streaks.currentStreakDays = dayCount;
  }
  return streaks;
}
