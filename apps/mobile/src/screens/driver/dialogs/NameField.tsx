import { MAX_NAME_LENGTH } from '@school-transport/types';
import { TextField, type TextFieldProps } from '@school-transport/ui';
import { useEffect, useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

/** A sheet's first field, for a person's name. It takes the keyboard as the sheet opens. */
export function NameField(field: TextFieldProps): ReactElement {
  const input = useRef<TextInput>(null);
  // Not `autoFocus`: a sheet that is closing would take the focus back after it.
  useEffect(() => {
    const timer = setTimeout(() => input.current?.focus());
    return () => clearTimeout(timer);
  }, []);
  return (
    <TextField
      ref={input}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...field}
    />
  );
}
