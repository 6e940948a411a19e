import type { TestProject } from 'vitest/node';
import { ensureEmptyDatabase } from '../../backend/api/test/support/empty-database';
import { ensureBuilt } from '../../scripts/build/parts';
import { launchOwnServer } from './own-server';
import type { ServerAddress } from './server';

declare module 'vitest' {
  interface ProvidedContext {
    sharedServer: ServerAddress;
  }
}

export default async function startSharedServer(
  project: TestProject,
): Promise<() => Promise<void>> {
  await Promise.all([ensureBuilt(), ensureEmptyDatabase()]);
  const server = await launchOwnServer();
  project.provide('sharedServer', { url: server.url, officeKey: server.officeKey });
  return () => server.dispose();
}
