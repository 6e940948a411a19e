import { ROSTER_FIELDS, type RosterRow } from '@school-transport/types';
import { tidy } from '../../../modules/office/rules/cells';
import { BUS_NAMES, directionOf } from '../../../modules/office/rules/words';
import type { ColumnMap } from './column-map';
import { resolveColumns, type Columns } from './columns';
import { fieldsNamedBy, findHeader } from './header';
import { FILE_FIELDS } from './headings';
import type { Sheet, TableRow } from './table';

/** A sheet that holds the roster, or a part of it. */
export interface RosterSheet {
  name?: string;
  /** What a report calls it, where there is more than one. */
  label?: string;
  header: TableRow;
  body: TableRow[];
  columns: Columns;
  /** What its name says of all its rows. */
  implied: RosterRow;
}

interface Attempt {
  sheet: Sheet;
  score: number;
  /** One of these two. */
  roster?: RosterSheet;
  fault?: string;
}

const NO_HEADER = `No header row was found. Head the columns ${ROSTER_FIELDS.join(', ')}, or name your own by heading or position, as in --map student_id=1 --map name=2 --map bus=3.`;
const NAMED_FOR_A_BUS = new RegExp(
  `^((bus|route|coach|van)\\b(\\D{0,6}\\d\\w{0,3}| [a-z]| (${BUS_NAMES}))|(${BUS_NAMES}) (bus|route))$`,
  'i',
);
const NAMED_FOR_OTHERS =
  /leaver|\bleft\b|withdraw|inactive|alumni|graduate|former|wait(ing|list|\b)|archive|^old\W*\d*$|last (year|term)|staff|teachers|drivers|example|sample|template/i;
/** A cell this long that is shaped like an id is one, in whichever column it stands. */
const TELLING_ID_LENGTH = 4;

const quoted = (sheets: readonly { name?: string }[]): string =>
  sheets.map(({ name }) => `"${name}"`).join(', ');
const options = (sheets: readonly { name?: string }[]): string =>
  sheets.map(({ name }) => `--sheet "${name}"`).join(' ');

function attempt(sheet: Sheet, map: ColumnMap): Attempt {
  const { name = '', rows } = sheet;
  const found = findHeader(rows, map);
  if (!found) return { sheet, score: 0, fault: NO_HEADER };
  const { row, bodyStart, score } = found;
  const header = { line: row.line, cells: Array.from(row.cells, (cell = '') => tidy(cell)) };
  const body = rows.slice(bodyStart);
  const { columns, faults } = resolveColumns(
    header.cells,
    body,
    map,
    NAMED_FOR_A_BUS.test(name.trim()),
  );
  if (faults.length > 0) {
    const headings = `The header on line ${row.line} has: ${header.cells.filter(Boolean).join(', ')}.`;
    return { sheet, score, fault: [headings, ...faults].join('\n  ') };
  }
  const implied = columns.bus.length + columns.am_bus.length === 0 ? { bus: name.trim() } : {};
  const roster = { name: sheet.name, header, body, columns, implied };
  return { sheet, score, roster };
}

function idsOn({ body, columns }: RosterSheet): string[] {
  const [place = 0] = columns.student_id;
  return body.map(({ cells }) => cells[place]?.trim() ?? '').filter((id) => /\d/.test(id));
}

/** It has headings of its own, such as Bus, Driver and Phone, and none is for a child. */
function listsOtherThings({ rows }: Sheet): boolean {
  const first = rows.find(({ cells }) => cells.filter(Boolean).length >= 3)?.cells ?? [];
  const fields = fieldsNamedBy(first, new Map());
  const isOfChildren = (['student_id', 'name', 'last_name'] as const).some((of) => fields.has(of));
  return fields.size > 0 && !isOfChildren && !first.some((cell) => /\d/.test(cell));
}

/** The first row that could be a child whom the roster's sheets do not list. */
function strayChild(sheet: Sheet, rosters: readonly RosterSheet[]): TableRow | undefined {
  const places = listsOtherThings(sheet) ? [] : rosters;
  const shapeOf = (id: string): string => id.replace(/\d/g, '9').replace(/\p{L}/gu, 'a');
  const ids = new Set(rosters.flatMap(idsOn));
  const shapes = new Set([...ids].map(shapeOf));
  const isNew = (cell = ''): boolean => /^[\w/-]*\d[\w/-]*$/.test(cell) && !ids.has(cell);
  const isName = (cell = ''): boolean => /^\p{L}\D+$/u.test(cell);
  const fitsUnder = (cells: string[], { header, columns }: RosterSheet): boolean => {
    const [id = '', name] = [columns.student_id, columns.name].map(([at = 0]) => cells[at]?.trim());
    const isAsWide = cells.length >= header.cells.filter(Boolean).length - 1;
    return isNew(id) && isName(name) && (isAsWide || shapes.has(shapeOf(id)));
  };
  const isTelling = (cell: string): boolean =>
    cell.length >= TELLING_ID_LENGTH && isNew(cell) && shapes.has(shapeOf(cell));
  return sheet.rows.find(
    ({ cells }) =>
      places.some((roster) => fitsUnder(cells, roster)) ||
      (cells.filter(Boolean).length >= 3 && cells.some(isTelling) && cells.some(isName)),
  );
}

