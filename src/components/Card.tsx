import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useThemedStyles } from '../contexts/ThemeContext';
import { spacing, type Theme } from '../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({ card: { ...card, padding: spacing.md, gap: spacing.xs } });
}
