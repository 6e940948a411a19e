import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { OfficeClient } from '../../backend/api/src/cli/office/office-client';
import { printed, SERVE_READY, startCli } from '../../scripts/lib/built-cli';
import { kill, ownDataFolder, ownFolder, SECRETS, serve } from './support/servers';

it('serve --backups makes the backup that is due, keeps 14, and leaves other files', async () => {
  const [data, folder] = [await ownDataFolder(), await ownFolder()];
  const first = serve(data, SECRETS);
  const [url] = await printed(first, SERVE_READY);
  const school = { code: 'HILL', name: 'Hill School', city: 'Leeds', timezone: 'Europe/London' };
  await new OfficeClient({ url, key: SECRETS.OFFICE_KEY }).addSchool(school);
  await kill(first);
  const earlier = Array.from(
    { length: 15 },
    (_, day) => `school-transport-2020-01-${10 + day}.backup`,
  );
  for (const name of [...earlier, 'mine.backup']) writeFileSync(join(folder, name), '');

  await printed(serve(data, SECRETS, '0', ['--backups', folder]), /backed up/);

  const names = readdirSync(folder).sort();
  expect(names.slice(0, -1)).toEqual(['mine.backup', ...earlier.slice(2)]);
  const restore = ['restore', join(folder, names.at(-1)!), '--data', await ownDataFolder()];
  const restored = await startCli(restore, { env: { ...SECRETS, DATABASE_URL: '' } });
  expect(restored.stdout).toMatch(/^Restored/);
});
