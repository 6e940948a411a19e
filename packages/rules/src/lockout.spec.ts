import { expect, it } from 'vitest';
import { admitGuess } from './lockout';
import { MINUTE_MS } from './time';

function admitted(minutes) {
  let failures = [];
  return minutes.filter((minute) => {
    const next = admitGuess(failures, minute * MINUTE_MS);
    failures = next ?? failures;
    return next;
  });
}

it('locks for 15 minutes from the fifth failure, however often it is tried meanwhile', () => {
  expect(admitted([0, 1, 2, 3, 14, 14, 20, 28.9, 29, 29])).toEqual([0, 1, 2, 3, 14, 29, 29]);
});

it('forgets failures older than 15 minutes', () => {
  expect(admitted([0, 4, 8, 12, 16, 20, 24])).toHaveLength(7);
});
