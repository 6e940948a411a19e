import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { ROOT } from '../../scripts/lib/paths';

/** Saves the page as e2e/output/NAME.png. */
export async function savePicture(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: join(ROOT, `e2e/output/${name}.png`), animations: 'disabled' });
}

/** No test reads these pictures. They are for people, who ask for them with PICTURES=1. */
export async function offerPicture(page: Page, name: string): Promise<void> {
  if (process.env.PICTURES) await savePicture(page, name);
}
