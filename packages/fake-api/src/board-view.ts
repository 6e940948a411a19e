import { boardOf, DAY_MS, toInstant } from '@school-transport/rules';
import type { Board } from '@school-transport/types';
import { childrenOfBus, forDriver, rodeIn } from './riders';
import type { DriverSession, FakeState } from './state';
import { busView, clockedSchool } from './views';

function otherPhonesHeardAt(state: FakeState, { code, deviceId }: DriverSession): string[] {
  return [...state.bearers.values()]
    .flatMap(({ session }) => (session.role === 'driver' ? session : []))
    .filter((other) => other.code === code && !other.closed && other.deviceId !== deviceId)
    .map(({ lastHeardAt }) => lastHeardAt)
    .filter((at) => state.now() - Date.parse(at) < DAY_MS);
}

export function boardView(state: FakeState, session: DriverSession): Board {
  const { bus } = session;
  const school = clockedSchool(bus.school, state.now());
  return boardOf({
    bus: busView(bus),
    school,
    children: childrenOfBus(state, bus).map((child) => ({ ...child, student: forDriver(child) })),
    trips: bus.trips.map(({ trip, riders, marks, joins }) => ({
      trip,
      riders,
      records: marks,
      aliases: [...joins.keys()],
    })),
    rodeInElsewhere: rodeIn(state, school.today),
    version: bus.version,
    serverTime: toInstant(state.now()),
    otherPhonesHeardAt: otherPhonesHeardAt(state, session),
  });
}
