import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NAME_LENGTH, TITLE_LENGTH } from '../../domain';
import { spacing } from '../../theme';
import { Field } from './Field';
import { FormInput } from './FormInput';
import { useFormField } from './useFormField';

export interface TextFieldProps {
  name: 'name' | 'title';
  placeholder: string;
  label?: string;
  leading?: ReactNode;
}

export function TextField({ name, placeholder, label, leading }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { error } = useFormField<string>(name);
  return (
    <Field
      label={label ?? t(`forms.${name}`)}
      error={error}
      range={name === 'name' ? NAME_LENGTH : TITLE_LENGTH}
    >
      <View style={styles.row}>
        {leading}
        <FormInput
          name={name}
          label={t(`forms.${name}`)}
          placeholder={placeholder}
          autoCorrect={name === 'title'}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1 },
});
