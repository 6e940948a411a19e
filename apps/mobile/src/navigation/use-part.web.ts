import { useEffect } from 'react';
import { create } from 'zustand';
import { keepLoadedScripts } from '../services/web-app/offline-copy.web';
import type { Parts, UsePart } from './use-part';

const DOWNLOADS = {
  feedback: () => import('../screens/feedback/FeedbackScreen'),
  transporter: () => import('./transporter-screens'),
};

const useParts = create<{ [Name in keyof Parts]: Parts[Name] | 'loading' | 'failed' }>(() => ({
  feedback: 'loading',
  transporter: 'loading',
}));

async function download(name: keyof Parts): Promise<void> {
  useParts.setState({ [name]: await DOWNLOADS[name]().catch(() => 'failed') });
  keepLoadedScripts();
}

export const usePart: UsePart = (name, wanted) => {
  useEffect(() => {
    if (wanted) void download(name);
  }, [name, wanted]);
  return useParts((parts) => parts[name]);
};
