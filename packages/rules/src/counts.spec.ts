import { expect, it } from 'vitest';
import { isOverCapacity } from './counts';

it('warns above capacity, not at it', () => {
  expect(isOverCapacity({ studentCount: 40, capacity: 40 })).toBe(false);
  expect(isOverCapacity({ studentCount: 41, capacity: 40 })).toBe(true);
});
