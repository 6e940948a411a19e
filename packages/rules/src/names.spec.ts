import { expect, it } from 'vitest';
import { byBusNumber, byStopThenName, nameSearch, searchKey, searchWords } from './names';

it.each([
  ['  Zoë  MÜLLER ', 'zoe muller'],
  ['Søren Łukasz Weiß', 'soren lukasz weiss'],
  ['İpek Işık', 'ipek isik'],
  ['O’Brien', 'obrien'],
  ['आरव शर्मा', 'आरव शर्मा'],
])('searches %s as %s', (name, key) => {
  expect(searchKey(name)).toBe(key);
});

it('splits a search at spaces and commas', () => {
  expect(searchWords(' Peña,  Zoë pena')).toEqual(['pena', 'zoe']);
  expect(searchWords(', ,')).toEqual([]);
});

it('sorts bus numbers as people count', () => {
  const buses = ['12A', '10', 'B1', '2', '12'].map((number) => ({ number })).sort(byBusNumber);
  expect(buses.map(({ number }) => number)).toEqual(['2', '10', '12', '12A', 'B1']);
});

it('keeps each stop together, in stop order, with names in alphabetical order', () => {
  const ordered = [
    { id: '1', stopOrder: 2, stopName: 'Mill', name: 'Émile' },
    { id: '2', stopOrder: 2, stopName: 'Mill', name: 'Zoë' },
    { id: '3', stopOrder: 2, stopName: 'Park', name: 'Ada' },
    { id: '4', stopOrder: 10, stopName: 'Bridge', name: 'Ada' },
  ];
  expect(ordered.toReversed().sort(byStopThenName)).toEqual(ordered);
});

it.each([
  ['Eli Novak', 'novak eli', true],
  ['Seán O’Brien', 'obrien', true],
  ['Sean OBrien', "o'brien", true],
  ["St. Mary's School", 'st marys', true],
  ['St Marys School', "st.mary's", true],
  ['Anne-Marie Roy', 'anne marie', true],
  ['Anne Marie Roy', 'anne-marie', true],
  ['李明', '李', true],
  ['Eli Novak', 'novak elu', false],
  ['Eli Novak', '%', false],
  ['Eli Novak', ' . ', false],
])('searching %s for %s gives %s', (name, typed, found) => {
  expect(nameSearch(typed)(name)).toBe(found);
});
