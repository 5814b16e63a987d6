import { type FieldError, useFormContext, useFormState, useWatch } from 'react-hook-form';

interface FormField<Value> {
  value: Value;
  error?: FieldError;
  setValue(value: Value): void;
}

/** Reads and writes the field `name` of the enclosing `FormScreen`. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { getFieldState, setValue } = useFormContext();
  const formState = useFormState({ name });
  const value: Value = useWatch({ name });
  const { error } = getFieldState(name, formState);
  return {
    value,
    error,
    setValue: (newValue) =>
      setValue(name, newValue, { shouldDirty: true, shouldValidate: error !== undefined }),
  };
}
