import { Injectable } from '@nestjs/common';
import { busListOf, rosterOf } from '@school-transport/rules';
import type { BusOverview, Roster, Tally } from '@school-transport/types';
import { Clock } from '../../common/clock';
import { Database } from '../../infra/database/database';
import { linesLately } from '../corrections/corrections.repository';
import { readGroundwork, schoolOfBus } from './groundwork.repository';
import { SchoolReader } from './school-reader';
import { readBus } from './scopes.repository';

/** Each answer is read from one snapshot, so its counts and its rows always agree. */
@Injectable()
export class FleetService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly schools: SchoolReader,
  ) {}

  buses(schoolId: string): Promise<BusOverview[]> {
    return this.database.snapshot(async (tx) => {
      const reading = await this.schools.read(
        tx,
        await readGroundwork(tx, schoolId, this.clock.now()),
      );
      return busListOf(reading, (trip) => reading.briefs.get(trip)?.tally as Tally);
    });
  }

  roster(id: string): Promise<Roster> {
    const now = this.clock.now();
    return this.database.snapshot(async (tx) => {
      const bus = await schoolOfBus(tx, id);
      const reading = await readBus(tx, bus, now);
      return rosterOf(reading, bus.busId, await linesLately(tx, bus, now));
    });
  }
}
