import { queryKeys, useChildSearch } from '@school-transport/api-client';
import { CHILD_SEARCH_MIN_LENGTH } from '@school-transport/types';
import { EmptyState, Notice, Screen, SearchField } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import { useDebounced } from '../../../hooks/use-debounced';
import { useNow } from '../../../hooks/use-now';
import { strings } from '../../../strings';
import { useLive } from '../live/use-live';
import { CardList } from '../shared/CardList';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { shownData } from '../shared/query-state';
import { FoundChildRow } from './FoundChildRow';

const words = strings.transporter.findChild;

const TYPING_PAUSE_MS = 250;

export function FindChildScreen(): ReactElement {
  const [typed, setTyped] = useState('');
  const name = useDebounced(typed.trim(), TYPING_PAUSE_MS);
  const now = useNow();
  const query = useChildSearch(name);
  const found = shownData(query);
  useLive(queryKeys.childSearch(name), {
    affectedBy: ({ busIds }) => found?.children.some(({ bus }) => busIds.includes(bus.id)) ?? false,
  });

  function whyEmpty(): ReactElement {
    if (!query.isEnabled)
      return (
        <EmptyState
          icon="child"
          title={words.prompt}
          message={words.promptHelp(CHILD_SEARCH_MIN_LENGTH)}
        />
      );
    if (!found) return <NotLoaded error={query.error} onRetry={query.refetch} />;
    return <EmptyState icon="search" tone="neutral" title={words.none} message={words.noneHelp} />;
  }

  return (
    <Screen
      scroll={false}
      title={words.title}
      back={useBack()}
      pinned={
        <>
          <SearchField
            autoFocus
            label={words.field}
            clearLabel={strings.common.clear}
            value={typed}
            onChangeText={setTyped}
          />
          <Freshness query={query} />
        </>
      }
    >
      <CardList
        data={found?.children}
        renderItem={({ item }) => <FoundChildRow child={item} now={now} />}
        ListHeaderComponent={found?.more ? <Notice message={words.more} /> : null}
        ListEmptyComponent={whyEmpty()}
      />
    </Screen>
  );
}
