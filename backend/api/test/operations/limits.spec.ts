import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { CHECKS_AT_ONCE } from '../../src/common/limits/password-limit';
import { loadSettings } from '../../src/config/settings';
import { failureCounts } from '../../src/infra/database/schema';
import { DriverCodesService } from '../../src/modules/driver-codes/driver-codes.service';
import { atOnce, member, signIn, statuses } from '../accounts/support';
import { scratchFolder, type TestApi } from '../support';
import { ownApi } from './support';

const guess = (api: TestApi, forwardedFor = '') =>
  signIn(api, `${randomUUID()}@school.test`).set('X-Forwarded-For', forwardedFor);
const scan = (api: TestApi, qr: string) => api.post('/driver/sessions', { qr, deviceId: 'phone' });

async function regeneratedBus(api: TestApi) {
  const bus = await api.seed.bus((await api.seed.school()).id);
  const old = await api.seed.driverCode(bus.id);
  const fresh = await api.app.get(DriverCodesService).regenerate(bus.id, null);
  return { oldQr: old.qr, qr: fresh.qr };
}

describe('a depot behind one address', () => {
  it('is told why 60 old codes fail, three times each, under the default limit', async () => {
    const { failureLimit } = loadSettings({ data: scratchFolder() }, {});
    const api = await ownApi({ failureLimit });
    const { oldQr, qr } = await regeneratedBus(api);
    expect(statuses(await atOnce(180, () => scan(api, oldQr)))).toEqual({ 401: 180 });
    expect(statuses(await atOnce(60, () => scan(api, qr)))).toEqual({ 200: 60 });
  });

  it('still gets every right secret in when every limit is spent', async () => {
    const api = await ownApi({ failureLimit: 1 });
    const { oldQr, qr } = await regeneratedBus(api);
    const user = await member(api);
    const { refreshToken } = (await signIn(api, user.email).expect(200)).body;
    const refresh = (token: string) => api.post('/auth/refresh', { refreshToken: token });

    expect(statuses(await atOnce(25, () => scan(api, oldQr)))).toEqual({ 401: 20, 429: 5 });
    expect(statuses(await atOnce(25, () => refresh('old')))).toEqual({ 401: 20, 429: 5 });
    await signIn(api, user.email).expect(200);
    await guess(api).expect(401);
    await guess(api).expect(429);

    await scan(api, qr).expect(200);
    await refresh(refreshToken).expect(200);
    await api.post('/auth/enrol', { qr: await user.invite() }).expect(200);
  });
});

describe('wrong passwords from one address', () => {
  it('are counted, while right ones are not, and are forgotten after the minute', async () => {
    const api = await ownApi({ failureLimit: 2 });
    const { email } = await member(api);
    expect(statuses(await atOnce(12, () => signIn(api, email)))).toEqual({ 200: 12 });
    await guess(api).expect(401);
    await guess(api).expect(401);
    const refused = await signIn(api, email).expect(429);
    expect(refused.body.error.code).toBe('too_many_requests');
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);

    await api.database.db.update(failureCounts).set({ expire: Date.now() - 1 });
    await signIn(api, email).expect(200);
  });

  it('cannot outrun the count in a burst', async () => {
    const api = await ownApi({ failureLimit: 3 });
    const answers = statuses(await atOnce(60, () => guess(api)));
    expect(answers[401]).toBeLessThan(3 + CHECKS_AT_ONCE);
    expect(answers[401]! + answers[429]!).toBe(60);
  });
});

describe('X-Forwarded-For', () => {
  it('is ignored by default', async () => {
    const api = await ownApi({ failureLimit: 1 });
    await guess(api, '192.0.2.1').expect(401);
    await guess(api, '192.0.2.2').expect(429);
  });

  it('tells clients apart behind a trusted proxy, by the entry that the proxy added', async () => {
    const api = await ownApi({ failureLimit: 1, trustedProxies: ['127.0.0.1'] });
    await guess(api, '192.0.2.1').expect(401);
    await guess(api, '192.0.2.2').expect(401);
    await guess(api, '192.0.2.3, 192.0.2.1').expect(429);
    await guess(api, '::ffff:192.0.2.1').expect(429);
    await guess(api, '2001:db8:0:1::1').expect(401);
    await guess(api, '2001:db8:0:1::2').expect(429);
    await guess(api, '2001:db8:0:2::1').expect(401);
  });
});
