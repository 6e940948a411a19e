import { counter } from '@school-transport/rules';
import type { BusOverview, Concern, FoundChild, RosterEntry } from '@school-transport/types';
import type { BadgeProps } from '@school-transport/ui';
import { strings } from '../../../strings';
import { otherDay, timeOf, type Calendar } from './calendar';

// Nothing here claims more than was recorded, and whatever is not today's carries its day.

const { child, concerns: concernWords, findChild, trip: tripWords } = strings.transporter;
const { busName, direction: directions } = strings.common;

type ShownTrip = BusOverview['trip'];
export type Status = Required<BadgeProps>;

export function dotted(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function noTrip(calendar: Calendar): string {
  const day = otherDay(calendar.fetchedOn, calendar);
  return day ? dotted(day, tripWords.noneRecorded) : tripWords.noneYet;
}

export interface TripLine {
  /** The direction, with whether it has ended and any other day; or that there is no trip. */
  what: string;
  count?: string;
  /** Under way today, and not forgotten. */
  running: boolean;
}

/** Children are "on board" only on a morning trip that is running now. */
export function tripLine({ trip, concerns }: BusOverview, calendar: Calendar): TripLine {
  if (!trip) return { what: noTrip(calendar), running: false };
  const day = otherDay(trip.date, calendar);
  const ended = trip.state === 'completed';
  const running = !ended && !day && !concerns.some(({ kind }) => kind === 'open_too_long');
  const { done, of } = counter(trip.direction, trip);
  const morningCount = running ? tripWords.onBoard : tripWords.boarded;
  const count = trip.direction === 'to_school' ? morningCount : tripWords.dropped;
  const direction = directions[trip.direction];
  return {
    what: dotted(day, ended ? tripWords.ended(direction) : direction),
    count: count(`${done}/${of}`),
    running,
  };
}

/** A concern names its trip, unless that is the one shown beside it. */
export function concernStatus(concern: Concern, shown: ShownTrip, calendar: Calendar): Status {
  const { kind, tripId, direction, date } = concern;
  const trip = tripId === shown?.id ? [] : [directions[direction], otherDay(date, calendar)];
  return {
    label: dotted(concernWords[kind], ...trip),
    tone: kind === 'child_not_dropped' ? 'danger' : 'warning',
    icon: 'warning',
  };
}

function notDropped(time: string): Status {
  return { label: child.notDropped(time), tone: 'danger', icon: 'warning' };
}

function markStatus(
  { onTrip, boardedAt, droppedAt }: RosterEntry,
  trip: NonNullable<ShownTrip>,
  calendar: Calendar,
): Status {
  if (!boardedAt) {
    const label = dotted(onTrip ? child.notMarked : child.notOnTrip, otherDay(trip.date, calendar));
    return { label, tone: onTrip ? 'warning' : 'neutral', icon: 'unmarked' };
  }
  if (droppedAt)
    return { label: child.dropped(timeOf(droppedAt, calendar)), tone: 'done', icon: 'dropOff' };
  const time = timeOf(boardedAt, calendar);
  if (trip.direction === 'to_school')
    return { label: child.boarded(time), tone: 'done', icon: 'done' };
  return trip.state === 'completed'
    ? notDropped(time)
    : { label: child.boarded(time), tone: 'info', icon: 'bus' };
}

/** An earlier day's mark loses its green, which at a glance would say "safe today". */
function faded(status: Status, isToday: boolean): Status {
  return status.tone === 'done' && !isToday ? { ...status, tone: 'neutral' } : status;
}

export function childStatus(entry: RosterEntry, trip: ShownTrip, calendar: Calendar): Status {
  if (!entry.onTrip && !entry.onList)
    return { label: child.notOnList, tone: 'neutral', icon: 'unmarked' };
  if (!trip) return { label: noTrip(calendar), tone: 'neutral', icon: 'clock' };
  const status = faded(markStatus(entry, trip, calendar), trip.date === calendar.today);
  return { ...status, label: dotted(status.label, directions[trip.direction]) };
}

/** A boarding with no drop, on a trip other than the one that the child's status is about. */
export function undroppedStatus(boardedAt: string, calendar: Calendar): Status {
  const status = notDropped(timeOf(boardedAt, calendar));
  return { ...status, label: dotted(status.label, directions.from_school) };
}

/** The last thing recorded of a child, which may be days old or on another bus. */
export function lastEventStatus({ lastEvent, bus }: FoundChild, calendar: Calendar): Status {
  if (!lastEvent) return { label: findChild.nothingRecorded, tone: 'neutral', icon: 'unmarked' };
  const { kind, at, direction, busNumber } = lastEvent;
  const otherBus = busNumber === bus.number ? undefined : busName(busNumber);
  return {
    label: dotted(child[kind](timeOf(at, calendar)), directions[direction], otherBus),
    tone: 'neutral',
    icon: kind === 'boarded' ? 'bus' : 'dropOff',
  };
}
