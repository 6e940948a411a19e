import { busKey, groupByText } from '@school-transport/roster';
import type { RosterProblem, SkippedRow } from '@school-transport/types';
import type { ChildDraft, RosterChecker } from './check';
import { someOf, type Faults } from './faults';
import type { BusDraft } from './fleet';
import { keepMissing, type Fields } from './keep';
import { CHILD_KEYS, pair } from './compare';
import { byRide, capacityWarning, isOver, ridesGoing } from './roster';
import type { ListedBus, ListedChild, ListedRide, StoredRoster } from './roster';
import { lastOrderedStop, orderStops, type RideDraft } from './stops';

/** What a school's rows say. It may be used only when there are no problems. */
export interface CheckedRoster {
  buses: ListedBus[];
  children: ListedChild[];
  skipped: SkippedRow[];
  warnings: string[];
  /** The first of `problemCount`. */
  problems: RosterProblem[];
  problemCount: number;
}

export interface RosterBasis {
  stored: StoredRoster;
  /** The columns that the file or the platform has. */
  fields: Fields;
  today: string;
  /** For new buses whose rows give none. */
  capacity?: number;
}

/** A child with no stop home gets off where they got on. */
function defaultStopsHome({ rides }: ChildDraft): void {
  const morning = rides.find(({ direction }) => direction === 'to_school');
  for (const ride of rides) {
    if (!morning || ride.direction === 'to_school' || ride.stopName) continue;
    ride.stopName = morning.stopName;
    if (!morning.stopName && morning.bus === ride.bus) ride.givenOrder ||= morning.givenOrder;
  }
}

/** Drops the rides whose last day has passed, but not stored ones, so that the same file changes nothing. */
function dropEnded(draft: ChildDraft, was: ListedChild | undefined, today: string): void {
  if (!draft.rides.some((ride) => isOver(ride, today))) return;
  const stored = was?.rides.map(({ lastDay }) => lastDay) ?? [];
  draft.rides = draft.rides.filter((ride) => !isOver(ride, today) || stored.includes(ride.lastDay));
  draft.reason = 'ended';
}

function childOf(draft: ChildDraft): ListedChild {
  const { studentId, name, classSection, driverNote, guardianPhone, medicalNote, metBy } = draft;
  const rides = draft.rides.map((ride): ListedRide => {
    const { direction, bus, stopName, stopOrder, weekdays, firstDay, lastDay } = ride;
    return { direction, bus, stopName, stopOrder, weekdays, firstDay, lastDay };
  });
  rides.sort(byRide);
  return { studentId, name, classSection, driverNote, guardianPhone, medicalNote, metBy, rides };
}

/** Orders a bus's stops both ways, and gives its `lastOrderedStopHome`. */
function orderBothWays(
  rides: RideDraft[],
  { former, lastOrdered }: { former: ListedRide[]; lastOrdered: number },
  fields: Fields,
  faults: Faults,
): number {
  const saysOrder = fields.has('stop_order') || fields.has('pickup_time');
  const [to, home] = [ridesGoing(former, 'to_school'), ridesGoing(former, 'from_school')];
  const morning = orderStops(
    ridesGoing(rides, 'to_school'),
    faults,
    saysOrder ? {} : { former: to },
  );
  // A stop whose stored order home was only a copy of the morning's takes the new morning's.
  const followed = new Set(to.map(({ stopName, stopOrder }) => `${stopOrder} ${stopName}`));
  const own = home.filter(({ stopName, stopOrder }) => !followed.has(`${stopOrder} ${stopName}`));
  const saysOrderHome =
    fields.has('pm_stop_order') || fields.has('pm_time') || (saysOrder && fields.has('direction'));
  const homeward = ridesGoing(rides, 'from_school');
  if (!saysOrderHome && lastOrdered > 0 && !homeward.some(({ givenOrder }) => givenOrder)) {
    orderStops(homeward, faults, { morning, former: home, lastOrdered });
    return lastOrdered;
  }
  const kept = saysOrderHome ? [] : saysOrder ? own : home;
  return lastOrderedStop(orderStops(homeward, faults, { morning, former: kept }));
}

function busOf(
  draft: BusDraft,
  was: ListedBus | undefined,
  context: RosterBasis,
  faults: Faults,
): Omit<ListedBus, 'lastOrderedStopHome'> {
  const { number, spellings } = draft;
  const capacity = Number(draft.facts.capacity?.value ?? was?.capacity ?? context.capacity);
  if (!draft.mentionsCapacity && !capacity) {
    const message = `Bus ${number} is new, and has no capacity on any of its rows.`;
    faults.add(draft.place, 'capacity', message, 'no_capacity');
  }
  if (spellings.size > 1) {
    const quoted = [...spellings].map((text) => `"${text}"`);
    faults.warn(`${someOf(quoted, ' and ')} were read as one bus, ${number}.`);
  }
  const saysRoute = context.fields.has('route') && draft.hasRow;
  return { number, routeName: saysRoute ? draft.routeName : (was?.routeName ?? ''), capacity };
}

function ridesByBus<Ride extends ListedRide>(
  children: readonly { rides: Ride[] }[],
): Map<string, Ride[]> {
  const rides = children.flatMap((child) => child.rides);
  return new Map(groupByText(rides, ({ bus }) => bus));
}

/** Makes a whole roster of the rows that were read, taking what they lack from the stored one. */
export function completeRoster(
  { drafts, fleet, faults }: RosterChecker,
  context: RosterBasis,
): CheckedRoster {
  const { stored, fields, today } = context;
  const listed = drafts.filter(({ covered }) => covered.length > 0);
  const { found } = pair(CHILD_KEYS, stored.children, listed);
  for (const draft of listed) {
    const was = found.get(draft);
    if (was) keepMissing(draft, was, fields);
    dropEnded(draft, was, today);
    defaultStopsHome(draft);
    for (const ride of draft.rides) ride.bus = fleet.busOf(ride.bus, ride.place).number;
  }
  const [ridesOn, formerOn] = [ridesByBus(drafts), ridesByBus(stored.children)];
  const known = new Map(stored.buses.map((bus) => [busKey(bus.number), bus]));
  const buses = [...fleet.byKey].map(([key, draft]) => {
    const [was, rides = []] = [known.get(key), ridesOn.get(draft.number)];
    const bus = busOf(draft, was, context, faults);
    const tooFull = capacityWarning(bus, rides, today);
    if (tooFull) faults.warn(tooFull);
    const former = (was && formerOn.get(was.number)) ?? [];
    const lastOrdered = was?.lastOrderedStopHome ?? 0;
    return {
      ...bus,
      lastOrderedStopHome: orderBothWays(rides, { former, lastOrdered }, fields, faults),
    };
  });
  const children = drafts.filter(({ rides }) => rides.length > 0).map(childOf);
  const skipped = drafts
    .filter(({ rides }) => rides.length === 0)
    .map(({ place, studentId, name, reason }) => ({
      line: place.line,
      sheet: place.sheet,
      studentId,
      name,
      reason,
    }));
  const stopless = children.filter(({ rides }) => rides.every(({ stopName }) => !stopName)).length;
  if (stopless > 0) faults.warn(`Children with no stop: ${stopless} of ${children.length}.`);
  const { problemCount } = faults;
  const [warnings, problems] = [faults.warnings(), faults.problems()];
  return { buses, children, skipped, warnings, problems, problemCount };
}
