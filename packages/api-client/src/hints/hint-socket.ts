import { HINT_EVENT, HINT_SOCKET_PATH, type BusHint } from '@school-transport/types';
import { io } from 'socket.io-client';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface HintListener {
  /** The server's origin. */
  baseUrl: string;
  /** Asked for at each connection, since a transporter's token changes. */
  token(): string | undefined;
  onHint(hint: BusHint): void;
  /**
   * Hints may have been missed, or access may have changed: the socket has connected, or the server
   * dropped or refused it. Refetching also renews an expired token and discovers a revocation.
   */
  onGap(): void;
}

/** Stays connected until the returned function is called. */
export function listenForHints({ baseUrl, token, onHint, onGap }: HintListener): () => void {
  const socket = io(baseUrl, {
    path: HINT_SOCKET_PATH,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: LONGEST_RETRY_MS,
    auth: (send) => send({ token: token() }),
  });
  let wait = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a broken connection by itself, but not one that the server turned away.
  const retryIfTurnedAway = (): void => {
    if (socket.active) return;
    retry = setTimeout(() => socket.connect(), wait * (0.5 + Math.random() / 2));
    wait = Math.min(wait * 2, LONGEST_RETRY_MS);
    onGap();
  };

  socket.on(HINT_EVENT, onHint);
  socket.on('connect', () => {
    wait = FIRST_RETRY_MS;
    onGap();
  });
  socket.on('connect_error', retryIfTurnedAway);
  socket.on('disconnect', retryIfTurnedAway);

  return () => {
    clearTimeout(retry);
    socket.off().disconnect();
  };
}
