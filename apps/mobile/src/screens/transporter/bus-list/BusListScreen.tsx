import { useNavigation } from '@react-navigation/native';
import { queryKeys, useBusList } from '@school-transport/api-client';
import type { School } from '@school-transport/types';
import { Button, EmptyState, IconButton, Screen } from '@school-transport/ui';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useSession } from '../../../store/session.store';
import { strings } from '../../../strings/english';
import { useOpenLinkedFlag } from '../flags/use-open-linked-flag';
import { useLiveToday } from '../live/live-queries';
import { ofSchool, useLive } from '../live/use-live';
import { ButtonPair, inPair } from '../shared/ButtonPair';
import { useCalendar } from '../shared/calendar';
import { Freshness } from '../shared/Freshness';
import { withNewerRosters } from '../shared/newest-news';
import { NotLoaded } from '../shared/NotLoaded';
import { shownData } from '../shared/query-state';
import { SplitList } from '../shared/SplitList';
import { useRefresh } from '../shared/use-refresh';
import { TodaySummary } from '../today/TodaySummary';
import { BusRow } from './BusRow';
import { SwitchButton } from './SwitchButton';

const { busList: words, findChild } = strings.transporter;

export function BusListScreen(): ReactElement | null {
  const school = useSession((session) => session.school);
  useOpenLinkedFlag();
  // The key leaves nothing of the previous school behind, not even its scroll position.
  return school && <SchoolBuses key={school.id} school={school} />;
}

function SchoolBuses({ school }: { school: School }): ReactElement {
  const navigation = useNavigation();
  const client = useQueryClient();
  const query = useBusList(school.id);
  useLive(queryKeys.busList(school.id), ofSchool(school.id));
  const today = useLiveToday(school.id);
  const refresh = useRefresh(query, today);

  const listed = shownData(query);
  const buses = listed && withNewerRosters(client, listed, query.dataUpdatedAt);
  const calendar = useCalendar(buses?.[0], query);
  // A flag must show even if the buses cannot be loaded, or have all been removed.
  const hasNews = Boolean(buses?.length) || Boolean(shownData(today)?.flags.length);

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
      pinned={<Freshness query={query} also={today} />}
      footer={
        <ButtonPair>
          <Button
            variant="secondary"
            icon="search"
            label={findChild.title}
            onPress={() => navigation.navigate('FindChild')}
            style={inPair}
          />
          <Button
            variant="secondary"
            label={strings.plans.gate.title}
            onPress={() => navigation.navigate('GateList', { schoolId: school.id })}
            style={inPair}
          />
        </ButtonPair>
      }
    >
      <SplitList
        testID="bus-list"
        data={buses}
        renderItem={({ item }) => <BusRow bus={item} calendar={calendar} />}
        refresh={refresh}
        summary={hasNews ? <TodaySummary query={today} refresh={refresh} /> : undefined}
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
