import { listenForHints } from '@school-transport/api-client';
import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readServerUrl } from '../../backend/api/src/config/server-url';
import { printed, SERVE_READY, startCli } from '../../scripts/lib/built-cli';
import { startMarking } from './support/load';
import { hasPostgres, ownDataFolder, ownPostgres, ownServer, SECRETS } from './support/servers';

const health = async ({ url }: { url: string }) => (await fetch(`${url}/api/v1/health`)).status;

describe.runIf(hasPostgres)('a restart of PostgreSQL under marking load', () => {
  it.each(['fast', 'immediate'] as const)('(%s) gives 503, then mends by itself', async (mode) => {
    const postgres = await ownPostgres();
    const [marked, watched] = await Promise.all([1, 2].map(() => ownServer(postgres.url())));
    const load = await startMarking(marked!);
    let hints = 0;
    onTestFinished(
      listenForHints({
        baseUrl: watched!.url,
        token: load.school.transporter.accessToken,
        onHint: () => hints++,
        onGap: () => undefined,
      }),
    );
    await expect.poll(() => hints).toBeGreaterThan(0);

    await postgres.stop(mode);
    await expect.poll(load.retried).toContain(503);
    expect([await health(marked!), await health(watched!)]).toEqual([503, 503]);
    hints = 0;

    await postgres.start();
    await load.progress(25);
    await expect.poll(() => hints).toBeGreaterThan(3);
    expect(await health(watched!)).toBe(200);
    await load.finish();
    expect(new Set(load.retried())).toEqual(new Set([503]));
  });
});

describe('a server whose log is not being read', () => {
  it('keeps answering, and still stops cleanly', async () => {
    const env = { ...SECRETS, DATABASE_URL: '', LOG_LEVEL: 'debug' };
    const args = ['serve', '--port', '0', '--data', await ownDataFolder()];
    const program = startCli(args, { env, buffer: false, forceKillAfterDelay: 60_000 });
    onTestFinished(() => void program.kill('SIGKILL'));
    const [url] = await printed(program, SERVE_READY);
    program.stdout!.pause();
    // More lines than the pipe and its reader can hold.
    for (let round = 0; round < 60; round++) {
      const answers = await Promise.all(Array.from({ length: 40 }, () => health({ url })));
      expect(new Set(answers)).toEqual(new Set([200]));
    }
    program.kill('SIGTERM');
    expect(await once(program, 'exit')).toEqual([0, null]);
  });
});

describe('a server that cannot start', () => {
  async function refusal(args: string[], settings: NodeJS.ProcessEnv = {}) {
    const env = { DATABASE_URL: '', ...SECRETS, ...settings };
    const { exitCode, stdout, stderr } = await startCli(['serve', ...args], { env });
    expect({ exitCode, stdout }).toEqual({ exitCode: 1, stdout: '' });
    expect(stderr).not.toContain('\n');
    return stderr;
  }

  it('says in one line that the folder or the port is taken, and disturbs nothing', async () => {
    const server = await ownServer();
    const load = await startMarking(server);
    const { port } = new URL(server.url);
    expect(await refusal(['--port', '0', '--data', server.dataFolder])).toContain(
      `Another school-transport is using ${server.dataFolder}`,
    );
    expect(await refusal(['--port', port, '--data', await ownDataFolder()])).toContain(
      `Port ${port} is in use`,
    );
    expect(readServerUrl(server.dataFolder)).toBe(server.url);

    await server.restart();
    await load.progress();
    await load.finish();
  });

  it.runIf(hasPostgres)('says that the database is away, without its password', async () => {
    const postgres = await ownPostgres();
    await postgres.stop();
    const DATABASE_URL = postgres.url().replace('@', ':hunter2@');
    const message = await refusal(['--port', '0'], { DATABASE_URL });
    expect(message).toMatch(/^Cannot connect to the database at DATABASE_URL: .*ECONNREFUSED/);
    expect(message).not.toContain('hunter2');
  });
});
