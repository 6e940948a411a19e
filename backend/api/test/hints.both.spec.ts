import type { BusHint } from '@school-transport/types';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sessions, transporters, transporterSchools } from '../src/infra/database/schema';
import { busWithPhone, OFFICE_KEY, onPostgres, useApi, type TestApi } from './support';
import { announceFrom, eventually, linkIsUp, listenTo } from './support/hints';

const api = useApi();

/** Where the sockets connect: on PostgreSQL, not the instance that takes the changes. */
let far: TestApi;

const listen = (token: unknown) => listenTo(far, token);
const announce = (schoolId: string, busId: string) => announceFrom(api, schoolId, busId);

beforeAll(async () => {
  // With no school, a token would be told that the server is unavailable.
  await api.seed.school();
  far = onPostgres ? await api.anotherInstance() : api;
  if (onPostgres) await linkIsUp(api, 2);
});
afterAll(() => far.close());

describe('the hint socket', () => {
  it.each([undefined, '', 'driver.unknown', 'a.b.c', { token: 1 }, OFFICE_KEY])(
    'turns away the token %j',
    async (token) => {
      await expect(listen(token)).rejects.toMatchObject({
        data: { code: token === OFFICE_KEY ? 'wrong_role' : 'no_session' },
      });
    },
  );

  it("tells a bus's drivers and its school's transporters of each change, and nobody else", async () => {
    const { school, bus, phone, ann } = await busWithPhone(api);
    const [nextBus, otherSchool] = [await api.seed.bus(school.id), await api.seed.school()];
    const attendant = await listen((await phone.second()).token);
    const manager = await listen((await api.seed.transporter([school.id])).token);
    const nextDriver = await listen((await api.seed.driver(nextBus.id)).token);
    const stranger = await listen((await api.seed.transporter([otherSchool.id])).token);

    const expected: BusHint[] = [];
    for (const change of [
      () => phone.start(),
      () => phone.send(phone.mark(ann)),
      () => phone.end(),
    ]) {
      await change();
      expected.push({ schoolId: school.id, busIds: [bus.id] });
      await eventually(() => {
        expect(manager.heard).toEqual(expected);
        expect(attendant.heard).toMatchObject(expected);
      });
    }
    // By a batch's version, the phone that sent it knows that it has nothing to fetch.
    const { version } = await phone.board();
    expect(attendant.heard.map((hint) => hint.version)).toEqual([
      undefined,
      version - 1,
      undefined,
    ]);
    // Hints keep their order, so these are the first that the other two hear.
    announce(school.id, nextBus.id);
    announce(otherSchool.id, 'theirs');
    await eventually(() => {
      expect(nextDriver.heard).toEqual([{ schoolId: school.id, busIds: [nextBus.id] }]);
      expect(stranger.heard).toEqual([{ schoolId: otherSchool.id, busIds: ['theirs'] }]);
    });
  });

  it('merges a burst from 500 buses into at most two hints', async () => {
    const school = await api.seed.school();
    const { heard } = await listen((await api.seed.transporter([school.id])).token);
    const busIds = Array.from({ length: 500 }, () => randomUUID());
    for (const busId of busIds) announce(school.id, busId);
    await eventually(() =>
      expect(heard.flatMap((hint) => hint.busIds).sort()).toEqual(busIds.sort()),
    );
    expect(heard.length).toBeLessThanOrEqual(2);
  });

  it('gives a revoked driver one last hint, drops them and keeps them out', async () => {
    const { school, bus, phone } = await busWithPhone(api);
    const { token } = await api.seed.transporter([school.id]);
    const { socket, heard } = await listen(phone.token);
    await api.post(`/buses/${bus.id}/driver-code/regenerate`, {}, token).expect(200);
    await eventually(() => expect(socket.connected).toBe(false));
    expect(heard).toEqual([{ schoolId: school.id, busIds: [bus.id] }]);
    await expect(listen(phone.token)).rejects.toThrow('Access revoked');
  });

  it('tells an unlinked transporter only of their other school', async () => {
    const [lost, kept] = [await api.seed.school(), await api.seed.school()];
    const { id, token } = await api.seed.transporter([lost.id, kept.id]);
    const { heard } = await listen(token);
    const { transporterId, schoolId } = transporterSchools;
    await api.database.db
      .delete(transporterSchools)
      .where(and(eq(transporterId, id), eq(schoolId, lost.id)));
    announce(lost.id, 'hidden');
    announce(kept.id, 'shown');
    await eventually(() => expect(heard).toEqual([{ schoolId: kept.id, busIds: ['shown'] }]));
  });

  it('drops a disabled or signed-out transporter without a hint', async () => {
    const school = await api.seed.school();
    const disabled = await api.seed.transporter([school.id]);
    const signedOut = await api.seed.transporter([school.id]);
    const listeners = [await listen(disabled.token), await listen(signedOut.token)];
    const { db } = api.database;
    await db
      .update(transporters)
      .set({ disabledAt: api.clock.instant() })
      .where(eq(transporters.id, disabled.id));
    await db.delete(sessions).where(eq(sessions.id, signedOut.sessionId));
    announce(school.id, 'hidden');
    for (const { socket, heard } of listeners) {
      await eventually(() => expect(socket.connected).toBe(false));
      expect(heard).toEqual([]);
    }
  });

  it('does not hold up a shutdown', async () => {
    const { socket } = await listen((await busWithPhone(api)).phone.token);
    await far.restart();
    await eventually(() => expect(socket.connected).toBe(false));
  });
});
