import { headerScore, type ColumnMap } from './headings';
import { HEADER_SEARCH_ROWS, type TableRow } from './table';

/** The row near the top that names the most fields. Titles and notes above it name fewer. */
export function findHeader(
  rows: readonly TableRow[],
  map: ColumnMap,
): { index: number; score: number } {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => headerScore(cells, map));
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}
