import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { type AccentName, radii } from '../theme';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: LucideIcon;
  size: number;
  accent?: AccentName;
}

export function IconCircle({ icon, size, accent = 'primary' }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[`${accent}Tint`] },
      ]}
    >
      <Icon glyph={icon} color={accent} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
