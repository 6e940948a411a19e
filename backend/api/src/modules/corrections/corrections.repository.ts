import {
  CORRECTIONS_SHOWN_MS,
  MOST_CORRECTIONS_SHOWN,
  toInstant,
  type CorrectionLine,
} from '@school-transport/rules';
import type { Queries } from '../../infra/database/database';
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

const OF_DAYS = statement<CorrectionLine>(
  linesSql(`
    select * from corrections where school_id = $1 and date = any($2::date[]) and (rider_id is null
      or rider_id in (select unnest($3::uuid[])) or child_id in (select unnest($3::uuid[])))`),
);

const LATELY = statement<CorrectionLine>(
  linesSql(`
    select lines.* from (
      select id from corrections
      where school_id = $1 and at > $3 and ($2::uuid is null or bus_id = $2)
      group by id order by max(at) desc, max(bus_version) desc limit ${MOST_CORRECTIONS_SHOWN}
    ) latest
    cross join lateral (select * from corrections where school_id = $1 and id = latest.id offset 0) lines`),
);

const STORED = statement('select from corrections where school_id = $1 and id = $2 limit 1');

/** The lines of these days that are about a whole bus, or about one of these children or guests. */
export function linesOfDays(
  tx: Queries,
  schoolId: string,
  dates: string[],
  ids: string[],
): Promise<CorrectionLine[]> {
  return tx.run(OF_DAYS, [schoolId, dates, ids]);
}

export function linesLately(
  tx: Queries,
  { schoolId, busId }: { schoolId: string; busId?: string },
  now: number,
): Promise<CorrectionLine[]> {
  return tx.run(LATELY, [schoolId, busId, toInstant(now - CORRECTIONS_SHOWN_MS)]);
}

export async function isStored(tx: Queries, schoolId: string, id: string): Promise<boolean> {
  return (await tx.run(STORED, [schoolId, id])).length > 0;
}
