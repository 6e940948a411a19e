import type { RosterField, RosterRow } from '@school-transport/types';
import { describe, expect, it } from 'vitest';
import { compareRosters, reportImport, type CheckedRoster } from '.';
import { checkRoster, store } from '../../../../test/office/roster-rules';

const ana = (cells: RosterRow = {}) => ({
  student_id: 1,
  name: 'Ana',
  bus: 7,
  stop: 'Gate',
  capacity: 9,
  ...cells,
});

const ridesOf = ({ children, problems }: CheckedRoster) => {
  expect(problems).toEqual([]);
  return children.flatMap(({ rides }) =>
    rides.map(({ direction, bus, stopName, weekdays, firstDay, lastDay }) =>
      [direction === 'to_school' ? 'in' : 'home', bus, stopName, weekdays, firstDay, lastDay]
        .filter(Boolean)
        .join(' '),
    ),
  );
};

describe("a child's rows", () => {
  it.each<[RosterRow[], string[]]>([
    [[{ pm_bus: 8, pm_stop: 'Gran' }], ['in 7 Gate', 'home 8 Gran']],
    [[{ pm_bus: 'Same' }], ['in 7 Gate', 'home 7 Gate']],
    [[{ pm_bus: 'TBD' }], ['in 7 Gate']],
    [[{ pm_stop: 'Parent pickup' }], ['in 7 Gate']],
    [[{ pm_stop: 'Daycare' }], ['in 7 Gate', 'home 7 Daycare']],
    [[{ bus: '', am_bus: 7 }], ['in 7 Gate']],
    [[{ bus: '', pm_bus: 8 }], ['home 8 Gate']],
    [
      [{ days: 'MWF', start_date: '2026-09-01' }],
      ['in 7 Gate mon,wed,fri 2026-09-01', 'home 7 Gate mon,wed,fri 2026-09-01'],
    ],
    [
      [
        { direction: 'PM', days: 'T', bus: 8 },
        { direction: 'PM', days: 'Wed-Fri' },
        { direction: 'AM' },
      ],
      ['in 7 Gate', 'home 8 Gate tue', 'home 7 Gate wed,thu,fri'],
    ],
    [
      [
        { direction: 'AM', end_date: '2026-03-02' },
        { direction: 'AM', start_date: '2026-03-03', bus: 8 },
      ],
      ['in 7 Gate 2026-03-02', 'in 8 Gate 2026-03-03'],
    ],
  ])('%j give %j', (rows, rides) =>
    expect(ridesOf(checkRoster(rows.map(ana), { capacity: 9 }))).toEqual(rides),
  );

  it('cannot give two buses for one ride', () => {
    const rows = [
      ana({ direction: 'PM', days: 'M-F' }),
      ana({ direction: 'PM', days: 'Tue', bus: 8 }),
    ];
    expect(checkRoster(rows).problems).toMatchObject([
      { line: 2, message: expect.stringMatching(/two rides.*line 1/) },
    ]);
  });

  it('are skipped once their last day has passed', () => {
    expect(checkRoster([ana({ end_date: '2026-03-01' })]).skipped).toMatchObject([
      { reason: 'ended' },
    ]);
  });
});

describe('a field that the file lacks', () => {
  const fields: RosterField[] = ['student_id', 'name', 'bus', 'stop'];
  const plain = { student_id: 1, name: 'Ana', bus: 7, stop: 'Gate' };

  it.each<[RosterRow[]]>([
    [[{ class: '3B', route: 'Lake', stop_order: 4, driver_note: 'Shy', medical_note: 'EpiPen' }]],
    [[{ guardian_phone: '0100', met_by: 'any adult', days: 'Mon', end_date: '2026-07-01' }]],
    [
      [
        { pm_bus: 8, pm_stop: 'Gran', pm_stop_order: 3 },
        { student_id: '', name: '', bus: 8, route: 'Hill' },
      ],
    ],
    [[{ pm_stop: 'Gran' }]],
    [[{ pm_bus: 'none' }]],
    [
      [
        { direction: 'AM' },
        { direction: 'PM', days: 'Mon-Thu' },
        { direction: 'PM', days: 'Fri', bus: 8 },
      ],
    ],
  ])('is left as it is in %j', (rows) => {
    const stored = store(rows.map(ana));
    const same = { added: [], changed: [], removed: [] };
    expect(compareRosters(stored, checkRoster([plain], { stored, fields }))).toMatchObject({
      buses: same,
      children: same,
    });
  });

  it('follows the morning where it always did, and a new stop comes last', () => {
    const stored = store([ana({ stop_order: 4 })]);
    const moved = checkRoster([{ ...plain, stop: 'Pond' }], { stored, fields });
    expect(moved.children[0]?.rides).toMatchObject(
      [1, 2].map(() => ({ stopName: 'Pond', stopOrder: 5 })),
    );
  });

  it('does not keep a child who has left on their bus home', () => {
    const stored = store([ana({ pm_bus: 8 }), { bus: 8, capacity: 9 }]);
    expect(checkRoster([{ ...plain, bus: 'Walker' }], { stored, fields }).children).toEqual([]);
  });

  it("is not a platform's ride home, which it leaves out to say the usual", () => {
    const stored = store([ana({ pm_bus: 8, driver_note: 'Shy' }), { bus: 8, capacity: 9 }]);
    const roster = checkRoster([plain], { stored });
    expect([ridesOf(roster), roster.children[0]?.driverNote]).toEqual([
      ['in 7 Gate', 'home 7 Gate'],
      'Shy',
    ]);
  });

  it('is not one whose column is empty, and that loss is named', () => {
    const stored = store([ana({ medical_note: 'EpiPen' })]);
    const roster = checkRoster([plain], { stored, fields: [...fields, 'medical_note'] });
    expect(reportImport(roster, compareRosters(stored, roster), []).lost).toMatchObject([
      { name: 'Ana', changes: [{ field: 'medical_note', from: 'EpiPen' }] },
    ]);
  });
});
