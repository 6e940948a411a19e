import { boardOf, DAY_MS, toInstant } from '@school-transport/rules';
import type { Board } from '@school-transport/types';
import { riding } from './riders';
import type { DriverSession, FakeBus, FakeState } from './state';
import { busView, clockedSchool } from './views';

function otherPhonesHeardAt(state: FakeState, { code, deviceId }: DriverSession): string[] {
  return [...state.bearers.values()]
    .flatMap(({ session }) => (session.role === 'driver' ? session : []))
    .filter((other) => other.code === code && !other.closed && other.deviceId !== deviceId)
    .map(({ lastHeardAt }) => lastHeardAt)
    .filter((at) => state.now() - Date.parse(at) < DAY_MS);
}

function rodeInElsewhere(state: FakeState, bus: FakeBus, today: string): string[] {
  const homeward = new Set(riding(bus.students, 'from_school').map(({ id }) => id));
  return [...state.buses.values()]
    .flatMap((other) => (other === bus ? [] : other.trips))
    .filter(({ trip }) => trip.date === today && trip.direction === 'to_school')
    .flatMap(({ marks }) => marks.filter(({ kind, undone }) => kind === 'boarded' && !undone))
    .map(({ studentId }) => studentId)
    .filter((id) => homeward.has(id));
}

export function boardView(state: FakeState, session: DriverSession): Board {
  const { bus } = session;
  const school = clockedSchool(bus.school, state.now());
  return boardOf({
    bus: busView(bus),
    school,
    lists: {
      to_school: riding(bus.students, 'to_school'),
      from_school: riding(bus.students, 'from_school'),
    },
    trips: bus.trips.map(({ trip, riders, marks, joins }) => ({
      trip,
      riders,
      records: marks,
      aliases: [...joins.keys()],
    })),
    rodeInElsewhere: rodeInElsewhere(state, bus, school.today),
    version: bus.version,
    serverTime: toInstant(state.now()),
    otherPhonesHeardAt: otherPhonesHeardAt(state, session),
  });
}
