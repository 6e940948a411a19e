import { Injectable } from '@nestjs/common';
import {
  cancelTrip,
  DAY_MS,
  endTrip,
  isEndOvertaken,
  MAX_DAILY_STARTS,
  outlivingCancel,
  resumeTrip,
  startRefusal,
  startTrip,
  tapTime,
  toInstant,
  type TripRuling,
} from '@school-transport/rules';
import type {
  Board,
  EndTrip,
  ErrorCode,
  StartTrip,
  Trip,
  TripMoment,
} from '@school-transport/types';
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
import { carryOverExplanations, takeBackExplanations } from '../corrections/carry-over.repository';
import { Hints } from '../hints/hints';
import { addRiders, removeNewcomers } from './riders.repository';
import {
  countOpenings,
  findTrip,
  insertOpening,
  insertTrip,
  nameDriver,
  otherPhonesRecords,
  recordsOfTrip,
  startsOfTrip,
  tripsAround,
  updateTrip,
  wasLateStart,
  type Opening,
} from './trips.repository';

interface Effect {
  changed: boolean;
  /** Told to the phone although something is stored, such as a Start whose run is over. */
  refused?: ErrorCode;
}

function effectOfStart(changed: boolean, isLate: boolean): Effect {
  return { changed, refused: isLate ? 'trip_already_run' : undefined };
}

/** Stores what a rule made of a trip. */
async function applyRuling(
  tx: Queries,
  was: Trip,
  ruling: TripRuling,
  driverName?: string,
): Promise<Effect> {
  if ('refused' in ruling) throw new ApiError(ruling.refused);
  const changed = ruling.trip !== was;
  if (changed) await updateTrip(tx, was, ruling.trip, driverName);
  return { changed };
}

async function namedTrip(tx: Queries, { busId }: DriverCaller, tripId: string): Promise<Trip> {
  const id = asId(tripId);
  const trip = id && (await findTrip(tx, busId, id));
  if (!trip) throw new ApiError('unknown_trip');
  return trip;
}

@Injectable()
export class TripsService {
  constructor(
    private readonly database: Database,
    private readonly drivers: DriverAccess,
    private readonly boards: BoardsService,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  start(driver: DriverCaller, request: StartTrip): Promise<Board> {
    const { busId } = driver;
    return this.withBusLocked(driver, async (tx) => {
      const { id } = request;
      const isRepeat = id && (await findTrip(tx, busId, id));
      if (isRepeat) return effectOfStart(false, await wasLateStart(tx, busId, id));
      return this.storeStart(tx, driver, request);
    });
  }

  end(driver: DriverCaller, tripId: string, request: EndTrip): Promise<Board> {
    const { busChecked, driverName } = request;
    return this.withBusLocked(driver, async (tx) => {
      const trip = await namedTrip(tx, driver, tripId);
      if (driverName) await nameDriver(tx, trip.id, driver, driverName);
      const at = this.timeOf(request.at);
      const others = await otherPhonesRecords(tx, trip.id, driver.sessionId);
      if (isEndOvertaken(trip, { busChecked, at }, others)) {
        return { changed: false, refused: 'trip_went_on' };
      }
      const effect = await applyRuling(tx, trip, endTrip(trip, busChecked, at), driverName);
      if (effect.changed) await removeNewcomers(tx, trip.id);
      return effect;
    });
  }

  cancel(driver: DriverCaller, tripId: string, { at }: TripMoment): Promise<Board> {
    return this.withBusLocked(driver, async (tx) => {
      const trip = await namedTrip(tx, driver, tripId);
      const records = await recordsOfTrip(tx, trip.id);
      const tapped = this.timeOf(at);
      const goesOn = outlivingCancel(trip, records, await startsOfTrip(tx, trip.id), tapped);
      if (goesOn)
        return { ...(await applyRuling(tx, trip, { trip: goesOn })), refused: 'trip_went_on' };
      const effect = await applyRuling(tx, trip, cancelTrip(trip, records, tapped));
      if (effect.changed) await takeBackExplanations(tx, trip.id, records);
      return effect;
    });
  }

  resume(driver: DriverCaller, tripId: string, { at }: TripMoment): Promise<Board> {
    return this.withBusLocked(driver, async (tx) => {
      const trip = await namedTrip(tx, driver, tripId);
      const others = await tripsAround(tx, driver.busId, trip.date);
      const tapped = this.timeOf(at);
      const effect = await applyRuling(tx, trip, resumeTrip(trip, others, tapped));
      if (effect.changed) {
        const opening = { id: timeOrderedId(), tripId: trip.id, tappedAt: toInstant(tapped) };
        await this.recordOpening(tx, driver, { ...opening, kind: 'resume' });
        await addRiders(tx, trip.id, { ...opening, scannedAt: driver.scannedAt });
      }
      return effect;
    });
  }

  private async storeStart(tx: Queries, driver: DriverCaller, start: StartTrip): Promise<Effect> {
    const { busId, sessionId, timezone, scannedAt } = driver;
    // Ids that rise with time keep a day's marks together in the indexes, apart from the history.
    const { id = timeOrderedId(), direction, listVersion, driverName } = start;
    const at = this.timeOf(start.at);
    const date = schoolClock(timezone, at).today;
    const known = await tripsAround(tx, busId, date);
    const refused = startRefusal(known, start, this.clock.now());
    if (refused) throw new ApiError(refused);

    const trip = startTrip(known, { id, busId, date, direction, sessionId }, at);
    const joined = known.find((stored) => stored.id === trip.id);
    const isLate = trip.state === 'completed';
    if (joined === trip && !start.id && !start.at) return effectOfStart(false, isLate);
    if (joined) await updateTrip(tx, joined, trip);
    else if (!(await insertTrip(tx, trip, timezone))) throw new ApiError('conflict');

    const tappedAt = toInstant(at);
    const kind = isLate ? 'late_start' : 'start';
    await this.recordOpening(tx, driver, { id, tripId: trip.id, kind, tappedAt });
    if (!isLate) {
      await addRiders(tx, trip.id, { tappedAt, listVersion, scannedAt });
      if (!joined) await carryOverExplanations(tx, trip, this.clock.now());
      if (driverName) await nameDriver(tx, trip.id, driver, driverName);
    }
    return effectOfStart(true, isLate);
  }

  private async recordOpening(
    tx: Queries,
    { busId, sessionId }: DriverCaller,
    opening: Omit<Opening, 'busId' | 'sessionId' | 'receivedAt'>,
  ): Promise<void> {
    const today = await countOpenings(tx, busId, this.clock.instant(-DAY_MS));
    if (today >= MAX_DAILY_STARTS) throw new ApiError('too_many_trips');
    await insertOpening(tx, { ...opening, busId, sessionId, receivedAt: this.clock.instant() });
  }

  private timeOf(at: string | undefined): number {
    return tapTime(at, this.clock.now());
  }

  /** No mark or other phone comes between `change`'s reading and its writing. */
  private async withBusLocked(
    driver: DriverCaller,
    change: (tx: Queries) => Promise<Effect>,
  ): Promise<Board> {
    const { busId, schoolId } = driver;
    const { changed, refused } = await this.database.holding('bus', busId, async (tx) => {
      await this.drivers.confirm(tx, driver);
      const effect = await change(tx);
      if (effect.changed) await raiseVersions(tx, [busId]);
      return effect;
    });
    if (changed) this.hints.busesChanged(schoolId, [busId]);
    if (refused) throw new ApiError(refused);
    return this.boards.read(driver);
  }
}
