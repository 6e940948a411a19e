import {
  correctRide,
  flagCountOf,
  historyOf,
  matchGuest,
  namesOf,
  applyResolution,
  reopenResolution,
  todayOf,
  type CorrectionRule,
  type Reading,
} from '@school-transport/rules';
import {
  correctRideSchema,
  groupQuerySchema,
  matchGuestSchema,
  reopeningSchema,
  resolutionSchema,
  type ChildHistory,
  type FlagCounts,
  type GroupNames,
  type Today,
} from '@school-transport/types';
import { linkedSchool, managedBus, transporterSession, type Call, type Route } from '../access';
import { amend } from '../amendments';
import { refuse, valid } from '../refusal';
import { correctedLately, readingOf } from '../school-facts';

function namedSchool(call: Call): Reading {
  return readingOf(call.state, linkedSchool(call, call.ids[0]));
}

function today(call: Call): Today {
  const reading = namedSchool(call);
  return todayOf(reading, correctedLately(reading));
}

function names(call: Call): GroupNames {
  return { children: namesOf(namedSchool(call), valid(groupQuerySchema, call.input).group) };
}

function history(call: Call): ChildHistory {
  const reading = namedSchool(call);
  const offset = (): number => reading.facts.school.utcOffsetMinutes;
  return historyOf(reading, call.ids[1] ?? '', offset) ?? refuse('unknown_child');
}

function flagCounts(call: Call): FlagCounts {
  const { schools } = transporterSession(call).user;
  return schools.map((school) => flagCountOf(readingOf(call.state, school)));
}

function correcting<Request extends { id: string; note?: string }>(
  schema: Parameters<typeof valid<Request>>[0],
  rule: CorrectionRule<Request>,
): Route[1] {
  return (call) => {
    const { state } = call;
    const bus = managedBus(call);
    const request = valid(schema, call.input);
    const reading = readingOf(state, bus.school);
    const { id, note } = request;
    if (reading.facts.corrections.some((line) => line.id === id)) return;
    const by = transporterSession(call).user.email;
    const author = { id, note, by, now: state.now(), newId: () => state.newId() };
    const ruling = rule(reading, bus.id, request, author);
    if ('refused' in ruling) return refuse(ruling.refused);
    state.corrections.push(...ruling.lines);
    const stored = bus.trips.find(({ trip }) => trip.id === ruling.tripId);
    if (stored) amend(stored, ruling);
    bus.version++;
  };
}

export const todayRoutes = {
  today: ['GET /schools/:id/today', today],
  groupNames: ['GET /schools/:id/today/names', names],
  history: ['GET /schools/:id/children/:id/history', history],
  flagCounts: ['GET /flag-counts', flagCounts],
  addResolution: ['POST /buses/:id/resolutions', correcting(resolutionSchema, applyResolution)],
  addReopening: ['POST /buses/:id/reopenings', correcting(reopeningSchema, reopenResolution)],
  correctRide: ['POST /buses/:id/corrections', correcting(correctRideSchema, correctRide)],
  matchGuest: ['POST /buses/:id/guest-matches', correcting(matchGuestSchema, matchGuest)],
} satisfies Record<string, Route>;
