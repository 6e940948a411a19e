import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { schoolDay } from './school-day';
import type { World } from './world';

const HOUR = 60;
const DAY = 24 * HOUR;
const MONDAY = '2026-03-02';

export function lateNewsContract(world: World) {
  /** Asha and Ben have ridden in on Bus 1, and Dev on Bus 2. It is 15:30. */
  async function atSchool() {
    const day = await schoolDay(world, [['Asha', 'Ben'], ['Dev']]);
    for (const bus of day.buses) await bus.run('to_school');
    world.wait(8 * HOUR);
    return day;
  }

  it('looks for a child whose Collected is taken back after the bus has left', async () => {
    const { api, school, one, two, id, unaccounted } = await atSchool();
    const [slip, club] = [randomUUID(), randomUUID()];
    await api.plans.add(school.id, id('Asha'), { id: slip, reason: 'collected', from: MONDAY });
    await api.plans.add(school.id, id('Ben'), {
      id: club,
      reason: 'staying',
      from: MONDAY,
      days: ['mon'],
    });
    world.wait(1);
    await one.run('from_school', []);
    await two.run('from_school');
    world.wait(10);
    for (const plan of [slip, club]) await api.plans.end(school.id, plan);
    expect(await unaccounted()).toEqual(['Asha no_ride_home']);
  });

  it('keeps a child who may be asleep on the morning bus at Act now, whatever is said of the ride home', async () => {
    const { one, id, unaccounted } = await schoolDay(world, [['Asha']]);
    await (await one.start('to_school')).board('Asha');
    world.wait(8 * HOUR);
    const home = randomUUID();
    await one.line.startTrip('from_school', { id: home, at: world.at() });
    await one.line.sendActions(home, [world.explain(id('Asha'), 'other_bus')]);
    await one.line.endTrip(home, false);
    expect(await unaccounted()).toEqual(['Asha aboard_overdue']);
  });

  it('counts no search of a bus from before another phone’s drops', async () => {
    const { one, id, flags, resolve } = await schoolDay(world, [['Asha']]);
    const trip = await one.start('from_school');
    await trip.board('Asha');
    await trip.end(false);
    await resolve('no_bus_check', 'bus_searched');
    world.wait(35);
    await trip.send(world.mark(id('Asha'), 'dropped', world.at(DAY)));
    await resolve('late_action', 'counted');
    expect(await flags()).toEqual(['no_bus_check 1']);
    await resolve('no_bus_check', 'bus_searched');
    expect(await flags()).toEqual([]);
  });

  it('is not all clear past midnight while a late bus is awaited', async () => {
    const { two, resolve, today } = await atSchool();
    await two.run('from_school');
    world.wait(8 * HOUR + 20);
    await resolve('bus_not_started', 'running_late');
    world.wait(15);
    expect(await today()).toMatchObject({ flags: [], obstacles: ['runs_to_come'] });
  });

  it('flags the taps that a phone holds of an earlier day, though their trip never came', async () => {
    const { one, flags, resolve, today } = await schoolDay(world, [['Asha']]);
    const held = { tripId: randomUUID(), date: MONDAY, direction: 'to_school', count: 9 } as const;
    world.wait(3 * DAY);
    await one.line.holding([held]).board();
    expect(await flags()).toEqual(['taps_held 1']);
    await resolve('taps_held', 'dealt_with');
    expect((await today()).allClear).toBe(true);
  });

  it("flags a second phone's taps of yesterday, after the first phone's were sent", async () => {
    const { one, flags } = await schoolDay(world, [['Asha']]);
    const { trip } = await one.run('from_school');
    const held = [{ tripId: trip.id, count: 2 }];
    await one.line.holding(held).board();
    world.wait(10);
    expect(await flags()).toEqual(['taps_held 1']);
    await one.line.holding([]).board();
    world.wait(DAY - HOUR);
    expect(await flags()).toEqual([]);

    const { line } = await world.driver(one);
    await line.holding(held).board();
    expect(await flags()).toEqual(['taps_held 1']);
  });

  it('takes an answer to a late change that was flagged before its bus started', async () => {
    const { one, two, id, flags, resolve, history } = await atSchool();
    await two.run('from_school');
    await world.backend.moveChild(id('Asha'), one.id, two.id);
    expect(await flags()).toContain('ride_changed 1 Asha');
    await one.run('from_school');
    await resolve('ride_changed', 'dealt_with');
    expect(await flags()).toEqual([]);
    const { rides } = (await history('Asha')).days[0]!;
    expect(rides.filter(({ direction }) => direction === 'from_school')).toHaveLength(1);
  });
}
