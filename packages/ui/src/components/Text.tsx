import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import { inkColors, type Ink } from '../theme/palette';
import { faceStyle } from '../theme/text-scale';
import { themedStyles } from '../theme/theme';
import { faces, type TextVariant } from '../theme/type-scale';

export interface TextProps extends NativeProps {
  variant?: TextVariant;
  ink?: Ink;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  ink = 'text',
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={faces[variant].maxScale}
      style={[faceStyles[variant], inks[ink], centered ? styles.centered : styles.aligned, style]}
      {...rest}
    />
  );
}

const faceStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(faces).map(([variant, face]) => [variant, faceStyle(face)])),
);

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(inkColors(colors)).map(([ink, color]) => [ink, { color }])),
);

const styles = StyleSheet.create({
  // Left to itself, a name in a right-to-left script would jump to the far edge of its row.
  aligned: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
