import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { busWithPhone, useApi } from './support';

const api = useApi();

/** More than the pool has connections. */
const MANY = 14;

async function busOnTrip() {
  const made = await busWithPhone(api, MANY);
  await made.phone.start();
  return made;
}

/** Another program's open transaction. */
async function holdOpen(sql: string, ids: string[]) {
  const rival = new pg.Client(api.settings.databaseUrl);
  onTestFinished(() => rival.end());
  await rival.connect();
  await rival.query('begin');
  await rival.query(sql, [ids]);
  return () => rival.query('rollback');
}

async function linedUp(count: number) {
  const holding = vi.spyOn(api.database, 'holding');
  onTestFinished(() => holding.mockRestore());
  await expect.poll(() => holding.mock.calls.length).toBeGreaterThanOrEqual(count);
}

async function expectOthersServed({ phone, ann }: Awaited<ReturnType<typeof busOnTrip>>) {
  expect(await phone.outcomes(phone.mark(ann))).toEqual(['applied']);
  await api.get('/health').expect(200);
}

const LOCK_BUSES = 'select from buses where id = any($1) for update';
const WAITING_INSIDE = `
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

describe('a lock that another program holds', () => {
  it('makes only its bus wait, however many requests that bus sends', async () => {
    const [{ bus, phone }, free] = [await busOnTrip(), await busOnTrip()];
    const release = await holdOpen(LOCK_BUSES, [bus.id]);
    const waiting = Promise.all(bus.students.map((child) => phone.outcomes(phone.mark(child))));
    await linedUp(MANY);
    await expectOthersServed(free);
    expect((await phone.board()).marks).toEqual([]);
    await release();
    expect((await waiting).flat()).toEqual(Array(MANY).fill('applied'));
  });

  it('takes no connection for any of a whole school’s buses', async () => {
    const free = await busOnTrip();
    const held = await Promise.all(Array.from({ length: MANY }, busOnTrip));
    const ids = held.map(({ bus }) => bus.id);
    const release = await holdOpen(LOCK_BUSES, ids);
    const waiting = Promise.all(held.map(({ phone, ann }) => phone.outcomes(phone.mark(ann))));
    await linedUp(MANY);
    await expectOthersServed(free);
    expect(await api.database.runOnce(WAITING_INSIDE)).toEqual([]);
    await release();
    expect((await waiting).flat()).toEqual(Array(MANY).fill('applied'));
  });

  it('fails no bus that shared a statement with the one whose trip is held', async () => {
    const [{ phone, ann }, free] = [await busOnTrip(), await busOnTrip()];
    const release = await holdOpen(
      'select from trip_riders, trips where id = any($1) and trip_id = id for update',
      [phone.tripId],
    );
    const waiting = phone.outcomes(phone.mark(ann));
    await Promise.all([expectOthersServed(free), linedUp(1)]);
    await release();
    expect(await waiting).toEqual(['applied']);
  });
});
