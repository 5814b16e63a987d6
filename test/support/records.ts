import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  COLLECTION_NAMES,
  type CommandContext,
  type FamilyRecords,
  flattenRecords,
  parseBackup,
  serializeBackup,
} from '../../src/domain';

export function buildContext(overrides: Partial<CommandContext> = {}): CommandContext {
  return {
    now: { epochMs: Date.parse('2027-01-21T18:42:05+01:00'), utcOffsetMinutes: 60 },
    isParentMode: false,
    createId: () => randomUUID(),
    ...overrides,
  };
}

/** A form for equality checks that ignores the order of records and their partitioning. */
export function normalizeRecords(records: FamilyRecords) {
  const arrays = flattenRecords(records);
  return COLLECTION_NAMES.map((name) =>
    [...arrays[name]].sort((left, right) => left.id.localeCompare(right.id)),
  );
}

export function buildBackupText(records: FamilyRecords): string {
  return serializeBackup(records, {
    exportedAt: '2027-01-21T17:00:00.000Z',
    deviceId: randomUUID(),
  });
}

export function parseValidBackup(text: string): FamilyRecords {
  const result = parseBackup(text);
  if (!result.success)
    throw new Error(`Expected a valid backup, got ${JSON.stringify(result.error)}`);
  return result.records;
}

export function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '..', 'fixtures', fileName), 'utf8');
}
