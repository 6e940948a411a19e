import {
  ALL_ROSTER_FIELDS,
  type RosterField,
  type RosterProblem,
  type RosterRow,
} from '@school-transport/types';
import { NO_RIDE, seemsNoBus, tidy } from '../../../modules/office/rules/cells';
import * as words from '../../../modules/office/rules/words';
import { fromSpreadsheetCell } from '@school-transport/roster';
import type { ColumnMap } from './column-map';
import type { Columns } from './columns';
import { fieldsNamedBy } from './header';
import { headingKey, type FileField } from './headings';
import type { RosterSheet } from './sheets';
import { isNo, isYes, Standing } from './standing';
import { DELIMITERS } from './table';

const ANY_DELIMITER = new RegExp(`[${DELIMITERS.join('')}]`);
const SECOND_HEADER_SCORE = 4;
/** There "Do" is a name, and "same" is the morning's. */
const NO_DITTO_WORDS: readonly FileField[] = ['name', 'pm_bus', 'pm_stop'];

/** How an export shows that a child has no middle name, or a class no section. */
const NO_PART = /^([-–—_.]*|N\/A)$/;
const RIDE_COLUMNS = [
  ['rides_to_school', 'am_bus'],
  ['rides_home', 'pm_bus'],
] as const;

function textIn(cell = ''): string {
  return cell === 'NULL' ? '' : fromSpreadsheetCell(tidy(cell));
}

export function textOf(cells: readonly string[], columns: Columns, field: FileField): string {
  const places = columns[field];
  if (places.length < 2) return places.length === 0 ? '' : textIn(cells[places[0] ?? -1]);
  return places
    .map((place) => textIn(cells[place]))
    .filter((part) => !NO_PART.test(part))
    .join(field === 'class' ? '-' : ' ');
}

/** Replaces each ditto mark with the last value in its column. */
function dittoReader(columns: Columns): (cells: string[]) => void {
  const { student_id: _, ...repeatable } = columns;
  const watched = Object.entries(repeatable).flatMap(([field, places]) =>
    places.map((place) => ({ place, takesWords: !NO_DITTO_WORDS.includes(field as FileField) })),
  );
  const above: (string | undefined)[] = [];
  return (cells) => {
    for (const { place, takesWords } of watched) {
      const text = cells[place]?.trim() ?? '';
      const isDitto = words.DITTO_MARK.test(text) || (takesWords && words.DITTO_WORD.test(text));
      if (isDitto) cells[place] = above[place] ?? text;
      // Under an empty cell it could mean either, so it is left for the roster's rules to refuse.
      else if (text) above[place] = text;
      else if (cells.filter(Boolean).length > 1) above[place] = undefined;
    }
  };
}

/** Why a row's cells are not under their headings. Read as it is, it would lose or spoil a child. */
function misfit(cells: string[], { header, name }: RosterSheet): string | undefined {
  const width = header.cells.length;
  if (name === undefined && cells.slice(width).some((cell) => cell.trim())) {
    return `This has ${cells.length} cells under a header of ${width}. Put quotation marks around a value that holds the separator.`;
  }
  const [first, second] = cells.filter(Boolean);
  const headings = header.cells.filter(Boolean).length || width;
  if (first && !second && first.split(ANY_DELIMITER).length >= headings) {
    return 'This whole row is in one cell. Split it into columns, as the header is.';
  }
  return undefined;
}

/** Applies the columns that tick each ride. Where no row says no, a gap beside a tick does. */
function tickReader({ columns, body }: RosterSheet): (row: RosterRow, cells: string[]) => void {
  const ticked = RIDE_COLUMNS.filter(([field]) => columns[field].length > 0).map(([field, bus]) => {
    const hasNo = body.some(({ cells }) => isNo(textOf(cells, columns, field)));
    return { field, bus, hasNo };
  });
  return (row, cells) => {
    if (!row.name || !(row.bus || row.am_bus || row.pm_bus)) return;
    const hasTick = ticked.some(({ field }) => isYes(textOf(cells, columns, field)));
    for (const { field, bus, hasNo } of ticked) {
      const text = textOf(cells, columns, field);
      if (isNo(text) || (hasTick && (text ? !isYes(text) : !hasNo))) row[bus] = NO_RIDE;
    }
  };
}

/** Applies the columns that say how a child travels. Answers with a contradiction, if there is one. */
function applyTravel(row: RosterRow, cell: (field: FileField) => string): string | undefined {
  if (isYes(cell('walks_to_school'))) row.am_bus = NO_RIDE;
  if (isYes(cell('walks_home'))) row.pm_bus = NO_RIDE;
  const mode = cell('mode');
  if (/only|one.?way/i.test(mode) && words.directionOf(mode)) {
    row.direction ??= mode;
    return undefined;
  }
  const isOtherWay = words.OTHER_TRANSPORT.test(mode) && words.directionOf(mode) !== 'both';
  if (!isOtherWay && !/^(no?|false)$/i.test(mode)) return undefined;
  const bus = String(row.bus || row.am_bus || '');
  if (!bus) row.am_bus = NO_RIDE;
  if (seemsNoBus(bus) || words.OTHER_TRANSPORT.test(bus)) return undefined;
  return `This child has the bus ${bus}, but their way of travel is "${mode}". Correct one, or use --map mode= to go by the bus alone.`;
}

/** A sheet's rows in the roster's own columns. Faults in its layout go to `report`. */
export function readRows(
  sheet: RosterSheet,
  map: ColumnMap,
  report: (problem: RosterProblem) => void,
): RosterRow[] {
  const { header, columns, body, implied } = sheet;
  const fields = ALL_ROSTER_FIELDS.filter((field) => field !== 'status' && columns[field].length);
  const isHeading = (field: RosterField, text: unknown): boolean =>
    headingKey(String(text ?? '')) === headingKey(textOf(header.cells, columns, field));
  const [standing, readDittos, readTicks] = [
    new Standing(),
    dittoReader(columns),
    tickReader(sheet),
  ];
  const namedByHeader = fieldsNamedBy(header.cells, map).size;
  const rows: RosterRow[] = [];
  for (const { line, cells } of body) {
    const cell = (field: FileField): string => textOf(cells, columns, field);
    const mayBeHeader = !/\d/.test(cell('student_id')) && !/^\d/.test(cell('capacity'));
    const isWords = mayBeHeader && !cells.some((text) => /^\d+$/.test(text));
    const named = isWords ? fieldsNamedBy(cells, map).size : 0;
    const isRepeat = mayBeHeader && fields.every((field) => isHeading(field, cell(field)));
    if (isRepeat && named <= namedByHeader) continue;
    readDittos(cells);
    const row: RosterRow = { line, sheet: sheet.label };
    for (const field of fields) {
      const text = cell(field);
      if (text) row[field] = text;
    }
    if (row.student_id || row.name) Object.assign(row, implied);
    readTicks(row, cells);
    if (standing.hasLeft(cell)) row.status = 'inactive';
    const message =
      named >= SECOND_HEADER_SCORE
        ? `This is a second header, with other columns than line ${header.line}. Give both lists the same columns.`
        : (misfit(cells, sheet) ?? (row.status ? undefined : applyTravel(row, cell)));
    if (message) report({ line, sheet: sheet.label, column: null, message });
    else rows.push(row);
  }
  standing.refuseCodes(columns.status[0]);
  return rows;
}
