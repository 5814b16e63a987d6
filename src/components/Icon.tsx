import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../theme';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ glyph: Glyph, color = 'primary', size = 22 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
