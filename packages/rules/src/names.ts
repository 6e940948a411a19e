import type { Student } from '@school-transport/types';

/** Letters that carry their accent inside, so that decomposing leaves them as they are. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const ACCENTED = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** The form in which names are searched: without case, accents or repeated spaces. */
export function searchKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(ACCENTED, (letter) => PLAIN[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** The words of a search. A name matches if its key holds them all, in any order. */
export function searchWords(typed: string): string[] {
  return [...new Set(searchKey(typed).match(/[^ ,]+/g))];
}

const collator = new Intl.Collator('en', { numeric: true });

/** Bus 2 comes before Bus 10. */
export function byBusNumber(a: { number: string }, b: { number: string }): number {
  return collator.compare(a.number, b.number);
}

/** The one order of a bus's children. It depends on no mark, so rows never move. */
export function byStopThenName(a: Student, b: Student): number {
  return (
    a.stopOrder - b.stopOrder ||
    collator.compare(a.stopName, b.stopName) ||
    collator.compare(a.name, b.name) ||
    collator.compare(a.id, b.id)
  );
}
