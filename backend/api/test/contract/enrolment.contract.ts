import { writeQr } from '@school-transport/rules';
import type { SignInReply, TokenPair } from '@school-transport/types';
import { expect, it } from 'vitest';
import { expectRefusal, WRONG_CODE, type World } from './world';

const NEXT = 'another-password-2';

export function enrolmentContract(world: World) {
  const auth = () => world.phone().api.auth;
  const enrol = (qr: string) => auth().enrol({ qr });
  const answer = (reply: SignInReply, code: string) =>
    auth().answerChallenge({ ...(reply as { challenge: string }), code });

  /** The account calls of a phone that was given these tokens. */
  function holding(tokens: SignInReply) {
    const { api, keychain } = world.phone();
    keychain.tokens = tokens as TokenPair;
    return api.account;
  }

  async function newcomer() {
    const school = await world.school();
    const email = await world.account([school], { isNew: true });
    const invite = () => world.backend.enrolmentQr(email, school);
    return { email, invite, qr: await invite() };
  }

  async function guarded() {
    const school = await world.school();
    const { email, nextCode } = await world.twoFactorTransporter(school);
    const invite = () => world.backend.enrolmentQr(email, school);
    return { email, nextCode, invite, qr: await invite() };
  }

  it('lasts 72 hours', async () => {
    const [inTime, tooLate] = [await newcomer(), await newcomer()];
    world.wait(72 * 60 - 1);
    await expect(enrol(inTime.qr)).resolves.toHaveProperty('accessToken');
    world.wait(2);
    await expectRefusal(enrol(tooLate.qr), 'enrolment_invalid');
  });

  it('is no other code', async () => {
    const { school, qr } = await world.depot();
    await expectRefusal(enrol(writeQr({ t: 'enrol', s: school.id, k: 'x' })), 'enrolment_invalid');
    await expectRefusal(enrol(qr), 'not_an_enrolment_code');
    await expectRefusal(enrol('hello'), 'not_an_enrolment_code');
  });

  it('outlives a lost reply and a declined one, and is spent when its one session is used', async () => {
    const { email, qr } = await newcomer();
    await auth().signOut(((await enrol(qr)) as TokenPair).refreshToken);
    const lost = await enrol(qr);
    const kept = await enrol(qr);

    await expectRefusal(holding(lost).read(), 'no_session');
    await expect(holding(kept).read()).resolves.toMatchObject({ email });
    await expectRefusal(enrol(qr), 'enrolment_invalid');
    await expect(holding(kept).read()).resolves.toMatchObject({ email });
  });

  it('replaces the password, never the second factor, and outlives an unanswered challenge', async () => {
    const { email, nextCode, qr } = await guarded();
    const late = await enrol(qr);
    world.wait(5);
    await expectRefusal(answer(late, nextCode()), 'challenge_expired');

    const [abandoned, answered] = [await enrol(qr), await enrol(qr)];
    const account = holding(await answer(answered, nextCode()));
    expect(await account.read()).toMatchObject({
      email,
      canSetPassword: true,
      needsPassword: false,
    });
    await expectRefusal(enrol(qr), 'enrolment_invalid');
    await expectRefusal(answer(abandoned, nextCode()), 'challenge_expired');
  });

  it('gives no way to set a password once the current one is kept', async () => {
    const school = await world.school();
    const qr = await world.backend.enrolmentQr(await world.account([school]), school);
    const account = holding(await enrol(qr));
    await account.keepPassword();
    await account.keepPassword();
    await expect(account.changePassword({ next: NEXT })).rejects.toThrow('current password');

    const withNone = holding(await enrol((await newcomer()).qr));
    await expectRefusal(withNone.keepPassword(), 'password_needed');
  });

  it('takes its unfinished sign-ins with it when it is replaced', async () => {
    const { nextCode, qr, invite } = await guarded();
    const unused = await answer(await enrol(qr), nextCode());
    const halfway = await enrol(qr);
    await invite();

    await expectRefusal(holding(unused).read(), 'no_session');
    await expectRefusal(answer(halfway, nextCode()), 'challenge_expired');
    await expectRefusal(enrol(qr), 'enrolment_invalid');
  });

  it('resets a forgotten password that locked an account with two-factor on', async () => {
    const { email, nextCode, qr } = await guarded();
    const signIn = (password: string) => auth().signIn({ email, password });
    for (let guess = 0; guess < 5; guess++) await expect(signIn('wrong')).rejects.toThrow();
    await expectRefusal(signIn('wrong'), 'account_locked');

    await holding(await answer(await enrol(qr), nextCode())).changePassword({ next: NEXT });
    await expect(signIn(NEXT)).resolves.toHaveProperty('challenge');
  });

  it('gives no more guesses at the code for being scanned again, and outlasts the lock', async () => {
    const { nextCode, qr } = await guarded();
    for (let guess = 0; guess < 5; guess++) {
      await expect(answer(await enrol(qr), WRONG_CODE)).rejects.toHaveProperty(
        'code',
        'wrong_code',
      );
    }
    await expectRefusal(answer(await enrol(qr), nextCode()), 'account_locked');
    world.wait(15);
    await expect(answer(await enrol(qr), nextCode())).resolves.toHaveProperty('accessToken');
  });

  it('lets its session set a password once, which must come before two-factor', async () => {
    const { email, qr } = await newcomer();
    const account = holding(await enrol(qr));
    await expectRefusal(account.setUpTwoFactor(), 'password_needed');
    await expectRefusal(account.changePassword({ next: 'weak' }), 'weak_password');
    expect(await account.read()).toMatchObject({ canSetPassword: true, needsPassword: true });

    await account.changePassword({ next: NEXT });
    await account.changePassword({ next: NEXT });
    expect(await account.read()).toMatchObject({ canSetPassword: false, needsPassword: false });
    await expectRefusal(account.changePassword({ next: 'a-third-one-3' }), 'wrong_password');
    await expect(account.setUpTwoFactor()).resolves.toHaveProperty('secret');
    await expect(auth().signIn({ email, password: NEXT })).resolves.toHaveProperty('accessToken');
  });
}
