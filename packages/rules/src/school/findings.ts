import {
  childStatusSchema,
  type ChildStatus,
  type Direction,
  type Finding,
  type FlagKind,
  type Trip,
} from '@school-transport/types';
import { aboardStatus, PLACE_OF } from '../child-state';
import { fitsDirection } from '../records';
import type { DayRide } from './child-days';
import { isStatus } from './no-trip';

type MaybeTrip = Pick<Trip, 'state'> | undefined;

/** The statuses that a child's record of a run can have. With no trip, nobody is left on a bus. */
export function statusesFor(direction: Direction, trip: MaybeTrip, isGuest = false): ChildStatus[] {
  const aboard = aboardStatus({ direction, state: trip?.state ?? 'completed' });
  return childStatusSchema.options.filter((status) => {
    if (status === 'not_marked') return true;
    if (status === 'on_bus' || status === 'boarded' || status === 'not_dropped') {
      return status === aboard && (trip !== undefined || direction === 'to_school');
    }
    if (PLACE_OF[status] === 'not_riding' && isGuest) return false;
    if (PLACE_OF[status] === 'left_early' && !trip) return false;
    return fitsDirection(status, direction);
  });
}

/** What a ride can be corrected to. Its own status, offered once it is resolved, reopens it. */
export function choicesFor({ run, trip, rider, state, resolved }: DayRide): ChildStatus[] {
  const all = statusesFor(run.direction, trip, rider?.guest);
  return [...(resolved ? [state.status] : []), ...all.filter((status) => status !== state.status)];
}

const STILL_ABOARD: Finding[] = [
  'dropped',
  'returned',
  'transferred',
  'not_marked',
  'absent',
  'collected',
  'confirmed_safe',
];

/** Likeliest first. */
const FINDINGS: Record<FlagKind, Finding[]> = {
  child_not_dropped: STILL_ABOARD,
  brought_back: ['handed_over', 'dropped', 'confirmed_safe'],
  moved_not_found: ['arrived', 'handed_over', 'confirmed_safe'],
  phones_disagree: ['record_stands', 'dropped', 'returned', 'transferred'],
  no_bus_check: ['bus_searched', 'not_searched'],
  late_action: ['counted', 'not_counted'],
  no_ride_home: ['collected', 'staying', 'other_bus', 'dropped', 'confirmed_safe'],
  other_bus_not_found: ['arrived', 'absent', 'collected', 'staying', 'confirmed_safe'],
  bus_not_started: ['running_late', 'not_running', 'ran_unrecorded'],
  guest_unmatched: ['visitor'],
  open_too_long: STILL_ABOARD,
  phone_silent: [],
};

export function findingsFor(kind: FlagKind, direction: Direction, trip: MaybeTrip): Finding[] {
  const statuses = statusesFor(direction, trip);
  return FINDINGS[kind].filter((finding) => !isStatus(finding) || statuses.includes(finding));
}
