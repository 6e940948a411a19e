import type { ApiQuery } from '@school-transport/api-client';
import { Screen } from '@school-transport/ui';
import type { ComponentProps, ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import { Freshness } from './Freshness';

interface ListScreenProps extends ComponentProps<typeof Screen> {
  query: ApiQuery<unknown>;
}

/** A wide screen for a query's list, with Back, and a bar for when the list is not live. */
export function ListScreen({ query, ...screen }: ListScreenProps): ReactElement {
  return (
    <Screen wide scroll={false} back={useBack()} pinned={<Freshness query={query} />} {...screen} />
  );
}
