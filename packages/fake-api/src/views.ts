import { schoolDay } from '@school-transport/rules';
import type { Bus, ClockedSchool, School, Trip } from '@school-transport/types';
import type { FakeBus, FakeSchool } from './state';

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
