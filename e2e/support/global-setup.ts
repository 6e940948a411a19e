import type { TestProject } from 'vitest/node';
import { ensureBuilt } from '../../scripts/build/parts';
import { BuiltServer, type ServerAddress } from './server';

declare module 'vitest' {
  interface ProvidedContext {
    sharedServer: ServerAddress;
  }
}

export default async function startSharedServer(
  project: TestProject,
): Promise<() => Promise<void>> {
  await ensureBuilt();
  const server = await BuiltServer.launch();
  project.provide('sharedServer', { url: server.url, officeKey: server.officeKey });
  return () => server.dispose();
}
