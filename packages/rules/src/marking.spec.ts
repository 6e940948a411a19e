import { explanationSchema } from '@school-transport/types';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { settle } from './marking';
import { PART_OF } from './records';
import { MINUTE_MS, toInstant } from './time';

const START = Date.parse('2027-03-01T07:00:00Z');
const minute = (n) => START + n * MINUTE_MS;
const mark = (id, studentId, kind = 'boarded', at = 1) =>
  ({ id, type: 'mark', studentId, kind, at: toInstant(minute(at)) }) as const;
const undo = (id, markId, at = 2) =>
  ({ id, type: 'undo', markId, at: toInstant(minute(at)) }) as const;

function ledger(trip = {}, rest = {}) {
  return {
    trip: {
      id: 't',
      direction: 'from_school',
      state: 'in_progress',
      startedAt: toInstant(START),
      ...trip,
    },
    riderIds: ['ada', 'bo'],
    records: [],
    results: [],
    ...rest,
  };
}

const outcomes = (actions, trip = {}, receivedAt = minute(60)) =>
  settle(ledger(trip), actions, receivedAt).results.map((r) => r.reason ?? r.outcome);

describe('marking', () => {
  it('marks a child once', () => {
    expect(outcomes([mark('1', 'ada'), mark('2', 'ada')])).toEqual(['applied', 'duplicate']);
  });

  it('drops only a child who has boarded, and only from school', () => {
    const actions = [mark('1', 'ada', 'dropped'), mark('2', 'ada'), mark('3', 'ada', 'dropped')];
    expect(outcomes(actions)).toEqual(['not_boarded', 'applied', 'applied']);
    expect(outcomes(actions, { direction: 'to_school' })[2]).toBe('no_drops_to_school');
  });

  it('refuses a child who is not a rider without blocking the rest', () => {
    expect(outcomes([mark('1', 'cy'), mark('2', 'bo')])).toEqual(['not_on_this_bus', 'applied']);
  });

  it.each([
    ['completed', 'trip_ended'],
    ['void', 'trip_cancelled'],
  ])('refuses anything new on a %s trip', (state, reason) => {
    expect(outcomes([mark('1', 'ada'), undo('2', '1')], { state })).toEqual([reason, reason]);
  });

  it.each([
    [-15, 0],
    [5, 5],
    [25, 10],
  ])('records a tap at minute %i, received at 10, as minute %i', (tapped, recorded) => {
    const [made] = settle(ledger(), [mark('1', 'ada', 'boarded', tapped)], minute(10)).records;
    expect(made).toMatchObject({
      markedAt: toInstant(minute(recorded)),
      tappedAt: toInstant(minute(tapped)),
    });
  });

  it('gives a repeat its first outcome, even after an undo and the end of the trip', () => {
    const actions = [mark('1', 'ada', 'dropped'), mark('2', 'ada'), undo('3', '2')];
    const { results, records } = settle(ledger(), actions, minute(5));
    const again = settle(ledger({ state: 'completed' }, { results, records }), actions, minute(50));
    expect(again).toEqual({ results, records, decisions: [], guests: [] });
  });
});

describe('undo', () => {
  it.each([
    [11, 'applied'],
    [11.01, 'undo_too_late'],
    [-20, 'applied'],
  ])('of a minute-1 mark at minute %d is %s, whenever both arrive', (at, outcome) => {
    for (const receivedAt of [minute(0), minute(90)]) {
      expect(outcomes([mark('1', 'ada'), undo('2', '1', at)], {}, receivedAt)[1]).toBe(outcome);
    }
  });

  it('lets the child be marked again, and a second undo leaves that mark alone', () => {
    const actions = [mark('1', 'ada'), undo('2', '1'), mark('3', 'ada'), undo('4', '1')];
    const { results, records } = settle(ledger(), actions, minute(5));
    expect(results.map((r) => r.outcome)).toEqual(['applied', 'applied', 'applied', 'duplicate']);
    expect(records.filter((m) => !m.undone).map((m) => m.id)).toEqual(['3']);
  });

  it('keeps a boarding while its drop stands', () => {
    const marks = [mark('1', 'ada'), mark('2', 'ada', 'dropped')];
    const undos = [undo('3', '1'), undo('4', '2'), undo('5', '1')];
    expect(outcomes([...marks, ...undos]).slice(2)).toEqual(['drop_stands', 'applied', 'applied']);
  });

  it('tells a duplicate from a mark it has never seen', () => {
    const actions = [mark('1', 'ada'), mark('2', 'ada'), undo('3', '2'), undo('4', '9')];
    expect(outcomes(actions).slice(2)).toEqual(['marked_on_another_phone', 'unknown_mark']);
  });
});

describe('any sequence of actions', () => {
  const id = fc.nat(20).map(String);
  const child = fc.constantFrom('ada', 'bo', 'cy');
  const actions = fc.array(
    fc.oneof(
      fc.tuple(id, child, fc.constantFrom('boarded', 'dropped'), fc.nat(20)).map((a) => mark(...a)),
      fc.record({
        id,
        type: fc.constant('explain'),
        studentId: child,
        explanation: fc.constantFrom(...explanationSchema.options),
        at: fc.constant(toInstant(START)),
      }),
      id.map((id) => ({ id, type: 'guest', name: 'Ola', at: toInstant(START) })),
      fc.tuple(id, id, fc.nat(20)).map((a) => undo(...a)),
    ),
    { maxLength: 40, size: 'max' },
  );

  it('leaves at most one standing record of each part, and no leaving without a boarding', () => {
    fc.assert(
      fc.property(actions, (all) => {
        const standing = settle(ledger(), all, minute(30)).records.filter((m) => !m.undone);
        const keys = standing.map((m) => PART_OF[m.kind] + m.studentId);
        expect(new Set(keys).size).toBe(keys.length);
        for (const { studentId } of standing.filter((m) => PART_OF[m.kind] === 'leaving')) {
          expect(keys).toContain(`boarding${studentId}`);
        }
      }),
      { seed: 1 },
    );
  });

  it('ends the same when part of it was settled before', () => {
    fc.assert(
      fc.property(actions, fc.nat(40), (all, cut) => {
        const { results, records } = settle(ledger(), all.slice(0, cut), minute(30));
        const resent = settle(ledger({}, { results, records }), all, minute(30));
        const whole = settle(ledger(), all, minute(30));
        expect([resent.results, resent.records]).toEqual([whole.results, whole.records]);
      }),
      { seed: 2 },
    );
  });
});
