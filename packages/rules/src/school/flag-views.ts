import type {
  ChildRef,
  Flag,
  FlagDetail,
  FlaggedChild,
  FlagPage,
  Ride,
  WhereaboutsView,
} from '@school-transport/types';
import { uniq } from 'es-toolkit';
import { byBusNumber, byName, searchKey } from '../names';
import { decidingRecord } from '../records';
import { toInstant } from '../time';
import type { SchoolDay } from './day';
import type { ChildFacts, Children, Excerpt, StoredFlag } from './facts';
import { findingsFor } from './choices';
import {
  answersOf,
  awaitsReview,
  isAboutWhereabouts,
  isLateAction,
  isTappedAboard,
  rideOnRun,
  ridesIn,
  tappedOf,
  type DayRide,
} from './rides';

/** Counting the late marks counts them all, however many are named. */
const MOST_NAMED_LATE = 20;

export function refOf({ id, name, classSection }: ChildRef): ChildRef {
  return { id, name, classSection };
}

/** A guest who has been matched goes by the child's id and name. */
export function childOf(
  { childId, riderId, guestName, rider }: DayRide,
  children: Children,
): ChildRef {
  const student = children.get(childId ?? '') ?? (childId && rider);
  return student
    ? refOf(student)
    : { id: riderId, name: guestName ?? '', classSection: '', guest: true };
}

/** `open` are at least the open flags about this ride's child. */
export function rideView(ride: DayRide, open: readonly StoredFlag[]): Ride {
  const { run, state, trip, riderId, guestName } = ride;
  const flag = open.find(
    ({ kind, riderId: flagged, busId, date, direction, tripId }) =>
      flagged === riderId &&
      isAboutWhereabouts(kind) &&
      tripId === run.tripId &&
      busId === run.busId &&
      date === run.date &&
      direction === run.direction,
  );
  return {
    ...run,
    ...state,
    tripState: trip?.state ?? null,
    riderId,
    ...(guestName && { guestName }),
    flag: flag?.kind ?? null,
    level: flag?.level ?? null,
    resolved: answersOf(ride).length > 0,
    ...(ride.refusals.some(isLateAction) && { lateTaps: true }),
  };
}

/** `days` has today first. A child who is on no bus today may still be on yesterday's. */
export function whereaboutsView(days: readonly SchoolDay[], key: string): WhereaboutsView {
  const riding = days.find(({ children }) => {
    const day = children.get(key);
    return day?.place === 'on_bus' && !day.alarm;
  });
  const { children, runs } = (riding ?? days[0]) as SchoolDay;
  const { place = 'not_seen', alarm, word } = children.get(key) ?? {};
  return {
    place,
    level: alarm?.level ?? null,
    busNumber: runs.buses.get(word?.run.busId ?? '')?.bus.number ?? null,
    at: word?.by === 'driver' ? toInstant(word.at) : null,
  };
}

function flaggedChild(ride: DayRide, children: Children): FlaggedChild {
  const deciding = decidingRecord(ride.standing);
  const tapped = uniq(ride.refusals.filter(awaitsReview).map(tappedOf));
  const guardianPhone = children.get(ride.childId ?? '')?.guardianPhone;
  return {
    ...childOf(ride, children),
    status: ride.recorded,
    at: deciding && !deciding.untimed ? deciding.markedAt : null,
    ...(tapped.length > 0 && { tapped }),
    ...(guardianPhone && { guardianPhone }),
  };
}

/** The search keys of a guest's name, as typed and with the family name at the other end. */
export function keysOfGuest(name: string): string[] {
  const words = searchKey(name.replaceAll(',', ' ')).split(' ');
  return uniq(
    [words, [...words.slice(1), words[0]], [words.at(-1), ...words.slice(0, -1)]].map((each) =>
      each.join(' '),
    ),
  );
}

/** The one child of the school with a guest's name, unless they boarded that trip too. */
function suggestionFor(
  { guestName = '', trip }: DayRide,
  excerpt: Excerpt,
): ChildFacts | undefined {
  const keys = keysOfGuest(guestName);
  const [only, another] = [...excerpt.children.values()].filter(
    ({ name, onRoster }) => onRoster && keys.includes(searchKey(name)),
  );
  const rides = ridesIn({ trips: trip ? [trip] : [], lines: [] });
  const isAboard = rides.some((ride) => ride.childId === only?.id && isTappedAboard(ride));
  return another || isAboard ? undefined : only;
}

/**
 * The excerpt must hold the flag's child on its trip. For a guest or for late marks it must hold the
 * whole trip, and for a guest the children with their name.
 */
export function flagView(flag: StoredFlag, excerpt: Excerpt): Flag {
  const { key, riderId, childId, caller, ...shown } = flag;
  const trip = excerpt.trips.find(({ id }) => id === flag.tripId);
  const ride = riderId ? rideOnRun(excerpt, flag, riderId) : undefined;
  const late = flag.kind === 'late_action' && trip ? ridesIn({ trips: [trip], lines: [] }) : [];
  const named = ride ? [ride] : late.filter(({ refusals }) => refusals.some(isLateAction));
  const children = named
    .slice(0, MOST_NAMED_LATE)
    .map((each) => flaggedChild(each, excerpt.children));
  const match =
    flag.kind === 'guest_unmatched' && ride && !flag.closed && suggestionFor(ride, excerpt);
  if (match && children[0]) children[0].suggestedMatch = refOf(match);
  return {
    ...shown,
    driverName: caller?.driverName ?? trip?.driverName ?? null,
    driverPhone: caller?.driverPhone ?? trip?.driverPhone ?? null,
    children: children.sort(byName),
    findings: flag.closed ? [] : findingsFor(flag, ride, excerpt),
  };
}

/** `trips` are those of the flag's date and direction. */
export function flagDetail(
  flag: Flag,
  trips: readonly { busId: string; busNumber: string; state: string }[],
): FlagDetail {
  const otherBuses = (flag.findings.includes('arrived') ? trips : [])
    .filter(({ busId, state }) => busId !== flag.busId && state !== 'void')
    .map(({ busId, busNumber, state }) => ({
      id: busId,
      number: busNumber,
      running: state === 'in_progress',
    }))
    .sort(byBusNumber);
  const findings = flag.findings.filter(
    (finding) => finding !== 'arrived' || otherBuses.length > 0,
  );
  return { ...flag, findings, otherBuses };
}

export function pageOf(flags: Flag[], offset: number, total: number): FlagPage {
  const next = offset + flags.length;
  return { flags, total, next: flags.length > 0 && next < total ? next : null };
}
