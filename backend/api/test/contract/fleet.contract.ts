import type { Direction } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectRefusal, type World } from './world';

export function fleetContract(world: World) {
  async function watchedTrip(direction: Direction) {
    const running = await world.onTrip(direction);
    const { fleet } = (await world.transporter(running.school)).api;
    const roster = () => fleet.roster(running.bus.id);
    /** The bus's row in the list, which its roster must agree with. */
    const row = async () => {
      const listed = (await fleet.buses(running.school.id)).find(({ id }) => id === running.bus.id);
      expect((await roster()).bus).toEqual(listed);
      return listed!;
    };
    const kinds = async () => (await roster()).flags.map(({ kind }) => kind);
    return { ...running, fleet, roster, row, kinds };
  }

  it('lists a school’s buses by number, with counts and code status', async () => {
    const [school, empty] = [await world.school(), await world.school()];
    const crowded = await world.bus(school, { number: '10', capacity: 2 });
    await world.bus(school, { number: '2', names: [] });
    const { fleet } = (await world.transporter(school, empty)).api;
    await fleet.generateCode(crowded.id);

    const idle = { routeName: 'Lake Road', trip: null, lastHeardAt: null, firstFlag: null };
    expect(await fleet.buses(school.id)).toMatchObject([
      { ...idle, number: '2', studentCount: 0, capacity: 40, hasDriverCode: false },
      { ...idle, number: '10', studentCount: 3, capacity: 2, hasDriverCode: true },
    ]);
    expect(await fleet.buses(empty.id)).toEqual([]);
    const unmarked = { rides: [], whereabouts: { place: 'not_seen' }, refused: [] };
    expect((await fleet.roster(crowded.id)).students).toMatchObject(Array(3).fill(unmarked));
  });

  it('refuses other schools and their buses, from the moment of an unlink', async () => {
    const { school, bus, line } = await world.depot();
    const { api, email } = await world.transporter(school);
    await api.fleet.roster(bus.id);
    await world.backend.unlink(email, school.id);

    expect((await api.account.read()).schools).toEqual([]);
    for (const id of [school.id, randomUUID(), 'no-id']) {
      await expectRefusal(api.fleet.buses(id), 'other_school');
    }
    const { roster, driverCode, generateCode, regenerateCode } = api.fleet;
    for (const call of [roster, driverCode, generateCode, regenerateCode]) {
      for (const id of [bus.id, randomUUID(), 'no-id']) await expectRefusal(call(id), 'other_bus');
    }
    expect((await line.board()).bus.id).toBe(bus.id);
  });

  it('shows the running trip’s counts and each child’s standing marks', async () => {
    const { school, trip, send, asha, ben, chen, row, roster } = await watchedTrip('from_school');
    world.wait(1);
    const boardedAt = world.at();
    const mistake = world.mark(chen);
    await send(world.mark(asha), world.mark(ben), mistake, world.undo(mistake));
    world.wait(5);
    await send(world.mark(asha, 'dropped'));

    expect(await row()).toMatchObject({
      trip: { ...trip, total: 3, boarded: 2, dropped: 1 },
      lastHeardAt: world.at(),
      utcOffsetMinutes: 330,
      firstFlag: null,
    });
    expect(await roster()).toMatchObject({
      school: { ...school, today: '2026-03-02' },
      serverTime: world.at(),
      students: [
        {
          name: 'Asha',
          classSection: '4B',
          stopName: 'Stop 1',
          rides: [{ boardedAt, droppedAt: world.at() }],
        },
        { name: 'Ben', rides: [{ boardedAt, droppedAt: null }] },
        { name: 'Chen', rides: [{ boardedAt: null, droppedAt: null }] },
      ],
    });
  });

  it('flags a child not dropped and a missing check, through the next trip', async () => {
    const { line, trip, send, asha, row, kinds } = await watchedTrip('from_school');
    await send(world.mark(asha));
    await line.endTrip(trip.id, false);
    expect(await row()).toMatchObject({
      levels: { act_now: 1, check: 1, paperwork: 0 },
      firstFlag: 'child_not_dropped',
    });

    world.wait(1);
    await line.startTrip('to_school');
    expect(await kinds()).toEqual(['child_not_dropped', 'no_bus_check']);
  });

  it('flags a tap that arrives days after its trip, and names its child', async () => {
    const { school, bus, line, trip, send, asha, roster } = await watchedTrip('to_school');
    const late = world.mark(asha);
    await line.endTrip(trip.id, true);
    const other = await world.bus(school, { number: '8', names: [] });
    await world.backend.moveChild(asha, bus.id, other.id);
    world.wait(3 * 24 * 60);
    await send(late);

    expect((await roster()).flags).toContainEqual(
      expect.objectContaining({
        kind: 'late_action',
        children: [expect.objectContaining({ name: 'Asha', tapped: ['boarded'] })],
      }),
    );
  });

  it('shows actions that came after the end beside their children', async () => {
    const { line, trip, send, asha, ben, roster, kinds } = await watchedTrip('to_school');
    const mark = world.mark(asha);
    await send(mark);
    world.wait(1);
    const late = [world.undo(mark), world.mark(ben)] as const;
    await line.endTrip(trip.id, true);
    expect(await kinds()).toEqual([]);
    world.wait(2);
    await send(...late);

    expect(await kinds()).toEqual(['late_action']);
    const refusal = { direction: 'to_school', reason: 'trip_ended', at: world.at(-2) };
    expect((await roster()).students).toMatchObject([
      { refused: [{ ...refusal, id: late[0].id, action: 'undo' }] },
      { refused: [{ ...refusal, id: late[1].id, action: 'boarded' }] },
      { refused: [] },
    ]);
  });

  it('keeps a moved rider on the roster, and tells a newcomer from a child not marked', async () => {
    const { school, bus, line, trip, send, asha, row, roster } = await watchedTrip('to_school');
    const other = await world.bus(school, { number: '8', names: ['Dev', 'Eli'] });
    await send(world.mark(asha));
    await line.endTrip(trip.id, true);
    await world.backend.moveChild(asha, bus.id, other.id);
    for (const child of other.childIds) await world.backend.moveChild(child, other.id, bus.id);

    expect(await row()).toMatchObject({ studentCount: 4, trip: { total: 3, boarded: 1 } });
    expect((await roster()).students).toMatchObject([
      { name: 'Asha', onList: false, rides: [{ boardedAt: world.at() }] },
      { name: 'Ben', rides: [{ status: 'not_marked' }] },
      { name: 'Chen', rides: [{ status: 'not_marked' }] },
      { name: 'Dev', rides: [] },
      { name: 'Eli', rides: [] },
    ]);
  });
}
