import { chromium, type Browser, type LaunchOptions } from 'playwright-core';
import which from 'which';

const USUAL_PROGRAMS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const NO_BACKGROUND_NETWORKING = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

/** This list replaces Playwright's own, so it repeats those of its entries that matter here. */
const UNUSED_FEATURES = [
  // The address bar's pop-ups are web pages, which each new window would load.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const NO_CHROMIUM = 'Chromium was not found; install it or set CHROMIUM_PATH';

export function findChromium(): string | undefined {
  const { CHROMIUM_PATH } = process.env;
  for (const program of CHROMIUM_PATH ? [CHROMIUM_PATH] : USUAL_PROGRAMS) {
    const found = which.sync(program, { nothrow: true });
    if (found) return found;
  }
  return undefined;
}

/** Chromium without its windows and toolbars, which take a third of a test's processor time. */
export function findHeadlessShell(): string | null {
  return process.env.CHROMIUM_PATH
    ? null
    : which.sync('chromium-headless-shell', { nothrow: true });
}

export function launchOptions(flags: string[] = []): LaunchOptions {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(NO_CHROMIUM);
  return {
    executablePath,
    args: [
      '--disable-gpu',
      `--disable-features=${UNUSED_FEATURES.join()}`,
      ...NO_BACKGROUND_NETWORKING,
      ...flags,
    ],
  };
}

/** The headless shell if there is one. It cannot ask for the camera, and so always allows it. */
export function launchLightChromium(flags: string[] = []): Promise<Browser> {
  const executablePath = findHeadlessShell();
  if (!executablePath) return launchChromium(flags);
  const options = launchOptions([...flags, '--use-fake-ui-for-media-stream']);
  return chromium.launch({ ...options, executablePath });
}

export function launchChromium(flags?: string[]): Promise<Browser> {
  return chromium.launch(launchOptions(flags));
}
