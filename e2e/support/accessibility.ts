import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** What axe rates serious or critical on the page, one line for each element. */
export async function seriousFaults(page: Page): Promise<string[]> {
  // Evaluated, since the content policy would refuse a script tag.
  if (await page.evaluate(`typeof axe === 'undefined'`)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'], preload: false })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
