import { fontAssets } from '@school-transport/ui';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { openQueryCache } from '../services/query-client';
import { startWebApp } from '../services/web-app';
import { readFlagLink } from '../store/flag-link.store';
import { restoreSession } from '../store/session.store';

void SplashScreen.preventAutoHideAsync();

async function restore(canRestart: () => boolean): Promise<void> {
  if (!(await startWebApp(canRestart))) return;
  readFlagLink();
  await restoreSession();
  await openQueryCache();
}

/** Holds the splash until the first screen is known and can be drawn, and is true from then on. */
export function useLaunch(canRestart: () => boolean): boolean {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void restore(canRestart).finally(() => setRestored(true));
  }, [canRestart]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
