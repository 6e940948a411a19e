import { Injectable } from '@nestjs/common';
import type { NewSchool, OfficeSchool, SchoolEdit } from '@school-transport/types';
import { isEqual } from 'es-toolkit';
import { ApiError } from '../../../common/api-error';
import { Database } from '../../../infra/database/database';
import { Hints } from '../../hints/hints';
import { lockBuses, raiseVersions } from '../../boards/versions.repository';
import * as stored from './office-schools.repository';

@Injectable()
export class OfficeSchoolsService {
  constructor(
    private readonly database: Database,
    private readonly hints: Hints,
  ) {}

  async add(school: NewSchool): Promise<OfficeSchool> {
    const added = await stored.insertSchool(this.database, school);
    if (added) return added;
    const holder = await this.byCode(school.code);
    throw new ApiError('conflict', `The code ${holder.code} already belongs to ${holder.name}.`);
  }

  list(): Promise<OfficeSchool[]> {
    return stored.listSchools(this.database);
  }

  async byCode(wanted: string): Promise<OfficeSchool> {
    const school = await stored.findSchool(this.database, wanted.trim());
    if (school) return school;
    throw new ApiError('not_found', `No school has the code ${wanted.slice(0, 40)}.`);
  }

  async idsOf(codes: string[]): Promise<string[]> {
    const ids = [];
    for (const code of codes) ids.push((await this.byCode(code)).id);
    return ids;
  }

  async edit(wanted: string, { was, ...edit }: SchoolEdit): Promise<OfficeSchool> {
    const found = await this.byCode(wanted);
    const { school, busIds } = await this.database.holding('school', found.id, async (tx) => {
      // Read again under the lock, so that another clerk's change to another field stays.
      const present = (await stored.findSchool(tx, found.code)) ?? found;
      const isOutdated = (field: keyof typeof edit): boolean =>
        ![was?.[field], edit[field]].some((value) => isEqual(value, present[field]));
      if (was && (Object.keys(edit) as (keyof typeof edit)[]).some(isOutdated)) {
        throw new ApiError('changed_meanwhile');
      }
      const school = { ...present, ...edit };
      await stored.updateSchool(tx, school);
      // Every board names its school and tells its time.
      const ids = await stored.busIdsOf(tx, school.id);
      await lockBuses(tx, ids);
      await raiseVersions(tx, ids);
      return { school, busIds: ids };
    });
    this.hints.busesChanged(school.id, busIds);
    return school;
  }
}
