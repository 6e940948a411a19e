import { busKey } from '@school-transport/roster';
import type { RosterProblem, SkippedRow } from '@school-transport/types';
import { groupBy } from 'es-toolkit';
import type { ChildDraft, RosterChecker } from './check';
import { someOf, type Faults } from './faults';
import type { BusDraft } from './fleet';
import { keepMissing, type Fields } from './keep';
import { CHILD_KEYS, pair } from './plan';
import { byRide, isOver, overCapacity, ridesGoing, seatsNeeded } from './roster';
import type { ListedBus, ListedChild, ListedRide, StoredRoster } from './roster';
import { lastOrderedStop, orderStops, type Seat } from './stops';

export { fieldsIn } from './keep';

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

export interface Circumstances {
  stored: StoredRoster;
  /** Those that the rows' source has. */
  fields: Fields;
  today: string;
  /** For new buses whose rows give none. */
  capacity?: number;
}

/** A child with no stop home gets off where they got on. */
function defaultStopsHome({ seats }: ChildDraft): void {
  const morning = seats.find(({ direction }) => direction === 'to_school');
  for (const seat of seats) {
    if (!morning || seat.direction === 'to_school' || seat.stopName) continue;
    seat.stopName = morning.stopName;
    if (!morning.stopName && morning.bus === seat.bus) seat.givenOrder ||= morning.givenOrder;
  }
}

/** A ride that is over is not taken on, though one that has run out since stays until it is changed. */
function dropEnded(draft: ChildDraft, was: ListedChild | undefined, today: string): void {
  if (!draft.seats.some((seat) => isOver(seat, today))) return;
  const stored = was?.rides.map(({ lastDay }) => lastDay) ?? [];
  draft.seats = draft.seats.filter((seat) => !isOver(seat, today) || stored.includes(seat.lastDay));
  draft.reason = 'ended';
}

function childOf(draft: ChildDraft): ListedChild {
  const { studentId, name, classSection, driverNote, guardianPhone, medicalNote, metBy } = draft;
  const rides = draft.seats.map((seat): ListedRide => {
    const { direction, bus, stopName, stopOrder, weekdays, firstDay, lastDay } = seat;
    return { direction, bus, stopName, stopOrder, weekdays, firstDay, lastDay };
  });
  rides.sort(byRide);
  return { studentId, name, classSection, driverNote, guardianPhone, medicalNote, metBy, rides };
}

/** Orders a bus's stops both ways, and gives its `lastOrderedStopHome`. */
function orderRuns(
  seats: Seat[],
  { former, lastOrdered }: { former: ListedRide[]; lastOrdered: number },
  fields: Fields,
  faults: Faults,
): number {
  const saysOrder = fields.has('stop_order') || fields.has('pickup_time');
  const [to, home] = [ridesGoing(former, 'to_school'), ridesGoing(former, 'from_school')];
  const morning = orderStops(
    ridesGoing(seats, 'to_school'),
    faults,
    saysOrder ? {} : { former: to },
  );
  // An order home that only followed the morning's goes on following it.
  const followed = new Set(to.map(({ stopName, stopOrder }) => `${stopOrder} ${stopName}`));
  const own = home.filter(({ stopName, stopOrder }) => !followed.has(`${stopOrder} ${stopName}`));
  const saysOrderHome =
    fields.has('pm_stop_order') || fields.has('pm_time') || (saysOrder && fields.has('direction'));
  const homeward = ridesGoing(seats, 'from_school');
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
  given: Circumstances,
  faults: Faults,
): Omit<ListedBus, 'lastOrderedStopHome'> {
  const { number, spellings } = draft;
  const capacity = Number(draft.facts.capacity?.value ?? was?.capacity ?? given.capacity);
  if (!draft.mentionsCapacity && !capacity) {
    const message = `Bus ${number} is new, and has no capacity on any of its rows.`;
    faults.add(draft.place, 'capacity', message, 'no_capacity');
  }
  if (spellings.size > 1) {
    const quoted = [...spellings].map((text) => `"${text}"`);
    faults.warn(`${someOf(quoted, ' and ')} were read as one bus, ${number}.`);
  }
  const saysRoute = given.fields.has('route') && draft.hasRow;
  return { number, routeName: saysRoute ? draft.routeName : (was?.routeName ?? ''), capacity };
}

/** Makes a whole roster of the rows that were read, with what is stored for all that they lack. */
export function completeRoster(
  { drafts, fleet, faults }: RosterChecker,
  given: Circumstances,
): CheckedRoster {
  const { stored, fields, today } = given;
  const listed = drafts.filter(({ scopes }) => scopes.length > 0);
  const { found } = pair(CHILD_KEYS, stored.children, listed);
  for (const draft of listed) {
    const was = found.get(draft);
    if (was) keepMissing(draft, was, fields);
    dropEnded(draft, was, today);
    defaultStopsHome(draft);
    for (const seat of draft.seats) seat.bus = fleet.busOf(seat.bus, seat.place, 'bus').number;
  }
  const seatsOn = groupBy(
    drafts.flatMap(({ seats }) => seats),
    ({ bus }) => `#${bus}`,
  );
  const formerOn = groupBy(
    stored.children.flatMap(({ rides }) => rides),
    ({ bus }) => `#${bus}`,
  );
  const known = new Map(stored.buses.map((bus) => [busKey(bus.number), bus]));
  const buses = [...fleet.byKey].map(([key, draft]) => {
    const [was, seats = []] = [known.get(key), seatsOn[`#${draft.number}`]];
    const bus = busOf(draft, was, given, faults);
    for (const warning of overCapacity(bus, seatsNeeded(seats, today))) faults.warn(warning);
    const former = (was && formerOn[`#${was.number}`]) ?? [];
    const lastOrdered = was?.lastOrderedStopHome ?? 0;
    return {
      ...bus,
      lastOrderedStopHome: orderRuns(seats, { former, lastOrdered }, fields, faults),
    };
  });
  const children = drafts.filter(({ seats }) => seats.length > 0).map(childOf);
  const skipped = drafts
    .filter(({ seats }) => seats.length === 0)
    .map(({ place: { line, sheet }, studentId, name, reason }) => ({
      line,
      sheet,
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
