import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';

/** For expo-font. Each weight is imported by its own path, so that the others are not bundled. */
export const fontAssets = { Nunito_500Medium, Nunito_700Bold, Quicksand_700Bold };

export type FontName = keyof typeof fontAssets;
