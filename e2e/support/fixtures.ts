import { expect, inject, test as plainTest } from 'vitest';
import { findChromium, NO_CHROMIUM } from './chromium';
import { Desk, type DeskOptions } from './desk';
import { HandsetRack, newHandset } from './handset';
import { InstalledPhone } from './installed-phone';
import { launchOwnServer } from './own-server';
import { Phone, type PhoneOptions } from './phone';
import { savePicture } from './pictures';
import type { BuiltServer, ServerAddress } from './server';

interface Fixtures {
  handsets: HandsetRack;
  /** Shared by all tests, each of which seeds a school of its own. */
  server: ServerAddress;
  /** This test's alone, to stop and restart. */
  ownServer: BuiltServer;
  /** A fresh install of the app, on the shared server unless another is given. */
  openPhone(options?: PhoneOptions & { server?: { url: string } }): Promise<Phone>;
  /** The same with a service worker, in a browser of its own that can be killed. */
  installPhone(server: { url: string }, options?: PhoneOptions): Promise<InstalledPhone>;
  /** A desk browser at this address of the office's page. */
  openDesk(address: string, options?: DeskOptions): Promise<Desk>;
  /** All the phones that the test has opened. */
  phones: Phone[];
}

export const test = plainTest.extend<Fixtures>({
  server: inject('sharedServer'),

  handsets: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const rack = new HandsetRack();
      await use(rack);
      await rack.close();
    },
    { scope: 'worker' },
  ],

  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from the pattern.
  ownServer: async ({}, use) => {
    const server = await launchOwnServer();
    await use(server);
    await server.dispose();
  },

  openPhone: ({ server, handsets, phones }, use) =>
    use(async (options = {}) => {
      const source = options.camera === 'denied' ? newHandset : handsets.lend;
      const phone = await Phone.open((options.server ?? server).url, options, source);
      phones.push(phone);
      return phone;
    }),

  installPhone: ({ phones }, use) =>
    use(async ({ url }, options) => {
      const phone = await InstalledPhone.install(url, options);
      phones.push(phone);
      return phone;
    }),

  openDesk: async ({ handsets, skip, task }, use) => {
    skip(!findChromium(), NO_CHROMIUM);
    const { browser, release } = await handsets.lend(false);
    const desks: Desk[] = [];
    await use(async (address, options) => {
      const desk = await Desk.open(browser, address, options);
      desks.push(desk);
      return desk;
    });

    if (task.result?.state === 'fail') {
      await Promise.allSettled(
        desks.map((desk, n) => savePicture(desk.page, `failed/${task.id}-desk-${n}`)),
      );
    }
    await Promise.all(desks.map(({ page }) => page.context().close())).finally(release);
    expect(desks.flatMap((desk) => desk.faults)).toEqual([]);
  },

  phones: async ({ skip, task }, use) => {
    skip(!findChromium(), NO_CHROMIUM);
    const phones: Phone[] = [];
    await use(phones);

    if (task.result?.state === 'fail') {
      const name = task.name.replace(/\W+/g, '-').slice(0, 80);
      await Promise.allSettled(
        phones.map((phone, n) => savePicture(phone.page, `failed/${name}-${n}`)),
      );
    }
    const faults = phones.flatMap((phone) => phone.faults);
    await Promise.all(phones.map((phone) => phone.close()));
    expect(faults).toEqual([]);
  },
});
