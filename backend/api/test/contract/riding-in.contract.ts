import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { schoolDay } from './school-day';
import type { World } from './world';

export function ridingInContract(world: World) {
  it('keeps a child on the bus to school when their way home is explained ahead', async () => {
    const { api, one, today, history } = await schoolDay(world);
    const found = async () => (await api.fleet.findChildren('asha')).children[0]?.ride?.status;
    const trip = await one.start('to_school');
    await trip.board('Asha');
    const home = (await history('Asha')).days[0]!.rides[1]!;
    await api.today.correct(one.id, {
      ...home,
      id: randomUUID(),
      was: home.status,
      status: 'collected',
    });
    expect((await today()).counts).toMatchObject({ onBus: 1, rodeIn: 0, explained: 0 });
    expect(await found()).toBe('on_bus');

    await trip.end();
    expect((await today()).counts).toMatchObject({ onBus: 0, rodeIn: 1, explained: 1 });
    expect(await found()).toBe('collected');
  });

  it.each([
    ['arrived', ['Fay no_ride_home']],
    ['confirmed_safe', []],
  ] as const)('expects home only a child whom the other bus took: %s', async (finding, missed) => {
    const { one, two, three, id, today, resolve, unaccounted, lastRide } = await schoolDay(world);
    const trip = await three.start('to_school');
    await trip.send(world.explain(id('Fay'), 'other_bus'));
    await trip.end();
    for (const bus of [one, two]) await bus.run('to_school', []);
    await resolve('other_bus_not_found', finding, undefined, { otherBusId: one.id });
    expect((await today()).counts.rodeIn).toBe(missed.length);

    world.wait(8 * 60);
    await three.run('from_school', []);
    expect(await unaccounted()).toEqual(missed);
    expect((await lastRide('Fay')).flag).toBe(missed.length > 0 ? 'no_ride_home' : null);
    world.wait(16 * 60);
    expect(await unaccounted()).toEqual(missed);
  });

  it('tells the driver home of a child who rode in as another bus’s guest', async () => {
    const { one, two, id, asGuest } = await schoolDay(world);
    await asGuest(await two.start('to_school'), 'Asha');
    expect((await one.line.board()).rodeInIds).toEqual([id('Asha')]);
  });

  it('does not count as having ridden in a child whom an adult took on the way', async () => {
    const { one, id, today, resolve } = await schoolDay(world);
    const broken = await one.start('to_school');
    await broken.send(world.mark(id('Asha')), world.explain(id('Asha'), 'transferred'));
    await broken.end();
    await resolve('moved_not_found', 'handed_over');
    expect((await today()).counts).toMatchObject({ rodeIn: 0, explained: 1, unaccounted: 0 });
  });
}
