import { byBusNumber, nameSearch, sortRecords, toInstant, writeQr } from '@school-transport/rules';
import {
  childSearchSchema,
  MOST_CHILDREN_FOUND,
  type BusOverview,
  type DriverCode,
  type FoundChild,
  type FoundChildren,
} from '@school-transport/types';
import { linkedSchool, managedBus, transporterSession, type Call, type Route } from '../access';
import { refuse, valid } from '../refusal';
import type { FakeBus, FakeState } from '../state';
import { busView, clockedSchool, overview, rosterView } from '../views';

export function replaceCode(state: FakeState, bus: FakeBus): DriverCode {
  const qr = writeQr({ t: 'driver', b: bus.id, k: state.newId() });
  return (bus.code = { qr, issuedAt: toInstant(state.now()) });
}

export function ensureCode(state: FakeState, bus: FakeBus): DriverCode {
  return bus.code ?? replaceCode(state, bus);
}

function buses(call: Call): BusOverview[] {
  const school = linkedSchool(call, call.ids[0]);
  return [...call.state.buses.values()]
    .filter((bus) => bus.school === school)
    .sort(byBusNumber)
    .map((bus) => overview(bus, call.state.now()));
}

function lastEvent(fleet: FakeBus[], studentId: string): FoundChild['lastEvent'] {
  const events = fleet.flatMap(({ number: busNumber, trips }) =>
    trips.flatMap(({ trip: { direction }, marks }) =>
      sortRecords(marks)
        .marks.filter((mark) => mark.studentId === studentId && !mark.undone)
        .map(({ kind, markedAt: at }) => ({ kind, at, direction, busNumber })),
    ),
  );
  return events.sort((a, b) => a.at.localeCompare(b.at)).at(-1) ?? null;
}

function findChildren(call: Call): FoundChildren {
  const { schools } = transporterSession(call).user;
  const { q } = valid(childSearchSchema, call.input);
  const fleet = [...call.state.buses.values()].filter((bus) => schools.includes(bus.school));
  const found = fleet
    .flatMap((bus) => bus.students.map((child) => ({ bus, child })))
    .filter(({ child }) => nameSearch(q)(child.name))
    .sort((a, b) => a.child.name.localeCompare(b.child.name));
  const children = found.slice(0, MOST_CHILDREN_FOUND).map(({ bus, child }) => ({
    ...child,
    school: clockedSchool(bus.school, call.state.now()),
    bus: busView(bus),
    lastEvent: lastEvent(fleet, child.id),
  }));
  return { children, more: found.length > children.length };
}

export const fleetRoutes = {
  buses: ['GET /schools/:id/buses', buses],
  roster: ['GET /buses/:id/roster', (call) => rosterView(managedBus(call), call.state.now())],
  findChildren: ['GET /children', findChildren],
  driverCode: [
    'GET /buses/:id/driver-code',
    (call) => managedBus(call).code ?? refuse('no_driver_code'),
  ],
  generateCode: ['POST /buses/:id/driver-code', (call) => ensureCode(call.state, managedBus(call))],
  regenerateCode: [
    'POST /buses/:id/driver-code/regenerate',
    (call) => replaceCode(call.state, managedBus(call)),
  ],
} satisfies Record<string, Route>;
