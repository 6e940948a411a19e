import { Injectable } from '@nestjs/common';
import { byBusNumber, DAY_MS, schoolDay } from '@school-transport/rules';
import { FLAG_KINDS } from '@school-transport/types';
import type * as Api from '@school-transport/types';
import { keyBy, uniqBy } from 'es-toolkit';
import { Database } from '../../../infra/database/database';
import { LocalTime } from '../register/local-time';
import * as stored from './reports.repository';

/** Few buses have many rows, so their numbers are compared once and not for each row. */
function byDayAndBus<Row extends { date: string; bus: string; direction?: string }>(
  rows: Row[],
): Row[] {
  const fleet = uniqBy(rows, ({ bus }) => bus).map(({ bus }) => ({ number: bus }));
  const place = new Map(fleet.sort(byBusNumber).map(({ number }, index) => [number, index]));
  const rankOf = ({ bus, direction }: Row): number =>
    2 * (place.get(bus) ?? 0) + Number(direction === 'from_school');
  return rows.sort((a, b) =>
    a.date === b.date ? rankOf(a) - rankOf(b) : a.date < b.date ? -1 : 1,
  );
}

/** A check did not count if the trip's "no bus check" flag is open, or a transporter had to close it. */
function resultOf(trip: stored.CheckedTrip, flag?: stored.AnsweredFlag): Api.BusCheckRow['result'] {
  if (trip.state === 'in_progress') return 'not_ended';
  if (trip.busCheckedAt === null) return 'not_checked';
  return flag && flag.closedWhy !== 'recorded' ? 'did_not_count' : 'checked';
}

@Injectable()
export class ReportsService {
  constructor(private readonly database: Database) {}

  async riders({ id }: Api.OfficeSchool, range: Api.ReportRange): Promise<Api.RidersRow[]> {
    const days: Api.RidersRow[][] = [];
    // A day at a time, so that marks can reach the embedded database in between.
    for (let at = Date.parse(range.from); at <= Date.parse(range.to); at += DAY_MS) {
      const day = schoolDay(at, 0);
      days.push(await stored.boardingsByDay(this.database, { schoolId: id, from: day, to: day }));
    }
    return byDayAndBus(days.flat());
  }

  async busChecks({ id }: Api.OfficeSchool, range: Api.ReportRange): Promise<Api.BusCheckRow[]> {
    const scope = { ...range, schoolId: id };
    const trips = await stored.tripChecks(this.database, scope);
    const flags = await stored.flagsAndAnswers(this.database, scope, 'no_bus_check');
    // A trip that was resumed may have a flag for an earlier End.
    const flagOfEnd = keyBy(flags, ({ tripId, since }) => `${tripId} ${since}`);
    return byDayAndBus(trips).map((trip) => {
      const time = new LocalTime(trip.timezone);
      const flag = flagOfEnd[`${trip.id} ${trip.endedAt}`];
      return {
        date: trip.date,
        bus: trip.bus,
        direction: trip.direction,
        result: resultOf(trip, flag),
        ended_at: time.of(trip.endedAt),
        checked_at: time.of(trip.busCheckedAt),
        checked_by: trip.busCheckedBy ?? '',
        answer: flag?.closedWhy ?? '',
      };
    });
  }

  async flags({ id, timezone }: Api.OfficeSchool, range: Api.ReportRange): Promise<Api.FlagRow[]> {
    const time = new LocalTime(timezone);
    const flags = await stored.flagsAndAnswers(this.database, { ...range, schoolId: id });
    return flags.map((flag) => ({
      date: flag.date,
      bus: flag.bus,
      direction: flag.direction,
      level: flag.dayLevel,
      flag: FLAG_KINDS[flag.kind].title,
      child: flag.child ?? '',
      opened_at: time.of(flag.openedAt),
      acknowledged_at: time.of(flag.acknowledgedAt),
      acknowledged_by: flag.acknowledger ?? '',
      closed_at: time.of(flag.closedAt),
      closed_by: flag.closer ?? '',
      answer: flag.closedWhy ?? '',
      note: flag.note ?? '',
    }));
  }
}
