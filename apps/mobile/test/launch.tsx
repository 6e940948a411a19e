import type * as apiClient from '@school-transport/api-client';
import type { Connection } from '@school-transport/fake-api';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { endRun, lifeOfThisRun } from './device';
import { mockStorage } from './fakes/mock-storage';
import { shareLibraries } from './shared-libraries';

// Here, where no test's timeout runs: with a cold cache, compiling them can take minutes.
shareLibraries();

type HintListener = Parameters<typeof apiClient.listenForHints>[0];

/** The app's open hint sockets. Call `onHint` or `onGap` on them to play the server. */
export const hintListeners = new Set<HintListener>();

function clientOver(server: Connection, alive: () => Promise<void>): typeof apiClient {
  const actual = jest.requireActual<typeof apiClient>('@school-transport/api-client');
  const adapter: Connection['adapter'] = async (request) => {
    await alive();
    return server.adapter(request).finally(alive);
  };
  return {
    ...actual,
    createApi: (options) => actual.createApi({ ...options, adapter }),
    listenForHints: (listener) => {
      hintListeners.add(listener);
      return () => void hintListeners.delete(listener);
    },
  };
}

let running = false;

/** Kills the app: nothing that it had under way reaches the disk or the server any more. */
export function killApp() {
  endRun();
  hintListeners.clear();
  if (running) screen.unmount();
  running = false;
}

/** Starts the app with nothing in memory, and does not wait for its first screen. */
export function startApp(server: Connection) {
  killApp();
  const alive = lifeOfThisRun();
  mockStorage(alive);
  jest.doMock('@school-transport/api-client', () => clientOver(server, alive));
  jest.doMock('../src/services/server-address', () => ({ serverAddress: 'https://server.test' }));

  let App!: ComponentType;
  jest.isolateModules(() => ({ App } = require('../src/App')));
  render(<App />);
  running = true;
}

/** Launches the whole app against the fake. A second call in a test is a kill and a relaunch. */
export async function launchApp(server: Connection) {
  startApp(server);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await act(async () => {});
}

afterEach(() => {
  running = false;
  killApp();
});
