import type { ChildStatus } from '@school-transport/types';
import { PLACE_OF } from '../child-state';
import { groupBy } from '../group-by';
import type { CorrectionLine } from './facts';

export function isStatus(finding: string): finding is ChildStatus {
  return Object.hasOwn(PLACE_OF, finding);
}

/** One child on one run that has no trip. */
export interface Stated<Line> {
  status: ChildStatus;
  /** The line that gives the status, or the first if none does. */
  line: Line;
  lines: Line[];
}

/** Where a run has no trip, the latest correction that gives a status is the child's whole record. */
export function statedWithNoTrip<Line extends CorrectionLine>(
  oldestFirst: readonly Line[],
): Stated<Line>[] {
  const byRide = groupBy(
    oldestFirst.filter(({ tripId, childId }) => !tripId && childId),
    ({ busId, date, direction, childId }) => [busId, date, direction, childId].join(),
  );
  return [...byRide.values()].map((lines) => {
    const line = (lines.filter(({ finding }) => isStatus(finding)).at(-1) ?? lines[0]) as Line;
    return { status: isStatus(line.finding) ? line.finding : 'not_marked', line, lines };
  });
}
