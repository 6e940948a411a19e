import type { RosterRow } from '@school-transport/types';
import { describe, expect, it } from 'vitest';
import { checkRoster } from './check';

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
      '5 route: Bus 7 has two routes: Hill here and Lake on line 1.',
      '5 capacity: Bus 7 has two capacities: 35 here and 40 on line 1.',
      '6 student_id: This child has no student id.',
      '6 stop: This child has no stop.',
      '7 capacity: Bus 9 has no capacity on any of its rows.',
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
    { class: '03-Apr' },
    { class: '1:00 AM' },
    { student_id: '1.23457E+11' },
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

  it('warns when the bus is named only above its children', () => {
    expect(check({}, { bus: '' }).warnings).toEqual([expect.stringContaining('from line 2')]);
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
    ['7', ['Bus 7', '7', '7.0', '07', 'BUS NO. 7', '#7', 'bus7', '７', 7]],
    ['12A', ['12a', '12A', '12 A', 'Bus 12-a']],
    ['North', ['Bus North', 'north']],
  ])('is %s however it is written', (number, spellings) => {
    const { buses, children } = check(...spellings.map((bus) => ({ bus })));
    expect(buses).toMatchObject([{ number }]);
    expect(new Set(children.map(({ bus }) => bus))).toEqual(new Set([number]));
  });

  it('is not confused with another', () => {
    expect(check({ bus: '1-2' }, { bus: '12' }, { bus: '12A' }, { bus: '120' }).buses).toHaveLength(
      4,
    );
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
    check(...rows).children.map(({ stopName, stopOrder }) => `${stopOrder} ${stopName}`);

  it('keep the order of first appearance on each bus', () => {
    const rows = [{ stop: 'Zoo' }, { stop: 'Ash' }, { stop: 'ZOO' }, { stop: 'Ash', bus: 8 }];
    expect(stops(...rows)).toEqual(['1 Zoo', '2 Ash', '1 Zoo', '1 Ash']);
  });

  it('take an order from any row, and come last without one', () => {
    const rows = [{ stop: 'New' }, { stop: 'Ash' }, { stop: 'Ash', stop_order: 5 }];
    expect(stops(...rows)).toEqual(['6 New', '5 Ash', '5 Ash']);
  });

  it('cannot have two orders', () => {
    expect(check({ stop_order: 1 }, { stop_order: 2 }).problems).toMatchObject([
      { line: 2, column: 'stop_order' },
    ]);
  });
});
