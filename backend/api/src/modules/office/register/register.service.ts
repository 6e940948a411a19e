import { Injectable } from '@nestjs/common';
import { byBusNumber } from '@school-transport/rules';
import type {
  OfficeSchool,
  RegisterEnd,
  RegisterRange,
  RegisterRow,
} from '@school-transport/types';
import { chunk } from 'es-toolkit';
import { ApiError } from '../../../common/api-error';
import { Database } from '../../../infra/database/database';
import { findChild } from '../roster/roster.repository';
import { registerRows, rowsWithNoTrip } from './register-rows';
import {
  CHILD_TRIPS_OF_DAY,
  DAYS,
  LINES_WITH_NO_TRIP,
  RECORDS,
  TRIPS_OF_DAY,
} from './register.repository';

const TRIPS_PER_STATEMENT = 20;

function asLines(items: object[]): string {
  return items.map((item) => `${JSON.stringify(item)}\n`).join('');
}

async function* withEnd(all: AsyncIterable<RegisterRow[]>): AsyncGenerator<string> {
  const end: RegisterEnd = { complete: true, rows: 0 };
  for await (const rows of all) {
    end.rows += rows.length;
    if (rows.length > 0) yield asLines(rows);
  }
  yield asLines([end]);
}

@Injectable()
export class RegisterService {
  constructor(private readonly database: Database) {}

  async lines(school: OfficeSchool, range: RegisterRange): Promise<AsyncIterable<string>> {
    return withEnd(await this.batches(school, range));
  }

  /** Reads the next batch only when the caller asks for it, and holds no connection meanwhile. */
  async batches(school: OfficeSchool, range: RegisterRange): Promise<AsyncIterable<RegisterRow[]>> {
    if (range.student === undefined) return this.rows(school, range);
    const student = await findChild(this.database, school.id, range.student);
    if (!student) throw new ApiError('unknown_child');
    return this.rows(school, range, student.id);
  }

  /** By day, the morning before the afternoon, then by bus. A day's runs with no trip come last. */
  private async *rows(
    { id: schoolId, timezone }: OfficeSchool,
    { from = '-infinity', to = 'infinity' }: RegisterRange,
    studentId?: string,
  ): AsyncGenerator<RegisterRow[]> {
    const { database } = this;
    for (const { date } of await database.run(DAYS, [schoolId, from, to])) {
      const trips = await (studentId
        ? database.run(CHILD_TRIPS_OF_DAY, [schoolId, date, studentId])
        : database.run(TRIPS_OF_DAY, [schoolId, date]));
      trips.sort((a, b) => b.direction.localeCompare(a.direction) || byBusNumber(a, b));
      const ids = trips.map(({ id }) => id);
      for (const batch of chunk(ids, TRIPS_PER_STATEMENT)) {
        const recorded = await database.run(RECORDS, [schoolId, batch]);
        yield recorded.flatMap((trip) => registerRows(trip, studentId));
      }
      const lines = await database.run(LINES_WITH_NO_TRIP, [schoolId, date, studentId]);
      yield rowsWithNoTrip(lines, timezone);
    }
  }
}
