import { useEffect } from 'react';
import { create } from 'zustand';
import { keepLoadedScripts } from '../services/web-app/offline-copy.web';
import type { useTransporterScreens as onPhone } from './use-transporter-screens';

const useDownload = create<{ screens: ReturnType<typeof onPhone> }>(() => ({ screens: 'loading' }));

function download(): void {
  import('./transporter-screens').then(
    (screens) => {
      useDownload.setState({ screens });
      keepLoadedScripts();
    },
    () => useDownload.setState({ screens: 'failed' }),
  );
}

export const useTransporterScreens: typeof onPhone = (wanted) => {
  useEffect(() => {
    if (wanted) download();
  }, [wanted]);
  return useDownload(({ screens }) => screens);
};
