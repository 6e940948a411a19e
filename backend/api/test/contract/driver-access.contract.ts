import { readQr, writeQr } from '@school-transport/rules';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal, type World } from './world';

export function driverAccessContract(world: World) {
  const scan = (qr: string) => world.phone().api.driver.openSession({ qr, deviceId: 'phone' });

  it('opens one bus, with its children by stop and then by name', async () => {
    const school = await world.school();
    const bus = await world.bus(school, { names: ['Zoe', 'Ben', 'Éva', 'Omar', 'Asha'] });
    await world.bus(school, { number: '8', names: ['Stranger'] });
    const { board, line } = await world.driver(bus);

    expect(board).toMatchObject({
      bus: { id: bus.id, number: '7', routeName: 'Lake Road', capacity: 40 },
      school: { ...school, utcOffsetMinutes: 330, today: '2026-03-02' },
      trip: null,
      marks: [],
      rodeInIds: [],
      directionsRun: [],
      serverTime: world.at(),
    });
    expect(board.students.map(({ name }) => name)).toEqual(['Ben', 'Éva', 'Omar', 'Zoe', 'Asha']);
    expect(board.students[4]).toMatchObject({
      classSection: '4B',
      stopName: 'Stop 2',
      stopOrder: 2,
    });
    expect(await line.board()).toEqual(board);
  });

  it('refuses an unknown code, and one bus’s secret under another’s id', async () => {
    const { school, bus, qr } = await world.depot();
    const other = await world.bus(school, { number: '8' });
    await world.backend.driverCode(other.id);
    const { k } = readQr(qr)!;
    for (const forged of [
      { b: bus.id, k: 'guess' },
      { b: other.id, k },
      { b: 'no-id', k },
    ]) {
      await expectRefusal(scan(writeQr({ t: 'driver', ...forged })), 'bus_code_invalid');
    }
    await expectRefusal(scan('https://example.org'), 'not_a_bus_code');
    await expectRefusal(scan(' '), 'invalid_request');
  });

  it('names a transporter’s code as such, and does not use it up', async () => {
    const school = await world.school();
    const qr = await world.backend.enrolmentQr(await world.account([school]), school);
    await expectRefusal(scan(qr), 'transporter_code');
    await expect(world.phone().api.auth.enrol({ qr })).resolves.toHaveProperty('accessToken');
  });

  it('generates a code once, and a driver can use it', async () => {
    const school = await world.school();
    const bus = await world.bus(school);
    const { fleet } = (await world.transporter(school)).api;
    expect(await fleet.driverCode(bus.id)).toBeNull();

    const code = await fleet.generateCode(bus.id);
    expect(code.issuedAt).toBe(world.at());
    expect(JSON.parse(code.qr)).toEqual({ t: 'driver', b: bus.id, k: expect.any(String) });
    world.wait(1);
    expect(await fleet.generateCode(bus.id)).toEqual(code);
    expect(await fleet.driverCode(bus.id)).toEqual(code);
    expect((await scan(code.qr)).board.bus.id).toBe(bus.id);
  });

  it('revokes the old code and its sessions on regenerating, and keeps the trip', async () => {
    const { api, school, bus, qr, token, line, trip, send, asha } = await world.onTrip('to_school');
    const { fleet } = (await world.transporter(school)).api;
    const fresh = await fleet.regenerateCode(bus.id);

    await expectRefusal(send(world.mark(asha)), 'access_revoked');
    await expectRefusal(line.board(), 'access_revoked');
    await expectRefusal(line.startTrip('to_school'), 'access_revoked');
    await expectRefusal(line.endTrip(trip.id, true), 'access_revoked');
    await expectRefusal(line.cancelTrip(trip.id), 'access_revoked');
    await expectRefusal(api.feedback.send({ text: 'Let me back in.' }, token), 'access_revoked');
    await expectRefusal(scan(qr), 'bus_code_invalid');
    expect(await fleet.driverCode(bus.id)).toEqual(fresh);
    expect((await scan(fresh.qr)).board).toMatchObject({ trip, marks: [] });
  });

  it('keeps a driver out of every other bus, and writes nothing', async () => {
    const { api, token, school } = await world.depot();
    const other = await world.bus(school, { number: '8' });
    const rightful = (await world.driver(other)).line;
    const { trip } = await world.start(rightful, 'to_school');
    const before = await rightful.board();

    for (const busId of [other.id, randomUUID()]) {
      const line = api.driver.forBus(token, busId);
      await expectRefusal(line.board(), 'other_bus');
      await expectRefusal(line.startTrip('to_school'), 'other_bus');
      await expectRefusal(line.sendActions(trip.id, [world.mark(other.childIds[0]!)]), 'other_bus');
      await expectRefusal(line.endTrip(trip.id, true), 'other_bus');
      await expectRefusal(line.cancelTrip(trip.id), 'other_bus');
    }
    expect(await rightful.board()).toEqual(before);
  });

  it('keeps each role out of the other’s routes', async () => {
    const { api, school, bus, token } = await world.depot();
    const { accessToken } = (await world.transporter(school)).keychain.tokens!;
    await expectRefusal(api.driver.forBus(accessToken, bus.id).board(), 'wrong_role');
    await expectRefusal(api.driver.forBus(accessToken, bus.id).closeSession(), 'wrong_role');

    const posing = world.phone();
    posing.keychain.tokens = { accessToken: token, refreshToken: token };
    await expectRefusal(posing.api.account.read(), 'wrong_role');
    await expectRefusal(posing.api.fleet.roster(bus.id), 'wrong_role');
    await expectRefusal(posing.api.fleet.regenerateCode(bus.id), 'wrong_role');
  });

  it('ends only this phone’s session on exit', async () => {
    const { api, bus, line } = await world.depot();
    const attendant = await world.driver(bus);
    await line.closeSession();
    await expectRefusal(line.board(), 'no_session');
    await expectRefusal(api.driver.forBus('made-up', bus.id).board(), 'no_session');
    expect((await attendant.line.board()).bus.id).toBe(bus.id);
  });
}
