import { execaNode } from 'execa';
import { BUILT_CLI } from '../../scripts/lib/paths';
import type { ServerAddress } from './server';

/** Runs one of the built `office` commands, and gives what it printed. */
export async function office(
  { url, officeKey }: ServerAddress,
  ...args: string[]
): Promise<string> {
  const env = { OFFICE_URL: url, OFFICE_KEY: officeKey };
  const options = { env, nodeOptions: [], ipc: false };
  return (await execaNode(BUILT_CLI, ['office', ...args], options)).stdout;
}
