import type { RosterRow } from '@school-transport/types';
import { describe, expect, it } from 'vitest';
import { checkRoster } from './check';

function busesOf(rows: RosterRow[], known: { number: string; active: boolean }[] = []) {
  const { buses, problems } = checkRoster(
    rows.map((row, id) => ({ student_id: id + 1, name: 'Ana', stop: 'Gate', ...row })),
    { ofNewBuses: 40, known: known.map((bus) => ({ ...bus, routeName: '', capacity: 9 })) },
  );
  expect(problems).toEqual([]);
  return buses.map(({ number }) => number);
}

describe('a cell that may or may not name a bus', () => {
  it.each(['0', 'Taxi', 'Hostel Bus', 'After School Van', 'School Bus'])(
    'is a bus where any one row gives it seats: %s',
    (bus) => {
      const { children, warnings } = checkRoster([
        { student_id: 1, name: 'Ana', bus, stop: 'Gate' },
        { student_id: 2, name: 'Ben', bus, stop: 'Mill', capacity: 8 },
      ]);
      expect(children).toMatchObject([{ bus }, { bus }]);
      expect(warnings).toEqual([expect.stringContaining(`"${bus}" was read as a bus`)]);
    },
  );

  it.each<RosterRow>([{ bus: 'Bus 0' }, { bus: 0, route: 'Lake' }])('is a bus in %j', (row) => {
    expect(busesOf([row])).toEqual(['0']);
  });

  it.each<RosterRow>([
    { bus: 0 },
    { bus: 0, capacity: 0, stop_order: 0 },
    { bus: 0, capacity: 40, stop: 'N/A' },
    { bus: 'Day care' },
  ])('is no ride in %j', (row) => expect(busesOf([row])).toEqual([]));

  it('is no ride where a walker has seats too', () => {
    expect(busesOf(['0', 'Walker', '7'].map((bus) => ({ bus, capacity: 40 })))).toEqual(['7']);
  });

  it('is a bus for as long as the school has it', () => {
    expect(busesOf([{ bus: 0 }], [{ number: '0', active: true }])).toEqual(['0']);
    expect(busesOf([{ bus: 0 }], [{ number: '0', active: false }])).toEqual([]);
  });
});
