import { Injectable } from '@nestjs/common';
import { beginTrip, finishTrip, voidTrip, type TripRuling } from '@school-transport/rules';
import type { Board, Direction, Trip } from '@school-transport/types';
import { v7 as timeOrderedId } from 'uuid';
import { ApiError } from '../../common/api-error';
import { Clock } from '../../common/clock';
import { schoolClock } from '../../common/school-clock';
import { asId } from '../../common/validation';
import { Database, type Queries } from '../../infra/database/database';
import type { Outline } from '../boards/boards.repository';
import { BoardsService } from '../boards/boards.service';
import { raiseVersions } from '../boards/bus-version';
import { Hints } from '../hints/hints';
import { addRiders } from './riders';
import { findTrip, hasStandingMarks, saveTrip } from './trips.repository';

/** A driver's token, and the bus that the request names. */
export interface AtBus {
  token: string;
  busId: string;
}

/** The stored trips that a rule was given, and what it made of them. */
type Decide = (tx: Queries, outline: Outline) => Promise<{ known: Trip[]; ruling: TripRuling }>;

@Injectable()
export class TripsService {
  constructor(
    private readonly database: Database,
    private readonly boards: BoardsService,
    private readonly clock: Clock,
    private readonly hints: Hints,
  ) {}

  start(at: AtBus, direction: Direction): Promise<Board> {
    return this.enact(at, async (_tx, { trips, school, busId, sessionId }) => {
      const now = this.clock.now();
      const date = schoolClock(school.timezone, now).today;
      // Ids that rise with time keep a day's marks together in the indexes, apart from the history.
      const wanted = { id: timeOrderedId(), busId, date, direction, sessionId };
      return { known: trips, ruling: beginTrip(trips, wanted, now) };
    });
  }

  end(at: AtBus, tripId: string, busChecked: boolean): Promise<Board> {
    return this.enact(at, async (tx, { busId }) => {
      const trip = await this.namedTrip(tx, busId, tripId);
      return { known: [trip], ruling: finishTrip(trip, busChecked, this.clock.now()) };
    });
  }

  cancel(at: AtBus, tripId: string): Promise<Board> {
    return this.enact(at, async (tx, { busId }) => {
      const trip = await this.namedTrip(tx, busId, tripId);
      const marked = await hasStandingMarks(tx, trip.id);
      return { known: [trip], ruling: voidTrip(trip, marked, this.clock.now()) };
    });
  }

  private async namedTrip(tx: Queries, busId: string, tripId: string): Promise<Trip> {
    const id = asId(tripId);
    const trip = id && (await findTrip(tx, busId, id));
    if (!trip) throw new ApiError('unknown_trip');
    return trip;
  }

  /** Decides and stores with the bus locked, so that no mark or other phone comes between. */
  private async enact({ token, busId }: AtBus, decide: Decide): Promise<Board> {
    const { board, changed } = await this.database.holding('bus', busId, async (tx) => {
      const outline = await this.boards.outline(tx, token, busId);
      const { known, ruling } = await decide(tx, outline);
      if ('refused' in ruling) throw new ApiError(ruling.refused);
      const changed = !known.includes(ruling.trip);
      if (changed) {
        await saveTrip(tx, ruling.trip, outline.bus);
        if (ruling.trip.state === 'in_progress') await addRiders(tx, [busId]);
        await raiseVersions(tx, [busId]);
      }
      return { board: await this.boards.readWithin(tx, token, busId), changed };
    });
    if (changed) this.hints.busesChanged(board.school.id, [board.bus.id]);
    return board;
  }
}
