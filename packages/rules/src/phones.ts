import type { BusPhone, HeldReport, HeldTaps, Trip } from '@school-transport/types';
import { MINUTE_MS } from './time';

/** A phone that only reads is noted this often. */
export const HEARD_EVERY_MS = 30_000;
const OTHER_PHONE_SILENT_MS = 2 * MINUTE_MS;
/** "Need help" requests that a bus may send in 24 hours. */
export const MAX_DAILY_HELP = 50;

type DatedRun = Pick<Trip, 'date' | 'direction'>;

/** A phone's report by run. `stored` gives a trip that the server has; its word comes first. */
export function heldByRun(
  report: HeldReport,
  stored: (tripId: string) => DatedRun | undefined,
): HeldTaps[] {
  return report.flatMap(({ tripId, count, ...said }) => {
    const { date, direction } = stored(tripId) ?? said;
    return date && direction ? { date, direction, count } : [];
  });
}

/** How many of these taps are the trip's. A phone may not have heard that its direction changed. */
function heldOn(trip: DatedRun & Pick<Trip, 'switchedAt'>, held: readonly HeldTaps[]): number {
  return held
    .filter(
      ({ date, direction }) =>
        date === trip.date && (direction === trip.direction || trip.switchedAt),
    )
    .reduce((sum, { count }) => sum + count, 0);
}

/** What the bus's other phones hold of this trip, and whether one that has seen it has gone quiet. */
export function otherPhonesOn(
  trip: Trip,
  phones: readonly BusPhone[],
  now: number,
): { heldTaps: number; isSilent: boolean } {
  const isSilent = phones
    .filter(({ left }) => !left)
    .map(({ heardAt }) => Date.parse(heardAt))
    .some(
      (at) =>
        at >= Date.parse(trip.startedAt) - HEARD_EVERY_MS && now - at >= OTHER_PHONE_SILENT_MS,
    );
  return {
    heldTaps: heldOn(
      trip,
      phones.flatMap(({ held }) => held),
    ),
    isSilent,
  };
}
