import { describe, expect, it } from 'vitest';
import { storeInfo } from '../src/infra/database/schema';
import { freshSettings, startOwn } from './support';

describe('starting the server on PostgreSQL', () => {
  it('migrates once when several instances start together', async () => {
    const settings = await freshSettings({ blank: true });
    const [first] = await Promise.all([1, 2, 3].map(() => startOwn(settings)));
    expect(await first!.database.db.$count(storeInfo)).toBe(1);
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
