import { MOST_CHILDREN_NAMED, type ChildStatus, type Correction } from '@school-transport/types';
import { groupBy } from 'es-toolkit';
import { PLACE_OF } from '../child-state';
import { byName } from '../names';
import { DAY_MS } from '../time';
import type { CorrectionLine } from './facts';

/** Corrections are shown to colleagues for this long, and so many at most. */
export const CORRECTIONS_SHOWN_MS = 4 * DAY_MS;
export const MOST_CORRECTIONS_SHOWN = 20;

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
  return Object.values(byRide).map((lines) => {
    const line = (lines.filter(({ finding }) => isStatus(finding)).at(-1) ?? lines[0]) as Line;
    return { status: isStatus(line.finding) ? line.finding : 'not_marked', line, lines };
  });
}

/** By the key of the flag: the latest answer to it, unless that has been taken back. */
export function answersByKey(oldestFirst: readonly CorrectionLine[]): Map<string, CorrectionLine> {
  const answers = new Map<string, CorrectionLine>();
  for (const line of oldestFirst) {
    if (!line.closes) continue;
    if (line.finding === 'reopened') answers.delete(line.closes);
    else answers.set(line.closes, line);
  }
  return answers;
}

/** The answers about a whole bus that can be taken back. A child's is corrected on their ride. */
export function reopenable(oldestFirst: readonly CorrectionLine[]): CorrectionLine[] {
  return [...answersByKey(oldestFirst).values()].filter(
    ({ riderId, finding }) => !riderId && finding !== 'counted',
  );
}

/** Lines as the corrections that they are part of, newest first. */
export function correctionViews(oldestFirst: readonly CorrectionLine[]): Correction[] {
  return Object.values(groupBy(oldestFirst, ({ id }) => id))
    .reverse()
    .map((lines) => {
      const { riderId, childId, childName, was, closes, ...shared } = lines[0] as CorrectionLine;
      const named = lines.flatMap(({ riderId, childId, childName, was }) =>
        riderId ? { id: childId ?? riderId, name: childName ?? '', was } : [],
      );
      const children = [...new Map(named.map((child) => [child.id, child])).values()];
      return {
        ...shared,
        childCount: children.length,
        children: children.slice(0, MOST_CHILDREN_NAMED).sort(byName),
      };
    });
}

/** What colleagues are shown of the latest lines. */
export function correctionsShown(lately: readonly CorrectionLine[]): Correction[] {
  const reopenableIds = new Set(reopenable(lately).map(({ id }) => id));
  return correctionViews(lately)
    .slice(0, MOST_CORRECTIONS_SHOWN)
    .map((view) => (reopenableIds.has(view.id) ? { ...view, reopenable: true } : view));
}
