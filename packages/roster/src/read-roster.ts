import {
  ALL_ROSTER_FIELDS,
  MAX_ROSTER_ROWS,
  type ImportSetup,
  type RosterField,
  type RosterImport,
} from '@school-transport/types';
import { memoize, uniq } from 'es-toolkit';
import { readBuses } from './buses';
import { busKey, readBus } from './cells';
import { readColumns, type Column } from './columns';
import { fillDown } from './fill-down';
import { applyYesNoColumn, YES_NO_COLUMNS } from './yes-no-columns';
import { knownHeading } from './headings';
import { Interview, FileRefusal } from './interview';
import { busOf, readRows, sourcesOf, type TextRow } from './rows';
import { readDates, readDirections, readWeekdays } from './schedule';
import { findRosterSheets, type RosterSheet } from './sheets';
import { counted } from './text';
import type { FileResult, FileSummary, ImportChoices, Table } from './types';

const NAMES_SHOWN = 5;
/** More questions than this mean a misread column, and no form could show them. */
const QUESTIONS_AT_ONCE = 200;

type SheetWithColumns = RosterSheet & { columns: Column[] };

/** What is known of a file so far. */
interface Progress {
  parts: SheetWithColumns[];
  rows: TextRow[];
}

function titleOf({ parts }: Progress, field: RosterField): string {
  const found = parts.map(({ columns }) => sourcesOf(columns).get(field)).find(Boolean) ?? [];
  return found.map(({ title }) => title).join(' ');
}

function refuseIfLacking({ columns, headings }: SheetWithColumns, hasBus: boolean): void {
  const sources = sourcesOf(columns);
  const advice = [
    !sources.has('student_id') &&
      'No column for student_id: an id that stays with each child, such as an admission number. Add one, or say which column it is (--map student_id=HEADER).',
    !sources.has('name') && 'No column for name. Add one, or say which it is (--map name=HEADER).',
    !hasBus && 'No column for bus. Add one, or say which it is (--map bus=HEADER).',
  ].filter(Boolean);
  const header = `The header has: ${headings.filter(Boolean).join(', ')}.`;
  if (advice.length > 0) throw new FileRefusal([...advice, header].join('\n'));
}

function readSheet(part: SheetWithColumns, setup: ImportSetup, interview: Interview): TextRow[] {
  const { columns } = part;
  // A label may yet name the bus, so that is checked once the rows are read.
  refuseIfLacking(part, true);
  const sourced = readRows(part, columns, interview);
  const rows = sourced.map(({ row }) => row);
  const hasBus = columns.some(({ field }) => field === 'bus' || field === 'am_bus');
  if (interview.open.size === 0) refuseIfLacking(part, hasBus || rows.some(busOf));
  fillDown(rows, 'bus', interview);
  fillDown(rows, 'stop', interview);
  const known = new Set(setup.buses.map(busKey));
  const isRide = memoize((text?: string) => text && readBus(text, known).kind !== 'none');
  for (const column of columns) {
    const meaning = column.field && YES_NO_COLUMNS[column.field];
    if (!meaning) continue;
    const riders = sourced.filter(
      ({ row }) =>
        !row.status && row.name && [row.bus, row.am_bus, row.pm_bus].some((bus) => isRide(bus)),
    );
    applyYesNoColumn(column, meaning, riders, interview);
  }
  // A route column that stands in for the bus also gives the route's name.
  const routed = columns.find(({ field }) => field === 'bus' || field === 'am_bus');
  const isRoute = knownHeading(routed?.title ?? '')?.meaning.includes('route');
  if (routed && isRoute && !sourcesOf(columns).has('route')) {
    for (const { row, cells } of sourced)
      if (isRide(row.am_bus ?? row.bus)) row.route = cells[routed.place];
  }
  return rows;
}

/** The fields that the file has, even where it leaves them empty. */
function fieldsOf({ parts, rows }: Progress): RosterField[] {
  const fields = new Set(parts.flatMap(({ columns }) => [...sourcesOf(columns).keys()]));
  for (const { field } of parts.flatMap(({ columns }) => columns)) {
    const removes = field && YES_NO_COLUMNS[field]?.removes;
    if (removes === 'am_bus' || removes === 'pm_bus') fields.add(removes);
  }
  const implied = (['bus', 'route', 'stop', 'direction'] as const).filter((field) =>
    rows.some((row) => row[field]),
  );
  return uniq([...fields, ...implied]);
}

