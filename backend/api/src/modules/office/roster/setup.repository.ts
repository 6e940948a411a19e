import { MAX_IMPORT_ANSWERS, type ImportAnswers, type RosterField } from '@school-transport/types';
import { and, count, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Queries } from '../../../infra/database/database';
import { importAnswers, rides, students } from '../../../infra/database/schema';

const { question, answer, usedAt } = importAnswers;

export async function readAnswers({ db }: Queries, schoolId: string): Promise<ImportAnswers> {
  const rows = await db
    .select({ question, answer })
    .from(importAnswers)
    .where(eq(importAnswers.schoolId, schoolId));
  return Object.fromEntries(rows.map((row) => [row.question, row.answer]));
}

export async function rememberAnswers(
  { db }: Queries,
  schoolId: string,
  answers: ImportAnswers,
  now: string,
): Promise<void> {
  const rows = Object.entries(answers).map(([question, answer]) => ({
    schoolId,
    question,
    answer,
    usedAt: now,
  }));
  if (rows.length === 0) return;
  await db
    .insert(importAnswers)
    .values(rows)
    .onConflictDoUpdate({
      target: [importAnswers.schoolId, question],
      set: { answer: sql`excluded.answer`, usedAt: now },
    });
  const ofSchool = eq(importAnswers.schoolId, schoolId);
  const oldest = db
    .select({ question })
    .from(importAnswers)
    .where(ofSchool)
    .orderBy(desc(usedAt))
    .offset(MAX_IMPORT_ANSWERS);
  await db.delete(importAnswers).where(and(ofSchool, inArray(question, oldest)));
}

/** Of the fields that a file is asked about, those that the school holds for some child. */
export async function fieldsInUse({ db }: Queries, schoolId: string): Promise<RosterField[]> {
  const [counts = {}] = await db
    .select({
      days: count(rides.weekdays),
      start_date: count(rides.firstDay),
      end_date: count(rides.lastDay),
      guardian_phone: count(students.guardianPhone),
      medical_note: count(students.medicalNote),
      met_by: count(students.metBy),
    })
    .from(students)
    .innerJoin(rides, eq(rides.studentId, students.id))
    .where(and(eq(students.schoolId, schoolId), isNull(rides.endedAt)));
  return Object.entries(counts).flatMap(([field, found]) => (found ? (field as RosterField) : []));
}
