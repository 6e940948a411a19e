import { todayOf, type Reading } from '@school-transport/rules';
import type { BusProgress, FlagKind, OfficeToday } from '@school-transport/types';

function numbersOf({ notStarted, running, ended }: BusProgress): OfficeToday['buses']['to_school'] {
  const numbers = (buses: BusProgress['ended']): string[] => buses.map(({ number }) => number);
  return { not_started: numbers(notStarted), running: numbers(running), ended: numbers(ended) };
}

export function officeTodayOf(reading: Reading): OfficeToday {
  const { school, counts, buses, unaccounted, flags } = todayOf(reading, []);
  const idOf = new Map(reading.facts.children.map(({ id, externalId }) => [id, externalId]));
  const { rodeIn, onBus, ...others } = counts;
  return {
    school: school.code,
    date: school.today,
    unaccounted: unaccounted.map(({ id, name, classSection, guest, ride }) => ({
      student_id: (!guest && idOf.get(id)) || '',
      name,
      class: classSection,
      bus: ride.busNumber,
      date: ride.date,
      direction: ride.direction,
      reason: ride.flag as FlagKind,
    })),
    children: { rode_in: rodeIn, on_bus: onBus, ...others },
    buses: { to_school: numbersOf(buses.to_school), from_school: numbersOf(buses.from_school) },
    flags: flags.map(({ kind, busNumber, date, direction, driverName, children }) => ({
      kind,
      bus: busNumber,
      date,
      direction,
      driver: driverName,
      names: children.map(({ name }) => name),
    })),
  };
}
