import type { ReactElement } from 'react';
import { useNow } from '../../../hooks/use-now';
import { when } from '../../../services/school-time';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import type { Status } from '../alerts/alerts';
import { useAlerts } from '../alerts/use-alerts';
import { otherPhoneWarning } from '../other-phones';
import { SpokenStrip } from '../StatusStrip';
import { useBoard } from '../use-board';
import { useShowDialog } from './dialog-context';

const words = strings.driver.otherPhone;

/** What the driver should know before trusting the summary. The sheet covers the status strip. */
export function EndCaveats(): ReactElement {
  const show = useShowDialog();
  // "Not saved" taps need no warning, because ending the trip sends them.
  const fault = useAlerts().find(({ tone, oneTap }) => tone === 'danger' && oneTap !== 'send');
  const action = { label: strings.driver.end.details, onPress: () => show({ name: 'alerts' }) };
  return (
    <>
      {fault && <SpokenStrip wraps message={{ ...fault, action }} />}
      <OtherPhones />
    </>
  );
}

/** Warns that another phone may have taps that this one has not seen. */
export function OtherPhones(): ReactElement | null {
  const now = useNow(tripQueue);
  const warning = useBoard((state): Status | undefined => {
    const { board, offline } = state;
    if (!offline) return otherPhoneWarning(state);
    const title = words.offline(when(board.serverTime, now, board.school.utcOffsetMinutes));
    return { tone: 'warning', icon: 'offline', title, detail: words.offlineHelp };
  });
  return warning ? <SpokenStrip wraps message={warning} /> : null;
}
