import type { Direction } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { schoolDay } from './school-day';
import type { World } from './world';

const HOUR = 60;
const DAY = 24 * HOUR;
const WEEK = 7 * DAY;

export function ordinaryDaysContract(world: World) {
  /** `at` moves the clock to so many minutes after 07:30 on the first Monday, looking all the way. */
  async function school(lists: string[][]) {
    const day = await schoolDay(world, lists);
    const start = Date.parse(world.at());
    const goTo = (minutes: number) => world.backend.clock.set(start + minutes * 60_000);
    async function quietAt(minutes: number) {
      goTo(minutes);
      expect(await day.flags(), `at ${world.at()}`).toEqual([]);
    }
    return { ...day, goTo, quietAt };
  }

  it('raises nothing for staggered buses, or on their half day, and flags one that is late', async () => {
    const { one, two, goTo, quietAt, today, flags } = await school([['Asha'], ['Dev']]);
    const timetable = [
      [0, one, 'to_school'],
      [60, two, 'to_school'],
      [8 * HOUR, one, 'from_school'],
      [10 * HOUR, two, 'from_school'],
    ] as const;
    for (const [minutes, bus, direction] of timetable) {
      goTo(minutes);
      await bus.run(direction);
    }
    for (const [week, homeSooner] of [
      [1, 0],
      [2, 4 * HOUR],
    ] as const) {
      for (const [minutes, bus, direction] of timetable) {
        await quietAt(week * WEEK + minutes + 19 - (direction === 'from_school' ? homeSooner : 0));
        await bus.run(direction);
      }
      await quietAt(week * WEEK + 16 * HOUR);
      expect((await today()).allClear).toBe(true);
    }
    goTo(3 * WEEK);
    await one.run('to_school');
    await quietAt(3 * WEEK + 98);
    world.wait(1);
    expect(await flags()).toEqual(['bus_not_started 2']);
  });

  it('raises nothing in a one-bus school whose driver starts early', async () => {
    const { one, quietAt, today } = await school([['Asha']]);
    await one.run('to_school');
    await quietAt(6 * HOUR);
    expect((await today()).obstacles).toEqual(['runs_to_come']);
    const trip = await one.start('from_school');
    await quietAt(8 * HOUR);
    await trip.board('Asha');
    await quietAt(9 * HOUR);
    await trip.drop('Asha');
    await trip.end();
    expect(await today()).toMatchObject({ allClear: true, flags: [] });
  });

  it('learns how long a route with no signal takes, and tells its driver', async () => {
    const { one, id, goTo, quietAt, flags } = await school([['Asha']]);
    /** It is 40 minutes long, and the phone is out of reach for 60 more. */
    async function outOfReach(day: number, direction: Direction = 'from_school') {
      goTo(day * DAY);
      const { trip, board, send } = await one.start(direction);
      await board('Asha');
      const at = world.at(40);
      return async () => {
        goTo(day * DAY + 100);
        await send(world.mark(id('Asha'), 'dropped', at));
        await one.line.endTrip(trip.id, true, { at });
      };
    }
    for (const day of [0, 1, 2]) await (await outOfReach(day))();
    await outOfReach(3);
    expect((await one.line.board()).usualMinutes).toEqual({ to_school: 90, from_school: 115 });
    await quietAt(3 * DAY + 114);
    world.wait(1);
    expect(await flags()).toEqual(['aboard_overdue 1 Asha']);
  });

  it('asks one quiet question on a holiday, and takes the answer back if a bus starts', async () => {
    const {
      api,
      school: { id },
      one,
      two,
      quietAt,
      today,
      flags,
    } = await school([['Asha'], ['Dev']]);
    for (const direction of ['to_school', 'from_school'] as const)
      for (const bus of [one, two]) await bus.run(direction);
    await quietAt(DAY + 12 * HOUR);
    expect(await today()).toMatchObject({ allClear: true, noBusesToday: null });
    await quietAt(WEEK + HOUR);
    const asked = await today();
    expect(asked).toMatchObject({ allClear: false, noBusesToday: 'ask' });
    await api.today.noBuses(id, { id: randomUUID(), date: asked.school.today });
    expect(await today()).toMatchObject({ allClear: true, noBusesToday: 'confirmed' });

    await one.run('to_school', []);
    expect(await flags()).toContain('bus_not_started 2');
  });

  it('stops expecting a bus that does not use the app', async () => {
    const { one, two, goTo, quietAt, resolve } = await school([['Asha'], ['Dev']]);
    for (const bus of [one, two]) await bus.run('to_school', []);
    goTo(WEEK);
    await one.run('to_school', []);
    world.wait(20);
    await resolve('bus_not_started', 'ran_unrecorded');
    goTo(2 * WEEK);
    await one.run('to_school', []);
    await quietAt(2 * WEEK + HOUR);
  });
}
