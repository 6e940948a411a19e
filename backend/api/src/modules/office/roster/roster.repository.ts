import { byBusNumber, searchKey } from '@school-transport/rules';
import { and, eq, gt, isNull, sql, type SQL } from 'drizzle-orm';
import { chunk, groupBy } from 'es-toolkit';
import type { Queries } from '../../../infra/database/database';
import { buses, plans, rides, students } from '../../../infra/database/schema';
import { statement } from '../../../infra/database/statement';
import { byRide, type ListedBus, type ListedChild, type ListedRide, type Stored } from '../rules';
import { metByText, namesIn } from '../rules/cells';

const ROWS_PER_STATEMENT = 1000;
const CHILDREN_PER_PAGE = 5000;

export type StoredBus = Stored<ListedBus> & { phone: string };

export type StoredChild = Stored<ListedChild>;

/** Every bus that the school has or had. */
export function readBuses({ db }: Queries, schoolId: string): Promise<StoredBus[]> {
  const { id, active, handEdits, number, routeName, capacity, lastOrderedStopHome, phone } = buses;
  return db
    .select({ id, active, handEdits, number, routeName, capacity, lastOrderedStopHome, phone })
    .from(buses)
    .where(eq(buses.schoolId, schoolId))
    .orderBy(number);
}

export async function currentBuses(queries: Queries, schoolId: string): Promise<StoredBus[]> {
  return (await readBuses(queries, schoolId)).filter(({ active }) => active).sort(byBusNumber);
}

async function readPage(
  { db }: Queries,
  where: SQL | undefined,
  numbers: Map<string, string>,
): Promise<StoredChild[]> {
  const { id, active, handEdits, externalId: studentId, name, classSection } = students;
  const { metBy, driverNote, guardianPhone, medicalNote } = students;
  const notes = { metBy, driverNote, guardianPhone, medicalNote };
  const people = await db
    .select({ id, active, handEdits, studentId, name, classSection, ...notes })
    .from(students)
    .where(where)
    .orderBy(studentId)
    .limit(CHILDREN_PER_PAGE);
  const { direction, busId, stopName, stopOrder, weekdays, firstDay, lastDay } = rides;
  const days = { weekdays, firstDay, lastDay };
  // One array is much quicker than `inArray`'s thousands of parameters.
  const isOfPage = sql`${rides.studentId} = any(${sql.param(people.map(({ id }) => id))}::uuid[])`;
  const current = await db
    .select({ id: rides.studentId, busId, direction, stopName, stopOrder, ...days })
    .from(rides)
    .where(and(isOfPage, isNull(rides.endedAt)));
  const ridesOf = groupBy(current, ({ id }) => id);
  const listed = (ride: (typeof current)[number]): ListedRide => {
    const { direction, stopName, stopOrder, weekdays, firstDay, lastDay } = ride;
    const bus = numbers.get(ride.busId) ?? '';
    return { direction, bus, stopName, stopOrder, weekdays, firstDay, lastDay };
  };
  return people.map((child) => ({
    ...child,
    metBy: metByText(child.metBy),
    driverNote: child.driverNote ?? '',
    guardianPhone: child.guardianPhone ?? '',
    medicalNote: child.medicalNote ?? '',
    rides: ridesOf[child.id]?.map(listed).sort(byRide) ?? [],
  }));
}

/** The school's buses, and every child whom it has or had, or those that `which` accepts. */
export async function readRoster(
  tx: Queries,
  schoolId: string,
  which?: SQL,
): Promise<{ buses: StoredBus[]; children: StoredChild[] }> {
  const fleet = await readBuses(tx, schoolId);
  const numbers = new Map(fleet.map((bus) => [bus.id, bus.number]));
  const children: StoredChild[] = [];
  for (;;) {
    const isNext = gt(students.externalId, children.at(-1)?.studentId ?? '');
    const page = await readPage(tx, and(eq(students.schoolId, schoolId), isNext, which), numbers);
    children.push(...page);
    if (page.length < CHILDREN_PER_PAGE) return { buses: fleet, children };
  }
}

