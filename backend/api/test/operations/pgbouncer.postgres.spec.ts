import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { busWithPhone, freshSettings, startOwn } from '../support';
import { findPgBouncer, freePort, unprivilegedUser } from '../support/postgres';

const program = findPgBouncer();

/** The same database's address, through a PgBouncer that lasts for this test. */
async function throughPooler(databaseUrl: string, settings: string): Promise<string> {
  const url = new URL(databaseUrl);
  const port = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'school-transport-pooler-'));
  chmodSync(folder, 0o755);
  const config = [
    `[databases]\n* = host=127.0.0.1 port=${url.port} user=postgres`,
    `[pgbouncer]\nlisten_addr = 127.0.0.1\nlisten_port = ${port}`,
    `unix_socket_dir =\nauth_type = any\n${settings}\n`,
  ];
  writeFileSync(join(folder, 'pooler.ini'), config.join('\n'), { mode: 0o644 });
  const pooler = spawn(program!, ['pooler.ini'], { ...unprivilegedUser(), cwd: folder });
  onTestFinished(async () => {
    if (pooler.kill('SIGKILL')) await once(pooler, 'exit');
    rmSync(folder, { recursive: true });
  });
  let said = '';
  pooler.stderr.on('data', (chunk) => (said += chunk));
  await expect.poll(() => said).toContain('process up');
  url.port = String(port);
  return url.href;
}

describe.runIf(program)('behind PgBouncer', () => {
  it.each([
    'pool_mode = transaction',
    'pool_mode = transaction\nserver_round_robin = 1\nmin_pool_size = 2',
    'pool_mode = statement',
  ])('is refused at start with %j, and leaves no lock', async (mode) => {
    const settings = await freshSettings();
    const databaseUrl = await throughPooler(settings.databaseUrl!, mode);
    await expect(startOwn({ ...settings, databaseUrl })).rejects.toThrow('in transaction mode');
    await (await startOwn(settings)).get('/health').expect(200);
  });

  it('works in session mode, with two instances', async () => {
    const settings = await freshSettings();
    const databaseUrl = await throughPooler(settings.databaseUrl!, 'default_pool_size = 30');
    const [one, other] = await Promise.all(
      [1, 2].map(() => startOwn({ ...settings, databaseUrl })),
    );
    const { phone, bus } = await busWithPhone(one!, 20);
    await phone.start();
    const phones = [phone, await phone.second(other)];
    const marks = bus.students.map((child, n) => phones[n % 2]!.outcomes(phone.mark(child)));
    expect((await Promise.all(marks)).flat()).toEqual(Array(20).fill('applied'));
  });
});
