import type {
  CorrectRide,
  ErrorCode,
  Finding,
  MatchGuest,
  Reopening,
  Resolution,
} from '@school-transport/types';
import {
  endDisputes,
  joinTrip,
  lineFor,
  lineOf,
  noAmendment,
  setStatus,
  type Amendment,
  type Author,
} from './amendment';
import { blankRide, isRecorded, refOf, riderIdOf, type DayRide } from './child-days';
import { firstDayKept } from './child-views';
import type { ChildFacts } from './facts';
import { choicesFor, statusesFor } from './findings';
import { guestSubject, lateActions, type OpenFlag } from './flags';
import { countLateActions } from './late-marks';
import { isStatus } from './no-trip';
import type { Reading } from './reading';
import { reopenable } from './reopening';

type CorrectionRuling = Amendment | { refused: ErrorCode };

/**
 * Each needs facts that hold all of the bus's children, and all of any trip that is flagged or
 * named. It refuses whatever was asked from a screen that is out of date.
 */
export type CorrectionRule<Request> = (
  reading: Reading,
  busId: string,
  request: Request,
  author: Author,
) => CorrectionRuling;

function studentWithId({ facts }: Reading, id: string | null): ChildFacts | undefined {
  return facts.children.find((child) => child.id === id);
}

function resolveWhole(
  reading: Reading,
  open: OpenFlag,
  finding: Finding,
  author: Author,
): Amendment {
  const { flag, trip } = open;
  const said = { finding, flag: flag.kind };
  const whole = [lineOf(author, flag, { ...said, closes: flag.id })];
  if (flag.kind !== 'late_action' || !trip) return { ...noAmendment(flag.tripId), lines: whole };
  if (finding !== 'counted') {
    const declined = { review: 'not_counted' as const, declinedBy: author.id };
    const reviews = lateActions(trip).map(({ id }) => ({ id, ...declined }));
    return { ...noAmendment(trip.id), lines: whole, reviews };
  }

  const amendment = countLateActions(trip, reading.facts.children, author.id);
  const changed = new Set(amendment.records.map(({ studentId }) => studentId));
  const lines = [...trip.riders, ...amendment.riders]
    .filter(({ id }) => changed.has(id))
    .map(({ id, name, guest }) =>
      lineOf(author, flag, { ...said, riderId: id, childId: guest ? null : id, childName: name }),
    );
  return { ...amendment, lines: lines.length > 0 ? lines : whole };
}

export function applyResolution(
  reading: Reading,
  busId: string,
  { flagId, finding, children = [] }: Resolution,
  author: Author,
): CorrectionRuling {
  const open = reading.flags.find(({ flag }) => flag.id === flagId && flag.busId === busId);
  if (!open) return { refused: 'flag_changed' };
  const { kind, findings, byChild, tripId } = open.flag;
  if (!byChild && children.length > 0 && kind === 'open_too_long')
    return { refused: 'flag_changed' };
  if (!findings.includes(finding)) return { refused: 'finding_does_not_fit' };
  if (!byChild) return resolveWhole(reading, open, finding, author);
  if (children.length === 0) return { refused: 'no_child_chosen' };

  const seen = new Map(children.map(({ id, status }) => [id, status]));
  const rides = open.rides.filter(({ child, state }) => seen.get(child.id) === state.status);
  if (new Set(rides.map(({ child }) => child.id)).size < seen.size)
    return { refused: 'flag_changed' };
  const amendment = noAmendment(tripId);
  for (const ride of rides) {
    const student = studentWithId(reading, ride.child.id);
    let closes = null;
    if (isStatus(finding)) {
      const possible = statusesFor(ride.run.direction, ride.trip, ride.rider?.guest);
      if (!possible.includes(finding)) return { refused: 'finding_does_not_fit' };
      setStatus(amendment, author, { ride, student }, finding);
    } else if (kind === 'phones_disagree') endDisputes(amendment, ride);
    else {
      closes = kind === 'guest_unmatched' ? guestSubject(ride) : (ride.gap ?? ride).subject;
      joinTrip(amendment, ride, student);
    }
    amendment.lines.push(lineFor(author, ride, { finding, flag: kind, closes }));
  }
  return amendment;
}

