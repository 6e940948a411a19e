import type { Direction } from '@school-transport/types';
import { compact, maxBy } from 'es-toolkit';
import { readBus, readDirection } from './cells';
import { parseMap, positionIn } from './column-map';
import { headingKey, knownHeading, likelyHeading } from './headings';
import { choicesOf, examplesOf, FileRefusal, rowText, type Interview } from './interview';
import { hasDigit, isNumber, keyOf, tidy } from './text';
import type { Sheet, Table, TableRow } from './types';

/** How many rows may come before the roster's first: titles, notes and the header. */
export const TOP_ROWS = 50;
const HEADER_CHOICES = 5;

/** A sheet that holds the roster, or a part of it. */
export interface RosterSheet {
  sheet: Sheet;
  /** What a report calls it, where there is more than one. */
  label?: string;
  /** Empty ones, where the list has no header. */
  headings: string[];
  /** The header, and the titles above it. */
  top: TableRow[];
  body: TableRow[];
  /** What the sheet's name says of all its rows. */
  bus?: string;
  direction?: Direction;
}

/** The fields that these cells would name if they were the header. */
export function fieldsNamedBy(cells: readonly string[], interview: Interview): Set<string> {
  const mapped = parseMap(interview.choices.map);
  const nameOf = (cell: string): string | undefined => {
    const key = headingKey(cell);
    const said = interview.said(`column:${key}`);
    const meaning =
      mapped.find(({ column }) => column && headingKey(column) === key)?.field ??
      (said === 'ignore' ? key : said) ??
      knownHeading(cell)?.meaning ??
      likelyHeading(cell);
    return meaning === 'ignore' ? undefined : meaning;
  };
  return new Set(compact(cells.map((cell) => cell && !isNumber(cell) && nameOf(tidy(cell)))));
}

export function headsChildren(named: ReadonlySet<string>): boolean {
  return named.has('student_id') && (named.has('name') || named.has('last_name'));
}

/** The first row with headings for an id and a name, or else the one with the most known headings. */
function findHeader({ rows }: Sheet, interview: Interview): TableRow | undefined {
  const top = rows
    .slice(0, TOP_ROWS)
    .map((row) => ({ row, named: fieldsNamedBy(row.cells, interview) }));
  const worded = top.filter(({ row, named }) => named.size > 1 && !row.cells.some(isNumber));
  const ofChildren = top.filter(({ named }) => headsChildren(named));
  const first = ofChildren.find(({ named }) => named.size > 2) ?? ofChildren[0];
  return (first ?? maxBy(worded, ({ named }) => named.size))?.row;
}

export const widthOf = ({ cells }: TableRow): number => cells.filter(Boolean).length;

/** Null if the list has no header, and undefined while the question is open. */
function askForHeader({ rows }: Sheet, interview: Interview): TableRow | null | undefined {
  const top = rows.slice(0, TOP_ROWS).filter((row) => widthOf(row) > 1);
  const [first] = top.filter((row) => widthOf(row) > 2);
  if (!first)
    throw new FileRefusal('No list of children was found: it needs an id, a name and a bus.');
  const id = parseMap(interview.choices.map).find(({ field }) => field === 'student_id');
  const place = positionIn(id?.column);
  const isChild =
    place === undefined ? first.cells.some(isNumber) : hasDigit(first.cells[place] ?? '');
  const suggestion = isChild ? 'none' : `${first.line}`;
  if (place !== undefined) interview.given.header ??= suggestion;
  const lines = top.slice(0, HEADER_CHOICES);
  const answer = interview.ask({
    id: 'header',
    text: 'Which line holds the headings of the columns?',
    examples: examplesOf(top, rowText),
    choices: [
      ...lines.map((row) => ({ value: `${row.line}`, label: `Line ${row.line}: ${rowText(row)}` })),
      { value: 'none', label: 'None: the list has no headings' },
    ],
    suggestion,
  });
  return answer === 'none' ? null : lines.find(({ line }) => `${line}` === answer);
}

/** "Morning" over "Bus" and "Stop" is "Morning Bus" and "Morning Stop". */
function joinRows(upper: TableRow, lower: TableRow): string[] {
  let group = '';
  return Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, place) => {
    const [over, under] = [tidy(upper.cells[place] ?? ''), tidy(lower.cells[place] ?? '')];
    group = over || (under && group);
    return group === under ? under : `${group} ${under}`.trim();
  });
}

/** The header and the row below or above it, if the headings seem to take both. */
function headerPair(
  { rows }: Sheet,
  header: TableRow,
  interview: Interview,
): [TableRow, TableRow] | undefined {
  const at = rows.indexOf(header);
  const [above, below] = [rows[at - 1], rows[at + 1]];
  const isWords = (row?: TableRow): row is TableRow =>
    row !== undefined && widthOf(row) > 1 && !row.cells.some(hasDigit);
  const goesOn = isWords(below) && fieldsNamedBy(below.cells, interview).size > 1;
  if (goesOn && rowText(below) !== rowText(header)) return [header, below];
  const keys = compact(header.cells).map(headingKey);
  return isWords(above) && new Set(keys).size < keys.length ? [above, header] : undefined;
}

