import type { Direction } from '@school-transport/types';
import { compact, maxBy } from 'es-toolkit';
import { readBus, readDirection } from './cells';
import { parseMap, positionIn } from './column-map';
import { headingKey, knownHeading, likelyHeading } from './headings';
import { choicesOf, examplesOf, Refusal, rowText, type Interview } from './interview';
import { hasDigit, isNumber, keyOf, tidy } from './text';
import type { Sheet, Table, TableRow } from './types';

/** How many rows may come before the roster's first: titles, notes and the header. */
export const TOP_ROWS = 50;
const HEADER_CHOICES = 5;

/** A sheet that holds the roster, or a part of it. */
export interface Part {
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

/** What these cells would name, were they the header. */
export function namedBy(cells: readonly string[], interview: Interview): Set<string> {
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

export function namesChildren(named: ReadonlySet<string>): boolean {
  return named.has('student_id') && (named.has('name') || named.has('last_name'));
}

/** The first row that heads a list of children, or else the one that names the most. */
function findHeader({ rows }: Sheet, interview: Interview): TableRow | undefined {
  const top = rows.slice(0, TOP_ROWS).map((row) => ({ row, named: namedBy(row.cells, interview) }));
  const worded = top.filter(({ row, named }) => named.size > 1 && !row.cells.some(isNumber));
  const ofChildren = top.filter(({ named }) => namesChildren(named));
  const first = ofChildren.find(({ named }) => named.size > 2) ?? ofChildren[0];
  return (first ?? maxBy(worded, ({ named }) => named.size))?.row;
}

export const widthOf = ({ cells }: TableRow): number => cells.filter(Boolean).length;

/** Null where the list has no header. */
function askForHeader({ rows }: Sheet, interview: Interview): TableRow | null | undefined {
  const top = rows.slice(0, TOP_ROWS).filter((row) => widthOf(row) > 1);
  const [first] = top.filter((row) => widthOf(row) > 2);
  if (!first) throw new Refusal('No list of children was found: it needs an id, a name and a bus.');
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

function partUnder(sheet: Sheet, header: TableRow, interview: Interview): Part | undefined {
  const at = sheet.rows.indexOf(header);
  const [above, below] = [sheet.rows[at - 1], sheet.rows[at + 1]];
  const isWords = (row?: TableRow): row is TableRow =>
    row !== undefined && widthOf(row) > 1 && !row.cells.some(hasDigit);
  const keys = compact(header.cells).map(headingKey);
  const goesOn = isWords(below) && namedBy(below.cells, interview).size > 1;
  const goesBack = isWords(above) && new Set(keys).size < keys.length;
  const isRepeat = below && rowText(below) === rowText(header);
  const pair =
    goesOn && !isRepeat ? ([header, below] as const) : goesBack && ([above, header] as const);
  const rows =
    pair &&
    interview.ask({
      id: 'header-rows',
      text: `Do the headings take two rows, lines ${pair[0].line} and ${pair[1].line}?`,
      examples: pair.map(rowText),
      choices: choicesOf({ 2: 'Yes, read the two together', 1: `No, only line ${header.line}` }),
      suggestion: '2',
    });
  if (rows === undefined) return undefined;
  const isPair = pair && rows === '2';
  const start = sheet.rows.indexOf(isPair ? pair[1] : header) + 1;
  const headings = isPair ? joinRows(...pair) : header.cells.map(tidy);
  return { sheet, headings, top: sheet.rows.slice(0, start), body: sheet.rows.slice(start) };
}

/** With no header of its own, a sheet has the columns of `like`, or else only positions. */
function partWithoutHeader(sheet: Sheet, like?: Part): Part {
  const start = sheet.rows.findIndex((row) => widthOf(row) > 2);
  const [top, body] = [sheet.rows.slice(0, start), sheet.rows.slice(start)];
  const width = Math.max(...body.slice(0, TOP_ROWS).map(({ cells }) => cells.length));
  return { sheet, headings: like?.headings ?? Array<string>(width).fill(''), top, body };
}

export function busNamedBy(text: string): string | undefined {
  const { kind, number } = readBus(tidy(text), new Set());
  return kind === 'bus' && keyOf(text).startsWith('bus') ? number : undefined;
}

/** What to do with each sheet. A workbook's only list, and one named for a bus, are simply read. */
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
export function findParts({ sheets }: Table, interview: Interview): Part[] {
  const names = sheets.map(({ name }) => name);
  const unknown = names[0] && interview.choices.sheets?.find((name) => !names.includes(name));
  if (unknown)
    throw new Refusal(`There is no sheet "${unknown}". The workbook has "${names.join('", "')}".`);
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length === 0) throw new Refusal('The file is empty.');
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
  if (wanted.length === 0) throw new Refusal('Every sheet is left out. Choose one to read.');
  const headed = wanted.map(({ sheet, header }) => header && partUnder(sheet, header, interview));
  let like = headed.find(Boolean);
  return wanted.flatMap(({ sheet, header, direction }, index) => {
    const asked = header || like ? null : askForHeader(sheet, interview);
    if (asked === undefined) return [];
    const part = header
      ? headed[index]
      : asked
        ? partUnder(sheet, asked, interview)
        : partWithoutHeader(sheet, like);
    like ??= part;
    const label = wanted.length > 1 ? sheet.name : undefined;
    return part ? { ...part, label, direction, bus: busNamedBy(sheet.name) } : [];
  });
}
