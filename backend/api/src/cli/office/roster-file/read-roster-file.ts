import {
  ALL_ROSTER_FIELDS,
  MAX_LISTED_FAULTS,
  MAX_ROSTER_FILE_BYTES,
  MAX_ROSTER_ROWS,
  type RosterField,
  type RosterProblem,
  type RosterRow,
} from '@school-transport/types';
import { readAtMost } from '../files';
import { parseColumnMap, type ColumnMap } from './column-map';
import { fillDown, parseFillDown, refuseGroups } from './fill-down';
import { readRows, textOf } from './sheet-rows';
import { rosterSheets, type RosterSheet } from './sheets';
import { checkSize, tooManyRows, type Table } from './table';

export interface ReadOptions {
  /** FIELD=HEADER pairs. */
  map?: string[];
  encoding?: string;
  sheet?: string[];
  /** The columns in which an empty cell means the one above. */
  fillDown?: string;
  /** The school's, which tells the encodings that its office could be using. */
  timezone?: string;
}

/** How a file was understood, for the office to check. */
export interface Reading {
  /** `sheet` is the first of `sheets`. */
  source: { encoding: string } | { sheet: string; sheets: string[]; unread: string[] };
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
  /** The first faults in the file's layout. Those in its values are for the roster's rules to find. */
  problems: RosterProblem[];
  problemCount: number;
}

const ZIP = Buffer.from('504b0304', 'hex');
const OLD_OR_LOCKED_WORKBOOK = Buffer.from('d0cf11e0', 'hex');
const NAMES_SHOWN = 5;

async function readTable(path: string, map: ColumnMap, options: ReadOptions): Promise<Table> {
  const bytes = await readAtMost(path, MAX_ROSTER_FILE_BYTES + 1);
  checkSize(bytes.length, 'The file');
  const start = bytes.subarray(0, 4);
  if (start.equals(OLD_OR_LOCKED_WORKBOOK)) {
    throw new Error('This workbook is an old XLS or has a password. Save it as plain XLSX or CSV.');
  }
  // Each reader's library takes a while to load, so only the one needed is.
  return start.equals(ZIP)
    ? (await import('./workbook')).readWorkbook(bytes, options.sheet)
    : (await import('./text-file')).readTextFile(bytes, map, options);
}

function accentedNamesIn(rows: readonly RosterRow[]): string[] {
  const names = [...rows.map(({ name }) => name), ...rows.map(({ stop }) => stop)].map(String);
  return [...new Set(names.filter((name) => /[^ -~]/.test(name)))].slice(0, NAMES_SHOWN);
}

function ignoredOn({ header, columns }: RosterSheet): string[] {
  const used = new Set(Object.values(columns).flat());
  return header.cells.filter((heading, place) => heading && !used.has(place));
}

function readingOf(table: Table, sheets: readonly RosterSheet[], rows: RosterRow[]): Reading {
  const headingOf = (field: RosterField): string => {
    const sheet = sheets.find(({ columns }) => columns[field].length > 0);
    if (!sheet) return '';
    return (
      textOf(sheet.header.cells, sheet.columns, field) || `${(sheet.columns[field][0] ?? 0) + 1}`
    );
  };
  const names = sheets.map(({ name = '' }) => name);
  const [sheet = ''] = names;
  return {
    source:
      'encoding' in table
        ? { encoding: table.encoding }
        : { sheet, sheets: names, unread: table.names.filter((name) => !names.includes(name)) },
    columns: Object.fromEntries(
      ALL_ROSTER_FIELDS.map((field) => [field, headingOf(field)]),
    ) as Reading['columns'],
    ignored: [...new Set(sheets.flatMap(ignoredOn))],
    accentedNames: accentedNamesIn(rows),
  };
}

/** Reads a CSV, TSV or XLSX file into the roster's own columns, leaving all others behind. */
export async function readRosterFile(path: string, options: ReadOptions = {}): Promise<RosterFile> {
  const map = parseColumnMap(options.map ?? []);
  const filled = options.fillDown === undefined ? undefined : parseFillDown(options.fillDown);
  const table = await readTable(path, map, options);
  const sheets = rosterSheets(table.sheets, map, options.sheet !== undefined);
  if (sheets.reduce((sum, { body }) => sum + body.length, 0) > MAX_ROSTER_ROWS) throw tooManyRows();

  const problems: RosterProblem[] = [];
  let problemCount = 0;
  const rows = sheets.flatMap((sheet) => {
    const rows = readRows(sheet, map, (problem) => {
      if (++problemCount <= MAX_LISTED_FAULTS) problems.push(problem);
    });
    if (filled) fillDown(rows, filled);
    else if (problemCount === 0) refuseGroups(rows);
    return rows;
  });
  return { reading: readingOf(table, sheets, rows), rows, problems, problemCount };
}
