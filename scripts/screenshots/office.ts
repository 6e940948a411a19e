import { OFFICE_PAGE_PATH } from '@school-transport/types';
import type { Page } from 'playwright-core';
import { launchChromium } from '../../e2e/support/chromium';
import type { Tour } from '../../e2e/support/demo';
import { Desk } from '../../e2e/support/desk';

/** Signs in to the demo's office page, and hands over its list of children. */
export async function atDesk(
  { url, password }: Tour,
  use: (desk: { page: Page }) => Promise<void>,
): Promise<void> {
  const browser = await launchChromium();
  try {
    const desk = await Desk.open(browser, `${url}${OFFICE_PAGE_PATH}/`);
    await desk.fill({ Email: 'office@demo.example', Password: password });
    await desk.click('Sign in');
    await desk.go('Children');
    await desk.page.getByRole('table').first().waitFor();
    await use(desk);
  } finally {
    await browser.close();
  }
}
