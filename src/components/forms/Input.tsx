import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme, useThemedStyles } from '../../contexts/ThemeContext';
import { radii, sizes, spacing, type Theme, typography } from '../../theme';

export interface InputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, isInvalid = false, style, ...inputProps }: InputProps): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondaryText}
      returnKeyType="done"
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      {...inputProps}
    />
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    input: {
      minHeight: sizes.button,
      minWidth: 0,
      paddingHorizontal: spacing.md,
      borderRadius: radii.sm,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
  });
}
