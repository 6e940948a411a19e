import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../time';
import type { Booking, Due } from './facts';
import type { RunTimes, Word } from './leg';
import { whereabouts, type Buses } from './whereabouts';

const at = (time: string) => (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE_MS;

function run(
  busId: string,
  direction: RunTimes['direction'],
  start: string,
  end?: string,
): RunTimes {
  const close = end ? { endedAt: at(end) } : { overdueAt: at(start) + 90 * MINUTE_MS };
  return { busId, direction, tripId: busId + start, startedAt: at(start), ...close };
}

/** Bus A is the child's. A name in capitals is a trip that was never ended. */
const RUNS = {
  inA: run('A', 'to_school', '07:00', '08:00'),
  inB: run('B', 'to_school', '07:00', '07:30'),
  IN_A: run('A', 'to_school', '07:00'),
  a: run('A', 'from_school', '15:00', '16:00'),
  b: run('B', 'from_school', '15:00', '16:00'),
  B: run('B', 'from_school', '15:00'),
  night: run('B', 'from_school', '00:10', '00:20'),
};

/** "15:10 a boarded" is a driver's word. A transporter's ends in !, or in !! if they knew of the boarding. */
function words(...lines: string[]): Word[] {
  return lines.map((line) => {
    const [time, name, said, marks = ''] = line.split(' ');
    const by = marks ? 'transporter' : 'driver';
    return {
      at: at(time!),
      run: RUNS[name as 'a'],
      said,
      by,
      riderId: 'child',
      knewAboard: marks === '!!',
    } as Word;
  });
}

function busesAt(time: string): Buses {
  const now = at(time);
  const left = (busId: string) => (busId !== 'C' && now >= at('15:20') ? at('15:20') : undefined);
  return {
    now,
    runOf: (busId, direction) => ({ busId, direction, tripId: null }),
    leftAt: left,
    missedAt: left,
    overAt: (direction) =>
      [at(direction === 'to_school' ? '08:00' : '16:00')].find((end) => end <= now),
  };
}

const ON_A: Booking = { since: 0, busId: 'A' };
const NO_RIDE: Booking = { since: 0, busId: null };
const due = (home: Booking[] = [ON_A], toSchool = ON_A): Due => ({
  toSchool,
  home,
  lateChanges: [],
});

function read(said: Word[], time = '17:00', planned = due(), refused?: Word[]) {
  const more = refused && { words: [...said, ...refused], tap: refused.at(-1)! };
  const { place, alarm } = whereabouts(
    { childId: 'child', words: said, due: planned, refused: more },
    busesAt(time),
  );
  return alarm ? `${alarm.level} ${alarm.kind} ${alarm.run.busId}` : place;
}

const RODE_IN = '07:10 inA boarded';
const ABOARD = [RODE_IN, '15:10 a boarded'];

describe('whereabouts', () => {
  it.each([
    [[], '17:00', 'not_seen'],
    [['07:10 inA absent'], '17:00', 'not_seen'],
    [['07:10 IN_A boarded'], '08:29', 'on_bus'],
    [['07:10 IN_A boarded'], '08:30', 'act_now aboard_overdue A'],
    [['07:10 IN_A boarded', '15:10 a collected'], '17:00', 'act_now aboard_overdue A'],
    [['07:10 IN_A boarded', '15:10 a boarded', '15:30 a dropped'], '17:00', 'dropped'],
    [[RODE_IN], '15:19', 'rode_in'],
    [[RODE_IN], '15:20', 'check no_ride_home A'],
    [[RODE_IN, '15:10 a absent'], '17:00', 'check no_ride_home A'],
    [[RODE_IN, '15:10 a collected'], '17:00', 'with_adult'],
    [[RODE_IN, '15:10 a staying'], '17:00', 'with_school'],
    [['00:10 night boarded', '00:15 night dropped', RODE_IN], '17:00', 'check no_ride_home A'],
    [['00:10 night collected', RODE_IN], '17:00', 'check no_ride_home A'],
    [['06:00 a collected !', RODE_IN], '17:00', 'with_adult'],
    [ABOARD, '17:00', 'act_now child_not_dropped A'],
    [[...ABOARD, '15:20 b collected'], '17:00', 'act_now child_not_dropped A'],
    [[...ABOARD, '15:20 b boarded', '15:40 b dropped'], '17:00', 'act_now child_not_dropped A'],
    [
      [...ABOARD, '15:20 b boarded', '15:30 a dropped', '15:40 b dropped'],
      '17:00',
      'check phones_disagree B',
    ],
    [[...ABOARD, '15:30 a returned'], '15:31', 'act_now brought_back A'],
    [[...ABOARD, '15:20 B boarded', '15:30 a returned'], '15:31', 'act_now brought_back A'],
    [[...ABOARD, '15:30 a returned', '15:31 b collected'], '17:00', 'act_now brought_back A'],
    [[...ABOARD, '15:30 a returned', '15:33 b collected'], '17:00', 'with_adult'],
    [[...ABOARD, '15:30 a returned', '15:31 B boarded'], '15:40', 'on_bus'],
    [[...ABOARD, '15:30 a transferred'], '15:59', 'between_buses'],
    [[...ABOARD, '15:30 a transferred'], '16:00', 'act_now moved_not_found A'],
    [[...ABOARD, '15:28 b boarded', '15:30 a transferred', '15:40 b dropped'], '17:00', 'dropped'],
    [
      [...ABOARD, '15:12 b boarded', '15:30 a transferred', '15:31 b dropped'],
      '17:00',
      'act_now moved_not_found A',
    ],
    [[RODE_IN, '07:20 inB boarded', '07:25 inA transferred'], '09:00', 'rode_in'],
    [[RODE_IN, '07:20 inB boarded', '07:45 inA transferred'], '09:00', 'act_now moved_not_found A'],
    [[RODE_IN, '15:10 a other_bus'], '17:00', 'check other_bus_not_found A'],
    [[RODE_IN, '15:10 b boarded', '15:30 b dropped', '15:55 a other_bus'], '17:00', 'dropped'],
    [[...ABOARD, '16:10 a confirmed_safe !!'], '17:00', 'confirmed_safe'],
    [[...ABOARD, '16:10 a confirmed_safe !'], '17:00', 'act_now child_not_dropped A'],
    [
      [RODE_IN, '15:25 a confirmed_safe !', '15:30 b boarded'],
      '17:00',
      'act_now child_not_dropped B',
    ],
    [['07:10 IN_A boarded', '09:00 IN_A confirmed_safe !!'], '17:00', 'check no_ride_home A'],
    [['15:30 a dropped'], '17:00', 'check phones_disagree A'],
    [[RODE_IN, '15:10 a not_yet_invented'], '17:00', 'check phones_disagree A'],
  ])('of %j at %s is %s, in any order of arrival', (lines, time, expected) => {
    expect(read(words(...lines), time)).toBe(expected);
    expect(read(words(...lines).reverse(), time)).toBe(expected);
  });

  const from = (time: string, change: Partial<Booking>): Booking => ({
    ...ON_A,
    since: at(time),
    ...change,
  });
  const moved = { id: 'plan', kind: 'moved' as const, madeAt: 0 };

  it.each([
    ['no ride home', [NO_RIDE], 'rode_in'],
    ['a plan to be collected', [ON_A, from('11:00', { reason: 'collected' })], 'with_adult'],
    ['a plan to be absent', [{ ...ON_A, reason: 'absent' as const }], 'check no_ride_home A'],
    [
      'a plan made once she is missed',
      [ON_A, from('15:30', { reason: 'collected' })],
      'check no_ride_home A',
    ],
    [
      'a plan taken back after her bus has left',
      [{ ...ON_A, reason: 'staying' as const }, from('16:30', {})],
      'check no_ride_home A',
    ],
    ['a removal', [ON_A, from('11:00', { busId: null })], 'check no_ride_home A'],
    ['a move in good time', [ON_A, from('11:00', { busId: 'B' })], 'check no_ride_home B'],
    ['a move once she is missed', [ON_A, from('15:30', { busId: 'C' })], 'check no_ride_home A'],
    [
      'a move after a breakdown',
      [ON_A, from('15:10', { busId: 'B', plan: moved })],
      'check no_ride_home B',
    ],
    [
      'a breakdown after her bus had left without her',
      [ON_A, from('15:30', { busId: 'B', plan: moved })],
      'check no_ride_home A',
    ],
    ['a ride home added that evening', [NO_RIDE, from('16:30', {})], 'rode_in'],
  ])('of a child who rode in, with %s', (_, home, expected) => {
    expect(read(words(RODE_IN), '17:00', due(home))).toBe(expected);
  });

  it('looks for a child who rides only home, unless they are absent', () => {
    expect(read([], '17:00', due([ON_A], NO_RIDE))).toBe('check no_ride_home A');
    expect(read(words('15:10 a absent'), '17:00', due([ON_A], NO_RIDE))).toBe('not_seen');
  });

  it('looks for a child who was moved off a broken bus to school, and boarded neither', () => {
    expect(read([], '17:00', due([ON_A], { ...ON_A, busId: 'B', plan: moved }))).toBe(
      'check other_bus_not_found B',
    );
  });

  it('heeds a refused tap only where it leaves the child less safe', () => {
    const collected = words(RODE_IN, '15:10 a collected');
    expect(read(collected, '17:00', due(), words('15:15 b boarded'))).toBe(
      'act_now phones_disagree B',
    );
    expect(read(collected, '15:30', due(), words('15:15 B boarded'))).toBe('on_bus');
    expect(read(words(...ABOARD), '17:00', due(), words('15:30 a dropped'))).toBe(
      'act_now child_not_dropped A',
    );
  });
});
