import {
  applyResolution,
  correctRide,
  matchGuest,
  noAmendment,
  noBusesLine,
  notFollowedUp,
  reopenResolution,
  toInstant,
  voidTrip,
  type Author,
  type CorrectionRule,
  type CorrectionRuling,
} from '@school-transport/rules';
import {
  closePaperworkSchema,
  correctRideSchema,
  matchGuestSchema,
  noBusesSchema,
  reopeningSchema,
  resolutionSchema,
  voidTripSchema,
  type ClosedWhy,
} from '@school-transport/types';
import { uniq } from 'es-toolkit';
import { linkedSchool, managedBus, transporterSession, type Call, type Route } from '../access';
import { amend, takeBackExplanations } from '../amendments';
import { evaluate, type Evaluation } from '../evaluator';
import { refuse, valid } from '../refusal';
import type { FakeBus, FakeSchool } from '../state';

interface Request {
  id: string;
  note?: string;
}

type Decide = (evaluation: Evaluation, author: Author) => CorrectionRuling;

function store(call: Call, school: FakeSchool, { id, note }: Request, decide: Decide): void {
  const { state } = call;
  const evaluation = evaluate(state, school);
  if (evaluation.excerpt.lines.some((line) => line.id === id)) return;
  const by = transporterSession(call).user.email;
  const ruling = decide(evaluation, { id, note, by, now: state.now(), newId: () => state.newId() });
  if ('refused' in ruling) return refuse(ruling.refused);
  const { lines } = ruling;
  state.corrections.push(...lines);
  const buses = uniq(lines.map(({ busId }) => state.buses.get(busId) as FakeBus));
  for (const bus of buses) bus.version++;
  const stored = buses.flatMap(({ trips }) => trips).find(({ trip }) => trip.id === ruling.tripId);
  if (stored) amend(stored, ruling);
  if (stored && ruling.voidedAt) takeBackExplanations(state, stored);
}

function close({ state }: Call, ids: string[], { now, by }: Author, why: ClosedWhy): void {
  for (const flag of state.flags)
    if (ids.includes(flag.id)) flag.closed = { at: toInstant(now), by, why };
}

function resolve(call: Call): void {
  const bus = managedBus(call);
  const request = valid(resolutionSchema, call.input);
  store(call, bus.school, request, ({ excerpt }, author) => {
    const flag = excerpt.open.find(({ id, busId }) => id === request.flagId && busId === bus.id);
    if (!flag) return { refused: 'flag_changed' };
    const ruling = applyResolution(excerpt, flag, request, author);
    if (!('refused' in ruling)) close(call, [flag.id], author, request.finding);
    return ruling;
  });
}

function onBus<Asked extends Request>(
  schema: Parameters<typeof valid<Asked>>[0],
  rule: CorrectionRule<Asked>,
): Route[1] {
  return (call) => {
    const { id, number, school } = managedBus(call);
    const request = valid(schema, call.input);
    store(call, school, request, ({ excerpt, fleet }, author) => {
      const trips = excerpt.trips.filter(({ busId }) => busId === id);
      const lines = excerpt.lines.filter(({ busId }) => busId === id);
      const bus = { busId: id, busNumber: number };
      return rule({ ...excerpt, trips, lines, bus, day: fleet.days[0] }, request, author);
    });
  };
}

function closePaperwork(call: Call): void {
  const school = linkedSchool(call, call.ids[0]);
  const request = valid(closePaperworkSchema, call.input);
  store(call, school, request, ({ excerpt: { open, children, trips } }, author) => {
    const flags = open.filter(
      ({ level, openedAt }) => level === 'paperwork' && openedAt <= request.openedBy,
    );
    close(
      call,
      flags.map(({ id }) => id),
      author,
      'not_followed_up',
    );
    const riders = trips.flatMap((trip) => trip.riders);
    const lines = flags.map((flag) => {
      const child =
        children.get(flag.childId ?? '') ?? riders.find(({ id }) => id === flag.riderId);
      return notFollowedUp(flag, child?.name ?? null, author);
    });
    return { ...noAmendment(null), lines };
  });
}

function noBuses(call: Call): void {
  const school = linkedSchool(call, call.ids[0]);
  const request = valid(noBusesSchema, call.input);
  store(call, school, request, ({ fleet }, author) => {
    const line = noBusesLine(fleet.days[0], request.date, author) ?? refuse('flag_changed');
    return { ...noAmendment(null), lines: [line] };
  });
}

export const correctionRoutes = {
  addResolution: ['POST /buses/:id/resolutions', resolve],
  addReopening: ['POST /buses/:id/reopenings', onBus(reopeningSchema, reopenResolution)],
  correctRide: ['POST /buses/:id/corrections', onBus(correctRideSchema, correctRide)],
  matchGuest: ['POST /buses/:id/guest-matches', onBus(matchGuestSchema, matchGuest)],
  voidTrip: ['POST /buses/:id/voidings', onBus(voidTripSchema, voidTrip)],
  closePaperwork: ['POST /schools/:id/paperwork/close', closePaperwork],
  noBuses: ['POST /schools/:id/no-buses', noBuses],
} satisfies Record<string, Route>;
