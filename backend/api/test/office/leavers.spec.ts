import { DAY_MS } from '@school-transport/rules';
import { describe, expect, it } from 'vitest';
import { useApi } from '../support';
import { child, schoolWith } from './support';

const api = useApi();
const staying = [child(1), child(8, { bus: 8 })];

describe('a child who left the bus before the scan', () => {
  it('is not shown by a Start that is dated before they left', async () => {
    const school = await schoolWith(api, [...staying, child(2, { name: 'Nora Vale' })]);
    api.clock.advance(60_000);
    const at = api.clock.instant();
    api.clock.advance(60_000);
    await school.load([...staying, child(2, { name: 'Nora Vale', bus: 8 })]);
    const { busId } = await school.phoneOn('7');
    api.clock.advance(69 * DAY_MS);
    const { token } = await api.seed.driver(busId);

    const start = { direction: 'to_school', at, listVersion: 0 };
    const { text } = await api.post(`/buses/${busId}/trips`, start, token).expect(200);

    expect(text).toContain('Child 1');
    expect(text).not.toContain('Nora');
  });

  it('is not shown by a Resume of an old trip', async () => {
    const school = await schoolWith(api, [...staying, child(2, { name: 'Nora Vale' })]);
    const phone = await school.phoneOn('7');
    await phone.start();
    await phone.end();
    const at = api.clock.instant(60_000);
    await school.load([...staying, child(2, { name: 'Nora Vale', bus: 8 })]);
    api.clock.advance(5 * DAY_MS);
    const { token } = await api.seed.driver(phone.busId);

    const resume = `/buses/${phone.busId}/trips/${phone.tripId}/resume`;
    const { text } = await api.post(resume, { at }, token).expect(200);

    expect(text).toContain('Child 1');
    expect(text).not.toContain('Nora');
  });
});

describe('a bus that has left the roster', () => {
  const scan = (qr: string) => api.post('/driver/sessions', { qr, deviceId: 'a phone' });

  it('opens no board and starts no trip, until it is listed again', async () => {
    const school = await schoolWith(api, staying);
    const phone = await school.phoneOn('7');
    const { qr } = await api.seed.driverCode(phone.busId);
    await school.load(staying.slice(1), { allowRemovals: true });

    expect((await scan(qr).expect(401)).body.error.code).toBe('bus_code_invalid');
    expect((await phone.tryStart('to_school').expect(401)).body.error.code).toBe('access_revoked');

    await school.load(staying);
    await scan(qr).expect(200);
  });

  it('finishes the trip that it is on, and starts no other', async () => {
    const school = await schoolWith(api, staying);
    const phone = await school.phoneOn('7');
    await phone.start();
    await school.load(staying.slice(1), { allowRemovals: true });
    await phone.end();
    await phone.tryStart('from_school').expect(401);
  });
});
