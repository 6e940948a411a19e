import { HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import type { ErrorReply } from '@school-transport/types';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buses, students, trips } from '../src/infra/database/schema';
import { publishRosterChange } from '../src/modules/trips/riders';
import { busWithPhone, Phone, useApi } from './support';

const api = useApi();

const refusal = async (request: PromiseLike<{ status: number; body: Partial<ErrorReply> }>) => {
  const { status, body } = await request;
  return `${status} ${body.error?.code}`;
};
const names = (board: { students: { name: string }[] }) => board.students.map(({ name }) => name);

describe('the board', () => {
  it('lists the bus by stop and name, with no trip before Start', async () => {
    const { phone, school } = await busWithPhone(api, ['Zoe', 'Émile', 'Dev', 'Fay', 'Abe']);
    const board = await phone.board();
    expect(names(board)).toEqual(['Dev', 'Émile', 'Fay', 'Zoe', 'Abe']);
    expect(board).toMatchObject({ trip: null, marks: [], rodeInIds: [], directionsRun: [] });
    expect(board.school).toMatchObject({
      id: school.id,
      today: '2026-03-02',
      utcOffsetMinutes: 330,
    });
  });

  it('follows a whole day, survives a restart, and is clear the next morning', async () => {
    const { phone, ann, ben } = await busWithPhone(api);
    await phone.start('to_school');
    const slip = phone.mark(ben);
    await phone.send(phone.mark(ann), slip, phone.undo(slip));
    await phone.end();
    api.clock.advance(8 * HOUR_MS);
    const afternoon = await phone.start('from_school');
    expect(afternoon).toMatchObject({
      marks: [],
      rodeInIds: [ann.id],
      directionsRun: ['to_school'],
    });
    await phone.send(phone.mark(ann), phone.mark(ann, 'dropped'));
    const evening = await phone.end(false);
    expect(evening.trip).toMatchObject({
      direction: 'from_school',
      state: 'completed',
      busCheckedAt: null,
    });
    expect(evening.marks.map(({ kind }) => kind)).toEqual(['boarded', 'dropped']);

    await api.restart();
    expect(await phone.board()).toEqual(evening);
    api.clock.advance(16 * HOUR_MS);
    expect(await phone.board()).toMatchObject({ trip: null, rodeInIds: [], directionsRun: [] });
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
});

describe('a trip', () => {
  it('is joined by a second Start, and runs once a day in each direction', async () => {
    const { phone } = await busWithPhone(api);
    const started = await phone.start();
    expect(await (await phone.second()).start()).toEqual(started);
    expect(await refusal(phone.tryStart('from_school'))).toBe('409 other_trip_running');
    await phone.end();
    expect(await refusal(phone.tryStart('to_school'))).toBe('409 trip_already_run');
  });

  it('keeps its date across midnight, and leaves the new day free', async () => {
    api.clock.set('2026-03-02T23:50:00+05:30');
    const { phone, ann } = await busWithPhone(api);
    await phone.start('from_school');
    api.clock.advance(20 * MINUTE_MS);
    expect(await phone.outcomes(phone.mark(ann))).toEqual(['applied']);
    expect(await phone.board()).toMatchObject({
      school: { today: '2026-03-03' },
      trip: { date: '2026-03-02', state: 'in_progress' },
    });
    expect((await phone.end()).trip).toBeNull();
    expect((await phone.start('from_school')).trip?.date).toBe('2026-03-03');
  });

  it('stays on the board when forgotten for days, and must be ended before the next', async () => {
    const { phone } = await busWithPhone(api);
    const { trip } = await phone.start();
    api.clock.advance(72 * HOUR_MS);
    expect((await phone.board()).trip).toEqual(trip);
    expect(await refusal(phone.tryStart('to_school'))).toBe('409 earlier_trip_open');
    await phone.end();
    expect((await phone.start()).trip?.date).toBe('2026-03-05');
  });

  it("can be ended twice, keeping the second phone's empty-bus check", async () => {
    const { phone } = await busWithPhone(api);
    await phone.start();
    const first = await phone.end(false);
    expect(await phone.end(false)).toEqual(first);
    api.clock.advance(MINUTE_MS);
    const { trip } = await (await phone.second()).end(true);
    expect(trip).toEqual({ ...first.trip, busCheckedAt: api.clock.instant() });
  });

  it('can be cancelled without standing marks, which frees its run', async () => {
    const { phone, ann } = await busWithPhone(api);
    const { trip } = await phone.start();
    const mark = phone.mark(ann);
    await phone.send(mark);
    expect(await refusal(phone.onTrip('cancel'))).toBe('409 trip_has_marks');
    await phone.send(phone.undo(mark));
    expect((await phone.onTrip('cancel').expect(200)).body.trip).toBeNull();
    expect(await phone.outcomes(phone.mark(ann))).toEqual(['trip_cancelled']);
    expect(await refusal(phone.onTrip('end', { busChecked: true }))).toBe('409 trip_closed');
    expect((await phone.start()).trip?.id).not.toBe(trip?.id);
  });

  it.each([randomUUID(), 'not-an-id', '%00'])('is unknown by the id %s', async (tripId) => {
    const { phone } = await busWithPhone(api);
    phone.tripId = tripId;
    for (const step of ['actions', 'end', 'cancel'] as const) {
      const request = phone.onTrip(step, { actions: [], busChecked: true });
      expect(await refusal(request)).toBe('404 unknown_trip');
    }
  });
});

describe('a roster change during a trip', () => {
  it('leaves a moved child on the trip, and adds them to the other bus', async () => {
    const { school, bus, phone, ann } = await busWithPhone(api, ['Ann', 'Ben']);
    const otherBus = await api.seed.bus(school.id, ['Zoe']);
    const otherPhone = await Phone.on(api, otherBus.id);
    const before = await phone.start();
    await otherPhone.start();

    await api.database.transaction(async (tx) => {
      const moved = { busId: otherBus.id, stopName: 'Elm' };
      await tx.db.update(students).set(moved).where(eq(students.id, ann.id));
      await tx.db.update(buses).set({ routeName: 'New route' }).where(eq(buses.id, bus.id));
      await publishRosterChange(tx, [bus.id, otherBus.id]);
    });

    const after = await phone.board();
    expect(after.students).toEqual(before.students);
    expect(after.version).toBeGreaterThan(before.version);
    expect(await phone.outcomes(phone.mark(ann))).toEqual(['applied']);
    expect(names(await otherPhone.board())).toEqual(['Ann', 'Zoe']);
    await phone.end();
    const [stored] = await api.database.db.select().from(trips).where(eq(trips.id, phone.tripId));
    expect(stored?.routeName).toBe('Lake Road');
    expect(names(await phone.start('from_school'))).toEqual(['Ben']);
  });
});
