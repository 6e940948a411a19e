import { ensureEmptyDatabase } from '../../../backend/api/test/support/empty-database';
import { ensureBuilt } from '../../../scripts/build/parts';

export default async function buildServer(): Promise<void> {
  await Promise.all([ensureBuilt(['server']), ensureEmptyDatabase()]);
}
