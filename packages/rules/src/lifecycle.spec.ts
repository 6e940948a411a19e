import { describe, expect, it } from 'vitest';
import { concernsOf } from './concerns';
import { beginTrip, currentTrip, finishTrip, voidTrip } from './lifecycle';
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

describe('starting', () => {
  it.each([
    ['no trip', [], 'new'],
    ['a running trip', [trip()], 'old'],
    ['a trip exactly 3 hours old', [trip({ startedAt: ago(3 * HOUR_MS) })], 'old'],
    ['a forgotten trip', [trip({ startedAt: ago(3 * HOUR_MS + 1) })], 'earlier_trip_open'],
    ['the other direction running', [trip({ direction: 'from_school' })], 'other_trip_running'],
    ['the same run completed', [trip({ state: 'completed' })], 'trip_already_run'],
    ["yesterday's run", [trip({ state: 'completed', date: '2027-02-28' })], 'new'],
    ['the same run cancelled', [trip({ state: 'void' })], 'new'],
  ])('with %s', (_, trips, expected) => {
    const ruling = beginTrip(trips, wanted, NOW);
    expect(ruling.refused ?? ruling.trip.id).toBe(expected);
  });
});

describe('closing', () => {
  it('stores the end and the empty-bus check with their time', () => {
    expect(finishTrip(trip(), true, NOW).trip).toMatchObject({
      state: 'completed',
      endedAt: ago(0),
      busCheckedAt: ago(0),
    });
  });

  it('lets a second End add the check, and change nothing else', () => {
    const ended = finishTrip(trip(), false, NOW).trip;
    expect(finishTrip(ended, false, NOW + 1).trip).toBe(ended);
    const checked = finishTrip(ended, true, NOW + 1).trip;
    expect(checked).toEqual({ ...ended, busCheckedAt: ago(-1) });
    expect(finishTrip(checked, false, NOW + 2).trip).toBe(checked);
  });

  it('cancels only a running trip with no standing marks', () => {
    const cancelled = voidTrip(trip(), false, NOW).trip;
    expect(cancelled.state).toBe('void');
    expect(voidTrip(trip(), true, NOW)).toEqual({ refused: 'trip_has_marks' });
    expect(voidTrip(trip({ state: 'completed' }), false, NOW)).toEqual({ refused: 'trip_closed' });
    expect(finishTrip(cancelled, true, NOW)).toEqual({ refused: 'trip_closed' });
  });
});

it("shows the open trip, else today's latest that was not cancelled", () => {
  const open = trip({ date: '2027-02-28' });
  const early = trip({ state: 'completed', startedAt: ago(2 * HOUR_MS) });
  const late = trip({ state: 'completed' });
  const cancelled = trip({ state: 'void', startedAt: ago(0) });
  expect(currentTrip([late, open], '2027-03-01')).toBe(open);
  expect(currentTrip([late, cancelled, early], '2027-03-01')).toBe(late);
  expect(currentTrip([late], '2027-03-02')).toBeNull();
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
    const facts = trip({ total: 3, boarded: 2, dropped: 0, hasLateAction: false, ...fields });
    const concerns = concernsOf(facts, ago(silentMinutes * MINUTE_MS), NOW);
    expect(concerns.map(({ kind }) => kind)).toEqual(kinds);
  });
});
