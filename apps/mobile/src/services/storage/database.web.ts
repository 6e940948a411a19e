import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import type { KeyValueStore } from '../trip-queue/disk';

const NAME = 'school-transport';
const STORE = 'values';

interface Schema extends DBSchema {
  [STORE]: { key: string; value: string };
}
type Connection = IDBPDatabase<Schema>;
type WritableStore = IDBPObjectStore<Schema, [typeof STORE], typeof STORE, 'readwrite'>;

let connection: Promise<Connection> | undefined;

async function connect(): Promise<Connection> {
  connection ??= openDB<Schema>(NAME, 1, { upgrade: (db) => void db.createObjectStore(STORE) });
  return connection;
}

// The browser opens it while the rest of the app is starting.
connect().catch(() => undefined);

/** Safari drops the connection of a page that was in the background, so a failure opens another. */
function withConnection<T>(use: (db: Connection) => Promise<T>): Promise<T> {
  const attempt = (): Promise<T> => connect().then(use);
  return attempt().catch(() => {
    connection = undefined;
    return attempt();
  });
}

function write(change: (store: WritableStore) => Promise<unknown>[]): Promise<void> {
  return withConnection(async (db) => {
    // By default, a browser reports a write as done before it is on the disk.
    const transaction = db.transaction(STORE, 'readwrite', { durability: 'strict' });
    const changes = change(transaction.store);
    transaction.commit();
    await Promise.all([...changes, transaction.done]);
  });
}

/** IndexedDB. A browser that is killed loses up to half a minute of writes to localStorage. */
export const database: KeyValueStore = {
  getAllKeys: () => withConnection((db) => db.getAllKeys(STORE)),
  getItem: (key) => withConnection(async (db) => (await db.get(STORE, key)) ?? null),
  multiSet: (pairs) => write((store) => pairs.map(([key, value]) => store.put(value, key))),
  multiRemove: (keys) => write((store) => keys.map((key) => store.delete(key))),
};
