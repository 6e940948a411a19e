import type { ImportSetup } from '@school-transport/types';
import { groupBy, minBy } from 'es-toolkit';
import { readDirection } from './cells';
import { parseMap, positionIn } from './column-map';
import { ASKED_ONCE, COLUMN_LABELS, JOINED_BY, type ColumnField } from './fields';
import { GATES } from './gates';
import { headingKey, knownHeading, likelyHeading, SCHOOL_HEADINGS, type Meaning } from './headings';
import { choicesOf, examplesOf, Refusal, type Interview } from './interview';
import type { Part } from './sheets';
import { hasDigit, keyOf, tidy } from './text';
import type { Question } from './types';

const MOST_VALUES = 30;
const ONLY = 'only:';

export interface Column {
  id: string;
  place: number;
  /** Its heading, or else its position. */
  title: string;
  hidden: boolean;
  /** Its different values, up to one more than can be chosen among. */
  values: string[];
  /** What its heading is known as, and what it is likely to be. */
  known?: Meaning;
  likely?: Meaning;
  rank: number;
  field?: ColumnField;
  /** The `keyOf` the value whose rows alone are kept. */
  only?: string;
}

/** What a column is when its heading is repeated after the bus home. */
const FOR_RIDE_HOME: Partial<Record<Meaning, Meaning>> = {
  stop: 'pm_stop',
  stop_order: 'pm_stop_order',
  pickup_time: 'pm_time',
};

function valuesAt({ body }: Part, place: number, heading: string): string[] {
  const values = new Set<string>();
  for (const { cells } of body) {
    const text = tidy(cells[place] ?? '');
    if (text && text !== heading && values.add(text).size > MOST_VALUES) break;
  }
  return [...values];
}

function areDirections(values: readonly string[]): boolean {
  return values.length > 1 && values.every((text) => text.length > 1 && readDirection(text));
}

/** Under "PM" there may be buses in place of ticks, and under "Travel mode" directions. */
function otherMeaning(meaning: Meaning, values: readonly string[]): Meaning | undefined {
  const hasBuses = values.some((text) => hasDigit(text) && text !== '0' && text !== '1');
  if (meaning === 'rides_to_school' && hasBuses) return 'am_bus';
  if (meaning === 'rides_home' && hasBuses) return 'pm_bus';
  return meaning === 'mode' && areDirections(values) ? 'direction' : undefined;
}

function describe(part: Part): Column[] {
  const { headings, sheet, body } = part;
  // In a text file, a cell past the header is a fault of its row.
  const width = sheet.name ? body.reduce((most, { cells }) => Math.max(most, cells.length), 0) : 0;
  const seen = new Map<string, number>();
  let isHomeward = false;
  return Array.from({ length: Math.max(width, headings.length) }, (_, place) => {
    const heading = headings[place] ?? '';
    const hidden = sheet.hiddenColumns?.includes(place) ?? false;
    const key =
      (headingKey(heading) || `${place + 1}of${headings.length}`) + (hidden ? ':hidden' : '');
    const turn = (seen.get(key) ?? 0) + 1;
    seen.set(key, turn);
    const { meaning, rank = Infinity } = knownHeading(heading) ?? {};
    const values = valuesAt(part, place, heading);
    const rather = meaning && otherMeaning(meaning, values);
    const known = (meaning && turn > 1 && isHomeward && FOR_RIDE_HOME[meaning]) || meaning;
    isHomeward ||= known === 'pm_bus' || known === 'pm_route';
    return {
      id: `column:${key}${turn > 1 ? `:${turn}` : ''}`,
      ...{ place, hidden, values, rank, title: heading || `${place + 1}` },
      known: rather ? undefined : known,
      likely: known ? rather : likelyHeading(heading),
    };
  });
}

/** Turns FIELD=HEADER pairs into answers. Whatever else would have been that field is ignored. */
function applyMap(columns: Column[], interview: Interview, isOnlyPart: boolean): void {
  const pairs = parseMap(interview.choices.map);
  const chosen = new Map<Column, ColumnField>();
  for (const { field, column: choice } of pairs.filter(({ column }) => column)) {
    const headed = columns.filter(({ title }) => headingKey(title) === headingKey(choice));
    const column = headed[0] ?? columns[positionIn(choice) ?? -1];
    if (headed.length > 1) {
      const places = headed.map(({ place }) => `--map ${field}=${place + 1}`).join(' or ');
      throw new Refusal(`Several columns are headed "${choice}". Choose by position: ${places}.`);
    }
    if (!column && isOnlyPart) throw new Refusal(`No column is headed "${choice}".`);
    // A column that names the bus is the route's name too, where there is no other.
    if (column && !(field === 'route' && chosen.has(column))) chosen.set(column, field);
  }
  const taken = pairs.flatMap(({ field, column }): string[] => {
    if (field === 'name' && column) return [field, 'first_name', 'middle_name', 'last_name'];
    return field === 'pm_bus' ? [field, 'pm_route'] : [field];
  });
  const isSplit = taken.includes('first_name') && taken.includes('last_name');
  for (const column of columns) {
    const usual = interview.said(column.id) ?? column.known ?? '';
    const isDisplaced = taken.includes(usual) || (isSplit && usual === 'name');
    const answer = chosen.get(column) ?? (isDisplaced && 'ignore');
    if (answer) interview.given[column.id] = answer;
  }
}

