import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
  ScaleDecorator,
} from 'react-native-draggable-flatlist';
import type { SharedValue } from 'react-native-reanimated';

import { useActions, useServices } from '../../contexts/StoreContext';
import { type FolderGroup, hasItems, type RecordMove } from '../../domain';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { getContentStyle } from '../layout/contentStyles';
import { ListRow, type ListRowProps } from '../ListRow';
import { SectionHeader } from '../SectionHeader';
import { DragHandle } from './DragHandle';
import { buildRows, getDropTarget, type Identified, type ReorderableRow } from './listRows';

interface ReorderableListProps<Item> {
  collectionName: RecordMove['collectionName'];
  /** A single group is shown without a header. */
  groups: readonly FolderGroup<Item>[];
  describeItem(item: Item): Pick<ListRowProps, 'leading' | 'title'> & { subtitle?: string };
  onEditItem(item: Item): void;
  emptyState: ReactElement;
  footer?: ReactElement;
}

// Above the platforms' scroll thresholds, so a swipe that starts off a handle scrolls the list.
const DRAG_ACTIVATION_DISTANCE = 16;

export function ReorderableList<Item extends Identified>({
  collectionName,
  groups,
  describeItem,
  onEditItem,
  emptyState,
  footer,
}: ReorderableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const { moveRecord } = useActions();
  const rows = useMemo(() => (groups.some(hasItems) ? buildRows(groups) : []), [groups]);
  // The library leaves a row where it was dropped until the data changes, so a refusal remounts it.
  const [refusedDropCount, setRefusedDropCount] = useState(0);
  const dragOffsetRef = useRef<SharedValue<number>>(undefined);

  function startDrag(): void {
    // The library keeps the offset of a swipe that dragged no row, and would apply it to this one.
    dragOffsetRef.current?.set(0);
    feedback.playHaptic('selection');
  }

  function moveRow(fromIndex: number, toIndex: number): boolean {
    const target = getDropTarget(rows, fromIndex, toIndex);
    return target !== undefined && moveRecord({ collectionName, ...target });
  }

  function moveRowBy(row: ReorderableRow<Item>, offset: number): void {
    const index = rows.indexOf(row);
    if (!moveRow(index, index + offset)) return;
    feedback.announceText(t(offset < 0 ? 'reordering.movedUp' : 'reordering.movedDown'));
  }

  function renderRow({ item: row, drag }: RenderItemParams<ReorderableRow<Item>>): ReactNode {
    if (row.kind === 'header') {
      return (
        <>
          <SectionHeader title={row.folder?.name ?? t('folders.noFolder')} />
          {row.isEmpty && (
            <AppText variant="caption" color="secondaryText">
              {t('reordering.emptyGroup')}
            </AppText>
          )}
        </>
      );
    }

    const { leading, title, subtitle } = describeItem(row.item);
    return (
      <ScaleDecorator activeScale={1.03}>
        <ListRow
          leading={leading}
          title={title}
          subtitle={subtitle}
          pressableProps={{
            label: t('common.editItem', { title }),
            accessibilityHint: subtitle,
            onPress: () => onEditItem(row.item),
          }}
          controls={
            <DragHandle
              title={title}
              onDragStart={drag}
              onMove={(offset) => moveRowBy(row, offset)}
            />
          }
        />
      </ScaleDecorator>
    );
  }

  return (
    <DraggableFlatList
      key={refusedDropCount}
      data={rows}
      keyExtractor={({ key }) => key}
      renderItem={(params) => <View style={styles.cell}>{renderRow(params)}</View>}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onAnimValInit={({ touchTranslate }) => (dragOffsetRef.current = touchTranslate)}
      onDragBegin={startDrag}
      onDragEnd={({ from, to }) => {
        if (from !== to && !moveRow(from, to)) setRefusedDropCount(refusedDropCount + 1);
      }}
      ListEmptyComponent={emptyState}
      ListFooterComponent={footer}
      containerStyle={styles.list}
      contentContainerStyle={getContentStyle('list', 0)}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // The library measures cells, so the spacing must be inside them.
  cell: { paddingBottom: spacing.xs },
});
