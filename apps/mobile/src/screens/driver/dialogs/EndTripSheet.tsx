import { gaps } from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import { Button, CheckRow, Notice, Sheet, Text } from '@school-transport/ui';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { REMEDIES, useAlerts } from '../alerts/use-alerts';
import { TripSummary } from '../TripSummary';
import { useBoard } from '../use-board';
import { canCancelTrip, closingFailure } from './closing';
import { useShowDialog } from './dialog-context';

const words = strings.driver.end;

interface EndTripSheetProps {
  trip: Trip;
  onClose: () => void;
}

export function EndTripSheet({ trip, onClose }: EndTripSheetProps): ReactElement {
  const [busChecked, setBusChecked] = useState(false);
  const end = useMutation({ mutationFn: () => tripQueue.end(busChecked) });
  const unsent = useBoard(({ view }) => view.notSaved);
  const childOnBus = useBoard(
    ({ board, view }) => gaps(trip.direction, board.students, view.children).stillOnBus.length > 0,
  );
  useEffect(() => tripQueue.sync(), []);

  const footer = (
    <>
      {end.error && <Notice tone="danger" message={closingFailure(end.error)} />}
      <CheckRow label={words.busIsEmpty} checked={busChecked} onChange={setBusChecked} />
      <Text variant="caption" ink="quiet" centered>
        {childOnBus ? words.flaggedForChild : words.flaggedWithoutCheck}
      </Text>
      <Button
        label={words.confirm}
        variant={childOnBus ? 'danger' : 'primary'}
        busy={end.isPending}
        onPress={() => end.mutate()}
      />
    </>
  );
  return (
    <Sheet
      visible
      title={words.title}
      closeLabel={strings.common.close}
      onClose={onClose}
      footer={footer}
    >
      <Caveat unsent={unsent} />
      <TripSummary direction={trip.direction} />
    </Sheet>
  );
}

/** The one thing, if any, that the driver should know before trusting the summary. */
function Caveat({ unsent }: { unsent: number }): ReactElement | null {
  const show = useShowDialog();
  const offline = useBoard((state) => state.offline);
  const cancellable = useBoard(canCancelTrip);
  const fault = useAlerts().find(({ tone }) => tone === 'danger');
  if (unsent > 0) {
    return (
      <Notice tone="warning" icon="pending" message={words.unsent(unsent)} action={REMEDIES.send} />
    );
  }
  if (offline) return <Notice tone="warning" icon="offline" message={words.offline} />;
  if (fault) {
    const details = { label: words.details, onPress: () => show('alerts') };
    const { title, detail, help } = fault;
    return <Notice tone="danger" title={title} message={detail ?? help} action={details} />;
  }
  if (!cancellable) return null;
  const cancel = { label: strings.driver.cancel.cancel, onPress: () => show('cancel') };
  return <Notice message={words.noMarks} action={cancel} />;
}
