import { listenForHints } from '@school-transport/api-client';
import type { BusHint } from '@school-transport/types';
import { watchConnection } from '../../../services/connectivity';
import { serverAddress } from '../../../services/server-address';
import { useSession } from '../../../store/session.store';

/** Without a hint, anything may have changed: the socket or the network came or went. */
type Listener = (hint?: BusHint) => void;

const listeners = new Set<Listener>();
let disconnect: (() => void) | undefined;

function tell(hint?: BusHint): void {
  listeners.forEach((listener) => listener(hint));
}

function connect(): () => void {
  const unwatch = watchConnection(() => tell());
  const hangUp = listenForHints({
    baseUrl: serverAddress ?? '',
    token: () => useSession.getState().tokens?.accessToken,
    onHint: tell,
    onGap: tell,
  });
  return () => {
    unwatch();
    hangUp();
  };
}

/** All of a transporter's screens share one socket, which is open while any of them listens. */
export function watchFleet(listener: Listener): () => void {
  disconnect ??= connect();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    disconnect?.();
    disconnect = undefined;
  };
}
