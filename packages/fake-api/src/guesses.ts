import { admitGuess, isLocked, minutesLocked } from '@school-transport/rules';
import { CODE_JUST_USED, lockedFor, NOW_LOCKED, type ErrorCode } from '@school-transport/types';
import { refuse } from './refusal';
import type { FakeState, FakeTransporter } from './state';

/** Checks a password or a code under the lock. Only a wrong one counts toward it. */
export function guess(
  state: FakeState,
  email: string,
  isRight: () => boolean,
  whenWrong: ErrorCode,
): void {
  const failures = state.failures.get(email) ?? [];
  const counted = admitGuess(failures, state.now());
  if (!counted) return refuse('account_locked', lockedFor(minutesLocked(failures, state.now())));
  if (isRight()) return;
  state.failures.set(email, counted);
  return refuse(whenWrong, isLocked(counted, state.now()) ? NOW_LOCKED : undefined);
}

export function spendCode({ usedCodes }: FakeTransporter, code: string): void {
  if (usedCodes.has(code)) return refuse('wrong_code', CODE_JUST_USED);
  usedCodes.add(code);
}

export function proveCode(state: FakeState, user: FakeTransporter, code: string): void {
  guess(state, user.email, () => user.codes.has(code), 'wrong_code');
  spendCode(user, code);
}
