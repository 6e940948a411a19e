import type { RosterRow } from '@school-transport/types';
import { describe, expect, it } from 'vitest';
import { checkRoster, store } from '../../../../test/office/roster-rules';

const USUAL = { name: 'Ana', class: '3', bus: '7', route: 'Lake', capacity: 40, stop: 'Gate' };
const check = (...rows: RosterRow[]) =>
  checkRoster(rows.map((row, index) => ({ student_id: `s${index}`, ...USUAL, ...row })));

describe('a roster', () => {
  it('reports every fault at once, by line and column', () => {
    const { problems } = check(
      {},
      { student_id: 's0' },
      { name: ' ' },
      { bus: 8, capacity: 140 },
      { capacity: 35, route: 'Hill' },
      { student_id: null, stop: '' },
      { bus: 9, capacity: '' },
    );
    expect(problems.map(({ line, column, message }) => `${line} ${column}: ${message}`)).toEqual([
      '2 student_id: The student id s0 is used twice: here and on line 1.',
      '3 name: This child has no name.',
      '4 capacity: "140" is not a whole number from 1 to 100.',
      expect.stringMatching(
        /^5 route: Bus 7 has two routes: Hill here and Lake on line 1.*own bus number/,
      ),
      '5 capacity: Bus 7 has two capacities: 35 here and 40 on line 1.',
      '6 student_id: This child has no student id.',
      '7 capacity: Bus 9 is new, and has no capacity on any of its rows.',
    ]);
  });

  it.each<RosterRow>([
    { capacity: 0 },
    { capacity: '4.5' },
    { capacity: '1.000' },
    { stop_order: -1 },
    { stop_order: '1e3' },
    { name: 'A\u0000B' },
    { name: 'A\u001b[2JB' },
    { name: 'A\ud800' },
    { name: 'x'.repeat(201) },
    { bus: '#N/A' },
    { medical_note: '#N/A' },
    { pm_stop: '#N/A' },
    { class: '03-Apr' },
    { class: '1:00 AM' },
    { student_id: '1.23457E+11' },
    { name: '?ucja Wrona' },
    { name: '??? ????' },
    { name: 'Micha³ B¹k' },
    { name: 'InÃ©s' },
    { name: 'ChloÈ' },
    { name: 'Tom Mόller' },
    { name: 'Zoл Lee' },
    { name: 12 },
    { name: 'VACANT' },
    { student_id: 'N/A' },
    { bus: 'Bus rider' },
    { stop: 'Le?na' },
    { stop: '-do-' },
    { bus: '"' },
    { bus: 'Yes' },
    { bus: 'School Bus', capacity: '' },
    { direction: 'north' },
    { days: 'Mon, someday' },
    { start_date: '01/02/2026' },
    { end_date: '2026-02-30' },
    { guardian_phone: '4.47701E+11' },
    { driver_note: 'x'.repeat(121) },
  ])('refuses the cell %j, once', (cell) => {
    expect(check(cell).problems).toMatchObject([{ line: 1, column: Object.keys(cell)[0] }]);
  });

  it('skips a child without a bus, and keeps a bus without a child', () => {
    const roster = check({ bus: '' }, { bus: 'N/A' }, { student_id: '', name: '', class: '' });
    expect(roster).toMatchObject({ children: [], problems: [], buses: [{ number: '7' }] });
    expect(roster.skipped.map(({ studentId }) => studentId)).toEqual(['s0', 's1']);
  });

  it('skips totals and repeated titles, but not a child both on and off a bus', () => {
    const total = { student_id: 'Total', name: '', bus: '', capacity: 166, stop: '#N/A' };
    expect(check(total, total)).toMatchObject({ problems: [], warnings: [], skipped: [{}, {}] });
    expect(check({ bus: '' }, { student_id: 's0' }).problems).toMatchObject([{ line: 2 }]);
  });

  it.each([
    'Seán O’Néill',
    'Mª José',
    'Ana D´Ávila',
    'McÉoin',
    'Seán MacÉoin',
    'Total Kumar',
    'Do',
    'Walker',
    'Sum Yi',
  ])('takes %s for a name', (name) =>
    expect(check({ name })).toMatchObject({ problems: [], children: [{ name }] }),
  );

  it.each([
    'Walker',
    'WALKS',
    'on foot',
    'Pickup',
    'Parent pick-up',
    'Car rider',
    'Own Transport',
    'Self',
    'No Transportation',
    'No bus',
    'Non-rider',
    'Does not ride',
    'NA',
    'nil',
    '--',
    'Withdrawn',
    'Parent Pick Up (PPU)',
    'N/A - Walker',
    'Not availing',
    'Does not ride the bus',
  ])('skips a child whose bus is %j', (bus) => {
    expect(check({ bus, route: '' })).toMatchObject({
      problems: [],
      buses: [],
      skipped: [{ reason: 'not_riding' }],
    });
  });

  it.each<RosterRow>([
    { bus: 'Bus 7 Total' },
    { bus: 'Grand Total', capacity: 700 },
    { student_id: 'Total', name: 12 },
    { student_id: 12, name: 'Total students' },
    { name: 'Count: 12', capacity: 80 },
    { student_id: 'Total for Bus 7: 12' },
    { stop: 'Total', capacity: 80 },
    { bus: 'Page 1 of 2' },
  ])('makes no bus or child of the total %j', (cells) => {
    expect(check({}, { student_id: '', name: '', class: '', route: '', ...cells })).toMatchObject({
      problems: [],
      buses: [{ number: '7' }],
      children: [{}],
      skipped: [{ reason: 'total' }],
    });
  });

  it.each(['Car Street', 'Riverside Walk', 'Walker Road', 'School Van', 'Car 2', 'No. 5', 'A'])(
    'takes %s for a bus',
    (bus) => expect(check({ bus, student_id: 'SUM-01' }).children).toHaveLength(1),
  );

  it('skips an inactive row, even beside the same child active', () => {
    const roster = check({ status: 'Withdrawn', bus: 9 }, { student_id: 's0', status: 'Active' });
    expect(roster).toMatchObject({ problems: [], buses: [{}], skipped: [{ reason: 'inactive' }] });
  });

  it('lists the first 300 faults by line, and counts the rest', () => {
    const rows = Array.from({ length: 1000 }, () => ({ name: '' }));
    const { problems, problemCount } = check({ bus: 9, capacity: '' }, ...rows);
    expect([problemCount, problems.length, problems[0]?.line, problems.at(-1)?.line]).toEqual([
      1001, 300, 1, 300,
    ]);
  });

  it.each(['40', 40, '40.00', '4.0E+01', '４０', '040'])('reads the capacity %j', (capacity) => {
    expect(check({ capacity }, {})).toMatchObject({ problems: [], buses: [{ capacity: 40 }] });
  });

  it('warns of a bus over capacity', () => {
    expect(check({ capacity: 1 }, { capacity: 1 })).toMatchObject({
      problems: [],
      warnings: ['Bus 7 is over capacity: 2 children for 1 seat.'],
    });
  });

  it.each([
    ['0012', '0012'],
    ["'0012", '0012'],
    ['="0012"', '0012'],
    [12, '12'],
    ['12.0', '12'],
  ])('reads the id %j as %s', (student_id, id) => {
    expect(check({ student_id }).children[0]?.studentId).toBe(id);
  });
});

