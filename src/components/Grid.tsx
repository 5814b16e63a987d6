import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { maxContentWidths, spacing } from '../theme';

interface GridProps {
  /** At a font scale of 1. Larger text gets wider, and so fewer, columns. */
  minColumnWidth: number;
  maxColumnCount: number;
  children: ReactNode;
}

const GUTTER = spacing.md;

/** Equal columns across a screen whose `width` is "grid". */
export function Grid({ minColumnWidth, maxColumnCount, children }: GridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, maxContentWidths.grid) - 2 * spacing.lg + GUTTER;
  const fittingCount = Math.floor(
    availableWidth / (minColumnWidth * Math.max(1, fontScale) + GUTTER),
  );
  const columnCount = Math.max(1, Math.min(fittingCount, maxColumnCount));
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GUTTER / 2, rowGap: GUTTER },
  cell: { paddingHorizontal: GUTTER / 2 },
});
