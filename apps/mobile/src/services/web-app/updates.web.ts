import { waitingUpdate } from './offline-copy.web';

const LOOK_EVERY_MS = 1000;
/** A restart waits until the screen has been left alone for this long. */
const UNTOUCHED_MS = 5000;

const FIELDS = 'textarea, input:not([type=checkbox], [type=radio], [type=file])';

function isFormOpen(): boolean {
  const fields = [...document.querySelectorAll<HTMLInputElement>(FIELDS)];
  return fields.some(({ value }) => value !== '') || !!document.querySelector('[aria-modal=true]');
}

function switchToUpdate(): void {
  waitingUpdate()?.postMessage({ type: 'SKIP_WAITING' });
}

/** Restarts on a downloaded update, at the first moment when that interrupts nothing. */
export function updateWhenIdle(canRestart: () => boolean): void {
  let touchedAt = -Infinity;
  for (const type of ['pointerdown', 'keydown', 'wheel']) {
    window.addEventListener(type, () => (touchedAt = performance.now()), {
      capture: true,
      passive: true,
    });
  }

  let runningOn = navigator.serviceWorker?.controller;
  let replaced = false;
  function look(): void {
    if (!replaced && !waitingUpdate()) return;
    if (performance.now() - touchedAt < UNTOUCHED_MS || !canRestart() || isFormOpen()) return;
    if (!replaced) return switchToUpdate();
    clearInterval(looking);
    location.reload();
  }
  const looking = setInterval(look, LOOK_EVERY_MS);
  navigator.serviceWorker?.addEventListener('controllerchange', () => {
    // The first worker takes over a page that is already of its version.
    replaced = !!runningOn;
    runningOn = navigator.serviceWorker.controller;
    look();
  });
}

/** Loads the page afresh, in the newest version that the browser has. */
export function reloadApp(): void {
  if (!waitingUpdate()) return location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  switchToUpdate();
}
