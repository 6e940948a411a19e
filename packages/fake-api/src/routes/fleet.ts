import {
  busListOf,
  foundChildOf,
  nameSearch,
  rosterOf,
  searchKey,
  tallyOfRiders,
  toInstant,
  writeQr,
} from '@school-transport/rules';
import {
  childSearchSchema,
  MOST_CHILDREN_FOUND,
  type BusOverview,
  type DriverCode,
  type FoundChildren,
  type Roster,
} from '@school-transport/types';
import { linkedSchool, managedBus, transporterSession, type Call, type Route } from '../access';
import { refuse, valid } from '../refusal';
import { correctedLately, readingOf } from '../school-facts';
import type { FakeBus, FakeState } from '../state';

export function replaceCode(state: FakeState, bus: FakeBus): DriverCode {
  const qr = writeQr({ t: 'driver', b: bus.id, k: state.newId() });
  return (bus.code = { qr, issuedAt: toInstant(state.now()) });
}

export function ensureCode(state: FakeState, bus: FakeBus): DriverCode {
  return bus.code ?? replaceCode(state, bus);
}

function buses(call: Call): BusOverview[] {
  return busListOf(readingOf(call.state, linkedSchool(call, call.ids[0])), tallyOfRiders);
}

function roster(call: Call): Roster {
  const { id, school } = managedBus(call);
  const reading = readingOf(call.state, school);
  const lately = correctedLately(reading).filter(({ busId }) => busId === id);
  return rosterOf(reading, id, lately);
}

function findChildren(call: Call): FoundChildren {
  const { schools } = transporterSession(call).user;
  const matches = nameSearch(valid(childSearchSchema, call.input).q);
  const found = schools
    .map((school) => readingOf(call.state, school))
    .flatMap((reading) =>
      reading.facts.children
        .filter(({ name }) => matches(name))
        .flatMap((child) => foundChildOf(reading, child) ?? []),
    )
    .sort((a, b) => searchKey(a.name).localeCompare(searchKey(b.name)));
  const children = found.slice(0, MOST_CHILDREN_FOUND);
  return { children, more: found.length > children.length };
}

export const fleetRoutes = {
  buses: ['GET /schools/:id/buses', buses],
  roster: ['GET /buses/:id/roster', roster],
  findChildren: ['POST /children/search', findChildren],
  findChildrenByAddress: ['GET /children', findChildren],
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
