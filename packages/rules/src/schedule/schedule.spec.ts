import type { Direction, Plan, Student } from '@school-transport/types';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { byStopThenName } from '../names';
import { addDays, endOfDay } from '../school-day';
import {
  addPlan,
  endPlan,
  EVERY_DAY,
  listOn,
  listedOnDays,
  noLists,
  packLists,
  rideOn,
  type Editor,
  type PlanChange,
  type RosterRide,
  type Schedule,
} from '.';

const [MONDAY, TUESDAY] = ['2027-03-01', '2027-03-02'];
const stop = (busId: string) => ({ busId, busNumber: busId, stopName: 'Mill', stopOrder: 1 });
const ride = (busId: string, fields: Partial<RosterRide> = {}): RosterRide => ({
  ...stop(busId),
  ...EVERY_DAY,
  direction: 'from_school',
  madeAt: null,
  endedAt: null,
  ...fields,
});
const home = (schedule: Schedule, date: string) =>
  rideOn(schedule, { date, direction: 'from_school', at: endOfDay(date, 0) });

function editor(now: string, hasLeft = false): Editor {
  const trips = [
    { busId: '7', direction: 'from_school', state: 'in_progress', hasDrop: hasLeft },
  ] as const;
  return {
    progress: { today: now.slice(0, 10), trips: [...trips], children: new Map() },
    by: 'Ola',
    now,
    newId: () => 'made',
  };
}

function stored(schedule: Schedule, change: object, now: string): Schedule {
  const { added, endedIds } = change as PlanChange;
  const kept = schedule.plans.map((it): Plan =>
    endedIds.includes(it.id) ? { ...it, endedAt: now } : it,
  );
  return { ...schedule, plans: [...kept, ...added] };
}

describe('a child’s ride', () => {
  it('follows the weekdays and dates of the roster, as it was on that day', () => {
    const changedAt = `${TUESDAY}T10:00:00.000Z`;
    const rides = [
      ride('7', { endedAt: changedAt }),
      ride('4', { madeAt: changedAt, weekdays: ['mon', 'tue'] }),
      ride('5', { madeAt: changedAt, weekdays: ['wed', 'thu'], lastDay: '2027-03-03' }),
    ];
    const week = [0, 1, 2, 3].map(
      (day) => home({ studentId: 'a', rides, plans: [] }, addDays(MONDAY, day)).stop?.busId,
    );
    expect(week).toEqual(['7', '4', '5', undefined]);
  });

  it.each([
    ['before the bus has left', false, undefined],
    ['after the bus has left', true, 'staying'],
  ])('when a daily club is ended %s', (_when, hasLeft, today) => {
    const child: Schedule = { studentId: 'a', rides: [ride('7')], plans: [] };
    const [made, ended] = [`${MONDAY}T08:00:00.000Z`, `${TUESDAY}T16:00:00.000Z`];
    const club = { id: 'club', reason: 'staying', from: '2027-01-04', to: '2027-03-31' } as const;
    const planned = stored(child, addPlan(child, club, editor(made)), made);
    const after = stored(planned, endPlan(planned, 'club', editor(ended, hasLeft)), ended);
    const reasons = [-1, 0, 1, 2].map((day) => home(after, addDays(MONDAY, day)).reason?.kind);
    expect(reasons).toEqual([undefined, 'staying', today, undefined]);
  });
});

it('warns again when the end of a plan, which came too late, is sent again', () => {
  const child: Schedule = { studentId: 'a', rides: [ride('7')], plans: [] };
  const [made, ended, again] = ['08', '16', '17'].map((hour) => `${MONDAY}T${hour}:00:00.000Z`);
  const pass = { id: 'pass', stop: stop('4'), from: MONDAY };
  const planned = stored(child, addPlan(child, pass, editor(made)), made);
  const change = endPlan(planned, 'pass', editor(ended, true));
  expect(change.warnings).toEqual([expect.stringContaining('Bus 7 has already left')]);
  const repeat = endPlan(stored(planned, change, ended), 'pass', editor(again, true));
  expect(repeat).toEqual({ added: [], endedIds: [], warnings: change.warnings });
});

describe('a week of lists', () => {
  const entry = fc.record(
    {
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      stopOrder: fc.integer({ min: 1, max: 2 }),
      plan: fc.constantFrom({ reason: 'absent' as const }, { toBus: '4' }),
    },
    { requiredKeys: ['id', 'stopOrder'] },
  );
  const list = fc
    .uniqueArray(entry, { selector: ({ id }) => id })
    .map((entries): Student[] =>
      entries
        .map((it) => ({ ...it, name: it.id, classSection: '1', stopName: `Stop ${it.stopOrder}` }))
        .sort(byStopThenName),
    );

  it('repeats neither a visitor nor a planned stop after that week', () => {
    const ada = { id: 'a', name: 'Ada', classSection: '1', stopName: 'Mill', stopOrder: 1 };
    const monday = [
      { ...ada, stopName: 'Quay', stopOrder: 2, plan: { otherStop: true } },
      { ...ada, id: 'v', name: 'Vic', plan: { fromBus: '4' } },
    ];
    const lists = packLists({ students: monday, lists: noLists(MONDAY) }, [
      ...listedOnDays(monday, 'from_school', [0]),
      ...listedOnDays([ada], 'from_school', [1, 2, 3, 4, 5, 6]),
    ]);
    expect(listOn({ students: monday, lists }, addDays(MONDAY, 7), 'from_school')).toEqual([ada]);
  });

  it('unpacks to what was packed, and after that week keeps the children but no plan', () => {
    const property = fc.property(
      list,
      fc.array(list, { minLength: 14, maxLength: 14 }),
      (students, week) => {
        const listFor = (day: number, way: Direction) =>
          week[day * 2 + Number(way === 'to_school')]!;
        const listed = week.flatMap((children, at) =>
          listedOnDays(children, at % 2 ? 'to_school' : 'from_school', [Math.floor(at / 2)]),
        );
        const board = { students, lists: packLists({ students, lists: noLists(MONDAY) }, listed) };
        for (const day of [0, 3, 6]) {
          for (const way of ['to_school', 'from_school'] as const) {
            expect(listOn(board, addDays(MONDAY, day), way)).toEqual(listFor(day, way));
            const unplanned = listFor(day, way).map((child) => ({ ...child, plan: undefined }));
            expect(listOn(board, addDays(MONDAY, day + 7), way)).toEqual(unplanned);
          }
        }
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
