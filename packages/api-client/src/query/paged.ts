import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import type { ApiFailure } from '../transport/failure';

interface Page<Item> {
  items: Item[];
  total: number;
  next: number | null;
}

export type Listed<Item> = Omit<Page<Item>, 'next'>;
export type PagedQuery<Item> = UseInfiniteQueryResult<Listed<Item>, ApiFailure>;

interface PagedOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (offset: number) => Promise<Page<Item>>;
  gcTime?: number;
  meta?: Record<string, unknown>;
}

/** An item is on two pages if the list grew between their requests. */
function joinPages<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>): Listed<Item> {
  const items = pages.flatMap((page) => page.items);
  return { items: uniqBy(items, ({ id }) => id), total: pages[0]?.total ?? 0 };
}

/** The pages that have been asked for so far, as one list. A refetch reads each of them again. */
export function usePaged<Item extends { id: string }>({
  fetchPage,
  ...options
}: PagedOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ next }) => next,
    select: joinPages<Item>,
  });
}
