import { useEffect } from 'react';
import { notifier } from '../../../services/notifier';
import { vibrate } from '../../../services/vibration';
import { tripQueue } from '../../../store/trip-queue.store';
import { flash, NO_FEEDBACK, useFeedback } from './feedback.store';

const FLASH_MS = 6000;

function fadeFlashes(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = useFeedback.subscribe((feedback) => {
    clearTimeout(timer);
    if (feedback.flash) timer = setTimeout(() => flash(null), FLASH_MS);
  });
  return () => {
    clearTimeout(timer);
    stop();
  };
}

/** The server refuses a tap well after the finger has left, when the driver may be looking away. */
function vibrateOnLateRefusals(): () => void {
  return tripQueue.state.subscribe(({ view }, before) => {
    if (!view || !before.view || view.refusals.length <= before.view.refusals.length) return;
    vibrate('refused');
    flash(null);
  });
}

function flashMessages(): () => void {
  void notifier.register();
  return notifier.onMessage(({ title, body }) =>
    flash({ tone: 'info', icon: 'info', title, detail: body }),
  );
}

/** Runs the board's passing messages. They name children, so none outlives its trip or the screen. */
export function useTapFeedback(run: string | undefined): void {
  useEffect(() => {
    const stops = [fadeFlashes(), vibrateOnLateRefusals(), flashMessages()];
    return () => {
      stops.forEach((stop) => stop());
      useFeedback.setState(NO_FEEDBACK);
    };
  }, [run]);
}
