import {
  changesOf,
  DAY_MS,
  decideTrip,
  isFlood,
  isRestoredSince,
  schoolDay,
  settle,
  tapTime,
  toInstant,
  type NamedTrip,
  type Sent,
  type TripChange,
  type TripCommand,
} from '@school-transport/rules';
import {
  actionBatchSchema,
  endTripSchema,
  startTripSchema,
  switchTripSchema,
  tripMomentSchema,
  tripWriteSchema,
  type ActionReply,
  type Board,
  type StartTrip,
  type Trip,
} from '@school-transport/types';
import { driverOfBus, type Call, type Route } from '../access';
import { carryOverExplanations, takeBackExplanations } from '../amendments';
import { boardView } from '../board-view';
import { refuse, valid } from '../refusal';
import { addRiders, removeNewcomers } from '../riders';
import { secondedIds } from '../seconded';
import type { DriverSession, FakeBus, FakeTrip } from '../state';
import { findTrip, tripsOf } from '../views';

type Request = TripCommand & Pick<StartTrip, 'listVersion' | 'driverName' | 'driverPhone'>;

/** The caller's session, unless the bus has been restored since the caller last saw it. */
function writer(call: Call): DriverSession {
  const session = driverOfBus(call);
  const { seenVersion } = valid(tripWriteSchema, call.input ?? {});
  return isRestoredSince(seenVersion, session.bus.version) ? refuse('server_restored') : session;
}

function namedTrip({ trip, marks, log, openings }: FakeTrip, sessionId: string): NamedTrip {
  const otherPhonesRecords = marks.filter(
    ({ id, correctionId }) =>
      !correctionId && log.some((entry) => entry.action.id === id && entry.sessionId !== sessionId),
  );
  return { trip, records: marks, otherPhonesRecords, openings };
}

function addTrip(bus: FakeBus, trip: Trip): FakeTrip {
  const stored = { trip, riders: [], marks: [], log: [], openings: [] };
  bus.trips.push(stored);
  return stored;
}

function store(
  { state }: Call,
  session: DriverSession,
  change: TripChange,
  request: Request,
): void {
  const { bus } = session;
  const { event, trip, was, opening, voided, undone = [] } = change;
  const receivedAt = toInstant(state.now());
  const stored = findTrip(bus, trip.id) ?? addTrip(bus, trip);
  stored.trip = trip;
  if (trip.busCheckedAt !== was?.busCheckedAt) stored.busCheckedBy = request.driverName;
  if (trip.state !== was?.state) stored.endReceivedAt = trip.endedAt ? receivedAt : undefined;
  stored.marks = stored.marks.map((it) => (undone.includes(it.id) ? { ...it, undone: true } : it));
  if (voided) addTrip(bus, voided);
  if (opening) stored.openings = [...stored.openings, { ...opening, receivedAt }];
  bus.version++;

  if (event === 'ended') removeNewcomers(state, bus, stored);
  if (event === 'cancelled') takeBackExplanations(state, stored);
  if (!opening || trip.endedAt) return;
  if (event === 'switched') {
    stored.riders = stored.riders.filter(({ id }) =>
      stored.marks.some((it) => it.studentId === id),
    );
  }
  const { listVersion } = request;
  addRiders(state, session, stored, { tappedAt: Date.parse(opening.tappedAt), listVersion });
  if (event === 'started' || event === 'switched') carryOverExplanations(state, stored);
}

function perform(
  call: Call,
  session: DriverSession,
  request: Request,
  tripId = call.ids[1],
): Board {
  const { state } = call;
  const { bus } = session;
  const now = state.now();
  const found = findTrip(bus, tripId);
  const openings = bus.trips.flatMap((stored) => stored.openings);
  const facts = {
    now,
    trips: tripsOf(bus),
    named: found && namedTrip(found, session.id),
    recentOpenings: openings.filter(({ receivedAt }) => receivedAt > toInstant(now - DAY_MS))
      .length,
    newId: () => state.newId(),
  };
  const { change, refused } = decideTrip(facts, request);
  if (change) store(call, session, change, request);
  if (refused) refuse(refused);
  const stored = findTrip(bus, change?.trip.id ?? tripId);
  if (stored) nameDriver(stored, request);
  return boardView(state, session);
}

