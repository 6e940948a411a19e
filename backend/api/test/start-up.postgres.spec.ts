import pg from 'pg';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MIGRATION_LOCK } from '../src/infra/database/migration-lock';
import { storeInfo } from '../src/infra/database/schema';
import { freshSettings, startOwn } from './support';

describe('starting the server on PostgreSQL', () => {
  it('migrates once when several instances start together', async () => {
    const settings = await freshSettings({ blank: true });
    const [first] = await Promise.all([1, 2, 3].map(() => startOwn(settings)));
    expect(await first!.database.db.$count(storeInfo)).toBe(1);
  });

  it('says whose lock it is waiting for, and starts once that is free', async () => {
    const settings = await freshSettings();
    const said = vi.spyOn(console, 'error').mockImplementation(() => undefined);
    onTestFinished(() => said.mockRestore());
    const rival = new pg.Client(settings.databaseUrl);
    await rival.connect();
    const { rows } = await rival.query('select pg_advisory_lock($1), pg_backend_pid() as pid', [
      MIGRATION_LOCK,
    ]);
    const starting = startOwn(settings);
    await expect.poll(() => said.mock.calls.join()).toContain(`process ${rows[0].pid}`);
    await rival.end();
    await (await starting).get('/health').expect(200);
  });

  it('names a port that is taken, and a database that is not there', async () => {
    const { url, settings } = await startOwn(await freshSettings());
    const port = Number(new URL(url).port);
    await expect(startOwn({ ...settings, port })).rejects.toThrow(`Port ${port} is in use`);
    await expect(
      startOwn({ ...settings, databaseUrl: `${settings.databaseUrl}_not` }),
    ).rejects.toThrow(/Cannot connect to the database at DATABASE_URL: .* does not exist/);
  });
});
