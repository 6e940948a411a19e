import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radii, sizes, space } from '../theme/metrics';
import { faceStyle } from '../theme/text-scale';
import { themedStyles, useTheme } from '../theme/theme';
import { faces } from '../theme/type-scale';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  ref?: Ref<TextInput>;
}

interface InputBoxProps extends InputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  onFocusChange?: (focused: boolean) => void;
}

/** The outlined box that the text field and the search field share. */
export function InputBox({
  label,
  invalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  onFocusChange,
  ...rest
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        maxFontSizeMultiplier={faces.body.maxScale}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={dark ? 'dark' : 'light'}
        onFocus={(event) => {
          setFocused(true);
          onFocusChange?.(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onFocusChange?.(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline]}
        {...rest}
      />
      {trailing}
    </View>
  );
}

// A line height pushes a one-line input's text off centre on iOS.
const { lineHeight, ...inputFace } = faceStyle(faces.body);

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  focused: {
    borderColor: colors.tones.brand.text,
    boxShadow: `0 0 0 1px ${colors.tones.brand.text}`,
  },
  invalid: {
    borderColor: colors.tones.danger.text,
    boxShadow: `0 0 0 1px ${colors.tones.danger.text}`,
  },
  leading: { paddingStart: space.md },
  input: {
    ...inputFace,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { lineHeight, minHeight: 140, paddingVertical: space.md, textAlignVertical: 'top' },
}));
