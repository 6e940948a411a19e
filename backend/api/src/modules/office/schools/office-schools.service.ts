import { Injectable } from '@nestjs/common';
import { searchKey } from '@school-transport/rules';
import type { NewSchool, OfficeSchool, SchoolEdit } from '@school-transport/types';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../../../common/api-error';
import { Database } from '../../../infra/database/database';
import { buses, schools } from '../../../infra/database/schema';
import { Hints } from '../../hints/hints';
import { publishRosterChange } from '../../trips/riders';

const { id, code, name, city, timezone } = schools;
const SCHOOL = { id, code, name, city, timezone };

function withSearchKey(school: NewSchool): typeof schools.$inferInsert {
  return { ...school, searchKey: searchKey(`${school.name} ${school.code}`) };
}

@Injectable()
export class OfficeSchoolsService {
  constructor(
    private readonly database: Database,
    private readonly hints: Hints,
  ) {}

  async add(school: NewSchool): Promise<OfficeSchool> {
    const [added] = await this.database.db
      .insert(schools)
      .values(withSearchKey(school))
      .onConflictDoNothing()
      .returning(SCHOOL);
    if (added) return added;
    const holder = await this.byCode(school.code);
    throw new ApiError('conflict', `The code ${holder.code} already belongs to ${holder.name}.`);
  }

  list(): Promise<OfficeSchool[]> {
    return this.database.db.select(SCHOOL).from(schools).orderBy(code);
  }

  async byCode(wanted: string): Promise<OfficeSchool> {
    const [school] = await this.database.db
      .select(SCHOOL)
      .from(schools)
      .where(sql`lower(${code}) = lower(${wanted.trim()})`);
    if (school) return school;
    throw new ApiError('not_found', `No school has the code ${wanted.slice(0, 40)}.`);
  }

  async edit(wanted: string, edit: SchoolEdit): Promise<OfficeSchool> {
    const school = { ...(await this.byCode(wanted)), ...edit };
    const busIds = await this.database.holding('school', school.id, async (tx) => {
      await tx.db.update(schools).set(withSearchKey(school)).where(eq(id, school.id));
      // Every board names its school and tells its time.
      const fleet = await tx.db.select().from(buses).where(eq(buses.schoolId, school.id));
      const ids = fleet.map((bus) => bus.id);
      await publishRosterChange(tx, ids);
      return ids;
    });
    this.hints.busesChanged(school.id, busIds);
    return school;
  }
}
