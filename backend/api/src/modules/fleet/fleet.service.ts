import { Injectable } from '@nestjs/common';
import { busListOf, rosterOf, type BusFacts } from '@school-transport/rules';
import type { BusOverview, Roster } from '@school-transport/types';
import { eq, isNotNull } from 'drizzle-orm';
import { Database } from '../../infra/database/database';
import { buses, flags } from '../../infra/database/schema';
import { schoolOfBus } from '../flags/days.repository';
import { Evaluator } from '../flags/evaluator';
import { excerptOfBuses } from '../flags/excerpts.repository';
import { countsByBus, isOpenAt, pageOfFlags, readFlags } from '../flags/flags.repository';
import { showFlags } from '../flags/flags.service';
import { correctionsLately } from '../flags/lines.repository';
import { readTrips } from '../flags/trip-facts.repository';
import { openEarlier, readBuses } from './buses.repository';

@Injectable()
export class FleetService {
  constructor(
    private readonly database: Database,
    private readonly evaluator: Evaluator,
  ) {}

  async buses(schoolId: string): Promise<BusOverview[]> {
    const evaluation = await this.evaluator.evaluate(schoolId);
    return this.database.snapshot(async (tx) => {
      await tx.keepToIndexes();
      const fleet = {
        ...evaluation,
        buses: await readBuses(tx, eq(buses.schoolId, schoolId)),
        flagCounts: await countsByBus(tx, isOpenAt(schoolId)),
      };
      return busListOf(
        fleet,
        await readTrips(tx, schoolId, await openEarlier(tx, schoolId, evaluation.school.today)),
      );
    });
  }

  /** Its counts and its rows are read from one snapshot, so they always agree. */
  async roster(id: string): Promise<Roster> {
    const { schoolId, busId } = await schoolOfBus(this.database, id);
    const evaluation = await this.evaluator.evaluate(schoolId);
    const {
      school,
      days: [{ facts }],
    } = evaluation;
    const childIds = [...facts.due]
      .filter(([, { toSchool, home }]) => toSchool.busId === busId || home.at(-1)?.busId === busId)
      .map(([childId]) => childId);
    const isOfBus = eq(flags.busId, busId);
    return this.database.snapshot(async (tx) => {
      await tx.keepToIndexes();
      const [bus] = (await readBuses(tx, eq(buses.id, busId))) as [BusFacts];
      const fleet = {
        ...evaluation,
        buses: [bus],
        flagCounts: await countsByBus(tx, isOpenAt(schoolId, isOfBus)),
      };
      const excerpt = await excerptOfBuses(tx, school, {
        busIds: [busId],
        date: school.today,
        withOpen: true,
        childIds,
      });
      return rosterOf(fleet, bus, excerpt, {
        open: await readFlags(tx, isOpenAt(schoolId, isOfBus, isNotNull(flags.riderId))),
        flags: await showFlags(tx, school, await pageOfFlags(tx, isOpenAt(schoolId, isOfBus))),
        corrections: await correctionsLately(tx, { schoolId, busId }, facts.now),
      });
    });
  }
}
