/** expo-localization would add its tables to the first load. */
export function phoneLanguages(): string[] {
  return navigator.languages.map((tag) => tag.replace(/-.*/, ''));
}
