import type { FamilyRecords } from '../records';
import type { Wish } from '../schemas';
import { type FolderGroup, getWishGroups, hasItems } from './lookups';
import { getCompletionSummary, getRedemptionSummary } from './summaries';

export interface WishAvailability {
  wish: Wish;
  missingPointCount: number;
  pendingCount: number;
}

/** `spent` includes the points that pending redemptions reserve. */
export function getPointTotals(
  records: FamilyRecords,
  memberId: string,
): Record<'earned' | 'spent' | 'balance', number> {
  const earned = getCompletionSummary(records, memberId).points;
  const spent = getRedemptionSummary(records, memberId).cost;
  return { earned, spent, balance: earned - spent };
}

export function getBalance(records: FamilyRecords, memberId: string): number {
  return getPointTotals(records, memberId).balance;
}

export function getMissingPointCount(balance: number, cost: number): number {
  return Math.max(0, cost - balance);
}

export function getWishAvailabilityGroups(
  records: FamilyRecords,
  memberId: string,
): FolderGroup<WishAvailability>[] {
  const balance = getBalance(records, memberId);
  const { pending } = getRedemptionSummary(records, memberId);
  return getWishGroups(records)
    .filter(hasItems)
    .map(({ folder, items }) => ({
      folder,
      items: items.map((wish) => ({
        wish,
        missingPointCount: getMissingPointCount(balance, wish.cost),
        pendingCount: pending.filter(({ wishId }) => wishId === wish.id).length,
      })),
    }));
}
