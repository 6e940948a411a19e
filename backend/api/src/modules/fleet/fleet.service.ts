import { Injectable } from '@nestjs/common';
import { busListOf, currentTrip, groupBy, rosterOf } from '@school-transport/rules';
import type { BusOverview, Roster, Tally } from '@school-transport/types';
import { Clock } from '../../common/clock';
import { Database } from '../../infra/database/database';
import { linesLately } from '../corrections/corrections.repository';
import { readOutline, schoolOfBus } from './outline.repository';
import { readBus, readNotable } from './scopes.repository';
import { talliesOf } from './tallies.repository';

/** Each answer is read from one snapshot, so its counts and its rows always agree. */
@Injectable()
export class FleetService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  buses(schoolId: string): Promise<BusOverview[]> {
    return this.database.snapshot(async (tx) => {
      const outline = await readOutline(tx, schoolId, this.clock.now());
      const reading = await readNotable(tx, outline);
      const shown = [...groupBy(outline.trips, ({ busId }) => busId).values()].flatMap(
        (trips) => currentTrip(trips, outline.school.today)?.id ?? [],
      );
      const tallies = await talliesOf(tx, shown);
      return busListOf(reading, ({ id }) => tallies.get(id) as Tally);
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
