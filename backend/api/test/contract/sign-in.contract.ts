import { writeQr } from '@school-transport/rules';
import type { TokenPair } from '@school-transport/types';
import { expect, it } from 'vitest';
import { PASSWORD } from './backends';
import { expectRefusal, unique, WRONG_CODE, type World } from './world';

export function signInContract(world: World) {
  const auth = () => world.phone().api.auth;
  const signIn = (email: string, password = PASSWORD) => auth().signIn({ email, password });
  const challengeFor = async (email: string) => {
    const reply = await signIn(email);
    expect(reply).toEqual({ challenge: expect.any(String) });
    return reply as { challenge: string };
  };
  async function guessWrong(email: string, times: number) {
    for (let guess = 0; guess < times; guess++) {
      await expectRefusal(signIn(email, 'wrong'), 'wrong_credentials');
    }
  }

  it('signs in whatever the email’s case and spaces, and shows the account', async () => {
    const schools = [await world.school({ name: 'Birch' }), await world.school({ name: 'Alder' })];
    const email = await world.account(schools);
    const { api } = await world.signIn(` ${email.toUpperCase()} `);
    expect(await api.account.read()).toEqual({
      id: expect.any(String),
      email,
      twoFactorEnabled: false,
      canSetPassword: false,
      schools: schools.toReversed(),
    });
    await expectRefusal(signIn('no address'), 'invalid_request');
  });

  it('locks for 15 minutes after five failures, and leaves sessions alone', async () => {
    const { api, email } = await world.transporter();
    await guessWrong(email, 5);
    await expectRefusal(signIn(email), 'account_locked');
    await expect(api.account.read()).resolves.toMatchObject({ email });
    world.wait(14.9);
    await expectRefusal(signIn(email), 'account_locked');
    world.wait(0.1);
    await expect(signIn(email)).resolves.toHaveProperty('accessToken');
  });

  it('treats an unknown email the same way', async () => {
    const email = `${unique()}@nowhere.test`;
    await guessWrong(email, 5);
    await expectRefusal(signIn(email), 'account_locked');
  });

  it('forgets failures after 15 minutes', async () => {
    const email = await world.account([]);
    await guessWrong(email, 4);
    world.wait(15);
    await guessWrong(email, 4);
    await expect(signIn(email)).resolves.toHaveProperty('accessToken');
  });

  it('asks for the second factor, and takes each code once', async () => {
    const { email, nextCode } = await world.twoFactorTransporter();
    const { challenge } = await challengeFor(email);
    await expectRefusal(auth().answerChallenge({ challenge, code: WRONG_CODE }), 'wrong_code');
    await expectRefusal(auth().answerChallenge({ challenge, code: '12345' }), 'invalid_request');

    const code = nextCode();
    const phone = world.phone();
    const pasted = `${code.slice(0, 3)} ${code.slice(3)}`;
    phone.keychain.tokens = await auth().answerChallenge({ challenge, code: pasted });
    expect(await phone.api.account.read()).toMatchObject({ email, twoFactorEnabled: true });
    await expectRefusal(
      auth().answerChallenge({ ...(await challengeFor(email)), code }),
      'wrong_code',
    );
  });

  it('refuses a challenge that is made up, used or old', async () => {
    const { email, nextCode } = await world.twoFactorTransporter();
    const answer = ({ challenge }: { challenge: string }) =>
      auth().answerChallenge({ challenge, code: nextCode() });
    await expectRefusal(answer({ challenge: 'made-up' }), 'challenge_expired');
    const used = await challengeFor(email);
    await answer(used);
    await expectRefusal(answer(used), 'challenge_expired');
    const old = await challengeFor(email);
    world.wait(60);
    await expectRefusal(answer(old), 'challenge_expired');
  });

  it('counts wrong passwords and codes together, with a right password in between', async () => {
    const { email, nextCode } = await world.twoFactorTransporter();
    await guessWrong(email, 3);
    const { challenge } = await challengeFor(email);
    await expectRefusal(auth().answerChallenge({ challenge, code: WRONG_CODE }), 'wrong_code');
    await expectRefusal(auth().answerChallenge({ challenge, code: WRONG_CODE }), 'wrong_code');
    await expectRefusal(auth().answerChallenge({ challenge, code: nextCode() }), 'account_locked');
  });

  it('takes an enrolment code once, within 72 hours', async () => {
    const school = await world.school();
    const qr = await world.backend.enrolmentQr(await world.account([school]), school);
    const unused = await world.backend.enrolmentQr(await world.account([school]), school);
    world.wait(72 * 60 - 1);
    await expect(auth().enrol({ qr })).resolves.toHaveProperty('accessToken');
    await expectRefusal(auth().enrol({ qr }), 'enrolment_invalid');
    world.wait(2);
    await expectRefusal(auth().enrol({ qr: unused }), 'enrolment_invalid');
  });

  it('enrols with no other code', async () => {
    const { school, qr } = await world.depot();
    const forged = writeQr({ t: 'enrol', s: school.id, k: 'guess' });
    await expectRefusal(auth().enrol({ qr: forged }), 'enrolment_invalid');
    await expectRefusal(auth().enrol({ qr }), 'not_an_enrolment_code');
    await expectRefusal(auth().enrol({ qr: 'hello' }), 'not_an_enrolment_code');
  });

  it('lets an enrolment code replace the password, never the second factor', async () => {
    const school = await world.school();
    const { email, nextCode } = await world.twoFactorTransporter(school);
    const reply = await auth().enrol({ qr: await world.backend.enrolmentQr(email, school) });
    const phone = world.phone();
    const { challenge } = reply as { challenge: string };
    phone.keychain.tokens = await auth().answerChallenge({ challenge, code: nextCode() });
    expect(await phone.api.account.read()).toMatchObject({ email, canSetPassword: true });
  });

  it('refreshes silently, also after the reply to a refresh was lost', async () => {
    const { api, email, keychain } = await world.transporter();
    const first = keychain.tokens!;
    world.wait(60);
    await api.auth.refresh(first.refreshToken);
    world.wait(60);
    await expect(api.account.read()).resolves.toMatchObject({ email });
    expect(keychain.tokens?.accessToken).not.toBe(first.accessToken);
    await expectRefusal(api.auth.refresh('made-up'), 'no_session');
  });

  it('ends this session, and only this one, on sign-out', async () => {
    const { api, email, keychain, onSessionEnded } = await world.transporter();
    const other = await world.signIn(email);
    const { refreshToken } = keychain.tokens as TokenPair;
    await api.auth.signOut(refreshToken);
    await api.auth.signOut(refreshToken);

    await expectRefusal(api.account.read(), 'no_session');
    expect(onSessionEnded).toHaveBeenCalledOnce();
    await expect(other.api.account.read()).resolves.toMatchObject({ email });
  });
}
