import { useSession } from '../../store/session.state';
import { useWebApp } from './state';

const LOCK = 'queue';
const INACTIVE = '?inactive';

let lost = false;

export function ownsQueue(): boolean {
  return !lost;
}

/**
 * Leaving the page drops the queue in memory, the sender and the camera at once. A signed-in
 * transporter uses none of them, and keeps the tab until signing out.
 */
function giveWay(): void {
  lost = true;
  const leave = (): void => {
    if (!useSession.getState().tokens) location.replace(`/${INACTIVE}`);
  };
  useSession.subscribe(leave);
  leave();
}

/** The newest tab owns the queue. It steals the lock, since a frozen tab would never let it go. */
export function claimTab(): Promise<boolean> {
  return new Promise((resolve) => {
    if (location.search === INACTIVE) {
      useWebApp.setState({ inactiveTab: true });
      return resolve(false);
    }
    // Over plain HTTP, as in a demo on the local network, a browser has no locks.
    if (!navigator.locks) return resolve(true);
    const holdForEver = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks.request(LOCK, { steal: true }, holdForEver).catch((error: Error) => {
      if (error.name === 'AbortError') giveWay();
      resolve(true);
    });
  });
}

export function takeOverTab(): void {
  location.replace('/');
}
