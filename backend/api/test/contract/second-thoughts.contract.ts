import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { schoolDay } from './school-day';
import { expectRefusal, type World } from './world';

const DAY = 24 * 60;

/** What the office, a transporter or a phone changes later must never hide a child. */
export function secondThoughtsContract(world: World) {
  async function afternoon() {
    const day = await schoolDay(world);
    const { api, one, two, three, today } = day;
    for (const bus of [one, two, three]) await bus.run('to_school');
    world.wait(8 * 60);
    const reopenable = async () => (await today()).corrections.filter((it) => it.reopenable);
    async function reopen(resolutionId: string, busId = one.id, id = randomUUID()) {
      const { tripId } = (await today()).corrections.find((it) => it.id === resolutionId)!;
      await api.today.reopen(busId, { id, resolutionId, tripId });
    }
    return { ...day, reopenable, reopen };
  }

  it('goes on missing a child whom the office removes while her bus is overdue', async () => {
    const { api, one, two, three, id, flags, history, resolve } = await afternoon();
    await one.run('from_school');
    await two.run('from_school');
    world.wait(10);
    await world.backend.removeChild(id('Fay'), three.id);
    world.wait(2 * DAY);
    await resolve('bus_not_started', 'not_running');
    expect(await flags()).toEqual(['no_ride_home 3 Fay']);
    const missing = { flag: 'no_ride_home', busNumber: '3' };
    expect((await api.fleet.findChildren('fay')).children).toMatchObject([{ ride: missing }]);
    expect((await api.fleet.roster(three.id)).flags).toMatchObject([
      { children: [{ name: 'Fay' }] },
    ]);
    expect((await history('Fay')).flags).toHaveLength(1);

    await resolve('no_ride_home', 'collected');
    expect(await flags()).toEqual([]);
  });

  it('reopens a bus check that was resolved by mistake, once, and keeps both on record', async () => {
    const { school, one, two, three, flags, resolve, reopen, reopenable, today } =
      await afternoon();
    for (const bus of [two, three]) await bus.run('from_school');
    const trip = await one.start('from_school');
    await trip.board('Asha', 'Ben', 'Chen');
    await trip.drop('Asha', 'Ben', 'Chen');
    await trip.end(false);
    world.wait(2 * DAY);
    const { id: resolutionId } = await resolve('no_bus_check', 'bus_searched');
    expect(await flags()).toEqual([]);
    await expectRefusal(reopen(resolutionId, two.id), 'flag_changed');

    const id = randomUUID();
    await Promise.all([reopen(resolutionId, one.id, id), reopen(resolutionId, one.id, id)]);
    await expectRefusal(reopen(resolutionId), 'flag_changed');
    expect(await flags()).toEqual(['no_bus_check 1']);
    expect(await reopenable()).toEqual([]);

    await resolve('no_bus_check', 'not_searched');
    await expectRefusal(reopen(resolutionId), 'flag_changed');
    expect(await today()).toMatchObject({
      flags: [],
      corrections: [
        { finding: 'not_searched', reopenable: true },
        { finding: 'reopened', flag: 'no_bus_check' },
        { finding: 'bus_searched' },
      ],
    });
    const { api } = await world.transporter(school);
    expect((await api.fleet.roster(one.id)).corrections[0]).toMatchObject({ reopenable: true });
  });

  it('reopens a bus that was said not to be running', async () => {
    const { two, three, flags, resolve, reopen } = await afternoon();
    for (const bus of [two, three]) await bus.run('from_school');
    const { id } = await resolve('bus_not_started', 'not_running');
    expect(await flags()).not.toContain('bus_not_started 1');
    await reopen(id);
    expect(await flags()).toContain('bus_not_started 1');
  });

  it('brings back just the late marks that one resolution left uncounted', async () => {
    const { api, one, flag, resolve, reopen, reopenable, unaccounted } = await afternoon();
    const { board } = await one.run('from_school', []);
    world.wait(2 * DAY);
    await board('Asha');
    const mistake = await resolve('late_action', 'not_counted');
    await board('Ben');
    await resolve('late_action', 'not_counted');
    await board('Chen');
    const stale = { id: randomUUID(), flagId: (await flag('late_action')).id };

    await reopen(mistake.id);
    const unseen = api.today.resolve(one.id, { ...stale, finding: 'not_counted' });
    await expectRefusal(unseen, 'flag_changed');
    await resolve('late_action', 'counted');
    expect(await unaccounted()).toEqual(
      expect.arrayContaining([
        'Asha child_not_dropped',
        'Ben no_ride_home',
        'Chen child_not_dropped',
      ]),
    );
    expect(await reopenable()).toHaveLength(1);
  });

  it('counts no late undo of a boarding that another phone tapped too, whenever it did', async () => {
    const { one, id, resolve, lastRide } = await afternoon();
    const { trip, send, end } = await one.start('from_school');
    const { line } = await world.driver(one);
    const second = (name: string) => line.sendActions(trip.id, [world.mark(id(name))]);
    const taps = ['Asha', 'Ben', 'Chen'].map((name) => world.mark(id(name)));
    const slip = world.guest('Zed');
    await send(...taps, slip);
    await second('Asha');
    await end();
    await second('Ben');
    await second('Chen');
    await send(world.mark(slip.id), ...[...taps, slip].map((tap) => world.undo(tap)));
    await resolve('late_action', 'counted');

    for (const name of ['Asha', 'Ben', 'Chen']) {
      expect(await lastRide(name), name).toMatchObject({ flag: 'child_not_dropped' });
    }
    expect(await lastRide(slip.id)).toMatchObject({ status: 'not_marked' });
  });
}
