import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FormFieldProps, useTextField } from '@/src/hooks/useTextField';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = FormFieldProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const binding = useTextField({ control, name });
  return <TextField {...binding} {...fieldProps} />;
}
