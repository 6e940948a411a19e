import { useSession } from '../../store/session.state';
import { watchInstallation } from './install.web';
import { saveOfflineCopy } from './offline-copy.web';
import { claimTab, ownsQueue } from './one-tab.web';
import { updateWhenIdle } from './updates.web';

export { showInstallPrompt } from './install.web';
export { checkForUpdate } from './offline-copy.web';
export { takeOverTab } from './one-tab.web';
export { reloadApp } from './updates.web';

/** Without it, a browser that is short of space may delete the queue. Firefox asks the user. */
function keepStorageOfDriver(): void {
  useSession.subscribe(({ driverToken }, before) => {
    if (driverToken && !before.driverToken) navigator.storage?.persist().catch(() => undefined);
  });
}

export async function startWebApp(canRestart: () => boolean): Promise<boolean> {
  watchInstallation();
  if (!(await claimTab())) return false;
  keepStorageOfDriver();
  saveOfflineCopy();
  // A tab that restarts takes the queue from the tab that has it.
  updateWhenIdle(() => ownsQueue() && canRestart());
  return true;
}