/** Reads the sheets, the columns, the rows and then their values, stopping at a step with questions. */
function interpret(
  table: Table,
  setup: ImportSetup,
  interview: Interview,
  progress: Progress,
): RosterImport | undefined {
  const hasQuestions = (): boolean => interview.open.size > 0;
  const parts = findRosterSheets(table, interview);
  if (parts.reduce((sum, { body }) => sum + body.length, 0) > MAX_ROSTER_ROWS) {
    throw new FileRefusal(`The file has over ${counted(MAX_ROSTER_ROWS, 'row')}, the limit.`);
  }
  if (hasQuestions()) return undefined;
  progress.parts = parts.map((part) => ({ ...part, columns: readColumns(part, setup, interview) }));
  if (hasQuestions()) return undefined;
  progress.rows = progress.parts.flatMap((part) => readSheet(part, setup, interview));
  if (hasQuestions()) return undefined;
  const current = progress.rows.filter(({ status }) => !status);
  readDirections(current, titleOf(progress, 'direction'), interview);
  readWeekdays(current, interview);
  readDates(current, interview);
  readBuses(current, setup, interview);
  const children = current.filter((row) => row.student_id && row.name);
  if (!hasQuestions() && children.length > 1 && !children.some(busOf)) {
    throw new FileRefusal(
      "No child in this file has a bus. Write each rider's bus on their row, or say which column holds it (--map bus=HEADER).",
    );
  }
  const { capacity } = interview.used;
  const { encoding } = interview.given;
  return {
    // Of a child who is left out, only enough is sent to name them in the report.
    rows: progress.rows.map((row) => {
      const { line, sheet, student_id, name, status } = row;
      return status ? { line, sheet, student_id, name, status } : row;
    }),
    fields: fieldsOf(progress),
    capacity: capacity ? Number(capacity) : undefined,
    answers: encoding ? { ...interview.used, encoding } : interview.used,
    strictNames: true,
  };
}

function summaryOf({ sheets: all, encoding }: Table, progress: Progress): FileSummary {
  const { parts, rows } = progress;
  const sheets = parts.map(({ sheet }) => sheet.name);
  const unread = all.map(({ name }) => name).filter((name) => !sheets.includes(name));
  const ignored = parts
    .flatMap(({ columns }) => columns)
    .filter(({ field, title, place }) => field === 'ignore' && title !== `${place + 1}`);
  const texts =
    rows.length > 0
      ? [...rows.map(({ name }) => name), ...rows.map(({ stop }) => stop)]
      : (all[0]?.rows.slice(0, 200).flatMap(({ cells }) => cells) ?? []);
  const accented = uniq(texts.filter((text): text is string => /[^ -~]/.test(text ?? '')));
  const titles = ALL_ROSTER_FIELDS.map((field) => [field, titleOf(progress, field)]);
  return {
    source: encoding ? { encoding } : { sheet: sheets[0] ?? '', sheets, unread },
    columns: Object.fromEntries(titles) as FileSummary['columns'],
    ignored: uniq(ignored.map(({ title }) => title)),
    accentedNames: accented.slice(0, NAMES_SHOWN),
  };
}

/** A table as the rows to import, or else the questions or faults that stand in the way. */
export function readRoster(
  table: Table,
  setup: ImportSetup,
  choices: ImportChoices = {},
): FileResult {
  const interview = new Interview(setup.answers, choices);
  const progress: Progress = { parts: [], rows: [] };
  let roster: RosterImport | undefined;
  let message = '';
  try {
    roster = interpret(table, setup, interview, progress);
  } catch (error) {
    if (!(error instanceof FileRefusal)) throw error;
    message = error.message;
  }
  const { open, answered, problems } = interview;
  const common = { summary: summaryOf(table, progress), answered: [...answered.values()] };
  if (message) return { ...common, state: 'refused', message, problems: [] };
  if (roster && problems.length > 0) {
    const message = 'The file has faults, so nothing was imported.';
    return { ...common, state: 'refused', message, problems };
  }
  if (roster && open.size === 0) return { ...common, state: 'ready', roster };
  const questions = [...open.values()].slice(0, QUESTIONS_AT_ONCE);
  return { ...common, state: 'questions', questions };
}
