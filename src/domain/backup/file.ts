import * as v from 'valibot';

import { formatLocalTimestamp, type ZonedTime } from '../dates';
import { idField, timestampField } from '../fields';
import {
  COLLECTION_NAMES,
  type CollectionName,
  EMPTY_RECORDS,
  type FamilyRecords,
  flattenRecords,
  partitionRecords,
} from '../records';
import {
  completionSchema,
  folderSchema,
  goalSchema,
  memberSchema,
  missionSchema,
  redemptionSchema,
  wishSchema,
} from '../schemas';
import { mergeRecordArrays } from './merge';

const BACKUP_FORMAT = 'family-missions';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

interface BackupHeader {
  exportedAt: string;
  deviceId: string;
}

export interface Backup extends BackupHeader {
  records: FamilyRecords;
}

export type BackupError =
  | {
      code:
        'unreadable' | 'tooLarge' | 'emptyFile' | 'invalidJson' | 'wrongFormat' | 'newerVersion';
    }
  | { code: 'invalidField'; fieldName: string }
  | {
      code: 'invalidRecord';
      collectionName: CollectionName;
      recordIndex: number;
      fieldName: string;
    };

export type ParseBackupResult =
  ({ success: true } & Backup) | { success: false; error: BackupError };

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });

const backupSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: timestampField,
  deviceId: idField,
  members: v.array(memberSchema),
  folders: v.array(folderSchema),
  missions: v.array(missionSchema),
  completions: v.array(completionSchema),
  wishes: v.array(wishSchema),
  redemptions: v.array(redemptionSchema),
  goals: v.array(goalSchema),
});

function createSchemaError(issue: v.BaseIssue<unknown>): BackupError {
  const [topLevelKey = '', recordIndex, fieldName = 'id'] = v.getDotPath(issue)?.split('.') ?? [];
  const collectionName = COLLECTION_NAMES.find((name) => name === topLevelKey);
  return collectionName && recordIndex
    ? { code: 'invalidRecord', collectionName, recordIndex: Number(recordIndex), fieldName }
    : { code: 'invalidField', fieldName: topLevelKey };
}

function createFailure(error: BackupError): ParseBackupResult {
  return { success: false, error };
}

/** Never throws: any `text` gives either validated records or the cause of the rejection. */
export function parseBackup(text: string): ParseBackupResult {
  if (text.length > MAX_BACKUP_BYTES) return createFailure({ code: 'tooLarge' });
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') return createFailure({ code: 'emptyFile' });

  let data: unknown;
  try {
    data = JSON.parse(json);
  } catch {
    return createFailure({ code: json.includes(BACKUP_FORMAT) ? 'invalidJson' : 'wrongFormat' });
  }
  if (!v.is(formatSchema, data)) return createFailure({ code: 'wrongFormat' });
  if (v.is(newerVersionSchema, data)) return createFailure({ code: 'newerVersion' });

  const result = v.safeParse(backupSchema, data, { abortEarly: true });
  if (!result.success) return createFailure(createSchemaError(result.issues[0]));

  // Merging into empty collections resolves records that share an id within the file.
  const { arrays } = mergeRecordArrays(flattenRecords(EMPTY_RECORDS), result.output);
  const { exportedAt, deviceId } = result.output;
  return { success: true, records: partitionRecords(arrays), exportedAt, deviceId };
}

export function serializeBackup(records: FamilyRecords, header: BackupHeader): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: header.exportedAt,
    deviceId: header.deviceId,
    ...flattenRecords(records),
  });
}

/** Returns a name such as `wishpebble-2027-01-21-184205.json`. */
export function getBackupFileName(now: ZonedTime): string {
  const dateTime = formatLocalTimestamp(now).slice(0, 19).replace('T', '-').replaceAll(':', '');
  return `wishpebble-${dateTime}.json`;
}
