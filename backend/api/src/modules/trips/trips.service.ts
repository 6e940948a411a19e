import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  decideTrip,
  tapTime,
  type TripChange,
  type TripCommand,
  type TripDecision,
} from '@school-transport/rules';
import type { Board, StartTrip } from '@school-transport/types';
import { v7 as timeOrderedId } from 'uuid';
import type { DriverCaller } from '../../common/access/caller';
import { DriverAccess } from '../../common/access/driver-access';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { schoolClock } from '../../common/school-clock';
import { asId } from '../../common/validation';
import { Database, type Queries } from '../../infra/database/database';
import { BoardsService } from '../boards/boards.service';
import { raiseVersions } from '../boards/versions.repository';
import { Hints } from '../hints/hints';
import { addRiders, removeUnmarked, removeNewcomers } from './riders.repository';
import { TripChanges } from './trip-changes';
import {
  countOpenings,
  nameDriver,
  readNamedTrip,
  storeChange,
  tripsFrom,
  type DriverDetails,
} from './trips.repository';

export type TripRequest = TripCommand & DriverDetails & Pick<StartTrip, 'listVersion'>;

async function updateRiders(
  tx: Queries,
  { scannedAt }: DriverCaller,
  { event, trip, opening }: TripChange,
  listVersion: number | undefined,
): Promise<void> {
  if (event === 'ended') return removeNewcomers(tx, trip.id);
  if (!opening || trip.endedAt) return;
  if (event === 'switched') await removeUnmarked(tx, trip.id);
  await addRiders(tx, trip.id, { tappedAt: opening.tappedAt, listVersion, scannedAt });
}

/** Reads what `decideTrip` needs and stores its answer, with the bus locked. */
@Injectable()
export class TripsService {
  constructor(
    private readonly database: Database,
    private readonly drivers: DriverAccess,
    private readonly boards: BoardsService,
    private readonly clock: Clock,
    private readonly hints: Hints,
    private readonly changes: TripChanges,
  ) {}

  start(driver: DriverCaller, request: StartTrip): Promise<Board> {
    const { busId, sessionId, timezone } = driver;
    const date = schoolClock(timezone, tapTime(request.at, this.clock.now())).today;
    return this.perform(driver, request.id, { ...request, type: 'start', busId, sessionId, date });
  }

  async perform(
    driver: DriverCaller,
    tripId: string | undefined,
    request: TripRequest,
  ): Promise<Board> {
    const { busId, schoolId } = driver;
    const { change, refused } = await this.database.holding('bus', busId, (tx) =>
      this.decideAndStore(tx, driver, asId(tripId), request),
    );
    if (change) {
      this.changes.committed({ ...change, schoolId });
      this.hints.busesChanged(schoolId, [busId]);
    }
    if (refused) throw new ApiError(refused);
    return this.boards.read(driver);
  }

  private async decideAndStore(
    tx: Queries,
    driver: DriverCaller,
    tripId: string | null,
    request: TripRequest,
  ): Promise<TripDecision> {
    const { busId, schoolId } = driver;
    await this.drivers.confirm(tx, driver);
    const named = tripId ? await readNamedTrip(tx, driver, tripId) : undefined;
    const date = request.type === 'start' ? request.date : named?.trip.date;
    const facts = {
      named,
      trips: date ? await tripsFrom(tx, busId, date) : [],
      recentOpenings: await countOpenings(tx, busId, this.clock.instant(-DAY_MS)),
      now: this.clock.now(),
      // Ids that rise with time keep a day's marks together in the indexes, apart from the history.
      newId: () => timeOrderedId(),
    };
    const decision = decideTrip(facts, request);
    const { change, refused } = decision;
    if (change) {
      await storeChange(tx, driver, change, { ...request, receivedAt: this.clock.instant() });
      await updateRiders(tx, driver, change, request.listVersion);
      await this.changes.stored(tx, { ...change, schoolId });
      await raiseVersions(tx, [busId]);
    }
    const trip = change?.trip ?? named?.trip;
    if (trip && !refused) await nameDriver(tx, trip.id, driver, request);
    return decision;
  }
}
