import { MAX_ROSTER_FILE_BYTES, MAX_ROSTER_ROWS } from '@school-transport/types';
import { FileRefusal } from '../interview';

export const MAX_COLUMNS = 1000;

export function tooManyRows(): Error {
  return new FileRefusal(
    `The file has over ${MAX_ROSTER_ROWS.toLocaleString('en')} rows, the limit.`,
  );
}

export function checkSize(bytes: number, what: string): void {
  if (bytes <= MAX_ROSTER_FILE_BYTES) return;
  throw new FileRefusal(`${what} is over ${MAX_ROSTER_FILE_BYTES / 2 ** 20} MB, the limit.`);
}
