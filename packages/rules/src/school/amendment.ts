import type { ChildRecord, ChildStatus, RecordKind, Student, Trip } from '@school-transport/types';
import { hasBoarded } from '../child-state';
import { PART_OF } from '../records';
import { toInstant } from '../time';
import { riderIdOf, type DayRide } from './child-days';
import type { ChildFacts, CorrectionLine, RecordFacts, RefusalFacts, TripFacts } from './facts';
import { isDispute } from './gaps';
import { statedWithNoTrip } from './no-trip';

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
  /** One with no review awaits it again. */
  reviews: Pick<RefusalFacts, 'id' | 'review' | 'declinedBy'>[];
  match?: { guestId: string; childId: string | null };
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

export function lineFor(author: Author, ride: DayRide, said: Said): CorrectionLine {
  const { run, child, state } = ride;
  const whom = { riderId: riderIdOf(ride), childId: child.guest ? null : child.id };
  return lineOf(author, run, { ...whom, childName: child.name, was: state.status, ...said });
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
function kindsOf(status: ChildStatus): RecordKind[] {
  if (status === 'not_marked') return [];
  if (status === 'on_bus' || status === 'not_dropped' || status === 'boarded') return ['boarded'];
  return hasBoarded(status) ? ['boarded', status] : [status];
}

/** Sets aside what no longer holds and adds what is missing, with no time. The rest is the driver's. */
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

/** A transporter's word on a child ends any dispute between phones about them. */
export function endDisputes(amendment: Amendment, ride: DayRide): void {
  for (const tap of ride.trip?.refusals ?? []) {
    if (tap.studentId !== riderIdOf(ride) || !isDispute(tap)) continue;
    amendment.reviews.push({ id: tap.id, review: 'not_counted' });
  }
}

/** What is said of a child on a trip needs them on it, to show in their history and the register. */
export function joinTrip(
  amendment: Amendment,
  { trip, rider }: DayRide,
  student?: ChildFacts,
): void {
  if (trip && !rider && student) amendment.riders.push(riderOf(student, trip));
}

export function setStatus(
  amendment: Amendment,
  author: Author,
  { ride, student }: { ride: DayRide; student: ChildFacts | undefined },
  status: ChildStatus,
): void {
  const { trip, standing } = ride;
  if (!trip) return;
  joinTrip(amendment, ride, student);
  const riderId = riderIdOf(ride);
  amendment.records.push(...correctedRecords(author, trip, { standing, riderId }, status));
  endDisputes(amendment, ride);
}

/**
 * What transporters said before a trip started, such as "collected by an adult", goes on that trip
 * so that its driver sees it. `lines` are those of its run and its riders; `childIds` tells whose
 * now belong to the trip.
 */
export function carryOver(
  trip: Trip,
  lines: readonly CorrectionLine[],
  stamp: Pick<Author, 'now' | 'newId'>,
): { childIds: string[]; amendment: Amendment } {
  const excused = statedWithNoTrip(lines).filter(({ status }) => !hasBoarded(status));
  const records = excused.flatMap(({ line: { id, riderId }, status }) =>
    correctedRecords({ ...stamp, id }, trip, { standing: {}, riderId: riderId ?? '' }, status),
  );
  const childIds = excused.flatMap(({ line }) => line.childId ?? []);
  return { childIds, amendment: { ...noAmendment(trip.id), records } };
}

/**
 * The children whose records stay on a trip that is cancelled: those whom its driver tapped. What
 * transporters said of the others is about the run, and waits for its next trip.
 */
export function staysOnCancelled(records: readonly ChildRecord[]): string[] {
  const staying = records.filter(({ untimed, kind }) => !untimed || PART_OF[kind] !== 'excuse');
  return staying.map(({ studentId }) => studentId);
}
