import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { OFFICE_KEY, useApi, type TestApi } from '../support';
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

const one = useApi();
let two: TestApi;

beforeAll(async () => {
  two = await one.anotherInstance();
});
afterAll(() => two.close());

const either = (index: number) => (index % 2 ? one : two);

describe('two instances on one database', () => {
  it('check five of twenty wrong passwords between them, and are both locked', async () => {
    const { email } = await member(one);
    const replies = await atOnce(20, (index) => signIn(either(index), email, `not it ${index}`));

    expect(statuses(replies)).toEqual({ 401: 5, 423: 15 });
    await signIn(one, email).expect(423);
    await signIn(two, email).expect(423);
    await one.post('/office/transporters/unlock', { email }, OFFICE_KEY).expect(200);
    await signIn(two, email).expect(200);
  });

  it('let in twelve right passwords at once', async () => {
    const { email } = await member(one);
    const replies = await atOnce(12, (index) => signIn(either(index), email));

    expect(statuses(replies)).toEqual({ 200: 12 });
  });

  it('take an enrolment QR once between them', async () => {
    const qr = await (await member(one)).invite();
    const replies = await atOnce(8, async (index) => {
      const { body } = await either(index).post('/auth/enrol', { qr });
      return either(index + 1).get('/account', body.accessToken);
    });

    expect(statuses(replies)).toEqual({ 200: 1, 401: 7 });
  });

  it('take a 6-digit code once between them', async () => {
    const user = await guardedMember(one);
    const challenges = await atOnce(4, user.challenge);
    const replies = await atOnce(4, (n) => answer(either(n), challenges[n]!, user.code()));

    expect(statuses(replies)).toEqual({ 200: 1, 401: 3 });
  });

  it("refuse a driver on the next request after the other replaced the bus's code", async () => {
    const { school, token } = await member(one);
    const bus = await one.seed.bus(school.id);
    const driver = await one.seed.driver(bus.id);
    const board = () => two.get(`/buses/${bus.id}/board`, driver.token);
    await board().expect(200);
    await one.post(`/buses/${bus.id}/driver-code/regenerate`, {}, token).expect(200);

    await board().expect(401).expect(refusal('access_revoked'));
    await two.post('/driver/sessions', { qr: driver.qr, deviceId: 'phone' }).expect(401);
  });

  it.each([
    ['/auth/sign-out', 401],
    ['/account/password', 401],
    ['/office/transporters/disable', 401],
    ['/office/transporters/unlink', 403],
  ])('refuse a transporter on the next request after the other took %s', async (path, status) => {
    const { email, school, token } = await member(one);
    const { accessToken, refreshToken } = (await signIn(two, email)).body;
    const buses = () => two.get(`/schools/${school.id}/buses`, accessToken);
    await buses().expect(200);
    const body = {
      refreshToken,
      current: PASSWORD,
      next: 'green 43',
      email,
      schools: [school.code],
    };
    await one.post(path, body, path.startsWith('/office') ? OFFICE_KEY : token);

    await buses().expect(status);
  });
});
