import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { globSync } from 'tinyglobby';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readLocalSecret } from '../../backend/api/src/config/local-secrets';
import { printed, SERVE_READY, startCli } from '../../scripts/lib/built-cli';
import { startMarking } from './support/load';
import {
  DATABASES,
  hasPostgres,
  ownDatabase,
  ownFolder,
  ownPostgres,
  ownServer,
  SECRETS,
} from './support/servers';

const ROUNDS = Number(process.env.KILL_ROUNDS ?? 3);

describe('kill -9 under marking load', { timeout: (ROUNDS + 2) * 60_000 }, () => {
  it.each(DATABASES)(`on %s loses and doubles nothing, ${ROUNDS} times`, async (kind) => {
    const server = await ownServer(await ownDatabase(kind));
    const load = await startMarking(server);
    for (let round = 0; round < ROUNDS; round++) {
      await load.progress();
      await server.restart('SIGKILL');
    }
    await load.progress();
    await load.finish();
    expect(load.retried().length).toBeGreaterThanOrEqual(ROUNDS);
  });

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
  function serve(data: string, settings: NodeJS.ProcessEnv = {}) {
    const env = { DATABASE_URL: '', SERVER_SECRET: '', OFFICE_KEY: '', ...settings };
    const program = startCli(['serve', '--port', '0', '--data', data], { env });
    onTestFinished(() => kill(program));
    return program;
  }

  async function kill(program: ReturnType<typeof startCli>) {
    program.kill('SIGKILL');
    await program;
  }

  async function expectWorking(program: ReturnType<typeof startCli>, key: () => string) {
    const [url] = await printed(program, SERVE_READY);
    const load = await startMarking({ url, officeKey: key() });
    await load.progress();
    await load.finish();
  }

  it('leaves a folder that the next start can use', async () => {
    const data = await ownFolder();
    const stages = ['server-secret', 'database.new/*/base/*', 'database/postmaster.pid'];
    for (const stage of stages) {
      const program = serve(data);
      const reached = () => globSync(stage, { cwd: data, onlyFiles: false });
      await expect.poll(reached, { interval: 2 }).not.toEqual([]);
      // Somewhere different each run: in the last stage, before, during or after the migration.
      await pause(Math.random() * 300);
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
