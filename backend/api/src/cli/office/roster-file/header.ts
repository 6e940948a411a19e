import { positionIn, type ColumnMap } from './column-map';
import { headingKey, meaningOf, type FileField } from './headings';
import { HEADER_SEARCH_ROWS, type TableRow } from './table';

export interface Header {
  row: TableRow;
  /** The index of the first row under it. */
  bodyStart: number;
  /** How many different fields it names. */
  score: number;
}

const FEWEST_FIELDS = 2;
const FEWEST_COLUMNS = 3;

/** The fields that these cells would name, were they the header. */
export function fieldsNamedBy(cells: readonly string[], map: ColumnMap): Set<FileField> {
  const chosen = new Map([...map].map(([field, heading]) => [headingKey(heading), field]));
  const fields = cells
    .filter((cell) => /\p{L}/u.test(cell))
    .map((cell) => chosen.get(headingKey(cell)) ?? meaningOf(cell)?.field);
  return new Set(fields.filter((field) => field !== undefined));
}

export function namesChildren(fields: ReadonlySet<FileField>): boolean {
  return fields.has('student_id') && (fields.has('name') || fields.has('last_name'));
}

/** Where --map gives the id's position, the headings may be unknown, or there may be none. */
function headerByPosition(top: readonly TableRow[], map: ColumnMap): Header | undefined {
  const idPlace = positionIn(map.get('student_id'));
  const index = top.findIndex(({ cells }) => cells.filter(Boolean).length >= FEWEST_COLUMNS);
  const row = top[index];
  if (idPlace === undefined || !row) return undefined;
  if (!/\d/.test(row.cells[idPlace] ?? '')) return { row, bodyStart: index + 1, score: 1 };
  const width = Math.max(...top.map(({ cells }) => cells.length));
  return { row: { line: row.line, cells: Array(width).fill('') }, bodyStart: index, score: 1 };
}

/**
 * The first row that heads a list of children, so that none above it is lost. Failing that, the one
 * near the top that names the most fields: titles and notes name fewer.
 */
export function findHeader(rows: readonly TableRow[], map: ColumnMap): Header | undefined {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  let best: Header | undefined;
  for (const [index, row] of top.entries()) {
    const fields = fieldsNamedBy(row.cells, map);
    const header = { row, bodyStart: index + 1, score: fields.size };
    if (namesChildren(fields) && fields.size >= FEWEST_COLUMNS) return header;
    if (fields.size >= FEWEST_FIELDS && fields.size > (best?.score ?? 0)) best = header;
  }
  return best ?? headerByPosition(top, map);
}
