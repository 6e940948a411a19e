import { Injectable } from '@nestjs/common';
import { Database } from '../infra/database/database';
import { OutageError } from '../infra/database/outages';
import { hasSchool } from '../infra/database/prepare';
import { staffRoles } from '../infra/database/schema';
import { ApiError } from './api-error';

/**
 * A database with no school or staff has revoked nobody. It is new, or the wrong one, and a phone
 * that was told its session is over would sign out.
 */
@Injectable()
export class Vacancy {
  private occupied = false;

  constructor(private readonly database: Database) {}

  /** What to answer in place of `error`, to a caller who showed a token. */
  async excuse(error: unknown): Promise<unknown> {
    const endsSession = error instanceof ApiError && error.code === 'no_session';
    if (!endsSession || this.occupied) return error;
    try {
      this.occupied =
        (await hasSchool(this.database)) || (await this.database.db.$count(staffRoles)) > 0;
      return this.occupied ? error : new OutageError('no_school');
    } catch (failure) {
      return failure;
    }
  }
}
