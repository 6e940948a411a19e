import { DAY_MS, HOUR_MS, MINUTE_MS } from '@school-transport/rules';
import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { buses, flags, trips } from '../../src/infra/database/schema';
import { Evaluator } from '../../src/modules/flags/evaluator';
import { startOwn, useApi } from '../support';
import { managedSchool, runTrip } from './support';

const api = useApi();

async function boarded() {
  const school = await managedSchool(api);
  const bus = await api.seed.bus(school.id, 3);
  const trip = await runTrip(api, bus.id, 'from_school');
  for (const child of bus.students) await trip.mark(child);
  const stored = () => api.database.db.select().from(flags).where(eq(flags.schoolId, school.id));
  return { school, bus, trip, stored };
}

it('stores the flags of an End with nobody looking', async () => {
  const { trip, stored } = await boarded();
  await trip.end();
  await expect.poll(stored).toHaveLength(3);
});

it('opens each flag once on two instances, and each sees what the other closes', async () => {
  const other = await api.anotherInstance();
  onTestFinished(() => other.close());
  const { bus, trip, stored } = await boarded();
  const sweep = () => Promise.all([api, other].map(({ app }) => app.get(Evaluator).sweep()));
  api.clock.advance(2 * HOUR_MS);
  await sweep();
  expect(await stored()).toMatchObject(
    Array(3).fill({ kind: 'aboard_overdue', carriedOver: false }),
  );

  await trip.mark(bus.students[0], 'dropped');
  await other.app.get(Evaluator).sweep();
  await sweep();
  expect((await stored()).map(({ closedWhy }) => closedWhy).sort()).toEqual([
    null,
    null,
    'recorded',
  ]);
});

it('does not take back a flag on an instance whose clock is a moment behind', async () => {
  const behind = await startOwn(api.settings);
  const { school, stored } = await boarded();
  api.clock.advance(90 * MINUTE_MS);
  behind.clock.set(api.clock.now() - 1000);
  for (const { app } of [api, behind]) await app.get(Evaluator).evaluate(school.id);
  expect(await stored()).toMatchObject(Array(3).fill({ kind: 'aboard_overdue', closedAt: null }));
});

it('stops evaluating a day that is over, until one of its trips changes', async () => {
  const { school, bus, trip } = await boarded();
  api.clock.advance(3 * DAY_MS);
  expect((await school.today()).counts.unaccounted).toBe(3);
  expect(await api.database.db.select().from(trips).where(eq(trips.id, trip.id))).toMatchObject([
    { flagsStale: false },
  ]);

  await trip.mark(bus.students[0], 'dropped');
  expect((await school.today()).counts.unaccounted).toBe(2);
});

it('flags a late tap for a yesterday that it had found clear and forgotten', async () => {
  const school = await managedSchool(api);
  const bus = await api.seed.bus(school.id, 1);
  const trip = await runTrip(api, bus.id, 'from_school');
  await trip.end();
  api.clock.advance(DAY_MS);
  const stored = async () => {
    await api.app.get(Evaluator).evaluate(school.id, { thorough: true });
    return api.database.db.select().from(flags).where(eq(flags.schoolId, school.id));
  };
  expect(await stored()).toEqual([]);

  await trip.mark(bus.students[0]);
  expect(await stored()).toContainEqual(expect.objectContaining({ kind: 'late_action' }));
});

it('reads a large fleet in short transactions, and misses no tap made between them', async () => {
  const { school, bus, trip } = await boarded();
  const more = Array.from({ length: 500 }, (_, n) => ({
    number: `X${n}`,
    routeName: '',
    capacity: 1,
  }));
  await api.database.db.insert(buses).values(more.map((it) => ({ ...it, schoolId: school.id })));
  const snapshot = api.database.snapshot.bind(api.database);
  let count = 0;
  let drop: Promise<unknown> | undefined;
  const watched = vi.spyOn(api.database, 'snapshot').mockImplementation(async (work) => {
    const result = await snapshot(work);
    // The eleventh is the last of the 501 buses' short ones.
    if (++count >= 11) await (drop ??= trip.mark(bus.students[0], 'dropped'));
    return result;
  });
  onTestFinished(() => watched.mockRestore());

  expect((await school.today()).counts).toMatchObject({ onBus: 2, dropped: 1 });
});
