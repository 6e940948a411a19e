import { searchKey, searchWords } from '@school-transport/rules';
import { sumBy } from 'es-toolkit';

/** What one typed word costs a name: less is a better match. */
const COST = { startOfName: 0, startOfWord: 1, inside: 10, slip: 100 };

/** A short word with a slip in it would match half the bus. */
function slipsAllowed({ length }: string): number {
  return length < 4 ? 0 : length < 7 ? 1 : 2;
}

/** Whether `word` starts with `typed`, but for so many letters wrong, missing, extra or swapped. */
function startsNearly(word: string, typed: string, slips: number): boolean {
  if (typed.length <= slips) return true;
  if (word[0] === typed[0]) return startsNearly(word.slice(1), typed.slice(1), slips);
  if (slips === 0) return false;
  const skipping = (ofWord: number, ofTyped: number): boolean =>
    startsNearly(word.slice(ofWord), typed.slice(ofTyped), slips - 1);
  const swapped = word[0] === typed[1] && word[1] === typed[0];
  return skipping(1, 1) || skipping(1, 0) || skipping(0, 1) || (swapped && skipping(2, 2));
}

function costOf(name: string, typed: string): number {
  const key = searchKey(name);
  const words = [...searchWords(name), ...key.split(' ')];
  if (key.startsWith(typed)) return COST.startOfName;
  if (words.some((word) => word.startsWith(typed))) return COST.startOfWord;
  if (key.includes(typed)) return COST.inside;
  const slips = slipsAllowed(typed);
  return words.some((word) => startsNearly(word, typed, slips)) ? COST.slip : Infinity;
}

/** The children whose names match what was typed, the best match first. */
export function searchChildren<Child extends { name: string }>(
  children: readonly Child[],
  typed: string,
): Child[] {
  const words = searchWords(typed);
  if (words.length === 0) return [];
  return children
    .map((child) => ({ child, cost: sumBy(words, (word) => costOf(child.name, word)) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
    .map(({ child }) => child);
}
