import {
  CORRECTIONS_SHOWN_MS,
  correctionsShown,
  MOST_CORRECTIONS_SHOWN,
  toInstant,
  type CorrectionLine,
} from '@school-transport/rules';
import { MOST_CHILDREN_NAMED, type Correction } from '@school-transport/types';
import { and, countDistinct, eq, inArray } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';
import type { Queries } from '../../infra/database/database';
import { corrections } from '../../infra/database/schema';
import { statement } from '../../infra/database/statement';

/** SQL that gives some rows of `corrections` as `CorrectionLine`s, oldest first. */
export function linesSql(rows: string): string {
  return `
    select c.id, c.bus_id as "busId", c.date, c.direction, c.trip_id as "tripId",
      coalesce((select bus_number from trips where id = c.trip_id),
        (select number from buses where id = c.bus_id)) as "busNumber",
      c.rider_id as "riderId", c.child_id as "childId",
      coalesce((select name from students where id = c.child_id),
        (select name from trip_riders where trip_id = c.trip_id and student_id = c.rider_id))
        as "childName",
      c.finding, c.was, c.flag, c.closes, c.note, c.at,
      (select email from transporters where id = c.transporter_id) as by
    from (${rows}) c
    order by max(c.at) over (partition by c.bus_id order by c.bus_version), c.bus_version, c.line`;
}

const OF_BUSES = statement<CorrectionLine>(
  linesSql(`
    select * from corrections where school_id = $1 and date = any($2::date[])
      and bus_id in (select unnest($3::uuid[]))`),
);

const OF_CHILDREN = statement<CorrectionLine>(
  linesSql(`
    select * from corrections where school_id = $1 and date = any($2::date[])
      and (rider_id in (select unnest($3::uuid[])) or child_id in (select unnest($3::uuid[])))`),
);

const LATELY = statement<CorrectionLine>(
  linesSql(`
    select lines.* from (
      select id from corrections
      where school_id = $1 and at > $3 and ($2::uuid is null or bus_id = $2)
      group by id order by max(at) desc, max(bus_version) desc limit ${MOST_CORRECTIONS_SHOWN}
    ) latest
    cross join lateral (
      select * from corrections where school_id = $1 and id = latest.id
        and bus_id = coalesce($2, bus_id)
      order by line limit ${MOST_CHILDREN_NAMED}) lines`),
);

export function linesOfBuses(
  tx: Queries,
  schoolId: string,
  dates: string[],
  busIds: string[],
): Promise<CorrectionLine[]> {
  return tx.run(OF_BUSES, [schoolId, dates, busIds]);
}

/** `ids` are of children or guests. */
export function linesOfChildren(
  tx: Queries,
  schoolId: string,
  dates: string[],
  ids: string[],
): Promise<CorrectionLine[]> {
  return tx.run(OF_CHILDREN, [schoolId, dates, ids]);
}

/** What colleagues are shown. Only the first lines of each are read, since one may have thousands. */
export async function correctionsLately(
  tx: Queries,
  { schoolId, busId }: { schoolId: string; busId?: string },
  now: number,
): Promise<Correction[]> {
  const shown = correctionsShown(
    await tx.run(LATELY, [schoolId, busId, toInstant(now - CORRECTIONS_SHOWN_MS)]),
  );
  const long = shown
    .filter(({ childCount }) => childCount >= MOST_CHILDREN_NAMED)
    .map(({ id }) => id);
  if (long.length === 0) return shown;
  const ofBus = busId ? eq(corrections.busId, busId) : undefined;
  const counted = await tx.db
    .select({ id: corrections.id, count: countDistinct(corrections.riderId) })
    .from(corrections)
    .where(and(eq(corrections.schoolId, schoolId), inArray(corrections.id, long), ofBus))
    .groupBy(corrections.id);
  const counts = keyBy(counted, ({ id }) => id);
  return shown.map((view) => ({ ...view, childCount: counts[view.id]?.count ?? view.childCount }));
}

export async function isStored({ db }: Queries, schoolId: string, id: string): Promise<boolean> {
  return (
    (await db.$count(
      corrections,
      and(eq(corrections.schoolId, schoolId), eq(corrections.id, id)),
    )) > 0
  );
}
