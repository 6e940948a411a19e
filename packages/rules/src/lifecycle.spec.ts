import { describe, expect, it } from 'vitest';
import { decideTrip } from './lifecycle';
import { HOUR_MS, MINUTE_MS, toInstant } from './time';
import { isBusChecked, overdueAt } from './trip-times';
import { currentTrip, justEndedTrip, startBlockedBy } from './trips-in-view';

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
  resumedAt: null,
  ...fields,
});

const after = (minutes) => NOW + minutes * MINUTE_MS;
const record = (kind, minutes = 0, fields = {}) => ({
  id: kind,
  kind,
  markedAt: toInstant(after(minutes)),
  ...fields,
});

/** The trip as the command leaves it, and any refusal. */
function tap(was, command, at, { trips = [], records = [] } = {}) {
  const named = was && { trip: was, records, otherPhonesRecords: [], openings: [] };
  const facts = { now: at, trips, named, recentOpenings: 0, newId: () => 'made' };
  const { change, refused } = decideTrip(facts, { ...command, at: toInstant(at) });
  return refused ? { refused } : { ...change, trip: change?.trip ?? was };
}
const startTrip = (trips, wanted, at) => {
  const facts = { now: at, trips, recentOpenings: 0 };
  return decideTrip(facts, { ...wanted, type: 'start', at: toInstant(at) }).change.trip;
};
const endTrip = (was, busChecked, at, records) =>
  tap(was, { type: 'end', busChecked }, at, { records });
const cancelTrip = (was, records, at) => tap(was, { type: 'cancel' }, at, { records });
const resumeTrip = (was, trips, at) => tap(was, { type: 'resume' }, at, { trips });

describe('starting', () => {
  it.each([
    ['no trip', [], undefined],
    ['a trip exactly 3 hours old', [trip({ startedAt: ago(3 * HOUR_MS) })], undefined],
    ['a forgotten trip', [trip({ startedAt: ago(3 * HOUR_MS + 1) })], 'earlier_trip_open'],
    ['the other direction running', [trip({ direction: 'from_school' })], 'other_trip_running'],
  ])('is blocked or not by %s', (_, trips, expected) => {
    expect(startBlockedBy(trips, 'to_school', NOW)).toBe(expected);
  });

  const yesterday = { date: '2027-02-28' };
  it.each([
    ['no trip', [], 'new'],
    ['a running trip', [trip()], 'old'],
    ['the same run completed', [trip({ state: 'completed', endedAt: ago(0) })], 'old'],
    ['a trip begun just before midnight', [trip(yesterday)], 'old'],
    ["yesterday's, left open", [trip({ ...yesterday, startedAt: ago(24 * HOUR_MS) })], 'new'],
    ["yesterday's, completed", [trip({ ...yesterday, state: 'completed' })], 'new'],
    ['the other direction running', [trip({ direction: 'from_school' })], 'new'],
    ['the same run cancelled', [trip({ state: 'void' })], 'new'],
  ])('finds its trip beside %s', (_, trips, expected) => {
    expect(startTrip(trips, wanted, NOW).id).toBe(expected);
  });

  it('keeps the earlier of two starts', () => {
    const running = trip();
    expect(startTrip([running], wanted, NOW)).toBe(running);
    expect(startTrip([running], wanted, NOW - 2 * HOUR_MS).startedAt).toBe(ago(2 * HOUR_MS));
  });
});

describe('closing', () => {
  it('stores the end and the empty-bus check with their time, never before the start', () => {
    const times = (at) => ({ state: 'completed', endedAt: at, busCheckedAt: at });
    expect(endTrip(trip(), true, NOW).trip).toMatchObject(times(ago(0)));
    expect(endTrip(trip(), true, NOW - 2 * HOUR_MS).trip).toMatchObject(times(ago(HOUR_MS)));
  });

  it('lets a second End add the check, and change nothing else', () => {
    const ended = endTrip(trip(), false, NOW).trip;
    expect(endTrip(ended, false, NOW + 1).trip).toBe(ended);
    const checked = endTrip(ended, true, NOW + 1).trip;
    expect(checked).toEqual({ ...ended, busCheckedAt: ago(-1) });
    expect(endTrip(checked, false, NOW + 2).trip).toBe(checked);
  });

  it.each([
    [{ kind: 'boarded', undone: true }, 'void'],
    [{ kind: 'absent', correctionId: 'c' }, 'void'],
    [{ kind: 'absent' }, 'trip_has_marks'],
    [{ kind: 'boarded' }, 'trip_has_marks'],
    [{ kind: 'boarded', correctionId: 'c' }, 'trip_has_marks'],
  ])('cancelling with %o gives %s', (record, expected) => {
    const ruling = cancelTrip(trip(), [record], NOW);
    expect(ruling.refused ?? ruling.trip.state).toBe(expected);
  });

  it('neither cancels an ended trip, nor ends or resumes a cancelled one', () => {
    const closed = { refused: 'trip_closed' };
    expect(cancelTrip(trip({ state: 'completed', endedAt: ago(0) }), [], NOW)).toEqual(closed);
    expect(endTrip(trip({ state: 'void' }), true, NOW)).toEqual(closed);
    expect(resumeTrip(trip({ state: 'void' }), [], NOW)).toEqual(closed);
  });
});

