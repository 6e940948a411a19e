import type { Direction, SkippedRow } from '@school-transport/types';
import type { Place } from './findings';
import type { Leg } from './legs';
import type { Seat } from './stops';
import { minutesOf } from './time-of-day';

interface Person {
  /** The school's own id for the child. */
  studentId: string;
  name: string;
  classSection: string;
  driverNote: string;
}

/** A direction with no ride has an empty bus and stop, and the order 0. */
export interface ListedChild extends Person {
  /** The number of one of the roster's buses. */
  bus: string;
  stopName: string;
  stopOrder: number;
  pmBus: string;
  pmStopName: string;
  pmStopOrder: number;
}

/** What one row, or one row for each direction, says of a child. */
export interface ChildDraft extends Person, Record<Direction, Seat | undefined> {
  place: Place;
  /** The directions that the rows so far speak for. */
  covers: Direction | 'both';
  /** A row names a bus, even if one at fault. */
  rides: boolean;
  /** Why the child is skipped, if they have no seat. */
  reason: SkippedRow['reason'];
}

export function seatOf(leg: Leg, bus: string, givenOrder: string, place: Place): Seat {
  const minutes = leg.time ? minutesOf(leg.time, leg.direction === 'from_school') : undefined;
  const { orderColumn, stop: stopName } = leg;
  return { bus, place, orderColumn, minutes, givenOrder, stopName, stopOrder: 0 };
}

/** A child with no stop home gets off where they got on. */
export function defaultStopHome({ to_school: morning, from_school: afternoon }: ChildDraft): void {
  if (!morning || afternoon?.stopName !== '') return;
  afternoon.stopName = morning.stopName;
  if (!morning.stopName && morning.bus === afternoon.bus) {
    afternoon.givenOrder ||= morning.givenOrder;
  }
}

export function childOf(draft: ChildDraft): ListedChild {
  const { studentId, name, classSection, driverNote } = draft;
  const { to_school: morning, from_school: afternoon } = draft;
  return {
    studentId,
    name,
    classSection,
    driverNote,
    bus: morning?.bus ?? '',
    stopName: morning?.stopName ?? '',
    stopOrder: morning?.stopOrder ?? 0,
    pmBus: afternoon?.bus ?? '',
    pmStopName: afternoon?.stopName ?? '',
    pmStopOrder: afternoon?.stopOrder ?? 0,
  };
}

/** Such a child needs none of the afternoon's columns. */
export function ridesHomeAsTheyCame(child: ListedChild): boolean {
  return (
    child.pmBus === child.bus &&
    child.pmStopName === child.stopName &&
    child.pmStopOrder === child.stopOrder
  );
}
