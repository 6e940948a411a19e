import {
  API_ERRORS,
  ROSTER_FIELDS,
  type ImportReport,
  type RosterChange,
  type RosterProblem,
} from '@school-transport/types';
import type { Reading } from './roster-file/read-roster-file';
import { counted } from './terminal';

const LISTED = 20;

function describeReading({ source, columns, ignored, accentedNames }: Reading): string[] {
  const absent = ROSTER_FIELDS.filter((field) => !columns[field]);
  const isText = 'encoding' in source;
  const advice = isText ? ' (if these look wrong, use --encoding)' : '';
  return [
    isText ? `Read as ${source.encoding}.` : `Read the sheet "${source.sheet}".`,
    accentedNames.length > 0 && `Names as read: ${accentedNames.join(', ')}${advice}.`,
    ignored.length > 0 && `Columns ignored and not sent: ${ignored.join(', ')}.`,
    absent.length > 0 && `No column for: ${absent.join(', ')}.`,
  ].filter((line) => line !== false);
}

export function describeProblems(reading: Reading, problems: readonly RosterProblem[]): string[] {
  const faults = problems.map(({ line, column, message }) => {
    const place = column ? `, column ${reading.columns[column] || column}` : '';
    return `  line ${line}${place}: ${message}`;
  });
  return [...describeReading(reading), API_ERRORS.invalid_roster[1], ...faults];
}

function section<Item>(title: string, items: Item[], describe: (item: Item) => string): string[] {
  if (items.length === 0) return [];
  const more =
    items.length > LISTED ? [`  and ${items.length - LISTED} more (--json lists all)`] : [];
  return [`${title}:`, ...items.slice(0, LISTED).map((item) => `  ${describe(item)}`), ...more];
}

function who({ studentId, name }: { studentId: string; name: string }): string {
  return `${studentId} ${name}`.trim();
}

function what(changes: RosterChange[]): string {
  return changes.map(({ field, from, to }) => `${field} "${from}" to "${to}"`).join(', ');
}

function describeChanges({ children, buses, skipped }: ImportReport): string[] {
  return [
    ...section('Buses added', buses.added, (bus) => `Bus ${bus}`),
    ...section(
      'Buses changed',
      buses.changed,
      ({ bus, changes }) => `Bus ${bus}: ${what(changes)}`,
    ),
    ...section('Buses removed', buses.removed, (bus) => `Bus ${bus}`),
    ...section('Added', children.added, (child) => `${who(child)}, Bus ${child.bus}`),
    ...section('Moved', children.moved, (child) => `${who(child)}: ${what(child.changes)}`),
    ...section('Changed', children.changed, (child) => `${who(child)}: ${what(child.changes)}`),
    ...section('Removed', children.removed, (child) => `${who(child)}, Bus ${child.bus}`),
    ...section('Skipped, having no bus', skipped, (row) => `line ${row.line}: ${who(row)}`),
  ];
}

function summary({ dryRun, children, buses, skipped }: ImportReport): string {
  const size = `${counted(children.total, 'child', 'children')} on ${counted(buses.total, 'bus', 'buses')}`;
  const tally = (count: number, word: string): string => counted(count, word, word);
  const counts = (['added', 'moved', 'changed', 'removed'] as const).map((kind) =>
    tally(children[kind].length, kind),
  );
  counts.push(tally(children.unchanged, 'unchanged'));
  if (skipped.length > 0) counts.push(tally(skipped.length, 'skipped'));
  return `${dryRun ? 'Dry run, nothing saved. The file has' : 'Imported'} ${size}: ${counts.join(', ')}.`;
}

export function describeImport(reading: Reading, report: ImportReport): string[] {
  const isHeldBack = report.dryRun && report.needsAllowRemovals;
  return [
    ...describeReading(reading),
    ...describeChanges(report),
    ...report.warnings.map((warning) => `Warning: ${warning}`),
    ...(isHeldBack ? ['Removing over a fifth of the school needs --allow-removals.'] : []),
    summary(report),
  ];
}
