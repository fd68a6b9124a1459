import type { ComponentProps, ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField } from './text-field';

interface FormFieldProps<Values extends FieldValues, Parsed> extends ComponentProps<
  typeof TextField
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPathByValue<Values, string>;
}

/** A text field whose text and error belong to a form. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          {...props}
        />
      )}
    />
  );
}
