import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

export function ProgressView({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      style={[styles.container, { backgroundColor: colors.background }]}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText variant="heading" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