export function reopenResolution(
  { facts, runs }: Reading,
  busId: string,
  { resolutionId, tripId }: Reopening,
  author: Author,
): CorrectionRuling {
  const line = reopenable(runs, facts.corrections).find(({ id }) => id === resolutionId);
  if (line?.busId !== busId || line.tripId !== tripId) return { refused: 'flag_changed' };
  const { flag, closes } = line;
  const reviews = (facts.trips.find(({ id }) => id === tripId)?.refusals ?? [])
    .filter(({ declinedBy }) => declinedBy === resolutionId)
    .map(({ id }) => ({ id }));
  const lines = [lineOf(author, line, { finding: 'reopened', flag, closes })];
  return { ...noAmendment(tripId), lines, reviews };
}

function allRides({ days }: Reading): DayRide[] {
  return days.flatMap(({ rides }) => rides);
}

/** The ride that a request names: one that is stored, or one for which the child is listed. */
function namedRide(reading: Reading, busId: string, request: CorrectRide): DayRide | undefined {
  const { date, direction, riderId, tripId } = request;
  const stored = allRides(reading).filter(
    (ride) =>
      riderIdOf(ride) === riderId &&
      ride.run.busId === busId &&
      ride.run.date === date &&
      ride.run.direction === direction,
  );
  const exact = stored.find(({ run }) => run.tripId === tripId);
  const student = studentWithId(reading, riderId);
  if (exact || student?.seats[direction]?.busId !== busId) return exact ?? stored[0];
  return blankRide(reading.runs, refOf(student), { busId, date, direction });
}

export function correctRide(
  reading: Reading,
  busId: string,
  request: CorrectRide,
  author: Author,
): CorrectionRuling {
  const { date, tripId, was, status } = request;
  const { today } = reading.runs;
  if (date < firstDayKept(today)) return { refused: 'too_old_to_correct' };
  const ride = namedRide(reading, busId, request);
  if (!ride || (date > today && !ride.trip)) return { refused: 'unknown_child' };
  if (ride.run.tripId !== tripId || ride.state.status !== was) return { refused: 'record_changed' };
  if (!choicesFor(ride).includes(status)) return { refused: 'finding_does_not_fit' };
  const amendment = noAmendment(tripId);
  if (status === was)
    return { ...amendment, lines: [lineFor(author, ride, { finding: 'reopened' })] };
  setStatus(amendment, author, { ride, student: studentWithId(reading, ride.child.id) }, status);
  amendment.lines.push(lineFor(author, ride, { finding: status, flag: ride.gap?.kind ?? null }));
  return amendment;
}

export function matchGuest(
  reading: Reading,
  busId: string,
  { tripId, guestId, childId }: MatchGuest,
  author: Author,
): CorrectionRuling {
  const ride = allRides(reading).find(
    ({ run, rider }) =>
      run.busId === busId && run.tripId === tripId && rider?.guest && rider.id === guestId,
  );
  const student = studentWithId(reading, childId);
  if (!ride || (childId && !student)) return { refused: 'unknown_child' };
  if (ride.run.date < firstDayKept(reading.runs.today)) return { refused: 'too_old_to_correct' };
  // A match is taken back before another is made, so that two transporters cannot cross.
  if (!isRecorded(ride) || Boolean(ride.rider?.matchedTo) === Boolean(childId)) {
    return { refused: 'record_changed' };
  }
  const said = student
    ? { finding: 'matched' as const, childId, childName: student.name }
    : { finding: 'unmatched' as const };
  const lines = [lineFor(author, ride, said)];
  return { ...noAmendment(tripId), lines, match: { guestId, childId } };
}
