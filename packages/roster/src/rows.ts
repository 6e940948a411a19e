import {
  ALL_ROSTER_FIELDS,
  MAX_CELL_LENGTH,
  type RosterField,
  type RosterPlace,
} from '@school-transport/types';
import { memoize } from 'es-toolkit';
import { isDitto, isNothing, isTotal, LEFT_OUT, readBus } from './cells';
import type { Column } from './columns';
import { JOINED_BY, type ColumnField } from './fields';
import { choicesOf, examplesOf, Refusal, rowText, type Interview } from './interview';
import { namedBy, namesChildren, type Part } from './sheets';
import { fromSpreadsheetCell } from './spreadsheet-cell';
import { counted, hasDigit, idOf, keyOf, tidy } from './text';
import type { TableRow } from './types';

/** What a workbook's cell holds in place of a formula's value that was never saved. */
export const UNCALCULATED = '#UNSAVED!';

export type TextRow = RosterPlace & Partial<Record<RosterField, string>>;

/** A row in the roster's own columns, beside the file's. */
export interface Entry {
  row: TextRow;
  cells: string[];
}

const MADE_OF: Partial<Record<RosterField, ColumnField[]>> = {
  class: ['class', 'section'],
  status: [],
};
/** There "Do" is a name, and "same" is the morning's. */
const NO_DITTO_WORDS: readonly unknown[] = ['name', 'first_name', 'last_name', 'pm_bus', 'pm_stop'];
const TWO_NAMES = /^[\p{L}\p{M} .,'’-]+(&|;| and | [+/] )[\p{L}\p{M} .,'’&;-]+$/iu;
const TWO_IDS = /\d( ?[&+;] ?| and |, | \/ )\w*\d/i;

/** The columns that each of the roster's fields is read from. */
export function sourcesOf(columns: readonly Column[]): Map<RosterField, Column[]> {
  const of = (...fields: ColumnField[]): Column[] =>
    fields.flatMap((wanted) => columns.filter(({ field }) => field === wanted));
  const isSplit = of('first_name').length > 0 && of('last_name').length > 0;
  const partsOf = (field: RosterField): ColumnField[] =>
    field === 'name' && isSplit
      ? ['first_name', 'middle_name', 'last_name']
      : (MADE_OF[field] ?? [field]);
  const sources = ALL_ROSTER_FIELDS.map((field) => [field, of(...partsOf(field))] as const);
  return new Map(sources.filter(([, found]) => found.length > 0));
}

/** Asks once about all the rows that are hidden, or all that have text struck through. */
function leavesOut(kind: 'hidden' | 'struck', rows: TableRow[], interview: Interview): boolean {
  if (rows.length === 0) return false;
  const what = kind === 'hidden' ? 'Hidden or filtered out' : 'With text struck through';
  const answer = interview.ask({
    id: kind,
    text: `${what}: ${counted(rows.length, 'row')}. Does what is ${kind} still count?`,
    examples: examplesOf(rows, (row) => `Line ${row.line}: ${rowText(row)}`),
    choices: choicesOf({ skip: 'No, leave it out', read: 'Yes, read it like the rest' }),
    // A filter is often only left on.
    suggestion: kind === 'struck' ? 'skip' : undefined,
  });
  return answer === 'skip';
}

function askAboutLabel(label: string, under: TableRow[], interview: Interview): string | undefined {
  const isBus = keyOf(label).startsWith('bus') && readBus(label, new Set()).kind === 'bus';
  return interview.ask({
    id: `label:${idOf(label)}`,
    text: `"${label}" stands alone on its line. What does it say of the children under it?`,
    examples: examplesOf(under, rowText),
    choices: choicesOf({
      ignore: 'Nothing: read them as usual',
      skip: 'They do not ride: leave them out',
      bus: 'It is their bus',
      stop: 'It is their stop',
    }),
    suggestion: isBus ? 'bus' : undefined,
  });
}

/** Replaces each ditto mark with the last value in its column. Any that is left is refused later. */
function dittoReader(columns: readonly Column[]): (cells: string[]) => void {
  const watched = columns
    .filter(({ field }) => field !== 'ignore' && field !== 'student_id')
    .map(({ place, field }) => ({
      place,
      above: '',
      isMark: memoize((text: string) => isDitto(text, !NO_DITTO_WORDS.includes(field))),
    }));
  return (cells) => {
    for (const column of watched) {
      const text = cells[column.place] ?? '';
      if (text && column.isMark(text)) cells[column.place] = column.above || text;
      else column.above = text;
    }
  };
}

/** Why a row cannot be read as one child under the header. */
function faultOf({ row, cells }: Entry, part: Part, second: Column[]): string | undefined {
  const width = part.headings.length;
  if (!part.sheet.name && cells.length > width && cells.slice(width).some(Boolean)) {
    return `This has ${cells.length} cells under a header of ${width}. Put quotation marks around a value that holds the separator.`;
  }
  const filled = second.filter(({ place }) => cells[place] && !isNothing(cells[place]));
  const titles = filled.map(({ title }) => `"${title}"`).join(', ');
  if (filled[0]?.field === 'second_bus') {
    return `This ride has a second bus, under ${titles}. A ride has one bus: keep the one that this register is for, and ignore the other columns.`;
  }
  if (titles) return `This row has a second child, under ${titles}. Give each child a row.`;
  const start = (text = ''): string => text.slice(0, MAX_CELL_LENGTH);
  const isTwo = TWO_NAMES.test(start(row.name)) || TWO_IDS.test(start(row.student_id));
  return isTwo ? 'This row names two children. Give each child a row.' : undefined;
}

