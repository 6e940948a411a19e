import { counter } from '@school-transport/rules';
import type {
  BusOverview,
  ChildState,
  ChildStatus,
  CountedTrip,
  Listing,
  Ride,
  Run,
  WhereaboutsView,
} from '@school-transport/types';
import type { BadgeProps } from '@school-transport/ui';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { LEVEL_LOOKS } from '../flags/levels';
import { otherDay, timeOf, type Calendar } from './calendar';

// These labels say only what was recorded, and name the day unless it is today.

const { flags, rides, today, trip: tripWords } = strings.transporter;
const { busName, direction: directions } = strings.common;

export type Status = Required<BadgeProps>;

interface Look extends Omit<Status, 'label'> {
  /** The time that is shown with it. */
  at?: keyof ChildState & `${string}At`;
}

const LOOKS: Record<ChildStatus | 'unknown', Look> = {
  not_marked: { tone: 'warning', icon: 'unmarked' },
  on_bus: { tone: 'info', icon: 'bus', at: 'boardedAt' },
  boarded: { tone: 'done', icon: 'done', at: 'boardedAt' },
  not_dropped: { tone: 'warning', icon: 'warning', at: 'boardedAt' },
  dropped: { tone: 'done', icon: 'dropOff', at: 'droppedAt' },
  absent: { tone: 'neutral', icon: 'info', at: 'explainedAt' },
  collected: { tone: 'neutral', icon: 'info', at: 'explainedAt' },
  staying: { tone: 'neutral', icon: 'school', at: 'explainedAt' },
  other_bus: { tone: 'neutral', icon: 'switch', at: 'explainedAt' },
  transferred: { tone: 'warning', icon: 'switch', at: 'explainedAt' },
  returned: { tone: 'warning', icon: 'school', at: 'explainedAt' },
  unknown: { tone: 'warning', icon: 'warning' },
};

/** "Today", unless the reply is from an earlier day. */
export function dayTitle(calendar: Calendar): string {
  const day = otherDay(calendar.fetchedOn, calendar);
  return day ? today.earlierDay(day) : today.title;
}

export function noTrip(calendar: Calendar, date = calendar.fetchedOn): string {
  const day = otherDay(date, calendar);
  return day ? dotted(day, tripWords.noneRecorded) : tripWords.noneYet;
}

export interface TripLine {
  /** The direction, with whether it has ended and any other day; or that there is no trip. */
  what: string;
  count?: string;
  /** Under way today. */
  running: boolean;
}

/** Children are "on board" only on a morning trip that is running now. */
export function tripLine(trip: CountedTrip | null, calendar: Calendar): TripLine {
  if (!trip) return { what: noTrip(calendar), running: false };
  const day = otherDay(trip.date, calendar);
  const ended = trip.state === 'completed';
  const running = !ended && !day;
  const { done, of } = counter(trip.direction, trip);
  const morningCount = running ? tripWords.onBoard : tripWords.boarded;
  const count = trip.direction === 'to_school' ? morningCount : tripWords.dropped;
  const direction = directions[trip.direction];
  return {
    what: dotted(day, ended ? tripWords.ended(direction) : direction),
    count: count(`${done}/${of}`),
    running,
  };
}

export function busStatus({ trip }: BusOverview, calendar: Calendar): BadgeProps {
  const { what, count, running } = tripLine(trip, calendar);
  return { label: dotted(what, count), tone: running ? 'brand' : 'neutral' };
}

export function runLine({ direction, date }: Run, calendar: Calendar): string {
  return dotted(directions[direction], otherDay(date, calendar));
}

function atLevel(level: keyof typeof LEVEL_LOOKS, label: string): Status {
  return { ...LEVEL_LOOKS[level], label: rides.atLevel(flags.levels[level], label) };
}

/** Never green, because something may have happened to the child since. */
export function whereaboutsStatus(whereabouts: WhereaboutsView, calendar: Calendar): Status {
  const { place, level, busNumber, at } = whereabouts;
  const when = at ? timeOf(at, calendar) : otherDay(calendar.fetchedOn, calendar);
  const label = dotted(rides.places[place], busNumber && busName(busNumber), when);
  if (level) return atLevel(level, label);
  return { label, tone: place === 'unknown' ? 'warning' : 'info', icon: 'stop' };
}

/** A ride with an open flag takes that flag's level, whatever its status. */
export function rideStatus(ride: Ride, calendar: Calendar): Status {
  const { status, date, corrected, resolved, lateTaps } = ride;
  const { at: field, tone, icon } = LOOKS[status];
  const at = field ? ride[field] : null;
  const nothingYet = status === 'not_marked' && !ride.tripId;
  const said = nothingYet
    ? noTrip(calendar, date)
    : dotted(rides.status(status, at && timeOf(at, calendar)), !at && otherDay(date, calendar));
  const label = dotted(
    said,
    corrected && rides.corrected,
    resolved && rides.resolved,
    lateTaps && rides.lateTaps,
  );
  if (ride.flag) return atLevel(ride.level ?? 'unknown', label);
  if (lateTaps) return { label, tone: 'warning', icon: 'warning' };
  // An earlier day's mark is grey, because green would be read as "safe today".
  const faded = resolved || nothingYet || (tone === 'done' && date !== calendar.today);
  return { label, tone: faded ? 'neutral' : tone, icon };
}

/** Which trip a ride's status is about. */
export function rideLine({ busNumber, direction, tripState }: Ride): string {
  return dotted(
    busName(busNumber),
    directions[direction],
    tripState && rides.tripStates[tripState],
  );
}

export function listedRide(ride: Listing[keyof Listing]): string {
  return ride ? dotted(busName(ride.busNumber), ride.stopName) : rides.noRide;
}

/** One line if a child rides the same way in both directions, else one for each. */
export function listingLines(listing: Listing): string[] {
  const [to, from] = [listedRide(listing.to_school), listedRide(listing.from_school)];
  if (to === from) return [to];
  return [rides.listed(directions.to_school, to), rides.listed(directions.from_school, from)];
}
