import { getTimestampDay } from '../dates';
import { getMemberPartitions, getPartition } from '../partitions';
import type { FamilyRecords } from '../records';
import { compareInstants, isLive } from '../revisions';
import type { Completion, Mission, Redemption, Wish } from '../schemas';
import { compareStrings, groupByKey } from '../utils';
import { findById } from './lookups';
import { getMonthSummary } from './summaries';

export type HistoryEntry =
  | { kind: 'completion'; day: string; record: Completion; subject?: Mission }
  | { kind: 'redemption'; day: string; record: Redemption; subject?: Wish };

interface HistoryPage {
  /** Newest first. */
  days: { day: string; entries: HistoryEntry[] }[];
  entryCount: number;
  hasMore: boolean;
}

function getMonthEntries(records: FamilyRecords, memberId: string, month: string): HistoryEntry[] {
  const completions = getMonthSummary(records, memberId, month)
    .days.flatMap((summary) => summary.completions)
    .map((record): HistoryEntry => ({
      kind: 'completion',
      day: record.day,
      record,
      subject: findById(records.missions, record.missionId),
    }));
  const redemptions = getPartition(records.redemptions, memberId, month)
    .filter(isLive)
    .map((record): HistoryEntry => ({
      kind: 'redemption',
      day: getTimestampDay(record.createdAt),
      record,
      subject: findById(records.wishes, record.wishId),
    }));
  return [...completions, ...redemptions].sort(
    (left, right) =>
      compareStrings(right.day, left.day) ||
      compareInstants(right.record.createdAt, left.record.createdAt),
  );
}

/** Reads whole months, newest first, until the page holds `minEntryCount` entries. */
export function getHistory(
  records: FamilyRecords,
  memberId: string,
  minEntryCount: number,
): HistoryPage {
  const months = new Set([
    ...Object.keys(getMemberPartitions(records.completions, memberId)),
    ...Object.keys(getMemberPartitions(records.redemptions, memberId)),
  ]);
  const pageEntries: HistoryEntry[] = [];
  let hasMore = false;
  for (const month of [...months].sort().reverse()) {
    hasMore = pageEntries.length >= minEntryCount;
    if (hasMore) break;
    pageEntries.push(...getMonthEntries(records, memberId, month));
  }
  const entriesByDay = groupByKey(pageEntries, ({ day }) => day);
  return {
    days: [...entriesByDay].map(([day, entries]) => ({ day, entries })),
    entryCount: pageEntries.length,
    hasMore,
  };
}
