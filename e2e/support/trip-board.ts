import type { Direction, Student } from '@school-transport/types';
import type { Locator } from 'playwright-core';
import type { Phone } from './phone';

type Child = Pick<Student, 'name'>;

const DIRECTIONS = { to_school: 'To school', from_school: 'From school' };
const DRAW_MS = 1000;
const SEARCH_MS = 30_000;

/** The Trip Board as a driver uses it. */
export class TripBoard {
  constructor(readonly phone: Phone) {}

  /** From Welcome: one tap and a scan. */
  static async open(phone: Phone, qr: string): Promise<TripBoard> {
    await phone.showCamera(qr);
    await phone.tap('Driver');
    await phone.page.getByTestId('trip-board').waitFor();
    return new TripBoard(phone);
  }

  get list(): Locator {
    return this.phone.page.getByTestId('child-list');
  }

  /** The rows that show the pending icon. */
  get pending(): Locator {
    return this.list.getByTestId('icon-pending');
  }

  row({ name }: Child): Locator {
    return this.list.getByLabel(`${name}, `);
  }

  isAtEnd(): Promise<boolean> {
    return this.list.evaluate(
      (list) => list.scrollTop + list.clientHeight >= list.scrollHeight - 1,
    );
  }

  /** A long list draws only the rows near the screen, so this scrolls until it has the child's. */
  async reach(child: Child): Promise<Locator> {
    const row = this.row(child);
    const giveUpAt = Date.now() + SEARCH_MS;
    const drawn = (): Promise<boolean> =>
      row.waitFor({ state: 'attached', timeout: DRAW_MS }).then(
        () => true,
        () => Date.now() > giveUpAt,
      );
    while (!(await drawn())) {
      const atEnd = await this.isAtEnd();
      await this.list.evaluate((list, wrap) => {
        list.scrollTop = wrap ? 0 : list.scrollTop + 3 * list.clientHeight;
      }, atEnd);
    }
    return row;
  }

  async openChoices(child: Child): Promise<void> {
    await this.reach(child);
    await this.list.getByLabel(`Choices for ${child.name}`, { exact: true }).tap();
  }

  async explain(child: Child, choice: string): Promise<void> {
    await this.openChoices(child);
    await this.phone.tap(new RegExp(`^${choice}$`));
  }

  /** Waits until the child's row says this, to the eye and to a screen reader. */
  async seeState(child: Child, state: string): Promise<void> {
    await this.row(child).and(this.list.getByLabel(state)).getByText(state).waitFor();
  }

  /** Waits for the counter and the words beside it, such as "12/20 · 3 waiting". */
  seeCount(count: string): Promise<void> {
    return this.phone.page
      .getByTestId('trip-count')
      .filter({ hasText: new RegExp(`^${count}`) })
      .waitFor();
  }

  choose(option: string): Promise<void> {
    return this.phone.page.getByRole('radio', { name: option }).tap();
  }

  async start(direction: Direction): Promise<void> {
    await this.choose(DIRECTIONS[direction]);
    await this.sendBy('/trips', async () => {
      await this.phone.tap('Start trip');
      // A Start against the time of day asks first.
      const next = this.phone.page.getByRole('button', { name: /^(Yes, |End trip)/ });
      if ((await next.textContent())?.startsWith('Yes')) await next.tap();
    });
    await this.phone.see('End trip');
  }

  async tap(children: Child[]): Promise<void> {
    for (const child of children) await (await this.reach(child)).tap();
  }

  /** From the End trip button, with the empty-bus box ticked. */
  async end(): Promise<void> {
    await this.phone.tap('End trip');
    await this.phone.page.getByRole('checkbox', { name: 'the bus is empty' }).tap();
    await this.sendBy('/end', () => this.phone.tap('Confirm and end'));
    await this.phone.see('Trip ended at');
  }

  /** From English. The board's other methods then no longer find their words. */
  async chooseLanguage(name: string): Promise<void> {
    await this.phone.tap('Menu');
    await this.phone.tap(name);
    await this.choose(name);
    await this.phone.page.locator('html:not([lang="en"])').waitFor();
  }

  async exit(): Promise<void> {
    await this.phone.tap('Menu');
    await this.phone.tap('Exit driver mode');
  }

  /** The board changes before the server has heard, so with a signal this waits for its answer. */
  private async sendBy(routeEnding: string, taps: () => Promise<void>): Promise<void> {
    const { page, offline } = this.phone;
    const answered = offline || page.waitForResponse((reply) => reply.url().endsWith(routeEnding));
    await Promise.all([answered, taps()]);
  }
}
