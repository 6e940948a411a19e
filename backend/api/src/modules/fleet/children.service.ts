import { Injectable } from '@nestjs/common';
import {
  addDays,
  firstDayKept,
  foundChildOf,
  groupBy,
  historyOf,
  schoolDay,
  type TripFacts,
} from '@school-transport/rules';
import {
  HISTORY_DAYS,
  MOST_CHILDREN_FOUND,
  type ChildHistory,
  type FoundChild,
  type FoundChildren,
} from '@school-transport/types';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { utcOffsetMinutes } from '../../common/school-clock';
import { asId } from '../../common/validation';
import { Database } from '../../infra/database/database';
import { guestWithId, matchingChildren } from './children.repository';
import { readBuses } from './groundwork.repository';
import { readDaysOf } from './scopes.repository';

@Injectable()
export class ChildrenService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  find(schoolIds: string[], typed: string): Promise<FoundChildren> {
    const now = this.clock.now();
    return this.database.snapshot(async (tx) => {
      const matches = await matchingChildren(tx, schoolIds, typed, addDays(schoolDay(now, 0), 1));
      const shown = matches.slice(0, MOST_CHILDREN_FOUND);
      const found = new Map<string, FoundChild | undefined>();
      for (const [schoolId, ofSchool] of groupBy(shown, (match) => match.schoolId)) {
        const reading = await readDaysOf(tx, await readBuses(tx, schoolId, now, []), {
          childIds: ofSchool.map(({ id }) => id),
          days: ofSchool.flatMap(({ id, dates }) => dates.map((date) => ({ date, childId: id }))),
        });
        for (const child of reading.facts.children)
          found.set(child.id, foundChildOf(reading, child));
      }
      const children = shown.flatMap(({ id }) => found.get(id) ?? []);
      return { children, more: matches.length > shown.length };
    });
  }

  history(schoolId: string, named: string): Promise<ChildHistory> {
    const id = asId(named)?.toLowerCase();
    if (!id) throw new ApiError('unknown_child');
    return this.database.snapshot(async (tx) => {
      const groundwork = await readBuses(tx, schoolId, this.clock.now(), []);
      const first = firstDayKept(groundwork.school.today);
      const guest = await guestWithId(tx, schoolId, id, first);
      const childId = guest?.matchedTo ?? id;
      const reading = await readDaysOf(tx, groundwork, {
        childIds: [childId],
        days: Array.from({ length: HISTORY_DAYS }, (_, day) => ({
          childId,
          date: addDays(first, day),
        })),
        tripIds: guest && [guest.tripId],
        everyRefusal: true,
      });
      const offsetOf = ({ id, startedAt }: TripFacts): number =>
        utcOffsetMinutes(groundwork.notes.get(id)?.timezone ?? 'UTC', Date.parse(startedAt));
      const history = historyOf(reading, childId, offsetOf);
      if (!history) throw new ApiError('unknown_child');
      return history;
    });
  }
}
