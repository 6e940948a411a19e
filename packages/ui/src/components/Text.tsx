import { use, type ReactElement } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeProps,
} from 'react-native';
import { inkColors, type Ink } from '../theme/palette';
import { ScriptContext } from '../theme/script';
import { faceStyle } from '../theme/text-scale';
import { themedStyles } from '../theme/theme';
import { faces, heightened, type Face, type TextVariant } from '../theme/type-scale';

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
  const { tall, rightToLeft } = use(ScriptContext);
  const face = (tall ? tallStyles : faceStyles)[variant];
  // A phone mirrors `left` by itself.
  const aligned = rightToLeft && Platform.OS === 'web' ? styles.right : styles.left;
  return (
    <NativeText
      maxFontSizeMultiplier={faces[variant].maxScale}
      style={[face, inks[ink], centered ? styles.centered : aligned, style]}
      {...rest}
    />
  );
}

/** Small, grey text, for a detail or a hint. */
export function Caption(text: Omit<TextProps, 'variant' | 'ink'>): ReactElement {
  return <Text variant="caption" ink="quiet" {...text} />;
}

const stylesOf = (adapt: (face: Face) => Face) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(faces).map(([variant, face]) => [variant, faceStyle(adapt(face))]),
    ),
  );
const faceStyles = stylesOf((face) => face);
const tallStyles = stylesOf(heightened);

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(inkColors(colors)).map(([ink, color]) => [ink, { color }])),
);

const styles = StyleSheet.create({
  // Left to itself, a name in another script would jump to the far edge of its row.
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  centered: { textAlign: 'center' },
});
