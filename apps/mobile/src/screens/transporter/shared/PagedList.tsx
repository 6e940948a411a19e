import type { PagedQuery } from '@school-transport/api-client';
import { Button, EmptyState, space, type IconName } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { strings } from '../../../strings/english';
import { useIsLive } from '../live/use-is-live';
import { CardGrid } from './CardGrid';
import { NotLoaded } from './NotLoaded';
import { shownData } from './query-state';

const { freshness: words, today } = strings.transporter;

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderCard: (item: Item) => ReactElement;
  empty: { icon: IconName; title: string };
  testID: string;
}

/** Asks for the next page as the end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  empty,
  ...grid
}: PagedListProps<Item>): ReactElement {
  const live = useIsLive(query);
  const items = shownData(query)?.items;
  const more = items && query.hasNextPage;
  const showMore = (): void => void query.fetchNextPage();
  return (
    <CardGrid
      {...grid}
      data={items}
      onEndReached={more && !query.error && !query.isFetchingNextPage ? showMore : undefined}
      ListFooterComponent={
        more ? (
          <Button
            variant="secondary"
            label={words.showMore}
            busy={query.isFetchingNextPage}
            onPress={showMore}
            style={styles.more}
          />
        ) : null
      }
      ListEmptyComponent={
        items ? (
          <EmptyState {...empty} tone="neutral" message={live ? undefined : today.atLastUpdate} />
        ) : (
          <NotLoaded error={query.error} onRetry={query.refetch} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ more: { marginTop: space.sm } });
