import { searchWords } from '@school-transport/rules';

/** One LIKE pattern for each word typed. A search key that is like all of them is a match. */
export function wordPatterns(typed: string): string[] {
  return searchWords(typed).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
