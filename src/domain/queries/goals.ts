import { getTimestampDay } from '../dates';
import type { FamilyRecords } from '../records';
import { compareInstants } from '../revisions';
import type { Goal } from '../schemas';
import { compareStrings, memoizeByReference, sumBy } from '../utils';
import { findById } from './lookups';
import { findDaySummary, getCompletionSummary, type MonthSummary } from './summaries';

interface GoalProgress {
  points: number;
  percent: number;
  isReached: boolean;
}

export interface GoalOverview extends GoalProgress {
  goal: Goal;
  todayPoints: number;
}

const MAX_DAY = '9999-12-31';

/** Includes deleted members, whose validated points stay in goals. */
function getContributorIds(records: FamilyRecords, goal: Goal): string[] {
  return Object.keys(records.completions).filter(
    (memberId) => goal.type === 'family' || findById(records.members, memberId)?.role === 'adult',
  );
}

/** Both days are included. */
function getDayRange({ startedAt, doneAt }: Goal): { firstDay: string; lastDay: string } {
  return {
    firstDay: getTimestampDay(startedAt),
    lastDay: doneAt ? getTimestampDay(doneAt) : MAX_DAY,
  };
}

function sumGoalPoints(goal: Goal, months: readonly MonthSummary[]): number {
  const { firstDay, lastDay } = getDayRange(goal);
  return sumBy(months, (month) => {
    if (month.lastDay < firstDay || month.firstDay > lastDay) return 0;
    if (month.firstDay >= firstDay && month.lastDay <= lastDay) return month.points;
    return sumBy(month.days, ({ day, points }) => (day >= firstDay && day <= lastDay ? points : 0));
  });
}

// Cached by goal and then by one member's months, so a change recomputes one member's share.
const getContributionCounter = memoizeByReference((goal: Goal) =>
  memoizeByReference((months: readonly MonthSummary[]) => sumGoalPoints(goal, months)),
);

export function getGoalProgress(records: FamilyRecords, goal: Goal): GoalProgress {
  const countContribution = getContributionCounter(goal);
  const points = sumBy(getContributorIds(records, goal), (memberId) =>
    countContribution(getCompletionSummary(records, memberId).months),
  );
  return {
    points,
    percent: Math.min(100, Math.floor((points * 100) / goal.target)),
    isReached: points >= goal.target,
  };
}

function getGoalDayPoints(records: FamilyRecords, goal: Goal, day: string): number {
  const { firstDay, lastDay } = getDayRange(goal);
  if (day < firstDay || day > lastDay) return 0;
  return sumBy(
    getContributorIds(records, goal),
    (memberId) => findDaySummary(records, memberId, day)?.points ?? 0,
  );
}

/** Oldest first. */
export function getActiveGoals(records: FamilyRecords): Goal[] {
  return records.goals
    .filter(({ deleted, status }) => !deleted && status === 'active')
    .sort(
      (left, right) =>
        compareInstants(left.startedAt, right.startedAt) || compareStrings(left.id, right.id),
    );
}

export function getActiveGoalOverviews(records: FamilyRecords, today: string): GoalOverview[] {
  return getActiveGoals(records).map((goal) => ({
    goal,
    ...getGoalProgress(records, goal),
    todayPoints: getGoalDayPoints(records, goal, today),
  }));
}

/** Most recently completed first. */
export function getCompletedGoals(records: FamilyRecords): Goal[] {
  return records.goals
    .filter(({ deleted, status }) => !deleted && status === 'done')
    .sort((left, right) => compareStrings(right.doneAt ?? '', left.doneAt ?? ''));
}
