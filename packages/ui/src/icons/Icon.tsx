import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Ink } from '../theme/palette';
import { useTheme } from '../theme/theme';
import { glyphs, STROKE_ONLY, type IconName } from './glyphs';

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** Filled in, for the state that must stand out from its two-tone neighbours. */
  solid?: boolean;
}

/** Always decorative: the word beside it, or its button's label, is what screen readers hear. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  ink = 'text',
  solid,
}: IconProps): ReactElement {
  const color = useTheme().inks[ink];
  const Glyph = glyphs[name];
  const outline = STROKE_ONLY.has(name) ? 'bold' : 'duotone';
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} weight={solid ? 'fill' : outline} testID={`icon-${name}`} />
    </View>
  );
});
