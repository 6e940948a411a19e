import { watch } from 'node:fs';
import { join } from 'node:path';
import type { ResultPromise } from 'execa';
import { ensureBuilt } from '../build/parts';
import { DEMO_READY, printed, startCli } from '../lib/built-cli';
import { ROOT, WORK } from '../lib/paths';

const SOURCES = [
  'backend/api/src',
  'backend/api/migrations',
  'packages/rules/src',
  'packages/types/src',
];
/** Saving several files, or switching branch, is one change. */
const SETTLE_MS = 200;

/** Runs the demo, and builds and restarts it after each change. Returns the way to stop it. */
export async function runReloadingServer(port: number): Promise<() => Promise<void>> {
  let demo: ResultPromise | undefined;

  async function stop(): Promise<void> {
    demo?.kill();
    await demo;
  }

  /** Returns the sign-in and driver code that the demo prints. */
  async function start(): Promise<string> {
    await stop();
    await ensureBuilt(['server']);
    demo = startCli(['demo', '--port', String(port), '--data', join(WORK, 'dev-data')], {
      buffer: false,
    });
    const { input } = await printed(demo, DEMO_READY);
    demo.stdout?.pipe(process.stdout);
    demo.stderr?.pipe(process.stderr);
    // Its last line gives the address behind the front door.
    return input.trimEnd().replace(/\n.*$/, '');
  }

  console.log(await start());

  let restarts = Promise.resolve();
  let settling: NodeJS.Timeout | undefined;
  function restart(): void {
    restarts = restarts.then(start).then(
      () => console.log('The server has restarted.'),
      (error: Error) => console.error(`The server will start at the next save.\n${error.message}`),
    );
  }
  const watchers = SOURCES.map((folder) =>
    watch(join(ROOT, folder), { recursive: true }, () => {
      clearTimeout(settling);
      settling = setTimeout(restart, SETTLE_MS);
    }),
  );

  return async () => {
    watchers.forEach((watcher) => watcher.close());
    clearTimeout(settling);
    await restarts.then(stop);
  };
}
