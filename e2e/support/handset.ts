import { join } from 'node:path';
import type { Browser } from 'playwright-core';
import { makeScratch, removeFolder } from '../../scripts/lib/scratch';
import { cameraFlags, writeFilm } from './camera';
import { launchChromium, launchLightChromium } from './chromium';

/** A browser with a camera of its own. Its camera and text size are fixed when it starts. */
export interface Handset {
  browser: Browser;
  film: string;
  /** Call it when the phone on it has closed. */
  release(): Promise<void>;
}

export type HandsetSource = (largeText: boolean) => Promise<Handset>;

export async function newHandset(largeText: boolean, launch = launchChromium): Promise<Handset> {
  const folder = await makeScratch('phone');
  const film = join(folder, 'camera.y4m');
  await writeFilm(film, null);
  const rootFontSize = `--blink-settings=defaultFontSize=${largeText ? 32 : 16}`;
  const browser = await launch([...cameraFlags(film), rootFontSize]);
  const release = (): Promise<void> => browser.close().then(() => removeFolder(folder));
  return { browser, film, release };
}

/** Lends each browser to one phone after another, since starting one costs as much as a test. */
export class HandsetRack {
  private readonly spare = { normal: [] as Handset[], large: [] as Handset[] };

  readonly lend: HandsetSource = async (largeText) => {
    const shelf = this.spare[largeText ? 'large' : 'normal'];
    const handset = shelf.pop() ?? (await newHandset(largeText, launchLightChromium));
    async function release(): Promise<void> {
      if (!handset.browser.isConnected()) return handset.release();
      await writeFilm(handset.film, null);
      shelf.push(handset);
    }
    return { ...handset, release };
  };

  async close(): Promise<void> {
    const handsets = Object.values(this.spare).flatMap((shelf) => shelf.splice(0));
    await Promise.all(handsets.map((handset) => handset.release()));
  }
}
