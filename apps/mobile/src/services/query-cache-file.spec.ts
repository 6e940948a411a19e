import { queryKeys } from '@school-transport/api-client';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { openCacheFile } from './query-cache-file';

it('keeps the account and the bus list, however many rosters were opened since', async () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const rosters = Array.from({ length: 100 }, (_, index) => queryKeys.roster(String(index)));
  const start = Date.now();
  [queryKeys.account, queryKeys.busList('school'), ...rosters].forEach((key, index) =>
    client.setQueryData(key, 'x'.repeat(40_000), { updatedAt: start + index }),
  );
  const { persister } = openCacheFile();
  await persister.persistClient({ timestamp: start, buster: '', clientState: dehydrate(client) });

  const stored = (await persister.restoreClient())!.clientState.queries;
  expect(JSON.stringify(stored).length).toBeLessThan(1_500_000);
  expect(stored.map(({ queryKey }) => queryKey)).toEqual([
    queryKeys.busList('school'),
    queryKeys.account,
    ...rosters.slice(-32).reverse(),
  ]);
});
