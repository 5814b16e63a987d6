import type { ReactNode } from 'react';

import { Chip, ChipGroup } from '../Chip';
import { Field } from './Field';
import { useFormField } from './useFormField';

interface ChoiceFieldProps<Value> {
  name: string;
  label: string;
  options: readonly Value[];
  getOptionTitle(option: Value): string;
}

export function ChoiceField<const Value extends string>({
  name,
  label,
  options,
  getOptionTitle,
}: ChoiceFieldProps<Value>): ReactNode {
  const { value, setValue } = useFormField<Value>(name);
  return (
    <Field label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            title={getOptionTitle(option)}
            isSelected={option === value}
            onPress={() => setValue(option)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
