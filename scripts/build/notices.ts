import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from '../lib/paths';

/** Vite writes the licence of each bundled library here, beside the page. */
export const NOTICES = 'notices.txt';

/** What the libraries' own licence files leave out, with an installed file that has its terms. */
const INSIDE_LIBRARIES = {
  'The Nunito font': '@expo-google-fonts/nunito/LICENSE_FONT',
  'The Quicksand font': '@expo-google-fonts/quicksand/LICENSE_FONT',
  'zxing-cpp, in the QR decoder (Apache-2.0)': 'typescript/LICENSE.txt',
};

export async function completeNotices(folder: string): Promise<void> {
  for (const [name, file] of Object.entries(INSIDE_LIBRARIES)) {
    const terms = await readFile(join(ROOT, 'node_modules', file), 'utf8');
    await appendFile(join(folder, NOTICES), `\n## ${name}\n\n${terms}`);
  }
}
