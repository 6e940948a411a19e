import { MINUTE_MS } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { AccountLock } from '../../src/modules/auth/account-lock';
import { passwordMatches } from '../../src/modules/auth/password-hash';
import { useApi } from '../support';
import {
  answer,
  atOnce,
  guardedMember,
  member,
  PASSWORD,
  refusal,
  signIn,
  statuses,
} from './support';

// Files share a worker's modules, and a mock reaches only those that are loaded after it.
vi.hoisted(() => vi.resetModules());
vi.mock('../../src/modules/auth/password-hash', { spy: true });
afterAll(() => void vi.resetModules());

const api = useApi();

async function fail(email: string, times: number) {
  for (let made = 0; made < times; made++) await signIn(api, email, 'not it 1').expect(401);
}

describe('the account lock', () => {
  it('refuses even the right password for 15 minutes after the fifth failure', async () => {
    const { email } = await member(api);
    await fail(email, 4);
    api.clock.advance(14 * MINUTE_MS);
    await fail(email, 1);

    await signIn(api, email).expect(423).expect(refusal('account_locked'));
    api.clock.advance(15 * MINUTE_MS - 1);
    await signIn(api, email).expect(423);
    api.clock.advance(1);
    await signIn(api, email).expect(200);
  });

  it('forgets failures that are 15 minutes old, and counts afresh', async () => {
    const { email } = await member(api);
    await fail(email, 4);
    api.clock.advance(15 * MINUTE_MS);
    await fail(email, 5);

    await signIn(api, email).expect(423);
  });

  it('starts again after a complete sign-in', async () => {
    const { email } = await member(api);
    await fail(email, 4);
    await signIn(api, email).expect(200);
    await fail(email, 4);

    await signIn(api, email).expect(200);
  });

  it('looks the same for an unknown email, and hashes for it too', async () => {
    const [known, unknown] = [(await member(api)).email, `${randomUUID()}@school.test`];
    await fail(known, 5);
    vi.mocked(passwordMatches).mockClear();
    await fail(unknown, 5);

    expect(passwordMatches).toHaveBeenCalledTimes(5);
    await signIn(api, unknown).expect(423, (await signIn(api, known)).body);
  });

  it('leaves existing sessions and other accounts alone', async () => {
    const { email } = await member(api);
    const { accessToken, refreshToken } = (await signIn(api, email)).body;
    await fail(email, 5);

    await api.get('/account', accessToken).expect(200);
    await api.post('/auth/refresh', { refreshToken }).expect(200);
    await signIn(api, (await member(api)).email).expect(200);
  });

  it('counts wrong passwords and codes together; a right password clears neither', async () => {
    const user = await guardedMember(api);
    await fail(user.email, 2);
    const challenge = await user.challenge();
    for (let codes = 0; codes < 3; codes++) {
      await answer(api, await user.challenge(), user.wrongCode()).expect(401);
    }

    await answer(api, challenge, user.code()).expect(423);
    await signIn(api, user.email).expect(423);
  });

  it('counts wrong guesses made from inside a session', async () => {
    const { email, token, code, wrongCode } = await guardedMember(api);
    const change = (current: string) =>
      api.post('/account/password', { current, next: 'green bus 43' }, token);
    const disable = (password: string, typed: string) =>
      api.post('/account/two-factor/disable', { password, code: typed }, token);
    await change('not it 1').expect(401);
    await change('not it 2').expect(401);
    await disable('not it 3', code()).expect(401);
    await disable(PASSWORD, wrongCode()).expect(401);
    await disable(PASSWORD, wrongCode()).expect(401);

    await change(PASSWORD).expect(423);
    await disable(PASSWORD, code()).expect(423);
    await signIn(api, email).expect(423);
  });

  it('checks five of twenty wrong passwords sent at once', async () => {
    const { email } = await member(api);
    vi.mocked(passwordMatches).mockClear();
    const replies = await atOnce(20, (index) => signIn(api, email, `not it ${index}`));

    expect(statuses(replies)).toEqual({ 401: 5, 423: 15 });
    expect(passwordMatches).toHaveBeenCalledTimes(5);
  });

  it('checks five of twenty wrong codes sent at once', async () => {
    const user = await guardedMember(api);
    const challenge = await user.challenge();
    const replies = await atOnce(20, () => answer(api, challenge, user.wrongCode()));

    expect(statuses(replies)).toEqual({ 401: 5, 423: 15 });
  });

  it('lets in twelve right passwords sent at once, even after four failures', async () => {
    const { email } = await member(api);
    await fail(email, 4);

    expect(statuses(await atOnce(12, () => signIn(api, email)))).toEqual({ 200: 12 });
    await fail(email, 4);
    await signIn(api, email).expect(200);
  });

  it('outlives a restart, until the office lifts it', async () => {
    const [{ email }, other] = [await member(api), await member(api)];
    await fail(email, 5);
    await fail(other.email, 4);
    await api.restart();
    const lock = api.app.get(AccountLock);

    await signIn(api, email).expect(423);
    expect(await lock.lockedAmong([email, other.email])).toEqual(new Set([email]));
    await lock.unlock(email);
    await signIn(api, email).expect(200);
  });

  it('gives way to an enrolment QR, which is how a forgotten password is reset', async () => {
    const user = await member(api);
    await fail(user.email, 5);
    const { body } = await api.post('/auth/enrol', { qr: await user.invite() }).expect(200);
    await api.post('/account/password', { next: 'green bus 43' }, body.accessToken).expect(204);

    await signIn(api, user.email, 'green bus 43').expect(200);
  });
});
