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
    const holder = await stored.schoolByCode(this.database, school.code);
    throw new ApiError('conflict', `The code ${holder.code} already belongs to ${holder.name}.`);
  }

  async edit(found: OfficeSchool, { was, ...edit }: SchoolEdit): Promise<OfficeSchool> {
    const { school, busIds } = await this.database.holding('school', found.id, async (tx) => {
      // Read again under the lock, so that another clerk's change to another field stays.
      const present = await stored.schoolByCode(tx, found.code);
      const isOutdated = (field: keyof typeof edit): boolean =>
        ![was?.[field], edit[field]].some((value) => isEqual(value, present[field]));
      if (was && (Object.keys(edit) as (keyof typeof edit)[]).some(isOutdated)) {
        throw new ApiError('changed_meanwhile');
      }
      const school = { ...present, ...edit };
      await stored.updateSchool(tx, school);
      // Every board holds the school's name and timezone.
      const ids = await stored.busIdsOf(tx, school.id);
      await lockBuses(tx, ids);
      await raiseVersions(tx, ids);
      return { school, busIds: ids };
    });
    this.hints.busesChanged(school.id, busIds);
    return school;
  }
}
