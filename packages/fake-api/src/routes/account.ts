import { passwordFault } from '@school-transport/rules';
import {
  passwordChangeSchema,
  twoFactorConfirmSchema,
  twoFactorDisableSchema,
  type Account,
  type TwoFactorSetup,
} from '@school-transport/types';
import { transporterSession, type Call, type Route } from '../access';
import { Refusal, refuse, valid } from '../refusal';
import type { FakeState, FakeTransporter } from '../state';
import { schoolView } from '../views';
import { guess, spendCode } from './auth';

/** Never used to work a code out: valid codes come from `seed.oneTimeCode`. */
const SHOWN_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

function account(call: Call): Account {
  const { user, canSetPassword } = transporterSession(call);
  const schools = user.schools.map(schoolView).sort((a, b) => a.name.localeCompare(b.name));
  const twoFactorEnabled = user.twoFactor === 'on';
  return { id: user.id, email: user.email, twoFactorEnabled, schools, canSetPassword };
}

function provePassword(state: FakeState, user: FakeTransporter, typed: string | undefined): void {
  if (typed === undefined) throw new Refusal('wrong_password', 'Enter your current password.');
  guess(state, user.email, () => typed === user.password, 'wrong_password');
}

function changePassword(call: Call): void {
  const { state } = call;
  const session = transporterSession(call);
  const { user } = session;
  const { current, next } = valid(passwordChangeSchema, call.input);
  const fault = passwordFault(next, current);
  if (fault) refuse(fault);
  if (!session.canSetPassword) provePassword(state, user, current);
  if (next === user.password) refuse('same_password');
  user.password = next;
  session.canSetPassword = false;
  for (const other of state.signedIn.values()) {
    if (other.user === user && other !== session) state.signedIn.delete(other.refreshToken);
  }
  for (const [challenge, pending] of state.challenges) {
    if (pending.session.user === user) state.challenges.delete(challenge);
  }
}

function setUpTwoFactor(call: Call): TwoFactorSetup {
  const { user } = transporterSession(call);
  if (user.twoFactor === 'on') refuse('two_factor_already_on');
  user.twoFactor = 'unconfirmed';
  const uri = `otpauth://totp/${encodeURIComponent(user.email)}?secret=${SHOWN_SECRET}`;
  return { secret: SHOWN_SECRET, uri };
}

function confirmTwoFactor(call: Call): void {
  const { user } = transporterSession(call);
  const { code } = valid(twoFactorConfirmSchema, call.input);
  if (user.twoFactor === 'on') refuse('two_factor_already_on');
  if (user.twoFactor === 'off') refuse('two_factor_not_set_up');
  spendCode(call.state, user, code);
  user.twoFactor = 'on';
}

function disableTwoFactor(call: Call): void {
  const { user } = transporterSession(call);
  const { password, code } = valid(twoFactorDisableSchema, call.input);
  if (user.twoFactor !== 'on') refuse('two_factor_not_set_up');
  provePassword(call.state, user, password);
  spendCode(call.state, user, code);
  user.twoFactor = 'off';
}

export const accountRoutes = {
  account: ['GET /account', account],
  changePassword: ['POST /account/password', changePassword],
  setUpTwoFactor: ['POST /account/two-factor', setUpTwoFactor],
  confirmTwoFactor: ['POST /account/two-factor/confirm', confirmTwoFactor],
  disableTwoFactor: ['POST /account/two-factor/disable', disableTwoFactor],
} satisfies Record<string, Route>;
