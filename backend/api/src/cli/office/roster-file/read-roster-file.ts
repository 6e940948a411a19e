import {
  MAX_ROSTER_FILE_BYTES,
  MAX_ROSTER_ROWS,
  ROSTER_FIELDS,
  type RosterField,
  type RosterProblem,
  type RosterRow,
} from '@school-transport/types';
import { tidy } from '../../../modules/office/rules/cells';
import { readAtMost } from '../files';
import { fromSpreadsheetCell } from '../spreadsheet-cell';
import { resolveColumns, type Columns } from './columns';
import { findHeader } from './header';
import { fieldNamedBy, headerScore, headingKey, parseColumnMap, type ColumnMap } from './headings';
import { checkSize, DELIMITERS, tooManyRows, type Table, type TableRow } from './table';

export interface ReadOptions {
  /** FIELD=HEADER pairs. */
  map?: string[];
  encoding?: string;
  sheet?: string;
}

/** How a file was understood, for the office to check. */
export interface Reading {
  source: Table['source'];
  /** The heading that each field was read from; empty if the file has none for it. */
  columns: Record<RosterField, string>;
  /** Nothing under these headings is kept. */
  ignored: string[];
  /** A few names that a wrong encoding would spoil. */
  accentedNames: string[];
}

export interface RosterFile {
  reading: Reading;
  rows: RosterRow[];
  /** Faults in the file's layout. Those in its values are for the roster's rules to find. */
  problems: RosterProblem[];
}

const ZIP = Buffer.from('504b0304', 'hex');
const OLD_OR_LOCKED_WORKBOOK = Buffer.from('d0cf11e0', 'hex');
const ANY_DELIMITER = new RegExp(`[${DELIMITERS.join('')}]`);
const NAMES_SHOWN = 5;
const HEADER_SCORE = 2;
const SECOND_HEADER_SCORE = 4;

async function readTable(path: string, map: ColumnMap, options: ReadOptions): Promise<Table> {
  const bytes = await readAtMost(path, MAX_ROSTER_FILE_BYTES + 1);
  checkSize(bytes.length, 'The file');
  const start = bytes.subarray(0, 4);
  if (start.equals(OLD_OR_LOCKED_WORKBOOK)) {
    throw new Error('This workbook is an old XLS or has a password. Save it as plain XLSX or CSV.');
  }
  // Each reader's library takes a while to load, so only the one needed is.
  return start.equals(ZIP)
    ? (await import('./workbook')).readWorkbook(bytes, map, options.sheet)
    : (await import('./text-file')).readTextFile(bytes, map, options.encoding);
}

function fieldsOf(cells: readonly string[], columns: Columns): Record<RosterField, string> {
  const fields = {} as Record<RosterField, string>;
  for (const field of ROSTER_FIELDS) {
    fields[field] = columns[field]
      .map((place) => fromSpreadsheetCell(tidy(cells[place] ?? '')))
      .filter(Boolean)
      .join(field === 'class' ? '-' : ' ');
  }
  return fields;
}

/** Why a row's cells are not under their headings. Read as it is, it would lose or spoil a child. */
function misfit(cells: string[], header: TableRow, source: Table['source']): string | undefined {
  const width = header.cells.length;
  if ('encoding' in source && cells.slice(width).some((cell) => cell.trim())) {
    return `This has ${cells.length} cells under a header of ${width}. Put quotation marks around a value that holds the separator.`;
  }
  const [first, second] = cells.filter(Boolean);
  if (
    first &&
    !second &&
    first.split(ANY_DELIMITER).length >= header.cells.filter(Boolean).length
  ) {
    return 'This whole row is in one cell. Split it into columns, as the header is.';
  }
  return undefined;
}

function readBody(
  { rows: body, source }: Table,
  header: TableRow,
  columns: Columns,
  map: ColumnMap,
): Pick<RosterFile, 'rows' | 'problems'> {
  const rows: RosterRow[] = [];
  const problems: RosterProblem[] = [];
  const keyOf = (cells: string[]): string =>
    headingKey(Object.values(fieldsOf(cells, columns)).join());
  const headerKey = keyOf(header.cells);
  for (const { line, cells } of body) {
    const fields = fieldsOf(cells, columns);
    const mayBeHeader = !/\d/.test(fields.student_id) && !/^\d/.test(fields.capacity);
    if (mayBeHeader && keyOf(cells) === headerKey) continue;
    const isOtherHeader =
      mayBeHeader && cells.some(fieldNamedBy) && headerScore(cells, map) >= SECOND_HEADER_SCORE;
    const message = isOtherHeader
      ? `This is a second header, with other columns than line ${header.line}.`
      : misfit(cells, header, source);
    if (message) problems.push({ line, column: null, message });
    else rows.push({ line, ...fields });
  }
  return { rows, problems };
}

function accentedNamesIn(rows: readonly RosterRow[]): string[] {
  const names = [...rows.map(({ name }) => name), ...rows.map(({ stop }) => stop)].map(String);
  return [...new Set(names.filter((name) => /[^ -~]/.test(name)))].slice(0, NAMES_SHOWN);
}

/** Reads a CSV, TSV or XLSX file into the roster's own columns, leaving all others behind. */
export async function readRosterFile(path: string, options: ReadOptions = {}): Promise<RosterFile> {
  const map = parseColumnMap(options.map ?? []);
  const table = await readTable(path, map, options);
  const { index, score } = findHeader(table.rows, map);
  const top = table.rows[index];
  if (!top) throw new Error('The file is empty.');
  if (score < HEADER_SCORE) {
    throw new Error(
      `No header row was found. Head the columns ${ROSTER_FIELDS.join(', ')}, or name your own with --map FIELD=HEADER.`,
    );
  }
  const body = table.rows.slice(index + 1);
  if (body.length > MAX_ROSTER_ROWS) throw tooManyRows();

  const header = { line: top.line, cells: Array.from(top.cells, (cell = '') => tidy(cell)) };
  const columns = resolveColumns(header, map);
  const used = new Set(Object.values(columns).flat());
  const { rows, problems } = readBody({ ...table, rows: body }, header, columns, map);
  const reading = {
    source: table.source,
    columns: fieldsOf(header.cells, columns),
    ignored: header.cells.filter((heading, place) => heading && !used.has(place)),
    accentedNames: accentedNamesIn(rows),
  };
  return { reading, rows, problems };
}
