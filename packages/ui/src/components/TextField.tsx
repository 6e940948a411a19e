import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/metrics';
import { Announced } from './Announced';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';
import { useKeptInView } from './ScrollingContent';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  hint?: string;
  error?: string;
  /** Makes this a password field. The labels name the button that reveals and hides it. */
  reveal?: { show: string; hide: string };
}

export function TextField({ hint, error, reveal, ...input }: TextFieldProps): ReactElement {
  const [shown, setShown] = useState(false);
  const [focused, setFocused] = useState(false);
  const whole = useKeptInView(focused && Boolean(error));
  const secret = reveal && {
    secureTextEntry: !shown,
    autoCapitalize: 'none' as const,
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={shown ? 'hide' : 'show'}
        label={shown ? reveal.hide : reveal.show}
        ink="quiet"
        onPress={() => setShown(!shown)}
      />
    ),
  };
  return (
    <View ref={whole} collapsable={false} style={styles.field}>
      <Text variant="label" aria-hidden>
        {input.label}
      </Text>
      <InputBox
        onFocusChange={setFocused}
        invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        {...secret}
        {...input}
      />
      {error ? (
        <Announced message={error}>
          <Text variant="label" ink="danger" role="alert">
            {error}
          </Text>
        </Announced>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" ink="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
