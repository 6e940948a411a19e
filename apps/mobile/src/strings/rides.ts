import type { ChildStatus, Refusal, Tapped, TripState } from '@school-transport/types';
import { common } from './common';

const explanations = common.explanation;

/** What was recorded, and what follows its time. */
const statuses: Record<ChildStatus, [what: string, then?: string]> = {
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
};

const taps: Record<Tapped, string> = {
  boarded: 'Boarded',
  dropped: 'Dropped',
  undo: 'Undo',
  ...explanations,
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

function withTime(what: string, time?: string): string {
  return time ? `${what} ${time}` : what;
}

export const rides = {
  taps,
  tripStates,
  status(status: ChildStatus, time?: string): string {
    const [what, then] = statuses[status];
    return then ? `${withTime(what, time)}, ${then}` : withTime(what, time);
  },
  unaccounted: (status: string): string => `Unaccounted: ${status}`,
  corrected: 'corrected',
  resolved: 'resolved',
  lateTaps: 'a late mark is waiting',
  guest: 'Guest',
  asGuest: (name: string): string => `Rode as the guest “${name}”`,
  matchedTo: (name: string): string => `Matched to ${name}`,
  driver: (name: string): string => `Driver: ${name}`,
  bothWays: 'To and from school',
  noRide: 'No ride',
  listed: (direction: string, ride: string): string => `${direction}: ${ride}`,
  offRoster: 'No longer on the school’s roster',
  record: (tapped: Tapped, time?: string): string => withTime(taps[tapped], time),
  markedBy: (name: string | null): string => `marked by ${name ?? 'the driver'}`,
  byTransporter: 'put on the record by a transporter',
  fates: { stands: undefined, undone: 'undone', set_aside: 'set aside by a correction' },
  refused: (tapped: Tapped, when: string, reason: Refusal): string =>
    `“${taps[tapped]}”, tapped at ${when}, was refused: ${refusals[reason]}.`,
  history: {
    today: 'Today',
    empty: (days: number): string => `Nothing recorded in the last ${days} days`,
    emptyHelp: 'For earlier trips, ask your transport office for the register.',
    correct: 'Correct',
    explain: 'Explain',
  },
} as const;
