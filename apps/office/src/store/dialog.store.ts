import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OpenDialog {
  key: number;
  title: string;
  content: ReactNode;
}

export const useDialog = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

let opened = 0;

/** Replaces the dialog that is open, if there is one. */
export function openDialog(title: string, content: ReactNode): void {
  useDialog.setState({ dialog: { key: ++opened, title, content } });
}

export function closeDialog(): void {
  useDialog.setState({ dialog: null });
}
