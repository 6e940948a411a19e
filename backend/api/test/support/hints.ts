import { HINT_EVENT, HINT_SOCKET_PATH, type BusHint } from '@school-transport/types';
import { io } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';
import { Hints } from '../../src/modules/hints/hints';
import type { TestApi } from './test-api';

export const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000 });

export async function listenTo(api: TestApi, token: unknown) {
  const options = { path: HINT_SOCKET_PATH, transports: ['websocket'], reconnection: false };
  const socket = io(api.url, { ...options, forceNew: true, auth: { token } });
  onTestFinished(() => void socket.disconnect());
  const heard: BusHint[] = [];
  socket.on(HINT_EVENT, (hint) => heard.push(hint));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return { socket, heard };
}

export const announceFrom = (api: TestApi, schoolId: string, busId: string) =>
  api.app.get(Hints).busesChanged(schoolId, [busId]);

export async function linkIsUp(api: TestApi, listeners: number) {
  const listening = `select from pg_stat_activity
    where datname = current_database() and query like 'LISTEN%' and state = 'idle'`;
  await eventually(async () =>
    expect((await api.database.pool.query(listening)).rowCount).toBe(listeners),
  );
}
