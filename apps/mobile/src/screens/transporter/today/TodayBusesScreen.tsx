import { directionSchema, type Direction } from '@school-transport/types';
import { Card, EmptyState, ListRow, Screen, Segments } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { dotted } from '../../../strings/dotted';
import { useLiveToday } from '../live/live-queries';
import { useCalendar } from '../shared/calendar';
import { CardGrid } from '../shared/CardGrid';
import { Freshness } from '../shared/Freshness';
import { NotLoaded } from '../shared/NotLoaded';
import { shownData } from '../shared/query-state';
import { dayTitle } from '../shared/status-words';

const words = strings.transporter.today;
const { busName, direction: directions } = strings.common;

export function TodayBusesScreen({ route, navigation }: ScreenProps<'TodayBuses'>): ReactElement {
  const { schoolId, progress } = route.params;
  const query = useLiveToday(schoolId);
  const today = shownData(query);
  const calendar = useCalendar(today?.school, query);
  const [direction, setDirection] = useState<Direction>(today?.direction ?? 'to_school');
  const { title, none } = words.progress[progress];
  return (
    <Screen
      wide
      scroll={false}
      title={title}
      subtitle={today && dotted(dayTitle(calendar), today.school.name)}
      back={useBack()}
      pinned={
        <>
          <Freshness query={query} />
          <Segments
            label={words.direction}
            options={directionSchema.options.map((value) => ({ value, label: directions[value] }))}
            value={direction}
            onChange={setDirection}
          />
        </>
      }
    >
      <CardGrid
        data={today?.buses[direction][progress]}
        renderCard={({ id, number }) => (
          <Card flush>
            <ListRow
              icon="bus"
              title={busName(number)}
              onPress={() => navigation.navigate('BusDetail', { busId: id, busNumber: number })}
            />
          </Card>
        )}
        ListEmptyComponent={
          today ? (
            <EmptyState icon="bus" tone="neutral" title={none} />
          ) : (
            <NotLoaded error={query.error} onRetry={query.refetch} />
          )
        }
      />
    </Screen>
  );
}
