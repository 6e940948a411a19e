import { Injectable } from '@nestjs/common';
import { byBusNumber } from '@school-transport/rules';
import type { OfficeSchool, RegisterEnd, RegisterRange } from '@school-transport/types';
import { Database } from '../../../infra/database/database';
import { batches } from '../batches';
import { registerRows } from './register-rows';
import { DAYS, RECORDS, TRIPS_OF_DAY, type RecordedTrip } from './register.queries';

const TRIPS_PER_STATEMENT = 20;

function asLines(items: object[]): string {
  return items.map((item) => `${JSON.stringify(item)}\n`).join('');
}

@Injectable()
export class RegisterService {
  constructor(private readonly database: Database) {}

  /** Reads only as fast as it is read from, and holds no connection between statements. */
  async *lines({ id, timezone }: OfficeSchool, range: RegisterRange): AsyncGenerator<string> {
    const end: RegisterEnd = { complete: true, rows: 0 };
    for await (const trips of this.trips(id, range)) {
      const rows = trips.flatMap((trip) => registerRows(trip, timezone));
      end.rows += rows.length;
      yield asLines(rows);
    }
    yield asLines([end]);
  }

  /** By day, the morning before the afternoon, then by bus. */
  private async *trips(
    schoolId: string,
    { from, to }: RegisterRange,
  ): AsyncGenerator<RecordedTrip[]> {
    for (const { date } of await this.database.run(DAYS, [schoolId, from, to])) {
      const trips = await this.database.run(TRIPS_OF_DAY, [schoolId, date]);
      trips.sort((a, b) => b.direction.localeCompare(a.direction) || byBusNumber(a, b));
      const ids = trips.map(({ id }) => id);
      for (const batch of batches(ids, TRIPS_PER_STATEMENT)) {
        yield await this.database.run(RECORDS, [schoolId, batch]);
      }
    }
  }
}
