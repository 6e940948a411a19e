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

/** Rows as "bus,stop,route,capacity,pm_bus", and what became of them: buses, then skipped or faulty lines. */
function outcomeOf(lines: string[], known: string[] = []) {
  const rows = lines.map((line, id) => {
    const [bus, stop, route, capacity, pm_bus] = line.split(',');
    return { student_id: id + 1, name: 'Ana', bus, stop, route, capacity, pm_bus };
  });
  const { buses, skipped, problems, children } = checkRoster(rows, {
    ofNewBuses: 40,
    known: known.map((number) => ({ number, routeName: '', capacity: 9, active: true })),
  });
  if (problems.length > 0) return problems.map(({ line, message }) => `${line}: ${message}`).join();
  const onlyIn = children
    .filter(({ pmBus }) => !pmBus)
    .map((child) => `${child.studentId} only in`);
  const numbers = buses.map(({ number }) => number).join(' ');
  return [numbers, ...skipped.map(({ line, reason }) => `${line} ${reason}`), ...onlyIn].join('; ');
}

describe('a mark or a remark among numbered buses', () => {
  const beside7 = (...lines: string[]) => outcomeOf(['7,Gate,Lake,40', ...lines]);

  it.each(['N', 'n', 'X', 'x', '✗', 'No', 'N/A', '-', '0', 'Left'])('is no ride: %s', (cell) => {
    expect(beside7(cell)).toBe('7; 2 not_riding');
    expect(beside7(`7,Gate,,,${cell}`)).toBe('7; 2 only in');
  });

  it.each(['?', 'TBD', 't.b.a.', 'TBC?', 'TBD - new address', 'Not sure', 'Pending', 'Waitlist'])(
    'is no bus yet: %s',
    (cell) => {
      expect(beside7(`${cell},Gate`)).toBe('7; 2 no_bus');
      expect(beside7(`7,Gate,,,${cell}`)).toContain('does not say which bus');
    },
  );

  it.each(['Y', 'y', '✓', 'Yes', 'Bus'])('names no bus, or home the same one: %s', (cell) => {
    expect(beside7(`${cell},Gate`)).toContain(`2: "${cell}" does not say which bus`);
    expect(beside7(`7,Gate,,,${cell}`)).toBe('7');
  });

  it.each([
    'X,Gate',
    'N,Mill',
    'N,Gate,Lake,40',
    '0,Gate,Lake',
    'W',
    'W,Home',
    'Mum collects',
    'Ask office,Mill',
    'Starts 12 Jan,Mill',
    '15/16,Mill',
    '*',
    '7?,Gate',
    '7*,Gate,Lake,40',
    '7 (Mon-Wed),Mill',
    '7/Walker,Gate',
    'Route 7,Gate',
    'Bus: 7,Gate',
  ])('stops the import, with advice that works: %s', (line) => {
    const [bus = ''] = line.split(',');
    expect(beside7(line)).toContain(`write "Bus ${bus}" on one of its rows`);
    expect(beside7(line, `Bus ${line}`)).toBe(`7 ${bus}`);
    expect(beside7(line.replace(bus, 'none'))).toBe('7; 2 not_riding');
  });

  it.each([
    'X,Mill,Express,30',
    'Minibus,Gate',
    'Blue',
    'A,Gate',
    'Sector 15,Gate',
    'Otter,Gate,Hill',
    'Otter,Gate,,30',
    'Disabled,Gate,Access,8',
    '7 (Late),Gate,Late run,30',
  ])('is a bus: %s', (line) => {
    expect(beside7(line)).toBe(`7 ${line.split(',')[0]}`);
  });

  it('is a bus that the school has', () => {
    expect(outcomeOf(['7', 'N', 'Blue'], ['N', 'Blue'])).toBe('7 N Blue');
  });

  it('is a bus with several children and a stop of its own', () => {
    expect(beside7('Otter,Mill', 'Otter,Mill', 'Otter,Gate')).toBe('7 Otter');
    expect(beside7('S,Mill', 'S,Mill', 'S,Gate')).toBe('7 S');
    expect(beside7('W,Home', 'W,Home', 'W,Home')).toContain('"W" may be a bus');
  });

  it('is no ride where it fills the whole row', () => {
    expect(beside7('X,X,X,X,X')).toBe('7; 2 not_riding');
  });

  it('makes no bus of one for each direction', () => {
    expect(beside7('15 AM / 16 PM')).toContain('is not one bus');
  });

  it.each(['Route 7', '1'])('makes no empty bus of the title or count %s', (bus) => {
    const rows = [{ student_id: 1, name: 'Ana', bus: 7 }, { bus }];
    expect(checkRoster(rows, { ofNewBuses: 40 }).buses).toMatchObject([{ number: '7' }]);
  });

  it('is in doubt as a dash for the bus home, where no row says "the same" another way', () => {
    expect(outcomeOf(['7,Gate,,,-', '7,Gate,,,8'])).toContain('1: "-" could mean the same bus');
    expect(outcomeOf(['7,Gate,,,none', '7,Gate,,,8'])).toBe('7 8; 1 only in');
  });
});

describe('lettered and named buses', () => {
  it.each([
    [[...'ABCDEFGHIJKLMNOPQRSTUVWXYZ']],
    [['A,Gate', 'B,Gate', 'N,Mill', 'X,Ford', 'Y,Quay']],
    [['Red', 'Otter', 'North', 'North-East', 'Sector 15']],
    [['X,Gate,,40', 'Y,Mill,,30']],
    [['1,Gate,,40', 'N,Mill,,30']],
    [['N,Gate,North', 'S,Gate,South', 'E,Gate,East', 'W,Gate,West']],
  ])('are all buses: %j', (lines) => {
    expect(outcomeOf(lines)).toBe(lines.map((line) => line.split(',')[0]).join(' '));
  });

  it('leave a bare N in doubt', () => {
    expect(outcomeOf(['A,Gate', 'B,Mill', 'N'])).toContain('3: "N" may be a bus');
  });

  it('leave a remark with no stop in doubt', () => {
    expect(outcomeOf(['Otter,Gate', 'Heron,Mill', 'see note'])).toContain('3: "see note" may be');
  });

  it('take the advice where the route names the bus', () => {
    expect(outcomeOf(['R1,Gate,R1', 'Hill,Gate,Hill'])).toContain('"Bus Hill"');
    expect(outcomeOf(['R1,Gate,R1', 'Hill,Gate,Hill', 'Bus Hill,Gate,Bus Hill'])).toBe('R1 Hill');
  });
});
