import {
  beginTrip,
  finishTrip,
  readQr,
  schoolDay,
  settle,
  standingMarks,
  toInstant,
  voidTrip,
  writeQr,
  type TripRuling,
} from '@school-transport/rules';
import {
  actionBatchSchema,
  driverScanSchema,
  endTripSchema,
  startTripSchema,
  type ActionReply,
  type Board,
  type DriverSession,
} from '@school-transport/types';
import { driverOfBus, driverSession, type Call, type Route } from '../access';
import { refuse, valid } from '../refusal';
import type { FakeBus, FakeTrip } from '../state';
import { boardView, tripsOf } from '../views';

function openSession({ state, input }: Call): DriverSession {
  const payload = readQr(valid(driverScanSchema, input).qr) ?? refuse('not_a_bus_code');
  if (payload.t === 'enrol') return refuse('transporter_code');
  const bus = state.buses.get(payload.b);
  if (bus?.code?.qr !== writeQr(payload)) return refuse('bus_code_invalid');
  const id = state.newId();
  const token = `driver-${id}`;
  const session = { role: 'driver' as const, id, bus, code: bus.code, closed: false };
  const endKey = state.newEndKey(() => (session.closed = true));
  state.bearers.set(token, { session, expiresAt: Infinity });
  bus.lastHeardAt = toInstant(state.now());
  return { token, endKey, board: boardView(bus, state.now()) };
}

function namedTrip(call: Call): { bus: FakeBus; record: FakeTrip } {
  const { bus } = driverOfBus(call);
  const [, tripId] = call.ids;
  return {
    bus,
    record: bus.trips.find(({ trip }) => trip.id === tripId) ?? refuse('unknown_trip'),
  };
}

function enact(bus: FakeBus, ruling: TripRuling, now: number): Board {
  if ('refused' in ruling) return refuse(ruling.refused);
  const { trip } = ruling;
  const record = bus.trips.find((stored) => stored.trip.id === trip.id);
  if (record?.trip !== trip) bus.version++;
  if (record) record.trip = trip;
  else bus.trips.push({ trip, riders: [...bus.students], marks: [], log: [] });
  return boardView(bus, now);
}

function startTrip(call: Call): Board {
  const { bus, id: sessionId } = driverOfBus(call);
  const { direction } = valid(startTripSchema, call.input);
  const now = call.state.now();
  const date = schoolDay(now, bus.school.utcOffsetMinutes);
  const wanted = { id: call.state.newId(), busId: bus.id, date, direction, sessionId };
  return enact(bus, beginTrip(tripsOf(bus), wanted, now), now);
}

function sendActions(call: Call): ActionReply {
  const { bus, record } = namedTrip(call);
  const { actions } = valid(actionBatchSchema, call.input);
  const ledger = {
    trip: record.trip,
    riderIds: record.riders.map(({ id }) => id),
    marks: record.marks,
    results: record.log.map(({ result }) => result),
  };
  const receivedAt = call.state.now();
  const { results, decisions, marks } = settle(ledger, actions, receivedAt);
  record.marks = marks;
  record.log.push(...decisions.map(({ action, result }) => ({ action, result, receivedAt })));
  if (decisions.length > 0) bus.version++;
  return { results, version: bus.version };
}

function endTrip(call: Call): Board {
  const { bus, record } = namedTrip(call);
  const { busChecked } = valid(endTripSchema, call.input);
  const now = call.state.now();
  return enact(bus, finishTrip(record.trip, busChecked, now), now);
}

function cancelTrip(call: Call): Board {
  const { bus, record } = namedTrip(call);
  const now = call.state.now();
  return enact(bus, voidTrip(record.trip, standingMarks(record.marks).size > 0, now), now);
}

function closeSession(call: Call): void {
  driverSession(call).closed = true;
}

export const driverRoutes = {
  openSession: ['POST /driver/sessions', openSession],
  board: ['GET /buses/:id/board', (call) => boardView(driverOfBus(call).bus, call.state.now())],
  startTrip: ['POST /buses/:id/trips', startTrip],
  sendActions: ['POST /buses/:id/trips/:id/actions', sendActions],
  endTrip: ['POST /buses/:id/trips/:id/end', endTrip],
  cancelTrip: ['POST /buses/:id/trips/:id/cancel', cancelTrip],
  closeSession: ['DELETE /driver/session', closeSession],
} satisfies Record<string, Route>;
