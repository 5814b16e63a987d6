import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { type AccentName, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  text: string;
  icon?: LucideIcon;
  accent?: AccentName;
  /** Matches the height of a header's buttons. */
  isLarge?: boolean;
}

export function Badge({ text, icon, accent = 'primary', isLarge = false }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[`${accent}Tint`] }]}
    >
      {icon && <Icon glyph={icon} color={accent} size={isLarge ? 18 : 16} />}
      <AppText
        variant={isLarge ? 'bodyStrong' : 'captionStrong'}
        color={accent}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.lg,
  },
  large: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  text: { fontVariant: ['tabular-nums'] },
});
