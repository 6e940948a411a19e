import { directionSchema, type Roster, type RosterEntry } from '@school-transport/types';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { flagBadge } from '../flags/levels';
import type { Calendar } from '../shared/calendar';
import {
  noTrip,
  rideStatus,
  runLine,
  whereaboutsStatus,
  type Status,
} from '../shared/status-words';

const words = strings.transporter.busDetail;
const { direction: directions } = strings.common;

function plain(label: string): Status {
  return { label, tone: 'neutral', icon: 'unmarked' };
}

/** A child's status on each of the roster's trips, and any flag that names them on another run. */
export function entryStatuses(
  entry: RosterEntry,
  { bus, trips, flags }: Roster,
  calendar: Calendar,
): Status[] {
  const { rides, listing } = entry;
  const statuses = rides.map((ride) => {
    const status = rideStatus(ride, calendar);
    return { ...status, label: dotted(status.label, directions[ride.direction]) };
  });
  for (const direction of directionSchema.options) {
    const missed =
      trips.some((trip) => trip.direction === direction) &&
      !rides.some((ride) => ride.direction === direction);
    if (missed && listing[direction]?.busId === bus.id)
      statuses.push(plain(dotted(words.notOnTrip, directions[direction])));
  }
  if (!entry.onList && !entry.guest) statuses.push(plain(words.notOnList));
  if (statuses.length === 0 && entry.onList)
    statuses.push({ ...plain(noTrip(calendar)), icon: 'clock' });

  // The child may be unaccounted for on another bus, whatever this bus's record says.
  const { level } = entry.whereabouts;
  if (level && !rides.some((ride) => ride.level === level))
    statuses.push(whereaboutsStatus(entry.whereabouts, calendar));

  for (const flag of flags) {
    const shown = rides.some(
      ({ date, direction }) => date === flag.date && direction === flag.direction,
    );
    if (shown || !flag.children.some(({ id }) => id === entry.id)) continue;
    const badge = flagBadge(flag);
    statuses.push({ ...badge, label: dotted(badge.label, runLine(flag, calendar)) });
  }
  return statuses;
}
