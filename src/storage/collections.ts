import {
  EMPTY_RECORDS,
  type FamilyRecords,
  FLAT_COLLECTION_NAMES,
  PARTITIONED_COLLECTION_NAMES,
  type Revision,
} from '../domain';
import { parseDataKey } from './keys';

export type Collection = readonly Revision[];

/** Returns, by collection path, the arrays of `records` that are not identical in `previous`. */
export function getChangedCollections(
  records: FamilyRecords,
  previous?: FamilyRecords,
): Map<string, Collection> {
  const collections = new Map<string, Collection>();
  for (const name of FLAT_COLLECTION_NAMES) {
    if (records[name] !== previous?.[name]) collections.set(name, records[name]);
  }
  for (const name of PARTITIONED_COLLECTION_NAMES) {
    for (const [memberId, partitions] of Object.entries<Record<string, Collection>>(
      records[name],
    )) {
      const previousPartitions = previous?.[name][memberId];
      if (partitions === previousPartitions) continue;
      for (const month in partitions) {
        const partition = partitions[month];
        if (!partition || partition === previousPartitions?.[month]) continue;
        collections.set(`${name}/${memberId}/${month}`, partition);
      }
    }
  }
  return collections;
}

function hasId(value: Partial<Revision> | null): boolean {
  return typeof value?.id === 'string';
}

/** Checks the shape only: records were validated before they were stored. */
export function parseCollection(text: string): Collection | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return Array.isArray(value) && value.every(hasId) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Builds records from the data keys of one generation. */
export function assembleRecords(entries: readonly [string, Collection][]): FamilyRecords {
  const flatCollections: Record<string, Collection> = {};
  const partitionedCollections: Record<string, Record<string, Record<string, Collection>>> = {};
  for (const [key, collection] of entries) {
    const { collectionName, memberId, month } = parseDataKey(key);
    if (memberId) {
      const partitions = (partitionedCollections[collectionName] ??= {});
      (partitions[memberId] ??= {})[month] = collection;
    } else {
      flatCollections[collectionName] = collection;
    }
  }
  return { ...EMPTY_RECORDS, ...flatCollections, ...partitionedCollections };
}
