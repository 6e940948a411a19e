import { memo, use, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Ink } from '../theme/palette';
import { ScriptContext } from '../theme/script';
import { useTheme } from '../theme/theme';
import { glyphs, POINTING, STROKE_ONLY, type IconName } from './glyphs';

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** Filled in, for the state that must stand out from its two-tone neighbours. */
  solid?: boolean;
}

const MIRRORED = { transform: [{ scaleX: -1 }] };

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
  const mirrored = POINTING.has(name) && use(ScriptContext).rightToLeft;
  return (
    <View aria-hidden style={mirrored && MIRRORED}>
      <Glyph size={size} color={color} weight={solid ? 'fill' : outline} testID={`icon-${name}`} />
    </View>
  );
});
