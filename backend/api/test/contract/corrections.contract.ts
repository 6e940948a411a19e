import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { schoolDay } from './school-day';
import { expectRefusal, type World } from './world';

const DAY = 24 * 60;

export function correctionsContract(world: World) {
  /** Bus 1's trip from school has ended with Asha and Ben not dropped. */
  async function twoNotDropped() {
    const day = await schoolDay(world);
    for (const bus of [day.two, day.three]) await bus.run('from_school');
    const running = await day.one.start('from_school');
    await running.board('Asha', 'Ben');
    world.wait(30);
    await running.end();
    return { ...day, ...running };
  }

  it('resolves a flag child by child, a month later, and shows colleagues how', async () => {
    const { school, email, flags, resolve, lastRide } = await twoNotDropped();
    world.wait(29 * DAY);
    const note = '=1+1 <b>Her father rang</b>';
    await resolve('child_not_dropped', 'dropped', ['Asha'], { note });
    expect(await flags()).toEqual(['child_not_dropped 1 Ben']);
    await resolve('child_not_dropped', 'confirmed_safe');

    const seen = await (await world.transporter(school)).api.today.read(school.id);
    expect(seen).toMatchObject({ flags: [], allClear: true });
    expect(seen.corrections).toMatchObject([
      { finding: 'confirmed_safe', children: [{ name: 'Ben' }] },
      { by: email, at: world.at(), note, children: [{ name: 'Asha', was: 'not_dropped' }] },
    ]);
    expect(await lastRide('Asha')).toMatchObject({
      status: 'dropped',
      droppedAt: null,
      corrected: true,
    });
    expect(await lastRide('Ben')).toMatchObject({
      status: 'not_dropped',
      flag: null,
      resolved: true,
    });
  });

  it('gives one outcome to a resolution sent twice, or by two transporters at once', async () => {
    const { api, school, one, flag, today } = await twoNotDropped();
    const colleague = await world.transporter(school);
    const { id: flagId } = await flag('child_not_dropped');
    const mine = { id: randomUUID(), flagId, finding: 'dropped' as const };
    const theirs = { ...mine, id: randomUUID(), finding: 'confirmed_safe' as const };
    const [first, again, other] = await Promise.allSettled([
      api.today.resolve(one.id, mine),
      api.today.resolve(one.id, mine),
      colleague.api.today.resolve(one.id, theirs),
    ]);

    expect(again.status).toBe(first.status);
    const [won, lost] = first.status === 'fulfilled' ? [mine, other] : [theirs, first];
    expect(lost).toMatchObject({ reason: { code: 'flag_changed' } });
    expect((await today()).corrections).toMatchObject([{ id: won.id, finding: won.finding }]);
  });

  it('refuses what does not fit, and changes nothing', async () => {
    const { api, one, two, flag, flags, resolve } = await twoNotDropped();
    const { id: flagId } = await flag('child_not_dropped');
    const request = { id: randomUUID(), flagId, finding: 'dropped' as const };
    const stranger = (await world.transporter(await world.school())).api.today;
    await expectRefusal(stranger.resolve(one.id, request), 'other_bus');
    await expectRefusal(api.today.resolve(two.id, request), 'flag_changed');
    await expectRefusal(resolve('child_not_dropped', 'visitor'), 'finding_does_not_fit');
    await expectRefusal(resolve('child_not_dropped', 'not_followed_up'), 'finding_does_not_fit');
    const note = 'x'.repeat(501);
    await expectRefusal(api.today.resolve(one.id, { ...request, note }), 'invalid_request');
    expect(await flags()).toEqual(['child_not_dropped 1 Asha Ben']);
  });

  it('keeps the original of a correction, and of the correction of that', async () => {
    const { two, correct, lastRide, unaccounted } = await twoNotDropped();
    await correct('Dev', 'returned');
    expect(await unaccounted()).toContain('Dev brought_back');
    await correct('Dev', 'not_dropped');
    await correct('Dev', 'absent');

    const ride = await lastRide('Dev');
    expect(ride.records.map(({ kind, fate, at }) => [kind, fate, at])).toEqual([
      ['boarded', 'set_aside', world.at(-30)],
      ['dropped', 'set_aside', world.at(-30)],
      ['returned', 'set_aside', null],
      ['absent', 'stands', null],
    ]);
    expect(ride.corrections).toMatchObject([{ finding: 'absent' }, {}, { finding: 'returned' }]);
    expect((await two.line.board()).marks.filter(({ undone }) => !undone)).toHaveLength(2);
    world.wait(31 * DAY);
    const again = { ...ride, id: randomUUID(), was: ride.status, status: 'dropped' as const };
    const { api } = await world.transporter((await two.line.board()).school);
    await expectRefusal(api.today.correct(two.id, again), 'too_old_to_correct');
  });

  it('reopens a flag that was closed by mistake, as does any later correction', async () => {
    const { resolve, correct, lastRide, unaccounted } = await twoNotDropped();
    await expectRefusal(correct('Asha', 'not_dropped'), 'finding_does_not_fit');
    await resolve('child_not_dropped', 'confirmed_safe');
    await correct('Asha', 'not_dropped');
    expect(await unaccounted()).toEqual(['Asha child_not_dropped']);
    expect((await lastRide('Asha')).corrections[0]).toMatchObject({ finding: 'reopened' });

    await resolve('child_not_dropped', 'confirmed_safe');
    await correct('Ben', 'dropped');
    await correct('Ben', 'not_dropped');
    expect(await unaccounted()).toEqual(['Ben child_not_dropped']);
  });

  it('shows the driver an explanation again after a trip is cancelled', async () => {
    const { one, id, correct, history } = await schoolDay(world);
    const { trip } = await one.start('from_school');
    await correct('Ben', 'collected');
    await one.line.cancelTrip(trip.id);
    await one.start('from_school');

    const { explanations } = await one.line.board();
    expect(explanations).toMatchObject([{ studentId: id('Ben'), kind: 'collected' }]);
    const [, ...home] = (await history('Ben')).days[0]!.rides;
    expect(home).toMatchObject([{ tripState: 'in_progress', corrections: [{}] }]);
  });

  it('explains a child to the driver, before or on a trip, but never over a boarding', async () => {
    const { api, one, history, lastRide, correct } = await schoolDay(world);
    const toCome = (await history('Asha')).days[0]!.rides[1]!;
    const collected = { was: 'not_marked', status: 'collected' } as const;
    await api.today.correct(one.id, { ...toCome, id: randomUUID(), ...collected });
    const trip = await one.start('from_school');
    await correct('Ben', 'staying');
    const { explanations } = await one.line.board();
    expect(explanations.map(({ kind }) => kind).sort()).toEqual(['collected', 'staying']);
    expect((await history('Asha')).days[0]!.rides).toHaveLength(2);

    const stale = await lastRide('Chen');
    await trip.board('Asha', 'Chen');
    const late = api.today.correct(one.id, { ...stale, id: randomUUID(), ...collected });
    await expectRefusal(late, 'record_changed');
    expect(await lastRide('Asha')).toMatchObject({ status: 'on_bus' });
  });

  it('closes the children of a bus that never started, with no trip made up', async () => {
    const { api, one, two, three, flags, resolve, correct, today, lastRide } =
      await schoolDay(world);
    for (const bus of [one, two, three]) await bus.run('to_school');
    for (const bus of [two, three]) await bus.run('from_school');
    await resolve('bus_not_started', 'not_running');
    await resolve('no_ride_home', 'collected', ['Asha', 'Ben']);
    await resolve('no_ride_home', 'confirmed_safe');
    expect(await today()).toMatchObject({ flags: [], counts: { explained: 3, dropped: 3 } });
    expect((await api.fleet.roster(one.id)).trips).toHaveLength(1);
    expect(await lastRide('Asha')).toMatchObject({ tripId: null, status: 'collected' });

    await correct('Ben', 'not_marked');
    expect(await flags()).toEqual(['no_ride_home 1 Ben']);
  });

  it('finds a child days later with what was said of a run that had no trip', async () => {
    const { api, one, history } = await schoolDay(world);
    const ride = (await history('Asha')).days[0]!.rides[0]!;
    const absent = { was: 'not_marked', status: 'absent' } as const;
    await api.today.correct(one.id, { ...ride, id: randomUUID(), ...absent });
    world.wait(3 * DAY);
    expect((await api.fleet.findChildren('asha')).children).toMatchObject([
      { ride: { status: 'absent', date: ride.date } },
    ]);
  });

  it('counts a late phone’s marks, explanations, guests and undos, at their true times', async () => {
    const { one, two, id, send, flag, flags, resolve, lastRide } = await twoNotDropped();
    const [guest, slip] = [world.guest('Zed', world.at(-25)), world.mark(id('Chen'))];
    await send(
      { ...world.mark(id('Asha'), 'dropped', world.at(-10)), driverName: 'Sam' },
      world.explain(id('Ben'), 'returned'),
      guest,
      world.mark(guest.id, 'dropped'),
      slip,
      world.undo(slip),
      world.mark(two.childIds[0]!),
      world.mark(randomUUID()),
    );
    const stale = { id: randomUUID(), flagId: (await flag('late_action')).id };
    await send(world.explain(id('Chen'), 'absent'));
    const { api } = await world.transporter((await one.line.board()).school);
    await expectRefusal(
      api.today.resolve(one.id, { ...stale, finding: 'counted' }),
      'flag_changed',
    );
    expect(await flags()).toContain('late_action 1 Asha Ben Chen Dev Zed');

    await resolve('late_action', 'counted');
    expect(await flags()).toEqual([
      'brought_back 1 Ben',
      'child_not_dropped 1 Dev',
      'guest_unmatched 1 Zed',
    ]);
    expect(await lastRide('Asha')).toMatchObject({
      droppedAt: world.at(-10),
      records: [{}, { by: 'Sam' }],
    });
    expect(await lastRide('Chen')).toMatchObject({ status: 'absent' });
    expect(await lastRide(guest.id)).toMatchObject({ boardedAt: world.at(-25), status: 'dropped' });
    expect(await send(slip)).toEqual(['trip_ended']);
  });

  it('says beside a drop that a late mark is waiting, until it has been weighed', async () => {
    const { api, one, id, resolve } = await schoolDay(world);
    const { send } = await one.run('from_school');
    await send(world.explain(id('Ben'), 'returned'));
    const found = async (name: string) => (await api.fleet.findChildren(name)).children[0]!.ride;
    expect(await found('ben')).toMatchObject({ status: 'dropped', lateTaps: true });
    expect(await found('asha')).not.toHaveProperty('lateTaps');
    await resolve('phones_disagree', 'record_stands');
    expect(await found('ben')).not.toHaveProperty('lateTaps');
  });

  it('takes a late mark that contradicts the record as said, and one that repeats it as nothing', async () => {
    const { id, send, resolve, flags } = await twoNotDropped();
    await resolve('child_not_dropped', 'dropped');
    await send(world.mark(id('Ben')), world.mark(id('Ben'), 'dropped'));
    expect(await flags()).toEqual([]);
    await send(world.explain(id('Asha'), 'returned'));
    expect(await flags()).toEqual(['phones_disagree 1 Asha']);
    await resolve('phones_disagree', 'record_stands');
    await send(world.mark(id('Chen'), 'boarded', world.at(-5)));
    expect(await flags()).toEqual(['late_action 1 Ben Chen', 'phones_disagree 1 Chen']);
    await resolve('late_action', 'not_counted');
    expect(await flags()).toEqual([]);
  });

  it('counts the marks that came after a trip was cancelled', async () => {
    const { one, resolve, unaccounted } = await schoolDay(world);
    const { trip, board } = await one.start('from_school');
    await one.line.cancelTrip(trip.id);
    await board('Asha');
    await resolve('late_action', 'counted');
    expect(await unaccounted()).toEqual(['Asha child_not_dropped']);
  });

  it('raises a missing bus check again when a resumed trip ends without one', async () => {
    const { one, flags, resolve } = await schoolDay(world);
    const { trip, board, end } = await one.start('to_school');
    await board('Asha');
    await end(false);
    await resolve('no_bus_check', 'bus_searched');
    expect(await flags()).not.toContain('no_bus_check 1');
    world.wait(1);
    await one.line.resumeTrip(trip.id);
    world.wait(1);
    await end(false);
    expect(await flags()).toContain('no_bus_check 1');
  });
}
