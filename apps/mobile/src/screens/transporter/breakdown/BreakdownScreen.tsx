import { useMoveOptions } from '@school-transport/api-client';
import { Button, EmptyState, Notice, Screen } from '@school-transport/ui';
import { useState, type ReactElement } from 'react';
import { useBack } from '../../../hooks/use-back';
import type { ScreenProps } from '../../../routes';
import { strings } from '../../../strings/english';
import { NotLoaded } from '../shared/NotLoaded';
import { shownData } from '../shared/query-state';
import { MoveForm, type Moved } from './MoveForm';

const words = strings.plans.breakdown;
const { busName } = strings.common;

/** Moves a bus's children to another bus, for one trip. */
export function BreakdownScreen({ route, navigation }: ScreenProps<'Breakdown'>): ReactElement {
  const { busId, busNumber } = route.params;
  const query = useMoveOptions(busId);
  const options = shownData(query);
  const [moved, setMoved] = useState<Moved>();
  const titles = { title: words.title, subtitle: busName(busNumber), back: useBack() };

  if (moved) {
    const to = busName(moved.bus.number);
    return (
      <Screen
        {...titles}
        footer={<Button label={words.done} onPress={() => navigation.goBack()} />}
      >
        {moved.warnings.map((warning) => (
          <Notice key={warning} tone="warning" message={warning} />
        ))}
        {moved.bus.state === 'completed' && <Notice message={words.resume(to)} />}
        <EmptyState
          icon="bus"
          title={words.moved(to)}
          message={words.next(busName(busNumber), to)}
        />
      </Screen>
    );
  }
  if (options?.runs.length) {
    return (
      <MoveForm
        busId={busId}
        options={options}
        titles={titles}
        onMoved={setMoved}
        onStale={() => void query.refetch()}
      />
    );
  }
  return (
    <Screen {...titles}>
      {options ? (
        <EmptyState icon="bus" tone="neutral" title={words.nobody} message={words.nobodyHelp} />
      ) : (
        <NotLoaded error={query.error} onRetry={query.refetch} />
      )}
    </Screen>
  );
}
