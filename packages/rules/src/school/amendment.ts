import type { ChildRecord, ChildStatus, RecordKind, Student, Trip } from '@school-transport/types';
import { hasBoarded } from '../child-state';
import { guestOf } from '../marking';
import { PART_OF } from '../records';
import { toInstant } from '../time';
import type {
  ChildFacts,
  Children,
  CorrectionLine,
  RecordFacts,
  RefusalFacts,
  TripFacts,
} from './facts';
import { statedWithNoTrip } from './lines';
import type { DayRide } from './rides';

/** Who makes a correction, when, and under which id. */
export interface Author {
  id: string;
  note?: string;
  by: string;
  now: number;
  newId: () => string;
}

/** A correction and its effect on one trip, to be stored together. */
export interface Amendment {
  tripId: string | null;
  lines: CorrectionLine[];
  /** Children who join the trip. */
  riders: Student[];
  /** New records, and stored ones that no longer stand. A counted one was received earlier. */
  records: (RecordFacts & { receivedAt?: string })[];
  /** A tap given no review goes back to waiting for one. */
  reviews: Pick<RefusalFacts, 'id' | 'review' | 'declinedBy'>[];
  match?: { guestId: string; childId: string | null };
  /** The trip becomes void at this moment. */
  voidedAt?: string;
}

export function noAmendment(tripId: string | null): Amendment {
  return { tripId, lines: [], riders: [], records: [], reviews: [] };
}

type Said = Pick<CorrectionLine, 'finding'> & Partial<CorrectionLine>;

export function lineOf(
  { id, note, by, now }: Author,
  run: DayRide['run'],
  said: Said,
): CorrectionLine {
  const { busId, busNumber, date, direction, tripId } = run;
  const unsaid = {
    riderId: null,
    childId: null,
    childName: null,
    was: null,
    flag: null,
    closes: null,
  };
  const stamp = { id, note: note || null, by, at: toInstant(now) };
  return { busId, busNumber, date, direction, tripId, ...stamp, ...unsaid, ...said };
}

export function lineFor(
  author: Author,
  ride: DayRide,
  children: Children,
  said: Said,
): CorrectionLine {
  const { run, riderId, childId, guestName, recorded: was } = ride;
  const childName = children.get(childId ?? '')?.name ?? guestName ?? null;
  return lineOf(author, run, { riderId, childId, childName, was, ...said });
}

export function riderOf(student: ChildFacts, { busId, direction }: TripFacts): Student {
  const { id, name, classSection, seats } = student;
  const seat = seats[direction]?.busId === busId ? seats[direction] : null;
  return {
    id,
    name,
    classSection,
    stopName: seat?.stopName ?? '',
    stopOrder: seat?.stopOrder ?? 0,
  };
}

/** The records that give a status. */
export function kindsOf(status: ChildStatus): RecordKind[] {
  if (status === 'not_marked') return [];
  if (status === 'on_bus' || status === 'not_dropped' || status === 'boarded') return ['boarded'];
  return hasBoarded(status) ? ['boarded', status] : [status];
}

/** Sets aside the records that contradict a status, and adds the missing ones with no time. */
function correctedRecords(
  { id: correctionId, now, newId }: Pick<Author, 'id' | 'now' | 'newId'>,
  trip: Pick<TripFacts, 'id' | 'startedAt' | 'endedAt'>,
  ride: Pick<DayRide, 'standing'> & { riderId: string },
  status: ChildStatus,
): RecordFacts[] {
  const wanted = kindsOf(status);
  const standing = Object.values(ride.standing);
  const setAside = standing
    .filter(({ kind }) => !wanted.includes(kind))
    .map((record) => ({ ...record, undone: true, setAsideBy: correctionId }));
  const tappedAt = toInstant(now);
  const made = wanted
    .filter((kind) => !standing.some((record) => record.kind === kind))
    .map((kind) => ({
      id: newId(),
      tripId: trip.id,
      studentId: ride.riderId,
      kind,
      markedAt: PART_OF[kind] === 'leaving' ? (trip.endedAt ?? tappedAt) : trip.startedAt,
      tappedAt,
      undone: false,
      correctionId,
      untimed: true,
    }));
  return [...setAside, ...made];
}

/** Adds the child to the trip's riders if need be, so that their history and the register show it. */
export function amendmentFor(
  { run, trip, rider, riderId, guestName }: DayRide,
  children: Children,
): Amendment {
  const amendment = noAmendment(run.tripId);
  const student = children.get(riderId);
  if (!trip || rider) return amendment;
  if (guestName) amendment.riders.push(guestOf({ id: riderId, name: guestName }));
  else if (student) amendment.riders.push(riderOf(student, trip));
  return amendment;
}

export function withStatus(
  author: Author,
  ride: DayRide,
  children: Children,
  status: ChildStatus,
): Amendment {
  const records = ride.trip ? correctedRecords(author, ride.trip, ride, status) : [];
  return { ...amendmentFor(ride, children), records };
}

/**
 * What transporters said of a run before it had a trip joins that trip. A reason for not riding goes
 * on its record, so that the driver sees it. A ride does not: the driver's taps now tell of that.
 * `lines` are those of the trip's run and riders.
 */
export function carryOver(
  trip: Trip,
  lines: readonly CorrectionLine[],
  stamp: Pick<Author, 'newId'>,
): Amendment {
  const excused = statedWithNoTrip(lines).filter(({ status }) => !hasBoarded(status));
  const records = excused.flatMap(({ line: { id, riderId, at }, status }) =>
    correctedRecords(
      { ...stamp, id, now: Date.parse(at) },
      trip,
      { standing: {}, riderId: riderId ?? '' },
      status,
    ),
  );
  return { ...noAmendment(trip.id), records };
}

/**
 * The children whose records stay on a trip that is cancelled: those whom its driver tapped. What
 * transporters said of the others is about the run, and waits for its next trip.
 */
export function staysOnCancelled(records: readonly ChildRecord[]): string[] {
  const staying = records.filter(({ untimed, kind }) => !untimed || PART_OF[kind] !== 'excuse');
  return staying.map(({ studentId }) => studentId);
}
