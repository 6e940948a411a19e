import { heldByRun } from '@school-transport/rules';
import type { HeldReport } from '@school-transport/types';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Queries } from '../../infra/database/database';
import { buses, busPhones, tripOpenings, trips } from '../../infra/database/schema';
import type { DriverCaller } from './caller';

type Phone = Pick<DriverCaller, 'busId' | 'deviceId' | 'sessionId'>;

export async function noteHeard({ db }: Queries, heard: Phone[], heardAt: string): Promise<void> {
  const keyOf = ({ busId, deviceId }: Phone): string => busId + deviceId;
  // In one order, so that two instances cannot each wait for the other.
  const phones = sortBy(uniqBy(heard, keyOf), [keyOf]);
  const noted = db
    .insert(busPhones)
    .values(
      phones.map(({ busId, deviceId, sessionId }) => ({ busId, deviceId, sessionId, heardAt })),
    )
    .onConflictDoUpdate({
      target: [busPhones.busId, busPhones.deviceId],
      set: { heardAt, left: false, sessionId: sql`excluded.session_id` },
    });
  // A read never waits for a writer that holds the bus.
  const free = db
    .select({ id: buses.id })
    .from(buses)
    .where(
      inArray(
        buses.id,
        phones.map(({ busId }) => busId),
      ),
    )
    .for('no key update', { skipLocked: true });
  await db
    .with(db.$with('noted').as(noted.returning({ busId: busPhones.busId })))
    .update(buses)
    .set({ lastHeardAt: heardAt })
    .where(inArray(buses.id, free));
}

/** Stores what a phone holds, unless a later session of that phone has spoken. */
export async function noteHeld(
  { db }: Queries,
  { busId, deviceId, sessionId }: Phone,
  report: HeldReport,
  heldHeader = JSON.stringify(report),
): Promise<void> {
  const ids = report.map(({ tripId }) => tripId);
  const named = await db
    .select({ id: tripOpenings.id, date: trips.date, direction: trips.direction })
    .from(tripOpenings)
    .innerJoin(trips, eq(trips.id, tripOpenings.tripId))
    .where(and(eq(tripOpenings.busId, busId), inArray(tripOpenings.id, ids)))
    .union(
      db
        .select({ id: trips.id, date: trips.date, direction: trips.direction })
        .from(trips)
        .where(and(eq(trips.busId, busId), inArray(trips.id, ids))),
    );
  const held = heldByRun(report, (tripId) => named.find(({ id }) => id === tripId));
  await db
    .update(busPhones)
    .set({ held: held.length > 0 ? held : null, heldHeader })
    .where(
      and(
        eq(busPhones.busId, busId),
        eq(busPhones.deviceId, deviceId),
        eq(busPhones.sessionId, sessionId),
      ),
    );
}

export async function noteLeft({ db }: Queries, { busId, sessionId }: Phone): Promise<void> {
  await db
    .update(busPhones)
    .set({ left: true })
    .where(and(eq(busPhones.busId, busId), eq(busPhones.sessionId, sessionId)));
}
