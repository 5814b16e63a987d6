import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AccentName, spacing } from '../theme';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  accent?: AccentName;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, accent, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} accent={accent} size={80} />
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  actions: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.xs },
});
