import { DAY_MS, heldByRun, toInstant } from '@school-transport/rules';
import type { BusPhone, HeldReport } from '@school-transport/types';
import type { DriverSession, FakeState } from './state';
import { findTrip } from './views';

function noteHeld({ id, bus, deviceId }: DriverSession, report: HeldReport | undefined): void {
  const phone = bus.phones.get(deviceId);
  if (!report || phone?.sessionId !== id) return;
  phone.held = heldByRun(report, (tripId) => findTrip(bus, tripId)?.trip);
}

export function noteHeard(state: FakeState, session: DriverSession, report?: HeldReport): void {
  const { id: sessionId, bus, deviceId } = session;
  const heardAt = (bus.lastHeardAt = toInstant(state.now()));
  const held = bus.phones.get(deviceId)?.held ?? [];
  bus.phones.set(deviceId, { sessionId, heardAt, left: false, held });
  noteHeld(session, report);
}

export function endDriverSession(session: DriverSession, report?: HeldReport): void {
  if (session.closed) return;
  session.closed = true;
  noteHeld(session, report);
  const phone = session.bus.phones.get(session.deviceId);
  if (phone?.sessionId === session.id) phone.left = true;
}

export function otherPhones(state: FakeState, { bus, deviceId }: DriverSession): BusPhone[] {
  return [...bus.phones]
    .filter(([id, { heardAt }]) => id !== deviceId && state.now() - Date.parse(heardAt) < DAY_MS)
    .map(([, { heardAt, left, held }]) => ({ heardAt, left, held }))
    .filter(({ left, held }) => !left || held.length > 0);
}
