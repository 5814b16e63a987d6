import { getDayNumber } from '../dates';
import type { FamilyRecords } from '../records';
import { memoizeByReference } from '../utils';
import { type DaySummary, getCompletionSummary } from './summaries';

interface Streaks {
  currentStreakDays: number;
  bestStreakDays: number;
}

/** Consecutive filled days, as inclusive day numbers. */
interface DayInterval {
  start: number;
  end: number;
}

/** Appends the days `start` to `end`, extending the last interval when they are adjacent to it. */
function appendInterval(intervals: DayInterval[], start: number, end: number): void {
  const last = intervals[intervals.length - 1];
  if (last?.end === start - 1) last.end = end;
  else intervals.push({ start, end });
}

const getMonthIntervals = memoizeByReference((days: readonly DaySummary[]) => {
  const intervals: DayInterval[] = [];
  for (const { dayNumber, points } of days) {
    if (points > 0) appendInterval(intervals, dayNumber, dayNumber);
  }
  return intervals;
});

const getFilledIntervals = memoizeByReference((months: readonly { days: DaySummary[] }[]) => {
  const intervals: DayInterval[] = [];
  for (const { days } of months) {
    for (const { start, end } of getMonthIntervals(days)) appendInterval(intervals, start, end);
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
