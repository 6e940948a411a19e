import { MAX_ROSTER_FILE_BYTES } from '@school-transport/types';
import { FileRefusal } from '../interview';

export const MAX_COLUMNS = 1000;

export function checkSize(bytes: number, what: string): void {
  if (bytes <= MAX_ROSTER_FILE_BYTES) return;
  throw new FileRefusal(`${what} is over ${MAX_ROSTER_FILE_BYTES / 2 ** 20} MB, the limit.`);
}
