import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme';

interface ActionCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function ActionCard({ title, message, children }: ActionCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
