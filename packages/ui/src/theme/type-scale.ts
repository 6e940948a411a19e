import { useWindowDimensions } from 'react-native';
import type { FontName } from './fonts';
import { useTextScale } from './text-scale';

export interface Face {
  font: FontName;
  size: number;
  line: number;
  /** Text that is already large grows less, as in the platforms' own type scales. */
  maxScale: number;
  /** For the letters that `font` lacks, which come from the phone's own fonts. */
  weight?: 'bold';
}

export const faces = {
  count: { font: 'Quicksand_700Bold', size: 52, line: 60, maxScale: 1.15 },
  /** For two counts that share the width of one. */
  figure: { font: 'Quicksand_700Bold', size: 34, line: 38, maxScale: 1.05 },
  display: { font: 'Quicksand_700Bold', size: 28, line: 34, maxScale: 1.3 },
  title: { font: 'Quicksand_700Bold', size: 20, line: 26, maxScale: 1.4 },
  heading: { font: 'Quicksand_700Bold', size: 17, line: 22, maxScale: 1.8 },
  /** For what must be read at arm's length in sunlight. */
  large: { font: 'Nunito_700Bold', size: 19, line: 25, maxScale: 1.7 },
  body: { font: 'Nunito_500Medium', size: 16, line: 22, maxScale: 2 },
  strong: { font: 'Nunito_700Bold', size: 16, line: 22, maxScale: 2 },
  button: { font: 'Nunito_700Bold', size: 16, line: 22, maxScale: 1.5 },
  caption: { font: 'Nunito_500Medium', size: 14, line: 19, maxScale: 2 },
  label: { font: 'Nunito_700Bold', size: 14, line: 19, maxScale: 2 },
  /** For bars that never scroll away, and so must leave room for the content. */
  compact: { font: 'Nunito_700Bold', size: 14, line: 19, maxScale: 1.4 },
  /** The word under a tool's icon, and a `compact` line that would otherwise be cut short. */
  tool: { font: 'Nunito_700Bold', size: 13, line: 17, maxScale: 1.25 },
} satisfies Record<string, Face>;

export type TextVariant = keyof typeof faces;

/** Devanagari and Arabic would be clipped by a line that suits Latin. The counts hold only digits. */
export function heightened(face: Face): Face {
  if (face === faces.count || face === faces.figure) return face;
  const weight = face.font.endsWith('Bold') ? 'bold' : undefined;
  return { ...face, weight, line: Math.round(face.size * 1.45) };
}

/** True when text is so large that things set side by side should be stacked instead. */
export function useLargeText(): boolean {
  return useTextScale() >= 1.4;
}

/** True when a line of `compact` text holds fewer words than usual: a narrow phone, or large text. */
export function useShortLines(): boolean {
  const scale = Math.min(useTextScale(), faces.compact.maxScale);
  return useWindowDimensions().width / scale < 350;
}
