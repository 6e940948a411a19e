import { expect, it } from 'vitest';
import { findSchools } from './school-search';

const SCHOOLS = [
  ['St. Mary’s Primary', 'Leeds'],
  ['Saint Mary’s High School', 'Malmö'],
  ['St. Mark’s Primary', 'Leeds'],
].map(([name, city], index) => ({ id: `${index}`, name, city, code: `C${index}` }));

it.each([
  ['st marys primary school', ['0']],
  ['st marys leeds', ['0']],
  ['stmarys', ['1', '0']],
  ['saint mary’s primary', ['0', '2']],
  ['marys malmo', ['1']],
  ['the school', []],
  ['school', ['1']],
  ['st marys york', []],
  ['sprim', []],
  ['...', []],
])('“%s” finds %j', (typed, ids) => {
  expect(findSchools(SCHOOLS, typed).map(({ id }) => id)).toEqual(ids);
});
