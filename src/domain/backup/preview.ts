import { getBalance } from '../queries/balances';
import { findById, findLiveById, getMembers } from '../queries/lookups';
import type { FamilyRecords } from '../records';
import type { Member } from '../schemas';
import { type MergeCounts, mergeRecords } from './merge';

export interface BalanceChange {
  member: Member;
  /** Undefined for a member that the merge adds or restores. */
  before?: number;
  /** Undefined for a member that the merge deletes. */
  after?: number;
}

export interface ImportPreview {
  counts: MergeCounts;
  balances: BalanceChange[];
  /** True when the two devices appear to have created their members independently. */
  isSeparateSetup: boolean;
}

function normalizeName({ name }: Member): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function detectSeparateSetup(localRecords: FamilyRecords, incomingRecords: FamilyRecords): boolean {
  const localNames = new Set(getMembers(localRecords).map(normalizeName));
  const isKnown = ({ id }: Member): boolean => findById(localRecords.members, id) !== undefined;
  const newMembers = getMembers(incomingRecords).filter((member) => !isKnown(member));
  if (localNames.size === 0 || newMembers.length === 0) return false;
  return (
    !incomingRecords.members.some(isKnown) ||
    newMembers.some((member) => localNames.has(normalizeName(member)))
  );
}

function findLiveBalance(records: FamilyRecords, memberId: string): number | undefined {
  return findLiveById(records.members, memberId) && getBalance(records, memberId);
}

export function getImportPreview(
  localRecords: FamilyRecords,
  incomingRecords: FamilyRecords,
): ImportPreview {
  const { records, counts } = mergeRecords(localRecords, incomingRecords);
  const deletedMembers = getMembers(localRecords).filter(
    ({ id }) => !findLiveById(records.members, id),
  );
  return {
    counts,
    balances: [...getMembers(records), ...deletedMembers].map((member) => ({
      member,
      before: findLiveBalance(localRecords, member.id),
      after: findLiveBalance(records, member.id),
    })),
    isSeparateSetup: detectSeparateSetup(localRecords, incomingRecords),
  };
}
