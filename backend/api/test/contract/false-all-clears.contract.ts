import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { afternoon, schoolDay } from './school-day';
import { expectRefusal, type World } from './world';

const HOUR = 60;
const DAY = 24 * HOUR;

export function falseAllClearsContract(world: World) {
  const oneBus = () => schoolDay(world, [['Asha', 'Ben']]);

  it.each(['a transporter', 'the driver home'])(
    'looks for a child who rode in, whom %s called absent',
    async (who) => {
      const { api, one, id, history, unaccounted } = await oneBus();
      for (const ride of who === 'a transporter' ? (await history('Asha')).days[0]!.rides : []) {
        await api.today.correct(one.id, {
          ...ride,
          id: randomUUID(),
          was: 'not_marked',
          status: 'absent',
        });
      }
      await one.run('to_school');
      world.wait(8 * HOUR);
      const home = await one.start('from_school');
      await home.send(world.explain(id('Asha'), 'absent'));
      await home.board('Ben');
      await home.drop('Ben');
      expect((await one.line.board()).rodeInIds).toContain(id('Asha'));
      expect(await unaccounted()).toEqual(['Asha no_ride_home']);
    },
  );

  it('takes no drop from before the ride in as a ride home, until that trip is voided', async () => {
    const { api, one, unaccounted, today, lastRide } = await oneBus();
    const { trip } = await one.run('from_school');
    world.wait(10);
    await one.run('to_school');
    expect(await unaccounted()).toEqual(['Asha no_ride_home', 'Ben no_ride_home']);

    await api.today.voidTrip(one.id, { id: randomUUID(), tripId: trip.id });
    expect(await today()).toMatchObject({ flags: [], allClear: false, counts: { dropped: 0 } });
    expect(await lastRide('Asha')).toMatchObject({ tripState: 'void', status: 'dropped' });
    world.wait(8 * HOUR);
    await one.run('from_school');
    expect((await today()).allClear).toBe(true);
  });

  it('takes no ride home from a transporter before the bus is due', async () => {
    const { api, one, history } = await oneBus();
    await one.run('to_school');
    const home = (await history('Asha')).days[0]!.rides[1]!;
    expect(home.choices.map(({ status }) => status)).not.toContain('dropped');
    const request = { ...home, id: randomUUID(), was: home.status, status: 'dropped' as const };
    await expectRefusal(api.today.correct(one.id, request), 'finding_does_not_fit');
  });

  it('raises every flag of a trip that arrives three days late', async () => {
    const { one, id, flags, resolve } = await oneBus();
    await one.run('to_school');
    const [tripId, at] = [randomUUID(), world.at(8 * HOUR)];
    world.wait(3 * DAY);
    expect(await flags()).toEqual(['bus_not_started 1', 'no_ride_home 1 Asha Ben']);
    await resolve('bus_not_started', 'not_running');

    await one.line.startTrip('from_school', { id: tripId, at });
    await one.line.sendActions(tripId, [world.mark(id('Asha'), 'boarded', at)]);
    await one.line.endTrip(tripId, true, { at });
    expect(await flags()).toEqual(['child_not_dropped 1 Asha', 'no_ride_home 1 Ben']);
  });

  it('looks for a child under the bus that was to take her, whatever the roster does', async () => {
    const { one, two, id, flags } = await afternoon(world);
    await world.backend.removeChild(id('Asha'), one.id);
    const later = await two.start('from_school');
    world.wait(1);
    const trip = await one.start('from_school');
    await trip.board('Chen');
    await trip.drop('Chen');
    expect(await flags()).toEqual(['no_ride_home 1 Asha Ben']);

    world.wait(1);
    await world.backend.moveChild(id('Ben'), one.id, two.id);
    expect(await flags()).toEqual(['no_ride_home 1 Asha Ben']);
    world.wait(1);
    await world.backend.removeChild(id('Ben'), two.id);
    expect(await flags()).toEqual(['no_ride_home 1 Asha Ben']);
    await later.board('Ben');
    expect(await flags()).toEqual(['no_ride_home 1 Asha']);
  });

  it.each([
    ['to_school', ['Asha aboard_overdue']],
    ['from_school', ['Asha aboard_overdue', 'Ben no_ride_home']],
  ] as const)('names a child aboard a trip %s that is never ended', async (direction, missing) => {
    const { one, flag, today, unaccounted } = await oneBus();
    if (direction === 'from_school') await one.run('to_school');
    await (await one.start(direction)).board('Asha');
    world.wait(89);
    expect(await today()).toMatchObject({ flags: [], allClear: false });
    world.wait(1);
    expect(await unaccounted()).toEqual(missing);
    expect(await flag('aboard_overdue')).toMatchObject({ level: 'act_now', since: world.at(-90) });
  });

  it('hears a refused "Brought back" about a child whom another phone called collected', async () => {
    const { one, id, flag } = await oneBus();
    const { trip, send } = await one.start('from_school');
    const boarding = world.mark(id('Asha'));
    await send(boarding, world.undo(boarding), world.explain(id('Asha'), 'collected'));
    world.wait(20);
    const { line } = await world.driver(one);
    const { results } = await line.sendActions(trip.id, [world.explain(id('Asha'), 'returned')]);
    expect(results).toMatchObject([{ reason: 'not_boarded' }]);
    expect(await flag('phones_disagree')).toMatchObject({
      level: 'act_now',
      children: [{ name: 'Asha', status: 'collected', tapped: ['returned'] }],
    });
  });

  it('does not find a moved child by a drop from before the move', async () => {
    const { one, two, id, asGuest, unaccounted } = await schoolDay(world);
    const [own, other] = [await one.start('from_school'), await two.start('from_school')];
    await own.board('Asha');
    world.wait(5);
    await other.send(world.mark(await asGuest(other, 'Asha'), 'dropped'));
    await other.end();
    world.wait(30);
    await own.send(world.explain(id('Asha'), 'transferred'));
    await own.end();
    expect(await unaccounted()).toEqual(['Asha moved_not_found']);
  });

  it('counts no bus check from before another phone’s drops', async () => {
    const { one, id, flags, resolve } = await oneBus();
    const trip = await one.start('from_school');
    await trip.board('Asha');
    world.wait(10);
    await trip.end();
    world.wait(35);
    await trip.send(world.mark(id('Asha'), 'dropped'));
    await resolve('late_action', 'counted');
    expect(await flags()).toEqual(['no_bus_check 1']);
  });

  it('counts no bus check from the next morning', async () => {
    const { one, flags } = await oneBus();
    const trip = await one.start('from_school');
    await trip.board('Asha');
    await trip.drop('Asha');
    await trip.end(false);
    world.wait(DAY);
    await trip.end(true);
    expect(await flags()).toEqual(['no_bus_check 1']);
  });

  it('takes back a mistaken drop and leaves the child on the bus', async () => {
    const { one, correct, lastRide, today } = await oneBus();
    const trip = await one.start('from_school');
    await trip.board('Asha');
    await trip.drop('Asha');
    const takesBack = { kind: 'dropped', at: world.at() };
    expect((await lastRide('Asha')).choices).toEqual(
      ['on_bus', 'transferred', 'returned'].map((status) => ({ status, takesBack })),
    );
    await expectRefusal(correct('Asha', 'not_marked'), 'finding_does_not_fit');
    await correct('Asha', 'on_bus');
    expect((await today()).counts).toMatchObject({ onBus: 1, dropped: 0 });
  });

  it('joins answers about a bus that had not started to its trip, whose taps then decide', async () => {
    const { one, id, resolve, history, unaccounted } = await oneBus();
    await one.run('to_school');
    const [tripId, at] = [randomUUID(), world.at(8 * HOUR)];
    world.wait(11 * HOUR);
    await resolve('no_ride_home', 'dropped');
    expect(await unaccounted()).toEqual([]);

    await one.line.startTrip('from_school', { id: tripId, at });
    await one.line.sendActions(
      tripId,
      (['boarded', 'dropped'] as const).map((kind) => world.mark(id('Asha'), kind, at)),
    );
    await one.line.endTrip(tripId, true, { at });
    expect(await unaccounted()).toEqual(['Ben no_ride_home']);
    for (const [name, status] of [
      ['Asha', 'dropped'],
      ['Ben', 'not_marked'],
    ] as const) {
      const [, ...home] = (await history(name)).days[0]!.rides;
      expect(home).toMatchObject([{ tripId, status, corrections: [{ finding: 'dropped' }] }]);
    }
  });

  it('gives a bus that is running late 20 minutes, and no more', async () => {
    const { one, flags, resolve, today } = await oneBus();
    await one.run('to_school', ['Asha']);
    world.wait(11 * HOUR);
    await resolve('bus_not_started', 'running_late');
    world.wait(19);
    expect(await today()).toMatchObject({ flags: [], obstacles: ['runs_to_come'] });
    world.wait(1);
    expect(await flags()).toEqual(['bus_not_started 1', 'no_ride_home 1 Asha']);
  });

  it('asks which other bus took a child, and holds that bus to a drop', async () => {
    const { api, school, one, two, three, flag, resolve, unaccounted } = await afternoon(world);
    await three.run('from_school');
    const other = await two.start('from_school');
    await other.board('Dev', 'Eli');
    await one.run('from_school', ['Chen']);
    expect(
      (await api.today.flag(school.id, (await flag('no_ride_home')).id)).otherBuses,
    ).toMatchObject([
      { number: '2', running: true },
      { number: '3', running: false },
    ]);
    for (const vague of [{ dropped: true }, { otherBusId: two.id }]) {
      await expectRefusal(resolve('no_ride_home', 'arrived', ['Asha'], vague), 'other_bus_needed');
    }
    await resolve('no_ride_home', 'arrived', ['Asha'], { otherBusId: two.id, dropped: false });
    await resolve('no_ride_home', 'arrived', ['Ben'], { otherBusId: three.id, dropped: true });
    await other.drop('Dev', 'Eli');
    expect(await unaccounted()).toEqual([]);
    await other.end();
    expect(await unaccounted()).toEqual(['Asha child_not_dropped']);
  });

  it('matches no guest to a child who has boarded that trip', async () => {
    const { one, asGuest } = await oneBus();
    const trip = await one.start('from_school');
    await trip.board('Asha');
    await expectRefusal(asGuest(trip, 'Asha'), 'already_on_trip');
  });

  it('matches a guest to the child whom a transporter has put on that bus, as one ride', async () => {
    const { api, one, two, three, id, flag, flags, resolve, history } = await afternoon(world);
    await three.run('from_school');
    const [other, guest] = [await two.start('from_school'), world.guest('Asha')];
    await other.send(guest);
    await one.run('from_school', ['Ben', 'Chen']);
    await resolve('no_ride_home', 'arrived', ['Asha'], { otherBusId: two.id, dropped: false });
    expect((await flag('guest_unmatched')).children[0]!.suggestedMatch?.id).toBe(id('Asha'));

    const match = { tripId: other.trip.id, guestId: guest.id, childId: id('Asha') };
    await api.today.matchGuest(two.id, { id: randomUUID(), ...match });
    await other.board('Dev', 'Eli');
    await other.drop('Dev', 'Eli');
    await other.send(world.mark(guest.id, 'dropped'));
    await other.end();
    expect(await flags()).toEqual([]);
    expect((await history('Asha')).whereabouts).toMatchObject({ place: 'dropped', busNumber: '2' });
  });

  it('offers for a guest only the answers that it takes', async () => {
    const { one, flag } = await oneBus();
    const trip = await one.start('from_school');
    await trip.send(world.guest('Zed'));
    await trip.end();
    expect((await flag('child_not_dropped')).findings).toEqual([
      'dropped',
      'returned',
      'transferred',
      'not_marked',
      'confirmed_safe',
    ]);
  });

  it('does not call a first reason for not riding a correction', async () => {
    const { one, correct, lastRide } = await oneBus();
    await one.start('from_school');
    await correct('Asha', 'collected');
    expect(await lastRide('Asha')).toMatchObject({ status: 'collected', corrected: false });
    await correct('Asha', 'staying');
    expect(await lastRide('Asha')).toMatchObject({ status: 'staying', corrected: true });
  });
}
