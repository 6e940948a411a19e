import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import type { Settings } from '../src/config/settings';
import { FORMAT_VERSION } from '../src/infra/database/prepare';
import { storeInfo } from '../src/infra/database/schema';
import { freshSettings, onPostgres, scratchFolder, TestApi } from './support';

async function start(settings: Settings) {
  const api = new TestApi();
  onTestFinished(() => api.close());
  return api.start(settings);
}

describe('starting the server', () => {
  it('refuses another SERVER_SECRET, and still starts with the right one', async () => {
    const settings = await freshSettings();
    const wrong = { ...settings, serverSecret: 'another secret, which is just as long' };
    await expect(start(wrong)).rejects.toThrow('SERVER_SECRET is not the one');
    await (await start(settings)).get('/health').expect(200);
  });

  it('refuses data from a newer release', async () => {
    const api = await start(await freshSettings());
    await api.database.db.update(storeInfo).set({ formatVersion: FORMAT_VERSION + 1 });
    await expect(api.restart()).rejects.toThrow('written by a newer release');
  });

  it('serves the web build beside the API', async () => {
    const webDir = scratchFolder();
    mkdirSync(join(webDir, 'assets'));
    writeFileSync(join(webDir, 'index.html'), '<title>Bus</title>');
    writeFileSync(join(webDir, 'assets', 'app.js'), 'run()');
    const api = await start({ ...(await freshSettings()), webDir });
    await supertest(api.url).get('/').expect(200, '<title>Bus</title>');
    await supertest(api.url).get('/assets/app.js').expect(200);
    expect((await api.get('/nowhere').expect(404)).body.error.code).toBe('not_found');
  });

  it.runIf(onPostgres)('migrates once when several instances start together', async () => {
    const settings = await freshSettings({ blank: true });
    const [first] = await Promise.all([1, 2, 3].map(() => start(settings)));
    expect(await first!.database.db.$count(storeInfo)).toBe(1);
  });

  it.runIf(onPostgres)('names a port that is taken, and a database that is not there', async () => {
    const { url, settings } = await start(await freshSettings());
    const port = Number(new URL(url).port);
    await expect(start({ ...settings, port })).rejects.toThrow(`Port ${port} is in use`);
    await expect(
      start({ ...settings, databaseUrl: `${settings.databaseUrl}_not` }),
    ).rejects.toThrow(/Cannot connect to the database at DATABASE_URL: .* does not exist/);
  });
});
