import { queryKeys, useGroupNames, useToday } from '@school-transport/api-client';
import type { NamedChild } from '@school-transport/types';
import { Screen } from '@school-transport/ui';
import { memo, type ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { useLive } from '../live/use-live';
import type { Calendar } from '../shared/calendar';
import { ChildCard } from '../shared/ChildCard';
import { Freshness } from '../shared/Freshness';
import { PagedList } from '../shared/PagedList';
import { shownData } from '../shared/query-state';
import { rideLine, rideStatus } from '../shared/status-words';
import { useCalendar } from '../shared/use-calendar';
import { dayTitle } from './day-title';

const { today: words, flags, rides } = strings.transporter;

/** Each refresh reads every page that is open, and every mark in the school asks for one. */
const REST_MS = 5000;

export function TodayChildrenScreen({ route }: ScreenProps<'TodayChildren'>): ReactElement {
  const { schoolId, group } = route.params;
  const query = useGroupNames(schoolId, group);
  useLive(queryKeys.groupNames(schoolId, group), {
    affectedBy: (hint) => hint.schoolId === schoolId,
    restMs: REST_MS,
  });
  const school = useToday(schoolId).data?.school;
  const calendar = useCalendar(school?.utcOffsetMinutes ?? 0, query.dataUpdatedAt);
  const names = shownData(query);
  const { title, none } = words.groups[group];
  return (
    <Screen
      wide
      scroll={false}
      title={names ? words.withTotal(title, names.total) : title}
      subtitle={names && dotted(dayTitle(calendar), school?.name)}
      back={useBack()}
      pinned={<Freshness query={query} />}
    >
      <PagedList
        testID="names"
        query={query}
        empty={{ icon: 'child', title: none }}
        renderCard={(child) => <NameRow child={child} schoolId={schoolId} calendar={calendar} />}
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
