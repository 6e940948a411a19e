import { useSyncExternalStore } from 'react';

export type SectionName =
  | 'start'
  | 'children'
  | 'import'
  | 'buses'
  | 'people'
  | 'reports'
  | 'feedback'
  | 'log'
  | 'settings';

function watch(changed: () => void): () => void {
  addEventListener('hashchange', changed);
  return () => removeEventListener('hashchange', changed);
}

/** The address's fragment says what is in view, so Back and reloading work. */
export function useFragment(): string {
  return useSyncExternalStore(watch, () => location.hash);
}

export function goTo(section: SectionName): void {
  location.hash = section;
}
