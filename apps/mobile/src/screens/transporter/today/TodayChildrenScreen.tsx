import { queryKeys, useGroupNames, useToday } from '@school-transport/api-client';
import type { NamedChild } from '@school-transport/types';
import { memo, type ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { ofSchool, useLive } from '../live/use-live';
import { useCalendar, type Calendar } from '../shared/calendar';
import { ChildCard } from '../shared/ChildCard';
import { ListScreen } from '../shared/ListScreen';
import { PagedList } from '../shared/PagedList';
import { shownData } from '../shared/query-state';
import { dayTitle, rideLine, rideStatus } from '../shared/status-words';

const { today: words, flags, rides } = strings.transporter;

/** Each refresh reads every page that is open, and every mark in the school asks for one. */
const REST_MS = 5000;

export function TodayChildrenScreen({ route }: ScreenProps<'TodayChildren'>): ReactElement {
  const { schoolId, group } = route.params;
  const query = useGroupNames(schoolId, group);
  useLive(queryKeys.groupNames(schoolId, group), ofSchool(schoolId), REST_MS);
  const school = useToday(schoolId).data?.school;
  const calendar = useCalendar(school, query);
  const names = shownData(query);
  const { title, none } = words.groups[group];
  return (
    <ListScreen
      query={query}
      title={names ? words.withTotal(title, names.total) : title}
      subtitle={names && dotted(dayTitle(calendar), school?.name)}
    >
      <PagedList
        testID="names"
        query={query}
        empty={{ icon: 'child', title: none }}
        renderCard={(child) => <NameRow child={child} schoolId={schoolId} calendar={calendar} />}
      />
    </ListScreen>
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
