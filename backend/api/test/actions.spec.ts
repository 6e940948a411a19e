import { DAY_MS, MAX_TRIP_ACTIONS, MINUTE_MS } from '@school-transport/rules';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { actions, marks, trips } from '../src/infra/database/schema';
import { busWithPhone, MONDAY_MORNING, Phone, useApi } from './support';

const api = useApi();
afterEach(() => vi.restoreAllMocks());

async function running(direction: 'to_school' | 'from_school' = 'to_school', children = 3) {
  const made = await busWithPhone(api, children);
  await made.phone.start(direction);
  return made;
}

const logOf = (tripId: string) =>
  api.database.db.select().from(actions).where(eq(actions.tripId, tripId));

describe('marking', () => {
  it('undoes and marks again, within one batch or across several', async () => {
    const { phone, ann } = await running();
    const [first, second, third] = [phone.mark(ann), phone.mark(ann), phone.mark(ann)];
    await phone.send(first);
    const batch = [phone.undo(first), second, phone.undo(second), third];
    expect(await phone.outcomes(...batch)).toEqual(batch.map(() => 'applied'));
    const { marks } = await phone.board();
    expect(marks.filter(({ undone }) => !undone).map(({ id }) => id)).toEqual([third.id]);
    expect(marks).toHaveLength(3);
  });

  it("keeps a mark's time between the start and its receipt, and stores the tap's too", async () => {
    const { phone, ann, ben } = await running();
    api.clock.advance(MINUTE_MS);
    const [slow, fast, now] = [
      '1970-01-01T00:00:00.000Z',
      '9998-12-31T23:59:59.999Z',
      api.clock.instant(),
    ];
    await phone.send({ ...phone.mark(ann), at: slow }, { ...phone.mark(ben), at: fast });
    const rows = await api.database.db
      .select()
      .from(marks)
      .where(eq(marks.tripId, phone.tripId))
      .orderBy(marks.tappedAt);
    expect(rows).toMatchObject([
      { tappedAt: slow, markedAt: MONDAY_MORNING, receivedAt: now },
      { tappedAt: fast, markedAt: now, receivedAt: now },
    ]);
  });
});

describe('a repeated action', () => {
  it('gets its first outcome after an undo, the end and a restart, and changes nothing', async () => {
    const { phone, ann, ben } = await running('from_school');
    const mark = phone.mark(ann);
    const batch = [mark, phone.mark(ann), phone.mark(ben, 'dropped'), phone.undo(mark)];
    const { results } = await phone.send(...batch);
    await phone.send(phone.mark(ben));
    const ended = await phone.end();
    await api.restart();
    expect(await phone.send(...batch)).toEqual({ results, version: ended.version });
    expect(await phone.board()).toEqual(ended);
  });

  it('gets its first outcome with no undo beside it, even if it names another child', async () => {
    const { phone, ann, ben, cal } = await running();
    const [undone, standing] = [phone.mark(ann), phone.mark(ben)];
    const { version } = await phone.send(undone, phone.undo(undone), standing);
    const results = [undone, standing].map(({ id }) => ({ id, outcome: 'applied' }));
    expect(await phone.send(undone, { ...standing, studentId: cal.id })).toEqual({
      results,
      version,
    });
  });

  it('is judged afresh on another trip', async () => {
    const [one, other] = [await running(), await running()];
    const mark = one.phone.mark(one.ann);
    await one.phone.send(mark);
    const sameId = { ...other.phone.mark(other.ann), id: mark.id };
    expect(await other.phone.outcomes(sameId)).toEqual(['applied']);
    expect((await other.phone.board()).marks).toMatchObject([{ studentId: other.ann.id }]);
  });
});

describe('refused actions', () => {
  it('are kept with their child, an undo included', async () => {
    const { phone, ann, ben } = await running();
    const [first, again] = [phone.mark(ann), phone.mark(ann)];
    await phone.send(first, again);
    const undoAgain = phone.undo(again);
    await phone.send(undoAgain);
    await phone.end();
    const [late, lateUndo] = [phone.mark(ben), phone.undo(first)];
    await phone.send(late, lateUndo);
    const log = new Map((await logOf(phone.tripId)).map((row) => [row.id, row]));
    expect([undoAgain, late, lateUndo].map(({ id }) => log.get(id))).toMatchObject([
      { action: 'undo', studentId: ann.id, reason: 'marked_on_another_phone', markId: again.id },
      { action: 'boarded', studentId: ben.id, reason: 'trip_ended' },
      { action: 'undo', studentId: ann.id, reason: 'trip_ended' },
    ]);
  });

  it("are not kept when the bus or the trip is not the driver's", async () => {
    const [mine, theirs] = [await running(), await running()];
    const body = { actions: [mine.phone.mark(theirs.ann)] };
    const stranger = new Phone(api, theirs.bus.id, mine.phone.token);
    stranger.tripId = mine.phone.tripId = theirs.phone.tripId;
    expect((await stranger.onTrip('actions', body).expect(403)).body.error.code).toBe('other_bus');
    await mine.phone.onTrip('actions', body).expect(404);
    expect(await logOf(theirs.phone.tripId)).toEqual([]);
    expect((await theirs.phone.board()).marks).toEqual([]);
  });
});

