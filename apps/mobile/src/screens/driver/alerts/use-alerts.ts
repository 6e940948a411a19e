import type { Offer } from '@school-transport/ui';
import { useNow } from '../../../hooks/use-now';
import { tripQueue } from '../../../store/trip-queue.store';
import { strings } from '../../../strings';
import { useShowDialog } from '../dialogs/dialog-context';
import { useFeedback } from '../taps/feedback.store';
import { useBoard } from '../use-board';
import { alertsOf, type Alert, type Remedy } from './alerts';

export function useRemedies(): Record<Remedy, Offer> {
  const { dismiss, tryAgain } = strings.common;
  const show = useShowDialog();
  return {
    retry: { label: tryAgain, onPress: () => tripQueue.sync() },
    send: { label: strings.alerts.send, onPress: () => void tripQueue.sendNotSaved() },
    help: { label: strings.driver.help.title, onPress: () => show({ name: 'help' }) },
    chooseDay: { label: strings.alerts.chooseDay, onPress: () => show({ name: 'tripDay' }) },
    dismissUnreadable: { label: dismiss, onPress: () => void tripQueue.dismissUnreadable() },
    dismissNotStored: { label: dismiss, onPress: () => useFeedback.setState({ notStored: [] }) },
  };
}

/** All that is wrong just now, the most urgent first. */
export function useAlerts(): Alert[] {
  const notStored = useFeedback((feedback) => feedback.notStored);
  const now = useNow(tripQueue);
  return useBoard((state) => alertsOf({ ...state, notStored, now }));
}
