import { API_PREFIX } from '@school-transport/types';
import type { RunOptions } from 'axe-core';
import type { BrowserContext, BrowserContextOptions, Locator, Page, Route } from 'playwright-core';
import { seriousFaults } from './accessibility';
import { writeFilm, type Scene } from './camera';
import { newHandset, type HandsetSource } from './handset';
import { watchForFaults } from './page-faults';
import { offerPicture } from './pictures';

export type CameraPermission = 'granted' | 'denied';

export interface PhoneOptions {
  /** 320 × 568 in place of 360 × 640. */
  small?: boolean;
  dark?: boolean;
  /** 200% text. */
  largeText?: boolean;
  camera?: CameraPermission;
  timezone?: string;
  /** The phone's own language, by default `en-GB`. */
  locale?: string;
  /** Says that it is Safari on an iPhone. */
  iPhone?: boolean;
  /** How many times slower than this machine the phone's processor is. */
  cpuSlowdown?: number;
  /**
   * Allows `pauseClock`, and the rest of Playwright's clock. Put into a running page, that clock
   * would set time back under an animation, and throw whatever is moving across the screen.
   */
  steerableClock?: boolean;
}

const IPHONE =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1';
export const WAIT_MS = 30_000;
/** Playwright stops a clock only at a time to come, so the call must arrive within this. */
const PAUSE_AHEAD_MS = 700;

const isAppFile = (url: URL): boolean => !url.pathname.startsWith(API_PREFIX);

function fromWordStart(text: string): RegExp {
  return new RegExp(`(?<![a-z])${text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`, 'i');
}

async function fetchForBrowser(route: Route): Promise<void> {
  // A page that closes while a file is on its way is no fault.
  await route
    .fetch()
    .then((response) => route.fulfill({ response }))
    .catch(() => route.abort().catch(() => undefined));
}

export function contextOptions(options: PhoneOptions): BrowserContextOptions {
  return {
    viewport: options.small ? { width: 320, height: 568 } : { width: 360, height: 640 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: options.locale ?? 'en-GB',
    colorScheme: options.dark ? 'dark' : 'light',
    timezoneId: options.timezone,
    userAgent: options.iPhone ? IPHONE : undefined,
  };
}

/** The web build on a touch screen. Each open phone has a browser and a camera to itself. */
export class Phone {
  /** The running app. `relaunch` replaces it, so do not keep it across one. */
  page!: Page;
  offline = false;

  protected constructor(
    protected readonly address: string,
    protected readonly options: PhoneOptions,
    protected readonly film: string,
    /** Outlives a relaunch, and so do routes and clocks set on it. */
    public context: BrowserContext,
    /** Page errors, content-policy violations and requests to other hosts so far. */
    readonly faults: string[],
    readonly close: () => Promise<void>,
  ) {}

  static async open(
    address: string,
    options: PhoneOptions = {},
    source: HandsetSource = newHandset,
  ): Promise<Phone> {
    const { browser, film, release } = await source(options.largeText ?? false);
    // A service worker would slow every test, and hide requests from routes. See InstalledPhone.
    const context = await browser.newContext({
      ...contextOptions(options),
      serviceWorkers: 'block',
    });
    context.setDefaultTimeout(WAIT_MS);

    const faults = await watchForFaults(context, address);
    const phone = new Phone(address, options, film, context, faults, async () => {
      await context.close().finally(release);
    });
    await phone.setCameraPermission(options.camera ?? 'granted');
    if (options.steerableClock) await context.clock.install();
    await phone.launch();
    return phone;
  }

  /** Ends the app without warning; only what it stored is left. */
  async kill(): Promise<void> {
    if (this.page.isClosed()) return;
    // A page that is closed or left is out of airplane mode for its last moment, and could send.
    // This address ends the page's process, which Playwright reports as a failure to go there.
    await Promise.all([
      this.page.waitForEvent('crash'),
      this.page.goto('chrome://kill').catch(() => undefined),
    ]);
    await this.page.close();
  }

  async relaunch(): Promise<void> {
    await this.kill();
    await this.launch();
  }

  /** Lets animations end, and then holds the app's time still until `page.clock` moves it. */
  async pauseClock(): Promise<void> {
    if (!this.options.steerableClock) throw new Error('Open the phone with `steerableClock`.');
    const pause = async (): Promise<void> =>
      this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + PAUSE_AHEAD_MS);
    // A busy machine may overshoot, which fails but leaves the clock still for the next try.
    await pause().catch(pause);
  }

  /** Airplane mode. The app's own files still load, as they do from an installed app. */
  async setOffline(offline: boolean): Promise<void> {
    this.offline = offline;
    if (offline) await this.context.route(isAppFile, fetchForBrowser);
    await this.context.setOffline(offline);
    if (!offline) await this.context.unroute(isAppFile, fetchForBrowser);
  }

  async setCameraPermission(permission: CameraPermission): Promise<void> {
    await this.context.clearPermissions();
    await this.context.grantPermissions(permission === 'granted' ? ['camera'] : []);
  }

  showCamera(scene: Scene): Promise<void> {
    return writeFilm(this.film, scene);
  }

  /** Text on the screen. Screens further down the stack are in the page too, but hidden. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  see(text: string | RegExp): Promise<void> {
    return this.text(text).first().waitFor();
  }

  seeNo(text: string | RegExp): Promise<void> {
    return this.text(text).first().waitFor({ state: 'detached' });
  }

  /** Taps the button whose accessible name has these words. "Account" is not in "0 unaccounted". */
  tap(words: string | RegExp): Promise<void> {
    const name = typeof words === 'string' ? fromWordStart(words) : words;
    return this.page.getByRole('button', { name }).tap();
  }

  screenshot(name: string): Promise<void> {
    return offerPicture(this.page, name);
  }

  accessibilityFaults(choice?: RunOptions): Promise<string[]> {
    return seriousFaults(this.page, choice);
  }

  protected async launch(): Promise<void> {
    this.page = await this.context.newPage();
    if (this.options.cpuSlowdown) {
      const devTools = await this.context.newCDPSession(this.page);
      await devTools.send('Emulation.setCPUThrottlingRate', { rate: this.options.cpuSlowdown });
    }
    await this.page.goto(this.address);
  }
}
