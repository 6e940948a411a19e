import { MINUTE_MS } from '@school-transport/rules';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { actions, marks } from '../src/infra/database/schema';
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
  it('records a mark once, and shows it on a board of the version it names', async () => {
    const { phone, ann } = await running();
    const mark = phone.mark(ann);
    const reply = await phone.send(mark);
    expect(reply.results).toEqual([{ id: mark.id, outcome: 'applied' }]);
    expect(await phone.board()).toMatchObject({
      version: reply.version,
      marks: [{ id: mark.id, studentId: ann.id, markedAt: MONDAY_MORNING, undone: false }],
      rodeInIds: [ann.id],
    });
    expect(await phone.outcomes(phone.mark(ann))).toEqual(['duplicate']);
  });

  it('drops only boarded children, and a refusal does not block the rest', async () => {
    const { phone, ann, ben } = await running('from_school');
    const batch = [phone.mark(ben, 'dropped'), phone.mark(ann), phone.mark(ann, 'dropped')];
    expect(await phone.outcomes(...batch)).toEqual(['not_boarded', 'applied', 'applied']);
    expect(await phone.outcomes(phone.undo(batch[1]!))).toEqual(['drop_stands']);
  });

  it("refuses another bus's child, and an id that is nobody's", async () => {
    const { phone } = await running();
    const other = await busWithPhone(api);
    const batch = [phone.mark(other.ann), phone.mark({ id: randomUUID() })];
    expect(await phone.outcomes(...batch)).toEqual(['not_on_this_bus', 'not_on_this_bus']);
  });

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

  it('times the undo from tap to tap, not from arrival', async () => {
    const { phone, ann, ben } = await running();
    const [early, late] = [phone.mark(ann), phone.mark(ben)];
    api.clock.advance(9 * MINUTE_MS);
    const inTime = phone.undo(early);
    api.clock.advance(25 * MINUTE_MS);
    await phone.send(early, late);
    expect(await phone.outcomes(inTime, phone.undo(late))).toEqual(['applied', 'undo_too_late']);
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

  it('counts once when it comes twice in one batch', async () => {
    const { phone, ann } = await running();
    const [mark, stray] = [phone.mark(ann), phone.undo({ id: randomUUID() })];
    const outcomes = await phone.outcomes(mark, mark, stray, stray);
    expect(outcomes).toEqual(['applied', 'applied', 'unknown_mark', 'unknown_mark']);
    expect((await phone.board()).marks).toHaveLength(1);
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

describe('a batch', () => {
  it.each([1, 100, 500])(
    'of %i takes two round trips, its session check included',
    async (size) => {
      const { phone, bus } = await running('to_school', 100);
      const batch = Array.from({ length: size }, (_, index) =>
        phone.mark(bus.students[index % 100]!),
      );
      const query = vi.spyOn(pg.Client.prototype, 'query');
      await phone.send(...batch);
      // Hints and the embedded database's upkeep run beside the request, and are not prepared.
      expect(query.mock.calls.filter(([sent]) => sent.name)).toHaveLength(2);
      expect((await phone.board()).marks).toHaveLength(Math.min(size, 100));
    },
  );

  it('is refused whole when it is too long or holds a malformed action', async () => {
    const { phone, ann } = await running();
    const good = phone.mark(ann);
    await phone.onTrip('actions', { actions: Array(501).fill(good) }).expect(400);
    const reply = await phone.onTrip('actions', { actions: [good, { ...good, kind: 7 }] });
    expect(reply.body.error.message).toBe('"actions.1.kind" is not valid.');
    expect((await phone.board()).marks).toEqual([]);
  });
});