describe('a bus', () => {
  it.each([
    ['7', ['Bus 7', '7', '7.0', '07', 'BUS NO. 7', '#7', 'bus7', '７', '7E+00', 7]],
    ['12A', ['12a', '12A', '12 A', 'Bus 12-a']],
    ['North', ['Bus North', 'north']],
  ])('is %s however it is written', (number, spellings) => {
    const { buses, children, problems } = check(...spellings.map((bus) => ({ bus })));
    expect(problems).toEqual([]);
    expect(buses).toMatchObject([{ number }]);
    expect(new Set(children.map(({ rides }) => rides[0]?.bus))).toEqual(new Set([number]));
  });

  it('is not confused with another', () => {
    expect(check({ bus: '1-2' }, { bus: '12' }, { bus: '12A' }, { bus: '120' }).buses).toHaveLength(
      4,
    );
  });

  it.each(['7/12', '7, 12', '7 & 15', 'Bus 7 and Bus 12', '7-12', '7 (AM) 12 (PM)', '7 AM only'])(
    'is not made of %j beside buses 7 and 12',
    (bus) => {
      expect(check({}, { bus }, { bus: 12 }).problems).toMatchObject([{ line: 2, column: 'bus' }]);
    },
  );

  it.each(['7/A', 'KA 7 1234', 'Route 7', '15/16'])('may be called %j beside bus 7', (bus) => {
    expect(check({}, { bus })).toMatchObject({ problems: [], buses: [{}, {}] });
  });

  it('makes one run', () => {
    expect(check({ run: 1 }, { run: 2 }).problems).toMatchObject([{ cause: 'two_runs' }]);
  });

  it('keeps a known capacity, and else takes the one for new buses', () => {
    const rows = [{ bus: '07' }, { bus: 8 }, { bus: 9, capacity: 20 }];
    const stored = store([7, 9].map((bus) => ({ bus, capacity: 52 })));
    const { buses } = checkRoster(rows, { stored, capacity: 30 });
    expect(buses.map(({ capacity }) => capacity)).toEqual([52, 30, 20]);
  });

  it('may be called N, if the school has it or a row gives its seats and stop', () => {
    const bare = { student_id: 1, name: 'Ana', bus: 'N' };
    expect(checkRoster([bare]).skipped).toMatchObject([{ reason: 'not_riding' }]);
    expect(check({ bus: 'N' }).buses).toMatchObject([{ number: 'N' }]);
    const stored = store([{ bus: 'Bus N', capacity: 9 }]);
    expect(checkRoster([bare], { stored }).children).toHaveLength(1);
  });

  it('takes its route and capacity from any one row', () => {
    const bare = { route: '', capacity: '' };
    expect(check(bare, { capacity: '40,0' }, bare)).toMatchObject({
      problems: [],
      buses: [{ routeName: 'Lake', capacity: 40 }],
    });
  });
});

