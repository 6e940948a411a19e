import { fontAssets } from '@school-transport/ui';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadHabits } from '../screens/driver/habits.store';
import { openQueryCache } from '../services/query-client';
import { startWebApp } from '../services/web-app';
import { readFlagLink } from '../store/flag-link.store';
import { restoreLanguage } from '../store/language.store';
import { restoreSession } from '../store/session.store';

void SplashScreen.preventAutoHideAsync();
// Asked for at once, so that they load while the rest of the app is starting.
const fonts = loadAsync(fontAssets).catch(() => undefined);

async function restore(canRestart: () => boolean): Promise<void> {
  if (!(await startWebApp(canRestart))) return restoreLanguage();
  readFlagLink();
  await Promise.all([restoreSession(), restoreLanguage(), loadHabits()]);
  await openQueryCache();
}

/** Holds the splash until the first screen is known and can be drawn, and is true from then on. */
export function useLaunch(canRestart: () => boolean): boolean {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void Promise.all([restore(canRestart), fonts]).finally(() => setReady(true));
  }, [canRestart]);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
