import { choicesOf, examplesOf, type Interview } from './interview';
import { busOf, type TextRow } from './rows';
import { counted } from './text';

// Printed lists often name a bus or a stop only on the first row of its group.

/** The cells that are copied down together. */
const CELLS = { bus: ['bus', 'am_bus', 'pm_bus'], stop: ['stop'] } as const;
type Field = keyof typeof CELLS;

export function fillDown(rows: readonly TextRow[], field: Field, interview: Interview): void {
  const valueOf = field === 'bus' ? busOf : (row: TextRow): string | undefined => row.stop;
  const blanks: [row: TextRow, above: TextRow][] = [];
  let above: TextRow | undefined;
  let repeats = 0;
  for (const row of rows.filter(({ status }) => status !== 'total')) {
    // A stop is not carried to another bus.
    if (field === 'stop' && above && busOf(row) !== busOf(above)) above = undefined;
    if (valueOf(row)) {
      if (above && valueOf(above) === valueOf(row)) repeats += 1;
      above = row;
    } else if (above && row.student_id && row.name && !row.status) {
      if (field === 'bus' || !(row.stop_order ?? row.pm_stop)) blanks.push([row, above]);
    }
  }
  const id = `empty:${field}`;
  // In a grouped list, empty cells outnumber repeats. Otherwise they mean no bus or no stop.
  const isGrouped = blanks.length > repeats && (blanks.length > 1 || blanks[0]?.[0].stop);
  if (!isGrouped && !interview.given[id]) return;
  const answer = interview.ask({
    id,
    text: `The ${field} is empty for ${counted(blanks.length, 'child', 'children')}. What does that mean?`,
    examples: examplesOf(blanks, ([row, over]) => `${row.name}, under ${valueOf(over)}`),
    choices: choicesOf({ above: `The same ${field} as above`, none: `They have no ${field}` }),
  });
  if (answer !== 'above') return;
  for (const [row, over] of blanks) for (const cell of CELLS[field]) row[cell] = over[cell];
}