describe("the driver's name", () => {
  const named = (action, driverName) => ({ ...action, driverName });
  const stored = async ({ tripId }: Phone) => {
    const { db } = api.database;
    const [trip] = await db.select().from(trips).where(eq(trips.id, tripId));
    const rows = await db.select().from(marks).where(eq(marks.tripId, tripId));
    return { ...trip, by: Object.fromEntries(rows.map((row) => [row.studentId, row.markedBy])) };
  };

  it("given at End goes on that phone's unnamed marks and its check, and no others", async () => {
    const { phone, bus, ann, ben, cal } = await running('to_school', 4);
    const dev = bus.students[3]!;
    const beforeScan = phone.mark(dev);
    api.clock.advance(MINUTE_MS);
    const other = await phone.second();
    await phone.send(phone.mark(ann));
    await other.send(beforeScan, other.mark(ben), named(other.mark(cal), 'Kim'));
    expect((await stored(phone)).driverName).toBe('Kim');

    await other.onTrip('end', { busChecked: true, driverName: 'Sam' }).expect(200);
    expect(await stored(phone)).toMatchObject({
      driverName: 'Sam',
      busCheckedBy: 'Sam',
      by: { [ann.id]: null, [ben.id]: 'Sam', [cal.id]: 'Kim', [dev.id]: null },
    });
    await phone.onTrip('resume').expect(200);
    expect((await stored(phone)).busCheckedBy).toBeNull();
  });
});

describe('a flood of actions', () => {
  it('is not stored past the limit, while a boarding in the same batch is', async () => {
    const { phone, ann, ben } = await running();
    const strays = () => Array.from({ length: 500 }, () => phone.mark({ id: randomUUID() }));
    const first = strays();
    await phone.send(...first);
    for (let sent = 500; sent < MAX_TRIP_ACTIONS; sent += 500) await phone.send(...strays());

    const batch = [strays()[0]!, phone.explain(ben, 'absent'), first[0]!, phone.mark(ann)];
    expect(await phone.outcomes(...batch)).toEqual([
      'not_on_this_bus',
      'too_many_actions',
      'not_on_this_bus',
      'applied',
    ]);
    expect(await logOf(phone.tripId)).toHaveLength(MAX_TRIP_ACTIONS);
    expect((await phone.board()).marks).toMatchObject([{ studentId: ann.id }]);
  });

  it("counts every child's records, whichever children the batch names", async () => {
    const { phone, ann, ben } = await running();
    const mark = phone.mark(ann);
    await phone.send(mark, phone.undo(mark), phone.mark(ann), phone.mark(ben));
    for (let left = MAX_TRIP_ACTIONS - 4; left > 0; left -= 500) {
      await phone.send(...Array.from({ length: Math.min(left, 500) }, () => phone.mark(ben)));
    }
    expect(await phone.outcomes(phone.explain(ann, 'transferred'))).toEqual(['too_many_actions']);
  });

  it.each([
    ['guests', 2, 150, (at) => ({ id: randomUUID(), type: 'guest', name: 'Ola', at })],
    ['refusals', 12, 500, (at) => ({ id: randomUUID(), type: 'undo', markId: randomUUID(), at })],
  ])('of %s is refused across a bus’s trips too, for a day', async (_, batches, length, make) => {
    const { phone, bus, ann } = await busWithPhone(api);
    const send = async (daysAgo: number, actions: object[]) => {
      const start = { direction: 'to_school', id: randomUUID() };
      const at = api.clock.instant(-daysAgo * DAY_MS);
      await api.post(`/buses/${bus.id}/trips`, { ...start, at }, phone.token).expect(200);
      phone.tripId = start.id;
      const { body } = await phone.onTrip('actions', { actions });
      return body.changes ? 'stored' : 'left out';
    };
    const flood = (length: number) => Array.from({ length }, () => make(api.clock.instant()));
    for (let day = 1; day <= batches; day++) expect(await send(day, flood(length))).toBe('stored');
    expect(await send(0, flood(1))).toBe('left out');
    expect(await send(0, [phone.mark(ann)])).toBe('stored');
    api.clock.advance(DAY_MS);
    expect(await send(0, flood(1))).toBe('stored');
  });
});

describe('a batch', () => {
  it.each([1, 100, 500])('of %i takes a session check, one read and one write', async (size) => {
    const { phone, bus } = await running('to_school', size);
    const batch = bus.students.map((child) => phone.mark(child));
    const query = vi.spyOn(pg.Client.prototype, 'query');
    await phone.send(...batch);
    // Hints and the embedded database's upkeep run beside the request, and are not prepared.
    expect(query.mock.calls.filter(([sent]) => sent.name)).toHaveLength(3);
    expect((await phone.board()).marks).toHaveLength(size);
  });

  it('is refused whole when it is too long or holds a malformed action', async () => {
    const { phone, ann } = await running();
    const good = phone.mark(ann);
    await phone.onTrip('actions', { actions: Array(501).fill(good) }).expect(400);
    const reply = await phone.onTrip('actions', { actions: [good, { ...good, kind: 7 }] });
    expect(reply.body.error.message).toBe('"actions.1.kind" is not valid.');
    expect((await phone.board()).marks).toEqual([]);
  });
});
