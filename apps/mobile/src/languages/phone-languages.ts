import { getLocales } from 'expo-localization';

/** Their codes, such as "hi", the most wanted first. */
export function phoneLanguages(): (string | null)[] {
  return getLocales().map(({ languageCode }) => languageCode);
}
