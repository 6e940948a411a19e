import type { Direction, FlagKind, FlagLevel } from '@school-transport/types';
import { PART_OF } from '../records';
import { DISPUTES } from '../refusals';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../time';
import { isBusChecked, lastDoorTime } from '../trip-times';
import type { DayFacts, RefusalFacts, TripFacts, WantedFlag } from './facts';
import { wouldChangeRecord } from './late-marks';
import { awaitsReview, isLateAction, tappedOf, type DayRide } from './rides';
import { DIRECTIONS, notStartedKey, type BusRun, type ParsedBus, type Runs } from './runs';
import type { RunTimes } from './leg';
import type { Alarm } from './whereabouts';

/** How long after End a morning trip with no check, and a phone that holds taps, can wait. */
const BUS_CHECK_GRACE_MS = 5 * MINUTE_MS;
const HELD_GRACE_MS = 10 * MINUTE_MS;

type Whom = Pick<WantedFlag, 'riderId' | 'childId'>;
type OnRun = Pick<RunTimes, 'busId' | 'direction' | 'tripId'>;

/** The taps that say a child got on or off, whether or not they are on the record. */
function doorTaps({ records, refusals }: TripFacts): Parameters<typeof isBusChecked>[1] {
  const refused = refusals.filter(awaitsReview).flatMap((tap) => {
    const kind = tappedOf(tap);
    const isRepeat = records.some(
      (it) => it.studentId === tap.studentId && it.kind === kind && !it.undone,
    );
    const markedAt = tap.tappedAt < tap.receivedAt ? tap.tappedAt : tap.receivedAt;
    return kind === 'undo' || isRepeat ? [] : { kind, markedAt, undone: false };
  });
  return [...records, ...refused].filter(
    ({ kind, undone }) => !undone && PART_OF[kind] !== 'excuse',
  );
}

interface TripTaps {
  carriedAnyone: boolean;
  isChecked: boolean;
  /** When a child last got on or off, or 0. */
  lastAt: number;
  /** Its late taps, if counting them would change the record. */
  late: RefusalFacts[];
}

const tapsOfTrips = new WeakMap<TripFacts, TripTaps>();

function tapsOf(trip: TripFacts): TripTaps {
  let taps = tapsOfTrips.get(trip);
  if (!taps) {
    const atDoor = doorTaps(trip);
    const late = trip.refusals.filter(isLateAction);
    const isNews = late.length > 0 && wouldChangeRecord(trip);
    taps = {
      carriedAnyone: atDoor.length > 0,
      isChecked: isBusChecked(trip, atDoor),
      lastAt: lastDoorTime(atDoor) ?? 0,
      late: isNews ? late : [],
    };
    tapsOfTrips.set(trip, taps);
  }
  return taps;
}

/** Release 0.2.0 kept these until they were answered. Its other flags lapsed after a day. */
function lastedIn020({ kind, riderId }: WantedFlag, trip: TripFacts | undefined): boolean {
  const isCorrected = trip?.records.some((it) => it.studentId === riderId && it.correctionId);
  if (kind === 'late_action') return true;
  if (!trip || (trip.predatesFlags && !isCorrected)) return false;
  if (kind === 'no_bus_check') return !trip.busCheckedAt;
  if (kind === 'aboard_overdue') return trip.direction === 'from_school';
  if (kind === 'phones_disagree') {
    return trip.refusals.some(
      (tap) =>
        tap.studentId === riderId && (tap.review === 'disputed' || DISPUTES.includes(tap.reason)),
    );
  }
  return ['child_not_dropped', 'brought_back', 'moved_not_found', 'open_too_long'].includes(kind);
}

/** Gathers a day's flags. It is the only code that decides which there are. */
export class FlagList {
  readonly flags: WantedFlag[] = [];
  /** The trips that have a child flagged as aboard. */
  private readonly searched = new Set<string | null>();

  constructor(
    private readonly facts: DayFacts,
    private readonly runs: Runs,
  ) {}

  add(flag: WantedFlag): void {
    if (flag.kind === 'aboard_overdue') this.searched.add(flag.tripId);
    this.flags.push(flag);
  }

  ofChild({ kind, level, since, run, riderId }: Alarm, childId: string | null): void {
    this.raise(`${kind} ${run.tripId ?? run.busId} ${riderId}`, kind, level, run, since, {
      riderId,
      childId,
    });
  }

  ofLateChange(planId: string, run: OnRun, at: number, childId: string): void {
    this.raise(`ride_changed ${planId}`, 'ride_changed', 'check', run, at, {
      riderId: childId,
      childId,
    });
  }

  ofGuest({ run, riderId, standing: { boarding } }: DayRide): void {
    if (!boarding) return;
    const level = run.direction === 'to_school' ? 'check' : 'paperwork';
    const [key, since] = [`guest ${run.tripId} ${riderId}`, Date.parse(boarding.markedAt)];
    this.raise(key, 'guest_unmatched', level, run, since, { riderId, childId: null });
  }