/** What a heading means can depend on the other columns. */
function settleMeanings(columns: Column[], interview: Interview): void {
  const meaningOf = (column: Column): string | undefined =>
    interview.said(column.id) ?? (column.hidden ? undefined : (column.known ?? column.likely));
  const find = (...meanings: Meaning[]): Column | undefined =>
    columns.find((column) => meanings.some((meaning) => meaning === meaningOf(column)));
  const change = (from: Meaning, to: Meaning, isCertain = true): void => {
    for (const column of columns) {
      if (column.likely === from) column.likely = to;
      if (column.known !== from) continue;
      [column.known, column.likely] = isCertain ? [to, undefined] : [undefined, to];
    }
  };
  const hasBus = find('bus', 'am_bus');
  if (!hasBus && !find('route_number', 'am_route')) change('route', 'bus');
  change('route_number', hasBus ? (find('route') ? 'ignore' : 'route') : 'bus');
  change('am_route', hasBus ? (find('route') ? 'ignore' : 'route') : 'am_bus');
  const hasBusHome = find('pm_bus');
  change('pm_route', hasBusHome ? 'ignore' : 'pm_bus', Boolean(hasBusHome ?? !hasBus));
  // Beside nothing for the afternoon, a "Pickup Bus" is the only one that there is.
  if (!find('bus', 'pm_bus')) change('am_bus', 'bus');

  const [whole, first, last] = [find('name'), find('first_name'), find('last_name')];
  if (!whole || !(first ?? last)) return;
  const isWithin = (part: Column): boolean =>
    keyOf(whole.values[0] ?? '').includes(keyOf(part.values[0] ?? ''));
  if (first && last && isWithin(first) && isWithin(last)) change('name', 'ignore');
  else if (first && last)
    for (const part of ['first_name', 'last_name'] as const) change(part, 'ignore', false);
  else if (isWithin((first ?? last) as Column))
    change(first ? 'first_name' : 'last_name', 'ignore');
  else change('name', first ? 'last_name' : 'first_name', false);
}

function suggestionFor(column: Column, { schoolName }: ImportSetup): string | undefined {
  const { values, known, likely, title } = column;
  if (column.hidden) return 'ignore';
  if (SCHOOL_HEADINGS.includes(headingKey(title))) {
    const own =
      values.length === 1 ? values : values.filter((name) => keyOf(name) === keyOf(schoolName));
    return own[0] && ONLY + keyOf(own[0]);
  }
  return known ?? likely ?? (areDirections(values) ? 'direction' : undefined);
}

function questionOn(column: Column, suggestion?: string): Question {
  const { id, title, place, hidden, values } = column;
  const name = title === `${place + 1}` ? title : `${place + 1}, "${title}"`;
  const filters = (values.length > MOST_VALUES ? [] : values).map((text) => [
    ONLY + keyOf(text),
    `Keep only the rows with "${text}"`,
  ]);
  return {
    id,
    text: `What is in ${hidden ? 'the hidden ' : ''}column ${name}?`,
    heading: id.split(':').length > 2 ? `${place + 1}` : title,
    examples: examplesOf(values, String),
    choices: choicesOf({ ...COLUMN_LABELS, ...Object.fromEntries(filters) }),
    suggestion,
  };
}

const takesMany = (field: string): boolean =>
  field in GATES || field === 'ignore' || field.startsWith('second_') || field.startsWith(ONLY);

/** Gives each column its field, or asks for it. */
export function readColumns(part: Part, setup: ImportSetup, interview: Interview): Column[] {
  const columns = describe(part);
  applyMap(columns, interview, !part.label);
  settleMeanings(columns, interview);
  // A column may only now have become a field that was left out.
  applyMap(columns, interview, !part.label);
  const filled = columns.filter(({ values }) => values.length > 0);
  const claims = new Map(
    columns.map((column) => [column, interview.said(column.id) ?? suggestionFor(column, setup)]),
  );
  for (const column of columns) {
    const { id, known, hidden, title, values } = column;
    const claim = claims.get(column);
    const rivals = filled.filter(
      (other) => claim && !takesMany(claim) && claims.get(other) === claim,
    );
    const best = minBy(rivals, (other) => (interview.said(other.id) ? -1 : other.rank)) ?? column;
    const isJoined = claim === 'last_name' && !known;
    const suggestion = best === column || isJoined ? suggestionFor(column, setup) : 'ignore';
    const question = questionOn(column, suggestion);
    const isPrivate = ASKED_ONCE.some((field) => field === suggestion);
    // The school's own export comes back unasked.
    const isInUse =
      keyOf(title) === keyOf(known ?? '') && setup.fieldsInUse.some((field) => field === known);
    const isSole = rivals.every(
      (other) => other === column || !(other.known ?? interview.said(other.id)),
    );
    const isPlain = known === 'ignore' || (known && !hidden && isSole && (!isPrivate || isInUse));
    const usual = isPlain ? known : values.length === 0 && 'ignore';
    const mustChoose = SCHOOL_HEADINGS.includes(headingKey(title)) && !suggestion;
    const accepted = mustChoose ? '' : isPrivate ? 'ignore' : (suggestion ?? 'ignore');
    let answer: string | undefined;
    if (usual && !interview.said(id)) {
      answer = usual;
      if (values.length > 0) interview.assume(question, usual);
    } else answer = interview.ask(question, accepted);
    if (answer?.startsWith(ONLY)) column.only = answer.slice(ONLY.length);
    else if (values.length > 0 || rivals.length === 0) column.field = answer as ColumnField;
  }
  for (const [field, same] of Object.entries(groupBy(filled, ({ field }) => field ?? 'ignore'))) {
    if (same.length < 2 || takesMany(field) || field in JOINED_BY) continue;
    for (const column of same) {
      const question = questionOn(column);
      const label = COLUMN_LABELS[field as ColumnField];
      interview.reopen({
        ...question,
        text: `Only one column can be "${label}". ${question.text}`,
      });
    }
  }
  return columns;
}
