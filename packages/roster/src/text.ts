import { searchKey } from '@school-transport/rules';
import { MAX_CELL_LENGTH, type RosterPlace } from '@school-transport/types';
import { groupBy } from 'es-toolkit';

const ID_LENGTH = 120;
const SIMPLE = /^[a-zA-Z\d ]{0,200}$/;
const PLAIN = /^(?:[!-~]+ )*[!-~]+$/;
/** Soft hyphens, zero-width spaces and direction marks. Joiners stay: some scripts need them. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Text without the differences that nobody can see. */
export function tidy(text: string): string {
  if (text === '' || (text.length <= MAX_CELL_LENGTH && PLAIN.test(text))) return text;
  return text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** The words and numbers, in lower case and without accents. */
export function wordsIn(text: string): string[] {
  const key = searchKey(text.slice(0, MAX_CELL_LENGTH).replaceAll('-', ' '));
  return key.normalize('NFC').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Equal for texts that differ only in case, accents, spacing or punctuation. "✓" stays "✓". */
export function keyOf(text: string): string {
  // A shortcut for speed, since every id and name passes here several times.
  if (SIMPLE.test(text)) return text.toLowerCase().replaceAll(' ', '');
  return wordsIn(text).join('') || text.slice(0, MAX_CELL_LENGTH).trim().replaceAll('=', '-');
}

/** A cell as a part of a question's id. It keeps its spaces, so that erasure can find a name in it. */
export function idOf(text: string): string {
  return (wordsIn(text).join(' ') || keyOf(text)).slice(0, ID_LENGTH);
}

export const hasDigit = (text: string): boolean => /\d/.test(text);
export const hasLetter = (text: string): boolean => /\p{L}/u.test(text);
export const isNumber = (text: string): boolean => /^\d+$/.test(text);

/** Groups items by a cell's text, which may be anything, even "__proto__". */
export function groupByText<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): [string, Item[]][] {
  const groups = Object.entries(groupBy(items, (item) => `:${textOf(item)}`));
  return groups.map(([key, group]) => [key.slice(1), group]);
}

export function nameOfPlace({ line, sheet }: RosterPlace): string {
  return sheet ? `line ${line} of "${sheet}"` : `line ${line}`;
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

/** Expands patterns: a bar parts choices, and a space joins. "bus|coach no|" is busno, bus, coachno, coach. */
export function spellings(...patterns: string[]): string[] {
  return patterns.flatMap((pattern) =>
    pattern
      .split(' ')
      .reduce(
        (starts, part) => starts.flatMap((start) => part.split('|').map((end) => start + end)),
        [''],
      ),
  );
}
