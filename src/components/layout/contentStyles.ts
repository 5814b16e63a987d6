import { StyleSheet, type ViewStyle } from 'react-native';

import { maxContentWidths, spacing } from '../../theme';

export type ContentWidth = keyof typeof maxContentWidths;

// Lets the last row scroll clear of a toast.
export const TOAST_CLEARANCE = 96;

/** A centered column with the screen's side padding. */
export function getColumnStyle(width: ContentWidth): ViewStyle[] {
  return [styles.column, { maxWidth: maxContentWidths[width] }];
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function getContentStyle(width: ContentWidth, gap: number = spacing.md): ViewStyle[] {
  return [...getColumnStyle(width), styles.content, { gap }];
}

/** Fills a wrapping row, and pushes its siblings to the next line when it would be under `minWidth`. */
export function getWrappingFillStyle(
  minWidth: number,
): Pick<ViewStyle, 'flexBasis' | 'flexGrow' | 'flexShrink' | 'maxWidth'> {
  // Yoga ignores the flexBasis of a row's only flexible child if it can both grow and shrink.
  return { flexBasis: minWidth, flexGrow: 1, flexShrink: 0, maxWidth: '100%' };
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, paddingTop: spacing.xxs, paddingBottom: TOAST_CLEARANCE },
});