/** The child with the office's student id, whether or not they are still on the roster. */
export async function findChild(
  tx: Queries,
  schoolId: string,
  studentId: string,
): Promise<StoredChild | undefined> {
  return (await readRoster(tx, schoolId, eq(students.externalId, studentId))).children[0];
}

/** The other buses that the school's children are planned to ride. */
export function plannedBuses(
  { db }: Queries,
  schoolId: string,
  today: string,
): Promise<{ id: string; busId: string | null }[]> {
  return db
    .selectDistinct({ id: plans.studentId, busId: plans.busId })
    .from(plans)
    .innerJoin(buses, eq(buses.id, plans.busId))
    .where(
      and(eq(buses.schoolId, schoolId), sql`coalesce(${plans.lastDay}, 'infinity') >= ${today}`),
    );
}

export interface RowToStore<Listed> {
  id: string;
  active: boolean;
  record: Listed;
}

export async function storeBuses(
  { db }: Queries,
  schoolId: string,
  records: RowToStore<ListedBus>[],
): Promise<void> {
  const given = (column: string): SQL => sql.raw(`excluded.${column}`);
  const set = {
    active: given('active'),
    number: given('number'),
    routeName: given('route_name'),
    capacity: given('capacity'),
    lastOrderedStopHome: given('last_ordered_stop_home'),
  };
  for (const some of chunk(records, ROWS_PER_STATEMENT)) {
    const rows = some.map(({ id, active, record }) => {
      const { number, routeName, capacity, lastOrderedStopHome } = record;
      return { id, schoolId, active, number, routeName, capacity, lastOrderedStopHome };
    });
    await db.insert(buses).values(rows).onConflictDoUpdate({ target: buses.id, set });
  }
}

// The builder takes several times as long over a district's children.
const GIVEN = `json_to_recordset($2) as given (id uuid, active boolean, "studentId" text, name text,
  "searchKey" text, "classSection" text, "driverNote" text, "guardianPhone" text,
  "medicalNote" text, "metBy" text[])`;
const COLUMNS = `active, external_id, name, search_key, class_section, driver_note, guardian_phone,
  medical_note, met_by`;
const VALUES = `given.active, "studentId", given.name, "searchKey", "classSection", "driverNote",
  "guardianPhone", "medicalNote", "metBy"`;

const WRITE_CHILDREN = {
  insert: statement(`
    insert into students (school_id, id, ${COLUMNS}) select $1, given.id, ${VALUES} from ${GIVEN}`),
  update: statement(`
    update students s set (${COLUMNS}) = (${VALUES})
    from ${GIVEN} where s.id = given.id and s.school_id = $1`),
};

export async function storeChildren(
  tx: Queries,
  schoolId: string,
  write: keyof typeof WRITE_CHILDREN,
  records: RowToStore<ListedChild>[],
): Promise<void> {
  for (const some of chunk(records, ROWS_PER_STATEMENT)) {
    const rows = some.map(({ id, active, record }) => ({
      id,
      active,
      studentId: record.studentId,
      name: record.name,
      searchKey: searchKey(record.name),
      classSection: record.classSection,
      driverNote: record.driverNote || undefined,
      guardianPhone: record.guardianPhone || undefined,
      medicalNote: record.medicalNote || undefined,
      metBy: record.metBy ? namesIn(record.metBy) : undefined,
    }));
    await tx.run(WRITE_CHILDREN[write], [schoolId, JSON.stringify(rows)]);
  }
}

export async function storeHandEdits(
  { db }: Queries,
  table: typeof students | typeof buses,
  records: readonly { id: string; handEdits: string[] | null }[],
): Promise<void> {
  for (const { id, handEdits } of records) {
    await db.update(table).set({ handEdits }).where(eq(table.id, id));
  }
}
