import type { ResultPromise } from 'execa';
import fc from 'fast-check';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { globSync } from 'tinyglobby';
import { describe, expect, it } from 'vitest';
import { readLocalSecret } from '../../backend/api/src/config/local-secrets';
import { printed, SERVE_READY } from '../../scripts/lib/built-cli';
import { startMarking } from './support/load';
import {
  DATABASES,
  hasPostgres,
  kill,
  ownDatabase,
  ownFolder,
  ownPostgres,
  ownServer,
  SECRETS,
  serve,
} from './support/servers';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);
const SEED = Number(process.env.KILL_SEED ?? 1);

const seeded = <T>(values: fc.Arbitrary<T>, numRuns: number) =>
  fc.sample(fc.noBias(values), { seed: SEED, numRuns });

/** A kill comes after so many more marks are acknowledged, and then so many milliseconds. */
const MOMENTS = seeded(
  fc.record({ marks: fc.integer({ min: 1, max: 120 }), ms: fc.nat(10) }),
  ROUNDS,
);

describe('kill -9 under marking load', { timeout: (ROUNDS + 2) * 60_000 }, () => {
  it.each(DATABASES)(
    `on %s loses and doubles nothing, ${ROUNDS} times from seed ${SEED}`,
    async (kind) => {
      const server = await ownServer(await ownDatabase(kind));
      const load = await startMarking(server);
      for (const { marks, ms } of MOMENTS) {
        await load.acknowledgements(marks);
        await pause(ms);
        await server.restart('SIGKILL');
      }
      await load.progress();
      await load.finish();
      expect(load.retried().length).toBeGreaterThanOrEqual(ROUNDS);
    },
  );

  it.runIf(hasPostgres)('of one instance leaves the other to carry on', async () => {
    const url = (await ownPostgres()).url();
    const [survivor, victim] = await Promise.all([ownServer(url), ownServer(url)]);
    const load = await startMarking(survivor, victim);
    await load.progress();
    await victim.stop('SIGKILL');
    await load.progress(25);
    await load.finish();
    expect(load.retried()).not.toHaveLength(0);
  });
});

describe('kill -9 during the very first start', () => {
  async function expectWorking(program: ResultPromise, key: () => string) {
    const [url] = await printed(program, SERVE_READY);
    const load = await startMarking({ url, officeKey: key() });
    await load.progress();
    await load.finish();
  }

  it('leaves a folder that the next start can use', async () => {
    const data = await ownFolder();
    const stages = ['server-secret', 'database.new/*/base/*', 'database/postmaster.pid'];
    const delays = seeded(fc.nat(300), stages.length);
    for (const [n, stage] of stages.entries()) {
      const program = serve(data);
      const reached = () => globSync(stage, { cwd: data, onlyFiles: false });
      await expect.poll(reached, { interval: 2 }).not.toEqual([]);
      // In the last stage this is before, during or after the migration.
      await pause(delays[n]);
      await kill(program);
    }
    await expectWorking(serve(data), () => readLocalSecret(data, 'OFFICE_KEY')!);
  });

  it.runIf(hasPostgres)('leaves PostgreSQL able to migrate again', async () => {
    const settings = { ...SECRETS, DATABASE_URL: (await ownPostgres()).url() };
    const rival = new pg.Client(settings.DATABASE_URL);
    await rival.connect();
    // The migration gets as far as this table, and waits to learn whether the name is taken.
    await rival.query('begin; create table marks ()');
    const program = serve(await ownFolder(), settings);
    const waiting = async () =>
      (await rival.query('select from pg_locks where not granted')).rowCount;
    await expect.poll(waiting).toBe(1);
    await kill(program);
    await rival.end();
    await expectWorking(serve(await ownFolder(), settings), () => SECRETS.OFFICE_KEY);
  });
});
