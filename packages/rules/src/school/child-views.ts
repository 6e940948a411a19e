import {
  HISTORY_DAYS,
  MOST_EVENTS_SHOWN,
  type ChildHistory,
  type FoundChild,
  type PastRide,
} from '@school-transport/types';
import { groupBy } from '../group-by';
import { addDays } from '../school-day';
import { toInstant } from '../time';
import { bareMarks, listingOf } from './bus-detail';
import {
  blankRide,
  byRideOrder,
  refOf,
  riderIdOf,
  rideView,
  tellingRides,
  type DayRide,
} from './child-days';
import type { ChildFacts, RecordFacts, TripFacts } from './facts';
import { choicesFor } from './findings';
import { tappedOf } from './flags';
import type { Reading } from './reading';
import { DIRECTIONS } from './runs';
import { correctionViews } from './today';

/** The first day that a history shows, and that can be corrected. */
export function firstDayKept(today: string): string {
  return addDays(today, -HISTORY_DAYS);
}

function ridesOfStudent({ days }: Reading, { id }: ChildFacts): DayRide[] {
  return days.flatMap(({ student, rides }) => (student?.id === id ? rides : [])).sort(byRideOrder);
}

function lastEventOf(rides: DayRide[]): FoundChild['lastEvent'] {
  const ride = rides.filter(({ standing }) => standing.boarding).at(-1);
  if (!ride?.standing.boarding) return null;
  const { droppedAt } = bareMarks(ride);
  const { direction, busNumber } = ride.run;
  const at = droppedAt ?? ride.standing.boarding.markedAt;
  return { kind: droppedAt ? 'dropped' : 'boarded', at, direction, busNumber };
}

/** A child who has left the roster is found only while they are on a bus or flagged. */
export function foundChildOf(reading: Reading, student: ChildFacts): FoundChild | undefined {
  const { runs, facts, days } = reading;
  const rides = ridesOfStudent(reading, student);
  const flagged = rides.filter(({ gap }) => gap).at(-1);
  const isRiding = rides.some(({ trip }) => trip?.state === 'in_progress');
  if (!student.onRoster && !flagged && !isRiding) return undefined;

  const told = days.flatMap((day) =>
    day.student?.id === student.id ? tellingRides(day, runs.now) : [],
  );
  const latest = flagged ?? told.sort(byRideOrder).at(-1);
  const seat = student.seats.to_school ?? student.seats.from_school;
  const bus = runs.buses.get(seat?.busId ?? rides.at(-1)?.run.busId ?? '');
  if (!bus) return undefined;
  const { id, number, routeName, capacity } = bus;
  return {
    ...refOf(student),
    stopName: seat?.stopName ?? '',
    stopOrder: seat?.stopOrder ?? 0,
    school: facts.school,
    bus: { id, number, routeName, capacity },
    listing: listingOf(runs, student),
    onRoster: student.onRoster,
    ride: latest ? rideView(latest) : null,
    lastEvent: lastEventOf(rides),
  };
}

function recordView(record: RecordFacts): PastRide['records'][number] {
  const { id, kind, untimed, markedAt, markedBy, undone, setAsideBy, correctionId } = record;
  return {
    id,
    kind,
    at: untimed ? null : markedAt,
    by: markedBy ?? null,
    fate: setAsideBy ? 'set_aside' : undone ? 'undone' : 'stands',
    corrected: correctionId !== undefined,
  };
}

export type OffsetOf = (trip: TripFacts) => number;

function pastRide(
  { facts }: Reading,
  ride: DayRide,
  offsetOf: OffsetOf,
  firstDay: string,
): PastRide {
  const { run, trip } = ride;
  const riderId = riderIdOf(ride);
  const ofRider = <Item extends { studentId?: string }>(items: Item[] = []): Item[] =>
    items.filter(({ studentId }) => studentId === riderId).slice(-MOST_EVENTS_SHOWN);
  const lines = facts.corrections.filter(
    (line) =>
      line.riderId === riderId &&
      line.busId === run.busId &&
      line.date === run.date &&
      line.direction === run.direction,
  );
  return {
    ...rideView(ride),
    utcOffsetMinutes: trip ? offsetOf(trip) : facts.school.utcOffsetMinutes,
    driverName: trip?.driverName ?? null,
    records: ofRider(trip?.records).map(recordView),
    refused: ofRider(trip?.refusals.filter(({ review }) => review !== 'counted')).map((tap) => ({
      id: tap.id,
      tapped: tappedOf(tap),
      reason: tap.reason,
      at: tap.tappedAt,
    })),
    corrections: correctionViews(lines).slice(0, MOST_EVENTS_SHOWN),
    choices: run.date >= firstDay ? choicesFor(ride) : [],
  };
}

/** Today's runs for which the child is listed, and of which nothing is there yet. */
function ridesToCome({ runs }: Reading, student: ChildFacts, rides: DayRide[]): DayRide[] {
  const date = runs.today;
  return DIRECTIONS.flatMap((direction) => {
    const busId = student.onRoster && student.seats[direction]?.busId;
    const isThere = ({ run }: DayRide): boolean =>
      run.date === date && run.direction === direction && run.busId === busId;
    if (!busId || rides.some((ride) => isThere(ride) && ride.trip?.state !== 'void')) return [];
    return blankRide(runs, refOf(student), { busId, date, direction });
  });
}

/** `id` is a student's, or else a guest's. The facts must hold their last 30 days. */
export function historyOf(
  reading: Reading,
  id: string,
  offsetOf: OffsetOf,
): ChildHistory | undefined {
  const { facts, runs, days, flags } = reading;
  const student = facts.children.find((child) => child.id === id);
  const rides = student
    ? ridesOfStudent(reading, student)
    : days.flatMap((day) => day.rides.filter(({ rider }) => rider?.guest && rider.id === id));
  const matched = facts.children.find((child) => child.id === rides[0]?.rider?.matchedTo);
  if (!student && matched) return historyOf(reading, matched.id, offsetOf);
  const child = student ? refOf(student) : rides[0]?.child;
  if (!child) return undefined;

  const firstDay = firstDayKept(runs.today);
  const shown = [...rides, ...(student ? ridesToCome(reading, student, rides) : [])]
    .filter(({ run, gap }) => gap ?? run.date >= firstDay)
    .sort(byRideOrder)
    .map((ride) => pastRide(reading, ride, offsetOf, firstDay));
  return {
    child: { ...child, onRoster: student?.onRoster ?? false, listing: listingOf(runs, student) },
    school: facts.school,
    flags: flags
      .map(({ flag }) => ({ ...flag, children: flag.children.filter((each) => each.id === id) }))
      .filter(({ children }) => children.length > 0),
    days: [...groupBy(shown, ({ date }) => date)]
      .map(([date, rides]) => ({ date, rides }))
      .reverse(),
    serverTime: toInstant(facts.now),
  };
}
