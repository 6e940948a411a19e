import { and, eq, exists, gte, isNotNull, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { chunk, snakeCase } from 'es-toolkit';
import type { Queries } from '../../infra/database/database';
import { alertRounds, buses, flagAlerts, flags, schools } from '../../infra/database/schema';
import type { FlagFacts } from './messages';
import type { Flag, AlertState } from './timetable';

const ROWS_PER_STATEMENT = 2000;

const differs = (a: PgColumn, b: PgColumn): SQL => sql`${a} is distinct from ${b}`;

/**
 * True of a flag that is open, or has closed since the school's last round, and that differs from
 * its `flag_alerts` row. The five minutes allow for instances' clocks and for slow commits.
 */
function hasChanged(lastRound: SQL, orElse: SQL): SQL | undefined {
  return and(
    or(isNull(flags.closedAt), gte(flags.closedAt, sql`${lastRound} - interval '5 minutes'`)),
    or(
      differs(flagAlerts.raisedAt, flags.raisedAt),
      differs(flagAlerts.acknowledgedAt, flags.acknowledgedAt),
      differs(flagAlerts.closedAt, flags.closedAt),
      orElse,
    ),
  );
}

export async function schoolsWithNews({ db }: Queries, now: string): Promise<string[]> {
  const lastRound = sql`coalesce(${alertRounds.at}, ${now}::timestamptz)`;
  const news = db
    .select({ id: flags.id })
    .from(flags)
    .leftJoin(flagAlerts, eq(flagAlerts.flagId, flags.id))
    .where(
      and(eq(flags.schoolId, schools.id), hasChanged(lastRound, lte(flagAlerts.nextMailAt, now))),
    );
  const found = await db
    .select({ id: schools.id })
    .from(schools)
    .leftJoin(alertRounds, eq(alertRounds.schoolId, schools.id))
    .where(exists(news));
  return found.map(({ id }) => id);
}

/** Locks the school for a round of alerts. Returns the last round's time, or nothing if it is locked. */
export async function beginRound(
  { db }: Queries,
  schoolId: string,
  now: string,
): Promise<string | undefined> {
  const isOurs = eq(alertRounds.schoolId, schoolId);
  await db.insert(alertRounds).values({ schoolId, at: now }).onConflictDoNothing();
  const [last] = await db
    .select()
    .from(alertRounds)
    .where(isOurs)
    .for('update', { skipLocked: true });
  if (last) await db.update(alertRounds).set({ at: now }).where(isOurs);
  return last?.at;
}

export interface WatchedFlag {
  flag: Flag & FlagFacts;
  state: AlertState | null;
}

/** Also the unchanged flags that wait for a mail, since a Check mail takes in all waiting Checks. */
export async function changedFlags(
  { db }: Queries,
  schoolId: string,
  lastRound: string,
): Promise<WatchedFlag[]> {
  const isFromBackup = sql<
    boolean | null
  >`${flags.since} < ${alertRounds.restoredAt} - interval '1 day'`;
  const waits = isNotNull(flagAlerts.nextMailAt);
  const rows = await db
    .select({ flag: flags, bus: buses.number, state: flagAlerts, isFromBackup })
    .from(flags)
    .innerJoin(buses, eq(buses.id, flags.busId))
    .innerJoin(alertRounds, eq(alertRounds.schoolId, flags.schoolId))
    .leftJoin(flagAlerts, eq(flagAlerts.flagId, flags.id))
    .where(and(eq(flags.schoolId, schoolId), hasChanged(sql`${lastRound}::timestamptz`, waits)))
    .orderBy(flags.since);
  return rows.map(({ flag, bus, state, isFromBackup }) => ({
    flag: {
      ...flag,
      bus,
      aboutChild: flag.riderId !== null,
      carriedOver: flag.carriedOver || isFromBackup === true,
    },
    state,
  }));
}

const { raisedAt, acknowledgedAt, closedAt, announced, actNowMails, nextMailAt } = flagAlerts;
const STATE = { raisedAt, acknowledgedAt, closedAt, announced, actNowMails, nextMailAt };
const AS_GIVEN = Object.fromEntries(
  Object.keys(STATE).map((key) => [key, sql`excluded.${sql.identifier(snakeCase(key))}`]),
);

export async function saveStates(
  { db }: Queries,
  rows: (typeof flagAlerts.$inferInsert)[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await db
      .insert(flagAlerts)
      .values(batch)
      .onConflictDoUpdate({ target: flagAlerts.flagId, set: AS_GIVEN });
  }
}
