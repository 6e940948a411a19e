import { and, eq, gte, inArray, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { QueryBuilder, type PgColumn } from 'drizzle-orm/pg-core';
import { uniq } from 'es-toolkit';
import type { Queries } from '../../../infra/database/database';
import * as tables from '../../../infra/database/schema';

const { actions, buses, corrections, feedback, marks, students, tripRiders, trips } = tables;
const { importAnswers } = tables;
const query = new QueryBuilder({ casing: 'snake_case' });

/** Which of a school's texts are wanted: those that a deletion would leave. */
export interface TextScope {
  schoolId: string;
  /** The first day whose trips stay. */
  since: string;
  /** The children and guests whose own records go. */
  leaving: string[];
}

/** A column that people type into, and so could name a child in. */
export interface FreeTextColumn {
  /** What a clerk would call it. */
  place: string;
  column: PgColumn;
  /** `busId` is given if the column is read a bus at a time, as the long tables are. */
  rows(scope: TextScope, busId: string): SQL | undefined;
  byBus?: boolean;
  /** It usually names another person or a place, so a match is only listed for a clerk to judge. */
  namesOthers?: boolean;
  /** A row that holds the name is deleted, since it would be useless reworded. */
  isDeleted?: boolean;
}

function isAmong(column: PgColumn, ids: string[]): SQL {
  return sql`coalesce(${column} = any(${sql.param(ids)}::uuid[]), false)`;
}

const isNotAmong = (column: PgColumn, ids: string[]): SQL => sql`not ${isAmong(column, ids)}`;

/** A running trip is left alone, since its driver needs its names. */
function endedTrips({ since }: TextScope, busId: string): SQL | undefined {
  return and(eq(trips.busId, busId), gte(trips.date, since), ne(trips.state, 'in_progress'));
}

function ofTrips(table: typeof marks | typeof actions | typeof tripRiders): FreeTextColumn['rows'] {
  return (scope, busId) =>
    and(
      inArray(
        table.tripId,
        query.select({ id: trips.id }).from(trips).where(endedTrips(scope, busId)),
      ),
      isNotAmong(table.studentId, scope.leaving),
    );
}

/** A correction's lines share one note, which is the child's if any line is. */
function isCorrectionOf({ schoolId, leaving }: Omit<TextScope, 'since'>): SQL {
  const isAbout = or(isAmong(corrections.childId, leaving), isAmong(corrections.riderId, leaving));
  const about = query
    .select({ id: corrections.id })
    .from(corrections)
    .where(and(eq(corrections.schoolId, schoolId), isAbout));
  return inArray(corrections.id, about);
}

const ofCorrections: FreeTextColumn['rows'] = (scope) =>
  and(
    eq(corrections.schoolId, scope.schoolId),
    gte(corrections.date, scope.since),
    sql`not ${isCorrectionOf(scope)}`,
  );

/** A transporter's feedback may name no school, or another of theirs. */
const ofFeedback: FreeTextColumn['rows'] = ({ schoolId }) => {
  const links = tables.transporterSchools;
  const linked = query.select({ id: links.transporterId }).from(links);
  return or(
    eq(feedback.schoolId, schoolId),
    isNull(feedback.schoolId),
    inArray(feedback.transporterId, linked.where(eq(links.schoolId, schoolId))),
  );
};

const ofStudents: FreeTextColumn['rows'] = ({ schoolId, leaving }) =>
  and(eq(students.schoolId, schoolId), isNotAmong(students.id, leaving));

const ofGuests: FreeTextColumn['rows'] = (scope, busId) =>
  and(ofTrips(tripRiders)(scope, busId), eq(tripRiders.guest, true), isNull(tripRiders.matchedTo));

const ofBuses: FreeTextColumn['rows'] = ({ schoolId }) => eq(buses.schoolId, schoolId);

const ofAnswers: FreeTextColumn['rows'] = ({ schoolId }) => eq(importAnswers.schoolId, schoolId);

function ofChildren(table: typeof tables.rides | typeof tables.plans): FreeTextColumn['rows'] {
  return (scope, busId) =>
    inArray(
      table.studentId,
      query.select({ id: students.id }).from(students).where(ofStudents(scope, busId)),
    );
}

const ofHelp: FreeTextColumn['rows'] = (_, busId) => eq(tables.helpRequests.busId, busId);

const byBus = true;
const MET = { place: 'who meets another child', namesOthers: true };
const DRIVER = { place: "a driver's name", byBus, namesOthers: true };
const STOP = { place: "a stop's name", namesOthers: true };
const ANSWER = { place: 'an answer about roster files', rows: ofAnswers, isDeleted: true };
const ROUTE = { place: "a route's name", namesOthers: true };

/** A test fails if a new text column is neither listed here nor declared to hold no free text. */
export const FREE_TEXT_COLUMNS: readonly FreeTextColumn[] = [
  { place: "a transporter's note", column: corrections.note, rows: ofCorrections },
  { place: 'feedback', column: feedback.text, rows: ofFeedback },
  { place: 'feedback', column: feedback.category, rows: ofFeedback },
  { place: "another child's note", column: students.driverNote, rows: ofStudents },
  { place: "another child's medical note", column: students.medicalNote, rows: ofStudents },
  { ...MET, column: students.metBy, rows: ofStudents },
  { ...MET, column: marks.metBy, rows: ofTrips(marks), byBus },
  { ...MET, column: actions.metBy, rows: ofTrips(actions), byBus },
  { place: "a guest's name", column: tripRiders.name, rows: ofGuests, byBus },
  { place: "a guest's name", column: actions.guestName, rows: ofTrips(actions), byBus },
  { ...DRIVER, column: trips.driverName, rows: endedTrips },
  { ...DRIVER, column: trips.busCheckedBy, rows: endedTrips },
  { ...DRIVER, column: marks.markedBy, rows: ofTrips(marks) },
  { ...DRIVER, column: actions.markedBy, rows: ofTrips(actions) },
  { ...DRIVER, column: tables.helpRequests.driverName, rows: ofHelp },
  { ...STOP, column: tables.rides.stopName, rows: ofChildren(tables.rides) },
  { ...STOP, column: tables.plans.stopName, rows: ofChildren(tables.plans) },
  { ...STOP, column: tripRiders.stopName, rows: ofTrips(tripRiders), byBus },
  { ...ANSWER, column: importAnswers.question },
  { ...ANSWER, column: importAnswers.answer },
  { ...ROUTE, column: buses.routeName, rows: ofBuses },
  { ...ROUTE, column: trips.routeName, rows: endedTrips, byBus },
];

/** The column's distinct values. */
export async function textsIn(
  { db }: Queries,
  { column, rows }: FreeTextColumn,
  scope: TextScope,
  busId: string,
): Promise<string[]> {
  const found = await db
    .selectDistinct({ text: column })
    .from(column.table)
    .where(and(rows(scope, busId), isNotNull(column)));
  return uniq(found.flatMap(({ text }) => text as string | string[]));
}

export async function replaceText(
  { db }: Queries,
  { column, rows, isDeleted }: FreeTextColumn,
  scope: TextScope,
  { busId, text, reworded }: { busId: string; text: string; reworded: string },
): Promise<void> {
  const [holds, value] =
    column.dataType === 'array'
      ? [sql`${text} = any(${column})`, sql`array_replace(${column}, ${text}, ${reworded})`]
      : [eq(column, text), reworded];
  const where = and(rows(scope, busId), holds);
  // The schema's columns are named by their keys.
  const change = { [column.name]: value };
  await (isDeleted ? db.delete(column.table) : db.update(column.table).set(change)).where(where);
}

export async function deleteNotesOn(
  { db }: Queries,
  scope: Omit<TextScope, 'since'>,
): Promise<void> {
  await db
    .update(corrections)
    .set({ note: null })
    .where(and(eq(corrections.schoolId, scope.schoolId), isCorrectionOf(scope)));
}
