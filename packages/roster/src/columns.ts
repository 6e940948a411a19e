import type { ImportSetup } from '@school-transport/types';
import { groupBy, memoize, minBy } from 'es-toolkit';
import { readDirection } from './cells';
import { parseMap, positionIn } from './column-map';
import { ASKED_ONCE, COLUMN_LABELS, JOINED_BY, type ColumnField } from './fields';
import { YES_NO_COLUMNS } from './yes-no-columns';
import { headingKey, knownHeading, likelyHeading, SCHOOL_HEADINGS, type Meaning } from './headings';
import { choicesOf, examplesOf, FileRefusal, type Interview } from './interview';
import type { RosterSheet } from './sheets';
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
  /** Its distinct values. Past `MOST_VALUES`, no more are collected. */
  values: string[];
  /** What its heading certainly means, and what it only suggests. */
  known?: Meaning;
  likely?: Meaning;
  /** Of two columns with one meaning, the lower rank is suggested. */
  rank: number;
  /** What it is read as, once that is decided. */
  field?: ColumnField;
  /** If set, only the rows whose value has this `keyOf` are imported. */
  only?: string;
}

/** A heading that comes again after the bus home's column is about the ride home. */
const FOR_RIDE_HOME: Partial<Record<Meaning, Meaning>> = {
  stop: 'pm_stop',
  stop_order: 'pm_stop_order',
  pickup_time: 'pm_time',
};

function valuesAt({ body }: RosterSheet, place: number, heading: string): string[] {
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

/** The values can belie the heading: "PM" may hold buses, not ticks, and "Travel mode" directions. */
function otherMeaning(meaning: Meaning, values: readonly string[]): Meaning | undefined {
  const hasBuses = values.some((text) => hasDigit(text) && text !== '0' && text !== '1');
  if (meaning === 'rides_to_school' && hasBuses) return 'am_bus';
  if (meaning === 'rides_home' && hasBuses) return 'pm_bus';
  return meaning === 'mode' && areDirections(values) ? 'direction' : undefined;
}

function describe(part: RosterSheet): Column[] {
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
    const repeat = (seen.get(key) ?? 0) + 1;
    seen.set(key, repeat);
    const { meaning, rank = Infinity } = knownHeading(heading) ?? {};
    const values = valuesAt(part, place, heading);
    const byValues = meaning && otherMeaning(meaning, values);
    const known = (meaning && repeat > 1 && isHomeward && FOR_RIDE_HOME[meaning]) || meaning;
    isHomeward ||= known === 'pm_bus' || known === 'pm_route';
    return {
      id: `column:${key}${repeat > 1 ? `:${repeat}` : ''}`,
      ...{ place, hidden, values, rank, title: heading || `${place + 1}` },
      known: byValues ? undefined : known,
      likely: known ? byValues : likelyHeading(heading),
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
      throw new FileRefusal(
        `Several columns are headed "${choice}". Choose by position: ${places}.`,
      );
    }
    if (!column && isOnlyPart) throw new FileRefusal(`No column is headed "${choice}".`);
    // A column that is mapped to both stays the bus. `readSheet` copies it to the route.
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
function adjustMeanings(columns: Column[], interview: Interview): void {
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
  const isInWhole = (part: Column): boolean =>
    keyOf(whole?.values[0] ?? '').includes(keyOf(part.values[0] ?? ''));
  const onlyPart = first ?? last;
  if (!whole || !onlyPart) return;
  if (first && last) {
    if (isInWhole(first) && isInWhole(last)) return change('name', 'ignore');
    // They may be a parent's names.
    change('first_name', 'ignore', false);
    change('last_name', 'ignore', false);
  } else if (isInWhole(onlyPart)) change(first ? 'first_name' : 'last_name', 'ignore');
  // "Name" beside only a first name is likely to be the surname.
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
  field in YES_NO_COLUMNS ||
  field === 'ignore' ||
  field.startsWith('second_') ||
  field.startsWith(ONLY);

const isSensitive = (field?: string): boolean => ASKED_ONCE.some((each) => each === field);

/** The answer that needs no question, if any. `rivals` are the filled columns that seem the same. */
function obviousField(
  column: Column,
  rivals: Column[],
  setup: ImportSetup,
  interview: Interview,
): string | undefined {
  const { known, hidden, title, values } = column;
  const isContested = rivals.some(
    (other) => other !== column && (other.known ?? interview.said(other.id)),
  );
  // The school's own export can be imported again with no question.
  const isInUse =
    keyOf(title) === keyOf(known ?? '') && setup.fieldsInUse.some((field) => field === known);
  const isClear = !hidden && !isContested && (!isSensitive(known) || isInUse);
  if (known === 'ignore' || (known && isClear)) return known;
  return values.length === 0 ? 'ignore' : undefined;
}

function decide(
  column: Column,
  rivals: Column[],
  setup: ImportSetup,
  interview: Interview,
): string | undefined {
  const { id, known, title, values } = column;
  const own = suggestionFor(column, setup);
  const best = minBy(rivals, (other) => (interview.said(other.id) ? -1 : other.rank)) ?? column;
  // A child may have two surnames, in a column each.
  const isSurname = (interview.said(id) ?? own) === 'last_name' && !known;
  const suggestion = best === column || isSurname ? own : 'ignore';
  const question = questionOn(column, suggestion);
  const obvious = interview.said(id) ? undefined : obviousField(column, rivals, setup, interview);
  if (obvious) {
    if (values.length > 0) interview.assume(question, obvious);
    return obvious;
  }
  // `--accept` never guesses which of several schools is meant, nor takes a sensitive field.
  if (SCHOOL_HEADINGS.includes(headingKey(title)) && !suggestion) return interview.ask(question);
  return interview.ask(question, isSensitive(suggestion) ? 'ignore' : (suggestion ?? 'ignore'));
}

function askAgainAboutTwins(filled: Column[], interview: Interview): void {
  for (const [field, same] of Object.entries(groupBy(filled, ({ field }) => field ?? 'ignore'))) {
    if (same.length < 2 || takesMany(field) || field in JOINED_BY) continue;
    const why = `Only one column can be "${COLUMN_LABELS[field as ColumnField]}".`;
    for (const question of same.map((column) => questionOn(column))) {
      interview.reopen({ ...question, text: `${why} ${question.text}` });
    }
  }
}

/** Gives each column its field, or asks for it. */
export function readColumns(part: RosterSheet, setup: ImportSetup, interview: Interview): Column[] {
  const columns = describe(part);
  applyMap(columns, interview, !part.label);
  adjustMeanings(columns, interview);
  // Again, since a column may only now have a meaning that `--map` gives to another.
  applyMap(columns, interview, !part.label);
  const filled = columns.filter(({ values }) => values.length > 0);
  const seems = memoize(
    (column: Column) => interview.said(column.id) ?? suggestionFor(column, setup),
  );
  for (const column of columns) {
    const field = seems(column);
    const rivals = field && !takesMany(field) ? filled.filter((it) => seems(it) === field) : [];
    const answer = decide(column, rivals, setup, interview);
    if (answer?.startsWith(ONLY)) column.only = answer.slice(ONLY.length);
    else if (column.values.length > 0 || rivals.length === 0) column.field = answer as ColumnField;
  }
  askAgainAboutTwins(filled, interview);
  return columns;
}
