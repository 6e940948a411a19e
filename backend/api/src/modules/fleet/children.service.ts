import { Injectable } from '@nestjs/common';
import {
  addDays,
  firstDayKept,
  foundChildren,
  historyOf,
  schoolDay,
} from '@school-transport/rules';
import {
  HISTORY_DAYS,
  MOST_CHILDREN_FOUND,
  type ChildHistory,
  type FoundChild,
  type FoundChildren,
} from '@school-transport/types';
import { eq } from 'drizzle-orm';
import { groupBy, range } from 'es-toolkit';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { asId } from '../../common/validation';
import { Database } from '../../infra/database/database';
import { buses } from '../../infra/database/schema';
import { Evaluator } from '../flags/evaluator';
import { readBuses } from './buses.repository';
import { excerptOfChildren, guestWithId, matchingChildren } from './children.repository';

@Injectable()
export class ChildrenService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly evaluator: Evaluator,
  ) {}

  async find(schoolIds: string[], typed: string): Promise<FoundChildren> {
    const latest = addDays(schoolDay(this.clock.now(), 0), 1);
    const matches = await this.database.snapshot((tx) =>
      matchingChildren(tx, schoolIds, typed, latest),
    );
    const shown = matches.slice(0, MOST_CHILDREN_FOUND);
    const found = new Map<string, FoundChild>();
    for (const [schoolId, ofSchool] of Object.entries(groupBy(shown, (match) => match.schoolId))) {
      const evaluation = await this.evaluator.evaluate(schoolId);
      const { today } = evaluation.school;
      const wanted = ofSchool.map(({ id, dates }) => ({ id, dates: [...dates, today] }));
      await this.database.snapshot(async (tx) => {
        const excerpt = await excerptOfChildren(tx, evaluation.school, wanted);
        const fleet = { ...evaluation, buses: await readBuses(tx, eq(buses.schoolId, schoolId)) };
        const students = ofSchool.flatMap(({ id }) => excerpt.children.get(id) ?? []);
        for (const child of foundChildren(fleet, excerpt, students)) found.set(child.id, child);
      });
    }
    return {
      children: shown.flatMap(({ id }) => found.get(id) ?? []),
      more: matches.length > shown.length,
    };
  }

  async history(schoolId: string, named: string): Promise<ChildHistory> {
    const id = asId(named)?.toLowerCase();
    if (!id) throw new ApiError('unknown_child');
    const evaluation = await this.evaluator.evaluate(schoolId);
    const first = firstDayKept(evaluation.school.today);
    const dates = range(HISTORY_DAYS + 1).map((day) => addDays(first, day));
    const history = await this.database.snapshot(async (tx) => {
      await tx.keepToIndexes();
      const guest = await guestWithId(tx, schoolId, id, first);
      const childId = guest?.matchedTo ?? id;
      const excerpt = await excerptOfChildren(
        tx,
        evaluation.school,
        [{ id: childId, dates }],
        guest && { id, ...guest },
      );
      return historyOf({ ...evaluation, buses: [] }, excerpt, childId);
    });
    if (!history) throw new ApiError('unknown_child');
    return history;
  }
}
