import {
  MOST_EVENTS_SHOWN,
  type ChildHistory,
  type FoundChild,
  type PastRide,
} from '@school-transport/types';
import { groupBy } from 'es-toolkit';
import { toInstant } from '../time';
import { listingOf, type Fleet } from './bus-views';
import { personKey } from './child-days';
import type { ChildFacts, Excerpt, RecordFacts, StoredFlag } from './facts';
import { choicesFor, firstDayKept, mayHaveRun, takenBack } from './choices';
import { childOf, flagView, refOf, rideView, whereaboutsView } from './flag-views';
import { correctionViews } from './lines';
import { blankRide, byRideOrder, rideOnRun, ridesIn, tappedOf, type DayRide } from './rides';
import { DIRECTIONS } from './runs';

/** Some children's rides, and their open flags, whose trips and lines the excerpt also holds. */
export interface ChildExcerpt extends Excerpt {
  open: StoredFlag[];
}

type School = Omit<Fleet, 'flagCounts'>;

/** Those that are stored, and a blank one wherever a flag looks for the child. */
function ridesOf(excerpt: ChildExcerpt, all: DayRide[], id: string, isGuest: boolean): DayRide[] {
  const isTheirs = (it: Pick<DayRide, 'childId'> & { riderId: string | null }): boolean =>
    isGuest ? !it.childId && it.riderId === id : it.childId === id;
  const rides = all.filter(
    (ride) =>
      isTheirs(ride) &&
      // Being listed on a cancelled trip is no ride, and nor is a guest's boarding that was undone.
      !(
        (ride.guestName || ride.trip?.state === 'void') &&
        ride.recorded === 'not_marked' &&
        ride.lines.length + ride.refusals.length === 0
      ),
  );
  for (const flag of excerpt.open.filter(isTheirs)) {
    const isThere = ({ run }: DayRide): boolean =>
      run.busId === flag.busId && run.date === flag.date && run.direction === flag.direction;
    if (!rides.some(isThere)) rides.push(rideOnRun(excerpt, flag, flag.riderId ?? id));
  }
  return rides.sort(byRideOrder);
}

/** A child who has left the roster is found only while they are on a trip, looked for, or flagged. */
export function foundChildren(
  { school, days, buses }: School,
  excerpt: ChildExcerpt,
  students: ChildFacts[],
): FoundChild[] {
  const all = ridesIn(excerpt);
  return students.flatMap((student) => {
    const rides = ridesOf(excerpt, all, student.id, false);
    const views = rides.map((ride) => rideView(ride, excerpt.open));
    const flagged = views.filter(({ flag }) => flag).at(-1);
    const isRiding = rides.some(({ trip }) => trip?.state === 'in_progress');
    if (!student.onRoster && !flagged && !isRiding && !days[0].children.get(student.id)?.awaits)
      return [];
    const told = views.filter(({ status, resolved }) => status !== 'not_marked' || resolved);
    const seat = student.seats.to_school ?? student.seats.from_school;
    const busId = seat?.busId ?? rides.at(-1)?.run.busId ?? student.usualBusId;
    const bus = buses.find(({ id }) => id === busId);
    if (!bus) return [];
    const { id, number, routeName, capacity } = bus;
    return {
      ...refOf(student),
      stopName: seat?.stopName ?? '',
      stopOrder: seat?.stopOrder ?? 0,
      school,
      bus: { id, number, routeName, capacity },
      listing: listingOf(student),
      onRoster: student.onRoster,
      ride:
        flagged ?? told.filter(({ status }) => status === 'on_bus').at(-1) ?? told.at(-1) ?? null,
      whereabouts: whereaboutsView(days, student.id),
    };
  });
}

function recordView(record: RecordFacts): PastRide['records'][number] {
  const { id, kind, untimed, markedAt, markedBy, undone, setAsideBy, correctionId, metBy } = record;
  return {
    id,
    kind,
    at: untimed ? null : markedAt,
    by: markedBy ?? null,
    metBy,
    fate: setAsideBy ? 'set_aside' : undone ? 'undone' : 'stands',
    corrected: correctionId !== undefined,
  };
}

function pastRide({ school, days: [today] }: School, ride: DayRide, open: StoredFlag[]): PastRide {
  const { run, trip, riderId, refusals, lines } = ride;
  const choices =
    run.date >= firstDayKept(school.today) ? choicesFor(ride, mayHaveRun(run, today)) : [];
  return {
    ...rideView(ride, open),
    utcOffsetMinutes: trip?.utcOffsetMinutes ?? school.utcOffsetMinutes,
    driverName: trip?.driverName ?? null,
    records: (trip?.records ?? [])
      .filter(({ studentId }) => studentId === riderId)
      .slice(-MOST_EVENTS_SHOWN)
      .map(recordView),
    refused: refusals
      .filter(({ review }) => review !== 'counted')
      .slice(-MOST_EVENTS_SHOWN)
      .map((tap) => ({ id: tap.id, tapped: tappedOf(tap), reason: tap.reason, at: tap.tappedAt })),
    corrections: correctionViews(lines).slice(0, MOST_EVENTS_SHOWN),
    choices: choices.map((status) => {
      const [record] = takenBack(ride, status).map(recordView);
      return { status, takesBack: record ? { kind: record.kind, at: record.at } : null };
    }),
  };
}

/** Today's runs for which the child is listed, and of which nothing is there yet. */
function ridesToCome(
  { days: [{ facts, runs }] }: School,
  student: ChildFacts,
  rides: DayRide[],
): DayRide[] {
  const { date } = facts;
  return DIRECTIONS.flatMap((direction) => {
    const seat = student.seats[direction];
    const isThere = ({ run, trip }: DayRide): boolean =>
      run.date === date &&
      run.direction === direction &&
      run.busId === seat?.busId &&
      trip?.state !== 'void';
    if (!seat || rides.some(isThere)) return [];
    const { busId, busNumber } = seat;
    const { tripId, trip } = runs.runOf(busId, direction);
    return blankRide({ busId, busNumber, date, direction, tripId }, student.id, trip);
  });
}

/** `id` is a student's, or else that of a guest with no match. The excerpt must hold their last 30 days. */
export function historyOf(of: School, excerpt: ChildExcerpt, id: string): ChildHistory | undefined {
  const { school, days } = of;
  const student = excerpt.children.get(id);
  const rides = ridesOf(excerpt, ridesIn(excerpt), id, !student);
  const child = student ? refOf(student) : rides[0] && childOf(rides[0], excerpt.children);
  if (!child) return undefined;
  const open = excerpt.open.filter((flag) => (student ? flag.childId : flag.riderId) === id);
  const shown = [...rides, ...(student ? ridesToCome(of, student, rides) : [])]
    .sort(byRideOrder)
    .map((ride) => pastRide(of, ride, open))
    .filter(({ date, flag }) => flag ?? date >= firstDayKept(school.today));
  const { onRoster = false, guardianPhone, medicalNote } = student ?? {};
  return {
    child: { ...child, onRoster, listing: listingOf(student), guardianPhone, medicalNote },
    whereabouts: whereaboutsView(days, student ? id : personKey(rides[0] as DayRide)),
    school,
    flags: open.map((flag) => flagView(flag, excerpt)),
    days: Object.entries(groupBy(shown, ({ date }) => date))
      .map(([date, rides]) => ({ date, rides }))
      .reverse(),
    serverTime: toInstant(days[0].facts.now),
  };
}
