import { queryKeys } from '@school-transport/api-client';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { openCacheFile } from './query-cache-file';

it('keeps the account and the bus list, however many rosters were opened since', async () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const rosters = Array.from({ length: 100 }, (_, index) => queryKeys.roster(String(index)));
  const start = Date.now();
  [queryKeys.account, queryKeys.busList('school'), ...rosters].forEach((key, index) =>
    client.setQueryData(key, {}, { updatedAt: start + index }),
  );
  const { persister } = openCacheFile();
  await persister.persistClient({ timestamp: start, buster: '', clientState: dehydrate(client) });

  const stored = (await persister.restoreClient())!.clientState.queries;
  expect(stored.map(({ queryKey }) => queryKey).reverse()).toEqual([
    queryKeys.account,
    queryKeys.busList('school'),
    ...rosters.slice(-60),
  ]);
});
