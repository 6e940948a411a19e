import { readQr, toInstant, writeQr } from '@school-transport/rules';
import {
  boardQuerySchema,
  driverScanSchema,
  type BoardReply,
  type DriverSession,
} from '@school-transport/types';
import { driverOfBus, driverSession, type Call, type Route } from '../access';
import { boardView } from '../board-view';
import { refuse, valid } from '../refusal';

function openSession({ state, input }: Call): DriverSession {
  const { qr, deviceId } = valid(driverScanSchema, input);
  const payload = readQr(qr) ?? refuse('not_a_bus_code');
  if (payload.t === 'enrol') return refuse('transporter_code');
  const bus = state.buses.get(payload.b);
  if (bus?.code?.qr !== writeQr(payload)) return refuse('bus_code_invalid');
  const id = state.newId();
  const token = `driver-${id}`;
  const lastHeardAt = (bus.lastHeardAt = toInstant(state.now()));
  const opened = { id, bus, code: bus.code, deviceId, lastHeardAt, scannedAt: state.now() };
  const session = { role: 'driver' as const, ...opened, closed: false };
  const endKey = state.newEndKey(() => (session.closed = true));
  state.bearers.set(token, { session, expiresAt: Infinity });
  return { token, endKey, board: boardView(state, session) };
}

function readBoard(call: Call): BoardReply {
  const board = boardView(call.state, driverOfBus(call));
  const { version, school, serverTime, otherPhonesHeardAt } = board;
  if (valid(boardQuerySchema, call.input ?? {}).since !== version) return board;
  const { today, utcOffsetMinutes } = school;
  return { unchanged: true, version, today, utcOffsetMinutes, serverTime, otherPhonesHeardAt };
}

function closeSession(call: Call): void {
  driverSession(call).closed = true;
}

export const driverRoutes = {
  openSession: ['POST /driver/sessions', openSession],
  board: ['GET /buses/:id/board', readBoard],
  closeSession: ['DELETE /driver/session', closeSession],
} satisfies Record<string, Route>;
