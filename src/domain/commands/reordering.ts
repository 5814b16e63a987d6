import { getSortIndexChanges, type Sortable } from '../ordering';
import {
  findById,
  getFolders,
  getMembers,
  getMissionGroups,
  getWishGroups,
} from '../queries/lookups';
import type { FamilyRecords } from '../records';
import { updateRecord } from './collections';
import type { CommandContext } from './context';

export interface RecordMove {
  collectionName: 'members' | 'folders' | 'missions' | 'wishes';
  id: string;
  /** The record's index within its group after the move. */
  targetIndex: number;
  /** For missions and wishes: the destination folder, or undefined for no folder. */
  folderId?: string;
}

function getDestinationGroup(
  records: FamilyRecords,
  { collectionName, id, folderId }: RecordMove,
): readonly Sortable[] | undefined {
  if (collectionName === 'members') return getMembers(records);
  if (collectionName === 'folders') {
    const folder = findById(records.folders, id);
    return folder && getFolders(records, folder.kind);
  }
  const groups = collectionName === 'missions' ? getMissionGroups(records) : getWishGroups(records);
  return groups.find(({ folder }) => folder?.id === folderId)?.items;
}

export function moveRecord(
  records: FamilyRecords,
  context: CommandContext,
  move: RecordMove,
): FamilyRecords {
  const { collectionName, id, targetIndex, folderId } = move;
  const group = getDestinationGroup(records, move);
  if (!group) return records;

  const isFolderChange =
    (collectionName === 'missions' || collectionName === 'wishes') && !findById(group, id);
  let result = isFolderChange
    ? updateRecord(records, context, collectionName, id, { folderId })
    : records;
  for (const [changedId, sortIndex] of getSortIndexChanges(group, id, targetIndex)) {
    result = updateRecord(result, context, collectionName, changedId, { sortIndex });
  }
  return result;
}
