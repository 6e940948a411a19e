import { cp } from 'node:fs/promises';
import { EMPTY_DATABASE } from '../../backend/api/test/support/empty-database';
import { SERVER_SECRET } from '../../backend/api/test/support/templates';
import { makeScratch } from '../../scripts/lib/scratch';
import { BuiltServer } from './server';

/** A folder with an empty embedded database, copied since making one takes seconds. */
export async function copyEmptyDatabase(): Promise<string> {
  const folder = await makeScratch('server');
  await cp(EMPTY_DATABASE, folder, { recursive: true });
  return folder;
}

/** A server on such a copy. The caller disposes of it. `cli` is another build's. */
export async function launchOwnServer(
  settings: NodeJS.ProcessEnv = {},
  { folder, cli }: { folder?: string; cli?: string } = {},
): Promise<BuiltServer> {
  const data = folder ?? (await copyEmptyDatabase());
  return BuiltServer.launch({ SERVER_SECRET, ...settings }, data, cli);
}
