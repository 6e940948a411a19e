import { queryKeys, useBusRoster } from '@school-transport/api-client';
import type { RosterEntry } from '@school-transport/types';
import { EmptyState, IconButton, Screen } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings';
import { useLive } from '../live/use-live';
import { CardList } from '../shared/CardList';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { isOutOfReach, shownData } from '../shared/query-state';
import { childStatus, dotted } from '../shared/status-words';
import { useCalendar } from '../shared/use-calendar';
import { useRefresh } from '../shared/use-refresh';
import { CodeButtons } from './CodeButtons';
import { StudentRow } from './StudentRow';
import { RosterHeader } from './RosterHeader';

const words = strings.transporter.busDetail;
const { busName } = strings.common;

/** One roster is cheap to fetch, and a driver's tap should show at once. */
const REST_MS = 100;

export function BusDetailScreen({ route }: ScreenProps<'BusDetail'>): ReactElement {
  const { busId, busNumber } = route.params;
  const query = useBusRoster(busId);
  useLive(queryKeys.roster(busId), {
    affectedBy: (hint) => hint.busIds.includes(busId),
    restMs: REST_MS,
  });
  const refresh = useRefresh(query);
  const roster = shownData(query);
  const calendar = useCalendar(roster?.school.utcOffsetMinutes ?? 0, query.dataUpdatedAt);

  const renderStudent = ({ item }: { item: RosterEntry }): ReactElement => (
    <StudentRow
      student={item}
      tripId={roster?.bus.trip?.id}
      calendar={calendar}
      {...childStatus(item, roster?.bus.trip ?? null, calendar)}
    />
  );

  return (
    <Screen
      scroll={false}
      title={busName(busNumber)}
      subtitle={roster && dotted(roster.school.name, roster.bus.routeName)}
      back={useBack()}
      actions={<IconButton {...refresh} ink="quiet" />}
      pinned={<Freshness query={query} />}
      footer={roster && <CodeButtons roster={roster} readOnly={isOutOfReach(query)} />}
    >
      <CardList
        data={roster?.students}
        renderItem={renderStudent}
        refresh={refresh}
        initialNumToRender={20}
        ListHeaderComponent={roster && <RosterHeader roster={roster} calendar={calendar} />}
        ListEmptyComponent={
          roster ? (
            <EmptyState icon="child" title={words.empty} message={words.emptyHelp} />
          ) : (
            <NotLoaded error={query.error} onRetry={query.refetch} />
          )
        }
      />
    </Screen>
  );
}
