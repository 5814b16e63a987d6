import { isLive, type Revision } from './revisions';
import { compareStrings } from './utils';

export interface Sortable extends Revision {
  sortIndex: number;
}

const SORT_INDEX_STEP = 1024;

export function sortLiveRecords<T extends Sortable>(records: readonly T[]): T[] {
  return records
    .filter(isLive)
    .sort((left, right) => left.sortIndex - right.sortIndex || compareStrings(left.id, right.id));
}

export function getNextSortIndex(records: readonly Sortable[]): number {
  return records.reduce((max, { sortIndex }) => Math.max(max, sortIndex), 0) + SORT_INDEX_STEP;
}

function getSortIndexBetween(previous?: Sortable, next?: Sortable): number {
  if (!next) return (previous?.sortIndex ?? 0) + SORT_INDEX_STEP;
  if (!previous) return next.sortIndex - SORT_INDEX_STEP;
  return Math.max(Math.floor((previous.sortIndex + next.sortIndex) / 2), previous.sortIndex + 1);
}

/**
 * Returns the new `sortIndex` values, by id, that put `movedId` at `targetIndex` of `sortedGroup`.
 * Only colliding siblings are included, since a rewritten record outranks the other device's edits.
 */
export function getSortIndexChanges(
  sortedGroup: readonly Sortable[],
  movedId: string,
  targetIndex: number,
): Map<string, number> {
  if (sortedGroup[targetIndex]?.id === movedId) return new Map();

  const siblings = sortedGroup.filter(({ id }) => id !== movedId);
  const following = siblings.slice(targetIndex);
  let sortIndex = getSortIndexBetween(siblings.slice(0, targetIndex).at(-1), following[0]);
  const changes = new Map([[movedId, sortIndex]]);
  for (const sibling of following) {
    if (sibling.sortIndex > sortIndex) break;
    sortIndex += 1;
    changes.set(sibling.id, sortIndex);
  }
  return changes;
}