describe('resuming', () => {
  const ended = endTrip(trip(), true, NOW).trip;

  it('reopens the trip within 30 minutes, and asks for the check again', () => {
    const resumedAt = toInstant(after(30));
    expect(resumeTrip(ended, [], after(30)).trip).toEqual(
      trip({ resumedAt, otherBusChecks: [ago(0)] }),
    );
    expect(resumeTrip(ended, [], after(30) + 1)).toEqual({ refused: 'too_late_to_resume' });
  });

  it('is allowed for longer on a trip that children were moved to', () => {
    const awaited = { ...ended, resumeUntil: toInstant(after(300)) };
    expect(resumeTrip(awaited, [], after(300)).event).toBe('resumed');
  });

  it('is refused once another trip has started, but not by one started after the tap', () => {
    const later = trip({ direction: 'from_school', startedAt: toInstant(after(5)) });
    expect(resumeTrip(ended, [later], after(6))).toEqual({ refused: 'later_trip_started' });
    expect(resumeTrip(ended, [later], after(4)).trip.state).toBe('in_progress');
    expect(resumeTrip(ended, [{ ...later, state: 'void' }], after(6)).trip.endedAt).toBeNull();
  });

  it('is not undone by a repeat of the End, nor repeated after a later End', () => {
    const resumed = resumeTrip(ended, [], after(1)).trip;
    expect(endTrip(resumed, true, NOW).trip).toBe(resumed);
    const again = endTrip(resumed, true, after(2)).trip;
    expect(resumeTrip(again, [], after(1)).trip).toBe(again);
  });

  it("withdraws its phone's check even when another phone has ended the trip since", () => {
    const endedLater = endTrip(trip(), false, after(10)).trip;
    const checkedEarly = endTrip(endedLater, true, NOW).trip;
    expect(resumeTrip(checkedEarly, [], after(2)).trip).toMatchObject({
      state: 'completed',
      busCheckedAt: null,
    });
  });
});

it("shows the latest open trip, else today's latest that was not cancelled", () => {
  const open = trip({ date: '2027-02-28', startedAt: ago(24 * HOUR_MS) });
  const running = trip();
  const early = trip({ state: 'completed', startedAt: ago(2 * HOUR_MS) });
  const late = trip({ state: 'completed' });
  const cancelled = trip({ state: 'void', startedAt: ago(0) });
  expect(currentTrip([late, open], '2027-03-01')).toBe(open);
  expect(currentTrip([running, open], '2027-03-01')).toBe(running);
  expect(currentTrip([late, cancelled, early], '2027-03-01')).toBe(late);
  expect(currentTrip([late], '2027-03-02')).toBeNull();
});

it("keeps an earlier day's trip in view for two hours after its End, until today has one", () => {
  const ended = trip({ date: '2027-02-28', state: 'completed', endedAt: ago(0) });
  expect(justEndedTrip([ended], '2027-03-01', after(120))).toBe(ended);
  expect(justEndedTrip([ended], '2027-03-01', after(121))).toBeUndefined();
  expect(justEndedTrip([ended, trip()], '2027-03-01', NOW)).toBeUndefined();
});

describe('a bus check', () => {
  const records = [record('boarded', -30), record('dropped', 35)];

  it.each([
    [34, false],
    [35, true],
    [155, true],
    [156, false],
  ])('%i minutes on, with the last drop at 35, counts: %s', (minutes, counts) => {
    expect(isBusChecked(endTrip(trip(), true, after(minutes)).trip, records)).toBe(counts);
  });

  it('is kept beside an earlier one, and counts once late drops have undone that one', () => {
    const first = endTrip(trip(), true, NOW, records.slice(0, 1)).trip;
    const both = endTrip(first, true, after(36), records.slice(0, 1)).trip;
    expect(both).toMatchObject({ busCheckedAt: ago(0), otherBusChecks: [toInstant(after(36))] });
    expect([isBusChecked(first, records), isBusChecked(both, records)]).toEqual([false, true]);
  });

  it('does not count once a Resume has withdrawn it', () => {
    const resumed = resumeTrip(endTrip(trip(), true, NOW).trip, [], after(1)).trip;
    expect(isBusChecked(endTrip(resumed, false, after(2)).trip, [])).toBe(false);
  });
});

describe('Wrong direction', () => {
  const homeward = trip({ direction: 'from_school' });
  const turn = (was, known) => tap(was, { type: 'switch', direction: 'to_school' }, NOW, known);

  it('keeps the boardings, takes back what no longer fits, and leaves a void trip', () => {
    const records = [record('boarded'), record('absent'), record('staying')];
    expect(turn(homeward, { records })).toMatchObject({
      trip: { id: 'old', direction: 'to_school', state: 'in_progress' },
      voided: { id: 'made', direction: 'from_school', state: 'void' },
      undone: ['staying'],
    });
  });

  it.each([
    ['trip_has_drops', homeward, { records: [record('dropped')] }],
    ['trip_has_drops', homeward, { records: [record('returned')] }],
    ['trip_corrected', homeward, { records: [record('boarded', 0, { correctionId: 'c' })] }],
    ['direction_taken', homeward, { trips: [trip({ state: 'completed' })] }],
    ['trip_closed', { ...homeward, endedAt: ago(0) }, {}],
    ['trip_went_on', { ...homeward, switchedAt: ago(-1) }, {}],
  ])('is refused as %s', (refused, was, known) => {
    expect(turn(was, known)).toEqual({ refused });
  });
});

describe('an overdue trip', () => {
  const boarded = [record('boarded', -50, { undone: true }), record('boarded', 0)];
  const stillDriving = (at) => tap(trip(), { type: 'still_driving' }, at);

  it('is timed from its first boarding, so an early Start costs nothing', () => {
    expect(overdueAt(trip(), boarded, 90)).toBe(after(90));
    expect(overdueAt(trip(), [], 90)).toBe(after(120));
  });

  it('gets 20 more minutes from an answer to the question, for 12 hours', () => {
    expect(overdueAt(stillDriving(after(80)).trip, boarded, 90)).toBe(after(110));
    expect(stillDriving(after(11 * 60 + 1))).toEqual({ refused: 'trip_too_long' });
  });
});
