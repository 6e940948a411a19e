import { byBusNumber, schoolDay } from '@school-transport/rules';
import type { Bus, ClockedSchool, School, Trip } from '@school-transport/types';
import type { FakeBus, FakeChild, FakeSchool, FakeState, FakeTrip } from './state';

export function schoolView({ id, name, code, city }: FakeSchool): School {
  return { id, name, code, city };
}

export function clockedSchool(school: FakeSchool, now: number): ClockedSchool {
  const { utcOffsetMinutes } = school;
  const today = schoolDay(now, utcOffsetMinutes);
  return { ...schoolView(school), timezone: 'Fixed offset', utcOffsetMinutes, today };
}

export function busView({ id, number, routeName, capacity }: FakeBus): Bus {
  return { id, number, routeName, capacity };
}

export function tripsOf(bus: FakeBus): Trip[] {
  return bus.trips.map(({ trip }) => trip);
}

/** The bus's trip that an id names: the trip's own, or that of a Start that joined it. */
export function findTrip({ trips }: FakeBus, id = ''): FakeTrip | undefined {
  return trips.find(({ trip, openings }) => [trip, ...openings].some((it) => it.id === id));
}

export function fleetOf(state: FakeState, school: FakeSchool): FakeBus[] {
  return [...state.buses.values()].filter((bus) => bus.school === school).sort(byBusNumber);
}

/** Everyone whom the school has or had. */
export function childrenOf(state: FakeState, school: FakeSchool): FakeChild[] {
  return [...state.children.values()].filter((child) => child.school === school);
}