  /** Call it after the children's. */
  ofBus({ bus, runs }: ParsedBus): void {
    for (const trip of bus.trips) this.ofLateActions(trip);
    for (const direction of DIRECTIONS) {
      const run = runs[direction];
      if (run.trip) this.ofTrip(run, run.trip);
      else this.ofNoTrip(run);
    }
  }

  ofHelpRequests(): void {
    for (const { id, busId, tripId, receivedAt } of this.facts.helpRequests) {
      const at = Date.parse(receivedAt);
      const trip = this.runs.buses.get(busId)?.bus.trips.find((each) => each.id === tripId);
      const byHour: Direction =
        at < this.facts.startsAt + 12 * HOUR_MS ? 'to_school' : 'from_school';
      const run = { busId, direction: trip?.direction ?? byHour, tripId: trip?.id ?? null };
      this.raise(`need_help ${busId} ${id}`, 'need_help', 'act_now', run, at);
    }
  }

  private ofNoTrip(run: BusRun): void {
    const since = this.runs.missedAt(run.busId, run.direction);
    const key = notStartedKey(run.busId, this.facts.date, run.direction);
    if (since !== undefined) this.raise(key, 'bus_not_started', 'check', run, since);
    const midnight = this.facts.startsAt + DAY_MS;
    if (this.facts.now >= midnight) this.ofHeldTaps(run, midnight);
  }

  private ofTrip(run: BusRun, trip: TripFacts): void {
    const { now, startsAt, carriedOverAt = 0 } = this.facts;
    const { direction, overdueAt, endedAt = 0 } = run;
    if (overdueAt !== undefined) {
      const isUnnamed = !this.searched.has(trip.id) || now >= startsAt + DAY_MS;
      if (overdueAt <= now && isUnnamed)
        this.raise(
          `open_too_long ${trip.id} ${overdueAt}`,
          'open_too_long',
          'check',
          run,
          overdueAt,
        );
      return;
    }
    const { carriedAnyone, isChecked, lastAt } = tapsOf(trip);
    if ((carriedAnyone || endedAt < carriedOverAt) && !isChecked) {
      const isUrgent =
        direction === 'to_school' && carriedAnyone && now >= endedAt + BUS_CHECK_GRACE_MS;
      const level = isUrgent ? 'act_now' : 'check';
      const key = `no_bus_check ${trip.id} ${trip.endedAt}`;
      this.raise(key, 'no_bus_check', level, run, Math.max(endedAt, lastAt));
    }
    if (now >= endedAt + HELD_GRACE_MS) this.ofHeldTaps(run, endedAt);
  }

  private ofHeldTaps(run: BusRun, since: number): void {
    if (this.facts.held.some((it) => it.busId === run.busId && it.direction === run.direction))
      this.raise(heldKey(run), 'taps_held', 'check', run, since);
  }

  private ofLateActions(trip: TripFacts): void {
    const { late } = tapsOf(trip);
    if (!late[0]) return;
    // More taps make another flag, so that nobody declines those that they have not seen.
    const key = `late_action ${trip.id} ${late.length} ${late.at(-1)?.id}`;
    const run = { busId: trip.busId, direction: trip.direction, tripId: trip.id };
    this.raise(key, 'late_action', 'check', run, Date.parse(late[0].receivedAt));
  }

  private raise(
    key: string,
    kind: FlagKind,
    level: FlagLevel,
    run: OnRun,
    since: number,
    whom?: Whom,
  ): void {
    const { date, carriedOverAt = 0 } = this.facts;
    const { busId, direction, tripId } = run;
    const { bus, answers } = this.runs.buses.get(busId) ?? {};
    // An answer about where a child is has no key. `whereabouts` has already taken it into account.
    const answer = answers?.size ? answers.get(key) : undefined;
    const isTooEarly = answer && kind === 'no_bus_check' && Date.parse(answer.at) < since;
    if (answer && answer.finding !== 'running_late' && !isTooEarly) return;
    const { riderId = null, childId = null } = whom ?? {};
    const flag = {
      key,
      kind,
      level,
      date,
      busId,
      direction,
      tripId,
      riderId,
      childId,
      since: toInstant(since),
    };
    const trip = carriedOverAt ? bus?.trips.find(({ id }) => id === tripId) : undefined;
    const isOld = since < carriedOverAt - DAY_MS || trip?.predatesFlags;
    if (!isOld || lastedIn020(flag, trip)) this.flags.push(flag);
  }
}

export function heldKey({ tripId, busId, direction }: OnRun): string {
  return `taps_held ${tripId ?? `${busId} ${direction}`}`;
}
