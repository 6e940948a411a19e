import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { localSecretPath } from '../../src/config/local-secrets';
import { loadSettings } from '../../src/config/settings';
import { schools } from '../../src/infra/database/schema';
import { scratchFolder, SERVER_SECRET } from '../support';
import { restoreTo, serve } from './support';

const GOOD = join(import.meta.dirname, 'format-1.backup');

describe('restore', () => {
  it('takes a folder that was started once with a secret of its own', async () => {
    const data = scratchFolder();
    const load = () => loadSettings({ data, port: 0 }, { LOG_LEVEL: 'error' });
    await (await serve(load())).close();
    const secretFile = localSecretPath(data, 'SERVER_SECRET');
    await expect(restoreTo({ dataDir: data }, GOOD, '')).rejects.toThrow(secretFile);
    writeFileSync(secretFile, `${SERVER_SECRET}\n`);
    await restoreTo({ dataDir: data }, GOOD, '');
    expect(await (await serve(load())).database.db.$count(schools)).toBe(1);
  });
});
