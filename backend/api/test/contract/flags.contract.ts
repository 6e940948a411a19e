import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { schoolDay } from './school-day';
import { expectRefusal, type World } from './world';

const DAY = 24 * 60;

export function flagsContract(world: World) {
  async function notDropped(names = ['Asha', 'Ben']) {
    const day = await schoolDay(world, [names, ['Dev Rao']]);
    const running = await day.one.start('from_school');
    await running.board(...names);
    await running.end();
    return { ...day, ...running };
  }

  it('keeps when a flag opened, who took it up, and who closed it and why', async () => {
    const { api, school, email, flag, today, resolve } = await notDropped();
    const { id, openedAt } = await flag('child_not_dropped');
    world.wait(1);
    const acknowledged = { at: world.at(), by: email };
    await api.today.acknowledge(school.id, id);
    world.wait(1);
    await (await world.transporter(school)).api.today.acknowledge(school.id, id);
    expect((await today()).flags).toMatchObject([{ acknowledged }, { acknowledged }]);
    expect(await api.today.flagCounts()).toMatchObject([{ levels: { act_now: 2 }, urgent: [] }]);

    await resolve('child_not_dropped', 'dropped');
    const closed = { at: world.at(), by: email, why: 'dropped' };
    expect(await api.today.flag(school.id, id)).toMatchObject({
      openedAt,
      acknowledged,
      closed,
      findings: [],
    });
    const other = await world.school();
    await expectRefusal(
      (await world.transporter(other)).api.today.flag(other.id, id),
      'unknown_flag',
    );
  });

  it('closes a flag that the record answers, and tells one that another has replaced', async () => {
    const { api, school, one, today } = await schoolDay(world);
    const trip = await one.start('from_school');
    await trip.board('Asha', 'Ben');
    world.wait(90);
    const { flags } = await today();
    await trip.drop('Asha');
    await trip.end();
    const closed: Record<string, unknown> = {};
    for (const { id, children } of flags)
      closed[children[0]!.name] = (await api.today.flag(school.id, id)).closed;
    expect(closed).toMatchObject({
      Asha: { by: null, why: 'recorded' },
      Ben: { by: null, why: 'replaced' },
    });
  });

  it('raises a morning trip with no check to Act now after five minutes, to be taken up anew', async () => {
    const { api, school, one, flag } = await schoolDay(world);
    const trip = await one.start('to_school');
    await trip.board('Asha');
    await trip.end(false);
    const { id, level } = await flag('no_bus_check');
    expect(level).toBe('check');
    await api.today.acknowledge(school.id, id);
    world.wait(5);
    expect(await flag('no_bus_check')).toMatchObject({
      id,
      level: 'act_now',
      acknowledged: null,
      findings: ['bus_searched'],
    });
  });

  it('lists first those who may be on a bus, longest first, a page at a time', async () => {
    const names = Array.from({ length: 30 }, (_, index) => `Child ${index}`);
    const { api, school, one, two, id, today } = await schoolDay(world, [names, ['Dev', 'Eli']]);
    const parked = await two.start('from_school');
    await parked.send(world.mark(id('Eli')), world.explain(id('Eli'), 'returned'));
    world.wait(1);
    await parked.board('Dev');
    world.wait(1);
    const trip = await one.start('from_school');
    await trip.board(...names);
    await trip.end(false);
    world.wait(90);

    const { flags, levels, counts } = await today();
    expect([flags.length, levels, counts.unaccounted]).toEqual([
      25,
      { act_now: 32, check: 1, paperwork: 0 },
      32,
    ]);
    expect(flags[0]).toMatchObject({ kind: 'aboard_overdue', children: [{ name: 'Dev' }] });
    const rest = await api.today.flags(school.id, { level: 'act_now', offset: 25 });
    expect(rest).toMatchObject({ total: 32, next: null });
    expect(rest.flags.at(-1)!.kind).toBe('brought_back');
    expect(new Set([...flags, ...rest.flags].map((flag) => flag.id)).size).toBe(32);
    expect(await api.today.flags(school.id, { busId: one.id })).toMatchObject({
      total: 31,
      next: 25,
    });
  });

  it('makes Paperwork of a flag while its child has boarded since, and closes only that together', async () => {
    const { api, school, one, id, today, flags, history } = await notDropped();
    world.wait(DAY);
    const { send } = await one.start('to_school');
    const slip = world.mark(id('Ben'));
    await send(world.mark(id('Asha')), slip);
    expect((await today()).levels).toEqual({ act_now: 0, check: 0, paperwork: 2 });
    await send(world.undo(slip));
    const { levels, serverTime } = await today();
    expect(levels).toEqual({ act_now: 1, check: 0, paperwork: 1 });

    await api.today.closePaperwork(school.id, { id: randomUUID(), openedBy: serverTime });
    expect(await flags()).toEqual(['child_not_dropped 1 Ben']);
    expect((await history('Asha')).days[1]!.rides).toMatchObject([
      { status: 'not_dropped', corrections: [{ finding: 'not_followed_up' }] },
    ]);
  });

  it('voids a trip only when everyone aboard is answered for', async () => {
    const { api, one, trip, resolve, flags } = await notDropped();
    const request = { id: randomUUID(), tripId: trip.id };
    expect((await api.fleet.roster(one.id)).trips).toMatchObject([{ stillAboard: 2 }]);
    await expectRefusal(api.today.voidTrip(one.id, request), 'children_aboard');
    await resolve('child_not_dropped', 'confirmed_safe');
    await api.today.voidTrip(one.id, request);
    await api.today.voidTrip(one.id, request);
    expect(await flags()).toEqual([]);
    expect((await one.start('from_school')).trip.id).not.toBe(trip.id);
  });

  it('suggests the one child who has a guest’s name', async () => {
    const { one, id, today } = await schoolDay(world, [
      ['Asha Rao'],
      ['Zoë Li', 'Sam Roy', 'Sam Roy'],
    ]);
    const trip = await one.start('to_school');
    await trip.board('Asha Rao');
    await trip.send(...['li, zoe', 'Sam Roy', 'Asha Rao'].map((name) => world.guest(name)));
    const suggested = (await today()).flags.flatMap(
      ({ children }) => children[0]!.suggestedMatch ?? [],
    );
    expect(suggested).toMatchObject([{ id: id('Zoë Li'), name: 'Zoë Li' }]);
  });

  it('is not all clear while a phone holds taps, and flags it ten minutes after End', async () => {
    const { one, today, flags } = await schoolDay(world, [['Asha']]);
    const { trip } = await one.run('from_school');
    const { line } = await world.driver(one);
    await line.holding([{ tripId: trip.id, count: 2 }]).board();
    world.wait(9);
    expect(await today()).toMatchObject({ obstacles: ['taps_held'], flags: [] });
    world.wait(1);
    expect(await flags()).toEqual(['taps_held 1']);
    await line.holding([]).board();
    expect((await today()).allClear).toBe(true);
  });

  it('raises a call for help at once, with the number to call back', async () => {
    const { one, flag, flags, resolve } = await schoolDay(world);
    const call = () =>
      one.line.askForHelp({ id: randomUUID(), driverName: 'Sam', driverPhone: '555 0100' });
    await call();
    expect(await flag('need_help')).toMatchObject({
      level: 'act_now',
      driverName: 'Sam',
      driverPhone: '555 0100',
    });
    await resolve('need_help', 'dealt_with');
    expect(await flags()).toEqual([]);
    await call();
    expect(await flags()).toEqual(['need_help 1']);
  });
}
