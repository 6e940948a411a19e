import { MINUTE_MS } from '@school-transport/rules';
import { watchConnection } from '../connectivity';
import { watchForeground } from '../foreground';
import { useWebApp } from './state';

const CHECK_EVERY_MS = 15 * MINUTE_MS;

/** Metro builds no service worker, and a browser allows one only over HTTPS or on localhost. */
const workers = __DEV__
  ? undefined
  : (navigator.serviceWorker as ServiceWorkerContainer | undefined);

let registration: ServiceWorkerRegistration | undefined;

function report(): void {
  const { active, installing, waiting } = registration ?? {};
  installing?.addEventListener('statechange', report);
  const unsaved = installing || waiting ? 'saving' : 'failed';
  useWebApp.setState({ offlineCopy: active || workers?.controller ? 'saved' : unsaved });
}

/** A first download that is cut short leaves nothing registered, so each check registers again. */
async function download(): Promise<void> {
  registration = await workers?.register('/sw.js');
  registration?.addEventListener('updatefound', report);
  report();
  if (registration?.active) await registration.update();
}

/** Downloads the app if the browser lacks it, or if the server has a newer version. */
export function checkForUpdate(): void {
  download().catch(report);
}

/** Starts the service worker, which opens the app with no network. */
export function saveOfflineCopy(): void {
  useWebApp.setState({ offlineCopy: workers?.controller ? 'saved' : 'saving' });
  if (!navigator.onLine) checkForUpdate();
  watchConnection((connected) => connected && checkForUpdate());
  watchForeground((inFront) => inFront && checkForUpdate());
  setInterval(checkForUpdate, CHECK_EVERY_MS);
}

/** The worker of a newer version, downloaded whole and not yet in use. */
export function waitingUpdate(): ServiceWorker | null {
  return registration?.active ? registration.waiting : null;
}

/** Has the worker keep the transporter's script too, which it does not fetch for a driver. */
export function keepLoadedScripts(): void {
  const urlsToCache = performance
    .getEntriesByType('resource')
    .map(({ name }) => name)
    .filter((url) => url.endsWith('.js'));
  void workers?.ready.then(({ active }) =>
    active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } }),
  );
}
