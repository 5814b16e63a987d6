import type { ViewStyle } from 'react-native';

/** Fills a wrapping row, and pushes its siblings to the next line when it would be under `minWidth`. */
export function getWrappingFillStyle(
  minWidth: number,
): Pick<ViewStyle, 'flexBasis' | 'flexGrow' | 'flexShrink' | 'maxWidth'> {
  // Yoga ignores the flexBasis of a row's only flexible child if it can both grow and shrink.
  return { flexBasis: minWidth, flexGrow: 1, flexShrink: 0, maxWidth: '100%' };
}
