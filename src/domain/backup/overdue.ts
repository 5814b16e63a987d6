import { millisecondsInDay } from 'date-fns/constants';

import { formatUtcTimestamp } from '../dates';
import { countRecords, type FamilyRecords, listRecordArrays } from '../records';
import type { Settings } from '../settings';

const BACKUP_INTERVAL_MS = 14 * millisecondsInDay;

function hasChangesSince(records: FamilyRecords, sinceMs: number): boolean {
  // A UTC offset is under one day, so a text comparison excludes older records without parsing.
  const earliestCandidate = formatUtcTimestamp(sinceMs - millisecondsInDay);
  // Recent months are listed last, and are the likeliest to hold a change.
  return listRecordArrays(records)
    .reverse()
    .some((array) =>
      array.some(
        ({ updatedAt }) => updatedAt > earliestCandidate && Date.parse(updatedAt) > sinceMs,
      ),
    );
}

export function isBackupOverdue(
  records: FamilyRecords,
  { lastExportAt, firstLaunchAt }: Pick<Settings, 'lastExportAt' | 'firstLaunchAt'>,
  nowMs: number,
): boolean {
  const intervalStart = lastExportAt ?? firstLaunchAt;
  if (!intervalStart || nowMs - Date.parse(intervalStart) < BACKUP_INTERVAL_MS) return false;
  return lastExportAt
    ? hasChangesSince(records, Date.parse(lastExportAt))
    : countRecords(records) > 0;
}
