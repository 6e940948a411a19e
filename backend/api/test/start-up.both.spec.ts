import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { FORMAT_VERSION } from '../src/infra/database/prepare';
import { storeInfo } from '../src/infra/database/schema';
import { freshSettings, scratchFolder, startOwn } from './support';

describe('starting the server', () => {
  it('refuses another SERVER_SECRET, and still starts with the right one', async () => {
    const settings = await freshSettings();
    const wrong = { ...settings, serverSecret: 'another secret, which is just as long' };
    await expect(startOwn(wrong)).rejects.toThrow('SERVER_SECRET is not the one');
    await (await startOwn(settings)).get('/health').expect(200);
  });

  it('refuses data from a newer release', async () => {
    const api = await startOwn(await freshSettings());
    await api.database.db.update(storeInfo).set({ formatVersion: FORMAT_VERSION + 1 });
    await expect(api.restart()).rejects.toThrow('written by a newer release');
  });

  it('names what keeps it from migrating', async () => {
    const api = await startOwn(await freshSettings());
    await api.database.runOnce('delete from drizzle.__drizzle_migrations');
    await expect(api.restart()).rejects.toThrow(/^Cannot set up the database: .* already exists/);
  });

  it('serves the web build beside the API', async () => {
    const webDir = scratchFolder();
    mkdirSync(join(webDir, 'assets'));
    writeFileSync(join(webDir, 'index.html'), '<title>Bus</title>');
    writeFileSync(join(webDir, 'assets', 'app.js'), 'run()');
    const api = await startOwn({ ...(await freshSettings()), webDir });
    await supertest(api.url).get('/').expect(200, '<title>Bus</title>');
    await supertest(api.url).get('/assets/app.js').expect(200);
    expect((await api.get('/nowhere').expect(404)).body.error.code).toBe('not_found');
  });
});
