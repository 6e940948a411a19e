import type {
  BusStop,
  Days,
  Direction,
  Plan,
  PlanReason,
  RiderPlan,
} from '@school-transport/types';
import { coversDay } from './days';

/** One of the roster's rides, from when it was imported until an import replaced it. */
export interface RosterRide extends BusStop, Days {
  direction: Direction;
  madeAt: string | null;
  endedAt: string | null;
}

/** A child's rides and plans, ended ones included. */
export interface Schedule {
  studentId: string;
  rides: RosterRide[];
  plans: Plan[];
}

export interface RideQuery {
  date: string;
  direction: Direction;
  /** Only what was known at this moment counts. `endOfDay` gives a day's last word. */
  at: number;
}

export type ReasonPlan = Plan & { kind: PlanReason };

/** What is meant to happen to a child on one date, in one direction. */
export interface PlannedRide {
  /** The bus and stop that take the child. Null is no ride. */
  stop: BusStop | null;
  /** What the roster alone says. */
  usual: RosterRide | null;
  /** The plan that decided `stop`, if the roster did not. */
  change: Plan | null;
  /** The plan that says why the child will not ride. They stay on the list. */
  reason: ReasonPlan | null;
  /** The other buses that would have taken the child, in turn. Their lists say where the child is. */
  leaves: BusStop[];
}

/** A child on a bus's list. */
export interface ListEntry {
  studentId: string;
  stopName: string;
  stopOrder: number;
  plan?: RiderPlan;
}

function isInForce({ madeAt, endedAt }: RosterRide | Plan, at: number): boolean {
  if (at === Infinity) return endedAt === null;
  return (
    (madeAt === null || Date.parse(madeAt) <= at) && (endedAt === null || at < Date.parse(endedAt))
  );
}

export function applies(row: RosterRide | Plan, { date, direction, at }: RideQuery): boolean {
  return (row.direction ?? direction) === direction && coversDay(row, date) && isInForce(row, at);
}

export function isReason(plan: Plan): plan is ReasonPlan {
  return plan.kind === 'absent' || plan.kind === 'collected' || plan.kind === 'staying';
}

export function isSameStop(a: BusStop | null, b: BusStop | null): boolean {
  return a?.busId === b?.busId && a?.stopName === b?.stopName;
}

function withPlan(ride: PlannedRide, plan: Plan): PlannedRide {
  if (isReason(plan)) return { ...ride, reason: plan };
  const { stop, usual } = ride;
  const changed = { ...ride, stop: plan.stop, change: plan };
  if (plan.kind === 'assigned') return { ...changed, reason: null, leaves: usual ? [usual] : [] };
  // Only a child who is riding is moved, whatever was planned before.
  if (plan.kind === 'moved')
    return { ...changed, reason: null, leaves: [...ride.leaves, ...(stop ? [stop] : [])] };
  if (isSameStop(stop, plan.stop)) return ride;
  // The bus that a late change asked for must not learn of the child.
  const wantedBusId = (plan.lateChange?.wanted ?? stop)?.busId;
  return { ...changed, leaves: ride.leaves.filter(({ busId }) => busId !== wantedBusId) };
}

/** Which bus takes a child on a date, from their rides and plans. */
export function rideOn({ rides, plans }: Schedule, query: RideQuery): PlannedRide {
  const usual = rides.find((ride) => applies(ride, query)) ?? null;
  const unplanned = { stop: usual, usual, change: null, reason: null, leaves: [] };
  if (plans.length === 0) return unplanned;
  return plans
    .filter((plan) => applies(plan, query))
    .sort((a, b) => a.rank - b.rank)
    .reduce(withPlan, unplanned);
}

/** What the driver of a bus is told of a child's plans, if anything. */
export function riderPlan(ride: PlannedRide, busId: string): RiderPlan | undefined {
  const { stop, usual, change, reason, leaves } = ride;
  if (!change && !reason) return undefined;
  const plan: RiderPlan = reason ? { reason: reason.kind } : {};
  if (change && stop) {
    const from = leaves.filter((left) => left.busId !== busId).at(-1);
    const isUsualBus = usual?.busId === busId;
    if (stop.busId !== busId) plan.toBus = stop.busNumber;
    else if (!isUsualBus && change.kind !== 'kept') plan.fromBus = from?.busNumber ?? '';
    if (change.kind === 'moved' && (stop.busId !== busId || !isUsualBus)) plan.moved = true;
    const isOtherStop = isUsualBus && stop.busId === busId && stop.stopName !== usual.stopName;
    if (isOtherStop && change.kind !== 'kept') plan.otherStop = true;
  }
  return Object.keys(plan).length > 0 ? plan : undefined;
}

export function hasPlannedStop({ plan }: Pick<ListEntry, 'plan'>): boolean {
  return plan?.otherStop === true || plan?.fromBus !== undefined;
}

/** A planned stop that the bus makes anyway takes its usual place on the route. */
export function inRouteOrder(
  entry: ListEntry,
  schedules: readonly Schedule[],
  busId: string,
  direction: Direction,
): ListEntry {
  if (!hasPlannedStop(entry)) return entry;
  const isThere = (ride: RosterRide): boolean =>
    ride.busId === busId &&
    ride.direction === direction &&
    ride.stopName === entry.stopName &&
    !ride.endedAt;
  const usual = schedules.find(({ rides }) => rides.some(isThere))?.rides.find(isThere);
  return usual ? { ...entry, stopOrder: usual.stopOrder } : entry;
}

/** A child's place on a bus's list. One whom a plan has put on another bus has `plan.toBus`. */
export function entryOn(
  schedule: Schedule,
  busId: string,
  query: RideQuery,
): ListEntry | undefined {
  const ride = rideOn(schedule, query);
  const { stop, leaves } = ride;
  const here = stop && (stop.busId === busId ? stop : leaves.find((left) => left.busId === busId));
  if (!here) return undefined;
  const { stopName, stopOrder } = here;
  return { studentId: schedule.studentId, stopName, stopOrder, plan: riderPlan(ride, busId) };
}

export function busList(
  schedules: readonly Schedule[],
  busId: string,
  query: RideQuery,
): ListEntry[] {
  return schedules.flatMap((schedule) => {
    const entry = entryOn(schedule, busId, query);
    return entry ? inRouteOrder(entry, schedules, busId, query.direction) : [];
  });
}
