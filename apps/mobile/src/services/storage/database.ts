import { limitAsync } from 'es-toolkit';
import Storage from 'expo-sqlite/kv-store';
import type { KeyValueStore } from '../trip-queue/disk';

/** The library gives each write its own connection, and two at once fail as "locked". */
const inTurn = limitAsync(<T>(call: () => Promise<T>): Promise<T> => call(), 1);

/** SQLite. AsyncStorage starts empty after one bad read on iOS, or one failed open on Android. */
export const database: KeyValueStore = {
  getAllKeys: () => inTurn(() => Storage.getAllKeys()),
  getItem: (key) => inTurn(() => Storage.getItem(key)),
  multiSet: (pairs) => inTurn(() => Storage.multiSet(pairs)),
  multiRemove: (keys) => inTurn(() => Storage.multiRemove(keys)),
};
