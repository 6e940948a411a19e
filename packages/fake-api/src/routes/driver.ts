import { DAY_MS, MAX_DAILY_HELP, readQr, toInstant, writeQr } from '@school-transport/rules';
import {
  boardQuerySchema,
  driverScanSchema,
  helpRequestSchema,
  type BoardReply,
  type DriverSession,
} from '@school-transport/types';
import { driverOfBus, driverSession, type Call, type Route } from '../access';
import { boardView } from '../board-view';
import { endDriverSession, noteHeard } from '../phones';
import { refuse, valid } from '../refusal';
import { findTrip } from '../views';

function openSession({ state, input }: Call): DriverSession {
  const { qr, deviceId } = valid(driverScanSchema, input);
  const payload = readQr(qr) ?? refuse('not_a_bus_code');
  if (payload.t === 'enrol') return refuse('transporter_code');
  const bus = state.buses.get(payload.b);
  if (bus?.code?.qr !== writeQr(payload)) return refuse('bus_code_invalid');
  const id = state.newId();
  const token = `driver-${id}`;
  const opened = { id, bus, code: bus.code, deviceId, scannedAt: state.now() };
  const session = { role: 'driver' as const, ...opened, closed: false };
  noteHeard(state, session);
  const endKey = state.newEndKey((held) => endDriverSession(session, held));
  state.bearers.set(token, { session, expiresAt: Infinity });
  return { token, endKey, board: boardView(state, session) };
}

function readBoard(call: Call): BoardReply {
  const board = boardView(call.state, driverOfBus(call));
  const { version, school, serverTime, otherPhones } = board;
  if (valid(boardQuerySchema, call.input ?? {}).since !== version) return board;
  const { today, utcOffsetMinutes } = school;
  return { unchanged: true, version, today, utcOffsetMinutes, serverTime, otherPhones };
}

function closeSession(call: Call): void {
  endDriverSession(driverSession(call));
}

function askForHelp(call: Call): void {
  const { bus } = driverOfBus(call);
  const request = valid(helpRequestSchema, call.input);
  const now = call.state.now();
  if (bus.helpRequests.some(({ id }) => id === request.id)) return;
  const recent = bus.helpRequests.filter(({ receivedAt }) => receivedAt > toInstant(now - DAY_MS));
  if (recent.length >= MAX_DAILY_HELP) refuse('too_many_actions');
  const tripId = findTrip(bus, request.tripId)?.trip.id;
  bus.helpRequests.push({ ...request, tripId, receivedAt: toInstant(now) });
}

export const driverRoutes = {
  openSession: ['POST /driver/sessions', openSession],
  board: ['GET /buses/:id/board', readBoard],
  closeSession: ['DELETE /driver/session', closeSession],
  askForHelp: ['POST /buses/:id/help', askForHelp],
} satisfies Record<string, Route>;
