import { listenForHints } from '@school-transport/api-client';
import { limitAsync } from 'es-toolkit';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { watchConnection } from './connectivity';
import { isInFront, watchForeground } from './foreground';
import { serverAddress } from './server-address';
import type { TripQueue } from './trip-queue';

const AWAKE_TAG = 'trip';

/** A locked phone stops the app's timers, so the screen stays on during a trip and while taps wait. */
function stayAwakeWhileNeeded({ state }: TripQueue): () => void {
  let awake = false;
  // One at a time: a browser never releases a lock if it is asked to before granting it.
  const inTurn = limitAsync((change: (tag: string) => Promise<void>) => change(AWAKE_TAG), 1);
  const setAwake = (wanted: boolean): void => {
    if (wanted === awake) return;
    awake = wanted;
    inTurn(wanted ? activateKeepAwakeAsync : deactivateKeepAwake).catch(() => undefined);
  };
  const follow = (): void => {
    const { board, view } = state.getState();
    // A browser lets the lock go when its page is hidden, so it is asked for again on return.
    setAwake((!!view?.waiting || board?.trip?.state === 'in_progress') && isInFront());
  };
  follow();
  const stops = [state.subscribe(follow), watchForeground(follow), () => setAwake(false)];
  return () => stops.forEach((stop) => stop());
}

/** Syncs the queue at every sign that it may be behind, until the returned function is called. */
export function keepInSync(tripQueue: TripQueue, driverToken: string): () => void {
  const sync = (): void => tripQueue.sync();
  tripQueue.setForeground(isInFront());
  const stops = [
    // Losing the network prompts a try as well: only a failed request makes the board say "offline".
    watchConnection(sync),
    watchForeground((inFront) => tripQueue.setForeground(inFront)),
    stayAwakeWhileNeeded(tripQueue),
    listenForHints({
      baseUrl: serverAddress ?? '',
      token: () => driverToken,
      onHint: ({ version }) => tripQueue.sync(version),
      onGap: sync,
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
