import type { CorrectRide, MatchGuest, Reopening, Run, VoidTrip } from '@school-transport/types';
import { hasBoarded, PLACE_OF } from '../child-state';
import { toInstant } from '../time';
import { lineFor, lineOf, noAmendment, withStatus, type Author } from './amendment';
import type { SchoolDay } from './day';
import type { CorrectionLine, Excerpt, TripFacts } from './facts';
import { choicesFor, firstDayKept, mayHaveRun } from './choices';
import { reopenable } from './lines';
import type { CorrectionRuling } from './resolutions';
import { answersOf, isTappedAboard, rideOnRun, ridesIn, runOfTrip, tripOfRun } from './rides';

/** One bus's whole day, with the children whom it or the request names. */
export interface BusExcerpt extends Excerpt {
  bus: Pick<Run, 'busId' | 'busNumber'>;
  /** Today, which tells whether the bus is past its time. */
  day: SchoolDay;
}

/** Each refuses whatever was asked from a screen that is out of date. */
export type CorrectionRule<Request> = (
  excerpt: BusExcerpt,
  request: Request,
  author: Author,
) => CorrectionRuling;

export function reopenResolution(
  { lines, trips }: BusExcerpt,
  { resolutionId, tripId }: Reopening,
  author: Author,
): CorrectionRuling {
  const line = reopenable(lines).find(({ id }) => id === resolutionId);
  if (line?.tripId !== tripId) return { refused: 'flag_changed' };
  const { flag, closes } = line;
  const reviews = (trips.find(({ id }) => id === tripId)?.refusals ?? [])
    .filter(({ declinedBy }) => declinedBy === resolutionId)
    .map(({ id }) => ({ id }));
  return {
    ...noAmendment(tripId),
    lines: [lineOf(author, line, { finding: 'reopened', flag, closes })],
    reviews,
  };
}

export function correctRide(
  excerpt: BusExcerpt,
  request: CorrectRide,
  author: Author,
): CorrectionRuling {
  const { date, direction, tripId, riderId, was, status } = request;
  const { today, bus, children, trips } = excerpt;
  if (date < firstDayKept(today)) return { refused: 'too_old_to_correct' };
  const run = { ...bus, date, direction, tripId };
  const ride = rideOnRun(excerpt, run, riderId);
  const isListed = children.get(riderId)?.seats[direction]?.busId === bus.busId;
  const isKnown = isListed || ride.rider || ride.lines.length + ride.refusals.length > 0;
  if (!isKnown || (date > today && !ride.trip)) return { refused: 'unknown_child' };
  const isSameRun = tripId ? ride.trip?.direction === direction : !tripOfRun(trips, run);
  if (!isSameRun || ride.state.status !== was) return { refused: 'record_changed' };
  if (!choicesFor(ride, mayHaveRun(run, excerpt.day)).includes(status))
    return { refused: 'finding_does_not_fit' };
  if (status === ride.recorded) {
    return {
      ...noAmendment(tripId),
      lines: [lineFor(author, ride, children, { finding: 'reopened' })],
    };
  }
  const lines = [lineFor(author, ride, children, { finding: status })];
  return { ...withStatus(author, ride, children, status), lines };
}

export function matchGuest(
  excerpt: BusExcerpt,
  { tripId, guestId, childId }: MatchGuest,
  author: Author,
): CorrectionRuling {
  const { children, today } = excerpt;
  const rides = ridesIn(excerpt).filter(({ run }) => run.tripId === tripId);
  const ride = rides.find(({ rider }) => rider?.guest && rider.id === guestId);
  const student = children.get(childId ?? '');
  if (!ride || (childId && !student)) return { refused: 'unknown_child' };
  if (ride.run.date < firstDayKept(today)) return { refused: 'too_old_to_correct' };
  // A match is taken back before another is made, so that two transporters cannot cross.
  if (!hasBoarded(ride.recorded) || Boolean(ride.childId) === Boolean(childId))
    return { refused: 'record_changed' };
  const own = rides.find((it) => childId && it.childId === childId && hasBoarded(it.recorded));
  if (own && isTappedAboard(own)) return { refused: 'already_on_trip' };
  const said = student
    ? { finding: 'matched' as const, childId, childName: student.name }
    : { finding: 'unmatched' as const };
  const lines = [lineFor(author, ride, children, said)];
  // A transporter had put the child on this trip. The guest's taps now tell of that one ride.
  if (own) lines.push(lineFor(author, own, children, { finding: 'not_marked' }));
  return {
    ...(own ? withStatus(author, own, children, 'not_marked') : noAmendment(tripId)),
    lines,
    match: { guestId, childId },
  };
}

/** How many children the trip still has, for whom no transporter has answered. */
export function stillAboard(trip: TripFacts, lines: CorrectionLine[]): number {
  return ridesIn({ trips: [trip], lines }).filter(
    (ride) =>
      ride.trip &&
      PLACE_OF[ride.recorded] === 'aboard' &&
      ride.recorded !== 'boarded' &&
      answersOf(ride).length === 0,
  ).length;
}

export function voidTrip(
  { trips, lines, today }: BusExcerpt,
  { tripId }: VoidTrip,
  author: Author,
): CorrectionRuling {
  const trip = trips.find(({ id }) => id === tripId);
  if (!trip) return { refused: 'unknown_trip' };
  if (trip.state === 'void') return { refused: 'trip_closed' };
  if (trip.date < firstDayKept(today) && trip.state !== 'in_progress')
    return { refused: 'too_old_to_correct' };
  if (stillAboard(trip, lines) > 0) return { refused: 'children_aboard' };
  const line = lineOf(author, runOfTrip(trip), { finding: 'voided' });
  return { ...noAmendment(tripId), lines: [line], voidedAt: trip.endedAt ?? toInstant(author.now) };
}

/** The answer to "No buses today?". It is kept under the first bus that was expected. */
export function noBusesLine(
  { facts, runs, noBusesToday }: SchoolDay,
  date: string,
  author: Author,
): CorrectionLine | undefined {
  const bus =
    facts.buses.find(({ id }) => runs.dueAt(id, 'to_school') < Infinity) ?? facts.buses[0];
  if (!bus || noBusesToday !== 'ask' || date !== facts.date) return undefined;
  const run = {
    busId: bus.id,
    busNumber: bus.number,
    date,
    direction: 'to_school' as const,
    tripId: null,
  };
  return lineOf(author, run, { finding: 'no_buses' });
}
