import { Injectable } from '@nestjs/common';
import {
  defaultDirection,
  endOfDay,
  moveChildren,
  moveOptionsOf,
  toInstant,
} from '@school-transport/rules';
import type { Bus, MoveOptions, MoveRequest, PlanWarnings } from '@school-transport/types';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../infra/database/database';
import { buses, students, trips } from '../../infra/database/schema';
import { PlanWriter, unlessRefused } from './plan-writer';
import { activeBuses, namedSchedules } from '../schedules/plans.repository';
import { readProgress } from './progress.repository';
import { schoolToday } from '../schedules/school-today';

@Injectable()
export class BreakdownsService {
  constructor(
    private readonly database: Database,
    private readonly writer: PlanWriter,
    private readonly clock: Clock,
  ) {}

  async options(busId: string): Promise<MoveOptions> {
    const { database } = this;
    const from = await this.bus(busId);
    const now = this.clock.now();
    const since = await schoolToday(database, from.schoolId, now);
    const children = await namedSchedules(database, from.schoolId, since);
    const ids = children.map(({ studentId }) => studentId);
    const progress = await readProgress(database, from.schoolId, since.date, ids);
    const school = { buses: await activeBuses(database, from.schoolId), children };
    return moveOptionsOf(from, school, progress, defaultDirection(now, since.utcOffsetMinutes));
  }

  async move(busId: string, by: string, request: MoveRequest): Promise<PlanWarnings> {
    const from = await this.bus(busId);
    const { schoolId } = from;
    const to = (await activeBuses(this.database, schoolId)).find(
      ({ id }) => id === request.toBusId,
    );
    if (!to) throw new ApiError('unknown_bus');
    const named = await this.database.db
      .select({ studentId: students.id, name: students.name, classSection: students.classSection })
      .from(students)
      .where(and(eq(students.schoolId, schoolId), inArray(students.id, request.childIds)));
    const studentIds = named.map(({ studentId }) => studentId);

    const edit = { schoolId, by, studentIds, toBusId: to.id };
    const warnings = await this.writer.write(edit, async ({ tx, schedules, editor, since }) => {
      const children = schedules.flatMap((schedule) =>
        named
          .filter((it) => it.studentId === schedule.studentId)
          .map((it) => ({ ...it, ...schedule })),
      );
      const change = unlessRefused(moveChildren(request, { from, to }, children, editor));
      const { date, direction } = request;
      await tx.db
        .update(trips)
        .set({ resumeUntil: toInstant(endOfDay(date, since.utcOffsetMinutes)) })
        .where(
          and(
            eq(trips.busId, to.id),
            eq(trips.date, date),
            eq(trips.direction, direction),
            ne(trips.state, 'void'),
          ),
        );
      return change;
    });
    return { warnings };
  }

  /** The guard has already checked that the caller may manage this bus. */
  private async bus(busId: string): Promise<Bus & { schoolId: string }> {
    const [bus] = await this.database.db.select().from(buses).where(eq(buses.id, busId));
    if (!bus) throw new ApiError('unknown_bus');
    return bus;
  }
}
