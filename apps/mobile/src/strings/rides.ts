import type {
  ChildStatus,
  Refusal,
  Tapped,
  TripState,
  WhereaboutsPlace,
} from '@school-transport/types';

export const explanations = {
  absent: 'Absent',
  collected: 'Collected by an adult',
  staying: 'Staying at school',
  other_bus: 'On another bus',
  transferred: 'Moved to another bus',
  returned: 'Brought back to school',
};

/** What was recorded, and what follows its time. */
const statuses: Record<ChildStatus | 'unknown', [what: string, then?: string]> = {
  not_marked: ['Not marked'],
  on_bus: ['Boarded'],
  boarded: ['Boarded'],
  not_dropped: ['Boarded', 'no drop recorded'],
  dropped: ['Dropped'],
  absent: [explanations.absent],
  collected: [explanations.collected],
  staying: [explanations.staying],
  other_bus: [explanations.other_bus],
  transferred: [explanations.transferred],
  returned: [explanations.returned],
  unknown: ['Unknown'],
};

const taps: Record<Tapped | 'unknown', string> = {
  boarded: 'Boarded',
  dropped: 'Dropped',
  undo: 'Undo',
  ...explanations,
  unknown: 'Unknown',
};

const places: Record<WhereaboutsPlace, string> = {
  not_seen: 'Not seen on a bus today',
  on_bus: 'On the bus',
  rode_in: 'Rode in',
  dropped: 'Dropped',
  with_adult: 'With an adult',
  with_school: 'With the school',
  between_buses: 'Between buses',
  with_nobody: 'Nobody is known to have them',
  confirmed_safe: 'Confirmed safe',
  not_followed_up: 'Not followed up',
  unknown: 'Whereabouts unknown',
};

const refusals: Record<Refusal, string> = {
  trip_ended: 'it arrived after the trip had ended',
  trip_cancelled: 'the trip had been cancelled',
  not_on_this_bus: 'the child was not on this trip’s list',
  no_drops_to_school: 'drops are not recorded on the way to school',
  not_boarded: 'the child was not marked as boarded',
  unknown_mark: 'there was no such mark',
  marked_on_another_phone: 'the child was marked on another phone',
  undo_too_late: 'it was more than 10 minutes after the mark',
  drop_stands: 'the child was already marked as dropped',
  not_to_school: 'it cannot be said on the way to school',
  already_boarded: 'the child was already marked as boarded',
  already_dropped: 'the child was already marked as dropped',
  already_left: 'the child was already said to have left the bus',
  explanation_stands: 'the child had since been said to have left the bus',
  set_by_transporter: 'a transporter had set the record',
  too_many_actions: 'the bus had sent too many taps',
  unknown: 'this app is too old to say why',
};

const tripStates: Record<TripState, string> = {
  in_progress: 'trip not ended',
  completed: 'trip ended',
  void: 'trip cancelled',
};

function withTime(what: string, time?: string | null): string {
  return time ? `${what} ${time}` : what;
}

export const rides = {
  taps,
  tripStates,
  places,
  lastKnown: 'Last known',
  medicalNote: 'Medical note',
  status(status: keyof typeof statuses, time?: string | null): string {
    const [what, then] = statuses[status];
    return then ? `${withTime(what, time)}, ${then}` : withTime(what, time);
  },
  atLevel: (level: string, status: string): string => `${level}: ${status}`,
  corrected: 'corrected',
  resolved: 'answered',
  lateTaps: 'a late mark is waiting',
  guest: 'Guest',
  asGuest: (name: string): string => `Rode as the guest “${name}”`,
  matchedTo: (name: string): string => `Matched to ${name}`,
  driver: (name: string): string => `Driver: ${name}`,
  bothWays: 'To and from school',
  noRide: 'No ride',
  listed: (direction: string, ride: string): string => `${direction}: ${ride}`,
  offRoster: 'No longer on the school’s roster',
  record: (tapped: keyof typeof taps, time?: string | null): string => withTime(taps[tapped], time),
  metBy: (name: string): string => `met by ${name}`,
  markedBy: (name: string | null): string => `marked by ${name ?? 'the driver'}`,
  byTransporter: 'put on the record by a transporter',
  fates: {
    stands: undefined,
    undone: 'undone',
    set_aside: 'set aside by a correction',
    unknown: 'may not stand',
  },
  refused: (tapped: keyof typeof taps, when: string, reason: Refusal): string =>
    `“${taps[tapped]}”, tapped at ${when}, was refused: ${refusals[reason]}.`,
  history: {
    today: 'Today',
    empty: (days: number): string => `Nothing recorded in the last ${days} days`,
    emptyHelp: 'For earlier trips, ask your transport office for the register.',
    correct: 'Correct',
  },
} as const;
