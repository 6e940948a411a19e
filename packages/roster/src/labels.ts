import { readBus } from './cells';
import { choicesOf, examplesOf, rowText, type Interview } from './interview';
import { busNamedBy, widthOf } from './sheets';
import { idOf } from './text';
import type { TableRow } from './types';

/** What labels such as "Bus 7" or "Waiting list", each alone on a line, say of the rows below. */
export interface Section {
  bus?: string;
  stop?: string;
  skip?: string;
}

/** A number alone in the bus column is a bus with no children, if the next rows have their own. */
export function isEmptyBus(label: string, next: TableRow[], busPlace: number): boolean {
  const haveBuses = next.every((row) => widthOf(row) < 2 || row.cells[busPlace]);
  return haveBuses && readBus(label, new Set()).kind === 'bus';
}

/** The section that a label starts. One with no rows under it is a footer, and is not asked about. */
export function sectionUnder(
  label: string,
  next: TableRow[],
  above: Section,
  interview: Interview,
): Section {
  const under = next.filter((row) => widthOf(row) > 1);
  if (under.length === 0) return above;
  const answer = interview.ask({
    id: `label:${idOf(label)}`,
    text: `"${label}" stands alone on its line. What does it say of the children under it?`,
    examples: examplesOf(under, rowText),
    choices: choicesOf({
      ignore: 'Nothing: read them as usual',
      skip: 'They do not ride: leave them out',
      bus: 'It is their bus',
      stop: 'It is their stop',
    }),
    suggestion: busNamedBy(label) && 'bus',
  });
  if (answer === 'bus' || answer === 'skip') return { [answer]: label };
  return { bus: above.bus, stop: answer === 'stop' ? label : undefined };
}
