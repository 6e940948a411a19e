import { StyleSheet, useColorScheme } from 'react-native';
import { inkColors, palettes, type Ink, type Palette } from './palette';

export interface Theme {
  dark: boolean;
  colors: Palette;
  inks: Record<Ink, string>;
}

const LIGHT: Theme = { dark: false, colors: palettes.light, inks: inkColors(palettes.light) };
const DARK: Theme = { dark: true, colors: palettes.dark, inks: inkColors(palettes.dark) };

/** Follows the system's light or dark setting. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

/** Builds a style sheet once for each theme, and returns a hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(palettes.light));
  const dark = StyleSheet.create(build(palettes.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
