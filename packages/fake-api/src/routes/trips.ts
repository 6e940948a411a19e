import {
  cancelTrip,
  changesOf,
  endTrip,
  isEndOvertaken,
  isOverActionLimit,
  isRestoredSince,
  outlivingCancel,
  resumeTrip,
  schoolDay,
  settle,
  startRefusal,
  startTrip,
  tapTime,
  toInstant,
  type TripRuling,
} from '@school-transport/rules';
import {
  actionBatchSchema,
  endTripSchema,
  startTripSchema,
  tripMomentSchema,
  tripWriteSchema,
  type ActionReply,
  type Board,
  type StartTrip,
} from '@school-transport/types';
import { driverOfBus, type Call, type Route } from '../access';
import { carryOverExplanations, takeBackExplanations } from '../amendments';
import { boardView } from '../board-view';
import { refuse, valid } from '../refusal';
import { addRiders, removeNewcomers } from '../riders';
import { secondedIds } from '../seconded';
import type { DriverSession, FakeBus, FakeState, FakeTrip } from '../state';
import { tripsOf } from '../views';

function findTrip({ trips }: FakeBus, id = ''): FakeTrip | undefined {
  return trips.find(({ trip, joins }) => trip.id === id || joins.has(id));
}

function unlessRestored<Reply>(handle: (call: Call) => Reply): (call: Call) => Reply {
  return (call) => {
    const { version } = driverOfBus(call).bus;
    const { seenVersion } = valid(tripWriteSchema, call.input ?? {});
    return isRestoredSince(seenVersion, version) ? refuse('server_restored') : handle(call);
  };
}

function namedTrip(call: Call): { bus: FakeBus; sessionId: string; stored: FakeTrip } {
  const { bus, id: sessionId } = driverOfBus(call);
  return { bus, sessionId, stored: findTrip(bus, call.ids[1]) ?? refuse('unknown_trip') };
}

/** Answers whether the Start found its run already completed. */
function storeStart(state: FakeState, session: DriverSession, request: StartTrip): boolean {
  const { bus, id: sessionId } = session;
  const { id = state.newId(), direction, listVersion, driverName } = request;
  const at = tapTime(request.at, state.now());
  const refused = startRefusal(tripsOf(bus), request, state.now());
  if (refused) refuse(refused);

  const date = schoolDay(at, bus.school.utcOffsetMinutes);
  const trip = startTrip(tripsOf(bus), { id, busId: bus.id, date, direction, sessionId }, at);
  const joined = findTrip(bus, trip.id);
  const isLate = trip.state === 'completed';
  if (joined?.trip === trip && !request.id && !request.at) return isLate;
  const stored: FakeTrip = joined ?? { trip, riders: [], marks: [], log: [], joins: new Map() };
  stored.trip = trip;
  stored.starts = [...(stored.starts ?? []), toInstant(at)];
  if (joined) joined.joins.set(id, { isLate });
  else bus.trips.push(stored);
  bus.version++;
  if (isLate) return true;

  addRiders(state, session, stored, { tappedAt: at, listVersion });
  if (!joined) carryOverExplanations(state, stored);
  stored.driverName = driverName ?? stored.driverName;
  return false;
}

function start(call: Call): Board {
  const session = driverOfBus(call);
  const request = valid(startTripSchema, call.input);
  const repeated = findTrip(session.bus, request.id);
  const isLate = repeated
    ? repeated.joins.get(request.id ?? '')?.isLate
    : storeStart(call.state, session, request);
  return isLate ? refuse('trip_already_run') : boardView(call.state, session);
}

function sendActions(call: Call): ActionReply {
  const { bus, sessionId, stored } = namedTrip(call);
  const { actions } = valid(actionBatchSchema, call.input);
  const { trip, riders, marks, log } = stored;
  const ledger = {
    trip,
    riderIds: riders.map(({ id }) => id),
    records: marks,
    results: log.map(({ result }) => result),
    secondedIds: secondedIds(stored, sessionId),
  };
  const receivedAt = call.state.now();
  const settlement = settle(ledger, actions, receivedAt);
  const { results, decisions, records, guests } = settlement;
  if (decisions.length === 0) return { results, version: bus.version };
  if (isOverActionLimit(log.length, decisions)) refuse('too_many_actions');
  stored.marks = records;
  stored.riders = [...riders, ...guests];
  for (const { action, result } of decisions) {
    log.push({ action, result, sessionId, receivedAt });
    stored.driverName = action.driverName ?? stored.driverName;
  }
  return { results, version: ++bus.version, changes: changesOf(settlement) };
}

function applyRuling(call: Call, ruling: TripRuling, driverName?: string): Board {
  if ('refused' in ruling) return refuse(ruling.refused);
  const { bus, stored } = namedTrip(call);
  const { trip } = ruling;
  if (trip !== stored.trip) bus.version++;
  if (trip.busCheckedAt !== stored.trip.busCheckedAt) stored.busCheckedBy = driverName;
  const isResumed = trip.resumedAt !== stored.trip.resumedAt;
  stored.trip = trip;
  stored.driverName = driverName ?? stored.driverName;
  if (isResumed) addRiders(call.state, driverOfBus(call), stored, { tappedAt: momentOf(call) });
  removeNewcomers(call.state, bus, stored);
  return boardView(call.state, driverOfBus(call));
}

function end(call: Call): Board {
  const { sessionId, stored } = namedTrip(call);
  const { trip, marks, log } = stored;
  const { busChecked, driverName, ...request } = valid(endTripSchema, call.input);
  const at = tapTime(request.at, call.state.now());
  const others = marks.filter(
    ({ id, correctionId }) =>
      !correctionId && log.some((entry) => entry.action.id === id && entry.sessionId !== sessionId),
  );
  if (isEndOvertaken(trip, { busChecked, at }, others)) refuse('trip_went_on');
  return applyRuling(call, endTrip(trip, busChecked, at), driverName);
}

function momentOf({ input, state }: Call): number {
  return tapTime(valid(tripMomentSchema, input).at, state.now());
}

function cancel(call: Call): Board {
  const { stored } = namedTrip(call);
  const { trip, marks, starts = [] } = stored;
  const goesOn = outlivingCancel(trip, marks, starts, momentOf(call));
  if (goesOn) {
    applyRuling(call, { trip: goesOn });
    return refuse('trip_went_on');
  }
  const ruling = cancelTrip(trip, marks, momentOf(call));
  if ('trip' in ruling && ruling.trip !== trip) takeBackExplanations(call.state, stored);
  return applyRuling(call, ruling);
}

function resume(call: Call): Board {
  const { bus, stored } = namedTrip(call);
  return applyRuling(call, resumeTrip(stored.trip, tripsOf(bus), momentOf(call)));
}

export const tripRoutes = {
  startTrip: ['POST /buses/:id/trips', unlessRestored(start)],
  sendActions: ['POST /buses/:id/trips/:id/actions', unlessRestored(sendActions)],
  endTrip: ['POST /buses/:id/trips/:id/end', unlessRestored(end)],
  cancelTrip: ['POST /buses/:id/trips/:id/cancel', unlessRestored(cancel)],
  resumeTrip: ['POST /buses/:id/trips/:id/resume', unlessRestored(resume)],
} satisfies Record<string, Route>;
