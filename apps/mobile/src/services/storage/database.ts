import Storage from 'expo-sqlite/kv-store';
import type { KeyValueStore } from '../trip-queue/disk';

let lastCall: Promise<unknown> = Promise.resolve();

/** The library gives each write its own connection, and one that meets another fails as "locked". */
function inTurn<T>(call: () => Promise<T>): Promise<T> {
  const result = lastCall.then(call);
  lastCall = result.catch(() => undefined);
  return result;
}

/** SQLite. AsyncStorage starts empty after one bad read on iOS, or one failed open on Android. */
export const database: KeyValueStore = {
  getAllKeys: () => inTurn(() => Storage.getAllKeys()),
  getItem: (key) => inTurn(() => Storage.getItem(key)),
  multiSet: (pairs) => inTurn(() => Storage.multiSet(pairs)),
  multiRemove: (keys) => inTurn(() => Storage.multiRemove(keys)),
};
