import { useWebApp, type WebAppState } from './state';

/** Chromium's `beforeinstallprompt`. */
interface InstallPrompt extends Event {
  prompt(): Promise<unknown>;
}

let offered: InstallPrompt | undefined;

function wayToInstallByHand(): WebAppState['install'] {
  const isPhone = matchMedia('(pointer: coarse)').matches;
  if (!isPhone || matchMedia('(display-mode: standalone)').matches) return null;
  // An iPad calls itself a Macintosh.
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'share' : 'menu';
}

export function watchInstallation(): void {
  useWebApp.setState({ install: wayToInstallByHand() });
  window.addEventListener('beforeinstallprompt', (event) => {
    // The browser's own banner would lie over the role cards, or the foot of the board.
    event.preventDefault();
    offered = event as InstallPrompt;
    useWebApp.setState({ install: 'prompt' });
  });
  window.addEventListener('appinstalled', () => useWebApp.setState({ install: null }));
}

/** A prompt can be shown once. If it is declined, the browser offers another. */
export function showInstallPrompt(): void {
  offered?.prompt().catch(() => undefined);
  offered = undefined;
  useWebApp.setState({ install: wayToInstallByHand() });
}