describe('stops', () => {
  const stops = (...rows: RosterRow[]) =>
    check(...rows)
      .children.map(({ rides }) => rides[0]!)
      .map(({ stopName, stopOrder }) => `${stopOrder} ${stopName}`);

  it('keep the order of first appearance on each bus', () => {
    const rows = [{ stop: 'Zoo' }, { stop: 'Ash' }, { stop: 'ZOO' }, { stop: 'Ash', bus: 8 }];
    expect(stops(...rows)).toEqual(['1 Zoo', '2 Ash', '1 Zoo', '1 Ash']);
  });

  it('take an order from any row, and come last without one', () => {
    const rows = [{ stop: 'New' }, { stop: 'Ash' }, { stop: 'Ash', stop_order: 5 }];
    expect(stops(...rows)).toEqual(['6 New', '5 Ash', '5 Ash']);
  });

  it.each([
    ['8:05 AM', '7:20 AM', '12:10 PM'],
    ['08:05:00', '7.20', '1210'],
    ['8h05', '0.3056', '1:10'],
    ['30-Dec-1899 8:05', '720', 'TBD'],
  ])('are put in order by times such as %s', (middle, first, last) => {
    const rows = [last, middle, first].map((pickup_time, stop) => ({
      stop: `S${stop}`,
      pickup_time,
    }));
    expect(stops(...rows)).toEqual(['3 S0', '2 S1', '1 S2']);
  });

  it('go by their order before their times', () => {
    const late = { stop: 'A', pickup_time: '8:00', stop_order: 1 };
    expect(stops(late, { stop: 'B', pickup_time: '7:00', stop_order: 2 })).toEqual(['1 A', '2 B']);
  });

  it('may be missing, which is reported', () => {
    expect(check({ stop: '' }, {})).toMatchObject({
      problems: [],
      warnings: ['Children with no stop: 1 of 2.'],
    });
  });

  it('cannot have two orders', () => {
    expect(check({ stop_order: 1 }, { stop_order: 2 }).problems).toMatchObject([
      { line: 2, column: 'stop_order' },
    ]);
  });
});
