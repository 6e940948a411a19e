import type {
  ChildRecord,
  ChildState,
  ChildStatus,
  Direction,
  Explanation,
  RiderPlan,
  Student,
  Trip,
} from '@school-transport/types';
import { groupBy } from 'es-toolkit';
import {
  decidingRecord,
  fitsDirection,
  isExplanation,
  kindsOfPart,
  standingRecords,
  type RidePart,
  type StatedRecord,
} from './records';

type TripPhase = Pick<Trip, 'direction' | 'state'>;

/** Statuses grouped for counts and lists. To school, `aboard` is final: nobody is dropped. */
export type Place = 'to_board' | 'not_riding' | 'aboard' | 'left_early' | 'dropped';

export const PLACE_OF = {
  not_marked: 'to_board',
  absent: 'not_riding',
  collected: 'not_riding',
  staying: 'not_riding',
  other_bus: 'not_riding',
  on_bus: 'aboard',
  boarded: 'aboard',
  not_dropped: 'aboard',
  transferred: 'left_early',
  returned: 'left_early',
  dropped: 'dropped',
} as const satisfies Record<ChildStatus, Place>;

export function hasBoarded(status: ChildStatus): boolean {
  return PLACE_OF[status] !== 'to_board' && PLACE_OF[status] !== 'not_riding';
}

/** The status of a child who has boarded this trip, and of whom nothing later is recorded. */
export function aboardStatus({ direction, state }: TripPhase): ChildStatus {
  if (state === 'in_progress') return 'on_bus';
  return direction === 'to_school' ? 'boarded' : 'not_dropped';
}

function statusOf(
  trip: TripPhase,
  deciding: StatedRecord | undefined,
  plan?: RiderPlan,
): ChildStatus {
  if (!deciding) return plan?.reason ?? (plan?.toBus === undefined ? 'not_marked' : 'other_bus');
  return deciding.kind === 'boarded' ? aboardStatus(trip) : deciding.kind;
}

function timeOf(record: StatedRecord | undefined): string | null {
  return record && !record.untimed ? record.markedAt : null;
}

/** A child's status on a trip, from their records. Every screen, count, flag and export uses it. */
export function childState(
  trip: TripPhase,
  ofChild: readonly StatedRecord[] = [],
  plan?: RiderPlan,
): ChildState {
  const standing = standingRecords(ofChild);
  const deciding = decidingRecord(standing);
  const status = statusOf(trip, deciding, plan);
  return {
    status,
    boardedAt: timeOf(standing.boarding),
    droppedAt: status === 'dropped' ? timeOf(deciding) : null,
    explainedAt: isExplanation(status) ? timeOf(deciding) : null,
    corrected:
      Boolean(standing.leaving?.correctionId ?? standing.boarding?.correctionId) ||
      ofChild.some(({ setAsideBy }) => setAsideBy),
  };
}

/** By student id, in the riders' order. A guest whose boarding was undone is no longer a rider. */
export function childStates(
  trip: TripPhase,
  riders: readonly Pick<Student, 'id' | 'guest' | 'plan'>[],
  records: readonly ChildRecord[],
): Map<string, ChildState> {
  const byChild = groupBy(records, ({ studentId }) => studentId);
  const states = new Map<string, ChildState>();
  for (const { id, guest, plan } of riders) {
    const state = childState(trip, byChild[id], plan);
    if (!guest || state.status !== 'not_marked') states.set(id, state);
  }
  return states;
}

const EXPLAINABLE: Record<Place, RidePart | null> = {
  to_board: 'excuse',
  not_riding: 'excuse',
  aboard: 'leaving',
  left_early: 'leaving',
  dropped: null,
};

/** What a driver may say of a child now. */
export function explanationsFor(direction: Direction, status: ChildStatus): Explanation[] {
  const part = EXPLAINABLE[PLACE_OF[status]];
  return (part ? kindsOfPart(part) : [])
    .filter(isExplanation)
    .filter((kind) => kind !== status && fitsDirection(kind, direction));
}
