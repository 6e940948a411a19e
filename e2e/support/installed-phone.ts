import { join } from 'node:path';
import { chromium, type BrowserContext } from 'playwright-core';
import { makeScratch, removeFolder } from '../../scripts/lib/scratch';
import { cameraFlags, writeFilm } from './camera';
import { launchOptions } from './chromium';
import { watchForFaults } from './page-faults';
import { contextOptions, Phone, WAIT_MS, type PhoneOptions } from './phone';

async function startBrowser(folder: string, options: PhoneOptions): Promise<BrowserContext> {
  const context = await chromium.launchPersistentContext(join(folder, 'profile'), {
    ...launchOptions(cameraFlags(join(folder, 'camera.y4m'))),
    ...contextOptions(options),
    permissions: ['camera'],
  });
  context.setDefaultTimeout(WAIT_MS);
  return context;
}

/** A phone whose browser has a service worker, and keeps its profile on disk between launches. */
export class InstalledPhone extends Phone {
  private folder!: string;

  static async install(address: string, options: PhoneOptions = {}): Promise<InstalledPhone> {
    const folder = await makeScratch('phone');
    const film = join(folder, 'camera.y4m');
    await writeFilm(film, null);
    const context = await startBrowser(folder, options);
    const faults = await watchForFaults(context, address);
    const phone: InstalledPhone = new InstalledPhone(address, options, film, context, faults, () =>
      phone.context.close().finally(() => removeFolder(folder)),
    );
    phone.folder = folder;
    await phone.launch();
    return phone;
  }

  /** Kills every process of the browser, so that whatever it has not yet written is lost. */
  override async kill(): Promise<void> {
    const devTools = await this.context.browser()!.newBrowserCDPSession();
    const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
    const closed = this.context.waitForEvent('close');
    // Playwright makes the browser the leader of a process group.
    process.kill(-processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
    await closed;
  }

  /** `probe` runs in the page before the app does. */
  override async relaunch(probe?: () => void): Promise<void> {
    await this.kill();
    this.context = await startBrowser(this.folder, this.options);
    await watchForFaults(this.context, this.address, this.faults);
    if (probe) await this.context.addInitScript(probe);
    await this.launch();
  }

  /** Waits until the service worker holds the whole app and answers for the page. */
  async untilSaved(): Promise<void> {
    await this.page.evaluate(async () => {
      const { serviceWorker } = navigator;
      if (serviceWorker.controller) return;
      await new Promise((resolve) => serviceWorker.addEventListener('controllerchange', resolve));
    });
  }
}
