import { Injectable } from '@nestjs/common';
import { busKey } from '@school-transport/roster';
import type * as Api from '@school-transport/types';
import { inArray } from 'drizzle-orm';
import { omit, union } from 'es-toolkit';
import { ApiError } from '../../../common/api-error';
import { Database, type Queries } from '../../../infra/database/database';
import { students } from '../../../infra/database/schema';
import { whoRodeIn } from '../../boards/rode-in.repository';
import * as rules from '../rules';
import { onBuses, searchChildren } from './children.repository';
import { RosterWriter, type Clerk, type RosterTransaction } from './roster-writer';
import { refuseIfChanged, revisionOf } from './revision';
import { findChild, readBuses, readRoster, storeHandEdits } from './roster.repository';
import type { StoredChild } from './roster.repository';
import { idsReused } from './roster.service';

function shown(child: StoredChild): Api.OfficeChild {
  return { ...omit(child, ['active', 'handEdits']), revision: revisionOf([child]) };
}

async function current(tx: Queries, schoolId: string, studentId: string): Promise<StoredChild> {
  const child = await findChild(tx, schoolId, studentId);
  if (child?.active) return child;
  throw new ApiError(
    'not_found',
    `This school has no child with the id ${studentId.slice(0, 40)}.`,
  );
}

async function check(
  { tx, schoolId, today }: RosterTransaction,
  given: Api.NewChild,
  was?: StoredChild,
): Promise<{ child: rules.ListedChild; warnings: string[] }> {
  const keys = given.rides.map(({ bus }) => busKey(bus));
  const fleet = await readBuses(tx, schoolId);
  const busIds = fleet.filter(({ number }) => keys.includes(busKey(number))).map(({ id }) => id);
  const { buses, children } = await readRoster(tx, schoolId, onBuses(tx, busIds));
  const others = { buses, children: children.filter(({ id }) => id !== was?.id) };
  const checked = rules.checkChild(given, others, today);
  if ('child' in checked) return checked;
  throw new ApiError('invalid_request', checked.fault.message, { field: checked.fault.field });
}

const taken = (): ApiError => new ApiError('student_id_taken', undefined, { field: 'studentId' });

/** One child at a time, through the checks and the write of an import. */
@Injectable()
export class ChildrenService {
  constructor(
    private readonly database: Database,
    private readonly writer: RosterWriter,
  ) {}

  search(schoolId: string, search: Api.OfficeChildSearch): Promise<Api.OfficeChildren> {
    return this.database.snapshot(async (tx) => {
      const { ids, total } = await searchChildren(tx, schoolId, search);
      const { children } = await readRoster(tx, schoolId, inArray(students.id, ids));
      children.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
      return { children: children.map(shown), total };
    });
  }

  async read(schoolId: string, studentId: string): Promise<Api.OfficeChild> {
    return shown(await this.database.snapshot((tx) => current(tx, schoolId, studentId)));
  }

  add(clerk: Clerk, given: Api.NewChild): Promise<Api.ChildSaved> {
    return this.writer.byHand(clerk, async (transaction) => {
      const { tx, schoolId } = transaction;
      const sameId = await findChild(tx, schoolId, given.studentId);
      const { child: now, warnings } = await check(transaction, given, sameId);
      // The check may have respelt the id.
      const was = await findChild(tx, schoolId, now.studentId);
      // A repeated request finds the same child already there, which is no conflict.
      if (was?.active && rules.childChanges(was, now).length > 0) throw taken();
      if (was?.active) return { child: shown(was), warnings };
      const children = { ...rules.NO_DIFFERENCE, added: [{ now, was }] };
      const renames = given.allowRenames ? [] : rules.renamesIn(children, true);
      if (was && renames.length > 0) {
        throw idsReused(
          renames,
          `This id belonged to ${was.name}, whose records would show under the new name.`,
        );
      }
      const filled = rules
        .childChanges({ ...rules.BLANK_PERSON, rides: [] }, now)
        .map(({ field }) => field);
      return this.save(transaction, children, now, [rules.ADDED_BY_HAND, ...filled], warnings);
    });
  }

  change(clerk: Clerk, studentId: string, given: Api.ChildEdit): Promise<Api.ChildSaved> {
    return this.writer.byHand(clerk, async (transaction) => {
      const { tx, schoolId } = transaction;
      const was = await current(tx, schoolId, studentId);
      const { child: now, warnings } = await check(transaction, given, was);
      const changes = rules.childChanges(was, now);
      if (changes.length === 0) return { child: shown(was), warnings };
      refuseIfChanged(was, given.revision);
      if (now.studentId !== was.studentId && (await findChild(tx, schoolId, now.studentId)))
        throw taken();
      const children = { ...rules.NO_DIFFERENCE, changed: [{ was, now, changes }] };
      // The next file will not have the new id, so to an import the child is one added by hand.
      const edits = changes.map(({ field }) =>
        field === 'student_id' ? rules.ADDED_BY_HAND : field,
      );
      return this.save(transaction, children, now, union(was.handEdits ?? [], edits), warnings);
    });
  }

  remove(clerk: Clerk, studentId: string, { revision }: Api.ChildRemoval): Promise<Api.ChildSaved> {
    return this.writer.byHand(clerk, async (transaction) => {
      const { tx, schoolId } = transaction;
      if ((await findChild(tx, schoolId, studentId))?.active === false)
        return { child: null, warnings: [] };
      const was = await current(tx, schoolId, studentId);
      refuseIfChanged(was, revision);
      const children = { ...rules.NO_DIFFERENCE, removed: [was] };
      return this.save(transaction, children, was, [rules.REMOVED_BY_HAND], []);
    });
  }

  private async save(
    { tx, schoolId, today, write }: RosterTransaction,
    children: rules.Difference<rules.ListedChild>,
    { studentId }: rules.ListedChild,
    handEdits: string[],
    warnings: string[],
  ): Promise<Api.ChildSaved> {
    const changes = { buses: rules.NO_DIFFERENCE, children };
    const stranded = await whoRodeIn(tx, rules.losingRideHome(changes, today), today);
    await write(changes);
    const saved = { ...((await findChild(tx, schoolId, studentId)) as StoredChild), handEdits };
    await storeHandEdits(tx, students, [saved]);
    const alarms = stranded.map(({ name }) => `${name} rode in today, and now has no ride home.`);
    return { child: saved.active ? shown(saved) : null, warnings: [...alarms, ...warnings] };
  }
}
