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

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: spacing.lg },
  content: { flexGrow: 1, paddingTop: spacing.xxs, paddingBottom: TOAST_CLEARANCE },
});
