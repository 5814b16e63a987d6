import { getMonth, getTimestampDay } from '../dates';
import { getMemberPartitions } from '../partitions';
import type { FamilyRecords } from '../records';
import { compareInstants } from '../revisions';
import type { Goal } from '../schemas';
import { compareStrings, sumBy } from '../utils';
import { findById } from './lookups';
import { findDaySummary, getMonthSummary } from './summaries';

export interface GoalProgress {
  points: number;
  percent: number;
  isReached: boolean;
}

export interface GoalOverview extends GoalProgress {
  goal: Goal;
  todayPoints: number;
}

/** Includes deleted members, whose validated points stay in goals. */
function getContributorIds(records: FamilyRecords, goal: Goal): string[] {
  return Object.keys(records.completions).filter(
    (memberId) => goal.type === 'family' || findById(records.members, memberId)?.role === 'adult',
  );
}

function createDayPredicate({ startedAt, doneAt }: Goal): (day: string) => boolean {
  const firstDay = getTimestampDay(startedAt);
  const lastDay = doneAt && getTimestampDay(doneAt);
  return (day) => day >= firstDay && (!lastDay || day <= lastDay);
}

export function getGoalProgress(records: FamilyRecords, goal: Goal): GoalProgress {
  const includesDay = createDayPredicate(goal);
  const firstMonth = getMonth(goal.startedAt);
  const lastMonth = goal.doneAt && getMonth(goal.doneAt);

  function getMonthPoints(memberId: string, month: string): number {
    if (month < firstMonth || (lastMonth && month > lastMonth)) return 0;
    const summary = getMonthSummary(records, memberId, month);
    if (month !== firstMonth && month !== lastMonth) return summary.points;
    return sumBy(summary.days, ({ day, points }) => (includesDay(day) ? points : 0));
  }

  const points = sumBy(getContributorIds(records, goal), (memberId) => {
    const months = Object.keys(getMemberPartitions(records.completions, memberId));
    return sumBy(months, (month) => getMonthPoints(memberId, month));
  });
  return {
    points,
    percent: Math.min(100, Math.floor((points * 100) / goal.target)),
    isReached: points >= goal.target,
  };
}

function getGoalDayPoints(records: FamilyRecords, goal: Goal, day: string): number {
  const includesDay = createDayPredicate(goal);
  if (!includesDay(day)) return 0;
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
