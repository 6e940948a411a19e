import { and, eq, isNull } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { driverCodes } from '../src/infra/database/schema';
import { busWithPhone, onPostgres, useApi, type TestApi } from './support';

const api = useApi();

/** On PostgreSQL the second party to each race goes through a second instance. */
let far: TestApi;
beforeAll(async () => {
  far = onPostgres ? await api.anotherInstance() : api;
});
afterAll(() => far.close());

const times = <T>(count: number, run: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => run(index)));
const either = (index: number) => (index % 2 ? far : api);

async function twoPhones(children: number) {
  const made = await busWithPhone(api, children);
  await made.phone.start();
  return { ...made, other: await made.phone.second(far) };
}

describe('at the same moment', () => {
  it('two phones mark each child: one mark applies and the other is a duplicate', async () => {
    const { bus, phone, other } = await twoPhones(20);
    const pairs = await times(20, (child) =>
      Promise.all([phone, other].map((it) => it.outcomes(it.mark(bus.students[child]!)))),
    );
    expect(pairs.map((pair) => pair.flat().sort())).toEqual(
      pairs.map(() => ['applied', 'duplicate']),
    );
    expect((await phone.board()).marks).toHaveLength(20);
  });

  it('one action arrives many times: it applies once and every reply says so', async () => {
    const { phone, other, ann } = await twoPhones(1);
    const mark = phone.mark(ann);
    const replies = await times(8, (index) => (index % 2 ? other : phone).send(mark));
    const { marks, version } = await phone.board();
    const expected = { results: [{ id: mark.id, outcome: 'applied' }], version };
    expect(replies).toMatchObject(replies.map(() => expected));
    expect(marks).toHaveLength(1);
  });

  it('many buses mark: each gets its own answer', async () => {
    const fleet = await times(12, () => twoPhones(2));
    await Promise.all(
      fleet.map(async ({ phone, ann }, index) => {
        const mark = phone.mark(index % 2 ? ann : fleet[index + 1]!.ann);
        const outcome = index % 2 ? 'applied' : 'refused';
        expect((await phone.send(mark)).results).toMatchObject([{ id: mark.id, outcome }]);
        expect((await phone.board()).marks).toHaveLength(index % 2);
      }),
    );
  });

  it("marks race End: each is on End's board or is refused", async () => {
    await times(6, async () => {
      const { bus, phone, other } = await twoPhones(8);
      const taps = bus.students.map((child) => phone.mark(child));
      const [outcomes, ended] = await Promise.all([
        times(8, (index) => phone.outcomes(taps[index]!)),
        other.end(),
      ]);
      const kept = new Set(ended.marks.map(({ id }) => id));
      expect(outcomes.flat()).toEqual(
        taps.map(({ id }) => (kept.has(id) ? 'applied' : 'trip_ended')),
      );
      expect((await phone.board()).marks).toEqual(ended.marks);
    });
  });

  it('a mark races Cancel: exactly one of them happens', async () => {
    await times(8, async () => {
      const { phone, other, ann } = await twoPhones(1);
      const [[outcome], { status }] = await Promise.all([
        phone.outcomes(phone.mark(ann)),
        other.onTrip('cancel'),
      ]);
      expect(['applied 409', 'trip_cancelled 200']).toContain(`${outcome} ${status}`);
    });
  });

  it('boards are read during marking: each holds exactly the marks of its version', async () => {
    const { bus, phone, other } = await twoPhones(30);
    const started = (await phone.board()).version;
    const boards = await times(30, async (child) => {
      await phone.send(phone.mark(bus.students[child]!));
      return other.board();
    });
    for (const { marks, version } of boards) expect(marks).toHaveLength(version - started);
  });

  it('several phones press Start: they share one trip', async () => {
    const { phone } = await busWithPhone(api);
    const phones = await times(6, (index) => phone.second(either(index)));
    const boards = await Promise.all(phones.map((it) => it.start()));
    expect(new Set(boards.map(({ trip }) => trip?.id)).size).toBe(1);
  });

  it('several transporters press Generate, then Regenerate: one code is active', async () => {
    const school = await api.seed.school();
    const bus = await api.seed.bus(school.id);
    const { token } = await api.seed.transporter([school.id]);
    const distinctCodes = async (path: string) => {
      const replies = await times(6, (index) => either(index).post(path, {}, token).expect(200));
      return new Set(replies.map(({ body }) => body.qr)).size;
    };
    expect(await distinctCodes(`/buses/${bus.id}/driver-code`)).toBe(1);
    expect(await distinctCodes(`/buses/${bus.id}/driver-code/regenerate`)).toBe(6);
    const active = and(eq(driverCodes.busId, bus.id), isNull(driverCodes.revokedAt));
    expect(await api.database.db.$count(driverCodes, active)).toBe(1);
  });
});
