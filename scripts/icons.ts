import { join } from 'node:path';
import { launchChromium } from '../e2e/support/chromium';
import { ARTWORKS, svgOf } from './icons/artwork';
import { MOBILE } from './lib/paths';

const browser = await launchChromium();
const page = await browser.newPage();
for (const [name, artwork] of Object.entries(ARTWORKS)) {
  const path = join(MOBILE, `${name}.png`);
  await page.setContent(svgOf(artwork));
  await page.locator('svg').screenshot({ path, omitBackground: true });
  console.log(path);
}
await browser.close();
