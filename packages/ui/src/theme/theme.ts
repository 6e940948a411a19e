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

/** Returns a hook for the current theme's style sheet, which is built when it is first needed. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets: { light?: Styles; dark?: Styles } = {};
  return function useStyles() {
    const { dark, colors } = useTheme();
    return (sheets[dark ? 'dark' : 'light'] ??= StyleSheet.create(build(colors)));
  };
}
