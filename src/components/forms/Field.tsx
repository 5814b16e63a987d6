import type { ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Range, ValidationCode } from '../../domain';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

interface FieldProps {
  label: string;
  error?: FieldError;
  /** The limits that the error message states. */
  range?: Range;
  children: ReactNode;
}

export function Field({ label, error, range, children }: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <AppText variant="overline" color="secondaryText">
        {label}
      </AppText>
      {children}
      {error && (
        <AppText variant="caption" color="danger" role="alert">
          {t(`validation.${error.message as ValidationCode}`, { ...range })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
