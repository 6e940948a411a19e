import { createQueryClient, hasCode, queryKeys, isPersistable } from '@school-transport/api-client';
import { focusManager, onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { useSession } from '../store/session.state';
import { watchConnection } from './connectivity';
import { watchForeground } from './foreground';
import { CACHE_LIFETIME_MS, cacheName, openCacheFile, wipeCacheFile } from './query-cache-file';

focusManager.setEventListener(watchForeground);
onlineManager.setEventListener(watchConnection);

export const queryClient = createQueryClient();

// What the server has refused to show again must not come back as "offline" data later.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'error') return;
  const { error } = event.action;
  if (!hasCode(error, 'other_school') && !hasCode(error, 'other_bus')) return;
  event.query.setState({ data: undefined });
  for (const queryKey of [queryKeys.rosters, queryKeys.schoolDays, queryKeys.busLists]) {
    queryClient.removeQueries({ queryKey, type: 'inactive' });
  }
});

let stopPersisting: (() => void) | undefined;

/** Stores the cache under this account's name; with no account, nothing stays on the phone. */
function persistFor(accountId: string | null): void {
  stopPersisting?.();
  stopPersisting = undefined;
  if (!accountId) return wipeCacheFile();

  const { persister, close } = openCacheFile();
  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: cacheName(accountId),
    dehydrateOptions: { shouldDehydrateQuery: isPersistable, shouldDehydrateMutation: () => false },
  });
  stopPersisting = () => {
    unsubscribe();
    close();
  };
}

/** A cache that is another account's or format's, too old or unreadable is removed, and costs only a fetch. */
async function restoreFor(accountId: string): Promise<void> {
  const { persister } = openCacheFile();
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: cacheName(accountId),
    maxAge: CACHE_LIFETIME_MS,
  }).catch(() => undefined);
}

/** Restores the signed-in transporter's cache, and wipes it when their session ends. */
export async function openQueryCache(): Promise<void> {
  const { accountId } = useSession.getState();
  if (accountId) await restoreFor(accountId);
  persistFor(accountId);
  useSession.subscribe((session, before) => {
    if (session.accountId !== before.accountId) persistFor(session.accountId);
    if (before.tokens && !session.tokens) queryClient.clear();
  });
}
