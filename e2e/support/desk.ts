import type { Browser, Locator, Page } from 'playwright-core';
import { SCHOOL_ZONE } from './morning';
import { office } from './office';
import { watchForFaults } from './page-faults';
import { offerPicture } from './pictures';
import type { ServerAddress } from './server';

export interface DeskOptions {
  width?: number;
  dark?: boolean;
}

export const STAFF_PASSWORD = 'green desk 42';

const WAIT_MS = 30_000;

/** The link that `office staff invite` prints: for one school, or else for all. */
export async function inviteStaff(
  server: ServerAddress,
  email: string,
  school?: string,
): Promise<string> {
  const scope = school ? ['--school', school] : ['--all-schools'];
  return JSON.parse(await office(server, 'staff', 'invite', email, ...scope, '--json')).link;
}

/** The office's page, in a browser with a mouse and a keyboard. */
export class Desk {
  private constructor(
    readonly page: Page,
    /** Page errors, content-policy violations and requests to other hosts so far. */
    readonly faults: string[],
  ) {}

  static async open(
    browser: Browser,
    address: string,
    { width = 1280, dark }: DeskOptions = {},
  ): Promise<Desk> {
    const context = await browser.newContext({
      viewport: { width, height: 800 },
      locale: 'en-GB',
      timezoneId: SCHOOL_ZONE,
      colorScheme: dark ? 'dark' : 'light',
    });
    context.setDefaultTimeout(WAIT_MS);
    const faults = await watchForFaults(context, address);
    const page = await context.newPage();
    await page.goto(address);
    return new Desk(page, faults);
  }

  /** Within the open dialog, if there is one. */
  async click(name: string, within?: Locator): Promise<void> {
    await (within ?? (await this.front())).getByRole('button', { name, exact: true }).click();
  }

  /** Types into each field, or chooses from it, by its label. */
  async fill(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) {
      const field = this.page
        .getByLabel(label, { exact: true })
        .and(this.page.locator('input, select'));
      const isChoice = await field.evaluate(({ tagName }) => tagName === 'SELECT');
      await (isChoice ? field.selectOption(value) : field.fill(value));
    }
  }

  see(text: string | RegExp): Promise<void> {
    return this.page.getByText(text).first().waitFor();
  }

  row(text: string): Locator {
    return this.page.getByRole('row').filter({ hasText: text });
  }

  /** Clicks the dialog's button, and waits for the dialog to go. */
  async finish(name: string): Promise<void> {
    await this.click(name);
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  async go(section: string): Promise<void> {
    await this.click(section, this.page.getByRole('navigation'));
    await this.page.getByRole('heading', { name: section, exact: true }).waitFor();
  }

  /** From an invitation's link. */
  async accept(): Promise<void> {
    await this.click('Accept the invitation');
    await this.fill({ 'New password': STAFF_PASSWORD, 'New password again': STAFF_PASSWORD });
    await this.click('Save password');
  }

  chooseFile(name: string, buffer: Buffer): Promise<void> {
    return this.page.locator('input[type=file]').setInputFiles({ name, mimeType: '', buffer });
  }

  /** Clicks a button that prints, and gives the page that went to the printer. */
  async printed(name: string, within?: Locator): Promise<Page> {
    const frame = this.page.locator('#printout');
    await frame.evaluateAll((earlier) => earlier.forEach((each) => each.remove()));
    await this.click(name, within);
    const html = await frame.getAttribute('srcdoc');
    const sheet = await this.page.context().newPage();
    await sheet.setContent(html ?? '');
    await sheet.emulateMedia({ media: 'print' });
    await this.page.bringToFront();
    return sheet;
  }

  screenshot(name: string): Promise<void> {
    return offerPicture(this.page, name);
  }

  private async front(): Promise<Page | Locator> {
    const dialog = this.page.getByRole('dialog');
    return (await dialog.count()) > 0 ? dialog : this.page;
  }
}
