import { queryKeys, useGroupNames, useToday, type ApiQuery } from '@school-transport/api-client';
import { nameSearch } from '@school-transport/rules';
import type { NamedChild } from '@school-transport/types';
import { EmptyState, Screen, SearchField } from '@school-transport/ui';
import { memo, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { RouteParams, ScreenProps } from '../../../routes';
import { strings } from '../../../strings';
import { dotted } from '../../../strings/dotted';
import { useLive } from '../live/use-live';
import type { Calendar } from '../shared/calendar';
import { CardList } from '../shared/CardList';
import { ChildCard } from '../shared/ChildCard';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { isCurrent, shownData } from '../shared/query-state';
import { rideLine, rideStatus } from '../shared/status-words';
import { useCalendar } from '../shared/use-calendar';
import { dayTitle } from './day-title';
import { useLiveToday } from './use-live-today';

const { today: words, flags, findChild, rides } = strings.transporter;

const SEARCHABLE_FROM = 10;

/** Reading thousands of names holds up the screen, so a long list is refreshed less often. */
const LONG_LIST = 1000;
const LONG_LIST_REST_MS = 20_000;

type Params = RouteParams['TodayChildren'];

export function TodayChildrenScreen({
  route: { params },
}: ScreenProps<'TodayChildren'>): ReactElement {
  return params.group === 'unaccounted' ? <Unaccounted {...params} /> : <Group {...params} />;
}

/** These come with Today, so they can be read offline. */
function Unaccounted(params: Params): ReactElement {
  const query = useLiveToday(params.schoolId);
  return <Names {...params} query={query} names={shownData(query)?.unaccounted} />;
}

function Group({ schoolId, group }: Params): ReactElement {
  const query = useGroupNames(schoolId, group);
  const names = shownData(query)?.children;
  const count = useToday(schoolId).data?.counts[group] ?? 0;
  useLive(queryKeys.groupNames(schoolId, group), {
    affectedBy: (hint) => hint.schoolId === schoolId,
    restMs: count > LONG_LIST ? LONG_LIST_REST_MS : undefined,
  });
  return <Names schoolId={schoolId} group={group} query={query} names={names} />;
}

interface NamesProps extends Params {
  query: ApiQuery<unknown>;
  names: NamedChild[] | undefined;
}

function Names({ schoolId, group, query, names }: NamesProps): ReactElement {
  const school = useToday(schoolId).data?.school;
  const calendar = useCalendar(school?.utcOffsetMinutes ?? 0, query.dataUpdatedAt);
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed.trim());
  const found = useMemo(() => {
    const matches = nameSearch(sought);
    return sought ? names?.filter(({ name }) => matches(name)) : names;
  }, [names, sought]);
  const { title, none } = words.groups[group];

  function whyEmpty(): ReactElement {
    if (!names) return <NotLoaded error={query.error} onRetry={query.refetch} />;
    if (names.length > 0)
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title={words.notAmongThese}
          message={findChild.noneHelp}
        />
      );
    const message = isCurrent(query) ? undefined : words.atLastUpdate;
    return <EmptyState icon="child" tone="neutral" title={none} message={message} />;
  }

  return (
    <Screen
      scroll={false}
      title={names ? `${title} (${names.length})` : title}
      subtitle={names && dotted(dayTitle(calendar), school?.name)}
      back={useBack()}
      pinned={
        <>
          {(typed !== '' || (names?.length ?? 0) >= SEARCHABLE_FROM) && (
            <SearchField
              label={words.filter}
              clearLabel={strings.common.clear}
              value={typed}
              onChangeText={setTyped}
            />
          )}
          <Freshness query={query} />
        </>
      }
    >
      <CardList
        testID="names"
        data={found}
        renderItem={({ item }) => <NameRow child={item} schoolId={schoolId} calendar={calendar} />}
        ListEmptyComponent={whyEmpty()}
      />
    </Screen>
  );
}

interface NameRowProps {
  child: NamedChild;
  schoolId: string;
  calendar: Calendar;
}

const NameRow = memo(function NameRow({ child, schoolId, calendar }: NameRowProps): ReactElement {
  const { id, name, ride } = child;
  return (
    <ChildCard
      testID="named-child"
      child={{ schoolId, childId: id, name }}
      details={[
        dotted(child.guest ? rides.guest : child.classSection, rideLine(ride)),
        ride.flag !== null && flags.kinds[ride.flag].title,
      ]}
      statuses={[rideStatus(ride, calendar)]}
    />
  );
});
