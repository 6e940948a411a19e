import { useEffect } from 'react';
import { notifier } from '../../../services/notifier';
import { vibrate } from '../../../services/vibration';
import { tripQueue } from '../../../store/trip-queue.store';
import { flash, NO_FEEDBACK, NOTHING_PASSING, useFeedback } from './feedback.store';
import { statusOf } from './row-taps';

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

function dropStaleFlashes(): () => void {
  return tripQueue.state.subscribe(() => {
    const about = useFeedback.getState().flash?.about;
    if (about && statusOf(about.id) !== about.status) flash(null);
  });
}

/**
 * Manages the board's brief messages and child sheets. They name children, so they are cleared when
 * the run or its `phase` changes, and when the screen closes.
 */
export function useTapFeedback(run: string | undefined, phase: string): void {
  useEffect(() => {
    const stops = [fadeFlashes(), dropStaleFlashes(), vibrateOnLateRefusals(), flashMessages()];
    return () => {
      stops.forEach((stop) => stop());
      useFeedback.setState(NO_FEEDBACK);
    };
  }, [run]);
  useEffect(() => () => useFeedback.setState(NOTHING_PASSING), [phase]);
}
