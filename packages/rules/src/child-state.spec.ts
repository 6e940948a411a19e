import { describe, expect, it } from 'vitest';
import { childState, childStates, explanationsFor } from './child-state';
import { counter, gapCounts, gaps, tally } from './counts';

const record = (kind, fields = {}) => ({ studentId: 'ada', kind, markedAt: kind, ...fields });
const run = (direction, state = 'in_progress') => ({ direction, state });
const [morning, afternoon] = [run('to_school'), run('from_school')];

describe("a child's state", () => {
  it.each([
    [morning, [], 'not_marked'],
    [morning, ['boarded'], 'on_bus'],
    [run('to_school', 'completed'), ['boarded'], 'boarded'],
    [run('from_school', 'completed'), ['boarded'], 'not_dropped'],
    [afternoon, ['boarded', 'dropped'], 'dropped'],
    [afternoon, ['staying'], 'staying'],
    [afternoon, ['absent', 'boarded'], 'on_bus'],
    [afternoon, ['boarded', 'absent'], 'on_bus'],
    [run('from_school', 'completed'), ['returned', 'boarded'], 'returned'],
  ])('on %o with %o is %s', (trip, kinds, status) => {
    const records = kinds.map((kind) => record(kind));
    expect(childState(trip, records).status).toBe(status);
  });

  it('goes back to the explanation when the boarding is undone', () => {
    const state = childState(morning, [record('absent'), record('boarded', { undone: true })]);
    expect(state).toMatchObject({ status: 'absent', boardedAt: null, explainedAt: 'absent' });
  });

  it('never gives a drop time to a child who was brought back', () => {
    expect(childState(afternoon, [record('boarded'), record('returned')])).toEqual({
      status: 'returned',
      boardedAt: 'boarded',
      droppedAt: null,
      explainedAt: 'returned',
      corrected: false,
    });
  });

  it('says that it was corrected, and gives no time that nobody knows', () => {
    const drop = record('dropped', { correctionId: 'c', untimed: true });
    expect(childState(afternoon, [record('boarded'), drop])).toMatchObject({
      status: 'dropped',
      droppedAt: null,
      corrected: true,
    });
    const setAside = record('boarded', { undone: true, setAsideBy: 'c' });
    expect(childState(morning, [setAside])).toMatchObject({
      status: 'not_marked',
      corrected: true,
    });
  });
});

it.each([
  ['to_school', 'not_marked', ['absent', 'collected', 'other_bus']],
  ['from_school', 'absent', ['collected', 'staying', 'other_bus']],
  ['to_school', 'on_bus', ['transferred']],
  ['from_school', 'on_bus', ['transferred', 'returned']],
  ['from_school', 'dropped', []],
])('offers, %s, for a child who is %s: %o', (direction, status, offered) => {
  expect(explanationsFor(direction, status)).toEqual(offered);
});

describe('counting', () => {
  const kinds = {
    unmarked: [],
    absent: ['absent'],
    aboard: ['boarded'],
    home: ['boarded', 'dropped'],
    moved: ['boarded', 'transferred'],
    guest: ['boarded'],
  };
  const riders = [
    ...Object.keys(kinds).map((id) => ({ id, guest: id === 'guest' })),
    { id: 'mistyped', guest: true },
  ];
  const records = [
    ...Object.entries(kinds).flatMap(([studentId, all]) =>
      all.map((kind) => record(kind, { studentId })),
    ),
    record('boarded', { studentId: 'mistyped', undone: true }),
  ];
  const states = childStates(afternoon, riders, records);
  const counts = tally(states.values());

  it('includes guests, but not one whose boarding was undone', () => {
    expect(counts).toEqual({ total: 6, boarded: 4, dropped: 1, notRiding: 1, leftEarly: 1 });
    expect(counter('to_school', counts)).toEqual({ done: 4, of: 6 });
    expect(counter('from_school', counts)).toEqual({ done: 1, of: 4 });
  });

  it.each([
    ['from_school', ['aboard', 'guest']],
    ['to_school', []],
  ])('leaves as gaps, %s, only those of whom nothing was said', (direction, aboard) => {
    const { stillOnBus, neverMarked } = gaps(direction, riders, states);
    expect(stillOnBus.map(({ id }) => id)).toEqual(aboard);
    expect(neverMarked.map(({ id }) => id)).toEqual(['unmarked']);
    expect(gapCounts(direction, counts)).toEqual({ stillOnBus: aboard.length, neverMarked: 1 });
  });
});
