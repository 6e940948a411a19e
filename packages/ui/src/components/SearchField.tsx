import type { ReactElement } from 'react';
import { Icon } from '../icons/Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  clearLabel: string;
}

export function SearchField({ clearLabel, ...input }: SearchFieldProps): ReactElement {
  return (
    <InputBox
      placeholder={input.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" ink="quiet" size={20} />}
      trailing={
        input.value !== '' && (
          <IconButton
            icon="close"
            ink="quiet"
            label={clearLabel}
            onPress={() => input.onChangeText('')}
          />
        )
      }
      {...input}
    />
  );
}
