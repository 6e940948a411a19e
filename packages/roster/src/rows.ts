import {
  ALL_ROSTER_FIELDS,
  MAX_CELL_LENGTH,
  type RosterField,
  type RosterPlace,
} from '@school-transport/types';
import { memoize } from 'es-toolkit';
import { isDitto, isNothing, isTotal, LEFT_OUT } from './cells';
import type { Column } from './columns';
import { JOINED_BY, type ColumnField } from './fields';
import { choicesOf, examplesOf, FileRefusal, rowText, type Interview } from './interview';
import { isEmptyBus, sectionUnder, type Section } from './labels';
import { fieldsNamedBy, headsChildren, widthOf, type RosterSheet } from './sheets';
import { fromSpreadsheetCell } from './spreadsheet-cell';
import { counted, hasDigit, keyOf, tidy } from './text';
import type { TableRow } from './types';

/** What a workbook's cell holds in place of a formula's value that was never saved. */
export const UNCALCULATED = '#UNSAVED!';

export type TextRow = RosterPlace & Partial<Record<RosterField, string>>;

/** A row in the roster's own columns, and the file's cells that it was made from. */
export interface SourcedRow {
  row: TextRow;
  cells: string[];
}

type Sources = Map<RosterField, Column[]>;

export const busOf = (row: TextRow): string | undefined => row.bus ?? row.am_bus ?? row.pm_bus;

const IN_ONE_CELL = 'This whole row is in one cell. Split it into columns, as the header is.';
const SECOND_HEADER = 'This is a second header. Give both lists the same columns.';
const MADE_OF: Partial<Record<RosterField, ColumnField[]>> = {
  class: ['class', 'section'],
  // `applyYesNoColumn` sets it.
  status: [],
};
/** In these columns "Do" is a name, and "same" means the same as the morning. */
const NO_DITTO_WORDS: readonly unknown[] = ['name', 'first_name', 'last_name', 'pm_bus', 'pm_stop'];
const TWO_NAMES = /^[\p{L}\p{M} .,'’-]+(&|;| and | [+/] )[\p{L}\p{M} .,'’&;-]+$/iu;
const TWO_IDS = /\d( ?[&+;] ?| and |, | \/ )\w*\d/i;

/** The columns that each of the roster's fields is read from. */
export function sourcesOf(columns: readonly Column[]): Sources {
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
function faultOf(
  { row, cells }: SourcedRow,
  part: RosterSheet,
  second: Column[],
): string | undefined {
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

function textIn(text = ''): string {
  return text === 'NULL' ? '' : fromSpreadsheetCell(tidy(text));
}

/** False for a filler such as "-" or "N/A", though "Na" is a name. */
const isFilled = (text: string): boolean => text === 'Na' || (text !== '' && !isNothing(text));

function rowOf(cells: string[], sources: Sources, row: TextRow): TextRow {
  for (const [field, columns] of sources) {
    const texts = columns.map(({ place }) => cells[place] ?? '');
    const text = texts.length > 1 ? texts.filter(isFilled).join(JOINED_BY[field] ?? ' ') : texts[0];
    if (text) row[field] = text;
  }
  return row;
}

/** A sheet's rows in the roster's own columns, without its labels and repeated headers. */
export function readRows(part: RosterSheet, columns: Column[], interview: Interview): SourcedRow[] {
  const { body, top, label: sheet } = part;
  const sources = sourcesOf(columns);
  const used = columns.filter(({ field }) => field !== 'ignore');
  const second = used.filter(({ field }) => field?.startsWith('second_'));
  const filters = used.filter(({ only }) => only !== undefined);
  const isStruck = ({ cells, unstruck }: TableRow): boolean =>
    unstruck !== undefined && used.some(({ place }) => unstruck[place] !== cells[place]);
  const hiddenRows = body.filter(({ hidden }) => hidden);
  const skipsHidden = leavesOut('hidden', hiddenRows, interview);
  const skipsStruck = leavesOut('struck', body.filter(isStruck), interview);
  const [readDittos, keyFor] = [dittoReader(columns), memoize(keyOf)];
  const headerRows = new Set(top.map((row) => keyOf(rowText(row))));
  const busPlace = sources.get('bus')?.[0]?.place ?? -1;
  const hasBusColumn = sources.has('bus') || sources.has('am_bus');
  // If nothing else names the bus, a title above the header may, so it is read as a label.
  const title = hasBusColumn || part.bus ? undefined : top.findLast((row) => widthOf(row) === 1);
  let section: Section = {};

  return (title ? [title, ...body] : body).flatMap((source, index, rows): SourcedRow | [] => {
    const { line, hidden, unstruck } = source;
    const fault = (message: string): [] => {
      interview.fault({ line, sheet, column: null, message });
      return [];
    };
    const whole = source.cells.map(textIn);
    const { student_id, name } = rowOf(whole, sources, { line });
    const isChild = hasDigit(student_id ?? '') && name !== undefined;
    if (!isChild && source !== title && headerRows.has(keyOf(rowText(source)))) return [];
    if (isTotal(student_id ?? '', name ?? '', whole)) {
      return { row: { line, sheet, student_id, name, status: 'total' }, cells: whole };
    }
    const [label, other] = isChild ? [] : whole.filter(Boolean);
    if (label && !other) {
      if (label.split(/[,;\t|]/).length >= Math.max(used.length, 3)) return fault(IN_ONE_CELL);
      const next = rows.slice(index + 1, index + 4);
      if (label !== whole[busPlace] || !isEmptyBus(label, next, busPlace)) {
        section = sectionUnder(label, next, section, interview);
        return [];
      }
    }
    if (other && headsChildren(fieldsNamedBy(whole, interview))) return fault(SECOND_HEADER);

    const cells = skipsStruck && unstruck ? unstruck.map(textIn) : whole;
    if (used.some(({ place }) => cells[place] === UNCALCULATED)) {
      throw new FileRefusal(
        `The workbook's formulas have no saved values, as on line ${line}. Open it in a spreadsheet program, save it, and import it again.`,
      );
    }
    readDittos(cells);
    const row = rowOf(cells, sources, { line, sheet });
    const isStruckOut = (student_id && !row.student_id) || (name && !row.name);
    const isFilteredOut = filters.some(({ place, only }) => keyFor(cells[place] ?? '') !== only);
    if (isStruckOut || isFilteredOut || section.skip || (hidden && skipsHidden)) {
      return { row: { ...row, student_id, name, status: LEFT_OUT }, cells };
    }
    if (student_id ?? name) {
      if (!row.am_bus) row.bus ??= section.bus ?? (hasBusColumn ? undefined : part.bus);
      row.stop ??= section.stop;
      row.direction ??= part.direction;
    }
    const message = faultOf({ row, cells }, part, second);
    return message ? fault(message) : { row, cells };
  });
}
