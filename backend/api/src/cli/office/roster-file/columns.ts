import { placesChosen, type ColumnMap } from './column-map';
import { meaningOfColumn } from './contents';
import { FILE_FIELDS, headingKey, meaningOf, type FileField } from './headings';
import { HEADER_SEARCH_ROWS, type TableRow } from './table';

/** For each field, the places in a row of the cells that make it up. */
export type Columns = Record<FileField, number[]>;

const NAME_PARTS = ['first_name', 'middle_name', 'last_name'] as const;

/** What a column means when its heading is repeated for the ride home. */
const FOR_RIDE_HOME: Partial<Record<FileField, FileField>> = {
  bus: 'pm_bus',
  stop: 'pm_stop',
  stop_order: 'pm_stop_order',
  pickup_time: 'pm_time',
  route: 'pm_route',
};

/** Beside "Student Name", a "First Name" that is seldom a part of it is someone else's. */
function namesAParent(
  found: Columns,
  headings: readonly string[],
  body: readonly TableRow[],
): boolean {
  const [[whole = -1], [first = -1]] = [found.name, found.first_name];
  const isOfChild = (place: number): boolean =>
    /student|pupil|child|learner/i.test(headings[place] ?? '');
  if (!isOfChild(whole) || isOfChild(first)) return false;
  const top = body.slice(0, HEADER_SEARCH_ROWS);
  const others = top.filter(
    ({ cells }) =>
      cells[whole] && !headingKey(cells[whole]).includes(headingKey(cells[first] ?? '')),
  );
  return others.length * 2 > top.length;
}

function candidatesIn(
  headings: readonly string[],
  body: readonly TableRow[],
  map: ColumnMap,
): Columns {
  const found = Object.fromEntries(
    FILE_FIELDS.map((field) => [field, placesChosen(map.get(field) ?? '', headings)]),
  ) as Columns;
  const chosen = new Set(Object.values(found).flat());
  const ranks = new Map<FileField, number>();
  const seen = new Set<string>();
  headings.forEach((heading, place) => {
    const key = headingKey(heading);
    const isRepeat = seen.has(key);
    seen.add(key);
    const meaning = chosen.has(place) ? undefined : meaningOfColumn(heading, place, body);
    if (!meaning) return;
    // "AM Route, Stop, PM Route, Stop"
    const isHomeward = [found.pm_bus, found.pm_route, found.pm_stop]
      .flat()
      .some((other) => other < place);
    const field = (isRepeat && isHomeward && FOR_RIDE_HOME[meaning.field]) || meaning.field;
    const best = ranks.get(field) ?? Infinity;
    if (map.has(field) || meaning.rank > best) return;
    found[field] = meaning.rank < best ? [place] : [...found[field], place];
    ranks.set(field, meaning.rank);
  });
  // Choosing the whole name, or having both of its parts, settles which of the two is meant.
  const isNickname = (place: number): boolean =>
    !chosen.has(place) && /preferred|chosen/i.test(headings[place] ?? '');
  const isWhole =
    found.name.length > 0 &&
    ([...found.first_name, ...found.last_name].every(isNickname) ||
      (!map.has('first_name') && namesAParent(found, headings, body)));
  if (map.get('name') || isWhole) for (const part of NAME_PARTS) found[part] = [];
  else if (found.first_name.length > 0 && found.last_name.length > 0) found.name = [];
  return found;
}

function firstOf(...choices: number[][]): number[] {
  return choices.find((places) => places.length > 0) ?? [];
}

/** With no column for the bus, the route names it. */
function busColumns(found: Columns, headings: readonly string[], map: ColumnMap): Partial<Columns> {
  const route = map.has('route')
    ? found.route
    : firstOf(found.route, found.route_number, found.am_route);
  let { bus, am_bus, pm_bus } = found;
  const isMorning = ['am_bus', 'am_route'].includes(
    meaningOf(headings[bus[0] ?? -1] ?? '')?.field ?? '',
  );
  if (isMorning || bus.length + am_bus.length === 0) pm_bus = firstOf(pm_bus, found.pm_route);
  if (bus.length + am_bus.length === 0) {
    [bus, am_bus] = [firstOf(found.route_number, found.route), found.am_route];
  }
  if (isMorning && am_bus.length === 0) [bus, am_bus] = [[], bus];
  // Beside nothing for the afternoon, a "Pickup Bus" is the only one that there is.
  if (bus.length + pm_bus.length === 0 && !map.get('am_bus')) [bus, am_bus] = [am_bus, []];
  return { bus, am_bus, pm_bus, route };
}

