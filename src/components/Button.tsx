import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { type ColorName, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

type ButtonVariant = 'primary' | 'tinted' | 'danger' | 'plain';

interface ButtonProps {
  title: string;
  onPress(): void;
  /** A smaller second line. */
  detail?: string;
  /** The screen reader's label, when `title` alone does not name the subject. */
  label?: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isCompact?: boolean;
  /** Puts the icon above the title. */
  isStacked?: boolean;
  isDisabled?: boolean;
}

const VARIANT_COLORS: Record<ButtonVariant | 'disabled', { text: ColorName; fill?: ColorName }> = {
  primary: { text: 'onPrimary', fill: 'primary' },
  tinted: { text: 'primary', fill: 'primaryTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
  plain: { text: 'primary' },
  disabled: { text: 'secondaryText', fill: 'border' },
};

export function Button({
  title,
  onPress,
  detail,
  label = title,
  icon,
  variant = 'primary',
  isCompact = false,
  isStacked = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { text, fill } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <SpringPressable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      <View style={isStacked ? styles.titleColumn : styles.titleRow}>
        {icon && <Icon glyph={icon} color={text} size={isCompact ? 18 : 20} />}
        <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={text} isCentered>
          {title}
        </AppText>
      </View>
      {detail !== undefined && (
        <AppText variant="footnote" color={text} isCentered>
          {detail}
        </AppText>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  titleColumn: { alignItems: 'center', gap: 2, paddingVertical: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
