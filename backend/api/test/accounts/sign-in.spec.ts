import { DAY_MS, HOUR_MS, MINUTE_MS, readQr, writeQr } from '@school-transport/rules';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { transporters } from '../../src/infra/database/schema';
import { AccountAdmin } from '../../src/modules/auth/account-admin';
import { useApi } from '../support';
import { atOnce, member, refusal, signIn, statuses } from './support';

const api = useApi();

const enrol = (qr: string) => api.post('/auth/enrol', { qr });
const refresh = (refreshToken: string) => api.post('/auth/refresh', { refreshToken });

describe('signing in with a password', () => {
  it('gives a session, whatever the case of the email and the spaces around it', async () => {
    const { id, email, school } = await member(api);
    const { body } = await signIn(api, `  ${email.toUpperCase()} `).expect(200);

    await api.get('/account', body.accessToken).expect(200, {
      id,
      email,
      twoFactorEnabled: false,
      canSetPassword: false,
      needsPassword: false,
      schools: [{ id: school.id, name: school.name, code: school.code, city: school.city }],
    });
  });

  it('answers an unknown email and an account with no password like a wrong password', async () => {
    const wrong = await signIn(api, (await member(api)).email, 'not it 1').expect(401);

    expect(wrong.body.error.code).toBe('wrong_credentials');
    await signIn(api, 'nobody@school.test').expect(401, wrong.body);
    await signIn(api, (await api.seed.transporter([])).email).expect(401, wrong.body);
  });

  it('lets a disabled account in by no route', async () => {
    const user = await member(api);
    const { refreshToken } = (await signIn(api, user.email)).body;
    const qr = await user.invite();
    await api.database.db
      .update(transporters)
      .set({ disabledAt: api.clock.instant() })
      .where(eq(transporters.id, user.id));

    await signIn(api, user.email).expect(refusal('wrong_credentials'));
    await refresh(refreshToken).expect(refusal('no_session'));
    await enrol(qr).expect(refusal('enrolment_invalid'));
  });
});

describe('an enrolment QR', () => {
  it('names its school, and gives a session that may set a password', async () => {
    const user = await member(api);
    const qr = await user.invite();
    const { body } = await enrol(qr).expect(200);

    expect(readQr(qr)).toMatchObject({ t: 'enrol', s: user.school.id });
    const account = await api.get('/account', body.accessToken).expect(200);
    expect(account.body).toMatchObject({ email: user.email, canSetPassword: true });
  });

  it('lets one phone in, even when ten scan it and use their sessions at once', async () => {
    const qr = await (await member(api)).invite();
    const getIn = async () => api.get('/account', (await enrol(qr)).body.accessToken);

    expect(statuses(await atOnce(10, getIn))).toEqual({ 200: 1, 401: 9 });
    await enrol(qr).expect(refusal('enrolment_invalid'));
  });

  it('expires after 72 hours', async () => {
    const inTime = await (await member(api)).invite();
    const tooLate = await (await member(api)).invite();

    api.clock.advance(72 * HOUR_MS - 1);
    await enrol(inTime).expect(200);
    api.clock.advance(1);
    await enrol(tooLate).expect(401).expect(refusal('enrolment_invalid'));
  });

  it('is replaced by a newer one', async () => {
    const user = await member(api);
    const [older, newer] = [await user.invite(), await user.invite()];

    await enrol(older).expect(refusal('enrolment_invalid'));
    await enrol(newer).expect(200);
  });

  it('is not used up by an altered copy or by another kind of code', async () => {
    const qr = await (await member(api)).invite();
    const { k } = readQr(qr)!;

    await enrol(writeQr({ t: 'enrol', s: randomUUID(), k })).expect(refusal('enrolment_invalid'));
    await enrol(writeQr({ t: 'driver', b: 'b', k })).expect(refusal('not_an_enrolment_code'));
    await enrol('https://school.test').expect(400).expect(refusal('not_an_enrolment_code'));
    await enrol(qr).expect(200);
  });
});

describe('a session', () => {
  const opened = async () => (await signIn(api, (await member(api)).email).expect(200)).body;

  it('gets a new access token once the old one has expired', async () => {
    const { accessToken, refreshToken } = await opened();
    api.clock.advance(15 * MINUTE_MS);

    await api.get('/account', accessToken).expect(401).expect(refusal('no_session'));
    await api.get('/account', (await refresh(refreshToken)).body.accessToken).expect(200);
  });

  it('outlives a refresh whose reply was lost', async () => {
    const { refreshToken } = await opened();
    await refresh(refreshToken).expect(200);
    api.clock.advance(DAY_MS);

    await api.get('/account', (await refresh(refreshToken)).body.accessToken).expect(200);
  });

  it('lasts while it is used, and ends after 30 idle days', async () => {
    const { refreshToken } = await opened();

    for (let months = 0; months < 3; months++) {
      api.clock.advance(30 * DAY_MS - 1);
      await refresh(refreshToken).expect(200);
    }
    api.clock.advance(30 * DAY_MS);
    await refresh(refreshToken).expect(401).expect(refusal('no_session'));
  });

  it('ends on the server at sign-out, and leaves the other devices signed in', async () => {
    const user = await member(api);
    const { accessToken, refreshToken } = (await signIn(api, user.email)).body;
    await api.post('/auth/sign-out', { refreshToken }).expect(204);

    await api.get('/account', accessToken).expect(401);
    await refresh(refreshToken).expect(401);
    await api.post('/auth/sign-out', { refreshToken }).expect(204);
    await api.get('/account', user.token).expect(200);
  });

  it("does not take one kind of token for the other's", async () => {
    const { accessToken, refreshToken } = await opened();

    await api.get('/account', refreshToken).expect(401);
    await refresh(accessToken).expect(401);
  });

  it('ends, with any invitation, when the office ends access', async () => {
    const user = await member(api);
    const qr = await user.invite();
    await api.database.transaction((tx) => api.app.get(AccountAdmin).endAccess(tx, user.id));

    await api.get('/account', user.token).expect(401);
    await enrol(qr).expect(401);
  });
});
