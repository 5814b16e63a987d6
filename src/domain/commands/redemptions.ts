import { formatLocalTimestamp, getMonth } from '../dates';
import { getMemberPartitions, updatePartition } from '../partitions';
import { getBalance } from '../queries/balances';
import { findLiveById } from '../queries/lookups';
import { type FamilyRecords, setCollection } from '../records';
import { reviseMatching } from '../revisions';
import type { Redemption } from '../schemas';
import { type CommandContext, createRevision } from './context';

export type RedemptionKey = Pick<Redemption, 'id' | 'memberId'>;
export type RedemptionDecision = Exclude<Redemption['status'], 'pending'>;

function updateRedemptions(
  records: FamilyRecords,
  memberId: string,
  month: string,
  update: (partition: readonly Redemption[]) => readonly Redemption[],
): FamilyRecords {
  const partitions = updatePartition(records.redemptions, memberId, month, update);
  return setCollection(records, 'redemptions', partitions);
}

function reviseRedemption(
  records: FamilyRecords,
  context: CommandContext,
  key: RedemptionKey,
  changes: Partial<Redemption>,
): FamilyRecords {
  const matchesKey = ({ id, deleted }: Redemption): boolean => id === key.id && !deleted;
  const partitions = getMemberPartitions(records.redemptions, key.memberId);
  const month = Object.keys(partitions).findLast((candidate) =>
    partitions[candidate]?.some(matchesKey),
  );
  if (!month) return records;
  return updateRedemptions(records, key.memberId, month, (partition) =>
    reviseMatching(partition, matchesKey, changes, context.now.epochMs),
  );
}

/** Returns `records` itself when the member or wish is not live, or the balance is too low. */
export function createRedemption(
  records: FamilyRecords,
  context: CommandContext,
  { id, memberId }: RedemptionKey,
  wishId: string,
): FamilyRecords {
  const wish = findLiveById(records.wishes, wishId);
  if (!wish || !findLiveById(records.members, memberId)) return records;
  if (getBalance(records, memberId) < wish.cost) return records;

  const redemption: Redemption = {
    ...createRevision(context),
    id,
    wishId,
    memberId,
    cost: wish.cost,
    status: 'pending',
    // With the local offset, the history lists the request under the member's own day.
    createdAt: formatLocalTimestamp(context.now),
  };
  return updateRedemptions(records, memberId, getMonth(redemption.createdAt), (partition) => [
    ...partition,
    redemption,
  ]);
}

export function decideRedemption(
  records: FamilyRecords,
  context: CommandContext,
  key: RedemptionKey,
  status: RedemptionDecision,
): FamilyRecords {
  return reviseRedemption(records, context, key, { status });
}

export function deleteRedemption(
  records: FamilyRecords,
  context: CommandContext,
  key: RedemptionKey,
): FamilyRecords {
  return reviseRedemption(records, context, key, { deleted: true });
}
