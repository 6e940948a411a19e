import {
  childStatusSchema,
  HISTORY_DAYS,
  type ChildStatus,
  type Finding,
  type FlagKind,
  type Run,
} from '@school-transport/types';
import { aboardStatus, hasBoarded, PLACE_OF } from '../child-state';
import { fitsDirection } from '../records';
import { addDays } from '../school-day';
import { kindsOf } from './amendment';
import type { SchoolDay } from './day';
import type { Excerpt, RecordFacts, StoredFlag } from './facts';
import { isStatus } from './lines';
import { answersOf, type DayRide } from './rides';

/** The first day that a history shows, and that can be corrected. */
export function firstDayKept(today: string): string {
  return addDays(today, -HISTORY_DAYS);
}

/** A ride cannot be recorded as made until its bus has started, or is flagged as not started. */
export function mayHaveRun({ busId, date, direction }: Run, { facts, runs }: SchoolDay): boolean {
  return date < facts.date || runs.missedAt(busId, direction) !== undefined;
}

/** The records that giving a ride this status sets aside. */
export function takenBack({ standing }: DayRide, status: ChildStatus): RecordFacts[] {
  const { excuse, boarding, leaving } = standing;
  const shown = boarding ? [boarding, leaving] : [excuse];
  return shown.flatMap((record) =>
    record && !kindsOf(status).includes(record.kind) ? record : [],
  );
}

/**
 * The statuses that a ride can be given. Each takes back one tap at most, so that a wrong drop never
 * takes the boarding with it. `isPastTime` is `mayHaveRun`.
 */
export function statusesFor(ride: DayRide, isPastTime: boolean): ChildStatus[] {
  const {
    run: { direction },
    trip,
    guestName,
    recorded,
  } = ride;
  const aboard = aboardStatus({ direction, state: trip?.state ?? 'completed' });
  return childStatusSchema.options.filter((status) => {
    if (status === recorded || takenBack(ride, status).length > 1) return false;
    if (status === 'not_marked') return true;
    if (hasBoarded(status) && !trip && !isPastTime) return false;
    if (status === 'on_bus' || status === 'boarded' || status === 'not_dropped') {
      return status === aboard && (trip !== undefined || direction === 'to_school');
    }
    if (PLACE_OF[status] === 'not_riding' && guestName) return false;
    if (PLACE_OF[status] === 'left_early' && !trip) return false;
    return fitsDirection(status, direction);
  });
}

/** What a ride can be corrected to. Once its flag is answered, its own status reopens that flag. */
export function choicesFor(ride: DayRide, isPastTime: boolean): ChildStatus[] {
  return [...(answersOf(ride).length > 0 ? [ride.recorded] : []), ...statusesFor(ride, isPastTime)];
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
  aboard_overdue: STILL_ABOARD,
  child_not_dropped: STILL_ABOARD,
  need_help: ['dealt_with'],
  brought_back: ['handed_over', 'dropped', 'confirmed_safe'],
  moved_not_found: ['arrived', 'handed_over', 'confirmed_safe'],
  phones_disagree: ['record_stands', 'dropped', 'returned', 'transferred', 'confirmed_safe'],
  no_bus_check: ['bus_searched', 'not_searched'],
  no_ride_home: ['collected', 'staying', 'arrived', 'dropped', 'absent', 'confirmed_safe'],
  other_bus_not_found: ['arrived', 'absent', 'collected', 'staying', 'confirmed_safe'],
  ride_changed: ['dealt_with'],
  bus_not_started: ['running_late', 'not_running', 'ran_unrecorded'],
  open_too_long: ['bus_searched'],
  taps_held: ['dealt_with'],
  late_action: ['counted', 'not_counted'],
  guest_unmatched: ['visitor'],
};

/** The answers that an open flag takes. `ride` is its child's. */
export function findingsFor(
  flag: StoredFlag,
  ride: DayRide | undefined,
  { today, children }: Excerpt,
): Finding[] {
  const statuses = ride ? statusesFor(ride, true) : [];
  const mayHaveRiddenIn =
    flag.direction === 'from_school' && children.get(flag.childId ?? '')?.seats.to_school !== null;
  const fits = (finding: Finding): boolean => {
    if (finding === 'absent' && mayHaveRiddenIn) return false;
    if (finding === 'arrived') return flag.childId !== null;
    // On the day itself, the only answer to a missing check is to make one.
    if (finding === 'not_searched') return flag.date < today;
    if (finding === 'running_late') return flag.date === today;
    return !isStatus(finding) || statuses.includes(finding);
  };
  return [
    ...FINDINGS[flag.kind].filter(fits),
    ...(flag.level === 'paperwork' ? (['not_followed_up'] as const) : []),
  ];
}
