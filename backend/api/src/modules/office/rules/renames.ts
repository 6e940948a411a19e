import { searchKey } from '@school-transport/rules';
import type { Rename } from '@school-transport/types';
import { difference } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';

const MAX_WORDS = 8;
const LONG_NAME = 12;
const LONG_WORD = 6;
/** More new surnames than this, in over a fifth of the school, suggest renumbered children. */
const FEW_SURNAMES = 3;

/** A name's words, the given name first: "Vale, Nora" is nora, vale. */
function wordsOf(name: string): string[] {
  const ordered = name.split(',').reverse().join(' ').replaceAll('.', ' ').replaceAll('-', ' ');
  return (
    searchKey(ordered)
      .match(/[\p{L}\p{M}\p{N}]+/gu)
      ?.slice(0, MAX_WORDS) ?? []
  );
}

function keyOf(name: string): string {
  return wordsOf(name).sort().join(' ');
}

/** One word mended or shortened: "Jhon" and "John", "Sam" and "Samuel". */
function isRespelling(a: string, b: string): boolean {
  if (a.startsWith(b) || b.startsWith(a)) return true;
  const longer = Math.max(a.length, b.length);
  const isShuffled = (): boolean => [...a].sort().join() === [...b].sort().join();
  const edits = distance(a, b);
  if (longer < 4 || edits > 2) return false;
  return edits === 1 || longer >= 7 || (a[0] === b[0] && isShuffled());
}

/** One letter wrong inside a long word of a long name. "Daniela" is not a slip for "Daniel". */
function isSlip(from: string, to: string): boolean {
  const [before, after] = [wordsOf(from), wordsOf(to)];
  const [[a = '', ...others], [b = '']] = [difference(before, after), difference(after, before)];
  const lengthOf = (text: string): number => text.normalize('NFC').length;
  const isLong = lengthOf(before.join('')) >= LONG_NAME && lengthOf(a) >= LONG_WORD;
  const isOneWord = others.length === 0 && before.length === after.length;
  const isSwap = distance(a, b) === 2 && [...a].sort().join() === [...b].sort().join();
  const endsAlike = a[0] === b[0] && a.at(-1) === b.at(-1);
  return isLong && isOneWord && endsAlike && (distance(a, b) === 1 || isSwap);
}

function likeness(from: string, to: string, isStrict: boolean): 'same' | 'new_surname' | 'other' {
  const [before, after] = [wordsOf(from), wordsOf(to)];
  if (before.join('') === after.join('')) return 'same';
  if (isStrict) return isSlip(from, to) ? 'same' : 'other';
  const [fewer, more] = before.length <= after.length ? [before, [...after]] : [after, [...before]];
  const isMatched = (word: string): boolean => {
    const exact = more.indexOf(word);
    const index = exact >= 0 ? exact : more.findIndex((other) => isRespelling(word, other));
    return index >= 0 && more.splice(index, 1).length > 0;
  };
  const unmatched = fewer.filter((word) => !isMatched(word)).length;
  if (unmatched === 0) return 'same';
  // An initial, or a family name of one character, is shared by too many children.
  const [first = ''] = before;
  return unmatched === 1 && first === after[0] && first.length > 1 ? 'new_surname' : 'other';
}

/**
 * The changed names that seem to be another child's: one that is unlike the old name, or one that
 * has moved from one id to another, which shows renumbering however alike the names are. Files are
 * judged strictly, since a person can confirm each name. A platform's nightly feed cannot.
 */
export function suspectRenames(
  changed: readonly Rename[],
  others: { arriving: readonly string[]; leaving: readonly string[]; schoolSize: number },
  isStrict: boolean,
): Rename[] {
  const renamed = changed.filter(({ from, to }) => keyOf(from) !== keyOf(to));
  if (renamed.length === 0) return [];
  const taken = new Set([...renamed.map(({ to }) => to), ...others.arriving].map(keyOf));
  const released = new Set([...renamed.map(({ from }) => from), ...others.leaving].map(keyOf));
  const kinds = renamed.map(({ from, to }) =>
    taken.has(keyOf(from)) || released.has(keyOf(to)) ? 'other' : likeness(from, to, isStrict),
  );
  const surnames = kinds.filter((kind) => kind === 'new_surname').length;
  const areTooMany = surnames > FEW_SURNAMES && surnames * 5 > others.schoolSize;
  return renamed.filter((_, index) =>
    areTooMany ? kinds[index] !== 'same' : kinds[index] === 'other',
  );
}
