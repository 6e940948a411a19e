import { describe, expect, it } from 'vitest';
import { useApi } from '../support';
import { atOnce, member, PASSWORD, refusal, signIn, statuses } from './support';

const api = useApi();
const NEXT = 'green bus 43';

const change = (token: string, body: object) => api.post('/account/password', body, token);

async function enrolled() {
  const user = await member(api);
  const { body } = await api.post('/auth/enrol', { qr: await user.invite() }).expect(200);
  return { email: user.email, token: body.accessToken as string };
}

describe('changing the password', () => {
  it('replaces it, keeps this session and ends the others', async () => {
    const { email, token } = await member(api);
    const { accessToken, refreshToken } = (await signIn(api, email)).body;
    await change(token, { current: PASSWORD, next: NEXT }).expect(204);

    await api.get('/account', token).expect(200);
    await api.get('/account', accessToken).expect(401);
    await api.post('/auth/refresh', { refreshToken }).expect(401);
    await signIn(api, email).expect(401);
    await signIn(api, email, NEXT).expect(200);
  });

  it('takes a repeat as done even when it arrives along with the first try', async () => {
    const { email, token } = await member(api);
    const send = () => change(token, { current: PASSWORD, next: NEXT }).expect(204);
    await Promise.all([send(), send(), send()]);

    await signIn(api, email, NEXT).expect(200);
  });

  it.each([
    [{ current: 'not it 1', next: NEXT }, 401, 'wrong_password'],
    [{ next: NEXT }, 401, 'wrong_password'],
    [{ current: PASSWORD, next: PASSWORD }, 400, 'same_password'],
    [{ current: PASSWORD, next: 'short 1' }, 400, 'weak_password'],
    [{ current: PASSWORD, next: 'no digit at all' }, 400, 'weak_password'],
    [{ current: PASSWORD, next: `1${'a'.repeat(64)}` }, 400, 'weak_password'],
  ])('refuses %j and keeps the old one', async (body, status, code) => {
    const { email, token } = await member(api);

    await change(token, body).expect(status).expect(refusal(code));
    await signIn(api, email).expect(200);
  });

  it('keeps spaces, and does not mind how a keyboard composes an accent', async () => {
    const { email, token } = await member(api);
    await change(token, { current: PASSWORD, next: ' caf\u00e9 au lait 1' }).expect(204);

    await signIn(api, email, ' cafe\u0301 au lait 1').expect(200);
    await signIn(api, email, 'caf\u00e9 au lait 1').expect(401);
  });

  it('leaves no session to a sign-in with the old password at the same moment', async () => {
    const { email, token } = await member(api);
    const tokens: string[] = [];
    let changed = false;
    const signIns = atOnce(3, async () => {
      while (!changed) tokens.push((await signIn(api, email)).body.accessToken);
    });
    await change(token, { current: PASSWORD, next: NEXT })
      .expect(204)
      .then(() => (changed = true));
    await signIns;

    const replies = await Promise.all(tokens.map((old) => api.get('/account', old)));
    expect(statuses(replies)).toEqual({ 401: tokens.length });
  });
});

describe('a session that began with an enrolment QR', () => {
  it('sets a password once without the current one', async () => {
    const { email, token } = await enrolled();
    await change(token, { next: NEXT }).expect(204);

    await signIn(api, email, NEXT).expect(200);
    expect((await api.get('/account', token)).body.canSetPassword).toBe(false);
    await change(token, { next: 'blue bus 44' }).expect(refusal('wrong_password'));
  });

  it('sets only one, however many are sent at once', async () => {
    const { email, token } = await enrolled();
    const replies = await atOnce(4, (index) => change(token, { next: `${NEXT}${index}` }));

    expect(statuses(replies)).toEqual({ 204: 1, 401: 3 });
    const winner = replies.findIndex(({ status }) => status === 204);
    await signIn(api, email, `${NEXT}${winner}`).expect(200);
  });

  it('keeps its chance after offering the old password or a weak one', async () => {
    const { token } = await enrolled();

    await change(token, { next: PASSWORD }).expect(refusal('same_password'));
    await change(token, { next: 'weak' }).expect(refusal('weak_password'));
    await change(token, { next: NEXT }).expect(204);
  });
});
