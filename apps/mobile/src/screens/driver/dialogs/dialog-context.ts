import { createContext, use } from 'react';

export type Dialog =
  | { name: 'menu' | 'alerts' | 'help' | 'details' | 'language' | 'exit' | 'today' | 'tripDay' }
  | { name: 'end' | 'cancel' | 'resume' | 'wrongWay' }
  | { name: 'guest'; typed?: string };

/** Shows one dialog in place of any other, or none. */
export type ShowDialog = (dialog: Dialog | null) => void;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useShowDialog(): ShowDialog {
  const show = use(DialogContext);
  if (!show) throw new Error('useShowDialog needs BoardDialogs above it.');
  return show;
}
