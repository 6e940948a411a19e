import { childGroupSchema } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { afternoon, schoolDay } from './school-day';
import { expectRefusal, type World } from './world';

const HOUR = 60;
const DAY = 24 * HOUR;

export function todayContract(world: World) {
  it('counts buses and children, and names those behind each number', async () => {
    const { api, school, one, two, id, today } = await afternoon(world);
    const trip = await one.start('from_school');
    await trip.board('Asha', 'Ben');
    await trip.send(world.explain(id('Chen'), 'staying'));
    await trip.drop('Asha');
    await two.run('from_school', ['Dev']);

    const { counts, buses, direction } = await today();
    expect(counts).toEqual({
      rodeIn: 6,
      onBus: 1,
      dropped: 2,
      explained: 1,
      didNotBoard: 0,
      unaccounted: 2,
    });
    expect(direction).toBe('from_school');
    expect(buses.from_school).toMatchObject({
      notStarted: [{ number: '3' }],
      running: [{ number: '1' }],
      ended: [{ number: '2' }],
    });
    const names = [];
    for (const group of childGroupSchema.options) {
      const { children } = await api.today.names(school.id, group);
      names.push(children.map(({ name }) => name).join());
    }
    expect(names).toEqual(['Asha,Ben,Chen,Dev,Eli,Fay', 'Ben', 'Asha,Dev', 'Chen', '']);
  });

  it('misses a child who rode in at their bus’s first drop, and from then on', async () => {
    const { one, two, three, unaccounted } = await afternoon(world);
    await two.run('from_school');
    await three.run('from_school');
    const trip = await one.start('from_school');
    await trip.board('Asha', 'Ben');
    expect(await unaccounted()).toEqual([]);
    await trip.drop('Asha', 'Ben');
    expect(await unaccounted()).toEqual(['Chen no_ride_home']);
    await trip.end();
    world.wait(20 * DAY);
    expect(await unaccounted()).toEqual(['Chen no_ride_home']);
  });

  it('lists under "Did not board" those whom the bus to school left with no reason', async () => {
    const { api, school, one, id, today } = await schoolDay(world);
    const trip = await one.start('to_school');
    await trip.send(world.mark(id('Asha')), world.explain(id('Ben'), 'absent'));
    expect((await today()).counts.didNotBoard).toBe(0);
    await trip.end();
    expect(await today()).toMatchObject({ flags: [], counts: { didNotBoard: 1, explained: 1 } });
    expect((await api.today.names(school.id, 'didNotBoard')).children).toMatchObject([
      { name: 'Chen' },
    ]);
  });

  it('does not miss a child who is still on the bus to school', async () => {
    const { one, two, today } = await schoolDay(world);
    await (await one.start('to_school')).board('Asha');
    await two.run('from_school');
    expect((await today()).counts).toMatchObject({ onBus: 1, rodeIn: 0, unaccounted: 0 });
    world.wait(4 * HOUR);
    expect((await today()).counts).toMatchObject({ onBus: 0, rodeIn: 0, unaccounted: 1 });
  });

  it('flags a bus at 18:00 if its riders rode in', async () => {
    const { one, two, three, flags } = await schoolDay(world);
    await one.run('to_school', ['Ben']);
    for (const bus of [two, three]) await bus.run('to_school', []);
    world.wait(10.5 * HOUR - 1);
    expect(await flags()).toEqual([]);
    world.wait(1);
    expect(await flags()).toEqual(['bus_not_started 1', 'no_ride_home 1 Ben']);
  });

  it('follows a child to another bus, once its guest is matched', async () => {
    const { api, one, two, three, id, unaccounted, flags, today } = await afternoon(world);
    const [broken, other] = [await one.start('from_school'), await two.start('from_school')];
    await three.run('from_school');
    await broken.board('Asha', 'Ben');
    await broken.send(
      world.explain(id('Asha'), 'transferred'),
      world.explain(id('Ben'), 'returned'),
      world.explain(id('Chen'), 'other_bus'),
    );
    await broken.end();
    expect(await unaccounted()).toEqual(['Ben brought_back']);

    world.wait(1);
    const guest = world.guest('asha r');
    await other.board('Dev', 'Eli');
    await other.send(guest, world.mark(guest.id, 'dropped'));
    await other.drop('Dev', 'Eli');
    await other.end();
    expect(await flags()).toEqual([
      'brought_back 1 Ben',
      'guest_unmatched 2 asha r',
      'moved_not_found 1 Asha',
      'other_bus_not_found 1 Chen',
    ]);
    const match = (childId: string | null) =>
      api.today.matchGuest(two.id, {
        id: randomUUID(),
        tripId: other.trip.id,
        guestId: guest.id,
        childId,
      });
    await expectRefusal(match((await world.depot()).asha), 'unknown_child');
    await match(id('Asha'));
    await expectRefusal(match(id('Chen')), 'record_changed');
    expect(await flags()).toEqual(['brought_back 1 Ben', 'other_bus_not_found 1 Chen']);
    expect((await today()).counts.dropped).toBe(4);
    expect((await api.fleet.roster(two.id)).students.at(-1)).toMatchObject({
      name: 'asha r',
      matchedTo: { name: 'Asha' },
      rides: [{ status: 'dropped' }],
    });

    await match(null);
    expect(await flags()).toContain('moved_not_found 1 Asha');
  });

  it('does not take a child moved from bus to bus as found on the first', async () => {
    const { api, one, two, three, id, unaccounted } = await schoolDay(world);
    await three.run('to_school');
    const [first, second] = [await one.start('to_school'), await two.start('to_school')];
    await first.send(world.mark(id('Asha')), world.explain(id('Asha'), 'transferred'));
    world.wait(5);
    const guest = world.guest('Asha');
    await second.send(guest, world.explain(guest.id, 'transferred'));
    const match = { tripId: second.trip.id, guestId: guest.id, childId: id('Asha') };
    await api.today.matchGuest(two.id, { id: randomUUID(), ...match });
    await first.end();
    await second.end();
    expect(await unaccounted()).toEqual(['Asha moved_not_found']);
  });

  it('goes on missing a child who was not found when a late bus starts', async () => {
    const { one, two, id, unaccounted } = await schoolDay(world);
    const first = await one.start('to_school');
    await first.send(world.mark(id('Asha')), world.explain(id('Asha'), 'transferred'));
    await first.send(world.explain(id('Ben'), 'other_bus'));
    await first.end();
    world.wait(10);
    await (await two.start('to_school')).send(world.explain(id('Dev'), 'other_bus'));
    expect(await unaccounted()).toEqual(['Asha moved_not_found', 'Ben other_bus_not_found']);
  });

  it('does not count a child as having ridden in while they are between buses', async () => {
    const { one, two, id, today, resolve } = await schoolDay(world);
    const [broken, other] = [await one.start('to_school'), await two.start('to_school')];
    await broken.send(world.mark(id('Asha')), world.explain(id('Asha'), 'transferred'));
    await broken.end();
    expect((await today()).counts).toMatchObject({ rodeIn: 0, unaccounted: 0 });
    await other.end();
    expect((await today()).counts).toMatchObject({ rodeIn: 0, unaccounted: 1 });
    await resolve('moved_not_found', 'arrived', undefined, { otherBusId: two.id });
    expect((await today()).counts).toMatchObject({ rodeIn: 1, unaccounted: 0 });
  });

  it.each([
    ['before', ['Asha brought_back']],
    ['after', []],
  ])('weighs another bus’s boarding from %s a child was brought back', async (when, missed) => {
    const { api, one, two, id, unaccounted } = await schoolDay(world);
    const [own, other] = [await one.start('from_school'), await two.start('from_school')];
    await own.board('Asha');
    world.wait(30);
    await own.send(world.explain(id('Asha'), 'returned', world.at(-15)));
    const guest = world.guest('Asha', world.at(when === 'before' ? -20 : -10));
    await other.send(guest, world.mark(guest.id, 'dropped'));
    const match = { tripId: other.trip.id, guestId: guest.id, childId: id('Asha') };
    await api.today.matchGuest(two.id, { id: randomUUID(), ...match });
    expect(await unaccounted()).toEqual(missed);
  });

  it('keeps an answer about a child on a trip that is ended only later', async () => {
    const { api, one, unaccounted, resolve } = await schoolDay(world);
    const trip = await one.start('from_school');
    await trip.board('Asha', 'Ben');
    await trip.drop('Ben');
    world.wait(3 * DAY);
    expect((await api.fleet.findChildren('asha')).children).toMatchObject([
      { ride: { status: 'on_bus', flag: 'aboard_overdue', level: 'act_now' } },
    ]);

    await resolve('aboard_overdue', 'confirmed_safe');
    await trip.end();
    expect(await unaccounted()).toEqual([]);
  });

  it('does not show a drop that another phone disputes as the end of the matter', async () => {
    const { api, one, id, flag, unaccounted, resolve } = await schoolDay(world);
    const trip = await one.start('from_school');
    await trip.board('Asha');
    await trip.drop('Asha');
    await trip.send(world.explain(id('Asha'), 'returned'));
    expect((await flag('phones_disagree')).children).toMatchObject([{ tapped: ['returned'] }]);
    expect((await api.fleet.roster(one.id)).students[0]).toMatchObject({
      whereabouts: { place: 'unknown', level: 'act_now' },
    });

    await resolve('phones_disagree', 'returned');
    expect(await unaccounted()).toEqual(['Asha brought_back']);
  });

  it('counts the flags of each linked school, and shows no other school’s day', async () => {
    const { school, one, id } = await schoolDay(world);
    const quiet = await world.school();
    const trip = await one.start('from_school');
    await trip.board('Asha');
    await trip.end(false);
    const counts = await (await world.transporter(school, quiet)).api.today.flagCounts();
    expect(counts).toHaveLength(2);
    expect(counts).toContainEqual({
      schoolId: school.id,
      levels: { act_now: 1, check: 1, paperwork: 0 },
      unacknowledged: 1,
      urgent: [{ id: expect.any(String), kind: 'child_not_dropped', busNumber: '1', name: 'Asha' }],
    });
    expect(counts).toContainEqual(expect.objectContaining({ schoolId: quiet.id, urgent: [] }));

    const { today } = (await world.transporter(quiet)).api;
    await expectRefusal(today.read(school.id), 'other_school');
    await expectRefusal(today.history(school.id, id('Asha')), 'other_school');
    for (const childId of [id('Asha'), 'no-id']) {
      await expectRefusal(today.history(quiet.id, childId), 'unknown_child');
    }
  });

  it('keeps both of a day’s trips in Bus Detail, and 30 days of them in a history', async () => {
    const { school, one, id } = await schoolDay(world);
    for (const days of [1, 30]) {
      await one.run('to_school');
      await one.run('from_school');
      world.wait(days * DAY);
    }
    await one.run('to_school', ['Asha']);
    world.wait(8 * HOUR);
    const trip = await one.start('from_school');
    await trip.send({ ...world.explain(id('Asha'), 'collected'), driverName: 'Sam' });

    const { api } = await world.transporter(school);
    const { trips, students } = await api.fleet.roster(one.id);
    expect(trips).toMatchObject([{ boarded: 1 }, { notRiding: 1, driverName: 'Sam' }]);
    expect(students[0]).toMatchObject({
      rides: [{ status: 'boarded' }, { status: 'collected' }],
      listing: { to_school: { busNumber: '1' }, from_school: { stopName: 'Stop 1' } },
    });
    expect((await api.today.history(school.id, id('Asha'))).days).toMatchObject([
      { date: '2026-04-02', rides: [{ status: 'boarded' }, { records: [{ by: 'Sam' }] }] },
      { date: '2026-03-03', rides: [{ status: 'boarded' }, { status: 'dropped' }] },
    ]);
  });
}
