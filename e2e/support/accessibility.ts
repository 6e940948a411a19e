import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type axe from 'axe-core';
import type { Page } from 'playwright-core';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Halfway through an animation, colours and places are not those that a user reads. */
const END_ANIMATIONS = `document.getAnimations().forEach((animation) =>
  animation.effect.getTiming().iterations === Infinity ? animation.cancel() : animation.finish())`;

/** What axe rates serious or critical on the page, one line for each element. */
export async function seriousFaults(page: Page, choice?: axe.RunOptions): Promise<string[]> {
  // Evaluated, since the content policy would refuse a script tag.
  if (await page.evaluate(`typeof axe === 'undefined'`)) await page.evaluate(`${AXE}; null`);
  const options = JSON.stringify({ resultTypes: ['violations'], preload: false, ...choice });
  const scan = (): Promise<axe.Result[]> =>
    page.evaluate(`${END_ANIMATIONS}; axe.run(${options}).then(({ violations }) => violations)`);
  // A row that changes during a scan has its old text compared with its new name.
  const first = await scan();
  const violations = first.some(({ id }) => id === 'label-content-name-mismatch')
    ? await scan()
    : first;
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}