function nameDriver(stored: FakeTrip, given: Pick<Request, 'driverName' | 'driverPhone'>): void {
  stored.driverName = given.driverName ?? stored.driverName;
  stored.driverPhone = given.driverPhone ?? stored.driverPhone;
}

function start(call: Call): Board {
  const session = writer(call);
  const { id: sessionId, bus } = session;
  const request = valid(startTripSchema, call.input);
  const date = schoolDay(tapTime(request.at, call.state.now()), bus.school.utcOffsetMinutes);
  return perform(
    call,
    session,
    { ...request, type: 'start', busId: bus.id, date, sessionId },
    request.id,
  );
}

function sentBy(bus: FakeBus, stored: FakeTrip, now: number): Sent {
  const recent = bus.trips.flatMap(({ log, marks }) => {
    const standing = new Set(marks.filter(({ undone }) => !undone).map(({ id }) => id));
    return log
      .filter(({ receivedAt }) => receivedAt > now - DAY_MS)
      .map(({ action, result }) => ({ action, result, stands: standing.has(action.id) }));
  });
  const guests = recent.filter(
    (it) => it.action.type === 'guest' && it.result.outcome === 'applied',
  );
  const fruitless = recent.filter(({ stands }) => !stands);
  return { onTrip: stored.log.length, guests: guests.length, fruitless: fruitless.length };
}

function sendActions(call: Call): ActionReply {
  const { id: sessionId, bus } = writer(call);
  const { actions, driverPhone } = valid(actionBatchSchema, call.input);
  const stored = findTrip(bus, call.ids[1]) ?? refuse('unknown_trip');
  const { trip, riders, marks, log } = stored;
  const ledger = {
    trip,
    riderIds: riders.map(({ id }) => id),
    records: marks,
    results: log.map(({ result }) => result),
    secondedIds: secondedIds(stored, sessionId),
  };
  const receivedAt = call.state.now();
  const isFlooded = isFlood(sentBy(bus, stored, receivedAt), settle(ledger, actions, receivedAt));
  const settlement = settle({ ...ledger, isFlooded }, actions, receivedAt);
  const { results, decisions, records, guests } = settlement;
  if (decisions.length === 0) return { results, version: bus.version };
  stored.marks = records;
  stored.riders = [...riders, ...guests];
  for (const { action, result } of decisions) {
    log.push({ action, result, sessionId, receivedAt });
    nameDriver(stored, { driverName: action.driverName, driverPhone });
  }
  return { results, version: ++bus.version, changes: changesOf(settlement) };
}

/** A route for a tap on a trip that has been started. */
function tapOnTrip(read: (input: unknown) => Request): Route[1] {
  return (call) => perform(call, writer(call), read(call.input));
}

const end = tapOnTrip((input) => ({ ...valid(endTripSchema, input), type: 'end' }));
const switchDirection = tapOnTrip((input) => ({
  ...valid(switchTripSchema, input),
  type: 'switch',
}));
const plainTap = (type: 'cancel' | 'resume' | 'still_driving'): Route[1] =>
  tapOnTrip((input) => ({ ...valid(tripMomentSchema, input), type }));

export const tripRoutes = {
  startTrip: ['POST /buses/:id/trips', start],
  sendActions: ['POST /buses/:id/trips/:id/actions', sendActions],
  endTrip: ['POST /buses/:id/trips/:id/end', end],
  cancelTrip: ['POST /buses/:id/trips/:id/cancel', plainTap('cancel')],
  resumeTrip: ['POST /buses/:id/trips/:id/resume', plainTap('resume')],
  switchTrip: ['POST /buses/:id/trips/:id/switch', switchDirection],
  stillDriving: ['POST /buses/:id/trips/:id/still-driving', plainTap('still_driving')],
} satisfies Record<string, Route>;
