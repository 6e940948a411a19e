import { nameOfPlace, type FileSummary } from '@school-transport/roster';
import { API_ERRORS, type ImportRefusal, type RosterProblem } from '@school-transport/types';
import { describeFile, describeRename } from './import-report';
import { OfficeRefusal } from './office-connection';

type Cause = NonNullable<RosterProblem['cause']>;

/** What to do about each cause of a fault. */
const ADVICE: Record<Exclude<Cause, 'two_runs'>, string> = {
  no_capacity:
    'To give every new bus the same number of seats, add --capacity 40, or another number.',
  wrong_encoding:
    'Save the original again as CSV UTF-8 or as a workbook, or name its encoding, as in --encoding windows-1250.',
  id_twice:
    'Give each child one row and an id of their own. If each ride has a row, name the column that says AM or PM with --map direction=HEADER, and the one for its weekdays with --map days=HEADER.',
};

function adviceOn(cause: Cause, { columns }: FileSummary): string | string[] {
  if (cause !== 'two_runs') return ADVICE[cause];
  // A route column that stands in for the bus cannot be left out.
  const options = (['route', 'run'] as const)
    .filter((field) => columns[field] && ![columns.bus, columns.am_bus].includes(columns[field]))
    .map((field) => `--map ${field}=`);
  if (options.length === 0) return [];
  return `If each bus makes one run each way, add ${options.join(' ')} to leave that out.`;
}

function andMore(listed: readonly unknown[], count = 0): string[] {
  return count > listed.length
    ? [`  and ${(count - listed.length).toLocaleString('en')} more`]
    : [];
}

function describeProblems(
  { problems = [], problemCount }: ImportRefusal,
  file: FileSummary,
): string[] {
  const faults = problems.map(({ column, message, ...place }) => {
    const heading = column ? `, column ${file.columns[column] || column}` : '';
    return `  ${nameOfPlace(place)}${heading}: ${message}`;
  });
  const causes = new Set(problems.flatMap(({ cause }) => cause ?? []));
  return [
    ...describeFile(file),
    API_ERRORS.invalid_roster[1],
    ...faults,
    ...andMore(problems, problemCount),
    ...[...causes].flatMap((cause) => adviceOn(cause, file)),
  ];
}

function describeRenames({ renames = [], renameCount }: ImportRefusal): string[] {
  return [
    API_ERRORS.ids_reused[1],
    ...renames.map((rename) => `  ${describeRename(rename)}`),
    ...andMore(renames, renameCount),
    "An id must stay with one child for good, or one child's marks show under another's name.",
    "Check that this is this school's file. If the ids were renumbered, give each child their old id and each newcomer an unused one.",
    'If these are the same children under new names, add --allow-renames.',
  ];
}

/** The server's refusal in the file's own headings, with the options that would get past it. */
export function explainRefusal(refusal: OfficeRefusal, file: FileSummary): OfficeRefusal {
  const { code, message, details } = refusal;
  const told = (lines: string[]): OfficeRefusal =>
    new OfficeRefusal(code, lines.join('\n'), details);
  if (code === 'invalid_roster') return told(describeProblems(details, file));
  if (code === 'ids_reused') return told(describeRenames(details));
  if (code !== 'too_many_removals') return refusal;
  return told([
    ...describeFile(file),
    message,
    "The file must hold all of the school's riders, under the same ids as before. See who is missing with --dry-run.",
    'Only if they no longer ride, add --allow-removals.',
  ]);
}
