import { passwordFault } from '@school-transport/rules';
import {
  CODE_OF_OTHER_KEY,
  passwordChangeSchema,
  twoFactorConfirmSchema,
  twoFactorDisableSchema,
  type Account,
  type PasswordChange,
  type TwoFactorSetup,
} from '@school-transport/types';
import { transporterSession, type Call, type Route } from '../access';
import { guess, proveCode, spendCode } from '../guesses';
import { refuse, valid } from '../refusal';
import type { FakeState, FakeTransporter, TransporterSession } from '../state';
import { schoolView } from '../views';

/** Never used to work a code out: valid codes come from `seed.oneTimeCode`. */
const SHOWN_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

function account(call: Call): Account {
  const { user, canSetPassword } = transporterSession(call);
  const schools = user.schools.map(schoolView).sort((a, b) => a.name.localeCompare(b.name));
  const twoFactorEnabled = user.twoFactor === 'on';
  const { id, email, password } = user;
  return { id, email, twoFactorEnabled, schools, canSetPassword, needsPassword: password === null };
}

/** Refuses a change that lacks the current password, unless it needs none or is a repeat. */
function checkCurrentPassword(
  state: FakeState,
  { user, canSetPassword, lastPasswordChange: last }: TransporterSession,
  { current, next }: PasswordChange,
): 'allowed' | 'already made' {
  if (canSetPassword) return 'allowed';
  if (current === undefined && !last) {
    return refuse('wrong_password', 'Enter your current password.');
  }
  const repeat = last?.next === next && last.current === current;
  guess(state, user.email, () => repeat || current === user.password, 'wrong_password');
  return repeat ? 'already made' : 'allowed';
}

function changePassword(call: Call): void {
  const { state } = call;
  const session = transporterSession(call);
  const { user } = session;
  const change = valid(passwordChangeSchema, call.input);
  const fault = passwordFault(change.next, change.current);
  if (fault) refuse(fault);
  if (checkCurrentPassword(state, session, change) === 'already made') return;
  if (change.next === user.password) refuse('same_password');
  user.password = change.next;
  if (user.twoFactor === 'unconfirmed') user.twoFactor = 'off';
  session.canSetPassword = false;
  session.lastPasswordChange = change;
  for (const other of state.signedIn.values()) {
    if (other.user === user && other !== session) state.signedIn.delete(other.refreshToken);
  }
  for (const [challenge, pending] of state.challenges) {
    if (pending.session.user === user) state.challenges.delete(challenge);
  }
}

function keepPassword(call: Call): void {
  const session = transporterSession(call);
  if (session.user.password === null) refuse('password_needed');
  session.canSetPassword = false;
}

function checkCanTurnOn({ twoFactor, password }: FakeTransporter): void {
  if (twoFactor === 'on') refuse('two_factor_already_on');
  if (password === null) refuse('password_needed');
}

function setUpTwoFactor(call: Call): TwoFactorSetup {
  const { user } = transporterSession(call);
  checkCanTurnOn(user);
  user.twoFactor = 'unconfirmed';
  const uri = `otpauth://totp/${encodeURIComponent(user.email)}?secret=${SHOWN_SECRET}`;
  return { secret: SHOWN_SECRET, uri };
}

function confirmTwoFactor(call: Call): void {
  const { user } = transporterSession(call);
  const { code } = valid(twoFactorConfirmSchema, call.input);
  checkCanTurnOn(user);
  if (user.twoFactor === 'off') refuse('two_factor_not_set_up');
  if (!user.codes.has(code)) return refuse('wrong_code', CODE_OF_OTHER_KEY);
  spendCode(user, code);
  user.twoFactor = 'on';
}

function disableTwoFactor(call: Call): void {
  const { user } = transporterSession(call);
  const { password, code } = valid(twoFactorDisableSchema, call.input);
  if (user.twoFactor !== 'on') refuse('two_factor_not_set_up');
  guess(call.state, user.email, () => password === user.password, 'wrong_password');
  proveCode(call.state, user, code);
  user.twoFactor = 'off';
}

export const accountRoutes = {
  account: ['GET /account', account],
  changePassword: ['POST /account/password', changePassword],
  keepPassword: ['POST /account/password/keep', keepPassword],
  setUpTwoFactor: ['POST /account/two-factor', setUpTwoFactor],
  confirmTwoFactor: ['POST /account/two-factor/confirm', confirmTwoFactor],
  disableTwoFactor: ['POST /account/two-factor/disable', disableTwoFactor],
} satisfies Record<string, Route>;
