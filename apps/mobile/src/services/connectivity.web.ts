/** NetInfo on Chromium listens for a change of network, and can miss the same one coming back. */
export function watchConnection(listener: (connected: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => listener(navigator.onLine);
  window.addEventListener('online', report, watching);
  window.addEventListener('offline', report, watching);
  report();
  return () => watching.abort();
}
