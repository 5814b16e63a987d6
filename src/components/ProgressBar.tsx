import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../contexts/ThemeContext';
import { progressGradient, radii, type Theme } from '../theme';

/** Decorative: the text beside it states the figures. */
export function ProgressBar({ percent }: { percent: number }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.track}>
      <LinearGradient
        colors={progressGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.fill, { width: `${Math.max(0, percent)}%` }]}
      />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: {
      height: 8,
      borderRadius: radii.full,
      backgroundColor: colors.border,
      overflow: 'hidden',
    },
    fill: { height: '100%', borderRadius: radii.full },
  });
}
