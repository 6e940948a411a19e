import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { isUniqueViolation } from '../src/infra/database/failures';
import { schools } from '../src/infra/database/schema';
import { isoText, statement } from '../src/infra/database/statement';
import { useApi } from './support';

const api = useApi();

describe('the database', () => {
  it('gives the same value types on both kinds', async () => {
    const at = '2026-03-02T02:00:00.120Z';
    const values = statement(`
      select count(*) as count, $1::timestamptz as at, $2::date as day, $3::text[] as list,
        json_build_object('at', ${isoText('$1::timestamptz')}) as json`);
    expect(await api.database.run(values, [at, '2026-03-02', ['é', '"a",b']])).toEqual([
      { count: 1, at, day: '2026-03-02', list: ['é', '"a",b'], json: { at } },
    ]);
  });

  it('runs a prepared statement again after it has failed', async () => {
    const divide = statement('select 6 / $1::int as share');
    for (let round = 0; round < 3; round++) {
      await expect(api.database.run(divide, [0])).rejects.toThrow('division by zero');
      expect(await api.database.run(divide, [2])).toEqual([{ share: 3 }]);
    }
  });

  it('rolls a failed transaction back, and keeps what others wrote meanwhile', async () => {
    const { id, ...school } = await api.seed.school();
    const failing = api.database.transaction(async ({ db }) => {
      await db.insert(schools).values({ ...school, code: 'LOST' });
      await db.insert(schools).values({ ...school, id });
    });
    const [error] = await Promise.all([
      failing.catch((it) => it),
      api.seed.school({ code: 'KEPT' }),
    ]);
    expect(isUniqueViolation(error)).toBe(true);
    const { rows } = await api.database.db.execute(
      sql`select code from schools where code in ('LOST', 'KEPT')`,
    );
    expect(rows).toEqual([{ code: 'KEPT' }]);
  });

  it('carries values of several megabytes both ways', async () => {
    const text = 'é'.repeat(2_000_000);
    const [row] = await api.database.run(statement<{ text: string }>('select $1::text'), [text]);
    expect(row?.text === text).toBe(true);
  });

  it('plans a lookup on its index even while the table is empty', async () => {
    await api.database.pool.query('analyze marks');
    const lookup = statement('explain select * from marks where trip_id = $1');
    const plan = await api.database.run(lookup, ['0'.repeat(32)]);
    expect(JSON.stringify(plan)).toContain('Index Cond');
  });

  it('lets timers run during a loop of queries', async () => {
    let fired = false;
    setTimeout(() => (fired = true), 1);
    for (let round = 0; round < 1000 && !fired; round++) await api.database.db.execute('select 1');
    expect(fired).toBe(true);
  });
});
