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
const LIKE_A_BUS =
  /^([a-z]{1,3}-?\d{1,4}[a-z]?|(route|coach|van) \w{1,4}|[a-m]|[a-z]{2}[ -]?\d\d[ -]?[a-z]{1,3}[ -]?\d*)$/i;

/** One way of writing a bus, and the cells that have it. */
interface BusName extends BusCell {
  text: string;
  uses: { row: TextRow; field: (typeof BUS_FIELDS)[number] }[];
}

/** The names that the office has confirmed to be buses. */
export function busesAnswered(answers: ImportAnswers = {}): string[] {
  const ids = Object.keys(answers).filter((id) => id.startsWith('bus:') && answers[id] === 'bus');
  return ids.map((id) => id.slice('bus:'.length));
}

function namesIn(rows: readonly TextRow[], known: ReadonlySet<string>): BusName[] {
  const cells = BUS_FIELDS.flatMap((field) =>
    rows.filter((row) => row[field]).map((row) => ({ row, field })),
  );
  const groups = groupByText(cells, ({ row, field }) => row[field] ?? '');
  return groups.map(([text, uses]) => ({ ...readBus(text, known), text, uses }));
}

/** Whether the name is a bus, by the school's answer where the word lists cannot tell. */
function kindOf(name: BusName, named: ReadonlySet<string>, interview: Interview): BusCell['kind'] {
  const { text, kind, number, uses } = name;
  const isOnlyHome = uses.every(({ field }) => field === 'pm_bus');
  if (isOnlyHome && (kind === 'unnamed' || isAsMorning(text))) return kind;
  // The server refuses these, along with the roster's other faults.
  if (kind === 'unknown' && (isFormulaError(text) || twoBusesIn(text, named))) return kind;

  const id = `bus:${busKey(number).slice(0, 200).replaceAll('=', '-')}`;
  const haveStops = uses.every(({ row, field }) => (field === 'pm_bus' ? row.pm_stop : row.stop));
  const isUnclear = kind === 'unknown' || (kind === 'probably_none' && (text !== '0' || haveStops));
  const isOverruled = interview.given[id] ?? (kind !== 'bus' && interview.said(id));
  if (!isUnclear && !isOverruled) return kind;

  const likely = kind === 'unknown' ? LIKE_A_BUS.test(number) && 'bus' : !haveStops && 'none';
  const children = new Set(uses.map(({ row }) => row).filter((row) => row.name));
  const answer = interview.ask({
    id,
    text: `"${text}" is in a bus column, for ${counted(children.size, 'child', 'children')}. Is it a bus?`,
    examples: examplesOf(children, (row) => row.name ?? ''),
    choices: choicesOf({ bus: 'Yes, it is a bus', none: 'No, it means no ride' }),
    suggestion: likely || undefined,
  });
  return answer === 'bus' ? 'bus' : 'none';
}

/** Asks about unclear names in the bus columns, and for the seats of new buses. */
export function readBuses(
  rows: readonly TextRow[],
  setup: ImportSetup,
  interview: Interview,
): void {
  const known = new Set(setup.buses.map(busKey));
  const names = namesIn(rows, known);
  const named = new Set([...known, ...names.map(({ number }) => busKey(number))]);
  const buses: BusName[] = [];
  for (const name of names) {
    const kind = kindOf(name, named, interview);
    if (kind === 'bus') buses.push(name);
    if (kind !== 'none' && kind !== 'probably_none') continue;
    for (const { row, field } of name.uses) row[field] = NO_RIDE;
  }
  askForSeats(buses, setup, interview);
}

function askForSeats(buses: readonly BusName[], setup: ImportSetup, interview: Interview): void {
  // A row's capacity is its morning bus's. It is the bus home's only if the row has no other.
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
