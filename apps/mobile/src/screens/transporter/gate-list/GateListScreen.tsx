import { useGateList } from '@school-transport/api-client';
import { nameSearch } from '@school-transport/rules';
import { EmptyState, IconButton, Screen, SearchField } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { CardList } from '../shared/CardList';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { isOutOfReach, shownData } from '../shared/query-state';
import { useRefresh } from '../shared/use-refresh';
import { GateRow } from './GateRow';
import { useGateRows, type GateRowData } from './use-gate-rows';

const words = strings.plans.gate;

/** The children who are due on a bus home, with one tap for Collected or Staying. */
export function GateListScreen({ route }: ScreenProps<'GateList'>): ReactElement {
  const { schoolId } = route.params;
  const query = useGateList(schoolId);
  const list = shownData(query);
  const [typed, setTyped] = useState('');
  const refresh = useRefresh(query);
  const rows = useGateRows(list?.children, `${typed} ${refresh.busy}`);
  const isSearching = typed.trim() !== '';
  const matches = nameSearch(typed);

  function whyEmpty(): ReactElement {
    if (!list) return <NotLoaded error={query.error} onRetry={query.refetch} />;
    if (isSearching)
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title={words.noMatch}
          message={words.noMatchHelp}
        />
      );
    return (
      <EmptyState icon="school" tone="neutral" title={words.empty} message={words.emptyHelp} />
    );
  }

  return (
    <Screen
      scroll={false}
      title={words.title}
      subtitle={list && words.due(list.children.filter(({ plan }) => !plan).length)}
      back={useBack()}
      actions={<IconButton {...refresh} ink="quiet" />}
      pinned={
        <>
          <SearchField
            label={words.field}
            clearLabel={strings.common.clear}
            value={typed}
            onChangeText={setTyped}
          />
          <Freshness query={query} />
        </>
      }
    >
      <CardList<GateRowData>
        data={isSearching ? rows.filter(({ name }) => matches(name)) : rows}
        renderItem={
          list &&
          (({ item }) => (
            <GateRow
              child={item}
              schoolId={schoolId}
              today={list.today}
              readOnly={isOutOfReach(query)}
            />
          ))
        }
        refresh={refresh}
        ListEmptyComponent={whyEmpty()}
      />
    </Screen>
  );
}
