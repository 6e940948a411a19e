import type { RosterRow } from '@school-transport/types';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fromSpreadsheetCell, toSpreadsheetCell } from '@school-transport/roster';
import { listRoster, compareRosters, reportImport } from '.';
import { checkRoster, store } from '../../../../test/office/roster-rules';

const child = (id: string | number, cells: RosterRow = {}): RosterRow => ({
  ...{ student_id: id, name: `Child ${Number(id)}`, bus: 7, capacity: 40, stop: 'Gate' },
  ...cells,
});

function report(before: RosterRow[], after: RosterRow[]) {
  const roster = checkRoster(after);
  return reportImport(roster, compareRosters(store(before), roster), []);
}

describe('the plan', () => {
  it('tells added, moved, changed and removed apart', () => {
    const { children, buses } = report(
      [child(1), child(2), child(3), child(4, { bus: 9 })],
      [child(1), child(2, { bus: 8 }), child(3, { class: '4' }), child(5)],
    );
    expect(children).toMatchObject({
      unchanged: 1,
      moved: [{ studentId: '2', changes: [{ field: 'bus', from: '7', to: '8' }] }],
      changed: [{ studentId: '3', changes: [{ field: 'class', from: '', to: '4' }] }],
      removed: [{ studentId: '4', bus: '9' }],
      added: [{ studentId: '5' }],
    });
    expect(buses).toEqual({ total: 2, added: ['8'], changed: [], removed: ['9'] });
  });

  it('moves nobody when a bus is only spelt another way', () => {
    expect(report([child(1, { bus: '07' })], [child(1)])).toMatchObject({
      children: { unchanged: 1 },
      buses: { added: [], changed: [{ changes: [{ field: 'bus', from: '07', to: '7' }] }] },
    });
  });

  it('knows a child whose id lost its zeros, but only by the same name', () => {
    const before = [child('001'), child('002'), child('003')];
    const after = [child(1), child(2, { name: 'Another' }), child(3), child('003')];
    expect(report(before, after).children).toMatchObject({
      changed: [{ changes: [{ field: 'student_id', from: '001', to: '1' }] }],
      added: [{ studentId: '2' }, { studentId: '3' }],
      removed: [{ studentId: '002' }],
    });
  });

  it.each([
    [8, false],
    [7, true],
  ])('with %i of 10 children left needs --allow-removals: %s', (left, needs) => {
    const ten = Array.from({ length: 10 }, (_, id) => child(id));
    const newcomers = Array.from({ length: 20 }, (_, id) => child(100 + id));
    expect(report(ten, [...ten.slice(0, left), ...newcomers]).needsAllowRemovals).toBe(needs);
  });

  it('is empty for the rows that any roster is listed as', () => {
    const unit = fc.constantFrom(...`07a=-'"# .\u00a0\u0301\u200b`, 'Bus ', '.0', 'none', '="');
    const text = fc.string({ unit, minLength: 1, maxLength: 5 });
    const cells = { student_id: text, name: text, class: text, bus: text, stop: text };
    const odd = fc.record({ ...cells, driver_note: text, met_by: text, capacity: fc.constant(9) });
    const [bus, stop] = [
      fc.constantFrom('', 'none', 0, 1, 2),
      fc.constantFrom('', '-', 'A', 'a', 'B', 'School', 'Daycare'),
    ];
    const order = fc.constantFrom('', '', '', 0, 2);
    const time = fc.constantFrom('', '7:10', '7:20');
    const rides = fc.record({
      ...{ student_id: fc.nat(9), name: fc.constant('Ana'), capacity: fc.constant(9) },
      ...{ bus, stop, stop_order: order, pickup_time: time },
      ...{ pm_bus: bus, pm_stop: stop, pm_stop_order: order, pm_time: time },
      direction: fc.constantFrom('', '', 'AM', 'PM'),
      days: fc.constantFrom('', 'Mon', 'Tue-Fri'),
      end_date: fc.constantFrom('', '', '2026-01-01', '2026-07-01'),
    });
    const rows = fc.oneof(fc.array(odd, { maxLength: 3 }), fc.array(rides, { maxLength: 5 }));
    const throughCsv = (row: RosterRow) =>
      Object.fromEntries(
        Object.entries(row).map(([key, cell]) => [
          key,
          fromSpreadsheetCell(toSpreadsheetCell(String(cell ?? ''))),
        ]),
      );
    const reimports = fc.property(rows, (given) => {
      fc.pre(checkRoster(given).problems.length === 0);
      const stored = store(given);
      const again = checkRoster(listRoster(stored).map(throughCsv), { stored });
      const same = { added: [], changed: [], removed: [] };
      expect(again.problems).toEqual([]);
      // The rows give a number to a stop that had only been put last, and then its order is known.
      const buses = again.buses.map((bus) => {
        const { lastOrderedStopHome } = stored.buses.find(({ number }) => number === bus.number)!;
        expect(bus.lastOrderedStopHome).toBeGreaterThanOrEqual(lastOrderedStopHome);
        return { ...bus, lastOrderedStopHome };
      });
      expect(compareRosters(stored, { ...again, buses })).toMatchObject({
        buses: same,
        children: same,
      });
    });
    fc.assert(reimports, { seed: 5, numRuns: 1000 });
  });
});

