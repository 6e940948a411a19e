import { describe, expect, it } from 'vitest';
import { concernsOf } from './concerns';
import { HOUR_MS, MINUTE_MS, toInstant } from './time';

const NOW = Date.parse('2027-03-01T08:00:00Z');
const ago = (ms) => toInstant(NOW - ms);
const wanted = {
  id: 'new',
  busId: 'b',
  date: '2027-03-01',
  direction: 'to_school',
  sessionId: 's',
};
const trip = (fields = {}) => ({
  ...wanted,
  id: 'old',
  state: 'in_progress',
  startedAt: ago(HOUR_MS),
  endedAt: null,
  busCheckedAt: null,
  ...fields,
});

describe('concerns', () => {
  const ended = { state: 'completed', busCheckedAt: ago(0) };
  it.each([
    ['a running trip heard from lately', {}, 9, []],
    ['a silent phone', {}, 10, ['phone_silent']],
    ['a trip just started by a phone last heard long ago', { startedAt: ago(0) }, 600, []],
    ['a forgotten trip', { startedAt: ago(4 * HOUR_MS) }, 0, ['open_too_long']],
    ['an ended morning trip', ended, 600, []],
    ['a child not dropped', { ...ended, direction: 'from_school' }, 0, ['child_not_dropped']],
    ['everyone dropped', { ...ended, direction: 'from_school', dropped: 2 }, 0, []],
    ['no empty-bus check', { state: 'completed' }, 0, ['no_bus_check']],
    ['a cancelled trip', { state: 'void' }, 600, []],
    ['a late action', { state: 'void', hasLateAction: true }, 0, ['late_action']],
  ])('for %s', (_, fields, silentMinutes, kinds) => {
    const facts = trip({
      total: 3,
      boarded: 2,
      dropped: 0,
      notRiding: 0,
      leftEarly: 0,
      hasLateAction: false,
      ...fields,
    });
    const concerns = concernsOf(facts, ago(silentMinutes * MINUTE_MS), NOW);
    expect(concerns.map(({ kind }) => kind)).toEqual(kinds);
  });
});
