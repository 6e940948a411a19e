import {
  busListOf,
  correctionsShown,
  flagView,
  foundChildren,
  nameSearch,
  rosterOf,
  searchKey,
  toInstant,
  writeQr,
} from '@school-transport/rules';
import {
  childSearchSchema,
  FLAGS_PER_PAGE,
  MOST_CHILDREN_FOUND,
  type BusOverview,
  type DriverCode,
  type FoundChildren,
  type Roster,
} from '@school-transport/types';
import { linkedSchool, managedBus, transporterSession, type Call, type Route } from '../access';
import { evaluate } from '../evaluator';
import { refuse, valid } from '../refusal';
import { busFacts } from '../school-facts';
import type { FakeBus, FakeState } from '../state';

export function replaceCode(state: FakeState, bus: FakeBus): DriverCode {
  const qr = writeQr({ t: 'driver', b: bus.id, k: state.newId() });
  return (bus.code = { qr, issuedAt: toInstant(state.now()) });
}

export function ensureCode(state: FakeState, bus: FakeBus): DriverCode {
  return bus.code ?? replaceCode(state, bus);
}

function buses(call: Call): BusOverview[] {
  const { fleet, excerpt } = evaluate(call.state, linkedSchool(call, call.ids[0]));
  return busListOf(
    fleet,
    excerpt.trips.filter(({ state, date }) => state === 'in_progress' && date !== excerpt.today),
  );
}

function roster(call: Call): Roster {
  const bus = managedBus(call);
  const { fleet, excerpt, corrections } = evaluate(call.state, bus.school);
  const { today } = excerpt;
  const trips = excerpt.trips.filter(
    (it) => it.busId === bus.id && (it.date === today || it.state === 'in_progress'),
  );
  const lines = excerpt.lines.filter(
    (it) => it.busId === bus.id && (it.date === today || trips.some(({ id }) => id === it.tripId)),
  );
  const open = excerpt.open.filter(({ busId }) => busId === bus.id);
  return rosterOf(
    fleet,
    busFacts(bus),
    { ...excerpt, trips, lines },
    {
      open,
      flags: open.slice(0, FLAGS_PER_PAGE).map((flag) => flagView(flag, excerpt)),
      corrections: correctionsShown(corrections.filter(({ busId }) => busId === bus.id)),
    },
  );
}

function findChildren(call: Call): FoundChildren {
  const { schools } = transporterSession(call).user;
  const matches = nameSearch(valid(childSearchSchema, call.input).q);
  const found = schools
    .map((school) => evaluate(call.state, school))
    .flatMap(({ fleet, excerpt }) =>
      foundChildren(
        fleet,
        excerpt,
        [...excerpt.children.values()].filter(({ name }) => matches(name)),
      ),
    )
    .sort((a, b) => searchKey(a.name).localeCompare(searchKey(b.name)));
  const children = found.slice(0, MOST_CHILDREN_FOUND);
  return { children, more: found.length > children.length };
}

export const fleetRoutes = {
  buses: ['GET /schools/:id/buses', buses],
  roster: ['GET /buses/:id/roster', roster],
  findChildren: ['POST /children/search', findChildren],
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
