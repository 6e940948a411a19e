import { Injectable } from '@nestjs/common';
import {
  briefOf,
  notableDays,
  Runs,
  type BareTrip,
  type Reading,
  type TripBrief,
  type TripFacts,
} from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import type { Queries } from '../../infra/database/database';
import { bareTrips, correctedOn, listedHome } from './briefs.repository';
import { readChildren } from './facts.repository';
import { addWatchedTrips, type Groundwork } from './groundwork.repository';

export interface SchoolReading extends Reading {
  /** Of today's trips and the open ones, among others. */
  briefs: Map<Trip, TripBrief>;
}

interface Kept {
  version: string;
  brief: TripBrief;
}

/**
 * Changes whenever the trip's brief may have. Whatever changes a closed trip updates its row, so
 * the morning's trips are not read again at each of the afternoon's marks.
 */
function versionOf({ id, busId, state, direction }: Trip, { notes, versions }: Groundwork): string {
  const isDone = state !== 'in_progress' && direction === 'to_school';
  return isDone ? `row ${notes.get(id)?.rowVersion}` : `bus ${versions.get(busId)}`;
}

/** The buses that are overdue from school, on the days on which anybody may have ridden in. */
function overdueHome(runs: Runs, groundwork: Groundwork): { id: string; date: string }[] {
  const ranOn = new Set([...groundwork.rounds, ...groundwork.trips].map(({ date }) => date));
  return [runs.yesterday, runs.today]
    .filter((date) => ranOn.has(date))
    .flatMap((date) =>
      groundwork.buses
        .filter((bus) => runs.isFresh(date, runs.overdueSince(bus, date, 'from_school', true)))
        .map(({ id }) => ({ id, date })),
    );
}

/** Reads enough of a school for all of its flags and today's counts. */
@Injectable()
export class SchoolReader {
  /** By school, then trip. Live screens ask again and again, and few buses change in between. */
  private readonly kept = new Map<string, Map<string, Kept>>();

  /** `tx` must be the snapshot from which the groundwork was read. */
  async read(tx: Queries, groundwork: Groundwork): Promise<SchoolReading> {
    const trips = await addWatchedTrips(tx, groundwork);
    const runs = new Runs(groundwork);
    const dates = new Set([runs.yesterday, runs.today, ...trips.map(({ date }) => date)]);
    const briefs = await this.briefsOf(tx, groundwork, trips);
    const corrected = await correctedOn(tx, groundwork.school.id, [...dates]);
    const stranded = [...(await listedHome(tx, overdueHome(runs, groundwork))), ...runs.stranded];
    const days = notableDays(runs, { briefs, corrected, stranded });
    const tripIds = [...briefs].flatMap(([{ id }, { hasMore }]) => (hasMore ? id : []));
    return { ...(await readChildren(tx, groundwork, { days, tripIds })), briefs };
  }

  private async briefsOf(
    tx: Queries,
    groundwork: Groundwork,
    trips: TripFacts[],
  ): Promise<Map<Trip, TripBrief>> {
    const before = this.kept.get(groundwork.school.id);
    const keptOf = (trip: Trip): Kept | undefined => {
      const kept = before?.get(trip.id);
      return kept?.version === versionOf(trip, groundwork) ? kept : undefined;
    };
    const changed = await bareTrips(
      tx,
      trips.flatMap((trip) => (keptOf(trip) ? [] : trip.id)),
    );
    const after = new Map<string, Kept>();
    const briefs = new Map<Trip, TripBrief>();
    for (const trip of trips) {
      const brief = keptOf(trip)?.brief ?? briefOf(trip, changed.get(trip.id) as BareTrip);
      after.set(trip.id, { version: versionOf(trip, groundwork), brief });
      briefs.set(trip, brief);
    }
    this.kept.set(groundwork.school.id, after);
    return briefs;
  }
}
