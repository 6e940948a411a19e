import type { Direction, RosterField, RosterRow } from '@school-transport/types';
import type { ChildDraft } from './check';
import { ridesHomeAsTheyCame } from './list';
import { PERSON_FIELDS, ridesGoing, type ListedChild, type ListedRide } from './roster';
import type { RideDraft } from './stops';

// A field that a file has no column for keeps its stored value.

export type Fields = ReadonlySet<RosterField>;

/** A platform that leaves these out means the usual ride, so they count as sent and empty. */
const ALWAYS_SENT: RosterField[] = ['bus', 'pm_bus', 'pm_stop', 'stop_order', 'pm_stop_order'];

/** For a request with no `fields`: every field that any row has, even empty. */
export function fieldsIn(rows: readonly RosterRow[]): RosterField[] {
  const fields = new Set<string>(ALWAYS_SENT);
  for (const row of rows) for (const field in row) fields.add(field);
  return [...fields] as RosterField[];
}

const valuesOf = (rides: ListedRide[], property: 'bus' | 'stopName'): string =>
  [...new Set(rides.map((ride) => ride[property]))].sort().join('\n');

const isDaily = ({ weekdays, firstDay, lastDay }: ListedRide): boolean =>
  !weekdays && !firstDay && !lastDay;

function keptRide(ride: ListedRide, { place }: ChildDraft): RideDraft {
  const orderColumn = ride.direction === 'to_school' ? 'stop_order' : 'pm_stop_order';
  return { ...ride, place, orderColumn, givenOrder: '' };
}

/** One direction's rides, with what the file has no column for taken from the stored ones. */
function keepRides(
  draft: ChildDraft,
  way: Direction,
  was: ListedChild,
  fields: Fields,
): RideDraft[] {
  const [listed, stored] = [ridesGoing(draft.rides, way), ridesGoing(was.rides, way)];
  const morning = ridesGoing(was.rides, 'to_school');
  const differsFromMorning = (property: 'bus' | 'stopName'): boolean =>
    way === 'from_school' && valuesOf(stored, property) !== valuesOf(morning, property);
  const saysWays = fields.has('direction') || fields.has('am_bus');
  // The file cannot give a different bus home, so the stored one stays.
  if (!saysWays && !fields.has('pm_bus') && differsFromMorning('bus')) {
    // Unless the child no longer rides. One who only ever rode home has no bus in such a file.
    const isRider = listed.length > 0 || (morning.length === 0 && draft.reason === 'no_bus');
    const stopName = fields.has('pm_stop') && stored.length === 1 && listed[0]?.stopName;
    const kept = stored.map((ride) => keptRide(stopName ? { ...ride, stopName } : ride, draft));
    return isRider ? kept : [];
  }
  const hasPlainStop = fields.has('stop');
  const keepsStop =
    way === 'to_school'
      ? !hasPlainStop
      : !fields.has('pm_stop') &&
        (!hasPlainStop || (!fields.has('direction') && differsFromMorning('stopName')));
  const [only] = listed;
  if (!only || listed.length > 1) return listed;
  const stopName = only.stopName || ridesGoing(draft.rides, 'to_school')[0]?.stopName;
  const alike = stored.find(
    (ride) => ride.bus === only.bus && (keepsStop || ride.stopName === stopName),
  );
  const saysDays = fields.has('days') || fields.has('start_date') || fields.has('end_date');
  // One row cannot give different rides on different days, so they stay while it matches one.
  if (stored.length > 1 && alike && !saysDays) return stored.map((ride) => keptRide(ride, draft));
  const ride = stored.length === 1 ? stored[0] : undefined;
  if (!ride) return listed;
  if (keepsStop) only.stopName ||= ride.stopName;
  if (!fields.has('days')) only.weekdays = ride.weekdays;
  if (!fields.has('start_date')) only.firstDay = ride.firstDay;
  if (!fields.has('end_date')) only.lastDay = ride.lastDay;
  return listed;
}

export function keepMissing(draft: ChildDraft, was: ListedChild, fields: Fields): void {
  for (const [field, property] of PERSON_FIELDS) {
    if (!fields.has(field)) draft[property] ||= was[property];
  }
  // Most children ride alike both ways and every day, so a file with stops leaves nothing to keep.
  const isUsual = ridesHomeAsTheyCame(was) && was.rides.every(isDaily) && fields.has('stop');
  if (isUsual || was.rides.length === 0) return;
  draft.rides = [
    ...keepRides(draft, 'to_school', was, fields),
    ...keepRides(draft, 'from_school', was, fields),
  ];
}
