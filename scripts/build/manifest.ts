import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { formatter } from '@lingui/format-po';
import { glob } from 'tinyglobby';
import { MOBILE } from '../lib/paths';

/** Gives the manifest in `folder` the app's name and description in each of its languages. */
export async function translateManifest(folder: string): Promise<void> {
  const file = join(folder, 'manifest.webmanifest');
  const manifest = JSON.parse(await readFile(file, 'utf8')) as Record<string, unknown>;
  for (const filename of (await glob('locales/*.po', { cwd: MOBILE, absolute: true })).sort()) {
    const locale = basename(filename, '.po');
    const context = { filename, locale, sourceLocale: 'en' };
    const entries = Object.values(
      await formatter().parse(await readFile(filename, 'utf8'), context),
    );
    for (const member of ['name', 'description']) {
      const { translation } = entries.find(({ message }) => message === manifest[member]) ?? {};
      const key = `${member}_localized`;
      manifest[key] = { ...(manifest[key] as object), [locale]: translation };
    }
  }
  await writeFile(file, JSON.stringify(manifest));
}
