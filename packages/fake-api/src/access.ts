import { refuse } from './refusal';
import type {
  DriverSession,
  FakeBus,
  FakeSchool,
  FakeState,
  Session,
  TransporterSession,
} from './state';

/** One request, as a route sees it. */
export interface Call {
  state: FakeState;
  token: string | undefined;
  /** The ids in the path, in order. */
  ids: string[];
  /** The body, or the query of a GET. */
  input: unknown;
}

/** A method and path, and what answers it. No answer is a 204. */
export type Route = readonly [signature: string, answer: (call: Call) => unknown];

export function anySession({ state, token = '' }: Call): Session {
  const bearer = state.bearers.get(token);
  if (!bearer || state.now() >= bearer.expiresAt) return refuse('no_session');
  const { session } = bearer;
  if (session.role === 'transporter') {
    if (!state.signedIn.has(session.refreshToken)) refuse('no_session');
    const { enrolments } = state;
    if (enrolments.get(session.user)?.session === session) enrolments.delete(session.user);
    return session;
  }
  if (session.code !== session.bus.code) refuse('access_revoked');
  return session.closed ? refuse('no_session') : session;
}

export function transporterSession(call: Call): TransporterSession {
  const session = anySession(call);
  return session.role === 'transporter' ? session : refuse('wrong_role');
}

export function driverSession(call: Call): DriverSession {
  const session = anySession(call);
  return session.role === 'driver' ? session : refuse('wrong_role');
}

/** The driver's session, if the path names its own bus. */
export function driverOfBus(call: Call): DriverSession {
  const session = driverSession(call);
  if (call.ids[0] !== session.bus.id) refuse('other_bus');
  return session;
}

export function linkedSchool(call: Call, schoolId: string | undefined): FakeSchool {
  const { schools } = transporterSession(call).user;
  return schools.find((school) => school.id === schoolId) ?? refuse('other_school');
}

export function managedBus(call: Call): FakeBus {
  const { schools } = transporterSession(call).user;
  const bus = call.state.buses.get(call.ids[0] ?? '');
  return bus && schools.includes(bus.school) ? bus : refuse('other_bus');
}