/** Stops unless the sheets that can be read are all of the roster, and nothing else. */
function checkWhole(rosters: readonly RosterSheet[], unread: readonly Attempt[]): void {
  for (const { sheet, fault = '' } of unread) {
    const stray = strayChild(sheet, rosters);
    if (!stray) continue;
    const advice =
      fault === NO_HEADER
        ? `Give it the same header row as ${quoted(rosters.slice(0, 1))}.`
        : fault;
    throw new Error(
      `The sheet "${sheet.name}" seems to list more children, from line ${stray.line}, and cannot be read.\n  ${advice}\n  If it lists no riders, hide it.`,
    );
  }
  const layoutOf = ({ columns }: RosterSheet): string =>
    FILE_FIELDS.filter((field) => columns[field].length > 0).join();
  // One heading can be read two ways, by what each sheet has under it.
  const headers = new Set(rosters.map(({ header }) => header.cells.join()));
  if (headers.size > 1 && new Set(rosters.map(layoutOf)).size > 1) {
    throw new Error(
      `The sheets ${quoted(rosters)} have different columns. If all of them list riders, add ${options(rosters)}. If not, name only those that do.`,
    );
  }
}

/** One sheet for the morning and one for the afternoon say each row's direction. */
function implyDirections(rosters: readonly RosterSheet[]): void {
  const directions = rosters.map(({ name = '' }) => name.length > 1 && directionOf(name));
  if (!directions.includes('to_school') || !directions.includes('from_school')) return;
  for (const [index, sheet] of rosters.entries()) {
    if (directions[index] && sheet.columns.direction.length === 0) {
      sheet.implied.direction = sheet.name;
    }
  }
}

/** "Leavers" or "Waiting list" has the roster's columns, but may hold nobody who rides. */
function refuseOthers(rosters: readonly RosterSheet[]): void {
  const others = rosters.filter(({ name = '' }) => NAMED_FOR_OTHERS.test(name));
  const rest = rosters.filter((sheet) => !others.includes(sheet));
  if (others.length === 0 || rest.length === 0) return;
  throw new Error(
    `By its name, ${quoted(others)} may not list today's riders. If it does, add ${options(rosters)}. If not, add ${options(rest)}.`,
  );
}

function refuseCopies(rosters: readonly RosterSheet[]): void {
  const seen = new Set<string>();
  for (const sheet of rosters.filter(
    ({ implied, columns }) => !implied.direction && columns.direction.length === 0,
  )) {
    const ids = idsOn(sheet);
    if (ids.filter((id) => seen.has(id)).length * 2 > ids.length) {
      throw new Error(
        `The sheets ${quoted(rosters)} list the same children more than once. Name those that together make today's whole roster, each with --sheet NAME.`,
      );
    }
    for (const id of ids) seen.add(id);
  }
}

/** The sheets to read: all that the user chose, or else every one that holds children. */
export function rosterSheets(
  sheets: readonly Sheet[],
  map: ColumnMap,
  areChosen: boolean,
): RosterSheet[] {
  const attempts = sheets.filter(({ rows }) => rows.length > 0).map((sheet) => attempt(sheet, map));
  const unread = attempts.filter(({ roster }) => !roster).sort((a, b) => b.score - a.score);
  const readable = attempts.flatMap(({ roster }) => roster ?? []);
  const [nearest] = unread;
  if (nearest && (areChosen || readable.length === 0)) {
    const where = attempts.length > 1 ? `On the sheet "${nearest.sheet.name}": ` : '';
    throw new Error(where + nearest.fault);
  }
  if (readable.length === 0) throw new Error('The file is empty.');
  const filled = readable.filter(({ body }) => body.length > 0);
  const rosters = filled.length > 0 ? filled : readable;
  if (rosters.length > 1) {
    for (const sheet of rosters) sheet.label = sheet.name;
    implyDirections(rosters);
    if (!areChosen) {
      refuseCopies(rosters);
      refuseOthers(rosters);
    }
  }
  if (!areChosen) checkWhole(rosters, unread);
  return rosters;
}
