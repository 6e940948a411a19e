import { carryOver, staysOnCancelled, type CorrectionLine } from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import { and, eq, inArray, isNotNull, isNull, notInArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import type { Queries } from '../../infra/database/database';
import { buses, corrections, marks } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';
import { linesSql } from '../flags/lines.repository';
import { recordsOfTrip } from '../trips/trips.repository';
import { amendTrip } from './amendments.repository';

/** What transporters said of a trip's riders before its run had a trip. Every Start asks. */
const SAID_BEFORE_START = statement<CorrectionLine>(
  linesSql(`
    select * from corrections c
    where school_id = (select school_id from buses where id = $1)
      and bus_id = $1 and date = $2 and direction = $3 and trip_id is null
      and exists (select from trip_riders where trip_id = $4 and student_id = c.child_id)`),
);

/** Moves those corrections onto a new trip. Call it once the trip has its riders, with its bus locked. */
export async function carryOverExplanations(tx: Queries, trip: Trip, now: number): Promise<void> {
  const { id, busId, date, direction } = trip;
  const lines = await tx.run(SAID_BEFORE_START, [busId, date, direction, id]);
  if (lines.length === 0) return;
  await amendTrip(tx, carryOver(trip, lines, { newId: () => timeOrderedId() }), now);
  const school = tx.db.select({ id: buses.schoolId }).from(buses).where(eq(buses.id, busId));
  await tx.db
    .update(corrections)
    .set({ tripId: id })
    .where(
      and(
        eq(corrections.schoolId, school),
        isNull(corrections.tripId),
        eq(corrections.busId, busId),
        eq(corrections.date, date),
        eq(corrections.direction, direction),
        inArray(corrections.childId, uniq(lines.flatMap(({ childId }) => childId ?? []))),
      ),
    );
}

/**
 * Takes transporters' explanations off a trip that is being cancelled, so that the run's next trip
 * gets them. Their rows in `marks` only repeat the corrections. Call it with the bus locked.
 */
export async function takeBackExplanations(tx: Queries, tripId: string): Promise<void> {
  const staying = staysOnCancelled(await recordsOfTrip(tx, tripId));
  const isFreed = and(isNotNull(corrections.riderId), notInArray(corrections.riderId, staying));
  await tx.db
    .update(corrections)
    .set({ tripId: null })
    .where(and(eq(corrections.tripId, tripId), isFreed));
  await tx.db
    .delete(marks)
    .where(and(eq(marks.tripId, tripId), notInArray(marks.studentId, staying)));
}
