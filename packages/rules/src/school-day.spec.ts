import { expect, it } from 'vitest';
import { defaultDirection, schoolDay } from './school-day';

it.each([
  ['2027-03-01T18:29:59Z', 330, '2027-03-01'],
  ['2027-03-01T18:30:00Z', 330, '2027-03-02'],
  ['2027-03-01T07:59:00Z', -480, '2027-02-28'],
])('%s at offset %i is the school day %s', (at, offset, day) => {
  expect(schoolDay(at, offset)).toBe(day);
});

it("turns the default direction at the school's noon", () => {
  expect(defaultDirection(Date.parse('2027-03-01T06:29:59Z'), 330)).toBe('to_school');
  expect(defaultDirection(Date.parse('2027-03-01T06:30:00Z'), 330)).toBe('from_school');
});
