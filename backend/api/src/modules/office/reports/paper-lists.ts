import { byBusNumber } from '@school-transport/rules';
import { directionSchema, type PaperList } from '@school-transport/types';
import { and, eq, gte, isNull, or } from 'drizzle-orm';
import { groupBy, uniqBy } from 'es-toolkit';
import type { Queries } from '../../../infra/database/database';
import { buses, rides, students } from '../../../infra/database/schema';

/** Each bus's lists, from the rides that are not yet over. Plans change too often for paper. */
export async function paperLists(
  { db }: Queries,
  { schoolId, today, number }: { schoolId: string; today: string; number?: string },
): Promise<PaperList[]> {
  const { name, classSection, driverNote, medicalNote, metBy } = students;
  const { stopName, weekdays, firstDay, lastDay } = rides;
  const rows = await db
    .select({
      number: buses.number,
      route: buses.routeName,
      direction: rides.direction,
      rider: { name, classSection, driverNote, medicalNote, metBy },
      ride: { stopName, weekdays, firstDay, lastDay },
    })
    .from(rides)
    .innerJoin(buses, eq(buses.id, rides.busId))
    .innerJoin(students, eq(students.id, rides.studentId))
    .where(
      and(
        eq(buses.schoolId, schoolId),
        number === undefined ? undefined : eq(buses.number, number),
        students.active,
        isNull(rides.endedAt),
        or(isNull(lastDay), gte(lastDay, today)),
      ),
    )
    .orderBy(rides.stopOrder, stopName, students.searchKey);
  const lists = groupBy(rows, (row) => `${row.direction} ${row.number}`);
  return uniqBy(rows, (row) => row.number)
    .sort(byBusNumber)
    .flatMap(({ number: bus, route }) =>
      directionSchema.options.flatMap((direction) => {
        const riders = lists[`${direction} ${bus}`]?.map(({ rider, ride }) => ({
          ...rider,
          ...ride,
        }));
        return riders ? [{ bus, route, direction, riders }] : [];
      }),
    );
}
