import { describe, expect, it, vi } from 'vitest';
import { signedInPhone } from '../../test/phone';

const SESSION_OVER = { kind: 'unauthorized', code: 'no_session' };

describe('an expired access token', () => {
  it('is refreshed once for five requests, which all succeed', async () => {
    const { api, school, expireAccess, callsTo } = signedInPhone();
    expireAccess();
    const lists = await Promise.all([1, 2, 3, 4, 5].map(() => api.fleet.buses(school.id)));
    expect(lists.map((list) => list.length)).toEqual([1, 1, 1, 1, 1]);
    expect(callsTo('refresh')).toBe(1);
  });

  it('is not refreshed again for a 401 that arrives two refreshes later', async () => {
    const { api, fake, school, expireAccess, callsTo } = signedInPhone();
    expireAccess();
    const release = fake.faults.once('held', 'buses');
    const slow = api.fleet.buses(school.id);
    await api.account.read();
    expireAccess();
    await api.account.read();
    release();
    await expect(slow).resolves.toHaveLength(1);
    expect(callsTo('refresh')).toBe(2);
  });

  it('has its request repeated with the same body', async () => {
    const { api, fake, expireAccess } = signedInPhone();
    expireAccess();
    await api.feedback.send({ text: 'The "north" stop has moved.' });
    expect(fake.state.feedback).toMatchObject([{ text: 'The "north" stop has moved.' }]);
  });

  it('has its request repeated only once', async () => {
    const { api, fake, callsTo, onSessionEnded } = signedInPhone();
    fake.faults.until(401, 'account');
    await expect(api.account.read()).rejects.toMatchObject(SESSION_OVER);
    expect([callsTo('account'), callsTo('refresh')]).toEqual([2, 1]);
    expect(onSessionEnded).not.toHaveBeenCalled();
  });
});

describe('a failed refresh', () => {
  it('ends the session, once, when the server refuses the token', async () => {
    const { api, fake, onSessionEnded } = signedInPhone();
    fake.state.signedIn.clear();
    const outcomes = await Promise.allSettled([api.account.read(), api.account.read()]);
    expect(outcomes).toMatchObject([{ reason: SESSION_OVER }, { reason: SESSION_OVER }]);
    expect(onSessionEnded).toHaveBeenCalledOnce();
  });

  it.each(['offline', 'lost_reply', 'html', 429, 500] as const)(
    'signs nobody out on %s, and is tried again',
    async (fault) => {
      const { api, fake, user, expireAccess, onSessionEnded } = signedInPhone();
      expireAccess();
      fake.faults.once(fault, 'refresh');
      await expect(api.account.read()).rejects.toMatchObject({ kind: 'unreachable' });
      await expect(api.account.read()).resolves.toMatchObject({ email: user.email });
      expect(onSessionEnded).not.toHaveBeenCalled();
    },
  );

  it('signs nobody out on a timeout', async ({ onTestFinished }) => {
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    const { api, fake, expireAccess, onSessionEnded } = signedInPhone();
    expireAccess();
    fake.faults.once('timeout', 'refresh');
    const failure = api.account.read().catch((error) => error);
    await vi.advanceTimersByTimeAsync(15_000);
    expect(await failure).toMatchObject({ kind: 'unreachable' });
    expect(onSessionEnded).not.toHaveBeenCalled();
  });
});

describe('no refresh is made', () => {
  it('for a wrong password or code', async () => {
    const { api, user, callsTo } = signedInPhone();
    await api.account.setUpTwoFactor();
    const outcomes = await Promise.allSettled([
      api.auth.signIn({ email: user.email, password: 'wrong' }),
      api.account.changePassword({ current: 'wrong', next: 'another-one-2' }),
      api.account.confirmTwoFactor({ code: '000000' }),
    ]);
    expect(outcomes).toMatchObject(Array(3).fill({ reason: { kind: 'refused', status: 401 } }));
    expect(callsTo('refresh')).toBe(0);
  });

  it('for a driver', async () => {
    const { api, bus, callsTo, onSessionEnded } = signedInPhone();
    await expect(api.driver.forBus('stale', bus.id).board()).rejects.toMatchObject(SESSION_OVER);
    await expect(api.feedback.send({ text: 'Long enough.' }, 'stale')).rejects.toMatchObject(
      SESSION_OVER,
    );
    expect(callsTo('refresh')).toBe(0);
    expect(onSessionEnded).not.toHaveBeenCalled();
  });

  it('and nothing is sent, while signed out', async () => {
    const { api, fake, keychain } = signedInPhone();
    keychain.tokens = null;
    await expect(api.account.read()).rejects.toMatchObject(SESSION_OVER);
    expect(fake.requests).toEqual([]);
  });
});

describe.each(['a sign-out', 'another sign-in'])('after %s', (event) => {
  async function overtake(phone: ReturnType<typeof signedInPhone>, route: 'account' | 'refresh') {
    const { api, fake, keychain, school, callsTo, onSessionEnded } = phone;
    const release = fake.faults.once('held', route);
    const late = api.account.read();
    await expect.poll(() => callsTo(route)).toBe(1);
    const next = event === 'a sign-out' ? null : fake.seed.session(fake.seed.transporter([school]));
    keychain.tokens = next;
    release();

    await expect(late).rejects.toMatchObject(SESSION_OVER);
    expect(keychain.tokens).toBe(next);
    expect(callsTo('account')).toBe(1);
    expect(onSessionEnded).not.toHaveBeenCalled();
  }

  it('late data is not delivered', () => overtake(signedInPhone(), 'account'));

  it('a late 401 repeats nothing in another’s name', () => {
    const phone = signedInPhone();
    phone.expireAccess();
    return overtake(phone, 'account');
  });

  it('a late refresh brings no tokens back', () => {
    const phone = signedInPhone();
    phone.expireAccess();
    return overtake(phone, 'refresh');
  });

  it('a late refusal of the refresh token ends nothing', () => {
    const phone = signedInPhone();
    phone.fake.state.signedIn.clear();
    return overtake(phone, 'refresh');
  });
});

it('refreshes a new sign-in while the previous one’s refresh still hangs', async () => {
  const { api, fake, keychain, school, expireAccess, callsTo } = signedInPhone();
  const other = fake.seed.transporter([school]);
  const otherTokens = fake.seed.session(other);
  expireAccess();
  const release = fake.faults.once('held', 'refresh');
  const late = api.account.read();
  await expect.poll(() => callsTo('refresh')).toBe(1);

  keychain.tokens = otherTokens;
  await expect(api.account.read()).resolves.toMatchObject({ email: other.email });
  release();
  await expect(late).rejects.toMatchObject(SESSION_OVER);
  expect(keychain.tokens.refreshToken).toBe(otherTokens.refreshToken);
});