function columnsOf(found: Columns, headings: readonly string[], map: ColumnMap): Columns {
  const isSplit = found.first_name.length > 0 && found.last_name.length > 0;
  const hasStatus = [found.status, found.active, found.inactive, found.enroll_status].flat();
  return {
    ...found,
    ...busColumns(found, headings, map),
    ...{ first_name: [], middle_name: [], last_name: [], section: [] },
    ...{ route_number: [], am_route: [], pm_route: [] },
    name: isSplit ? NAME_PARTS.flatMap((part) => found[part]) : found.name,
    class: [...found.class, ...found.section],
    // A child who has come back keeps their old date.
    exit_date: hasStatus.length > 0 && !map.get('exit_date') ? [] : found.exit_date,
  };
}

function faultsIn(found: Columns, headings: readonly string[], map: ColumnMap): string[] {
  const named = (places: number[]): string =>
    places.map((place) => `"${headings[place]}" (column ${place + 1})`).join(' and ');
  if (found.student_id.length > 1 && [found.name, found.last_name].some((at) => at.length > 1)) {
    return ['That is two lists side by side. Put one under the other.'];
  }
  const faults = FILE_FIELDS.flatMap((field) => {
    const [first, second] = found[field];
    if (first === undefined)
      return map.get(field) ? `No column is headed "${map.get(field)}".` : [];
    if (second === undefined) return [];
    const homeward = FOR_RIDE_HOME[field];
    const also = homeward
      ? `, and add --map ${homeward}=${second + 1} if column ${second + 1} is for the ride home`
      : '';
    return `${named(found[field])} could each be ${field}. Choose by position, as in --map ${field}=${first + 1}${also}.`;
  });
  const [[whole], [first], [last]] = [found.name, found.first_name, found.last_name];
  const part = first ?? last;
  if (whole !== undefined && part !== undefined) {
    const other = first === undefined ? 'first_name' : 'last_name';
    faults.push(
      `The name could be ${named([whole])}, or be made with ${named([part])}. Choose with --map name=${whole + 1} or --map ${other}=${whole + 1}.`,
    );
  }
  const [routeHome] = found.pm_route;
  const { pm_bus } = columnsOf(found, headings, map);
  if (routeHome !== undefined && pm_bus.length === 0) {
    faults.push(
      `${named([routeHome])} gives a ride home, but no column gives its bus. If it holds bus numbers, use --map pm_bus=${routeHome + 1}. If every child rides home on their morning bus, use --map pm_route=`,
    );
  }
  return faults;
}

export interface Resolved {
  columns: Columns;
  /** Why the columns cannot be used. Anything uncertain is a fault, never a guess. */
  faults: string[];
}

/** Which column holds what. `hasBus` says that the rows' bus is known without one. */
export function resolveColumns(
  headings: readonly string[],
  body: readonly TableRow[],
  map: ColumnMap,
  hasBus = false,
): Resolved {
  const found = candidatesIn(headings, body, map);
  const columns = columnsOf(found, headings, map);
  const modeHeading = headings[found.mode[0] ?? -1] ?? '';
  const lacksBus = !hasBus && columns.bus.length + columns.am_bus.length === 0;
  // A column headed "Transport" says how each child travels, unless it is all that names the bus.
  if (lacksBus && /^transport(ation)?$/.test(headingKey(modeHeading))) {
    [columns.bus, columns.mode] = [columns.mode, []];
  }
  const missing = (['student_id', 'name', 'bus'] as const).filter(
    (field) => columns[field].length === 0 && !map.get(field) && (field !== 'bus' || lacksBus),
  );
  const why = (field: string): string =>
    field === 'bus' && modeHeading ? `: "${modeHeading}" does not say which bus` : '';
  const advise = (field: string): string =>
    field === 'student_id'
      ? 'No column for student_id: an id that stays with each child, such as an admission number. Add one, or use --map student_id=HEADER.'
      : `No column for ${field}${why(field)}. Add one, or use --map ${field}=HEADER.`;
  return { columns, faults: [...faultsIn(found, headings, map), ...missing.map(advise)] };
}
