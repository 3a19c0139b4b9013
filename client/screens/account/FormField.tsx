import type { ComponentProps, ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { TextField } from '@/components/controls/TextField';

type FieldProps = ComponentProps<typeof TextField>;

export const EMAIL_FIELD: FieldProps = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
};

export const NICKNAME_FIELD: FieldProps = {
  label: 'Nickname',
  placeholder: 'What your friends call you',
  autoComplete: 'nickname',
  autoCapitalize: 'words',
};

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

/** A `TextField` that is bound to one string of a form. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { control, name, ...fieldProps } = props;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      autoCorrect={false}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