describe('the order of the ride home', () => {
  const atStops = (cells: RosterRow[]) =>
    cells.map((own, id) => child(id + 1, { stop: 'ABC'[id], stop_order: id + 1, ...own }));
  const numbered = atStops([{ pm_stop_order: 1 }, { pm_stop_order: 2 }]);

  it.each([
    ['only the morning has one', [{}, {}], 0],
    ['it is given, though it is the morning’s', [{ pm_stop_order: 1 }, { pm_stop_order: 2 }], 2],
    ['the stops have times', [{ pm_time: '15:20' }, { pm_time: '15:10' }], 2],
    ['the stops home are others, with no order', [{ pm_stop: 'X' }, { pm_stop: 'Y' }], 0],
    ['one stop takes the morning’s', [{ pm_stop_order: 2 }, {}], 0],
    ['one stop is put last', [{ pm_stop_order: 2 }, { pm_stop_order: 1 }, { pm_stop: 'X' }], 2],
  ])('when %s', (_, cells, last) => {
    expect(checkRoster(atStops(cells)).buses[0]!.lastOrderedStopHome).toBe(last);
  });

  it('is a change to the bus, even if no stop moves', () => {
    expect(report(atStops([{}, {}]), numbered).buses.changed).toEqual([
      {
        bus: '7',
        changes: [{ field: 'pm_stop_order', from: 'not given', to: 'given up to stop 2' }],
      },
    ]);
  });

  it('outlasts a file with no column for it, whose new stop comes after it', () => {
    const rows = atStops([{ stop_order: 3 }, {}, { stop_order: 1 }]);
    const { buses, children } = checkRoster(rows, {
      stored: store(numbered),
      fields: ['student_id', 'name', 'bus', 'stop', 'stop_order'],
    });
    expect(buses[0]!.lastOrderedStopHome).toBe(2);
    expect(children.map(({ rides }) => rides[1]!.stopOrder)).toEqual([1, 2, 3]);
  });
});

describe('an id with another name', () => {
  const named = (names: string[]) => names.map((name, id) => child(id + 1, { name }));
  const suspects = (before: string[], after: string[]) =>
    report(named(before), named(after)).renames.map(({ studentId }) => studentId);

  it.each([
    ['Jhon Smith', 'John Smith'],
    ['Kavia Ramann', 'Kavya Raman'],
    ['ZOE OBRIEN', 'Zoë O’Brien'],
    ['Lena Hart', 'Lena Fox'],
    ['Hart, Lena', 'Lena Hart-Fox'],
    ['Hart, Lena', 'Fox, Lena'],
    ['Hart Lena', 'Lena Hart'],
    ['Sam Lee', 'Samuel J. Lee'],
    ['Mary Ann Cox', 'Maryann Cox'],
    ['Micha³ Bak', 'Michał Bak'],
  ])('is the same child from %s to %s', (from, to) => {
    const stored = store(named(['Anyone']));
    stored.children[0]!.name = from;
    expect(compareRosters(stored, checkRoster(named([to]))).renames).toEqual([]);
  });

  it.each([
    ['Lena Hart', 'Omar Aziz'],
    ['Lena Hart', 'Peter Hart'],
    ['Hart, Lena', 'Hart, Peter'],
    ['Tom Hart', 'Tim Hart'],
    ['Lena Hart', 'Lina Fox'],
    ['王小明', '王小红'],
    ['王 伟', '王 芳'],
    ['A. Kumar', 'A. Pillai'],
    ['Mohammed Ali Khan', 'Mohammed Yusuf Patel'],
  ])('is another child from %s to %s', (from, to) => {
    expect(suspects([from], [to])).toEqual(['1']);
  });

  it('is another child when the name has passed to or from another id, however alike', () => {
    expect(suspects(['Sam Lee', 'Sam Fox'], ['Sam Fox', 'Sam Lee'])).toEqual(['1', '2']);
    expect(suspects(['Sam Lee'], ['Sam Fox', 'Sam Lee'])).toEqual(['1']);
    expect(suspects(['Sam Lee', 'Sam Fox'], ['Sam Fox'])).toEqual(['1']);
  });

  it('is another child when much of the school has a new surname at once', () => {
    const family = (names: string) => names.split(' ').map((name) => `Nguyen ${name}`);
    expect(suspects(family('An Binh Chi Dung'), family('Hoa Khoa Linh Minh'))).toHaveLength(4);
  });

  it.each([
    ['ZOE OBRIEN', 'Zoë O’Brien', 0],
    ['Hart, Lena', 'Lena Hart', 0],
    ['Christopher Jhonson', 'Christopher Johnson', 0],
    ['Katherine Mansfield', 'Katharine Mansfield', 0],
    ['Daniel Rodriguez', 'Daniela Rodriguez', 1],
    ['Maria Fernandez', 'Mario Fernandez', 1],
    ['Lena Hart', 'Lena Fox', 1],
    ['Sam Lee', 'Samuel Lee', 1],
    ['김가온', '김다온', 1],
  ])('in a file, from %s to %s, raises %i question', (from, to, count) => {
    expect(
      compareRosters(store(named([from])), checkRoster(named([to])), true).renames,
    ).toHaveLength(count);
  });

  it('is another child when it was a leaver’s', () => {
    const stored = store(named(['Lena Hart']));
    stored.children[0]!.active = false;
    expect(compareRosters(stored, checkRoster(named(['Omar Aziz']))).renames).toHaveLength(1);
  });
});
