import { otherPhonesOn } from '@school-transport/rules';
import type { Trip } from '@school-transport/types';
import { Notice } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useNow } from '../../../hooks/use-now';
import { when } from '../../../services/school-time';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { useAlerts } from '../alerts/use-alerts';
import { useBoard } from '../use-board';
import { useShowDialog } from './dialog-context';

const words = strings.driver.end;

/** What the driver should know before trusting the summary. The sheet covers the status strip. */
export function EndCaveats({ trip }: { trip: Trip }): ReactElement {
  const show = useShowDialog();
  const now = useNow(tripQueue);
  // Ending the trip sends the taps that were only waiting for the driver's word.
  const fault = useAlerts().find(({ tone, oneTap }) => tone === 'danger' && oneTap !== 'send');
  const { offlineSince, otherPhoneSilent, canCancel } = useBoard(({ board, view, offline }) => ({
    offlineSince: offline && when(board.serverTime, now, board.school.utcOffsetMinutes),
    otherPhoneSilent: otherPhonesOn(trip, board.otherPhones, now).isSilent,
    canCancel: view.canCancel,
  }));
  const details = { label: words.details, onPress: () => show({ name: 'alerts' }) };
  const cancel = { label: strings.driver.cancel.confirm, onPress: () => show({ name: 'cancel' }) };
  return (
    <>
      {fault && (
        <Notice
          tone="danger"
          title={fault.title}
          message={fault.detail ?? fault.help}
          action={details}
        />
      )}
      {offlineSince ? (
        <Notice tone="warning" icon="offline" message={words.offline(offlineSince)} />
      ) : (
        otherPhoneSilent && (
          <Notice tone="warning" icon="offline" message={words.otherPhoneSilent} />
        )
      )}
      {canCancel && <Notice message={words.noMarks} action={cancel} />}
    </>
  );
}
