import type { BusPhone, HeldReport, HeldTaps, Trip } from '@school-transport/types';
import { sumBy } from 'es-toolkit';
import { MINUTE_MS } from './time';

/** How often the server stores that it has heard from a phone that only polls. */
export const HEARD_EVERY_MS = 30_000;
const OTHER_PHONE_SILENT_MS = 2 * MINUTE_MS;
/** "Need help" requests that a bus may send in 24 hours. */
export const MAX_DAILY_HELP = 50;

type DatedRun = Pick<Trip, 'date' | 'direction'>;

/** A phone's unsent taps by run. A trip's `stored` date and direction override the phone's. */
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
  const isOfTrip = ({ date, direction }: HeldTaps): boolean =>
    date === trip.date && (direction === trip.direction || Boolean(trip.switchedAt));
  return sumBy(held.filter(isOfTrip), ({ count }) => count);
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
