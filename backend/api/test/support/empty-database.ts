import { join } from 'node:path';
import { buildPart } from '../../../../scripts/build/part';
import { WORK } from '../../../../scripts/lib/paths';
import { removeFolder } from '../../../../scripts/lib/scratch';
import { migrateTemplate } from './templates';

/** A data folder with a migrated embedded database, for tests to copy. */
export const EMPTY_DATABASE = join(WORK, 'empty-database');

/** Making it takes seconds, so it is kept until the migrations or the code that runs them change. */
export function ensureEmptyDatabase(): Promise<void> {
  return buildPart({
    name: 'empty-database',
    sources: ['backend/api/{migrations,src/infra/database}', 'backend/api/src/common/secrets.ts'],
    output: EMPTY_DATABASE,
    async make() {
      await removeFolder(EMPTY_DATABASE);
      await migrateTemplate({ dataDir: EMPTY_DATABASE });
    },
  });
}
