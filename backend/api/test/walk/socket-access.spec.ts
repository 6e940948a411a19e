import { HINT_EVENT, HINT_SOCKET_PATH, type BusHint } from '@school-transport/types';
import { io } from 'socket.io-client';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { runTrip } from '../fleet/support';
import { useApi } from '../support';
import { OUTSIDERS } from './outsiders';
import { makeWorld } from './world';

const api = useApi();
const until = (holds: () => boolean) => vi.waitUntil(holds, { timeout: 20_000, interval: 10 });

/** Resolves once the server has admitted the socket or turned it away. */
async function listen(token: string | undefined) {
  const options = { transports: ['websocket'], forceNew: true, reconnection: false };
  const socket = io(api.url, { ...options, path: HINT_SOCKET_PATH, auth: { token } });
  onTestFinished(() => void socket.disconnect());
  const heard: string[] = [];
  socket.on(HINT_EVENT, (hint: BusHint) => heard.push(...hint.busIds));
  await until(() => socket.connected || !socket.active);
  return { socket, heard };
}

/** Starts a trip on the bus, and waits until the listener has heard of it and so of all before it. */
async function catchUp({ heard }: { heard: string[] }, busId: string) {
  await runTrip(api, busId, 'to_school');
  await until(() => heard.includes(busId));
}

describe('the socket', () => {
  it.each(Object.keys(OUTSIDERS))('tells nothing to %s', async (who) => {
    const world = await makeWorld(api);
    const { token, role, home, loseAccess } = await OUTSIDERS[who]!(api, world);
    const [early, rightful] = [await listen(token), await listen(world.user.token)];
    const [settling, secret] = [
      await api.seed.bus(world.school.id),
      await api.seed.bus(world.school.id),
    ];
    await catchUp(rightful, settling.id);
    await loseAccess?.();
    const late = await listen(token);
    await catchUp(rightful, secret.id);

    expect(late.socket.connected).toBe(role === 'driver' || role === 'transporter');
    if (home) {
      await catchUp(early, home.id);
      await until(() => late.heard.includes(home.id));
    } else {
      await until(() => !early.socket.connected);
    }
    expect(early.heard).not.toContain(secret.id);
    expect(late.heard).toEqual(home ? [home.id] : []);
  });
});
