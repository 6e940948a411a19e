import { MINUTE_MS, readQr, writeQr } from '@school-transport/rules';
import { driverSessionSchema } from '@school-transport/types';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buses, driverCodes, driverSessions } from '../src/infra/database/schema';
import { busWithPhone, MONDAY_MORNING, Phone, useApi } from './support';

const api = useApi();

const scan = (qr: string) => api.post('/driver/sessions', { qr, deviceId: 'phone' });

async function managedBus() {
  const school = await api.seed.school();
  const bus = await api.seed.bus(school.id);
  const { id, token } = await api.seed.transporter([school.id]);
  const path = `/buses/${bus.id}/driver-code`;
  return {
    bus,
    transporterId: id,
    read: () => api.get(path, token),
    generate: async () => (await api.post(path, undefined, token).expect(200)).body,
    regenerate: async () => (await api.post(`${path}/regenerate`, {}, token).expect(200)).body,
  };
}

describe('a driver code', () => {
  it('is made by Generate, which afterwards returns the same one', async () => {
    const { bus, read, generate } = await managedBus();
    expect((await read().expect(404)).body.error.code).toBe('no_driver_code');
    const code = await generate();
    const k = expect.stringMatching(/^[\w-]{43}$/);
    expect(JSON.parse(code.qr)).toEqual({ t: 'driver', b: bus.id, k });
    expect(code.issuedAt).toBe(MONDAY_MORNING);
    api.clock.advance(MINUTE_MS);
    expect(await generate()).toEqual(code);
    await read().expect(200, code);
  });

  it('is revoked at once by Regenerate, with its sessions, and the trip goes on', async () => {
    const { bus, generate, regenerate } = await managedBus();
    const old = await generate();
    const phone = new Phone(api, bus.id, (await scan(old.qr).expect(200)).body.token);
    const { trip } = await phone.start();
    const next = await regenerate();

    const batch = { actions: [phone.mark(bus.students[0]!)] };
    for (const body of [batch, { actions: 'malformed' }]) {
      const reply = await phone.onTrip('actions', body).expect(401);
      expect(reply.body.error).toEqual({ code: 'access_revoked', message: 'Access revoked' });
    }
    expect((await scan(old.qr).expect(401)).body.error.code).toBe('bus_code_invalid');
    expect((await scan(next.qr).expect(200)).body.board).toMatchObject({ trip, marks: [] });
  });

  it('is stored with its issuer, and neither it nor a token is stored as given', async () => {
    const { bus, transporterId, generate } = await managedBus();
    const { qr } = await generate();
    const { token } = (await scan(qr)).body;
    const rows = await api.database.db
      .select()
      .from(driverCodes)
      .innerJoin(driverSessions, eq(driverSessions.codeId, driverCodes.id))
      .where(eq(driverCodes.busId, bus.id));
    expect(rows).toMatchObject([{ driver_codes: { issuedBy: transporterId } }]);
    expect(JSON.stringify(rows)).not.toContain(readQr(qr)!.k);
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('a scan', () => {
  it("opens the code's bus and no other", async () => {
    const [mine, theirs] = [await managedBus(), await managedBus()];
    const reply = await scan((await mine.generate()).qr).expect(200);
    const { token, board } = driverSessionSchema.parse(reply.body);
    expect(board.students.map(({ id }) => id)).toEqual(mine.bus.students.map(({ id }) => id));
    await api.get(`/buses/${mine.bus.id.toUpperCase()}/board`, token).expect(200);
    for (const busId of [theirs.bus.id, randomUUID(), 'seven', 'x'.repeat(500)]) {
      await api.get(`/buses/${busId}/board`, token).expect(403);
      await api.post(`/buses/${busId}/trips`, { direction: 'to_school' }, token).expect(403);
    }
  });

  it('says what is wrong with any other code', async () => {
    const [mine, theirs] = [await managedBus(), await managedBus()];
    const { k } = readQr((await mine.generate()).qr)!;
    await theirs.generate();
    const answers = {
      'https://school.test': 'not_a_bus_code',
      [writeQr({ t: 'enrol', s: mine.bus.schoolId, k })]: 'transporter_code',
      [writeQr({ t: 'driver', b: theirs.bus.id, k })]: 'bus_code_invalid',
      [writeQr({ t: 'driver', b: '\0', k })]: 'bus_code_invalid',
      [writeQr({ t: 'driver', b: mine.bus.id, k: '' })]: 'bus_code_invalid',
    };
    for (const [qr, code] of Object.entries(answers)) {
      expect((await scan(qr)).body.error.code).toBe(code);
    }
  });
});

describe('a driver session', () => {
  it("ends at exit, and leaves the other phone's", async () => {
    const { phone, bus } = await busWithPhone(api);
    const other = await phone.second();
    await api.delete('/driver/session', phone.token).expect(204);
    await api.get(`/buses/${bus.id}/board`, phone.token).expect(401);
    await api.get(`/buses/${bus.id}/board`, other.token).expect(200);
  });

  it('is heard from at every kind of request, and a read does not raise the version', async () => {
    const { phone, bus, ann } = await busWithPhone(api);
    const mark = phone.mark(ann);
    const requests = [
      () => phone.start(),
      () => phone.send(mark),
      () => phone.send(mark),
      () => phone.board(),
    ];
    for (const request of requests) {
      api.clock.advance(MINUTE_MS);
      await request();
      const [row] = await api.database.db.select().from(buses).where(eq(buses.id, bus.id));
      expect(row?.lastHeardAt).toBe(api.clock.instant());
    }
    expect((await phone.board()).version).toBe(2);
  });
});
