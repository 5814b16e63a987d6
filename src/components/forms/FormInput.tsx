import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Input, type InputProps } from './Input';

/** An `Input` bound to the string field `name` of the enclosing form. */
export function FormInput({ name, ...inputProps }: InputProps & { name: string }): ReactNode {
  return (
    <Controller
      name={name}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <Input
          ref={ref}
          value={value}
          onChangeText={onChange}
          isInvalid={fieldState.invalid}
          {...inputProps}
        />
      )}
    />
  );
}
