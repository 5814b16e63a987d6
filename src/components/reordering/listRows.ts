import type { FolderGroup, RecordMove } from '../../domain';

export interface Identified {
  id: string;
}

export type ReorderableRow<Item> =
  | { key: string; kind: 'header'; folder: FolderGroup<Item>['folder']; isEmpty: boolean }
  | { key: string; kind: 'item'; item: Item };

/** Flattens `groups`. Empty groups keep their header, so that an item can be dropped under it. */
export function buildRows<Item extends Identified>(
  groups: readonly FolderGroup<Item>[],
): ReorderableRow<Item>[] {
  return groups.flatMap(({ folder, items }): ReorderableRow<Item>[] => {
    const itemRows = items.map((item) => ({ key: item.id, kind: 'item', item }) as const);
    if (groups.length === 1) return itemRows;
    return [
      { key: `header/${folder?.id ?? ''}`, kind: 'header', folder, isEmpty: items.length === 0 },
      ...itemRows,
    ];
  });
}

/** Returns where `rows[fromIndex]` lands at `toIndex`, or undefined when that is outside every group. */
export function getDropTarget<Item>(
  rows: readonly ReorderableRow<Item>[],
  fromIndex: number,
  toIndex: number,
): Omit<RecordMove, 'collectionName'> | undefined {
  const movedRow = rows[fromIndex];
  const firstItemIndex = rows[0]?.kind === 'header' ? 1 : 0;
  if (!movedRow || toIndex < firstItemIndex || toIndex >= rows.length) return undefined;

  const precedingRows = rows.filter((row) => row !== movedRow).slice(0, toIndex);
  const headerIndex = precedingRows.findLastIndex(({ kind }) => kind === 'header');
  const header = precedingRows[headerIndex];
  return {
    id: movedRow.key,
    targetIndex: toIndex - headerIndex - 1,
    folderId: header?.kind === 'header' ? header.folder?.id : undefined,
  };
}
