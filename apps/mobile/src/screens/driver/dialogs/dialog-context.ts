import { createContext, use } from 'react';

export type Dialog = 'menu' | 'alerts' | 'end' | 'cancel' | 'exit';

/** Shows one dialog in place of any other, or none. */
export type ShowDialog = (dialog: Dialog | null) => void;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useShowDialog(): ShowDialog {
  const show = use(DialogContext);
  if (!show) throw new Error('useShowDialog needs BoardDialogs above it.');
  return show;
}
