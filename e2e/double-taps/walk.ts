import type { Locator } from 'playwright-core';
import { expect } from 'vitest';
import type { Phone } from '../support';
import { centreOf } from '../support/finger';

/** What to double-tap, the text that one tap leads to, and anything to be done beforehand. */
export type Row = [
  control: string | RegExp | (() => Locator),
  leadsTo: string | RegExp,
  before?: () => Promise<unknown>,
];

/** The phone that `walk` needs. */
export const WALKER = { steerableClock: true };

const GAPS_MS = [120, 260, 400];
const FRAME_MS = 4;

/** Lists each click on anything that takes one: a button, a child's row, a field, a backdrop. */
const RECORD_CLICKS = `window.clicked ??= (addEventListener('click', ({ target, isTrusted }) => {
  const control = isTrusted && target.closest('[tabindex], button, input, textarea');
  if (control) clicked.push(control.ariaLabel ?? control.textContent.slice(0, 40));
}, true), []); clicked.length = 0`;

/** The page's clock is stepped by hand, so a busy machine does not change the gap. */
async function doubleTap(phone: Phone, control: Locator, leadsTo: string | RegExp, gapMs: number) {
  const { page } = phone;
  await control.tap({ trial: true });
  await phone.pauseClock();
  const { x, y } = await centreOf(control);
  await page.evaluate(RECORD_CLICKS);

  await page.touchscreen.tap(x, y);
  // The worst case is that the next screen is already there, so it is given time to come.
  let left = gapMs;
  for (; left > 0 && (await phone.text(leadsTo).count()) === 0; left -= FRAME_MS) {
    await page.clock.runFor(FRAME_MS);
  }
  await page.clock.runFor(left);
  await page.touchscreen.tap(x, y);

  await page.clock.runFor(700);
  await page.clock.resume();
  await phone.see(leadsTo);
  return page.evaluate('clicked');
}

/** Goes through the app by double taps alone, and checks that each is taken for one tap. */
export async function walk(phone: Phone, rows: Row[]) {
  for (const [n, [name, leadsTo, before]] of rows.entries()) {
    await before?.();
    // A dialog's button may share its name with one behind it, and comes later in the page.
    const control =
      typeof name === 'function'
        ? name()
        : phone.page.getByRole('button', { name, exact: true }).last();
    const clicked = await doubleTap(phone, control, leadsTo, GAPS_MS[n % GAPS_MS.length]!);
    expect(clicked, `what a double tap on ${name} reached`).toHaveLength(1);
  }
}
