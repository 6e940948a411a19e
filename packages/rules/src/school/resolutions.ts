import type { ErrorCode, Finding, FlagKind, Resolution } from '@school-transport/types';
import { aboardStatus } from '../child-state';
import {
  amendmentFor,
  lineFor,
  lineOf,
  noAmendment,
  withStatus,
  type Amendment,
  type Author,
} from './amendment';
import type { CorrectionLine, Excerpt, StoredFlag, TripFacts } from './facts';
import { findingsFor } from './choices';
import { countLateActions } from './late-marks';
import { isStatus } from './lines';
import {
  awaitsReview,
  isAboutWhereabouts,
  isLateAction,
  rideOnRun,
  runOfTrip,
  tripOfRun,
  type DayRide,
} from './rides';

export type CorrectionRuling = Amendment | { refused: ErrorCode };

/** Any other flag about a run with no trip is closed or replaced when its trip arrives. */
const OUTLAST_A_START: readonly FlagKind[] = ['need_help', 'ride_changed'];

/** An answer about where a child is needs no key, since `whereabouts` reads it. */
function answerTo(
  { kind, key, riderId }: StoredFlag,
  finding: Finding,
): Pick<CorrectionLine, 'finding' | 'flag' | 'closes'> {
  return { finding, flag: kind, closes: riderId && isAboutWhereabouts(kind) ? null : key };
}

function resolveLate(
  excerpt: Excerpt,
  flag: StoredFlag,
  trip: TripFacts,
  finding: Finding,
  author: Author,
): CorrectionRuling {
  const taps = trip.refusals.filter(isLateAction);
  if (!flag.key.endsWith(` ${taps.length} ${taps.at(-1)?.id}`)) return { refused: 'flag_changed' };
  const whole = [lineOf(author, flag, answerTo(flag, finding))];
  if (finding !== 'counted') {
    const reviews = taps.map(({ id }) => ({
      id,
      review: 'not_counted' as const,
      declinedBy: author.id,
    }));
    return { ...noAmendment(trip.id), lines: whole, reviews };
  }
  const amendment = countLateActions(trip, excerpt.children, author.id);
  const changed = new Set(amendment.records.map(({ studentId }) => studentId));
  const lines = [...trip.riders, ...amendment.riders]
    .filter(({ id }) => changed.has(id))
    .map(({ id, name, guest }) =>
      lineOf(author, flag, {
        finding,
        flag: flag.kind,
        riderId: id,
        childId: guest ? null : id,
        childName: name,
      }),
    );
  return { ...amendment, lines: lines.length > 0 ? lines : whole };
}

/** Puts the child on the other bus's record, where it is then that bus's to account for them. */
function resolveOnOtherBus(
  excerpt: Excerpt,
  flag: StoredFlag,
  ride: DayRide,
  request: Resolution,
  author: Author,
): CorrectionRuling {
  const { otherBusId: busId, dropped } = request;
  const { date, direction, childId, kind } = flag;
  const isHome = direction === 'from_school';
  if (!busId || (isHome && dropped === undefined)) return { refused: 'other_bus_needed' };
  const trip = busId !== flag.busId && tripOfRun(excerpt.trips, { busId, date, direction });
  if (!trip || !childId) return { refused: 'finding_does_not_fit' };
  const { children } = excerpt;
  const other = rideOnRun(excerpt, runOfTrip(trip), childId);
  const status = isHome && dropped ? 'dropped' : aboardStatus(trip);
  // A ride that is on record already was over before the move, so it cannot be the one meant.
  if (other.standing.leaving) return { refused: 'finding_does_not_fit' };
  const lines = [lineFor(author, other, children, { finding: status, flag: kind })];
  if (!isHome) lines.push(lineFor(author, ride, children, answerTo(flag, 'arrived')));
  return { ...withStatus(author, other, children, status), lines };
}

/** The excerpt must hold the whole of that day for the flag's bus, and for any other that is named. */
export function applyResolution(
  excerpt: Excerpt,
  stored: StoredFlag,
  request: Resolution,
  author: Author,
): CorrectionRuling {
  const { finding } = request;
  const { children } = excerpt;
  const startedSince = stored.tripId ? undefined : tripOfRun(excerpt.trips, stored);
  if (stored.closed || (startedSince && !OUTLAST_A_START.includes(stored.kind)))
    return { refused: 'flag_changed' };
  const flag = { ...stored, tripId: startedSince?.id ?? stored.tripId };
  const ride = flag.riderId ? rideOnRun(excerpt, flag, flag.riderId) : undefined;
  if (!findingsFor(flag, ride, excerpt).includes(finding))
    return { refused: 'finding_does_not_fit' };
  if (!ride) {
    const trip = flag.kind === 'late_action' && excerpt.trips.find(({ id }) => id === flag.tripId);
    if (trip) return resolveLate(excerpt, flag, trip, finding, author);
    return { ...noAmendment(flag.tripId), lines: [lineOf(author, flag, answerTo(flag, finding))] };
  }
  if (finding === 'arrived') return resolveOnOtherBus(excerpt, flag, ride, request, author);
  const amendment = isStatus(finding)
    ? withStatus(author, ride, children, finding)
    : amendmentFor(ride, children);
  const weighed = flag.kind === 'phones_disagree' ? ride.refusals.filter(awaitsReview) : [];
  return {
    ...amendment,
    lines: [lineFor(author, ride, children, answerTo(flag, finding))],
    reviews: weighed.map(({ id }) => ({ id, review: 'not_counted' })),
  };
}

/** What the register says of a Paperwork flag that is closed with the rest. */
export function notFollowedUp(
  flag: StoredFlag,
  childName: string | null,
  author: Author,
): CorrectionLine {
  const { riderId, childId } = flag;
  return lineOf(author, flag, {
    ...answerTo(flag, 'not_followed_up'),
    riderId,
    childId,
    childName,
  });
}
