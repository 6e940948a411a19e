/* What only the browser build does. A phone build is installed and updated by its store. */

/**
 * Resolves to false in a browser tab that must leave the stored data alone. `canRestart` is asked
 * before an update is taken.
 */
export const startWebApp: (canRestart: () => boolean) => Promise<boolean> = () =>
  Promise.resolve(true);

export function showInstallPrompt(): void {}

export function checkForUpdate(): void {}

export function reloadApp(): void {}

export function takeOverTab(): void {}
