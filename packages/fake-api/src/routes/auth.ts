import { ACCESS_TOKEN_LIFE_MS, CHALLENGE_LIFE_MS, readQr, writeQr } from '@school-transport/rules';
import {
  challengeAnswerSchema,
  credentialsSchema,
  endRequestSchema,
  enrolmentSchema,
  refreshRequestSchema,
  type SignInReply,
  type TokenPair,
} from '@school-transport/types';
import type { Call, Route } from '../access';
import { guess, proveCode } from '../guesses';
import { refuse, valid } from '../refusal';
import type {
  FakeChallenge,
  FakeEnrolment,
  FakeState,
  FakeTransporter,
  TransporterSession,
} from '../state';

export function newSession(
  state: FakeState,
  user: FakeTransporter,
  canSetPassword: boolean,
): TransporterSession {
  return { role: 'transporter', user, canSetPassword, refreshToken: `refresh-${state.newId()}` };
}

export function issueTokens(state: FakeState, session: TransporterSession): TokenPair {
  const accessToken = `access-${state.newId()}`;
  const { refreshToken } = session;
  state.signedIn.set(refreshToken, session);
  state.bearers.set(accessToken, { session, expiresAt: state.now() + ACCESS_TOKEN_LIFE_MS });
  const endKey = state.newEndKey(() => state.signedIn.delete(refreshToken));
  return { accessToken, refreshToken, endKey };
}

/** Makes this the one session that the user's QR opens, ending an earlier one that was never used. */
export function passEnrolment(
  state: FakeState,
  user: FakeTransporter,
  session: TransporterSession | undefined,
): void {
  const enrolment = state.enrolments.get(user);
  if (enrolment?.session) state.signedIn.delete(enrolment.session.refreshToken);
  if (enrolment) enrolment.session = session;
}

function admit(state: FakeState, session: TransporterSession): TokenPair {
  state.failures.delete(session.user.email);
  if (session.canSetPassword) passEnrolment(state, session.user, session);
  return issueTokens(state, session);
}

function afterFirstFactor(
  state: FakeState,
  user: FakeTransporter,
  enrolment?: FakeEnrolment,
): SignInReply {
  const session = newSession(state, user, enrolment !== undefined);
  if (user.twoFactor !== 'on') return admit(state, session);
  const challenge = `challenge-${state.newId()}`;
  const expiresAt = state.now() + CHALLENGE_LIFE_MS;
  state.challenges.set(challenge, { session, expiresAt, enrolment });
  return { challenge };
}

function signIn({ state, input }: Call): SignInReply {
  const { email, password } = valid(credentialsSchema, input);
  const user = state.transporters.get(email);
  guess(state, email, () => user?.password === password, 'wrong_credentials');
  return afterFirstFactor(state, user ?? refuse('wrong_credentials'));
}

function enrol({ state, input }: Call): SignInReply {
  const payload = readQr(valid(enrolmentSchema, input).qr);
  if (payload?.t !== 'enrol') return refuse('not_an_enrolment_code');
  const enrolment = [...state.enrolments.values()].find(({ qr }) => qr === writeQr(payload));
  if (!enrolment || state.now() >= enrolment.expiresAt) return refuse('enrolment_invalid');
  if (!enrolment.scanned) state.failures.delete(enrolment.user.email);
  enrolment.scanned = true;
  return afterFirstFactor(state, enrolment.user, enrolment);
}

function isValid(state: FakeState, { session, expiresAt, enrolment }: FakeChallenge): boolean {
  return (
    state.now() < expiresAt && (!enrolment || state.enrolments.get(session.user) === enrolment)
  );
}

function answerChallenge({ state, input }: Call): TokenPair {
  const { challenge, code, id } = valid(challengeAnswerSchema, input);
  const earlier = state.answered.get(`${id} ${challenge}`);
  if (earlier && isValid(state, earlier) && state.signedIn.has(earlier.session.refreshToken)) {
    return issueTokens(state, earlier.session);
  }
  const pending = state.challenges.get(challenge);
  if (!pending || !isValid(state, pending)) return refuse('challenge_expired');
  const { session } = pending;
  proveCode(state, session.user, code);
  state.challenges.delete(challenge);
  const expiresAt = state.now() + CHALLENGE_LIFE_MS;
  if (id) state.answered.set(`${id} ${challenge}`, { session, expiresAt });
  return admit(state, session);
}

function refresh({ state, input }: Call): TokenPair {
  const session = state.signedIn.get(valid(refreshRequestSchema, input).refreshToken);
  return issueTokens(state, session ?? refuse('no_session'));
}

function signOut({ state, input }: Call): void {
  state.signedIn.delete(valid(refreshRequestSchema, input).refreshToken);
}

function endSession({ state, input }: Call): void {
  const { endKey, held } = valid(endRequestSchema, input);
  state.endKeys.get(endKey)?.(held);
}

export const authRoutes = {
  signIn: ['POST /auth/sign-in', signIn],
  enrol: ['POST /auth/enrol', enrol],
  answerChallenge: ['POST /auth/two-factor', answerChallenge],
  refresh: ['POST /auth/refresh', refresh],
  signOut: ['POST /auth/sign-out', signOut],
  endSession: ['POST /auth/end-session', endSession],
} satisfies Record<string, Route>;
