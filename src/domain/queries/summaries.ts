import { getDayNumber, getMonth } from '../dates';
import { getMemberPartitions, getPartition, type MemberPartitions } from '../partitions';
import type { FamilyRecords } from '../records';
import { compareRevisions, isLive } from '../revisions';
import type { Completion, Redemption } from '../schemas';
import { memoizeByReference, sumBy } from '../utils';

// Summaries are cached by the identity of immutable arrays, so a change recomputes one month.

export interface DaySummary {
  day: string;
  dayNumber: number;
  /** The effective completion of each mission. */
  completions: Completion[];
  /** Validated points. A day is filled when this is above 0. */
  points: number;
}

export interface MonthSummary {
  /** In chronological order. */
  days: DaySummary[];
  /** The bounds of `days`, or empty strings when it is empty. */
  firstDay: string;
  lastDay: string;
  points: number;
  pending: Completion[];
}

interface CompletionSummary {
  /** In chronological order. */
  months: MonthSummary[];
  points: number;
  pending: Completion[];
}

interface RedemptionSummary {
  /** The cost of granted and pending redemptions. */
  cost: number;
  pending: Redemption[];
}

const STATUS_PRIORITY = { rejected: 0, pending: 1, validated: 2 };

/** Two devices can record the same mission, member and day. Only the highest record counts. */
function addEffectiveCompletion(dayCompletions: Completion[], candidate: Completion): void {
  const duplicate = dayCompletions.find(({ missionId }) => missionId === candidate.missionId);
  if (!duplicate) {
    dayCompletions.push(candidate);
    return;
  }
  const order =
    STATUS_PRIORITY[candidate.status] - STATUS_PRIORITY[duplicate.status] ||
    compareRevisions(candidate, duplicate);
  if (order > 0) dayCompletions[dayCompletions.indexOf(duplicate)] = candidate;
}

const summarizeMonth = memoizeByReference((partition: readonly Completion[]): MonthSummary => {
  const completionsByDay = new Map<string, Completion[]>();
  for (const completion of partition) {
    if (completion.deleted) continue;
    const dayCompletions = completionsByDay.get(completion.day);
    if (dayCompletions) addEffectiveCompletion(dayCompletions, completion);
    else completionsByDay.set(completion.day, [completion]);
  }

  const days: DaySummary[] = [];
  const pending: Completion[] = [];
  completionsByDay.forEach((completions, day) => {
    let points = 0;
    for (const completion of completions) {
      if (completion.status === 'validated') points += completion.points;
      else if (completion.status === 'pending') pending.push(completion);
    }
    days.push({ day, dayNumber: getDayNumber(day), completions, points });
  });
  days.sort((left, right) => left.dayNumber - right.dayNumber);
  return {
    days,
    firstDay: days[0]?.day ?? '',
    lastDay: days.at(-1)?.day ?? '',
    points: sumBy(days, ({ points }) => points),
    pending,
  };
});

const summarizeCompletions = memoizeByReference(
  (partitions: MemberPartitions<Completion>): CompletionSummary => {
    const months = Object.keys(partitions)
      .sort()
      .map((month) => summarizeMonth(partitions[month] ?? []));
    return {
      months,
      points: sumBy(months, ({ points }) => points),
      pending: months.flatMap(({ pending }) => pending),
    };
  },
);

const summarizeRedemptions = memoizeByReference(
  (partitions: MemberPartitions<Redemption>): RedemptionSummary => {
    const redemptions = Object.values(partitions).flat().filter(isLive);
    return {
      cost: sumBy(redemptions, ({ status, cost }) => (status === 'rejected' ? 0 : cost)),
      pending: redemptions.filter(({ status }) => status === 'pending'),
    };
  },
);

export function getCompletionSummary(records: FamilyRecords, memberId: string): CompletionSummary {
  return summarizeCompletions(getMemberPartitions(records.completions, memberId));
}

export function getRedemptionSummary(records: FamilyRecords, memberId: string): RedemptionSummary {
  return summarizeRedemptions(getMemberPartitions(records.redemptions, memberId));
}

export function getMonthSummary(
  records: FamilyRecords,
  memberId: string,
  month: string,
): MonthSummary {
  return summarizeMonth(getPartition(records.completions, memberId, month));
}

export function findDaySummary(
  records: FamilyRecords,
  memberId: string,
  day: string,
): DaySummary | undefined {
  return getMonthSummary(records, memberId, getMonth(day)).days.find(
    (summary) => summary.day === day,
  );
}
