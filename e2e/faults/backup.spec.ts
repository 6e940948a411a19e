import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { printed, SERVE_READY, startCli } from '../../scripts/lib/built-cli';
import { CHILDREN, standingMarks, startMarking } from './support/load';
import {
  DATABASES,
  ownDatabase,
  ownDataFolder,
  ownFolder,
  ownServer,
  SECRETS,
  serve,
} from './support/servers';

async function run(args: string[], DATABASE_URL: string | undefined) {
  const { exitCode, stderr } = await startCli(args, { env: { ...SECRETS, DATABASE_URL } });
  expect({ exitCode, stderr }).toEqual({ exitCode: 0, stderr: '' });
}

describe('a backup taken under marking load', () => {
  const moves = DATABASES.map((from, n) => [from, DATABASES.at(n - 1)!]);

  it.each(moves)('on %s holds one moment, and restores to %s', async (from, to) => {
    const file = join(await ownFolder(), 'night.backup');
    const [fromUrl, toUrl] = await Promise.all([ownDatabase(from), ownDatabase(to)]);
    const source = await ownServer(fromUrl);
    const load = await startMarking(source);
    await load.progress(CHILDREN);
    const before = load.phones.map(({ acknowledged }) => acknowledged.length);
    await run(['backup', file, '--data', source.dataFolder], fromUrl);
    await load.finish();

    const data = await ownDataFolder();
    await run(['restore', file, '--data', data], toUrl);
    const [url] = await printed(serve(data, { ...SECRETS, DATABASE_URL: toUrl }), SERVE_READY);
    for (const [n, phone] of load.phones.entries()) {
      const board = await phone.board(url);
      const turns = standingMarks(board).map((id) => phone.acknowledged.indexOf(id) + 1);
      const [first, last] = [Math.min(...turns), Math.max(...turns)];
      expect([turns.length, last - first + 1]).toEqual([CHILDREN, CHILDREN]);
      expect(last).toBeGreaterThanOrEqual(before[n]!);
      expect(board.version).toBeGreaterThan((await phone.board()).version);
    }
  });
});
