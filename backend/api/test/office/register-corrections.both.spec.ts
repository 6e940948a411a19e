import { HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import type { RegisterRange } from '@school-transport/types';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { realBackend } from '../contract/backends';
import { schoolDay } from '../contract/school-day';
import { World } from '../contract/world';
import { useApi } from '../support';
import { children, officeAt, schoolWith } from './support';

const api = useApi();
const world = new World(realBackend(api));
const MONDAY = { from: '2026-03-02', to: '2026-03-02' };

async function registerOf({ code }: { code: string }, range: RegisterRange = MONDAY) {
  const rows = [];
  for await (const batch of await officeAt(api).register(code, range)) rows.push(...batch);
  return rows;
}

describe('the register of an imperfect day', () => {
  it('has explanations, guests, names, and each correction with its original', async () => {
    const { api: phone, school, email, one, id, correct, resolve } = await schoolDay(world);
    const trip = await one.start('from_school');
    const [matched, visitor] = [world.guest('dev k'), world.guest('=Zed')];
    await trip.send(world.explain(id('Chen'), 'absent'), matched, visitor);
    await trip.board('Asha', 'Ben');
    world.wait(20);
    await trip.drop('Asha');
    await one.line.endTrip(trip.trip.id, true, { driverName: 'Sam' });
    const match = { tripId: trip.trip.id, guestId: matched.id, childId: id('Dev') };
    await phone.today.matchGuest(one.id, { id: randomUUID(), ...match });
    await resolve('child_not_dropped', 'dropped', ['Ben'], 'His aunt rang');
    await correct('Asha', 'returned');

    const by = `2026-03-02 07:50:00 ${email}:`;
    expect(await registerOf(school)).toMatchObject([
      {
        ...{ name: 'Asha', status: 'not_dropped', explanation: 'returned', dropped_at: '' },
        ...{ undone: '', marked_by: 'Sam', bus_checked_by: 'Sam', late: '' },
        correction: `${by} dropped to returned, sets aside dropped 2026-03-02 07:50:00`,
      },
      {
        ...{ name: 'Ben', status: 'dropped', boarded_at: '2026-03-02 07:30:00', dropped_at: '' },
        correction: `${by} not_dropped to dropped, resolves child_not_dropped, note: His aunt rang`,
      },
      { name: 'Chen', status: 'not_marked', explanation: 'absent', correction: '' },
      { name: '=Zed', student_id: '', guest: 'yes', status: 'not_dropped' },
      { name: 'Dev', student_id: expect.stringMatching(/\w/), guest: 'yes, typed as dev k' },
    ]);
  });

  it('has what was recorded of a run with no trip, and gives one child’s rows alone', async () => {
    const { school, one, two, three, resolve } = await schoolDay(world);
    for (const bus of [one, two, three]) await bus.run('to_school');
    for (const bus of [one, two]) await bus.run('from_school');
    const office = officeAt(api);
    const today = await office.today(school.code);
    expect(today).toMatchObject({
      unaccounted: [{ name: 'Fay', bus: '3', reason: 'no_ride_home' }],
      children: { rode_in: 6, dropped: 5, unaccounted: 1 },
      buses: { from_school: { not_started: ['3'], ended: ['1', '2'] } },
    });
    await resolve('no_ride_home', 'collected');

    expect(await registerOf(school, { student: today.unaccounted[0]!.student_id })).toMatchObject([
      { name: 'Fay', direction: 'to_school', status: 'boarded' },
      { name: 'Fay', bus: '3', trip_state: '', status: 'not_marked', explanation: 'collected' },
    ]);
    await expect(registerOf(school, { student: 'nobody' })).rejects.toThrow('no such child');
    await expect(registerOf(school, { from: MONDAY.from })).rejects.toThrow('both dates');
  });

  it('has the resolution for a child who was moved to a bus after its trip', async () => {
    const { school, one, two, three, id, resolve } = await schoolDay(world);
    for (const bus of [one, two, three]) await bus.run('to_school');
    for (const bus of [one, two]) await bus.run('from_school');
    await world.backend.moveChild(id('Fay'), three.id, two.id);
    await resolve('no_ride_home', 'confirmed_safe', ['Fay'], 'With her aunt');

    const rows = await registerOf(school);
    expect(rows.filter(({ name }) => name === 'Fay')).toMatchObject([
      { direction: 'to_school' },
      { bus: '2', status: 'not_marked', correction: expect.stringContaining('With her aunt') },
    ]);
  });

  it('keeps a resolution that was taken back, and says so', async () => {
    const { api: phone, school, one, resolve } = await schoolDay(world);
    const { trip, end } = await one.start('to_school');
    await end(false);
    const { id: resolutionId } = await resolve('no_bus_check', 'bus_searched');
    await phone.today.reopen(one.id, { id: randomUUID(), resolutionId, tripId: trip.id });
    expect((await registerOf(school))[0]!.correction).toMatch(
      /bus_searched, resolves no_bus_check \| .*: reopened, brings back no_bus_check$/,
    );
  });

  it('tells the two hours of the autumn change apart, in the timezone of the day', async () => {
    api.clock.set('2026-10-24T23:50:00Z');
    const school = await schoolWith(api, children(1), 'Europe/London');
    const phone = await school.phoneOn('7');
    const [child] = (await phone.start('from_school')).students;
    api.clock.advance(HOUR_MS);
    await phone.send(phone.mark(child!));
    api.clock.advance(20 * MINUTE_MS);
    await phone.send(phone.mark(child!, 'dropped'));
    api.clock.advance(HOUR_MS);
    await phone.end();
    await school.office.editSchool(school.code, { timezone: 'Asia/Tokyo' });

    expect(await registerOf(school, { student: '1' })).toMatchObject([
      {
        boarded_at: '2026-10-25 01:50:00',
        dropped_at: '2026-10-25 01:10:00',
        repeated_hour: 'boarded_at +01:00 | dropped_at +00:00',
        timezone: 'Europe/London',
      },
    ]);
  });

  it('stays small, as do the replies, however many of a trip’s actions were refused', async () => {
    const { api: phone, school, one, id, today, history } = await schoolDay(world);
    const trip = await one.start('to_school');
    await trip.end();
    const taps = (childId: () => string) =>
      Array.from({ length: 500 }, () => world.mark(childId()));
    for (let batch = 0; batch < 3; batch++) {
      await trip.send(...taps(() => id('Asha')));
      await trip.send(...taps(randomUUID));
    }

    const register = await registerOf(school);
    expect(register.map(({ name }) => name)).toEqual(['Asha', 'Ben', 'Chen', '']);
    expect(register[0]!.refused).toMatch(/^1480 earlier \| boarded /);
    const replies = [
      today(),
      history('Asha'),
      phone.fleet.roster(one.id),
      phone.fleet.buses(school.id),
    ];
    for (const reply of [register, ...(await Promise.all(replies))]) {
      expect(JSON.stringify(reply).length).toBeLessThan(10_000);
    }
  });
});
