import type { RosterRow } from '@school-transport/types';
import { seemsNoBus } from '../../../modules/office/rules/cells';
import { nameOfPlace } from '../../../modules/office/rules/findings';

/** Printed lists often name a bus or a stop only on the first row of its group. */

const FILLABLE = ['bus', 'stop'] as const;
export type Fillable = (typeof FILLABLE)[number];

/** The cells that are filled together. Any one of them names the group. */
const CELLS = { bus: ['bus', 'am_bus', 'pm_bus'], stop: ['stop'] } as const;

export function parseFillDown(choice: string): Fillable[] {
  const names = choice.split(',').map((name) => name.trim().toLowerCase());
  const fields = FILLABLE.filter((field) => names.includes(field));
  if (fields.length === names.length || choice === 'none') return fields;
  throw new Error('--fill-down takes bus, stop, bus,stop or none.');
}

function valueOf(row: RosterRow, field: Fillable): string {
  return String(field === 'bus' ? row.bus || row.am_bus || row.pm_bus || '' : row.stop || '');
}

/** Not a title or a total, which fill only one of the two. */
function isChild({ student_id, name, status }: RosterRow): boolean {
  return Boolean(student_id && name && !status) && !/^total/i.test(String(student_id));
}

interface Group {
  value: string;
  /** How many rows in a run name it. */
  named: number;
  /** The children below them who name nothing. */
  blanks: RosterRow[];
}

function groupsOf(rows: readonly RosterRow[], field: Fillable): Group[] {
  const groups: Group[] = [];
  let bus = '';
  for (const row of rows) {
    const [value, group] = [valueOf(row, field), groups.at(-1)];
    bus = valueOf(row, 'bus') || bus;
    const key = field === 'bus' ? value : `${bus}\n${value}`;
    if (!value) {
      const hasOwnPlace = field === 'stop' && (row.stop_order || row.pm_stop_order);
      if (isChild(row) && !hasOwnPlace) group?.blanks.push(row);
    } else if (group?.value === key && group.blanks.length === 0) group.named += 1;
    else groups.push({ value: key, named: 1, blanks: [] });
  }
  return groups;
}

/**
 * The first child whose empty cell could mean "as above". That is so where the list is sorted by
 * the field and mostly leaves it out after naming it, and under a bus that is named only once.
 */
function firstInDoubt(rows: readonly RosterRow[], field: Fillable): RosterRow | undefined {
  const groups = groupsOf(rows, field);
  const timesNamed = new Map<string, number>();
  for (const { value, named } of groups)
    timesNamed.set(value, (timesNamed.get(value) ?? 0) + named);
  const led = groups.filter(({ named, blanks }) => named === 1 && blanks.length > 0);
  const blanks = led.flatMap((group) => group.blanks);
  const runs = groups.filter(({ value }, index) => value !== groups[index - 1]?.value);
  const isSorted = runs.length === timesNamed.size;
  const repeats = groups.reduce((sum, { named }) => sum + named - 1, 0);
  const isUsual = isSorted && blanks.length > repeats;
  if (field === 'stop') return isUsual && led.length > 1 ? blanks[0] : undefined;
  if (isUsual && blanks.length > 1) return blanks[0];
  const lone = led.filter(({ value }) => timesNamed.get(value) === 1);
  const withStop = lone.flatMap((group) => group.blanks).find(({ stop }) => stop);
  return withStop ?? lone.find((group) => isSorted && group.blanks.length > 1)?.blanks[0];
}

/** Stops where an empty cell could mean "as above" as well as "none". */
export function refuseGroups(rows: readonly RosterRow[]): void {
  const withoutBus = firstInDoubt(rows, 'bus');
  const riders = withoutBus
    ? rows
    : rows.filter((row) => row.stop || !seemsNoBus(valueOf(row, 'bus')));
  const isStopGrouped = withoutBus ? !withoutBus.stop && rows.some(({ stop }) => stop) : false;
  const withoutStop = firstInDoubt(riders, 'stop');
  const row = withoutBus ?? withoutStop;
  if (!row) return;
  const fields = [withoutBus && 'bus', (withoutStop || isStopGrouped) && 'stop'].filter(Boolean);
  throw new Error(
    [
      `The ${fields.join(' and ')} may be written only on the first row of each group: ${row.name}, on ${nameOfPlace({ line: row.line ?? 0, sheet: row.sheet })}, has none.`,
      `If an empty cell means the one above, add --fill-down ${fields.join()}.`,
      `If those children really have no ${fields[0]}, add --fill-down none.`,
    ].join('\n  '),
  );
}

/** Gives each child with an empty cell the value above it. A stop is not carried to another bus. */
export function fillDown(rows: readonly RosterRow[], fields: readonly Fillable[]): void {
  let above: Partial<Record<Fillable, RosterRow>> = {};
  for (const row of rows) {
    const bus = valueOf(row, 'bus');
    if (bus && above.bus && bus !== valueOf(above.bus, 'bus')) above = {};
    for (const field of FILLABLE) {
      const source = above[field];
      if (valueOf(row, field)) above[field] = row;
      else if (source && isChild(row) && fields.includes(field)) {
        for (const cell of CELLS[field]) row[cell] = source[cell];
      }
    }
  }
}
