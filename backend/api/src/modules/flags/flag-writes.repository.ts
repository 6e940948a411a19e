import { isHigher, levelOf, type FlagChanges, type OpenFlag } from '@school-transport/rules';
import type { ClosedWhy, FlagLevel } from '@school-transport/types';
import { and, eq, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { chunk, groupBy } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import type { Queries } from '../../infra/database/database';
import { flags, RIDER_CHILD } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';

const FLAGS_PER_INSERT = 250;

export const isOpen = isNull(flags.closedAt);

export const hasIdIn = (ids: string[]): SQL => sql`${flags.id} = any(${sql.param(ids)}::uuid[])`;

const isOfDay = (schoolId: string, date: string): SQL | undefined =>
  and(eq(flags.schoolId, schoolId), eq(flags.date, date), isOpen);

/** By bus: its open flags of one day, and a stamp that changes whenever they do. */
export type OpenByBus = ReadonlyMap<string, { stamp: string; flags: OpenFlag[] }>;

/** It reads only those of the buses whose flags are not as `known`. */
export async function openFlagsOn(
  { db }: Queries,
  schoolId: string,
  date: string,
  known?: OpenByBus,
): Promise<OpenByBus> {
  const { id, key, kind, dayLevel, riderId, childId, tripId, busId } = flags;
  const stamps = await db
    .select({
      busId,
      stamp: sql<string>`concat(count(*), ' ', sum(uuid_hash(${id}) # hashtext(${dayLevel})))`,
    })
    .from(flags)
    .where(isOfDay(schoolId, date))
    .groupBy(busId);
  const changed = stamps.flatMap((bus) =>
    known?.get(bus.busId)?.stamp === bus.stamp ? [] : bus.busId,
  );
  const read = db
    .select({ id, key, kind, dayLevel, riderId, childId, tripId, busId })
    .from(flags)
    .where(and(isOfDay(schoolId, date), inArray(busId, changed)));
  const fresh = groupBy(changed.length > 0 ? await read : [], (flag) => flag.busId);
  return new Map(
    stamps.map((bus) => [
      bus.busId,
      { stamp: bus.stamp, flags: fresh[bus.busId] ?? known?.get(bus.busId)?.flags ?? [] },
    ]),
  );
}

export interface Closing {
  at: string;
  by?: string;
  why: ClosedWhy;
}

/** Gives the buses of those that were still open. */
export async function closeFlags(
  { db }: Queries,
  ids: string[],
  { at, by, why }: Closing,
  only?: SQL,
): Promise<string[]> {
  const closed = await db
    .update(flags)
    .set({ closedAt: at, closedBy: by, closedWhy: why })
    .where(and(hasIdIn(ids), isOpen, only))
    .returning({ busId: flags.busId });
  return closed.map(({ busId }) => busId);
}

export interface Leveled {
  id: string;
  busId: string;
  level: FlagLevel;
  dayLevel: FlagLevel;
  boardedSince: boolean;
}

// The latest day is tried first, since most children ride daily.
const leveled = (rows: string) =>
  statement<Leveled>(`
  select f.id, f.bus_id as "busId", f.level, f.day_level as "dayLevel",
    f.child_id is not null and exists (
      select from generate_series(0, $2::date - f.date - 1) as back
      cross join lateral (
        select trip_id, student_id from trip_riders
        where date = $2::date - back and ${RIDER_CHILD} = f.child_id offset 0) r
      where exists (
        select from marks where (trip_id, student_id, kind) = (r.trip_id, r.student_id, 'boarded')
          and not undone offset 0)) as "boardedSince"
  from ${rows}`);

// The planner may believe that few flags are open just after thousands have opened. `offset 0` and
// `is true` stop it from scanning the open flags once for each id.
const OF_FLAGS = leveled(`
  unnest($1::uuid[]) as wanted (id)
  cross join lateral (select * from flags where id = wanted.id offset 0) f
  where f.closed_at is null`);
const OF_CHILDREN = leveled(`
  flags f where school_id = $3 and date < $2 and closed_at is null
    and (child_id in (select unnest($1::uuid[]))) is true`);

const isMisleveled = ({ level, dayLevel, boardedSince }: Leveled): boolean =>
  level !== levelOf(dayLevel, boardedSince);

/** These children's earlier flags whose levels a boarding, or its undoing, has changed. */
export async function misleveled(
  tx: Queries,
  schoolId: string,
  childIds: string[],
  today: string,
): Promise<Leveled[]> {
  return childIds.length > 0
    ? (await tx.run(OF_CHILDREN, [childIds, today, schoolId])).filter(isMisleveled)
    : [];
}

/** Corrects these flags' levels, and gives their buses. One that rises loses its "I'm on it". */
export async function settleLevels(
  tx: Queries,
  ids: string[],
  today: string,
  at: string,
): Promise<string[]> {
  const wrong = ids.length > 0 ? (await tx.run(OF_FLAGS, [ids, today])).filter(isMisleveled) : [];
  const alike = groupBy(
    wrong,
    ({ level, dayLevel, boardedSince }) => `${level} ${levelOf(dayLevel, boardedSince)}`,
  );
  for (const group of Object.values(alike)) {
    const was = group[0] as Leveled;
    const level = levelOf(was.dayLevel, was.boardedSince);
    const raised = isHigher(level, was.level) && {
      raisedAt: at,
      acknowledgedAt: null,
      acknowledgedBy: null,
    };
    await tx.db
      .update(flags)
      .set({ level, ...raised })
      .where(and(hasIdIn(group.map(({ id }) => id)), eq(flags.level, was.level), isOpen));
  }
  return wrong.map(({ busId }) => busId);
}

export interface Occasion {
  schoolId: string;
  today: string;
  at: string;
  carriedOver: boolean;
}

/**
 * Each step does nothing if another instance has made it already. Gives the buses whose flags
 * changed.
 */
export async function storeChanges(
  tx: Queries,
  { opened, closed, releveled }: FlagChanges,
  occasion: Occasion,
): Promise<string[]> {
  const { schoolId, today, at, carriedOver } = occasion;
  // A flag that another instance raised after our moment is left alone, since it knew more.
  const isNoNewer = lte(flags.raisedAt, at);
  const busIds: string[] = [];
  const unsettled = releveled.map(({ id }) => id);
  for (const [why, some] of Object.entries(groupBy(closed, (flag) => flag.why))) {
    busIds.push(
      ...(await closeFlags(
        tx,
        some.map(({ id }) => id),
        { at, why: why as ClosedWhy },
        isNoNewer,
      )),
    );
  }
  // In one order, so that two instances cannot each wait for the other.
  for (const some of chunk(
    opened.toSorted((a, b) => (a.key < b.key ? -1 : 1)),
    FLAGS_PER_INSERT,
  )) {
    const shared = { schoolId, openedAt: at, raisedAt: at, carriedOver };
    const rows = some.map((flag) => ({
      ...flag,
      ...shared,
      id: timeOrderedId(),
      dayLevel: flag.level,
    }));
    await tx.db.insert(flags).values(rows).onConflictDoNothing();
    busIds.push(...rows.map(({ busId }) => busId));
    unsettled.push(...rows.flatMap(({ id, date }) => (date < today ? id : [])));
  }
  for (const [dayLevel, some] of Object.entries(groupBy(releveled, (flag) => flag.dayLevel))) {
    await tx.db
      .update(flags)
      .set({ dayLevel: dayLevel as FlagLevel })
      .where(and(hasIdIn(some.map(({ id }) => id)), isNoNewer));
  }
  return [...busIds, ...(await settleLevels(tx, unsettled, today, at))];
}
