import { createApi } from '@school-transport/api-client';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeApi, type Connection } from '.';

const credentials = { read: () => null, save() {}, onSessionEnded() {} };
const clientOf = ({ adapter }: Connection) =>
  createApi({ baseUrl: 'https://bus.test', adapter, credentials });

async function driving() {
  const fake = createFakeApi();
  const bus = fake.seed.bus(fake.seed.school());
  const api = clientOf(fake);
  const { token } = await api.driver.openSession({ qr: fake.seed.driverCode(bus), deviceId: 'a' });
  return { fake, bus, api, token, line: api.driver.forBus(token, bus.id) };
}

describe('a fault', () => {
  it.each([
    ['offline', { kind: 'unreachable' }, 0],
    ['html', { kind: 'unreachable', status: 200 }, 0],
    [429, { kind: 'unreachable', status: 429 }, 0],
    [500, { kind: 'unreachable', status: 500 }, 0],
    [401, { kind: 'unauthorized', code: 'access_revoked' }, 0],
    [403, { kind: 'refused', status: 403 }, 0],
    ['lost_reply', { kind: 'unreachable' }, 1],
  ] as const)('%s fails once as %j and stores %i trips', async (fault, failure, trips) => {
    const { fake, bus, line } = await driving();
    fake.faults.once(fault);
    await expect(line.startTrip('to_school')).rejects.toMatchObject(failure);
    expect(bus.trips).toHaveLength(trips);
    await expect(line.board()).resolves.toMatchObject({ bus: { id: bus.id } });
  });

  it('timeout hangs until the client gives up, and stores nothing', async () => {
    const { fake, bus, line } = await driving();
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    fake.faults.once('timeout');
    const failure = line.startTrip('to_school').catch((error) => error);
    await vi.advanceTimersByTimeAsync(15_000);
    expect(await failure).toMatchObject({ kind: 'unreachable' });
    expect(bus.trips).toEqual([]);
  });

  it('held delivers the state as it was when asked', async () => {
    const { fake, line } = await driving();
    fake.faults.once('held', 'board');
    const slow = line.board();
    await line.startTrip('to_school');
    fake.faults.liftAll();
    expect((await slow).trip).toBeNull();
  });

  it('locked refuses the right password, and only sign-in', async () => {
    const { fake, api, bus } = await driving();
    const { email, password } = fake.seed.transporter([bus.school]);
    fake.faults.until('locked');
    await expect(api.schools.search('hill')).resolves.toHaveLength(1);
    await expect(api.auth.signIn({ email, password: password! })).rejects.toMatchObject({
      status: 423,
    });
  });

  it('lasts until lifted, on its own route and connection', async () => {
    const { fake, bus, token, line } = await driving();
    const lift = fake.faults.until(500, 'board');
    await expect(line.board()).rejects.toMatchObject({ status: 500 });
    await expect(line.board()).rejects.toMatchObject({ status: 500 });
    const { trip } = await line.startTrip('to_school');
    const otherPhone = clientOf(fake.connect()).driver.forBus(token, bus.id);
    await expect(otherPhone.board()).resolves.toMatchObject({ trip });
    lift();
    await expect(line.board()).resolves.toMatchObject({ trip });
  });
});
