import { DAY_MS, HOUR_MS, listOn, MAX_DAILY_STARTS } from '@school-transport/rules';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buses, students, tripOpenings, trips } from '../src/infra/database/schema';
import { publishRosterChange } from '../src/modules/trips/riders.repository';
import { busWithPhone, Phone, useApi } from './support';

// What the fake has no part in. The rest is in the contract suite.
const api = useApi();

const start = (phone: Phone, body: object) =>
  api.post(`/buses/${phone.busId}/trips`, { direction: 'to_school', ...body }, phone.token);
const change = (child: { id: string }, fields: Partial<typeof students.$inferInsert>) =>
  api.database.db.update(students).set(fields).where(eq(students.id, child.id));

describe('the board', () => {
  it('survives a restart, and is sent compressed', async () => {
    const { phone, bus, ann } = await busWithPhone(api, 40);
    await phone.start('from_school');
    await phone.send(phone.mark(ann), phone.mark(ann, 'dropped'));
    const evening = await phone.end(false);
    expect(evening.marks.map(({ kind }) => kind)).toEqual(['boarded', 'dropped']);
    await api.restart();
    expect(await phone.board()).toEqual(evening);
    await api.get(`/buses/${bus.id}/board`, phone.token).expect('content-encoding', 'gzip');
  });

  it.each([
    ['Pacific/Kiritimati', '2026-03-02T18:00:00Z', '2026-03-03'],
    ['Pacific/Pago_Pago', '2026-03-02T03:00:00Z', '2026-03-01'],
  ])("keeps an ended trip on the school's own date in %s", async (timezone, now, date) => {
    api.clock.set(now);
    const bus = await api.seed.bus((await api.seed.school({ timezone })).id);
    const phone = await Phone.on(api, bus.id);
    await phone.start();
    expect((await phone.end()).trip).toMatchObject({ date, state: 'completed' });
  });

  it("has the driver's note, and a school's id only for namesakes in one class", async () => {
    const { phone, ann, ben, cal } = await busWithPhone(api, ['Sam Lee', 'Sam Lee', 'Sam Lee']);
    await change(cal, { classSection: '2A', driverNote: 'Must be met by an adult' });
    for (const { students: shown } of [await phone.board(), await phone.start()]) {
      const of = ({ id }) => shown.find((child) => child.id === id);
      expect([ann, ben, cal].map((child) => of(child)?.externalId)).toEqual([
        ann.externalId,
        ben.externalId,
        undefined,
      ]);
      expect(of(cal)?.note).toBe('Must be met by an adult');
    }
  });

  it("tells nothing of another school's child whose id a guest was given", async () => {
    const [{ phone }, { ann }] = [await busWithPhone(api, 0), await busWithPhone(api)];
    await change(ann, { driverNote: 'Private' });
    await phone.start();
    await phone.send({ id: ann.id, type: 'guest', name: 'Guest', at: api.clock.instant() });
    expect((await phone.board()).students).toEqual([
      { id: ann.id, name: 'Guest', classSection: '', stopName: '', stopOrder: 0, guest: true },
    ]);
  });
});

describe('a different ride home', () => {
  it("lists each direction's own children and stops, and follows who rode in", async () => {
    const { school, phone, ann, ben } = await busWithPhone(api, ['Ann', 'Ben', 'Cal']);
    const homeBus = await api.seed.bus(school.id, ['Zoe']);
    const grans = { busId: homeBus.id, stopName: "Gran's", stopOrder: 9 };
    await api.seed.changeRides(ann.id, (ride) => (ride.direction === 'from_school' ? grans : {}));
    await api.seed.changeRides(ben.id, (ride) => (ride.direction === 'to_school' ? null : {}));
    const rides = (children) => children.map(({ name, stopName }) => `${name} at ${stopName}`);

    const board = await phone.board();
    const list = (direction) => listOn(board, board.school.today, direction);
    expect(board.students).toHaveLength(3);
    expect(rides(list('to_school'))).toEqual(['Ann at Stop 1', 'Cal at Stop 1']);
    expect(rides(list('from_school'))).toEqual(['Ben at Stop 1', 'Cal at Stop 1']);
    expect((await phone.start()).students).toEqual(list('to_school'));
    expect(await phone.outcomes(phone.mark(ann), phone.mark(ben))).toEqual([
      'applied',
      'not_on_this_bus',
    ]);

    api.clock.advance(8 * HOUR_MS);
    const home = await (await Phone.on(api, homeBus.id)).start('from_school');
    expect(rides(home.students)).toEqual(['Zoe at Stop 1', "Ann at Gran's"]);
    expect(home.rodeInIds).toEqual([ann.id]);
  });
});

describe('a trip', () => {
  it('records its bus and timezone as they were at Start, and each Resume', async () => {
    const { bus, phone } = await busWithPhone(api);
    const { db } = api.database;
    await phone.start();
    await db.update(buses).set({ routeName: 'New route' }).where(eq(buses.id, bus.id));
    await api.database.transaction((tx) => publishRosterChange(tx, [bus.id], api.clock.instant()));
    await phone.end();
    await phone.onTrip('resume').expect(200);
    expect(await db.select().from(trips).where(eq(trips.id, phone.tripId))).toMatchObject([
      { routeName: 'Lake Road', timezone: 'Asia/Kolkata' },
    ]);
    const openings = await db.select().from(tripOpenings).where(eq(tripOpenings.busId, bus.id));
    expect(openings.map(({ kind }) => kind).sort()).toEqual(['resume', 'start']);
  });

  it("cannot take the id of another bus's trip", async () => {
    const [mine, theirs] = [await busWithPhone(api), await busWithPhone(api)];
    const before = await theirs.phone.start();
    await start(mine.phone, { id: theirs.phone.tripId }).expect(409);
    expect(await theirs.phone.board()).toEqual(before);
    expect((await mine.phone.board()).trip).toBeNull();
  });

  it('takes only so many Starts in a day, and can still be marked and ended', async () => {
    const { phone, ann } = await busWithPhone(api, 1);
    await phone.start();
    for (let n = 1; n < MAX_DAILY_STARTS; n++) await start(phone, { id: randomUUID() }).expect(200);
    const { body } = await start(phone, { id: randomUUID() }).expect(409);
    expect(body.error.code).toBe('too_many_trips');
    expect(await phone.outcomes(phone.mark(ann))).toEqual(['applied']);
    await phone.end();
    api.clock.advance(DAY_MS);
    await phone.start();
  });

  it('shows a phone that claims an old list nobody who left before its scan', async () => {
    const { bus, ann } = await busWithPhone(api);
    await api.seed.changeRides(ann.id, () => null);
    api.clock.advance(DAY_MS);
    const { body } = await start(await Phone.on(api, bus.id), { listVersion: 0 }).expect(200);
    expect(body.students).toHaveLength(2);
  });
});
