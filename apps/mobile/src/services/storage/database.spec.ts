import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nativeSqlite } from '../../../test/fakes/native-sqlite';

let folder: string;

beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'sqlite-'))));
afterEach(() => rmSync(folder, { recursive: true }));

/** A fresh run of the app's database and expo-sqlite's own JavaScript, on a real SQLite file. */
function launch() {
  jest.resetModules();
  jest.dontMock('expo-sqlite/kv-store');
  jest.doMock('expo', () => ({ requireNativeModule: () => nativeSqlite(folder) }));
  jest.doMock('expo/devtools', () => ({
    getDevToolsPluginClientAsync: () => new Promise(() => {}),
  }));
  return {
    database: (require('./database') as typeof import('./database')).database,
    library: require('expo-sqlite/kv-store').default,
  };
}

const writeAtOnce = (store: { multiSet(pairs: [string, string][]): Promise<void> }) =>
  Promise.allSettled(['a', 'b', 'c'].map((key) => store.multiSet([[key, `${key} 李明`]])));

test('writes made at once, which the library alone refuses, are all there after a relaunch', async () => {
  const { database, library } = launch();
  expect(String((await writeAtOnce(library)).map((it) => 'reason' in it && it.reason))).toMatch(
    /locked/,
  );
  await library.clear();
  await Promise.all([writeAtOnce(database), database.multiRemove(['b'])]);

  const relaunched = launch().database;
  expect(await relaunched.getAllKeys()).toEqual(['a', 'c']);
  expect(await relaunched.getItem('c')).toBe('c 李明');
  expect(await relaunched.getItem('b')).toBeNull();
});

test('a write of several values stores all or none', async () => {
  const { database } = launch();
  const pairs = [
    ['a', '1'],
    ['b', null],
  ];
  await expect(database.multiSet(pairs as [string, string][])).rejects.toThrow();
  expect(await database.getAllKeys()).toEqual([]);
});

test('a bad read is an error, deletes nothing, and is tried again', async () => {
  await launch().database.multiSet([['tap', 'kept']]);
  const file = join(folder, 'ExpoSQLiteStorage');
  const whole = readFileSync(file);
  const garbled = Buffer.from(whole).fill(7, 0, 100);
  writeFileSync(file, garbled);

  const { database } = launch();
  await expect(database.getAllKeys()).rejects.toThrow();
  await expect(database.multiSet([['next', 'tap']])).rejects.toThrow();
  expect(readFileSync(file).equals(garbled)).toBe(true);

  writeFileSync(file, whole);
  expect(await database.getItem('tap')).toBe('kept');
});
