import { MOST_SCHOOLS_FOUND, type School } from '@school-transport/types';
import { byName, searchKey, searchWords } from './names';

/** Words that people add to a school's name, or leave out of it. */
const OPTIONAL = new Set(['school', 'the', 'of', 'and', '&']);

const shortSaint = (word: string): string => (word === 'saint' ? 'st' : word);

/**
 * 2 if every word begins one of the school's words, or several run together; 1 if some are only
 * inside a word, as "mary" is in "primary"; else 0.
 */
function closeness({ name, code, city }: School, words: string[]): number {
  const key = searchKey(`${name} ${code} ${city}`);
  const parts = key.split(' ').map(shortSaint);
  const tails = parts.map((_, start) => parts.slice(start).join(''));
  const inside = words.filter((word) => !tails.some((tail) => tail.startsWith(shortSaint(word))));
  if (inside.length === 0) return 2;
  return Number(inside.every((word) => key.includes(word)));
}

/** By name, code or town. A school whose code was typed comes first, so the cap never hides it. */
export function findSchools<Found extends School>(schools: Found[], typed: string): Found[] {
  const all = searchWords(typed);
  if (all.length === 0) return [];
  const needed = all.filter((word) => !OPTIONAL.has(word));
  const rankOf = (school: Found): number =>
    school.code.toLowerCase() === typed.toLowerCase()
      ? 3
      : closeness(school, needed.length > 0 ? needed : all);
  return schools
    .map((school) => ({ school, rank: rankOf(school) }))
    .filter(({ rank }) => rank > 0)
    .sort((a, b) => b.rank - a.rank || byName(a.school, b.school))
    .slice(0, MOST_SCHOOLS_FOUND)
    .map(({ school }) => school);
}
