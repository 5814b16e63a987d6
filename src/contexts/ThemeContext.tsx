import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '../theme';

type StyleFactory<Styles> = (theme: Theme) => Styles;

const ThemeContext = createContext(lightTheme);
const lightStyles = new Map<StyleFactory<unknown>, unknown>();
const darkStyles = new Map<StyleFactory<unknown>, unknown>();

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Calls `createStyles` once per theme, however many components share it. */
export function useThemedStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  const theme = useTheme();
  const cache = theme.isDark ? darkStyles : lightStyles;
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
  return cache.get(createStyles) as Styles;
}
