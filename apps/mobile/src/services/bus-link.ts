import { listenForHints } from '@school-transport/api-client';
import type { Register } from './register';
import { watchConnection } from './connectivity';
import { isInFront, watchForeground } from './foreground';
import { serverAddress } from './server-address';

/** Syncs the register at every sign that it may be behind, until the returned function is called. */
export function keepInSync(register: Register, driverToken: string): () => void {
  const sync = (): void => register.sync();
  register.setForeground(isInFront());
  const stops = [
    // Losing the network prompts a try as well: only a failed request makes the board say "offline".
    watchConnection(sync),
    watchForeground((inFront) => register.setForeground(inFront)),
    listenForHints({
      baseUrl: serverAddress ?? '',
      token: () => driverToken,
      onHint: sync,
      onGap: sync,
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
