import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryKeys } from '@school-transport/api-client';
import { DAY_MS } from '@school-transport/rules';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

const KEY = 'transporter.cache';

export const CACHE_LIFETIME_MS = 7 * DAY_MS;

/** Raise it when a stored reply gains a field or changes its meaning, since none is checked again. */
const FORMAT = 3;

/** Android cannot read back an entry of more than 2 MB, and a character can take several bytes. */
const MOST_CHARACTERS = 1_400_000;

/** Writing a large fleet holds up the screen, so it is not done for every live update. */
const WRITE_EVERY_MS = 5000;

/** A stored cache under any other name is dropped unread. */
export function cacheName(accountId: string): string {
  return `${FORMAT}:${accountId}`;
}

type Stored = PersistedClient['clientState']['queries'][number];

function isRoster({ queryKey }: Stored): number {
  return Number(queryKey[0] === queryKeys.rosters[0]);
}

/**
 * Keeps what fits: the lists, then the newest rosters. Errors are not stored, since the next launch
 * fetches again.
 */
function serialize(client: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const fits = (query: Stored): boolean => {
    const { length } = JSON.stringify(query);
    if (length > room) return false;
    room -= length;
    return true;
  };
  const queries = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt < CACHE_LIFETIME_MS)
    .sort((a, b) => isRoster(a) - isRoster(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query): Stored => ({
      ...query,
      state: { ...query.state, status: 'success', error: null },
    }))
    .filter(fits);
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** Writes are throttled, so one may still be due at sign-out. After `close` it is dropped. */
export function openCacheFile(): { persister: Persister; close: () => void } {
  let open = true;
  const persister = createAsyncStoragePersister({
    key: KEY,
    serialize,
    throttleTime: WRITE_EVERY_MS,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => (open ? AsyncStorage.setItem(key, value) : undefined),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  return { persister, close: () => (open = false) };
}

/** If this fails, the next launch without an account tries again. */
export function wipeCacheFile(): void {
  AsyncStorage.removeItem(KEY).catch(() => undefined);
}
