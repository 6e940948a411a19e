import {
  QueryClient,
  type Query,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ApiFailure } from '../transport/failure';
import { queryKeys } from './keys';

export type ApiQuery<Data> = UseQueryResult<Data, ApiFailure>;
export type ApiMutation<Input, Reply = void> = UseMutationResult<Reply, ApiFailure, Input>;

/** Flags a query whose data may be stored on the phone and shown offline. */
export const PERSISTED = { meta: { persist: true } } as const;

/**
 * For the persister's `shouldDehydrateQuery`. Data is kept when the server is out of reach, which
 * is when it is needed, and dropped when the server refuses to give it.
 */
export function isPersistable({ meta, state }: Pick<Query, 'meta' | 'state'>): boolean {
  const withdrawn = state.error instanceof ApiFailure && state.error.kind !== 'unreachable';
  return meta?.persist === true && state.data !== undefined && !withdrawn;
}

/** The client that the hooks expect. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // NetInfo is only a hint, so a call is always tried. A failure shows at once as "offline",
      // and restored data stays until sign-out, whether or not a screen has asked for it yet.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      // A mutation's input may be a password, so it is not kept once its form has closed.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Fetches again whatever a plan or a correction may have changed. */
export function refetchSchoolDays(client: QueryClient): void {
  const { schoolDays, busLists, rosters, childSearches, flagCounts } = queryKeys;
  for (const queryKey of [schoolDays, busLists, rosters, childSearches, flagCounts]) {
    void client.invalidateQueries({ queryKey });
  }
}