/** Undefined while a question is open. */
function partUnder(sheet: Sheet, header: TableRow, interview: Interview): RosterSheet | undefined {
  const under = (last: TableRow, headings: string[]): RosterSheet => {
    const start = sheet.rows.indexOf(last) + 1;
    return { sheet, headings, top: sheet.rows.slice(0, start), body: sheet.rows.slice(start) };
  };
  const pair = headerPair(sheet, header, interview);
  if (!pair) return under(header, header.cells.map(tidy));
  const answer = interview.ask({
    id: 'header-rows',
    text: `Do the headings take two rows, lines ${pair[0].line} and ${pair[1].line}?`,
    examples: pair.map(rowText),
    choices: choicesOf({ 2: 'Yes, read the two together', 1: `No, only line ${header.line}` }),
    suggestion: '2',
  });
  if (answer === undefined) return undefined;
  return answer === '2' ? under(pair[1], joinRows(...pair)) : under(header, header.cells.map(tidy));
}

/** Such a sheet takes the headings of `like`, another sheet. With none, the office is asked. */
function partWithNoKnownHeader(
  sheet: Sheet,
  like: RosterSheet | undefined,
  interview: Interview,
): RosterSheet | undefined {
  const header = like ? null : askForHeader(sheet, interview);
  if (header !== null) return header && partUnder(sheet, header, interview);
  const start = sheet.rows.findIndex((row) => widthOf(row) > 2);
  const [top, body] = [sheet.rows.slice(0, start), sheet.rows.slice(start)];
  const width = Math.max(...body.slice(0, TOP_ROWS).map(({ cells }) => cells.length));
  return { sheet, headings: like?.headings ?? Array<string>(width).fill(''), top, body };
}

export function busNamedBy(text: string): string | undefined {
  const { kind, number } = readBus(tidy(text), new Set());
  return kind === 'bus' && keyOf(text).startsWith('bus') ? number : undefined;
}

/** What to do with each sheet. A workbook's only list, and a sheet named for a bus, need no question. */
function useOf(
  sheet: Sheet,
  hasHeader: boolean,
  alone: boolean,
  interview: Interview,
): string | undefined {
  const id = `sheet:${keyOf(sheet.name)}`;
  const chosen = interview.choices.sheets;
  const direction = sheet.name.length > 1 && hasHeader && readDirection(sheet.name);
  const way = direction && direction !== 'both' ? direction : undefined;
  if (chosen) interview.given[id] = chosen.includes(sheet.name) ? 'read' : 'skip';
  if (chosen?.includes(sheet.name) && chosen.length > 1 && way) interview.given[id] = way;
  const question = {
    id,
    text: `Does the sheet "${sheet.name}" list children who ride now?`,
    examples: examplesOf(sheet.rows, rowText),
    choices: choicesOf({
      read: 'Yes, read it',
      skip: 'No, leave it out',
      to_school: 'Yes, for the ride to school',
      from_school: 'Yes, for the ride home',
    }),
    suggestion: way,
  };
  const isList = hasHeader || sheet.rows.some((row) => widthOf(row) > 2);
  const isPlain = alone || (hasHeader && busNamedBy(sheet.name));
  const usual = sheet.hidden || !(isList || alone) ? 'skip' : isPlain && 'read';
  if (!usual || interview.said(id)) return interview.ask(question);
  interview.assume(question, usual);
  return usual;
}

/** The sheets to read, each under its header. */
export function findRosterSheets({ sheets }: Table, interview: Interview): RosterSheet[] {
  const names = sheets.map(({ name }) => name);
  const unknown = names[0] && interview.choices.sheets?.find((name) => !names.includes(name));
  if (unknown)
    throw new FileRefusal(
      `There is no sheet "${unknown}". The workbook has "${names.join('", "')}".`,
    );
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new FileRefusal('The file is empty.');
  const lists = filled.filter(
    ({ hidden, rows }) => !hidden && rows.some((row) => widthOf(row) > 2),
  );
  const wanted = filled.flatMap((sheet) => {
    const header = findHeader(sheet, interview);
    const alone = lists.length === 1 && lists[0] === sheet;
    const use = filled.length === 1 ? 'read' : useOf(sheet, Boolean(header), alone, interview);
    const direction = use === 'to_school' || use === 'from_school' ? use : undefined;
    return use === 'skip' ? [] : [{ sheet, header, direction } as const];
  });
  if (interview.open.size > 0) return [];
  if (wanted.length === 0) throw new FileRefusal('Every sheet is left out. Choose one to read.');
  const headed = wanted.map(({ sheet, header }) => header && partUnder(sheet, header, interview));
  let like = headed.find(Boolean);
  return wanted.flatMap(({ sheet, header, direction }, index) => {
    const part = header ? headed[index] : partWithNoKnownHeader(sheet, like, interview);
    like ??= part;
    const label = wanted.length > 1 ? sheet.name : undefined;
    return part ? { ...part, label, direction, bus: busNamedBy(sheet.name) } : [];
  });
}
