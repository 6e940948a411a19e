import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../trip-queue/disk';
import { database } from './database';
import { moveOldData } from './move-old-data';

let moving: Promise<void> | undefined;

async function opened(): Promise<KeyValueStore> {
  moving ??= moveOldData(AsyncStorage, database).catch((error: unknown) => {
    moving = undefined;
    throw error;
  });
  await moving;
  return database;
}

const multiSet: KeyValueStore['multiSet'] = async (pairs) => (await opened()).multiSet(pairs);
const multiRemove: KeyValueStore['multiRemove'] = async (keys) =>
  (await opened()).multiRemove(keys);

/** Holds all that a relaunch needs. A write is on the disk by the time that it resolves. */
export const storage = {
  getAllKeys: async (): Promise<readonly string[]> => (await opened()).getAllKeys(),
  getItem: async (key: string): Promise<string | null> => (await opened()).getItem(key),
  multiSet,
  multiRemove,
  setItem: (key: string, value: string): Promise<void> => multiSet([[key, value]]),
  removeItem: (key: string): Promise<void> => multiRemove([key]),
};
