import { nameOfPlace, SKIP_LABELS, type FileSummary } from '@school-transport/roster';
import {
  ROSTER_FIELDS,
  type ImportAnswers,
  type ImportReport,
  type Rename,
  type RosterChange,
} from '@school-transport/types';
import type { FileReport } from './import-file';
import { quoted } from './questions';
import { counted } from './terminal';

const LISTED = 20;

const RIDES: Record<keyof ImportReport['rides'], string> = {
  sameBothWays: 'the same both ways',
  otherBusHome: 'home on another bus',
  otherStopHome: 'home to another stop',
  toSchoolOnly: 'only to school',
  homeOnly: 'only home',
};

function describeSource(source: FileSummary['source']): string {
  if ('encoding' in source) return `Read as ${source.encoding}.`;
  const { sheets, unread } = source;
  const rest = unread.length > 0 ? ` Not read: "${unread.join('", "')}".` : '';
  return `Read the sheet${sheets.length > 1 ? 's' : ''} "${sheets.join('", "')}".${rest}`;
}

export function describeFile({ source, columns, ignored, accentedNames }: FileSummary): string[] {
  const absent = ROSTER_FIELDS.filter((field) => !columns[field] && field !== 'bus');
  const advice = 'encoding' in source ? ' (if these look wrong, use --encoding)' : '';
  const read = Object.entries(columns).filter(([field, heading]) => heading && heading !== field);
  return [
    describeSource(source),
    accentedNames.length > 0 && `Names as read: ${accentedNames.join(', ')}${advice}.`,
    read.length > 0 &&
      `Columns: ${read.map(([field, from]) => `${field} is "${from}"`).join(', ')}.`,
    ignored.length > 0 && `Columns ignored and not sent: ${ignored.join(', ')}.`,
    absent.length > 0 && `No column for: ${absent.join(', ')}.`,
  ].filter((line) => line !== false);
}

export function describeRename({ studentId, from, to }: Rename): string {
  return `${studentId} was ${from}, and is now ${to}`;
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
    ...Object.entries(SKIP_LABELS).flatMap(([reason, title]) =>
      section(
        title,
        skipped.filter((row) => row.reason === reason),
        (row) => [nameOfPlace(row), who(row)].filter(Boolean).join(': '),
      ),
    ),
  ];
}

function describeRides({ rides, children }: ImportReport): string[] {
  if (rides.sameBothWays === children.total) return [];
  const kinds = Object.keys(RIDES) as (keyof typeof RIDES)[];
  return [
    `Rides: ${kinds.map((kind) => counted(rides[kind], RIDES[kind], RIDES[kind])).join(', ')}.`,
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

/** Printed last, where it will be seen. */
function describeRisks({ lost, undone, noRideHome }: ImportReport): string[] {
  return [
    ...section(
      `Notes or phone numbers lost, for ${counted(lost.length, 'child', 'children')}`,
      lost,
      (child) => `${who(child)}: ${what(child.changes)}`,
    ),
    ...section(
      'Changes made by hand that are undone',
      undone,
      ({ name, what }) => `${name}: ${what}`,
    ),
    ...section('Warning: rode in today, with no ride home', noRideHome, who),
  ];
}

function describeAnswers(answers: ImportAnswers): string[] {
  const pairs = Object.entries(answers).map((pair) => quoted(pair.join('=')));
  return section('Answers used (change one with --answer)', pairs, String);
}

export function describeImport(report: FileReport): string[] {
  const { dryRun, needsAllowRemovals, renames } = report;
  const isHeldBack = dryRun && needsAllowRemovals;
  const renamed = 'Ids that seem to name other children, which needs --allow-renames';
  return [
    ...describeFile(report.file),
    ...describeAnswers(report.file.answers),
    ...describeChanges(report),
    ...describeRides(report),
    ...section(renamed, dryRun ? renames : [], describeRename),
    ...describeRisks(report),
    ...report.warnings.map((warning) => `Warning: ${warning}`),
    ...(isHeldBack ? ['Removing over a fifth of the school needs --allow-removals.'] : []),
    summary(report),
  ];
}
