import { queryKeys, useBusList } from '@school-transport/api-client';
import type { BusOverview, School } from '@school-transport/types';
import { Button, EmptyState, FilterChip, IconButton, Screen } from '@school-transport/ui';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../../store/session.store';
import { strings } from '../../../strings';
import { useLive } from '../live/use-live';
import { CardList } from '../shared/CardList';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { isCurrent, shownData } from '../shared/query-state';
import { useCalendar } from '../shared/use-calendar';
import { useRefresh } from '../shared/use-refresh';
import { BusRow } from './BusRow';

const { busList: words, findChild } = strings.transporter;

export function BusListScreen(): ReactElement | null {
  const school = useSession((session) => session.school);
  // The key leaves nothing of the previous school behind: not its filter, nor its scroll position.
  return school && <SchoolBuses key={school.id} school={school} />;
}

function SchoolBuses({ school }: { school: School }): ReactElement {
  const navigation = useNavigation();
  const query = useBusList(school.id);
  useLive(queryKeys.busList(school.id), {
    affectedBy: (hint) => hint.schoolId === school.id,
  });
  const refresh = useRefresh(query);
  const [filtered, setFiltered] = useState(false);

  const buses = shownData(query);
  const flagged = buses?.filter((bus) => bus.concerns.length > 0);
  const calendar = useCalendar(buses?.[0]?.utcOffsetMinutes ?? 0, query.dataUpdatedAt);
  const renderBus = useCallback(
    ({ item }: { item: BusOverview }) => <BusRow bus={item} calendar={calendar} />,
    [calendar],
  );

  function whyEmpty(): ReactElement {
    if (!buses) return <NotLoaded error={query.error} onRetry={query.refetch} />;
    if (buses.length === 0)
      return <EmptyState icon="bus" title={words.empty} message={words.emptyHelp} />;
    const showAll = { label: words.showAll, onPress: () => setFiltered(false) };
    return !isCurrent(query) ? (
      <EmptyState icon="clock" tone="neutral" title={words.noneWhenUpdated} action={showAll} />
    ) : (
      <EmptyState icon="done" tone="done" title={words.allWell} action={showAll} />
    );
  }

  return (
    <Screen
      scroll={false}
      title={school.name}
      subtitle={school.city}
      actions={
        <>
          <IconButton
            icon="switch"
            label={words.switchSchool}
            onPress={() => navigation.navigate('SwitchSchool')}
          />
          <IconButton
            icon="account"
            label={strings.account.title}
            onPress={() => navigation.navigate('Account')}
          />
        </>
      }
      pinned={
        flagged && (
          <>
            <Freshness query={query} />
            <View style={styles.tools}>
              <FilterChip
                label={words.needsAttention(flagged.length)}
                icon={flagged.length > 0 ? 'warning' : 'filter'}
                tone={flagged.length > 0 ? 'warning' : undefined}
                selected={filtered}
                onChange={setFiltered}
              />
              <IconButton {...refresh} ink="quiet" />
            </View>
          </>
        )
      }
      footer={
        <Button
          variant="secondary"
          icon="search"
          label={findChild.title}
          onPress={() => navigation.navigate('FindChild')}
        />
      }
    >
      <CardList
        testID="bus-list"
        data={filtered ? flagged : buses}
        renderItem={renderBus}
        refresh={refresh}
        ListEmptyComponent={whyEmpty()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
