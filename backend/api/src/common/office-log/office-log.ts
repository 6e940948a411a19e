import { Injectable } from '@nestjs/common';
import { LOG_PAGE_SIZE, type LogLine } from '@school-transport/types';
import { and, desc, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { v7 as timeOrderedId } from 'uuid';
import type { OfficeCaller } from '../access/caller';
import { OfficeAccess, schoolsOfPerson, type Named } from '../access/office-access';
import { Clock } from '../clock';
import { Database } from '../../infra/database/database';
import { officeLog, schools, students, transporters } from '../../infra/database/schema';

/** The only fields of a request that reach the log. None can hold a child's name. */
interface Logged extends Named {
  studentId?: string;
  student?: string;
  number?: string;
  from?: string;
  to?: string;
  before?: string;
}

function subjectOf({ email, number, from, to, before }: Logged): string {
  const dates = compact([from, to]).join(' to ');
  return compact([email, number && `Bus ${number}`, dates, before && `before ${before}`]).join(
    ', ',
  );
}

@Injectable()
export class OfficeLog {
  constructor(
    private readonly database: Database,
    private readonly access: OfficeAccess,
    private readonly clock: Clock,
  ) {}

  /** Gives the function that writes the line, once for each school concerned. */
  async prepare(
    { accountId }: OfficeCaller,
    action: string,
    input: Logged,
  ): Promise<() => Promise<void>> {
    // Read first, because the request may take these schools from the person.
    const theirs = await schoolsOfPerson(this.database, input.email);
    return async () => {
      const named = await this.access.schoolsNamed(input);
      const concerned = uniq([named, theirs].find((ids) => ids.length > 0) ?? [null]);
      const line = { at: this.clock.instant(), accountId, action, subject: subjectOf(input) };
      await this.database.db.insert(officeLog).values(
        concerned.map((schoolId) => ({
          ...line,
          id: timeOrderedId(),
          schoolId,
          studentId: this.studentOf(schoolId, input.studentId ?? input.student),
        })),
      );
    };
  }

  /** Newest first. Lines that concern every school are shown with each, to those who have them all. */
  read({ schoolIds }: OfficeCaller, schoolId?: string, before?: string): Promise<LogLine[]> {
    const { id, at, action, subject } = officeLog;
    const ofAll = schoolIds === 'all' ? isNull(officeLog.schoolId) : undefined;
    return this.database.db
      .select({
        id,
        at,
        action,
        subject,
        email: transporters.email,
        school: schools.code,
        studentId: students.externalId,
      })
      .from(officeLog)
      .leftJoin(transporters, eq(transporters.id, officeLog.accountId))
      .leftJoin(schools, eq(schools.id, officeLog.schoolId))
      .leftJoin(students, eq(students.id, officeLog.studentId))
      .where(
        and(
          schoolId ? or(eq(officeLog.schoolId, schoolId), ofAll) : undefined,
          before ? lt(id, before) : undefined,
        ),
      )
      .orderBy(desc(id))
      .limit(LOG_PAGE_SIZE);
  }

  private studentOf(schoolId: string | null, externalId?: string): SQL | null {
    if (!schoolId || !externalId) return null;
    const child = and(eq(students.schoolId, schoolId), eq(students.externalId, externalId));
    return sql`${this.database.db.select({ id: students.id }).from(students).where(child)}`;
  }
}
