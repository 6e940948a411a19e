import {
  byUrgency,
  leavesUnaccounted,
  rankOf,
  type FlagCount,
  type StoredFlag,
} from '@school-transport/rules';
import { flagKindSchema, flagLevelSchema, FLAGS_PER_PAGE } from '@school-transport/types';
import { and, count, eq, inArray, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import type { Queries } from '../../infra/database/database';
import { buses, flags, helpRequests, transporters, trips } from '../../infra/database/schema';
import { hasIdIn, isOpen } from './flag-writes.repository';

const acknowledger = alias(transporters, 'acknowledger');
const closer = alias(transporters, 'closer');

/** The number that the driver gave, else the bus's own, else one given on its other trip that day. */
const DRIVER_PHONE = sql<string | null>`coalesce(
  ${helpRequests.driverPhone}, ${trips.driverPhone}, nullif(${buses.phone}, ''),
  (select max(driver_phone) from trips t where t.bus_id = ${flags.busId} and t.date = ${flags.date}))`;

export function isOpenAt(schoolId: string, ...also: (SQL | undefined)[]): SQL | undefined {
  return and(eq(flags.schoolId, schoolId), isOpen, ...also);
}

/** `ids` are of children, and `guestIds` of guests. */
export function isAbout(ids: string[], guestIds: string[] = []): SQL | undefined {
  const ofGuests =
    guestIds.length > 0 ? and(isNull(flags.childId), inArray(flags.riderId, guestIds)) : undefined;
  return or(sql`${flags.childId} = any(${sql.param(ids)}::uuid[])`, ofGuests);
}

/** Most urgent first. */
export async function readFlags({ db }: Queries, where: SQL | undefined): Promise<StoredFlag[]> {
  const { key, kind, busId, tripId } = flags;
  const rows = await db
    .select({
      flag: pick(flags, [
        'id',
        'key',
        'kind',
        'level',
        'date',
        'busId',
        'direction',
        'tripId',
        'riderId',
        'childId',
        'since',
        'openedAt',
      ]),
      busNumber: sql<string>`coalesce(${trips.busNumber}, ${buses.number})`,
      acknowledgedAt: flags.acknowledgedAt,
      acknowledgedBy: acknowledger.email,
      closedAt: flags.closedAt,
      closedBy: closer.email,
      why: flags.closedWhy,
      driverName: helpRequests.driverName,
      driverPhone: DRIVER_PHONE,
    })
    .from(flags)
    .innerJoin(buses, eq(buses.id, busId))
    .leftJoin(trips, eq(trips.id, tripId))
    .leftJoin(acknowledger, eq(acknowledger.id, flags.acknowledgedBy))
    .leftJoin(closer, eq(closer.id, flags.closedBy))
    .leftJoin(
      helpRequests,
      and(
        eq(kind, 'need_help'),
        eq(helpRequests.busId, busId),
        sql`${helpRequests.id}::text = right(${key}, 36)`,
      ),
    )
    .where(where)
    .orderBy(key);
  return rows
    .map(
      ({
        flag,
        busNumber,
        acknowledgedAt,
        acknowledgedBy,
        closedAt,
        closedBy,
        why,
        ...caller
      }) => ({
        ...flag,
        busNumber,
        acknowledged: acknowledgedAt ? { at: acknowledgedAt, by: acknowledgedBy ?? '' } : null,
        closed: closedAt && why ? { at: closedAt, by: closedBy, why } : null,
        caller,
      }),
    )
    .sort(byUrgency);
}

export async function readFlag(
  tx: Queries,
  schoolId: string,
  id: string,
): Promise<StoredFlag | undefined> {
  return (await readFlags(tx, and(eq(flags.schoolId, schoolId), eq(flags.id, id))))[0];
}

const LEVEL_ORDER = sql`array_position(${sql.param(flagLevelSchema.options)}::text[], ${flags.level})`;
const KIND_ORDER = sql.raw(
  `case kind ${flagKindSchema.options.map((kind) => `when '${kind}' then ${rankOf(kind)}`).join(' ')} end`,
);

export async function pageOfFlags(
  tx: Queries,
  where: SQL | undefined,
  offset = 0,
  limit = FLAGS_PER_PAGE,
): Promise<StoredFlag[]> {
  const page = await tx.db
    .select({ id: flags.id })
    .from(flags)
    .where(where)
    .orderBy(LEVEL_ORDER, KIND_ORDER, flags.since, flags.key)
    .offset(offset)
    .limit(limit);
  return page.length > 0 ? readFlags(tx, hasIdIn(page.map(({ id }) => id))) : [];
}

export function countFlags({ db }: Queries, where: SQL | undefined): Promise<number> {
  return db.$count(flags, where);
}

export function countsByLevel(
  { db }: Queries,
  schoolId: string,
): Promise<Pick<FlagCount, 'level' | 'count'>[]> {
  return db
    .select({ level: flags.level, count: count() })
    .from(flags)
    .where(isOpenAt(schoolId))
    .groupBy(flags.level);
}

export function countsByBus({ db }: Queries, where: SQL | undefined): Promise<FlagCount[]> {
  const { busId, level, kind } = flags;
  return db
    .select({ busId, level, kind, count: count() })
    .from(flags)
    .where(where)
    .groupBy(busId, level, kind);
}

const UNACCOUNTING = flagKindSchema.options.filter((kind) =>
  leavesUnaccounted({ kind, level: 'check', riderId: '' }),
);

export async function countUnaccounted({ db }: Queries, schoolId: string): Promise<number> {
  const children = db
    .selectDistinct({ id: sql`coalesce(${flags.childId}, ${flags.riderId})`.as('id') })
    .from(flags)
    .where(
      isOpenAt(
        schoolId,
        isNotNull(flags.riderId),
        ne(flags.level, 'paperwork'),
        inArray(flags.kind, UNACCOUNTING),
      ),
    )
    .as('children');
  const [row] = await db.select({ count: count() }).from(children);
  return row?.count ?? 0;
}

export async function datesWithHeldTaps({ db }: Queries, schoolId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ date: flags.date })
    .from(flags)
    .where(isOpenAt(schoolId, eq(flags.kind, 'taps_held')));
  return rows.map(({ date }) => date);
}

/** "I'm on it" covers every flag of the same kind on the same run, since one call deals with all. */
export async function acknowledge(
  { db }: Queries,
  schoolId: string,
  flag: StoredFlag,
  by: string,
  at: string,
): Promise<void> {
  const { kind, level, date, busId, direction } = flag;
  const alike = [
    eq(flags.date, date),
    eq(flags.busId, busId),
    eq(flags.direction, direction),
    eq(flags.kind, kind),
    eq(flags.level, level),
  ];
  await db
    .update(flags)
    .set({ acknowledgedAt: at, acknowledgedBy: by })
    .where(
      isOpenAt(
        schoolId,
        isNull(flags.acknowledgedAt),
        ...(level === 'act_now' ? alike : [eq(flags.id, flag.id)]),
      ),
    );
}
