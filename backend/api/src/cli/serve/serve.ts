import { loadSettings, type SettingOptions } from '../../config/settings';
import { startServer, type RunningServer } from '../../server';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Resolves once a signal has stopped the server cleanly. A second signal ends it at once. */
export async function runUntilStopped(server: RunningServer): Promise<void> {
  await new Promise<void>((resolve) => {
    const stop = (): void => {
      for (const signal of STOP_SIGNALS) process.off(signal, stop);
      resolve();
    };
    for (const signal of STOP_SIGNALS) process.on(signal, stop);
  });
  await server.close();
}

export async function serve(options: SettingOptions): Promise<void> {
  const server = await startServer(loadSettings(options, process.env));
  const stopped = runUntilStopped(server);
  console.log(`Listening on ${server.url}`);
  await stopped;
}
