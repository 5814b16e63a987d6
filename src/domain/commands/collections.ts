import {
  type FamilyRecords,
  type FlatCollectionName,
  getCollection,
  type RecordTypes,
  setCollection,
} from '../records';
import { reviseMatching } from '../revisions';
import type { CommandContext } from './context';

export function appendRecord<Name extends FlatCollectionName>(
  records: FamilyRecords,
  name: Name,
  record: RecordTypes[Name],
): FamilyRecords {
  return setCollection(records, name, [...getCollection(records, name), record]);
}

export function updateRecord<Name extends FlatCollectionName>(
  records: FamilyRecords,
  context: CommandContext,
  name: Name,
  id: string,
  changes: Partial<RecordTypes[Name]>,
): FamilyRecords {
  const collection = reviseMatching(
    getCollection(records, name),
    (record) => record.id === id,
    changes,
    context.now.epochMs,
  );
  return setCollection(records, name, collection);
}

export function deleteRecord(
  records: FamilyRecords,
  context: CommandContext,
  name: FlatCollectionName,
  id: string,
): FamilyRecords {
  return updateRecord(records, context, name, id, { deleted: true });
}
