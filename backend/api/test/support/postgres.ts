import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import which from 'which';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

function fromPgConfig(): string[] {
  try {
    return [execFileSync('pg_config', ['--bindir'], { encoding: 'utf8', stdio: 'pipe' }).trim()];
  } catch {
    return [];
  }
}

/** The folder of PostgreSQL's server programs, if this machine has them. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...fromPgConfig(),
    ...debian.sort((a, b) => Number(b) - Number(a)).map((it) => join(DEBIAN_FOLDER, it, 'bin')),
  ].find((folder) => ['initdb', 'pg_ctl'].every((name) => existsSync(join(folder, name))));
}

export function findPgBouncer(): string | null {
  const path = [process.env.PATH, '/usr/sbin'].join(delimiter);
  return which.sync('pgbouncer', { nothrow: true, path });
}

/** PostgreSQL refuses to run as root. */
export function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

export interface Postgres {
  /** The address of a database on this server. */
  url(database?: string): string;
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  start(): Promise<void>;
  /** Stops the server and deletes its folder. */
  remove(): Promise<void>;
}

/** A server of its own, by default in a temporary folder. Only a `durable` one syncs its commits. */
export async function startPostgres({
  durable = false,
  folder = mkdtempSync(join(tmpdir(), 'school-transport-pg-')),
} = {}): Promise<Postgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = async (program: string, ...args: string[]) => {
    const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
    await promisify(execFile)(join(programs, program), ['-D', 'data', ...args], options);
  };
  const port = await freePort();
  const flags = `-p ${port} -h 127.0.0.1 -k "" -N 200 ${durable ? '' : '-F'}`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', 'log', '-o', flags);
  const stop = (mode = 'fast') => run('pg_ctl', 'stop', '-w', '-m', mode);

  if (existsSync(join(folder, 'data'))) {
    // An interrupted run leaves its server running.
    await stop().catch(() => undefined);
  } else {
    await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  }
  await start();
  return {
    url: (database = 'postgres') => `postgres://postgres@127.0.0.1:${port}/${database}`,
    start,
    stop,
    async remove() {
      if (existsSync(join(folder, 'data', 'postmaster.pid'))) await stop('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
