import { randomUUID } from 'node:crypto';
import type { Access } from '../../src/common/access/endpoint';
import { member, PASSWORD } from '../accounts/support';
import { runTrip } from '../fleet/support';
import { OFFICE_KEY, type TestApi } from '../support';
import type { RawRequest, Route } from './routes';

export const CHILD = 'Zuleikha Quill';

/** A school with a trip under way, and the people who belong to it. */
export async function makeWorld(api: TestApi) {
  const user = await member(api);
  const bus = await api.seed.bus(user.school.id, [CHILD]);
  const trip = await runTrip(api, bus.id, 'to_school');
  const { qr } = await api.seed.driverCode(bus.id);
  const guestId = await trip.guest('Noor Aziz');
  const spareBus = await api.seed.bus(user.school.id, 0);
  const planId = randomUUID();
  const plan = { id: planId, reason: 'absent', from: '2026-12-01' };
  await api
    .post(`/schools/${user.school.id}/children/${bus.students[0]!.id}/plans`, plan, user.token)
    .expect(200);
  const today = await api.get(`/schools/${user.school.id}/today`, user.token).expect(200);
  const clerk = await api.seed.staff([user.school.id]);
  return {
    user,
    clerk,
    school: user.school,
    bus,
    trip,
    guestId,
    flagId: today.body.flags[0].id as string,
    spareBus,
    planId,
    qr,
    invitation: await user.invite(),
  };
}

export type World = Awaited<ReturnType<typeof makeWorld>>;

/** Each route with a world that no earlier route can have changed. */
export async function* withWorlds(api: TestApi, routes: Route[]) {
  let world: World | undefined;
  for (const route of routes) {
    world ??= await makeWorld(api);
    yield { route, world };
    if (route.method !== 'GET') world = undefined;
  }
}

type Sample = [access: Access, input?: Record<string, unknown>];

/**
 * Who may call each route, and a well-formed body or query for it. This is written out, not read
 * from the server, so that a new route or a change of access has to be stated twice.
 */
