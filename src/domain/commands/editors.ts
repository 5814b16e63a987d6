import { formatLocalTimestamp, formatUtcTimestamp } from '../dates';
import type {
  FolderFields,
  GoalFields,
  MemberFields,
  MissionFields,
  WishFields,
} from '../formSchemas';
import { getNextSortIndex } from '../ordering';
import { findById } from '../queries/lookups';
import type { FamilyRecords } from '../records';
import { appendRecord, updateRecord } from './collections';
import { type CommandContext, createRevision } from './context';

// Each save command updates the record `id`, or creates a record when `id` is undefined.

export function saveMember(
  records: FamilyRecords,
  context: CommandContext,
  fields: MemberFields,
  id?: string,
): FamilyRecords {
  if (id) return updateRecord(records, context, 'members', id, fields);
  return appendRecord(records, 'members', {
    ...createRevision(context),
    ...fields,
    sortIndex: getNextSortIndex(records.members),
    createdAt: formatUtcTimestamp(context.now.epochMs),
  });
}

export function restoreMember(
  records: FamilyRecords,
  context: CommandContext,
  id: string,
): FamilyRecords {
  return updateRecord(records, context, 'members', id, { deleted: false });
}

export function saveFolder(
  records: FamilyRecords,
  context: CommandContext,
  fields: FolderFields,
  id?: string,
): FamilyRecords {
  if (id) return updateRecord(records, context, 'folders', id, fields);
  const sortIndex = getNextSortIndex(records.folders);
  return appendRecord(records, 'folders', { ...createRevision(context), ...fields, sortIndex });
}

export function saveMission(
  records: FamilyRecords,
  context: CommandContext,
  fields: MissionFields,
  id?: string,
): FamilyRecords {
  if (id) return updateRecord(records, context, 'missions', id, fields);
  const sortIndex = getNextSortIndex(records.missions);
  return appendRecord(records, 'missions', { ...createRevision(context), ...fields, sortIndex });
}

export function saveWish(
  records: FamilyRecords,
  context: CommandContext,
  fields: WishFields,
  id?: string,
): FamilyRecords {
  if (id) return updateRecord(records, context, 'wishes', id, fields);
  const sortIndex = getNextSortIndex(records.wishes);
  return appendRecord(records, 'wishes', { ...createRevision(context), ...fields, sortIndex });
}

export function saveGoal(
  records: FamilyRecords,
  context: CommandContext,
  fields: GoalFields,
  id?: string,
): FamilyRecords {
  if (id) return updateRecord(records, context, 'goals', id, fields);
  return appendRecord(records, 'goals', {
    ...createRevision(context),
    ...fields,
    status: 'active',
    startedAt: formatLocalTimestamp(context.now),
  });
}

export function completeGoal(
  records: FamilyRecords,
  context: CommandContext,
  id: string,
): FamilyRecords {
  if (findById(records.goals, id)?.status !== 'active') return records;
  const doneAt = formatLocalTimestamp(context.now);
  return updateRecord(records, context, 'goals', id, { status: 'done', doneAt });
}

export function reopenGoal(
  records: FamilyRecords,
  context: CommandContext,
  id: string,
): FamilyRecords {
  return updateRecord(records, context, 'goals', id, { status: 'active', doneAt: undefined });
}
