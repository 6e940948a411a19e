import { useWindowDimensions, type TextStyle } from 'react-native';
import type { Face } from './type-scale';

/** Phones apply the user's text size themselves, up to a text's `maxFontSizeMultiplier`. */
export function faceStyle({ font, size, line, weight }: Face): TextStyle {
  return {
    fontFamily: font,
    fontSize: size,
    lineHeight: line,
    ...(weight && { fontWeight: weight }),
  };
}

/** How much the user has enlarged text: 1 by default, 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
