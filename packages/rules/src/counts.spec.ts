import { expect, it } from 'vitest';
import { counter, gaps, isOverCapacity, standingMarks, tally } from './counts';

const riders = [{ id: 'home' }, { id: 'aboard' }, { id: 'undone' }, { id: 'absent' }];
const standing = standingMarks([
  { studentId: 'home', kind: 'boarded', undone: false },
  { studentId: 'home', kind: 'dropped', undone: false },
  { studentId: 'aboard', kind: 'boarded', undone: false },
  { studentId: 'aboard', kind: 'dropped', undone: true },
  { studentId: 'undone', kind: 'boarded', undone: true },
]);

it('counts on board of all to school, and dropped of boarded from school', () => {
  expect(counter('to_school', tally(riders, standing))).toEqual({ done: 2, of: 4 });
  expect(counter('from_school', tally(riders, standing))).toEqual({ done: 1, of: 2 });
});

it('does not take an undone mark as accounting for a child', () => {
  expect(gaps('from_school', riders, standing)).toEqual({
    stillOnBus: [{ id: 'aboard' }],
    neverMarked: [{ id: 'undone' }, { id: 'absent' }],
  });
  expect(gaps('to_school', riders, standing).stillOnBus).toEqual([]);
});

it('warns above capacity, not at it', () => {
  expect(isOverCapacity({ studentCount: 40, capacity: 40 })).toBe(false);
  expect(isOverCapacity({ studentCount: 41, capacity: 40 })).toBe(true);
});
