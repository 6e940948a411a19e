import { CODE_OF_OTHER_KEY, NOW_LOCKED } from '@school-transport/types';
import { expect, it } from 'vitest';
import { PASSWORD } from './backends';
import { expectRefusal, WRONG_CODE, type World } from './world';

const NEXT = 'another-password-2';
const ASK_FOR_CURRENT = 'Enter your current password.';

export function accountContract(world: World) {
  it('changes the password, which ends the other sessions', async () => {
    const { api, email } = await world.transporter();
    const other = await world.signIn(email);
    await api.account.changePassword({ current: PASSWORD, next: NEXT });

    await expect(api.account.read()).resolves.toMatchObject({ email });
    await expectRefusal(other.api.account.read(), 'no_session');
    await expectRefusal(world.signIn(email), 'wrong_credentials');
    await expect((await world.signIn(email, NEXT)).api.account.read()).resolves.toMatchObject({
      email,
    });
  });

  it('stops a sign-in that has passed only the old password', async () => {
    const { api, email, nextCode } = await world.twoFactorTransporter();
    const halfway = (await api.auth.signIn({ email, password: PASSWORD })) as { challenge: string };
    await api.account.changePassword({ current: PASSWORD, next: NEXT });
    await expectRefusal(
      api.auth.answerChallenge({ ...halfway, code: nextCode() }),
      'challenge_expired',
    );
  });

  it('keeps the password when the change is refused', async () => {
    const { api, email } = await world.transporter();
    const change = api.account.changePassword;
    for (const next of ['short-1', 'no-digits-here', '1234567890', `${'a'.repeat(64)}1`]) {
      await expectRefusal(change({ current: PASSWORD, next }), 'weak_password');
    }
    await expectRefusal(change({ current: PASSWORD, next: PASSWORD }), 'same_password');
    await expectRefusal(change({ current: 'wrong', next: NEXT }), 'wrong_password');
    await expectRefusal(change({ next: NEXT }), 'wrong_password', ASK_FOR_CURRENT);
    await expect(api.auth.signIn({ email, password: PASSWORD })).resolves.toHaveProperty(
      'accessToken',
    );
  });

  it('counts wrong current passwords toward the lock', async () => {
    const { api, email } = await world.transporter();
    const change = (current: string) => api.account.changePassword({ current, next: NEXT });
    for (let guess = 0; guess < 4; guess++) await expectRefusal(change('wrong'), 'wrong_password');
    await expectRefusal(change('wrong'), 'wrong_password', NOW_LOCKED);
    await expectRefusal(change(PASSWORD), 'account_locked');
    await expectRefusal(world.signIn(email), 'account_locked');
  });

  it('takes a repeat of its own last change as done, and of no other', async () => {
    const { api, email } = await world.transporter();
    const change = { current: PASSWORD, next: NEXT };
    await api.account.changePassword(change);
    const since = await world.signIn(email, NEXT);
    for (let repeats = 0; repeats < 6; repeats++) await api.account.changePassword(change);

    await expectRefusal(since.api.account.changePassword(change), 'wrong_password');
    await expectRefusal(api.account.changePassword({ next: NEXT }), 'wrong_password');
    const guess = { current: 'wrong', next: NEXT };
    await expectRefusal(api.account.changePassword(guess), 'wrong_password');
    await expect(since.api.account.read()).resolves.toMatchObject({ email });
  });

  it('keeps the key when set-up is opened again, and locks nobody out for wrong codes', async () => {
    const { api, email } = await world.transporter();
    const setup = await api.account.setUpTwoFactor();
    expect(await api.account.setUpTwoFactor()).toEqual(setup);
    for (let tries = 0; tries < 6; tries++) {
      const confirmation = api.account.confirmTwoFactor({ code: WRONG_CODE });
      await expectRefusal(confirmation, 'wrong_code', CODE_OF_OTHER_KEY);
    }
    await api.account.confirmTwoFactor({ code: world.nextCode(email, setup.secret) });
    await expect(api.auth.signIn({ email, password: PASSWORD })).resolves.toHaveProperty(
      'challenge',
    );
  });

  it('turns two-factor on only after confirmation', async () => {
    const { api, email } = await world.transporter();
    const { confirmTwoFactor, setUpTwoFactor, read } = api.account;
    await expectRefusal(confirmTwoFactor({ code: WRONG_CODE }), 'two_factor_not_set_up');
    const { secret, uri } = await setUpTwoFactor();
    expect(uri).toMatch(/^otpauth:\/\/totp\//);
    expect(new URL(uri).searchParams.get('secret')).toBe(secret);
    expect((await read()).twoFactorEnabled).toBe(false);
    await expect(api.auth.signIn({ email, password: PASSWORD })).resolves.toHaveProperty(
      'accessToken',
    );

    await confirmTwoFactor({ code: world.nextCode(email, secret) });
    expect((await read()).twoFactorEnabled).toBe(true);
    await expectRefusal(setUpTwoFactor(), 'two_factor_already_on');
    await expectRefusal(confirmTwoFactor({ code: WRONG_CODE }), 'two_factor_already_on');
  });

  it('turns two-factor off only with the password and a code', async () => {
    const { api, email, nextCode } = await world.twoFactorTransporter();
    const disable = (password: string, code: string) =>
      api.account.disableTwoFactor({ password, code });
    await expectRefusal(disable('wrong', nextCode()), 'wrong_password');
    await expectRefusal(disable(PASSWORD, WRONG_CODE), 'wrong_code');
    expect((await api.account.read()).twoFactorEnabled).toBe(true);

    await disable(PASSWORD, nextCode());
    await expect(api.auth.signIn({ email, password: PASSWORD })).resolves.toHaveProperty(
      'accessToken',
    );
    await expectRefusal(disable(PASSWORD, nextCode()), 'two_factor_not_set_up');
  });
}
