import type { Direction, RosterField, RosterRow } from '@school-transport/types';
import type { ChildDraft } from './check';
import { ridesHomeAsTheyCame } from './list';
import { PERSON_FIELDS, ridesGoing, type ListedChild, type ListedRide } from './roster';
import type { Seat } from './stops';

/** A field that a file lacks is left as it is stored. */

export type Fields = ReadonlySet<RosterField>;

/** A platform leaves these out of a row to say that the ride is the usual one. */
const ALWAYS_SENT: RosterField[] = ['bus', 'pm_bus', 'pm_stop', 'stop_order', 'pm_stop_order'];

/** The fields of rows that come with no list of them: each that any row has, even empty. */
export function fieldsIn(rows: readonly RosterRow[]): RosterField[] {
  const fields = new Set<string>(ALWAYS_SENT);
  for (const row of rows) for (const field in row) fields.add(field);
  return [...fields] as RosterField[];
}

const valuesOf = (rides: ListedRide[], property: 'bus' | 'stopName'): string =>
  [...new Set(rides.map((ride) => ride[property]))].sort().join('\n');

const isDaily = ({ weekdays, firstDay, lastDay }: ListedRide): boolean =>
  !weekdays && !firstDay && !lastDay;

function keptSeat(ride: ListedRide, { place }: ChildDraft): Seat {
  const orderColumn = ride.direction === 'to_school' ? 'stop_order' : 'pm_stop_order';
  return { ...ride, place, orderColumn, givenOrder: '' };
}

/** One direction's seats, with what the file cannot say taken from the stored rides. */
function keepRides(draft: ChildDraft, way: Direction, was: ListedChild, fields: Fields): Seat[] {
  const [seats, stored] = [ridesGoing(draft.seats, way), ridesGoing(was.rides, way)];
  const morning = ridesGoing(was.rides, 'to_school');
  const isOwn = (property: 'bus' | 'stopName'): boolean =>
    way === 'from_school' && valuesOf(stored, property) !== valuesOf(morning, property);
  const saysWays = fields.has('direction') || fields.has('am_bus');
  if (!saysWays && !fields.has('pm_bus') && isOwn('bus')) {
    // A child who had both rides and now has no bus has left, and a stop can say "no ride".
    const isRider = seats.length > 0 || (morning.length === 0 && draft.reason === 'no_bus');
    const stopName = fields.has('pm_stop') && stored.length === 1 && seats[0]?.stopName;
    const kept = stored.map((ride) => keptSeat(stopName ? { ...ride, stopName } : ride, draft));
    return isRider ? kept : [];
  }
  const hasPlainStop = fields.has('stop');
  const keepsStop =
    way === 'to_school'
      ? !hasPlainStop
      : !fields.has('pm_stop') &&
        (!hasPlainStop || (!fields.has('direction') && isOwn('stopName')));
  const [seat] = seats;
  if (!seat || seats.length > 1) return seats;
  const stopName = seat.stopName || ridesGoing(draft.seats, 'to_school')[0]?.stopName;
  const alike = stored.find(
    (ride) => ride.bus === seat.bus && (keepsStop || ride.stopName === stopName),
  );
  const saysDays = fields.has('days') || fields.has('start_date') || fields.has('end_date');
  if (stored.length > 1 && alike && !saysDays) return stored.map((ride) => keptSeat(ride, draft));
  const ride = stored.length === 1 ? stored[0] : undefined;
  if (!ride) return seats;
  if (keepsStop) seat.stopName ||= ride.stopName;
  if (!fields.has('days')) seat.weekdays = ride.weekdays;
  if (!fields.has('start_date')) seat.firstDay = ride.firstDay;
  if (!fields.has('end_date')) seat.lastDay = ride.lastDay;
  return seats;
}

export function keepMissing(draft: ChildDraft, was: ListedChild, fields: Fields): void {
  for (const [field, property] of PERSON_FIELDS) {
    if (!fields.has(field)) draft[property] ||= was[property];
  }
  // Most children ride alike both ways and every day, so a file with stops leaves nothing to keep.
  const isUsual = ridesHomeAsTheyCame(was) && was.rides.every(isDaily) && fields.has('stop');
  if (isUsual || was.rides.length === 0) return;
  draft.seats = [
    ...keepRides(draft, 'to_school', was, fields),
    ...keepRides(draft, 'from_school', was, fields),
  ];
}
