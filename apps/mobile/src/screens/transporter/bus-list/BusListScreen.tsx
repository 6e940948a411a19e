import { useNavigation } from '@react-navigation/native';
import { queryKeys, useBusList } from '@school-transport/api-client';
import type { School } from '@school-transport/types';
import { Button, EmptyState, FilterChip, IconButton, Screen } from '@school-transport/ui';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../../store/session.store';
import { strings } from '../../../strings';
import { CorrectionCard } from '../flags/CorrectionLines';
import { FlagCard } from '../flags/FlagCard';
import { GateListButton } from '../gate-list/GateListButton';
import { useLive } from '../live/use-live';
import { ButtonPair, inPair } from '../shared/ButtonPair';
import { Freshness } from '../shared/Freshness';
import { Heading } from '../shared/Heading';
import { withNewerRosters } from '../shared/newest-news';
import { NotLoaded } from '../shared/NotLoaded';
import { isCurrent, isOutOfReach, shownData } from '../shared/query-state';
import { SplitList } from '../shared/SplitList';
import { useCalendar } from '../shared/use-calendar';
import { useRefresh } from '../shared/use-refresh';
import { TodayCard } from '../today/TodayCard';
import { useLiveToday } from '../today/use-live-today';
import { BusRow, FlaggedBusRow } from './BusRow';
import { attentionItems, busItems, type ListItem } from './list-items';
import { SwitchButton } from './SwitchButton';

const { busList: words, findChild } = strings.transporter;

export function BusListScreen(): ReactElement | null {
  const school = useSession((session) => session.school);
  // The key leaves nothing of the previous school behind: not its filter, nor its scroll position.
  return school && <SchoolBuses key={school.id} school={school} />;
}

function SchoolBuses({ school }: { school: School }): ReactElement {
  const navigation = useNavigation();
  const client = useQueryClient();
  const query = useBusList(school.id);
  useLive(queryKeys.busList(school.id), { affectedBy: (hint) => hint.schoolId === school.id });
  const today = useLiveToday(school.id);
  const refresh = useRefresh(query, today);
  const [filtered, setFiltered] = useState(false);

  const listed = shownData(query);
  const readOnly = isOutOfReach(query);
  const buses = listed && withNewerRosters(client, listed, query.dataUpdatedAt);
  const flagged = buses?.filter((bus) => bus.flags.length > 0);
  const calendar = useCalendar(buses?.[0]?.utcOffsetMinutes ?? 0, query.dataUpdatedAt);
  const items =
    flagged && filtered
      ? attentionItems(flagged, shownData(today)?.corrections ?? [])
      : busItems(buses ?? []);

  function allWell(): ReactElement {
    const showAll = { label: words.showAll, onPress: () => setFiltered(false) };
    return isCurrent(query) ? (
      <EmptyState icon="done" tone="done" title={words.allWell} action={showAll} />
    ) : (
      <EmptyState icon="clock" tone="neutral" title={words.noneWhenUpdated} action={showAll} />
    );
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.type) {
      case 'bus':
        return <BusRow bus={item.bus} calendar={calendar} />;
      case 'flagged bus':
        return <FlaggedBusRow bus={item.bus} calendar={calendar} />;
      case 'flag':
        return (
          <FlagCard flag={item.flag} schoolId={school.id} calendar={calendar} readOnly={readOnly} />
        );
      case 'heading':
        return <Heading>{item.text}</Heading>;
      case 'correction':
        return (
          <CorrectionCard correction={item.correction} calendar={calendar} readOnly={readOnly} />
        );
      case 'all well':
        return allWell();
    }
  }

  return (
    <Screen
      wide
      scroll={false}
      title={school.name}
      subtitle={school.city}
      actions={
        <>
          <SwitchButton schoolId={school.id} />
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
            <Freshness query={query} also={today} />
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
        <ButtonPair>
          <Button
            variant="secondary"
            icon="search"
            label={findChild.title}
            onPress={() => navigation.navigate('FindChild')}
            style={inPair}
          />
          <GateListButton schoolId={school.id} />
        </ButtonPair>
      }
    >
      <SplitList
        // Each of the two lists opens at its top.
        key={String(filtered)}
        testID="bus-list"
        data={items}
        renderItem={renderItem}
        refresh={refresh}
        summary={!filtered && items.length > 0 ? <TodayCard query={today} /> : undefined}
        ListEmptyComponent={
          buses ? (
            <EmptyState icon="bus" title={words.empty} message={words.emptyHelp} />
          ) : (
            <NotLoaded error={query.error} onRetry={query.refetch} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
