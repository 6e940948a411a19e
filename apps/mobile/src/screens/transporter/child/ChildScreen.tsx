import { HISTORY_DAYS, type ChildHistory } from '@school-transport/types';
import { Column, EmptyState, IconButton } from '@school-transport/ui';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { FlagCard } from '../flags/FlagCard';
import { useLiveHistory } from '../live/live-queries';
import { ChildPlans } from '../plans/ChildPlans';
import { otherDay, useCalendar } from '../shared/calendar';
import { Heading } from '../shared/Heading';
import { ListScreen } from '../shared/ListScreen';
import { NotLoaded } from '../shared/NotLoaded';
import { isOutOfReach, shownData } from '../shared/query-state';
import { SplitList } from '../shared/SplitList';
import { useRefresh } from '../shared/use-refresh';
import { ListedRides } from './ListedRides';
import { RideCard } from './RideCard';
import { WhereaboutsCard } from './WhereaboutsCard';

const { guest, history: words } = strings.transporter.rides;

type Day = ChildHistory['days'][number] & { id: string };

/** A child's open flags, their rides on the roster, and both trips of each of their last days. */
export function ChildScreen({ route }: ScreenProps<'Child'>): ReactElement {
  const { schoolId, childId, name } = route.params;
  const query = useLiveHistory(schoolId, childId);
  const refresh = useRefresh(query);
  const history = shownData(query);
  const calendar = useCalendar(history?.school, query);
  const shared = { schoolId, calendar, readOnly: isOutOfReach(query) };
  const child = history?.child;

  return (
    <ListScreen
      query={query}
      title={child?.name ?? name}
      subtitle={history && dotted(child?.guest ? guest : child?.classSection, history.school.name)}
      actions={<IconButton {...refresh} ink="quiet" />}
    >
      <SplitList<Day>
        data={history?.days.map((day) => ({ ...day, id: day.date }))}
        renderItem={
          child &&
          (({ item: { date, rides } }) => (
            <Column>
              <Heading>{otherDay(date, calendar) ?? words.today}</Heading>
              {rides.map((ride) => (
                <RideCard
                  key={`${ride.tripId ?? ride.busId} ${ride.direction} ${ride.riderId}`}
                  ride={ride}
                  child={child}
                  {...shared}
                />
              ))}
            </Column>
          ))
        }
        refresh={refresh}
        initialNumToRender={4}
        summary={
          history && (
            <Column>
              {history.flags.map((flag) => (
                <FlagCard key={flag.id} flag={flag} unnamed {...shared} />
              ))}
              <WhereaboutsCard history={history} calendar={calendar} />
              <ListedRides child={history.child} />
              {history.child.onRoster && (
                <ChildPlans
                  schoolId={schoolId}
                  child={history.child}
                  utcOffsetMinutes={history.school.utcOffsetMinutes}
                  readOnly={shared.readOnly}
                />
              )}
            </Column>
          )
        }
        ListEmptyComponent={
          history ? (
            <EmptyState
              icon="clock"
              tone="neutral"
              title={words.empty(HISTORY_DAYS)}
              message={words.emptyHelp}
            />
          ) : (
            <NotLoaded error={query.error} onRetry={query.refetch} />
          )
        }
      />
    </ListScreen>
  );
}
