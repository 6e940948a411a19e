import type {
  Direction,
  FlagKind,
  FlagLevel,
  RecordKind,
  WhereaboutsPlace,
} from '@school-transport/types';
import { maxBy } from 'es-toolkit';
import { PART_OF } from '../records';
import type { Booking, Due } from './facts';
import { legOf, type Leg, type RunTimes, type Word } from './leg';

/** Everything said of one child on one school day. */
export interface Said {
  childId: string;
  words: Word[];
  /** The words as they would be if the refused taps stood, and the last of those taps. */
  refused?: { words: Word[]; tap: Word };
  due?: Due;
}

/** What the school's buses have done. A moment that is still to come is given as undefined. */
export interface Buses {
  now: number;
  runOf(busId: string, direction: Direction): RunTimes;
  /** When the run made its first drop, ended or became overdue. */
  leftAt(busId: string, direction: Direction): number | undefined;
  /** The same, or when it became "not started". `awaited`: it is known to be needed. */
  missedAt(busId: string, direction: Direction, awaited: boolean): number | undefined;
  /** When, after `saidAt`, every trip of the direction had first ended or become overdue. */
  overAt(direction: Direction, saidAt: number): number | undefined;
}

export interface Alarm {
  kind: FlagKind;
  level: FlagLevel;
  since: number;
  run: RunTimes;
  riderId: string;
}

export interface Whereabouts {
  place: WhereaboutsPlace;
  /** The word that puts them there. */
  word?: Word;
  /** A child with no alarm is settled. */
  alarm?: Alarm;
  /** What says that they came by bus. */
  rodeIn?: Word;
  /** The bus home for which they are waiting. */
  awaits?: string;
}

function alarmed(
  place: WhereaboutsPlace,
  word: Word,
  kind: FlagKind,
  level: FlagLevel,
  since = word.at,
): Whereabouts {
  return { place, word, alarm: { kind, level, since, run: word.run, riderId: word.riderId } };
}

function whileAboard(word: Word, { now }: Buses): Whereabouts {
  const { direction, overdueAt } = word.run;
  if (overdueAt !== undefined) {
    return now < overdueAt
      ? { place: 'on_bus', word }
      : alarmed('on_bus', word, 'aboard_overdue', 'act_now');
  }
  if (direction === 'to_school') return { place: 'rode_in', word };
  return alarmed('with_nobody', word, 'child_not_dropped', 'act_now');
}

function betweenBuses(word: Word, buses: Buses): Whereabouts {
  const { busId, direction } = word.run;
  const overAt =
    word.by === 'plan' ? buses.missedAt(busId, direction, true) : buses.overAt(direction, word.at);
  if (overAt === undefined) return { place: 'between_buses', word };
  return word.said === 'transferred'
    ? alarmed('between_buses', word, 'moved_not_found', 'act_now')
    : alarmed('between_buses', word, 'other_bus_not_found', 'check', overAt);
}

const SETTLED: Partial<Record<Word['said'], WhereaboutsPlace>> = {
  absent: 'not_seen',
  dropped: 'dropped',
  collected: 'with_adult',
  staying: 'with_school',
  handed_over: 'with_adult',
  confirmed_safe: 'confirmed_safe',
  arrived: 'confirmed_safe',
  not_followed_up: 'not_followed_up',
};

function afterWord(word: Word, buses: Buses): Whereabouts {
  if (word.said === 'returned') return alarmed('with_nobody', word, 'brought_back', 'act_now');
  if (word.said === 'transferred' || word.said === 'other_bus') return betweenBuses(word, buses);
  const place = SETTLED[word.said];
  return place ? { place, word } : alarmed('unknown', word, 'phones_disagree', 'check');
}

const RISK: Partial<Record<WhereaboutsPlace | FlagLevel, number>> = {
  rode_in: 1,
  between_buses: 2,
  on_bus: 3,
  check: 4,
  act_now: 5,
};

function riskOf({ place, alarm }: Whereabouts): number {
  return RISK[alarm?.level ?? place] ?? 0;
}

/** Where a leg leaves the child. If it allows several places, the least safe is taken. */
function endOf({ aboard, last, doubt }: Leg, buses: Buses): Whereabouts | undefined {
  const accounts = aboard.map((word) => whileAboard(word, buses));
  if (last && (aboard.length === 0 || last.said === 'returned'))
    accounts.push(afterWord(last, buses));
  if (doubt) accounts.push(alarmed('unknown', doubt, 'phones_disagree', 'check'));
  return maxBy(accounts, riskOf);
}

/**
 * The booking for the ride home that counts. A change is ignored if it came after the child was
 * missed, after the new bus had left, or if it took the ride away from a child who had ridden in.
 */
