import { MAX_CAPACITY, type ImportAnswers, type ImportSetup } from '@school-transport/types';
import {
  BUS_FIELDS,
  busKey,
  isAsMorning,
  isFormulaError,
  NO_RIDE,
  readBus,
  twoBusesIn,
  type BusCell,
} from './cells';
import { choicesOf, examplesOf, type Interview } from './interview';
import type { TextRow } from './rows';
import { counted, groupByText } from './text';

/** "R101", "Route A", "B" or a number plate. */
const CODE =
  /^([a-z]{1,3}-?\d{1,4}[a-z]?|(route|coach|van) \w{1,4}|[a-m]|[a-z]{2}[ -]?\d\d[ -]?[a-z]{1,3}[ -]?\d*)$/i;

/** One way of writing a bus, and the cells that have it. */
interface Name extends BusCell {
  text: string;
  uses: { row: TextRow; field: (typeof BUS_FIELDS)[number] }[];
}

/** The names that these answers call buses. */
export function busesAnswered(answers: ImportAnswers = {}): string[] {
  const ids = Object.keys(answers).filter((id) => id.startsWith('bus:') && answers[id] === 'bus');
  return ids.map((id) => id.slice('bus:'.length));
}

function namesIn(rows: readonly TextRow[], known: ReadonlySet<string>): Name[] {
  const cells = BUS_FIELDS.flatMap((field) =>
    rows.filter((row) => row[field]).map((row) => ({ row, field })),
  );
  const groups = groupByText(cells, ({ row, field }) => row[field] ?? '');
  return groups.map(([text, uses]) => ({ ...readBus(text, known), text, uses }));
}

/** Asks about each name in a bus column that is neither the school's bus nor a plain number. */
export function readBuses(
  rows: readonly TextRow[],
  setup: ImportSetup,
  interview: Interview,
): void {
  const known = new Set(setup.buses.map(busKey));
  const names = namesIn(rows, known);
  const named = new Set([...known, ...names.map(({ number }) => busKey(number))]);
  for (const name of names) {
    const { text, kind, number, uses } = name;
    const id = `bus:${busKey(number).slice(0, 200).replaceAll('=', '-')}`;
    const isHome = uses.every(({ field }) => field === 'pm_bus');
    if (isHome && (kind === 'some' || isAsMorning(text))) continue;
    const haveStops = uses.every(({ row, field }) => (field === 'pm_bus' ? row.pm_stop : row.stop));
    const isOpen = kind === 'name' || (kind === 'seldom' && (text !== '0' || haveStops));
    const isChanged = interview.given[id] ?? (kind !== 'bus' && interview.said(id));
    // The server refuses these, with the roster's other faults.
    if (kind === 'name' && (isFormulaError(text) || twoBusesIn(text, named))) continue;
    if (!isOpen && !isChanged) continue;
    const likely = kind === 'name' ? CODE.test(number) && 'bus' : !haveStops && 'none';
    const children = uses.filter(({ row }) => row.name).map(({ row }) => row);
    const answer = interview.ask({
      id,
      text: `"${text}" is in a bus column, for ${counted(new Set(children).size, 'child', 'children')}. Is it a bus?`,
      examples: examplesOf(children, (row) => row.name ?? ''),
      choices: choicesOf({ bus: 'Yes, it is a bus', none: 'No, it means no ride' }),
      suggestion: likely || undefined,
    });
    name.kind = answer === 'bus' ? 'bus' : 'none';
  }
  for (const { kind, uses } of names) {
    if (kind === 'none' || kind === 'seldom')
      for (const { row, field } of uses) row[field] = NO_RIDE;
  }
  askForSeats(names, setup, interview);
}

function askForSeats(names: readonly Name[], setup: ImportSetup, interview: Interview): void {
  const buses = names.filter(({ kind }) => kind === 'bus');
  // A row's seats are those of its first bus.
  const seated = buses.filter(({ uses }) =>
    uses.some(({ row, field }) => row.capacity && (field !== 'pm_bus' || !hasMorning(row))),
  );
  const numbers = [...setup.buses, ...setup.formerBuses, ...seated.map(({ number }) => number)];
  const sized = new Set(numbers.map(busKey));
  const unsized = buses.filter(({ number }) => !sized.has(busKey(number)));
  if (unsized.length === 0 && !interview.given.capacity) return;
  interview.ask({
    id: 'capacity',
    text: 'The file gives no capacity for a new bus. How many seats has each?',
    examples: examplesOf(unsized, ({ number }) => `Bus ${number}`),
    choices: [],
    range: { min: 1, max: MAX_CAPACITY },
  });
}

function hasMorning(row: TextRow): boolean {
  return (row.am_bus ?? row.bus ?? NO_RIDE) !== NO_RIDE;
}
