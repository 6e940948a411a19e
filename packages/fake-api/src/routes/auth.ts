import {
  ACCESS_TOKEN_LIFE_MS,
  admitGuess,
  CHALLENGE_LIFE_MS,
  readQr,
  writeQr,
} from '@school-transport/rules';
import {
  challengeAnswerSchema,
  credentialsSchema,
  enrolmentSchema,
  refreshRequestSchema,
  type ErrorCode,
  type SignInReply,
  type TokenPair,
} from '@school-transport/types';
import type { Call, Route } from '../access';
import { refuse, valid } from '../refusal';
import type { FakeState, FakeTransporter, TransporterSession } from '../state';

/** Checks a password or a code under the lock. Only a wrong one counts toward it. */
export function guess(
  state: FakeState,
  email: string,
  isRight: () => boolean,
  whenWrong: ErrorCode,
): void {
  const counted = admitGuess(state.failures.get(email) ?? [], state.now());
  if (!counted) refuse('account_locked');
  if (isRight()) return;
  state.failures.set(email, counted);
  refuse(whenWrong);
}

export function spendCode(state: FakeState, user: FakeTransporter, code: string): void {
  guess(state, user.email, () => user.codes.delete(code), 'wrong_code');
}

export function newSession(
  state: FakeState,
  user: FakeTransporter,
  canSetPassword: boolean,
): TransporterSession {
  return { role: 'transporter', user, canSetPassword, refreshToken: `refresh-${state.newId()}` };
}

export function issueTokens(state: FakeState, session: TransporterSession): TokenPair {
  const accessToken = `access-${state.newId()}`;
  state.signedIn.set(session.refreshToken, session);
  state.bearers.set(accessToken, { session, expiresAt: state.now() + ACCESS_TOKEN_LIFE_MS });
  return { accessToken, refreshToken: session.refreshToken };
}

function admit(state: FakeState, session: TransporterSession): TokenPair {
  state.failures.delete(session.user.email);
  return issueTokens(state, session);
}

function afterFirstFactor(state: FakeState, session: TransporterSession): SignInReply {
  if (session.user.twoFactor !== 'on') return admit(state, session);
  const challenge = `challenge-${state.newId()}`;
  state.challenges.set(challenge, { session, expiresAt: state.now() + CHALLENGE_LIFE_MS });
  return { challenge };
}

function signIn({ state, input }: Call): SignInReply {
  const { email, password } = valid(credentialsSchema, input);
  const user = state.transporters.get(email);
  guess(state, email, () => user?.password === password, 'wrong_credentials');
  return afterFirstFactor(state, newSession(state, user ?? refuse('wrong_credentials'), false));
}

function enrol({ state, input }: Call): SignInReply {
  const payload = readQr(valid(enrolmentSchema, input).qr);
  if (payload?.t !== 'enrol') return refuse('not_an_enrolment_code');
  const qr = writeQr(payload);
  const enrolment = state.enrolments.get(qr);
  if (!enrolment || state.now() >= enrolment.expiresAt) return refuse('enrolment_invalid');
  state.enrolments.delete(qr);
  return afterFirstFactor(state, newSession(state, enrolment.user, true));
}

function answerChallenge({ state, input }: Call): TokenPair {
  const { challenge, code } = valid(challengeAnswerSchema, input);
  const pending = state.challenges.get(challenge);
  if (!pending || state.now() >= pending.expiresAt) return refuse('challenge_expired');
  spendCode(state, pending.session.user, code);
  state.challenges.delete(challenge);
  return admit(state, pending.session);
}

function refresh({ state, input }: Call): TokenPair {
  const session = state.signedIn.get(valid(refreshRequestSchema, input).refreshToken);
  return issueTokens(state, session ?? refuse('no_session'));
}

function signOut({ state, input }: Call): void {
  state.signedIn.delete(valid(refreshRequestSchema, input).refreshToken);
}

export const authRoutes = {
  signIn: ['POST /auth/sign-in', signIn],
  enrol: ['POST /auth/enrol', enrol],
  answerChallenge: ['POST /auth/two-factor', answerChallenge],
  refresh: ['POST /auth/refresh', refresh],
  signOut: ['POST /auth/sign-out', signOut],
} satisfies Record<string, Route>;
