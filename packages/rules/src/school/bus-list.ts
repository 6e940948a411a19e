import type {
  BriefFlag,
  BusOverview,
  CountedTrip,
  Flag,
  FlagKind,
  Tally,
} from '@school-transport/types';
import { childStates } from '../child-state';
import { tally } from '../counts';
import { groupBy } from '../group-by';
import { currentTrip } from '../trips-in-view';
import { byBusNumber } from '../names';
import type { BusFacts, TripFacts } from './facts';
import type { Reading } from './reading';

/** Apps that know only five kinds raise their loudest alarm for any child who left unseen. */
export const BRIEF_KIND: Record<FlagKind, BriefFlag['kind'] | null> = {
  child_not_dropped: 'child_not_dropped',
  brought_back: 'child_not_dropped',
  moved_not_found: 'child_not_dropped',
  phones_disagree: 'child_not_dropped',
  no_bus_check: 'no_bus_check',
  late_action: 'late_action',
  no_ride_home: null,
  other_bus_not_found: null,
  bus_not_started: null,
  guest_unmatched: null,
  open_too_long: 'open_too_long',
  phone_silent: 'phone_silent',
};

function briefFlags(flags: Flag[]): BriefFlag[] {
  const briefs = new Map<string, BriefFlag>();
  for (const { tripId, direction, date, ...flag } of flags) {
    const kind = BRIEF_KIND[flag.kind];
    if (kind && tripId) briefs.set(kind + tripId, { kind, tripId, direction, date });
  }
  return [...briefs.values()];
}

export type TallyOf = (trip: TripFacts) => Tally;

/** For a trip all of whose riders are in the facts. */
export const tallyOfRiders: TallyOf = (trip) =>
  tally(childStates(trip, trip.riders, trip.records).values());

export function counted(trip: TripFacts, tallyOf: TallyOf): CountedTrip {
  const { id, busId, date, direction, state, sessionId, driverName, busCheckedBy } = trip;
  const { startedAt, endedAt, busCheckedAt, resumedAt } = trip;
  return {
    id,
    busId,
    date,
    direction,
    state,
    sessionId,
    driverName,
    busCheckedBy,
    startedAt,
    endedAt,
    busCheckedAt,
    resumedAt,
    ...tallyOf(trip),
  };
}

export function overviewOf(
  { school: { utcOffsetMinutes } }: Reading['facts'],
  { id, number, routeName, capacity, hasDriverCode, lastHeardAt, listed }: BusFacts,
  trip: CountedTrip | null,
  flags: Flag[],
): BusOverview {
  return {
    id,
    number,
    routeName,
    capacity,
    studentCount: Math.max(listed.to_school, listed.from_school),
    hasDriverCode,
    utcOffsetMinutes,
    trip,
    lastHeardAt,
    flags,
    concerns: briefFlags(flags),
  };
}

/** A bus that has left the roster stays in view while it has a trip or a flag. */
export function busListOf({ facts, flags }: Reading, tallyOf: TallyOf): BusOverview[] {
  const tripsOf = groupBy(facts.trips, ({ busId }) => busId);
  const flagsOf = groupBy(
    flags.map(({ flag }) => flag),
    ({ busId }) => busId,
  );
  return [...facts.buses].sort(byBusNumber).flatMap((bus) => {
    const trip = currentTrip(tripsOf.get(bus.id) ?? [], facts.school.today);
    if (!bus.active && !trip && !flagsOf.has(bus.id)) return [];
    return overviewOf(facts, bus, trip && counted(trip, tallyOf), flagsOf.get(bus.id) ?? []);
  });
}
