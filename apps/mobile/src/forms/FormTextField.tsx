import { TextField, type TextFieldProps } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

/** A text field bound to a form, showing the error that the form's schema gives it. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState, formState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      // An edit now would not be in what is being sent. `readOnly` would close the keyboard.
      onChangeText={formState.isSubmitting ? undefined : field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
