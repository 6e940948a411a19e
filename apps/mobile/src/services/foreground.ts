import { AppState } from 'react-native';

export function isInFront(): boolean {
  return AppState.currentState === 'active';
}

/** Tells when the app comes to the front, or leaves it. */
export function watchForeground(listener: (inFront: boolean) => void): () => void {
  const watch = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => watch.remove();
}
