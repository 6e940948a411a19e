import { minutesOf } from '../../../modules/office/rules/time-of-day';
import { directionOf } from '../../../modules/office/rules/words';
import { meaningOf, type FileField, type Meaning } from './headings';
import type { TableRow } from './table';

const TIME_AT: Partial<Record<FileField, FileField>> = { stop: 'pickup_time', pm_stop: 'pm_time' };
/** Below that of every heading that names a time. */
const LAST_RANK = 9;

function isTime(text: string): boolean {
  return /\d[:.]\d\d/.test(text) && minutesOf(text, false) !== undefined;
}

/**
 * What a column holds, where its heading alone would mislead: "Drop" over times is not a stop, and
 * "Direction" over North and South says nothing of mornings.
 */
export function meaningOfColumn(
  heading: string,
  place: number,
  body: readonly TableRow[],
): Meaning | undefined {
  const meaning = meaningOf(heading);
  if (!meaning) return undefined;
  const has = (test: (text: string) => boolean): boolean =>
    body.some(({ cells }) => {
      const text = cells[place]?.trim() ?? '';
      return /[\p{L}\p{N}]/u.test(text) && text !== heading && test(text);
    });
  if (meaning.field === 'direction' && !has((text) => Boolean(directionOf(text)))) return undefined;
  const time = TIME_AT[meaning.field];
  const holdsTimes = time && !has((text) => !isTime(text)) && has(isTime);
  return holdsTimes ? { field: time, rank: LAST_RANK } : meaning;
}
