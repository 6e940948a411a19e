import { counter } from '@school-transport/rules';
import type { Direction, MarkKind, Tally } from '@school-transport/types';

/** What the list is for just now: the mark that a tap makes, or why it makes none. */
export type Stage = MarkKind | 'no_trip' | 'ended';

export function isMarking(stage: Stage): stage is MarkKind {
  return stage === 'boarded' || stage === 'dropped';
}

/** How far this stage has got. Boarding counts the same way in both directions. */
export function progress(
  stage: Stage,
  direction: Direction,
  counts: Tally,
): ReturnType<typeof counter> {
  return counter(stage === 'boarded' ? 'to_school' : direction, counts);
}
