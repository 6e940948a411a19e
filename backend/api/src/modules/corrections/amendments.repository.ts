import { toInstant, type Amendment, type CorrectionLine } from '@school-transport/rules';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { chunk, groupBy, sortBy, uniq } from 'es-toolkit';
import type { Queries } from '../../infra/database/database';
import { actions, buses, corrections, marks, tripRiders, trips } from '../../infra/database/schema';

/** A statement takes a limited number of values. */
const ROWS_PER_INSERT = 1000;

/** Stores what a correction changes on its trip, if it has one. */
export async function amendTrip({ db }: Queries, amendment: Amendment, now: number): Promise<void> {
  const { tripId, riders, records, reviews, match, voidedAt } = amendment;
  if (!tripId) return;
  const [trip] = await db
    .update(trips)
    .set({ flagsStale: true, ...(voidedAt && { state: 'void', endedAt: voidedAt }) })
    .where(eq(trips.id, tripId))
    .returning({ date: trips.date });

  if (trip && riders.length > 0) {
    await db
      .insert(tripRiders)
      .values(riders.map(({ id, ...rider }) => ({ ...rider, ...trip, tripId, studentId: id })));
  }

  // Records that no longer stand go first, to make room in the unique index.
  for (const some of chunk(sortBy(records, [({ undone }) => !undone]), ROWS_PER_INSERT)) {
    await db
      .insert(marks)
      .values(
        some.map((record) => ({ ...record, receivedAt: record.receivedAt ?? toInstant(now) })),
      )
      .onConflictDoUpdate({
        target: [marks.tripId, marks.id],
        set: { undone: sql`excluded.undone`, setAsideBy: sql`excluded.set_aside_by` },
      });
  }

  for (const alike of Object.values(groupBy(reviews, (it) => `${it.review} ${it.declinedBy}`))) {
    const { review = null, declinedBy = null } = alike[0] ?? {};
    const ids = alike.map(({ id }) => id);
    await db
      .update(actions)
      .set({ review, declinedBy })
      .where(and(eq(actions.tripId, tripId), inArray(actions.id, ids)));
  }

  if (match) {
    const isGuest = and(eq(tripRiders.studentId, match.guestId), eq(tripRiders.guest, true));
    await db
      .update(tripRiders)
      .set({ matchedTo: match.childId })
      .where(and(eq(tripRiders.tripId, tripId), isGuest));
  }
}

/** Call it with the lines' buses locked and their versions raised. */
export async function addLines(
  { db }: Queries,
  author: { schoolId: string; transporterId: string },
  lines: CorrectionLine[],
): Promise<void> {
  const rows = lines.map((each, line) => ({
    ...each,
    ...author,
    line,
    busVersion: sql`(select ${buses.version} from ${buses} where ${buses.id} = ${each.busId})`,
  }));
  for (const some of chunk(rows, ROWS_PER_INSERT)) await db.insert(corrections).values(some);

  for (const [date, ofDay] of Object.entries(groupBy(lines, (line) => line.date))) {
    const busIds = uniq(ofDay.map(({ busId }) => busId));
    await db
      .update(trips)
      .set({ flagsStale: true })
      .where(and(inArray(trips.busId, busIds), eq(trips.date, date), not(trips.flagsStale)));
  }
}
