import type { FamilyRecords } from '../records';
import { compareInstants } from '../revisions';
import type { Completion, Member, Mission, Redemption, Wish } from '../schemas';
import { compareStrings, groupByKey, sumBy } from '../utils';
import { getBalance, getMissingPointCount } from './balances';
import { findById, getMembers } from './lookups';
import { getCompletionSummary, getRedemptionSummary } from './summaries';

export interface PendingCompletion {
  completion: Completion;
  member: Member;
  mission?: Mission;
}

export interface PendingRedemption {
  redemption: Redemption;
  member: Member;
  wish?: Wish;
  /** Above 0 when a later correction left the request uncovered. */
  missingPointCount: number;
}

export interface PendingItems {
  /** Newest day first. */
  days: { day: string; items: PendingCompletion[] }[];
  redemptions: PendingRedemption[];
}

function getPendingCompletions(records: FamilyRecords, member: Member): PendingCompletion[] {
  return getCompletionSummary(records, member.id).pending.map((completion) => ({
    completion,
    member,
    mission: findById(records.missions, completion.missionId),
  }));
}

/** The member's points cover the oldest request first. */
function getPendingRedemptions(records: FamilyRecords, member: Member): PendingRedemption[] {
  const pending = [...getRedemptionSummary(records, member.id).pending].sort((left, right) =>
    compareInstants(left.createdAt, right.createdAt),
  );
  let availablePoints = getBalance(records, member.id) + sumBy(pending, ({ cost }) => cost);
  return pending.map((redemption) => {
    const missingPointCount = getMissingPointCount(availablePoints, redemption.cost);
    availablePoints -= redemption.cost;
    return {
      redemption,
      member,
      wish: findById(records.wishes, redemption.wishId),
      missingPointCount,
    };
  });
}

export function getPendingItems(records: FamilyRecords): PendingItems {
  const members = getMembers(records);
  const completions = members.flatMap((member) => getPendingCompletions(records, member));
  return {
    days: [...groupByKey(completions, ({ completion }) => completion.day)]
      .map(([day, items]) => ({ day, items }))
      .sort((left, right) => compareStrings(right.day, left.day)),
    redemptions: members.flatMap((member) => getPendingRedemptions(records, member)),
  };
}

export function getPendingCount(records: FamilyRecords): number {
  return sumBy(
    getMembers(records),
    ({ id }) =>
      getCompletionSummary(records, id).pending.length +
      getRedemptionSummary(records, id).pending.length,
  );
}
