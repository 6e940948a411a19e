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

/** The section in view, and the one thing that is open in it. */
export function usePlace(): { section: string; item?: string } {
  const [section = '', query] = useFragment().slice(1).split('?');
  return { section, item: new URLSearchParams(query).get('id') ?? undefined };
}

export function goTo(section: SectionName, item?: string): void {
  location.hash = item === undefined ? section : `${section}?${new URLSearchParams({ id: item })}`;
}
