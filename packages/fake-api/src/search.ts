import { searchKey, searchWords } from '@school-transport/rules';

/** Every typed word is somewhere in the text, in any order. */
export function matches(text: string, typed: string): boolean {
  const key = searchKey(text);
  const words = searchWords(typed);
  return words.length > 0 && words.every((word) => key.includes(word));
}
