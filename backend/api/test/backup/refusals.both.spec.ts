import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { writeArchive } from '../../src/infra/backup/archive';
import { schools } from '../../src/infra/database/schema';
import { freshSettings, onPostgres, scratchFolder } from '../support';
import { backUp, newFile, restoreTo, serve, withBytes, withText } from './support';

const GOOD = join(import.meta.dirname, 'format-1.backup');
const OTHER_SECRET = 'another secret, which is just as long';

const flipped = (place: number) =>
  withBytes(GOOD, (bytes) => Buffer.from(bytes.with(place, bytes.at(place)! ^ 1)));

describe('restore', () => {
  it('refuses a file that is cut off or damaged, and leaves the database empty', async () => {
    const settings = await freshSettings();
    const bad = [
      withBytes(GOOD, (bytes) => bytes.subarray(0, bytes.length / 2)),
      withBytes(GOOD, (bytes) => bytes.subarray(0, -1)),
      flipped(-6),
      flipped(-500),
      withText(GOOD, (text) => text.replace(/.*\n$/, '')),
      withText(GOOD, (text) => text.replace(/^\[.*Lake Road.*\n/m, '')),
      withText(GOOD, (text) => text.replace('"40"', '"forty"')),
      withText(GOOD, (text) => text.replace('"table":"marks"', '"table":"pg_authid"')),
      withText(GOOD, (text) => text.replace('"undone"', '"undone) values (1); --"')),
    ];
    for (const file of bad) await expect(restoreTo(settings, file)).rejects.toThrow('damaged');
    await restoreTo(settings, GOOD);
  });

  it.each([
    [
      'an empty file',
      () => withBytes(GOOD, () => Buffer.alloc(0)),
      'not a school-transport backup',
    ],
    ['a roster', () => withText(GOOD, () => 'student_id,name\n'), 'not a school-transport backup'],
    ['a missing file', newFile, 'There is no file'],
    [
      'a newer format',
      () => withText(GOOD, (text) => text.replace('"format":1', '"format":2')),
      'newer release',
    ],
    [
      'a newer schema',
      () => withText(GOOD, (text) => text.replace('"schema":1', '"schema":999')),
      'newer release',
    ],
  ])('refuses %s before it makes anything', async (_, file, message) => {
    const dataDir = join(scratchFolder(), 'new');
    await expect(restoreTo({ dataDir }, file())).rejects.toThrow(message);
    expect(existsSync(dataDir)).toBe(false);
  });

  it('refuses a database that a server is using, or that has data', async () => {
    const api = await serve(await freshSettings());
    const listening = `select from pg_stat_activity where datname = current_database() and query ilike 'listen%'`;
    if (onPostgres) await expect.poll(() => api.database.runOnce(listening)).toHaveLength(1);
    await expect(restoreTo(api.settings, GOOD)).rejects.toThrow('is using');
    const school = await api.seed.school();
    await api.close();
    await expect(restoreTo(api.settings, GOOD)).rejects.toThrow('already has data');
    expect(await (await serve(api.settings)).database.db.select().from(schools)).toEqual([school]);
  });

  it('says how to bring the right secret, and leaves no wrong one behind', async () => {
    const settings = await freshSettings({ blank: true });
    const advice = 'Set SERVER_SECRET to that value';
    await expect(restoreTo(settings, GOOD, OTHER_SECRET)).rejects.toThrow(advice);
    await expect(restoreTo(settings, GOOD, OTHER_SECRET)).rejects.toThrow('If it is lost');
    expect(readdirSync(settings.dataDir)).toEqual([]);
  });
});

describe('backup', () => {
  it('refuses a place that has no database', async () => {
    const file = newFile();
    await expect(backUp(await freshSettings({ blank: true }), file)).rejects.toThrow(
      /There is no database in|nothing to back up/,
    );
    expect(readdirSync(dirname(file))).toEqual([]);
  });

  it('keeps a good backup from an empty database, and from another with the same secret', async () => {
    const file = withBytes(GOOD, (bytes) => bytes);
    const api = await serve(await freshSettings());
    await expect(backUp(api.settings, file)).rejects.toThrow('has no school');
    await api.seed.school();
    await expect(backUp(api.settings, file)).rejects.toThrow('this database does not have');
    expect(readFileSync(file)).toEqual(readFileSync(GOOD));
  });

  it('does not replace a file that is not a backup', async () => {
    const file = withBytes(GOOD, () => Buffer.from('student_id,name'));
    await expect(backUp(await freshSettings(), file)).rejects.toThrow('is not a backup');
    expect(readFileSync(file, 'utf8')).toBe('student_id,name');
  });

  it('keeps the earlier backup whole when it fails half way', async () => {
    const file = withBytes(GOOD, (bytes) => bytes);
    async function* failing() {
      yield 'x'.repeat(1_000_000);
      throw new Error('The connection was lost');
    }
    await expect(writeArchive(file, failing())).rejects.toThrow('The connection was lost');
    expect(readFileSync(file)).toEqual(readFileSync(GOOD));
    expect(readdirSync(dirname(file))).toEqual(['night.backup']);
  });
});
