import { AppState } from 'react-native';

/** Tells when the app comes to the front, or leaves it. */
export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const watch = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => watch.remove();
}
