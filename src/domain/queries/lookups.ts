import { sortLiveRecords } from '../ordering';
import type { FamilyRecords } from '../records';
import type { Revision } from '../revisions';
import type { Folder, Member, Mission, Wish } from '../schemas';
import { groupByKey, memoizeByReference } from '../utils';

export interface FolderGroup<T> {
  /** Undefined for the group of items with no live folder. */
  folder?: Pick<Folder, 'id' | 'name'>;
  items: T[];
}

const indexById = memoizeByReference(
  (collection: readonly Revision[]) => new Map(collection.map((record) => [record.id, record])),
);

/** Finds deleted records too. */
export function findById<T extends Revision>(
  collection: readonly T[],
  id: string | undefined,
): T | undefined {
  return id === undefined ? undefined : (indexById(collection).get(id) as T | undefined);
}

export function findLiveById<T extends Revision>(
  collection: readonly T[],
  id: string | undefined,
): T | undefined {
  const record = findById(collection, id);
  return record?.deleted ? undefined : record;
}

export function getMembers(records: FamilyRecords): Member[] {
  return sortLiveRecords(records.members);
}

// Extra missions accumulate in this collection as deleted records, so the filter is cached.
const sortLiveMissions = memoizeByReference(sortLiveRecords<Mission>);

export function getMissions(records: FamilyRecords): readonly Mission[] {
  return sortLiveMissions(records.missions);
}

export function getWishes(records: FamilyRecords): Wish[] {
  return sortLiveRecords(records.wishes);
}

export function getFolders(records: FamilyRecords, kind: Folder['kind']): Folder[] {
  return sortLiveRecords(records.folders).filter((folder) => folder.kind === kind);
}

/** Returns a group for each live folder, then one for the remaining items. Any may be empty. */
export function groupByFolder<T>(
  folders: readonly Folder[],
  items: readonly T[],
  getFolderId: (item: T) => string | undefined,
): FolderGroup<T>[] {
  const itemsByFolder = groupByKey(items, (item) => findById(folders, getFolderId(item)));
  return [...folders, undefined].map((folder) => ({
    folder,
    items: itemsByFolder.get(folder) ?? [],
  }));
}

export function hasItems(group: FolderGroup<unknown>): boolean {
  return group.items.length > 0;
}

export function getMissionGroups(records: FamilyRecords): FolderGroup<Mission>[] {
  return groupByFolder(
    getFolders(records, 'mission'),
    getMissions(records),
    (item) => item.folderId,
  );
}

export function getWishGroups(records: FamilyRecords): FolderGroup<Wish>[] {
  return groupByFolder(getFolders(records, 'wish'), getWishes(records), (item) => item.folderId);
}
