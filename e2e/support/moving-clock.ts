import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { copyEmptyDatabase, launchOwnServer } from './own-server';
import type { BuiltServer } from './server';

export interface MovingClock {
  server: BuiltServer;
  /** The server's time runs on from this moment. */
  set(now: number): void;
}

/** A server of its own, whose clock a test can move while it runs. The caller disposes of it. */
export async function serverWithMovingClock(start: number): Promise<MovingClock> {
  const folder = await copyEmptyDatabase();
  const file = join(folder, 'clock-offset');
  function set(now: number): void {
    writeFileSync(`${file}.new`, String(now - Date.now()));
    renameSync(`${file}.new`, file);
  }
  set(start);
  const shift = `import { readFileSync } from 'node:fs';
    const { now } = Date;
    Date.now = () => now() + Number(readFileSync(${JSON.stringify(file)}, 'utf8'));`;
  const source = Buffer.from(shift).toString('base64');
  const settings = { NODE_OPTIONS: `--import=data:text/javascript;base64,${source}` };
  return { server: await launchOwnServer(settings, { folder }), set };
}
