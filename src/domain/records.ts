import { getMonth } from './dates';
import { buildPartitions, flattenPartitions, listPartitions, type Partitions } from './partitions';
import type { Revision } from './revisions';
import type { Completion, Folder, Goal, Member, Mission, Redemption, Wish } from './schemas';
import { sumBy } from './utils';

export interface RecordTypes {
  members: Member;
  folders: Folder;
  missions: Mission;
  completions: Completion;
  wishes: Wish;
  redemptions: Redemption;
  goals: Goal;
}

export const FLAT_COLLECTION_NAMES = ['members', 'folders', 'missions', 'wishes', 'goals'] as const;
export const PARTITIONED_COLLECTION_NAMES = ['completions', 'redemptions'] as const;
export const COLLECTION_NAMES = [...FLAT_COLLECTION_NAMES, ...PARTITIONED_COLLECTION_NAMES];

export type CollectionName = keyof RecordTypes;
export type FlatCollectionName = (typeof FLAT_COLLECTION_NAMES)[number];

/** One array for each collection, as in the export file. */
export type RecordArrays = { readonly [Name in CollectionName]: readonly RecordTypes[Name][] };

type FlatCollections = { readonly [Name in FlatCollectionName]: readonly RecordTypes[Name][] };

/** All of a family's data. Immutable: a change reuses every object that it does not alter. */
export interface FamilyRecords extends FlatCollections {
  readonly completions: Partitions<Completion>;
  readonly redemptions: Partitions<Redemption>;
}

export const EMPTY_RECORDS: FamilyRecords = {
  members: [],
  folders: [],
  missions: [],
  completions: {},
  wishes: [],
  redemptions: {},
  goals: [],
};

export function getCollection<Name extends FlatCollectionName>(
  records: FlatCollections,
  name: Name,
): readonly RecordTypes[Name][] {
  return records[name];
}

/** Returns `records` itself when `collection` is already its value for `name`. */
export function setCollection<Name extends CollectionName>(
  records: FamilyRecords,
  name: Name,
  collection: readonly RecordTypes[Name][] | Partitions<RecordTypes[Name]>,
): FamilyRecords {
  return Object.is(records[name], collection) ? records : { ...records, [name]: collection };
}

export function partitionRecords(arrays: RecordArrays): FamilyRecords {
  return {
    ...arrays,
    completions: buildPartitions(arrays.completions, ({ day }) => getMonth(day)),
    redemptions: buildPartitions(arrays.redemptions, ({ createdAt }) => getMonth(createdAt)),
  };
}

export function flattenRecords(records: FamilyRecords): RecordArrays {
  return {
    ...records,
    completions: flattenPartitions(records.completions),
    redemptions: flattenPartitions(records.redemptions),
  };
}

/** Lists each flat collection and each partition. */
export function listRecordArrays(records: FamilyRecords): (readonly Revision[])[] {
  return [
    ...FLAT_COLLECTION_NAMES.map((name) => records[name]),
    ...listPartitions(records.completions),
    ...listPartitions(records.redemptions),
  ];
}

export function countRecords(records: FamilyRecords): number {
  return sumBy(listRecordArrays(records), (array) => array.length);
}
