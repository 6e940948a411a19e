import { CODE_JUST_USED, NOW_LOCKED, type TokenPair } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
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
    for (let guess = 1; guess <= times; guess++) {
      const message = guess === 5 ? NOW_LOCKED : undefined;
      await expectRefusal(signIn(email, 'wrong'), 'wrong_credentials', message);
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
      needsPassword: false,
      schools: schools.toReversed(),
    });
    await expectRefusal(signIn('no address'), 'invalid_request');
  });

  it('locks for 15 minutes at the fifth failure, says so, and leaves sessions alone', async () => {
    const { api, email } = await world.transporter();
    await guessWrong(email, 5);
    await expectRefusal(signIn(email), 'account_locked');
    await expect(api.account.read()).resolves.toMatchObject({ email });
    const saying = (wait: string) =>
      `Account locked after 5 failed attempts. Try again in ${wait}. Your transport office can unlock it now.`;
    world.wait(8.5);
    await expectRefusal(signIn(email), 'account_locked', saying('7 minutes'));
    world.wait(6.4);
    await expectRefusal(signIn(email), 'account_locked', saying('1 minute'));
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

  it('asks for the second factor', async () => {
    const { email, nextCode } = await world.twoFactorTransporter();
    const { challenge } = await challengeFor(email);
    await expectRefusal(auth().answerChallenge({ challenge, code: WRONG_CODE }), 'wrong_code');
    await expectRefusal(auth().answerChallenge({ challenge, code: '12345' }), 'invalid_request');

    const code = nextCode();
    const phone = world.phone();
    const pasted = `${code.slice(0, 3)} ${code.slice(3)}`;
    phone.keychain.tokens = await auth().answerChallenge({ challenge, code: pasted });
    expect(await phone.api.account.read()).toMatchObject({ email, twoFactorEnabled: true });
  });

  it('says to wait when a right code was just used, and does not count it', async () => {
    const { email, nextCode } = await world.twoFactorTransporter();
    const code = nextCode();
    await auth().answerChallenge({ ...(await challengeFor(email)), code });
    const { challenge } = await challengeFor(email);
    for (let tries = 0; tries < 6; tries++) {
      const again = auth().answerChallenge({ challenge, code });
      await expectRefusal(again, 'wrong_code', CODE_JUST_USED);
    }
    const next = auth().answerChallenge({ challenge, code: nextCode() });
    await expect(next).resolves.toHaveProperty('accessToken');
  });

  it('gives a repeated answer its first session, for five minutes and until sign-out', async () => {
    const { email, nextCode } = await world.twoFactorTransporter();
    async function answered() {
      const answer = { ...(await challengeFor(email)), code: nextCode(), id: randomUUID() };
      const { refreshToken } = await auth().answerChallenge(answer);
      const repeat = (change = {}) => auth().answerChallenge({ ...answer, ...change });
      return { refreshToken, repeat };
    }
    const { refreshToken, repeat } = await answered();
    await expect(repeat()).resolves.toMatchObject({ refreshToken });
    await expectRefusal(repeat({ id: randomUUID() }), 'challenge_expired');
    await expectRefusal(repeat({ id: undefined }), 'challenge_expired');
    world.wait(5);
    await expectRefusal(repeat(), 'challenge_expired');

    const ended = await answered();
    await auth().signOut(ended.refreshToken);
    await expectRefusal(ended.repeat(), 'challenge_expired');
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
    await expectRefusal(
      auth().answerChallenge({ challenge, code: WRONG_CODE }),
      'wrong_code',
      NOW_LOCKED,
    );
    await expectRefusal(auth().answerChallenge({ challenge, code: nextCode() }), 'account_locked');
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

  it('ends a session of either kind by its end key, which opens nothing', async () => {
    const { api, email, keychain } = await world.transporter();
    const other = await world.signIn(email);
    const driver = await world.depot();
    const attendant = await world.driver(driver.bus);
    for (const endKey of [keychain.tokens!.endKey!, driver.endKey!]) {
      await expectRefusal(auth().refresh(endKey), 'no_session');
      await expectRefusal(api.driver.forBus(endKey, driver.bus.id).board(), 'no_session');
      await auth().endSession(endKey);
      await auth().endSession(endKey);
    }

    await expectRefusal(api.account.read(), 'no_session');
    await expectRefusal(driver.line.board(), 'no_session');
    await expect(other.api.account.read()).resolves.toMatchObject({ email });
    await expect(attendant.line.board()).resolves.toHaveProperty('bus');
  });
}
