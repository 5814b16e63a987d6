import type { FamilyRecords } from '../records';
import { compareInstants } from '../revisions';
import type { Completion, Member, Mission, Redemption, Wish } from '../schemas';
import { compareStrings, groupByKey, sumBy } from '../utils';
import { getBalance, getMissingPointCount } from './balances';
import { findById, getMembers } from './lookups';
import { getCompletionSummary, getRedemptionSummary } from './summaries';

interface PendingCompletion {
  kind: 'completion';
  record: Completion;
  member: Member;
  subject?: Mission;
}

interface PendingRedemption {
  kind: 'redemption';
  record: Redemption;
  member: Member;
  subject?: Wish;
  /** Above 0 when a later correction left the request uncovered. */
  missingPointCount: number;
}

export type PendingItem = PendingCompletion | PendingRedemption;

export type PendingSection =
  { day: string; items: PendingCompletion[] } | { day: undefined; items: PendingRedemption[] };

function getPendingCompletions(records: FamilyRecords, member: Member): PendingCompletion[] {
  return getCompletionSummary(records, member.id).pending.map((record) => ({
    kind: 'completion',
    record,
    member,
    subject: findById(records.missions, record.missionId),
  }));
}

/** The member's points cover the oldest request first. */
function getPendingRedemptions(records: FamilyRecords, member: Member): PendingRedemption[] {
  const pending = [...getRedemptionSummary(records, member.id).pending].sort((left, right) =>
    compareInstants(left.createdAt, right.createdAt),
  );
  let availablePoints = getBalance(records, member.id) + sumBy(pending, ({ cost }) => cost);
  return pending.map((record) => {
    const missingPointCount = getMissingPointCount(availablePoints, record.cost);
    availablePoints -= record.cost;
    const subject = findById(records.wishes, record.wishId);
    return { kind: 'redemption', record, member, subject, missingPointCount };
  });
}

/** Returns a section of completions for each day, newest first, then one of all redemptions. */
export function getPendingSections(records: FamilyRecords): PendingSection[] {
  const members = getMembers(records);
  const completions = members.flatMap((member) => getPendingCompletions(records, member));
  const redemptions = members.flatMap((member) => getPendingRedemptions(records, member));
  const daySections = [...groupByKey(completions, ({ record }) => record.day)]
    .map(([day, items]) => ({ day, items }))
    .sort((left, right) => compareStrings(right.day, left.day));
  return redemptions.length > 0
    ? [...daySections, { day: undefined, items: redemptions }]
    : daySections;
}

export function getPendingCount(records: FamilyRecords): number {
  return sumBy(
    getMembers(records),
    ({ id }) =>
      getCompletionSummary(records, id).pending.length +
      getRedemptionSummary(records, id).pending.length,
  );
}