export function samples(api: TestApi, world: World): Record<string, Sample> {
  const { email } = world.user;
  const schools = [world.school.code];
  const code = '123456';
  const at = api.clock.instant();
  const studentId = world.bus.students[0]!.id;
  const mark = { id: randomUUID(), type: 'mark', studentId, kind: 'boarded', at };
  const undo = { id: randomUUID(), type: 'undo', markId: mark.id, at };
  const driverName = 'Sam Reed';
  const explain = { id: randomUUID(), type: 'explain', studentId, explanation: 'absent', at };
  const guest = { id: randomUUID(), type: 'guest', name: 'Ola Berg', at, driverName };
  const start = { id: randomUUID(), at, listVersion: 1, driverName };
  const place = { name: 'Hill School', city: 'Leeds', timezone: 'Europe/London' };
  const bus = { bus: '7', route: 'Hill', capacity: 40, stop: 'Gate', stop_order: 1 };
  const rows = [{ student_id: 'A1', name: 'Asha Rao', class: '4B', ...bus, line: 2 }];
  const seat = { direction: 'to_school', bus: world.bus.number, stopName: 'Gate', stopOrder: 1 };
  const pupil = {
    ...{ studentId: 'N1', name: 'Noor Ali', classSection: '2A', metBy: 'any adult' },
    ...{ driverNote: 'Sits in front', medicalNote: 'Inhaler', guardianPhone: '0100' },
    rides: [{ ...seat, weekdays: ['mon'], firstDay: '2026-03-02', lastDay: '2099-01-01' }],
  };
  const coach = { routeName: 'Hill', capacity: 30, phone: '0101' };
  const message = { id: randomUUID(), text: 'The stop order is wrong.', category: 'Idea' };
  const march = { from: '2026-03-01', to: '2026-03-31' };
  const tripId = world.trip.id;
  const correction = { id: randomUUID(), note: 'Her father rang.' };
  const resolution = {
    flagId: world.flagId,
    finding: 'visitor',
    otherBusId: world.spareBus.id,
    dropped: true,
  };
  const reopening = { resolutionId: randomUUID(), tripId };
  const ride = { date: '2026-03-02', direction: 'to_school', tripId, riderId: studentId };
  const change = { was: 'not_marked', status: 'absent' };
  const match = { tripId, guestId: world.guestId, childId: studentId };
  const days = { from: '2026-11-02', to: '2026-11-06', days: ['tue'], direction: 'from_school' };
  const plan = { id: randomUUID(), ...days, onOverlap: 'new' };
  const pass = {
    studentId: world.bus.students[0]!.externalId,
    bus: world.spareBus.number,
    stop: 'Gate',
  };
  const move = {
    id: randomUUID(),
    date: ride.date,
    direction: 'to_school',
    toBusId: world.spareBus.id,
  };
  return {
    'GET /health': ['anyone'],
    'GET /openapi.json': ['anyone'],
    'GET /schools': ['anyone', { q: 'school' }],
    'POST /auth/sign-in': ['anyone', { email, password: PASSWORD }],
    'POST /auth/enrol': ['anyone', { qr: world.invitation }],
    'POST /auth/two-factor': ['anyone', { challenge: 'unknown', code, id: randomUUID() }],
    'POST /auth/refresh': ['anyone', { refreshToken: 'unknown' }],
    'POST /auth/sign-out': ['anyone', { refreshToken: 'unknown' }],
    'POST /auth/end-session': ['anyone', { endKey: 'unknown' }],
    'POST /driver/sessions': ['anyone', { qr: world.qr, deviceId: 'phone' }],

    'GET /account': ['account'],
    'POST /account/password': ['account', { current: PASSWORD, next: 'green bus 43' }],
    'GET /account/check-mail': ['transporter'],
    'POST /account/check-mail': ['transporter', { on: false }],
    'GET /schools/:schoolId/alerts': ['transporter'],
    'POST /account/password/keep': ['account'],
    'POST /account/two-factor': ['account'],
    'POST /account/two-factor/confirm': ['account', { code }],
    'POST /account/two-factor/disable': ['account', { password: PASSWORD, code }],
    'POST /children/search': ['transporter', { q: 'zuleikha' }],
    'GET /flag-counts': ['transporter'],
    'GET /schools/:schoolId/today': ['transporter'],
    'GET /schools/:schoolId/today/names': ['transporter', { group: 'onBus', offset: '0' }],
    'GET /schools/:schoolId/flags': [
      'transporter',
      { level: 'check', busId: world.bus.id, offset: '0' },
    ],
    'GET /schools/:schoolId/flags/:flagId': ['transporter'],
    'POST /schools/:schoolId/flags/:flagId/acknowledge': ['transporter'],
    'POST /schools/:schoolId/paperwork/close': ['transporter', { ...correction, openedBy: at }],
    'POST /schools/:schoolId/no-buses': ['transporter', { ...correction, date: ride.date }],
    'POST /buses/:busId/voidings': ['transporter', { ...correction, tripId }],
    'GET /schools/:schoolId/children/:childId/history': ['transporter'],
    'POST /buses/:busId/resolutions': ['transporter', { ...correction, ...resolution }],
    'POST /buses/:busId/reopenings': ['transporter', { ...correction, ...reopening }],
    'POST /buses/:busId/corrections': ['transporter', { ...correction, ...ride, ...change }],
    'POST /buses/:busId/guest-matches': ['transporter', { ...correction, ...match }],
    'GET /schools/:schoolId/children/:childId/plans': ['transporter'],
    'POST /schools/:schoolId/children/:childId/plans': [
      'transporter',
      { ...plan, reason: 'staying' },
    ],
    'DELETE /schools/:schoolId/plans/:planId': ['transporter'],
    'GET /schools/:schoolId/gate-list': ['transporter'],
    'GET /buses/:busId/moves': ['transporter'],
    'POST /buses/:busId/moves': ['transporter', { ...move, childIds: [studentId] }],
    'GET /schools/:schoolId/buses': ['transporter'],
    'GET /buses/:busId/roster': ['transporter'],
    'GET /buses/:busId/driver-code': ['transporter'],
    'POST /buses/:busId/driver-code': ['transporter'],
    'POST /buses/:busId/driver-code/regenerate': ['transporter'],

    'GET /buses/:busId/board': ['driver', { since: '1' }],
    'POST /buses/:busId/trips': ['driver', { direction: 'to_school', ...start }],
    'POST /buses/:busId/trips/:tripId/actions': [
      'driver',
      { actions: [mark, undo, explain, guest] },
    ],
    'POST /buses/:busId/trips/:tripId/end': ['driver', { busChecked: true, at, driverName }],
    'POST /buses/:busId/trips/:tripId/cancel': ['driver', { at }],
    'POST /buses/:busId/trips/:tripId/resume': ['driver', { at }],
    'POST /buses/:busId/trips/:tripId/switch': ['driver', { direction: 'from_school', at }],
    'POST /buses/:busId/trips/:tripId/still-driving': ['driver', { at }],
    'POST /buses/:busId/help': ['driver', { id: randomUUID(), at, driverPhone: '0113 496 0000' }],
    'DELETE /driver/session': ['driver'],

    'POST /feedback': ['either', { ...message, schoolId: world.school.id }],

    'GET /office/feedback': ['office', { school: world.school.code, limit: '10' }],
    'GET /office/schools': ['office'],
    'POST /office/schools': ['office', { code: randomUUID().slice(0, 8), ...place }],
    'GET /office/schools/:code': ['office'],
    'POST /office/schools/:code/driver-codes': ['office'],
    'POST /office/schools/:code/erase': [
      'office',
      { studentId: world.bus.students[0]!.externalId, confirm: true },
    ],
    'GET /office/status': ['office'],
    'GET /office/schools/:code/alerts': ['office'],
    'POST /office/schools/:code/alert-test': ['office'],
    'POST /office/schools/:code/mentions': ['office', { name: 'Zuleikha', clear: ['0a1b2c3d'] }],
    'POST /office/schools/:code/purge': ['office', { before: '2026-01-05', confirm: true }],
    'GET /office/schools/:code/plans': ['office', { studentId: pass.studentId }],
    'POST /office/schools/:code/plans': ['office', { ...plan, ...pass }],
    'DELETE /office/schools/:code/plans/:planId': ['office'],
    'PATCH /office/schools/:code': ['office', place],
    'GET /office/schools/:code/roster': ['office'],
    'GET /office/schools/:code/roster/setup': ['office'],
    'GET /office/schools/:code/children': ['office', { q: 'zuleikha', offset: '0' }],
    'GET /office/schools/:code/children/:studentId': ['office'],
    'POST /office/schools/:code/children': ['office', { ...pupil, allowRenames: true }],
    'PUT /office/schools/:code/children/:studentId': ['office', { ...pupil, revision: 'old' }],
    'POST /office/schools/:code/children/:studentId/remove': ['office', { revision: 'old' }],
    'GET /office/schools/:code/buses': ['office'],
    'POST /office/schools/:code/buses': ['office', { ...coach, number: '90' }],
    'PATCH /office/schools/:code/buses/:number': ['office', { ...coach, revision: 'old' }],
    'PUT /office/schools/:code/roster': ['office', { rows, dryRun: false, allowRemovals: true }],
    'GET /office/schools/:code/register': ['office', { from: '2026-03-01', to: '2026-03-31' }],
    'GET /office/schools/:code/register/csv': ['office', march],
    'GET /office/schools/:code/reports/riders': ['office', march],
    'GET /office/schools/:code/reports/bus-checks': ['office', march],
    'GET /office/schools/:code/reports/flags': ['office', { ...march, format: 'csv' }],
    'GET /office/schools/:code/paper-lists': ['office', { number: world.bus.number }],
    'GET /office/schools/:code/progress': ['office'],
    'GET /office/schools/:code/today': ['office'],
    'GET /office/log': ['office', { school: world.school.code, before: randomUUID() }],
    'GET /office/staff': ['office', { school: world.school.code }],
    'GET /office/staff/me': ['office'],
    'POST /office/staff/invite': ['office', { email: world.clerk.email, schools }],
    'POST /office/staff/remove': ['office', { email: world.clerk.email, schools }],
    'POST /office/staff/unlock': ['office', { email: world.clerk.email }],
    'POST /office/staff/reset-two-factor': ['office', { email: world.clerk.email }],
    'GET /office/transporters': ['office', { school: world.school.code }],
    'POST /office/transporters/invite': ['office', { email, schools }],
    'POST /office/transporters/unlink': ['office', { email, schools, regenerate: true }],
    'POST /office/transporters/disable': ['office', { email, regenerate: true }],
    'POST /office/transporters/unlock': ['office', { email }],
    'POST /office/transporters/reset-two-factor': ['office', { email }],
  };
}

/** The route's sample, from someone who may send it. */
export function rightfulRequest(api: TestApi, world: World, { name, method, path }: Route) {
  const [access, input] = samples(api, world)[name]!;
  const { user, school, bus, trip } = world;
  const tokens = {
    account: user.token,
    transporter: user.token,
    either: user.token,
    driver: trip.token,
  };
  const request: RawRequest = {
    method,
    path,
    params: {
      schoolId: school.id,
      code: school.code,
      number: bus.number,
      studentId: bus.students[0]!.externalId,
      busId: bus.id,
      tripId: trip.id,
      planId: world.planId,
      flagId: world.flagId,
      childId: bus.students[0]!.id,
    },
    token: { ...tokens, office: OFFICE_KEY, anyone: undefined }[access],
    ...(method === 'GET'
      ? { query: input as Record<string, string> }
      : { body: JSON.stringify(input) }),
  };
  return request;
}