/** A sheet's rows in the roster's own columns, without its labels and repeated headers. */
export function readRows(part: Part, columns: Column[], interview: Interview): Entry[] {
  const { body, top, label: sheet } = part;
  const sources = [...sourcesOf(columns)];
  const used = columns.filter(({ field }) => field !== 'ignore');
  const second = used.filter(({ field }) => field?.startsWith('second_'));
  const filters = used.filter(({ only }) => only !== undefined);
  const busPlace = used.find(({ field }) => field === 'bus')?.place;
  const isStruck = ({ cells, unstruck }: TableRow): boolean =>
    unstruck !== undefined && used.some(({ place }) => unstruck[place] !== cells[place]);
  const skipsHidden = leavesOut(
    'hidden',
    body.filter(({ hidden }) => hidden),
    interview,
  );
  const skipsStruck = leavesOut('struck', body.filter(isStruck), interview);
  const readDittos = dittoReader(columns);
  const keyFor = memoize(keyOf);
  const above = new Set(top.map((row) => keyOf(rowText(row))));

  const textIn = (text = ''): string => (text === 'NULL' ? '' : fromSpreadsheetCell(tidy(text)));
  const rowOf = (cells: string[], line: number): TextRow => {
    const row: TextRow = sheet ? { line, sheet } : { line };
    for (const [field, [first, ...more]] of sources) {
      let text = cells[first?.place ?? -1];
      if (first && more.length > 0) {
        const parts = [first, ...more].map(({ place }) => cells[place] ?? '');
        // "Na" is a name.
        const isPart = (part: string): boolean =>
          part !== '' && (part === 'Na' || !isNothing(part));
        text = parts.filter(isPart).join(JOINED_BY[field] ?? ' ');
      }
      if (text) row[field] = text;
    }
    return row;
  };

  const entries: Entry[] = [];
  let under: Partial<Record<string, string>> = {};
  const lastTitle = top.findLast(({ cells }) => cells.filter(Boolean).length === 1);
  const hasBus = part.bus ?? sources.some(([field]) => field.endsWith('bus'));
  const rows = lastTitle && !hasBus ? [lastTitle, ...body] : body;
  rows.forEach((source, index) => {
    const { line, hidden, unstruck } = source;
    const whole = source.cells.map(textIn);
    const cells = skipsStruck && unstruck ? unstruck.map(textIn) : whole;
    const fault = (message: string): void =>
      interview.fault({ line, sheet, column: null, message });
    let row = rowOf(whole, line);
    const isChild = hasDigit(row.student_id ?? '') && row.name !== undefined;
    if (!isChild && source !== lastTitle && above.has(keyOf(rowText(source)))) return;
    if (isTotal(row.student_id ?? '', row.name ?? '', whole)) {
      return void entries.push({ row: { ...row, status: 'total' }, cells });
    }
    if (!isChild) {
      const [label, ...more] = whole.filter(Boolean);
      if (!label) return;
      if (more.length === 0 && label.split(/[,;\t|]/).length >= Math.max(used.length, 3)) {
        return fault('This whole row is in one cell. Split it into columns, as the header is.');
      }
      const next = rows
        .slice(index + 1, index + 4)
        .filter((row) => row.cells.filter(Boolean).length > 1);
      const isEmptyBus = label === row.bus && next.every(({ cells }) => cells[busPlace ?? -1]);
      if (more.length === 0 && !(isEmptyBus && readBus(label, new Set()).kind === 'bus')) {
        const answer = next.length > 0 ? askAboutLabel(label, next, interview) : undefined;
        if (answer)
          under = {
            bus: answer === 'bus' || answer === 'skip' ? undefined : under.bus,
            [answer]: label,
          };
        return;
      }
      const named = namedBy(whole, interview);
      if (namesChildren(named)) {
        return fault(
          'This is a second header, with other columns. Give both lists the same columns.',
        );
      }
    }
    if (used.some(({ place }) => cells[place] === UNCALCULATED)) {
      throw new Refusal(
        `The workbook's formulas have no saved values, as on line ${line}. Open it in a spreadsheet program, save it, and import it again.`,
      );
    }
    readDittos(cells);
    const { student_id, name } = row;
    row = rowOf(cells, line);
    const entry = { row, cells };
    const isGone = cells !== whole && ((student_id && !row.student_id) || (name && !row.name));
    const isOther = filters.some(({ place, only }) => keyFor(cells[place] ?? '') !== only);
    if (isGone || isOther || under.skip || (hidden && skipsHidden)) {
      Object.assign(row, { student_id, name, status: LEFT_OUT });
    }
    if (student_id ?? name) {
      const bus =
        under.bus ?? (hasBus === part.bus && busPlace === undefined ? part.bus : undefined);
      if (bus && !row.am_bus && !row.pm_bus) row.bus ??= bus;
      if (under.stop) row.stop ??= under.stop;
      if (part.direction) row.direction ??= part.direction;
    }
    const message = row.status ? undefined : faultOf(entry, part, second);
    if (message) fault(message);
    entries.push(entry);
  });
  return entries;
}
