import { listenForHints } from '@school-transport/api-client';
import type { TripQueue } from './trip-queue';
import { watchConnection } from './connectivity';
import { isInFront, watchForeground } from './foreground';
import { serverAddress } from './server-address';

/** Syncs the queue at every sign that it may be behind, until the returned function is called. */
export function keepInSync(tripQueue: TripQueue, driverToken: string): () => void {
  const sync = (): void => tripQueue.sync();
  tripQueue.setForeground(isInFront());
  const stops = [
    // Losing the network prompts a try as well: only a failed request makes the board say "offline".
    watchConnection(sync),
    watchForeground((inFront) => tripQueue.setForeground(inFront)),
    listenForHints({
      baseUrl: serverAddress ?? '',
      token: () => driverToken,
      onHint: sync,
      onGap: sync,
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