function rideHome(
  { home: [first, ...changes], isNew }: Due,
  rodeIn: Word | undefined,
  buses: Buses,
): Booking | undefined {
  let booking = first;
  const isBefore = (at: number | undefined, { since }: Booking): boolean =>
    at !== undefined && at <= since;
  for (const next of changes) {
    const isExcused = booking?.reason && !(booking.reason === 'absent' && rodeIn);
    const waitingFor = isExcused ? undefined : booking?.busId;
    const wasLeftBehind =
      rodeIn && waitingFor && isBefore(buses.leftAt(waitingFor, 'from_school'), next);
    const isTooLate =
      (waitingFor &&
        isBefore(buses.missedAt(waitingFor, 'from_school', rodeIn !== undefined), next)) ||
      (next.busId
        ? isBefore(buses.leftAt(next.busId, 'from_school'), next)
        : isBefore(rodeIn?.run.startedAt, next));
    const isBreakdown =
      next.plan?.kind === 'moved' && next.busId !== booking?.busId && !wasLeftBehind;
    const isFirstKnown = isNew && rodeIn && !booking?.busId;
    if (isBreakdown || isFirstKnown || !isTooLate) booking = next;
    // A reason that is taken back never stands.
    else if (booking?.reason && !next.reason) booking = { ...booking, reason: undefined };
  }
  return booking;
}

/** A booking's reason for not riding, as a word that comes before the day's first tap. */
function planned(
  { busId, reason, plan }: Booking,
  direction: Direction,
  riderId: string,
  buses: Buses,
): Word[] {
  const said = reason ?? (direction === 'to_school' && plan?.kind === 'moved' && 'other_bus');
  return said && busId
    ? [{ said, by: 'plan', at: 0, run: buses.runOf(busId, direction), riderId }]
    : [];
}

function accountOf(words: Word[], { childId, due }: Said, buses: Buses): Whereabouts {
  const hasBoarded = words.some(({ said }) => said === 'boarded' || said === 'arrived');
  const heard = (direction: Direction, booking: Booking | undefined): Word[] =>
    [...(booking ? planned(booking, direction, childId, buses) : []), ...words].filter(
      ({ said, run }) => run.direction === direction && !(hasBoarded && said === 'absent'),
    );
  const wayIn = legOf(heard('to_school', due?.toSchool));
  const hasArrived = wayIn.last?.said === 'arrived';
  const isHandedOver = wayIn.last?.said === 'handed_over';
  const rodeIn = isHandedOver
    ? undefined
    : (wayIn.boarding ?? (hasArrived ? wayIn.last : undefined));
  const booking = due && rideHome(due, rodeIn, buses);
  // A word from before the morning's boarding counts only if it is the school's reason for not riding home.
  const isAboutWayHome = ({ at, by, said }: Word): boolean =>
    at >= (wayIn.boarding?.at ?? 0) ||
    (by !== 'driver' && PART_OF[said as RecordKind] === 'excuse');
  const wayHome = legOf(heard('from_school', booking).filter(isAboutWayHome));

  const [morning, afternoon] = [endOf(wayIn, buses), endOf(wayHome, buses)];
  const isOnWayIn = morning && riskOf(morning) > (RISK.rode_in ?? 0);
  const isSeenSince =
    wayHome.boarding ??
    (wayIn.aboard.length === 0 &&
      (wayHome.last?.at ?? 0) > (wayIn.last?.at ?? 0) &&
      wayHome.last?.said !== 'absent');
  if (isOnWayIn && !isSeenSince && !(afternoon?.alarm && riskOf(afternoon) > riskOf(morning))) {
    return { ...morning, rodeIn: morning.place === 'unknown' ? rodeIn : undefined };
  }
  if (afternoon) return { ...afternoon, rodeIn };

  const found = { ...(hasArrived ? { place: 'rode_in' as const, word: rodeIn } : morning), rodeIn };
  const known: Whereabouts = { place: 'not_seen', ...found };
  const ridesOnlyHome = !morning && due?.toSchool.busId === null;
  const isMoved = !morning && booking?.plan?.kind === 'moved';
  const isLookedFor = (rodeIn && known.place !== 'not_followed_up') || ridesOnlyHome || isMoved;
  if (!isLookedFor || !booking?.busId) return known;
  const since = buses.missedAt(booking.busId, 'from_school', rodeIn !== undefined);
  known.awaits = booking.busId;
  if (since === undefined) return known;
  const run = buses.runOf(booking.busId, 'from_school');
  return {
    ...known,
    alarm: { kind: 'no_ride_home', level: 'check', since, run, riderId: childId },
  };
}

/**
 * Where a child was last known to be. Only the words that are named here settle a child: any other,
 * and any two that cannot both be true, leave them unaccounted for.
 */
export function whereabouts(said: Said, buses: Buses): Whereabouts {
  const recorded = accountOf(said.words, said, buses);
  if (!said.refused) return recorded;
  const tapped = accountOf(said.refused.words, said, buses);
  if (riskOf(tapped) <= riskOf(recorded)) return recorded;
  if (!tapped.alarm) return tapped;
  const { level } = tapped.alarm;
  return {
    ...alarmed('unknown', said.refused.tap, 'phones_disagree', level),
    rodeIn: tapped.rodeIn,
  };
}
