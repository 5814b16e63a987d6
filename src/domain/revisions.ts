import { formatUtcTimestamp } from './dates';
import { compareStrings } from './utils';

/** The fields that rank two versions of a record. */
export interface Revision {
  id: string;
  updatedAt: string;
  deleted: boolean;
  status?: string;
}

export function isLive(record: Revision): boolean {
  return !record.deleted;
}

export function compareInstants(leftTimestamp: string, rightTimestamp: string): number {
  return Date.parse(leftTimestamp) - Date.parse(rightTimestamp);
}

function isShallowEqual<T extends object>(left: T, right: T): boolean {
  for (const key in left) if (left[key] !== right[key]) return false;
  for (const key in right) if (left[key] !== right[key]) return false;
  return true;
}

function serializeCanonically(record: object): string {
  return JSON.stringify(record, Object.keys(record).sort());
}

/** A total order on revisions: positive when `left` wins, and 0 only for equal content. */
export function compareRevisions<T extends Revision>(left: T, right: T): number {
  // Nearly every pair in a merge is equal, and this test is much cheaper than serializing.
  if (isShallowEqual(left, right)) return 0;
  return (
    Number(left.status !== 'pending') - Number(right.status !== 'pending') ||
    compareInstants(left.updatedAt, right.updatedAt) ||
    Number(left.deleted) - Number(right.deleted) ||
    compareStrings(left.id, right.id) ||
    compareStrings(serializeCanonically(left), serializeCanonically(right))
  );
}

/** Returns the next revision, or `record` itself when `changes` alter nothing. */
function reviseRecord<T extends Revision>(record: T, changes: Partial<T>, nowMs: number): T {
  const revised = { ...record, ...changes };
  // The spread keeps the key order, so equal content serializes equally.
  if (JSON.stringify(revised) === JSON.stringify(record)) return record;
  // The new revision must outrank the previous one even if that came from a clock set ahead.
  const updatedAtMs = Math.max(nowMs, Date.parse(record.updatedAt) + 1);
  return { ...revised, updatedAt: formatUtcTimestamp(updatedAtMs) };
}

/** Revises each record that satisfies `predicate`. Returns `records` itself when none changes. */
export function reviseMatching<T extends Revision>(
  records: readonly T[],
  predicate: (record: T) => boolean,
  changes: Partial<T>,
  nowMs: number,
): readonly T[] {
  const revised = records.map((record) =>
    predicate(record) ? reviseRecord(record, changes, nowMs) : record,
  );
  return revised.some((record, index) => record !== records[index]) ? revised : records;
}
