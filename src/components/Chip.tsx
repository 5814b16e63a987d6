import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../contexts/ThemeContext';
import { radii, sizes, spacing, type Theme } from '../theme';
import { AppText } from './AppText';
import { Emoji } from './Emoji';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface ChipProps {
  title: string;
  role: 'radio' | 'checkbox' | 'button';
  onPress(): void;
  isSelected?: boolean;
  label?: string;
  emoji?: string;
  icon?: LucideIcon;
  /** Takes an equal share of its row, for a one-letter title. */
  isColumn?: boolean;
}

export function Chip({
  title,
  role,
  onPress,
  isSelected,
  label = title,
  emoji,
  icon,
  isColumn = false,
}: ChipProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <SpringPressable
      role={role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isColumn && styles.column, isSelected && styles.selected]}
    >
      {emoji !== undefined && <Emoji value={emoji} size={18} />}
      {icon && <Icon glyph={icon} size={18} />}
      <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
        {title}
      </AppText>
    </SpringPressable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.group}>{children}</View>;
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    chip: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
      paddingHorizontal: 14,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    column: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
}
