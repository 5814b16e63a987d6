import type { ViewStyle } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { radii } from './tokens';

export {
  type AccentName,
  type ColorName,
  confettiColors,
  memberColors,
  progressGradient,
  statusColors,
} from './colors';
export { getContrastingColor, getTint } from './contrast';
export * from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  card: ViewStyle;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  const card = {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  };
  return { isDark, colors, card };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
