import { expect, it } from 'vitest';
import { usualMinutes } from './habits';

it.each([
  [[40, 40], null, 90],
  [[40, 900, 30], null, 55],
  [[...Array(6).fill(30), ...Array(20).fill(70)], null, 45],
  [[150, 150, 150], null, 135],
  [[150, 150, 150], 180, 165],
])(
  'after trips of %j minutes, with %s as the longest, a trip is overdue at %i',
  (lengths, longest, minutes) => {
    expect(usualMinutes('from_school', lengths, longest)).toBe(minutes);
  },
);
