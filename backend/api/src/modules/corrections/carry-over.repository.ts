import { carryOver, staysOnCancelled, type CorrectionLine } from '@school-transport/rules';
import type { ChildRecord, Trip } from '@school-transport/types';
import { v7 as timeOrderedId } from 'uuid';
import type { Queries } from '../../infra/database/database';
import { statement } from '../../infra/database/statement';
import { amendTrip } from './amendments.repository';
import { linesSql } from '../flags/lines.repository';

const OF_RUN = `school_id = (select school_id from buses where id = $1)
  and bus_id = $1 and date = $2 and direction = $3 and trip_id is null`;

const WAITING = statement<CorrectionLine>(
  linesSql(`
    select * from corrections c where ${OF_RUN}
      and exists (select from trip_riders where trip_id = $4 and student_id = c.child_id)`),
);

const MOVE = statement(`
  update corrections set trip_id = $4 where ${OF_RUN} and child_id = any($5::uuid[])`);

// These rows of `marks` only repeat their corrections, and the next trip gets its own.
const TAKE_BACK = statement(`
  with freed as (
    update corrections set trip_id = null where trip_id = $1 and rider_id is not null
      and rider_id <> all($2::uuid[])
  )
  delete from marks where trip_id = $1 and student_id <> all($2::uuid[])`);

/** Call it as a trip is cancelled, with its bus locked. */
export async function takeBackExplanations(
  tx: Queries,
  tripId: string,
  records: readonly ChildRecord[],
): Promise<void> {
  await tx.run(TAKE_BACK, [tripId, staysOnCancelled(records)]);
}

/** Call it once a new trip has its riders, with its bus locked. */
export async function carryOverExplanations(tx: Queries, trip: Trip, now: number): Promise<void> {
  const run = [trip.busId, trip.date, trip.direction, trip.id];
  const lines = await tx.run(WAITING, run);
  if (lines.length === 0) return;
  await amendTrip(tx, carryOver(trip, lines, { newId: () => timeOrderedId() }), now);
  await tx.run(MOVE, [...run, lines.map(({ childId }) => childId)]);
}
