import { MINUTE_MS } from '@school-transport/rules';
import { describe, expect, it } from 'vitest';
import { OFFICE_KEY, useApi } from '../support';
import {
  answer,
  atOnce,
  codeFor,
  guardedMember,
  member,
  PASSWORD,
  refusal,
  signIn,
  statuses,
  STEP_MS,
  wrongCode,
} from './support';

const api = useApi();
type Guarded = Awaited<ReturnType<typeof guardedMember>>;

const setUp = (token: string) => api.post('/account/two-factor', {}, token);
const confirm = (token: string, code: string) =>
  api.post('/account/two-factor/confirm', { code }, token);
const disable = (token: string, password: string, code: string) =>
  api.post('/account/two-factor/disable', { password, code }, token);
const isOn = async (token: string) => (await api.get('/account', token)).body.twoFactorEnabled;

describe('turning two-factor on', () => {
  it('takes effect only once a code confirms it', async () => {
    const { email, token } = await member(api);
    const { secret, uri } = (await setUp(token).expect(200)).body;
    expect(uri).toContain(`secret=${secret}`);

    await confirm(token, wrongCode(api, secret)).expect(401).expect(refusal('wrong_code'));
    expect(await isOn(token)).toBe(false);
    expect((await signIn(api, email)).body).toHaveProperty('accessToken');

    await confirm(token, codeFor(api, secret)).expect(204);
    expect(await isOn(token)).toBe(true);
    expect((await signIn(api, email)).body).toEqual({ challenge: expect.any(String) });
  });

  it('is refused before it is set up, and while it is on', async () => {
    await confirm((await member(api)).token, '123456').expect(refusal('two_factor_not_set_up'));

    const user = await guardedMember(api);
    await setUp(user.token).expect(409).expect(refusal('two_factor_already_on'));
    await confirm(user.token, user.code()).expect(refusal('two_factor_already_on'));
    await answer(api, await user.challenge(), user.code()).expect(200);
  });

  it('offers one secret until the password changes, since an ended session may know it', async () => {
    const { token } = await member(api);
    const offered = async () => (await setUp(token).expect(200)).body.secret;
    const [first, ...others] = await atOnce(3, offered);
    expect([...others, await offered()]).toEqual([first, first, first]);

    await api.post('/account/password', { current: PASSWORD, next: 'green 43' }, token).expect(204);
    await confirm(token, codeFor(api, first)).expect(refusal('two_factor_not_set_up'));
    expect(await offered()).not.toBe(first);
  });

  it('uses up the code that confirmed it', async () => {
    const user = await guardedMember(api);
    api.clock.advance(-3 * STEP_MS);

    await answer(api, await user.challenge(), user.code()).expect(refusal('wrong_code'));
  });
});

describe('signing in with two-factor on', () => {
  it('rejects a wrong code, then takes a right one pasted with a space', async () => {
    const user = await guardedMember(api);
    const challenge = await user.challenge();

    await api.get('/account', challenge).expect(401);
    await answer(api, challenge, user.wrongCode()).expect(401).expect(refusal('wrong_code'));
    const { body } = await answer(api, challenge, user.code().replace(/.../, '$& ')).expect(200);
    await api.get('/account', body.accessToken).expect(200);
    await answer(api, challenge, user.code(1)).expect(refusal('challenge_expired'));
  });

  it('accepts one step either way, and refuses two', async () => {
    const user = await guardedMember(api);

    for (const steps of [2, -2, 1, 0, -1]) {
      const status = Math.abs(steps) > 1 ? 401 : 200;
      await answer(api, await user.challenge(), user.code(steps)).expect(status);
    }
  });

  it('refuses a used code for as long as it would be valid, whatever is used after it', async () => {
    const user = await guardedMember(api);
    const use = async (code: string) => (await answer(api, await user.challenge(), code)).status;
    const first = user.code(1);

    expect([await use(first), await use(first)]).toEqual([200, 401]);
    expect([await use(user.code(-1)), await use(user.code())]).toEqual([200, 200]);
    api.clock.advance(2 * STEP_MS);
    expect([await use(user.code()), await use(user.code(1))]).toEqual([200, 200]);
    expect(await use(first)).toBe(401);
  });

  it('lets one code through once when several sign-ins send it at once', async () => {
    const user = await guardedMember(api);
    const challenges = await atOnce(4, user.challenge);
    const replies = await Promise.all(challenges.map((each) => answer(api, each, user.code())));

    expect(statuses(replies)).toEqual({ 200: 1, 401: 3 });
  });

  it('opens one session when one challenge gets three right codes at once', async () => {
    const user = await guardedMember(api);
    const challenge = await user.challenge();
    const replies = await atOnce(3, (index) => answer(api, challenge, user.code(index - 1)));

    expect(statuses(replies)).toEqual({ 200: 1, 401: 2 });
  });

  it('still asks for a code after an enrolment QR', async () => {
    const user = await guardedMember(api);
    const { body } = await api.post('/auth/enrol', { qr: await user.invite() }).expect(200);
    expect(body).toEqual({ challenge: expect.any(String) });

    const { accessToken } = (await answer(api, body.challenge, user.code()).expect(200)).body;
    const account = await api.get('/account', accessToken);
    expect(account.body).toMatchObject({ canSetPassword: true, twoFactorEnabled: true });
  });

  const asOffice = (route: string) => (user: Guarded) =>
    api.post(`/office/transporters/${route}`, { email: user.email }, OFFICE_KEY).expect(200);
  const newPassword = { current: PASSWORD, next: 'green bus 43' };

  it.each<[string, (user: Guarded) => unknown]>([
    ['five minutes', () => api.clock.advance(5 * MINUTE_MS)],
    ['a password change', ({ token }) => api.post('/account/password', newPassword, token)],
    ['turning two-factor off', ({ token, code }) => disable(token, PASSWORD, code(-1))],
    ["the office's reset", asOffice('reset-two-factor')],
    ['the office disabling the account', asOffice('disable')],
  ])('refuses a challenge after %s', async (_, happen) => {
    const user = await guardedMember(api);
    const challenge = await user.challenge();
    await happen(user);

    await answer(api, challenge, user.code()).expect(401).expect(refusal('challenge_expired'));
  });
});

describe('turning two-factor off', () => {
  it('takes both the password and a code, and forgets the secret', async () => {
    const user = await guardedMember(api);

    await disable(user.token, 'not it 1', user.code()).expect(refusal('wrong_password'));
    await disable(user.token, PASSWORD, user.wrongCode()).expect(refusal('wrong_code'));
    expect(await isOn(user.token)).toBe(true);

    await disable(user.token, PASSWORD, user.code()).expect(204);
    expect((await signIn(api, user.email)).body).toHaveProperty('accessToken');
    await confirm(user.token, user.code(1)).expect(refusal('two_factor_not_set_up'));
    await disable(user.token, PASSWORD, user.code(1)).expect(refusal('two_factor_not_set_up'));
  });

  it('lets a new secret be confirmed in the same half minute', async () => {
    const user = await guardedMember(api);
    await disable(user.token, PASSWORD, user.code()).expect(204);

    await confirm(user.token, codeFor(api, (await setUp(user.token)).body.secret)).expect(204);
  });
});
