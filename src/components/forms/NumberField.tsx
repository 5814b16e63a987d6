import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseIntegerText, type Range } from '../../domain';
import { spacing, typography } from '../../theme';
import { IconButton } from '../IconButton';
import { Field } from './Field';
import { FormInput } from './FormInput';
import { useFormField } from './useFormField';

interface NumberFieldProps {
  name: 'points' | 'cost' | 'target';
  range: Range;
  /** The buttons move to the next multiple of this. */
  step: number;
}

export function NumberField({ name, range, step }: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField<string>(name);
  const label = t(`forms.${name}`);
  const stepCount = (parseIntegerText(value) || 0) / step;

  function setStepCount(newStepCount: number): void {
    setValue(String(Math.min(range.max, Math.max(range.min, newStepCount * step))));
  }

  return (
    <Field label={label} error={error} range={range}>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          fill="primaryTint"
          label={t('forms.decrease', { label })}
          onPress={() => setStepCount(Math.ceil(stepCount) - 1)}
        />
        <FormInput
          name={name}
          label={label}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          icon={Plus}
          fill="primaryTint"
          label={t('forms.increase', { label })}
          onPress={() => setStepCount(Math.floor(stepCount) + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1, textAlign: 'center', fontFamily: typography.heading.fontFamily, fontSize: 24 },
});
