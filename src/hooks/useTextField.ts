import type { Ref } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

interface TextFieldBinding {
  ref: Ref<TextInput>;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** Returns the props that bind a text field to one form value. */
export function useTextField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): TextFieldBinding {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController(props);
  return { ref, value, error: fieldState.error?.message, onChangeText: onChange };
}
