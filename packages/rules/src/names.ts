import type { Student } from '@school-transport/types';
import { uniq } from 'es-toolkit';

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const ACCENTED = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Apostrophes, dots and hyphens, which people type or leave out as they please. */
const PUNCTUATION = /['‘’ʼ`.\u2010-\u2014-]/g;

function folded(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(ACCENTED, (letter) => PLAIN[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** The form in which names are searched: without case, accents, punctuation or repeated spaces. */
export function searchKey(name: string): string {
  return folded(name).replace(PUNCTUATION, '');
}

/** The words of a search. A name matches if its key holds them all, in any order. */
export function searchWords(typed: string): string[] {
  return uniq(
    folded(typed)
      .replace(PUNCTUATION, ' ')
      .match(/[^ ,]+/g) ?? [],
  );
}

/** A test of names against what was typed. A search with no words finds nothing. */
export function nameSearch(typed: string): (name: string) => boolean {
  const words = searchWords(typed);
  return (name) => {
    const key = searchKey(name);
    return words.length > 0 && words.every((word) => key.includes(word));
  };
}

const collator = new Intl.Collator('en', { numeric: true });

/** Bus 2 comes before Bus 10. */
export function byBusNumber(a: { number: string }, b: { number: string }): number {
  return collator.compare(a.number, b.number);
}

export function byName(a: Pick<Student, 'id' | 'name'>, b: Pick<Student, 'id' | 'name'>): number {
  return collator.compare(a.name, b.name) || collator.compare(a.id, b.id);
}

/** The order of a bus's children, with guests last. It depends on no mark, so rows never move. */
export function byStopThenName(a: Student, b: Student): number {
  return (
    Number(a.guest ?? false) - Number(b.guest ?? false) ||
    a.stopOrder - b.stopOrder ||
    collator.compare(a.stopName, b.stopName) ||
    byName(a, b)
  );
}
