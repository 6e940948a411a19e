import type { ChildState, Direction, Tally } from '@school-transport/types';
import { PLACE_OF, type Place } from './child-state';

type Stated = Pick<ChildState, 'status'>;

export function tally(states: Iterable<Stated>): Tally {
  const at: Record<Place, number> = {
    to_board: 0,
    not_riding: 0,
    aboard: 0,
    left_early: 0,
    dropped: 0,
  };
  for (const { status } of states) at[PLACE_OF[status]]++;
  const boarded = at.aboard + at.left_early + at.dropped;
  return {
    total: at.to_board + at.not_riding + boarded,
    boarded,
    dropped: at.dropped,
    notRiding: at.not_riding,
    leftEarly: at.left_early,
  };
}

/** The large counter: on board of all to school, dropped of boarded from school. */
export function counter(direction: Direction, counts: Tally): { done: number; of: number } {
  return direction === 'to_school'
    ? { done: counts.boarded, of: counts.total }
    : { done: counts.dropped, of: counts.boarded };
}

export interface Gaps<Of> {
  /** Boarded, and neither dropped nor explained. Drops are recorded only from school. */
  stillOnBus: Of;
  neverMarked: Of;
}

/** How many are not accounted for. */
export function gapCounts(direction: Direction, counts: Tally): Gaps<number> {
  const { total, boarded, dropped, notRiding, leftEarly } = counts;
  return {
    stillOnBus: direction === 'from_school' ? boarded - dropped - leftEarly : 0,
    neverMarked: total - boarded - notRiding,
  };
}

/** Who is not accounted for. */
export function gaps<Rider extends { id: string }>(
  direction: Direction,
  riders: readonly Rider[],
  states: ReadonlyMap<string, Stated>,
): Gaps<Rider[]> {
  const at = (place: Place): Rider[] =>
    riders.filter(({ id }) => {
      const state = states.get(id);
      return state && PLACE_OF[state.status] === place;
    });
  return {
    stillOnBus: direction === 'from_school' ? at('aboard') : [],
    neverMarked: at('to_board'),
  };
}

export function isOverCapacity(bus: { studentCount: number; capacity: number }): boolean {
  return bus.studentCount > bus.capacity;
}
