import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { printed, SERVE_READY } from '../../scripts/lib/built-cli';
import { startMarking } from './support/load';
import { ownDataFolder, SECRETS, serve } from './support/servers';

/** Runs in the server before anything else. Once the file FULL_DISK exists, the log has no room. */
const FILLING_DISK = `
  import fs from 'node:fs';
  const { openSync, writeSync } = fs;
  // On a real disk, a start that fails this way can leave a timer running.
  setInterval(() => {}, 1000);
  const paths = [];
  fs.openSync = (path, ...rest) => {
    const fd = openSync(path, ...rest);
    paths[fd] = String(path);
    return fd;
  };
  fs.writeSync = (fd, ...rest) => {
    if (!paths[fd]?.includes('pg_wal') || !fs.existsSync(process.env.FULL_DISK)) return writeSync(fd, ...rest);
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  };`;

it('the embedded server exits on a full disk, says why, and has lost nothing', async () => {
  const data = await ownDataFolder();
  const FULL_DISK = join(data, 'full');
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(FILLING_DISK)}`;
  const first = serve(data, { ...SECRETS, NODE_OPTIONS, FULL_DISK });
  const [url] = await printed(first, SERVE_READY);
  const load = await startMarking({ url, officeKey: SECRETS.OFFICE_KEY });
  await load.progress();

  writeFileSync(FULL_DISK, '');
  const stopped = await first;
  expect(stopped).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('disk is full') });
  // The same process first met an empty database.
  expect(stopped.stderr).toMatch(/^WARNING: this database is new.*\n.*DATABASE_URL/);

  const tooSoon = await serve(data, { ...SECRETS, NODE_OPTIONS, FULL_DISK });
  expect(tooSoon).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('disk') });

  const second = serve(data, SECRETS, new URL(url).port);
  await load.progress();
  await load.finish();
  second.kill('SIGTERM');
  expect(await second).toMatchObject({ exitCode: 0, stderr: '' });
});
