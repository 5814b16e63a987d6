import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { type ColorName, radii, sizes } from '../theme';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  color?: ColorName;
  /** Without it, the button is a raised surface. */
  fill?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  fill,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const { card, colors } = useTheme();
  return (
    <SpringPressable
      label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[fill ? { backgroundColor: colors[fill] } : card, styles.button]}
    >
      <Icon glyph={icon} color={isDisabled ? 'disabled' : color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
