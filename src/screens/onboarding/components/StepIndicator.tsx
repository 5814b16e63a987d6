import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../../contexts/ThemeContext';
import { radii, spacing, type Theme } from '../../../theme';

const STEPS = [1, 2];

export function StepIndicator({ currentStep }: { currentStep: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.step', { step: currentStep, total: STEPS.length })}
      style={styles.row}
    >
      {STEPS.map((step) => (
        <View key={step} style={[styles.segment, step <= currentStep && styles.reached]} />
      ))}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.xs,
      paddingTop: spacing.md,
      paddingBottom: spacing.xs,
    },
    segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.border },
    reached: { backgroundColor: colors.primary },
  });
}
