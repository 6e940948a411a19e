import { Injectable } from '@nestjs/common';
import { byBusNumber, toInstant } from '@school-transport/rules';
import type { BusOverview, FoundChildren, Roster } from '@school-transport/types';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { Database } from '../../infra/database/database';
import { busesOfSchool, busWithId, isListed, overviewOf } from './bus-status';
import { findChildren } from './child-search';
import { rosterEntries } from './roster-entries';

/** Each answer is read from one snapshot, so its counts and its rows always agree. */
@Injectable()
export class FleetService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async buses(schoolId: string): Promise<BusOverview[]> {
    const now = this.clock.now();
    const buses = await this.database.snapshot((tx) => busesOfSchool(tx, schoolId, now));
    return buses
      .filter(isListed)
      .map((bus) => overviewOf(bus, now))
      .sort(byBusNumber);
  }

  roster(busId: string): Promise<Roster> {
    const now = this.clock.now();
    return this.database.snapshot(async (tx) => {
      const [status] = await busWithId(tx, busId, now);
      if (!status) throw new ApiError('other_bus');
      const bus = overviewOf(status, now);
      const students = await rosterEntries(tx, bus, status.trips);
      return { bus, school: status.school, students, serverTime: toInstant(now) };
    });
  }

  children(schoolIds: string[], typed: string): Promise<FoundChildren> {
    return findChildren(this.database, schoolIds, typed, this.clock.now());
  }
}
