import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import type { Settings } from '../../src/config/settings';
import { freshSettings, TestApi } from '../support';

/** A server for this test alone. */
export async function ownApi(overrides: Partial<Settings> = {}) {
  const api = new TestApi();
  onTestFinished(() => api.close());
  return api.start({ ...(await freshSettings()), ...overrides });
}

/** A connection to write HTTP on by hand. `heard` is all that the server said before it closed. */
export async function rawConnection(
  api: TestApi,
): Promise<{ socket: Socket; heard: Promise<string> }> {
  const socket = connect(Number(new URL(api.url).port), '127.0.0.1');
  let text = '';
  socket.on('data', (chunk) => (text += chunk)).on('error', () => undefined);
  const heard = new Promise<string>((resolve) => socket.once('close', () => resolve(text)));
  await once(socket, 'connect');
  return { socket, heard };
}
