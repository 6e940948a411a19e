import { directionSchema, type Direction } from '@school-transport/types';
import { uniq } from 'es-toolkit';
import { rideOn, type Schedule } from '../schedule';
import type { Booking, ChildFacts, Due } from './facts';

/** A school day, with its first and last moments. */
export interface DaySpan {
  date: string;
  startsAt: number;
  endsAt: number;
}

function bookingAt(schedule: Schedule, date: string, direction: Direction, at: number): Booking {
  const { stop, reason, change } = rideOn(schedule, { date, direction, at });
  const booking: Booking = { since: at, busId: stop?.busId ?? null, reason: reason?.kind };
  if (change?.kind !== 'assigned' && change?.kind !== 'moved') return booking;
  return {
    ...booking,
    plan: { id: change.id, kind: change.kind, madeAt: Date.parse(change.madeAt) },
  };
}

/** What a child's rides and plans meant for one day, as that day went on. */
export function dueOn(schedule: Schedule, { date, startsAt, endsAt }: DaySpan): Due {
  const changes = [...schedule.rides, ...schedule.plans]
    .flatMap(({ madeAt, endedAt }) => [madeAt, endedAt].map((at) => (at ? Date.parse(at) : 0)))
    .filter((at) => startsAt < at && at <= endsAt)
    .sort((a, b) => a - b);
  return {
    toSchool: bookingAt(schedule, date, 'to_school', endsAt),
    home: uniq([startsAt, ...changes]).map((at) => bookingAt(schedule, date, 'from_school', at)),
    isNew: schedule.rides.every(({ madeAt }) => madeAt !== null && Date.parse(madeAt) > startsAt),
    lateChanges: schedule.plans.flatMap(({ id, firstDay, lateChange, stop, madeAt }) => {
      const busId = (stop ?? lateChange?.wanted)?.busId;
      return lateChange && firstDay === date && busId ? { id, busId, at: Date.parse(madeAt) } : [];
    }),
  };
}

/** How many of these children are due on a bus. */
export function listedOn(busId: string, dues: readonly Due[]): Record<Direction, number> {
  return {
    to_school: dues.filter(({ toSchool }) => toSchool.busId === busId).length,
    from_school: dues.filter(({ home }) => home.at(-1)?.busId === busId).length,
  };
}

export function seatsOn(schedule: Schedule, { date, endsAt: at }: DaySpan): ChildFacts['seats'] {
  const [to_school = null, from_school = null] = directionSchema.options.map(
    (direction) => rideOn(schedule, { date, direction, at }).stop,
  );
  return { to_school, from_school };
}
