import { PLACE_OF } from '../child-state';
import { groupBy } from '../group-by';
import { childDays } from './child-days';
import type { CorrectionLine, SchoolFacts, Watch } from './facts';
import { openFlags, type FlagSources, type OpenFlag } from './flags';
import { findGaps, type Closed } from './gaps';
import { isStatus } from './no-trip';
import { Runs } from './runs';

/** What the facts mean. Every view that a transporter gets, and every correction, starts here. */
export interface Reading extends FlagSources {
  flags: OpenFlag[];
}

/** What is closed. A later correction of a child's ride takes back what had closed its flag. */
function closedBy(oldestFirst: readonly CorrectionLine[]): Closed {
  const ofRide = new Map<string, CorrectionLine[]>();
  const lasting = new Map<string | null, CorrectionLine>();
  for (const line of oldestFirst) {
    const { busId, date, direction, riderId, finding, flag, closes } = line;
    const ride = [busId, date, direction, riderId].join();
    if (!riderId && finding === 'reopened') lasting.delete(closes);
    else if (!riderId || flag === 'guest_unmatched') lasting.set(closes, line);
    else if (finding === 'reopened' || isStatus(finding)) ofRide.delete(ride);
    else ofRide.set(ride, [...(ofRide.get(ride) ?? []), line]);
  }
  const standing = [...lasting.values(), ...ofRide.values()].flat();
  return new Map(standing.map(({ closes, finding }) => [closes, finding]));
}

export function readSchool(facts: SchoolFacts): Reading {
  const runs = new Runs(facts);
  const closed = closedBy(facts.corrections);
  const days = childDays(facts);
  for (const day of days) findGaps(day, runs, closed);
  const sources = { facts, runs, days, closed };
  return { ...sources, flags: openFlags(sources) };
}

/**
 * What must still be read of each trip to list the school's flags. A trip that is left out has
 * none, and gets none unless something of its day is changed.
 */
export function watchesOf({ facts, runs, days, flags }: Reading): Map<string, Watch> {
  const watches = new Map<string, Watch>();
  const open = groupBy(
    facts.trips.filter(({ state }) => state === 'in_progress'),
    ({ date }) => date,
  );
  for (const { flag } of flags) {
    if (!flag.tripId || watches.get(flag.tripId) === 'all') continue;
    watches.set(flag.tripId, flag.kind === 'no_bus_check' ? 'bus_check' : 'all');
  }
  for (const { id, state, date } of facts.trips) {
    if (state === 'in_progress' || date >= runs.today) watches.set(id, 'all');
  }
  // Whether another bus has a child is not settled while one of that day's trips is open.
  for (const { run, state } of days.flatMap(({ date, rides }) => (open.has(date) ? rides : []))) {
    const dependsOnOthers = state.status === 'other_bus' || PLACE_OF[state.status] === 'left_early';
    if (run.tripId && dependsOnOthers) watches.set(run.tripId, 'all');
  }
  return watches;
}
