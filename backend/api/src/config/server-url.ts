import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const pathIn = (dataDir: string): string => join(dataDir, 'server-url');

/** Where the server that is using this data folder listens. */
export function readServerUrl(dataDir: string): string | undefined {
  return existsSync(pathIn(dataDir)) ? readFileSync(pathIn(dataDir), 'utf8').trim() : undefined;
}

export function recordServerUrl(dataDir: string, url: string): void {
  writeFileSync(pathIn(dataDir), `${url}\n`, { mode: 0o600 });
}

export function forgetServerUrl(dataDir: string): void {
  rmSync(pathIn(dataDir), { force: true });
}
