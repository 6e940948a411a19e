import { describe, expect, it } from 'vitest';
import { guardedMember, member, signIn } from '../accounts/support';
import { Phone, useApi } from '../support';
import { officeAt } from './support';

const api = useApi();
const enrol = (qr: string) => api.post('/auth/enrol', { qr });

async function withDriver() {
  const user = await member(api);
  await api.seed.bus(user.school.id, 0, { number: 'No code' });
  const bus = await api.seed.bus(user.school.id, 1, { number: '7' });
  const { token } = await Phone.on(api, bus.id);
  const board = () => api.get(`/buses/${bus.id}/board`, token);
  const buses = [{ id: bus.id, school: user.school.code, number: '7' }];
  return { ...user, board, buses, schools: [user.school.code] };
}

describe('an invitation', () => {
  it('makes an account linked to the schools, whose QR code signs it in', async () => {
    const schools = [(await api.seed.school()).code, (await api.seed.school()).code].sort();
    const { qr, email } = await officeAt(api).invite({ email: ' New@School.Test ', schools });
    const { accessToken } = (await enrol(qr).expect(200)).body;
    expect((await api.get('/account', accessToken)).body.schools).toHaveLength(2);
    expect(await officeAt(api).transporters({ school: schools[0] })).toEqual([
      {
        email,
        schools,
        hasPassword: false,
        twoFactorEnabled: false,
        locked: false,
        disabled: false,
      },
    ]);
    expect(email).toBe('new@school.test');
  });

  it('adds a school to an existing account, and replaces its earlier code', async () => {
    const { email, invite } = await member(api);
    const earlier = await invite();
    const invited = await officeAt(api).invite({
      email,
      schools: [(await api.seed.school()).code],
    });
    expect(invited.schools).toHaveLength(2);
    await enrol(earlier).expect(401);
    await signIn(api, email).expect(200);
  });

  it('makes nothing if a school is unknown', async () => {
    const office = officeAt(api);
    const [email, { code }] = ['nobody@school.test', await api.seed.school()];
    await expect(office.invite({ email, schools: [code, 'NOPE'] })).rejects.toThrow('NOPE');
    await expect(office.unlock(email)).rejects.toThrow(`No transporter has the email ${email}.`);
  });
});

describe('unlinking', () => {
  it('takes effect on the next request, and replaces the codes once', async () => {
    const { email, school, schools, token, board, buses } = await withDriver();
    const office = officeAt(api);
    const done = await office.unlink({ email, schools });
    expect(done).toMatchObject({ schools: [], buses, regenerated: true });
    await api.get(`/schools/${school.id}/buses`, token).expect(403);
    await board().expect(401);

    const rescanned = await Phone.on(api, buses[0]!.id);
    expect(await office.unlink({ email, schools })).toMatchObject({ regenerated: false });
    await rescanned.board();
  });

  it('can keep the codes, and replace them later', async () => {
    const { email, schools, board, buses } = await withDriver();
    const office = officeAt(api);
    const kept = await office.unlink({ email, schools, regenerate: false });
    expect(kept).toMatchObject({ buses, regenerated: false });
    await board().expect(200);

    await office.unlink({ email, schools, regenerate: true });
    await board().expect(401);
  });
});

describe('disabling', () => {
  it('ends sessions, the password and the enrolment code at once', async () => {
    const { email, token, board, buses, invite } = await withDriver();
    const qr = await invite();
    const done = await officeAt(api).disable({ email });
    expect(done).toMatchObject({ disabled: true, buses, regenerated: true });
    await api.get('/account', token).expect(401);
    await signIn(api, email).expect(401);
    await enrol(qr).expect(401);
    await board().expect(401);
  });

  it('is lifted by an invitation, which brings none of the old access back', async () => {
    const { email, token } = await member(api);
    const schools = [(await api.seed.school()).code];
    await officeAt(api).disable({ email });
    const invited = await officeAt(api).invite({ email, schools });
    expect(invited).toMatchObject({ disabled: false, schools });
    await api.get('/account', token).expect(401);
    await signIn(api, email).expect(401);
    await enrol(invited.qr).expect(200);
  });
});

describe('a transporter who cannot sign in', () => {
  it('is listed as locked, and can be unlocked', async () => {
    const { email, school } = await member(api);
    for (let guess = 0; guess < 5; guess++) await signIn(api, email, 'wrong');
    const office = officeAt(api);
    expect(await office.transporters({ school: school.code })).toMatchObject([{ locked: true }]);
    await office.unlock(email);
    await signIn(api, email).expect(200);
  });

  it('can have two-factor reset', async () => {
    const { email } = await guardedMember(api);
    expect(await officeAt(api).resetTwoFactor(email)).toMatchObject({ twoFactorEnabled: false });
    expect((await signIn(api, email)).body).toHaveProperty('accessToken');
  });
});
