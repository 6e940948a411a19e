import { PLACE_OF, type Place } from '@school-transport/rules';
import type {
  ChildState,
  ChildStatus,
  MarkKind,
  RecordKind,
  Tally,
  Trip,
} from '@school-transport/types';

/** The mark that a tap on a row makes now, or the reason why it makes none. */
export type Step = MarkKind | 'no_trip' | 'ended';

export function isMarking(step: Step): step is MarkKind {
  return step === 'boarded' || step === 'dropped';
}

/** Identifies a trip's run. Unlike the trip's id, it is unchanged when two phones' Starts merge. */
export function runKey({ busId, date, direction }: Trip): string {
  return `${busId}/${date}/${direction}`;
}

/**
 * What a step asks of a child: `due` needs a tap, `done` has had it, `excused` needs none because
 * of an explanation, and `elsewhere` is not this step's business.
 */
export type Duty = 'due' | 'done' | 'excused' | 'elsewhere';

const DUTIES: Record<MarkKind, Record<Place, Duty>> = {
  boarded: {
    to_board: 'due',
    not_riding: 'excused',
    aboard: 'done',
    left_early: 'done',
    dropped: 'done',
  },
  dropped: {
    to_board: 'elsewhere',
    not_riding: 'elsewhere',
    aboard: 'due',
    left_early: 'excused',
    dropped: 'done',
  },
};

export function dutyAt(step: MarkKind, status: ChildStatus): Duty {
  return DUTIES[step][PLACE_OF[status]];
}

export function countDuties(
  step: MarkKind,
  states: Iterable<{ status: ChildStatus }>,
): Record<Duty, number> {
  const counts = { due: 0, done: 0, excused: 0, elsewhere: 0 };
  for (const { status } of states) counts[dutyAt(step, status)]++;
  return counts;
}

/** The school planned it, and nobody on the bus has said anything, so there is nothing to undo. */
export function isPlanned({ status, explainedAt, corrected }: ChildState): boolean {
  return PLACE_OF[status] === 'not_riding' && explainedAt === null && !corrected;
}

/** A hold takes back only what was said at this step, so that Drop-off never undoes a boarding. */
export function holdUndoes(step: MarkKind, status: ChildStatus): boolean {
  if (PLACE_OF[status] === 'dropped') return step === 'dropped';
  const duty = dutyAt(step, status);
  return duty === 'done' || duty === 'excused';
}

/**
 * The record that gives a child each status. An undo names it, so that it never takes back
 * something that another phone has recorded since the driver looked.
 */
export const KIND_BEHIND: Record<ChildStatus, RecordKind | undefined> = {
  not_marked: undefined,
  on_bus: 'boarded',
  boarded: 'boarded',
  not_dropped: 'boarded',
  dropped: 'dropped',
  absent: 'absent',
  collected: 'collected',
  staying: 'staying',
  other_bus: 'other_bus',
  transferred: 'transferred',
  returned: 'returned',
};

/** The phone is in Boarding, and drops have begun. */
export function isBehind(step: Step, counts: Tally | undefined): boolean {
  return step === 'boarded' && !!counts?.dropped;
}
