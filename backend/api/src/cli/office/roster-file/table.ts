import { MAX_ROSTER_FILE_BYTES, MAX_ROSTER_ROWS } from '@school-transport/types';

export interface TableRow {
  /** As an editor or a spreadsheet numbers it. */
  line: number;
  cells: string[];
}

/** The rows that are not blank. A text file is one sheet, with no name. */
export interface Sheet {
  name?: string;
  rows: TableRow[];
}

/** `names` are all of a workbook's sheets, hidden ones too. */
export type Table = { sheets: Sheet[] } & ({ encoding: string } | { names: string[] });

export const DELIMITERS = [',', ';', '\t', '|'];

/** How many rows may come before the roster's first: titles, notes and the header. */
export const HEADER_SEARCH_ROWS = 50;

export function tooManyRows(): Error {
  return new Error(`The file has over ${MAX_ROSTER_ROWS.toLocaleString('en')} rows, the limit.`);
}

export function checkSize(bytes: number, what: string): void {
  if (bytes <= MAX_ROSTER_FILE_BYTES) return;
  throw new Error(`${what} is over ${MAX_ROSTER_FILE_BYTES / 2 ** 20} MB, the limit.`);
}
