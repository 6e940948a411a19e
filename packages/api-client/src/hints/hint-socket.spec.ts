import { HINT_EVENT, HINT_SOCKET_PATH } from '@school-transport/types';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { listenForHints } from './hint-socket';

const HINT = { schoolId: 'school', busIds: ['bus'] };
const eventually = (check: () => void) => vi.waitFor(check, 20_000);

async function listening(firstToken: string) {
  const http = createServer();
  const server = new Server(http, { path: HINT_SOCKET_PATH, transports: ['websocket'] });
  server.use(({ handshake }, next) =>
    next(handshake.auth.token === 'valid' ? undefined : new Error('no_session')),
  );
  await new Promise<void>((resolve) => http.listen(0, '127.0.0.1', resolve));
  const listener = {
    baseUrl: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    token: vi.fn(() => firstToken),
    onHint: vi.fn(),
    onGap: vi.fn(),
  };
  const stop = listenForHints(listener);
  onTestFinished(async () => {
    stop();
    await server.close();
  });
  const gaps = (count: number) =>
    eventually(() => expect(listener.onGap).toHaveBeenCalledTimes(count));
  const hearsHints = () => {
    server.emit(HINT_EVENT, HINT);
    return eventually(() => expect(listener.onHint).toHaveBeenCalledExactlyOnceWith(HINT));
  };
  return { ...listener, server, stop, gaps, hearsHints };
}

describe('the hint socket', { timeout: 60_000 }, () => {
  it('reports its connection as a gap, then each hint', async () => {
    const { gaps, hearsHints } = await listening('valid');
    await gaps(1);
    await hearsHints();
  });

  it('comes back with the current token after a refusal', async () => {
    const { token, onGap, server, hearsHints } = await listening('expired');
    onGap.mockImplementation(() => token.mockReturnValue('valid'));
    await eventually(() => expect(server.sockets.sockets.size).toBe(1));
    await hearsHints();
  });

  it('reports being dropped by the server, and comes back', async () => {
    const { server, gaps, hearsHints } = await listening('valid');
    await gaps(1);
    server.disconnectSockets();
    await gaps(3);
    await hearsHints();
  });

  it('comes back after the connection breaks', async () => {
    const { server, gaps, hearsHints } = await listening('valid');
    await gaps(1);
    for (const socket of server.sockets.sockets.values()) socket.conn.close();
    await gaps(2);
    await hearsHints();
  });

  it('leaves without a word when stopped', async () => {
    const { server, stop, gaps, onGap } = await listening('valid');
    await gaps(1);
    stop();
    await eventually(() => expect(server.sockets.sockets.size).toBe(0));
    expect(onGap).toHaveBeenCalledOnce();
  });
});
