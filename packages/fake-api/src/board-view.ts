import { boardOf, toInstant } from '@school-transport/rules';
import type { Board } from '@school-transport/types';
import { mapValues } from 'es-toolkit';
import { otherPhones } from './phones';
import { childrenOfBus, forDriver, rodeIn } from './riders';
import { habitsOf } from './school-facts';
import type { DriverSession, FakeState } from './state';
import { busView, clockedSchool } from './views';

export function boardView(state: FakeState, session: DriverSession): Board {
  const { bus } = session;
  const school = clockedSchool(bus.school, state.now());
  const children = childrenOfBus(state, bus).map((it) => ({ ...it, student: forDriver(it) }));
  return boardOf({
    bus: { ...busView(bus), lastOrderedStopHome: bus.lastOrderedStopHome },
    school: { ...school, officePhone: bus.school.officePhone },
    children,
    trips: bus.trips.map(({ trip, riders, marks, openings }) => ({
      trip,
      riders,
      records: marks,
      aliases: openings
        .filter(({ id, kind }) => id !== trip.id && kind.endsWith('start'))
        .map(({ id }) => id),
    })),
    rodeInElsewhere: rodeIn(state, school.today),
    version: bus.version,
    serverTime: toInstant(state.now()),
    otherPhones: otherPhones(state, session),
    usualMinutes: mapValues(habitsOf(state, bus, school.today), ({ minutes }) => minutes),
  });
}
