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
    await resolve('child_not_dropped', 'dropped', ['Ben'], { note: 'His aunt rang' });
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
      unaccounted: [{ name: 'Fay', bus: '3', reason: 'no_ride_home', level: 'check' }],
      all_clear: false,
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

  it('has one row for a ride that was answered for before its trip arrived', async () => {
    const { school, one, resolve } = await schoolDay(world, [['Asha', 'Ben']]);
    await one.run('to_school');
    world.wait(11 * 60);
    await resolve('no_ride_home', 'dropped');
    await one.run('from_school', ['Asha']);
    world.wait(24 * 60);
    await one.run('to_school');
    const { api: phone } = await world.transporter(school);
    await phone.today.closePaperwork(school.id, { id: randomUUID(), openedBy: world.at() });

    expect((await registerOf(school)).slice(2)).toMatchObject([
      { name: 'Asha', status: 'dropped' },
      {
        name: 'Ben',
        status: 'not_marked',
        correction: expect.stringMatching(/to dropped.*not_followed_up/),
      },
    ]);
  });

  it('keeps a resolution that was taken back, and says so', async () => {
    const { api: phone, school, one, resolve } = await schoolDay(world);
    const { trip, board, end } = await one.start('to_school');
    await board('Asha');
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
