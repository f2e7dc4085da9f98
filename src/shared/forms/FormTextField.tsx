import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from '../ui/inputs/TextField';

export interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
