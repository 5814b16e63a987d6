import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { type ColorName, typography } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

const MAX_FONT_SCALE = 2;
// Titles are already large, and at 200% a single word would not fit on a line.
const MAX_TITLE_FONT_SCALE = 1.4;

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
