import type { ImportSetup } from '@school-transport/types';
import type { Table } from '../types';
import { checkSize, MAX_COLUMNS } from './limits';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_OR_LOCKED_WORKBOOK = [0xd0, 0xcf, 0x11, 0xe0];

/** A CSV, TSV or XLSX file's cells. `encoding` is one that was chosen this time. */
export async function openTable(
  bytes: Uint8Array,
  setup: Pick<ImportSetup, 'timezone' | 'answers'>,
  { encoding }: { encoding?: string } = {},
): Promise<Table> {
  const startsWith = (start: number[]): boolean => start.every((byte, at) => bytes[at] === byte);
  checkSize(bytes.length, 'The file');
  if (startsWith(OLD_OR_LOCKED_WORKBOOK)) {
    throw new Error('This workbook is an old XLS or has a password. Save it as plain XLSX or CSV.');
  }
  // Each reader's library takes a while to load, so only the one needed is.
  const table = startsWith(ZIP)
    ? (await import('./workbook')).readWorkbook(bytes)
    : (await import('./text-file')).readTextFile(bytes, setup, encoding);
  const isTooWide = table.sheets.some(({ rows }) =>
    rows.some(({ cells }) => cells.length > MAX_COLUMNS),
  );
  if (isTooWide) throw new Error(`The file has over ${MAX_COLUMNS} columns, the limit.`);
  return table;
}
