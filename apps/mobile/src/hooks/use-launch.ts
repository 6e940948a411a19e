import { fontAssets } from '@school-transport/ui';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { openQueryCache } from '../services/query-client';
import { readFlagLink } from '../store/flag-link.store';
import { restoreSession } from '../store/session.store';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until the first screen is known and can be drawn, and is true from then on. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    readFlagLink();
    void restoreSession()
      .then(openQueryCache)
      .finally(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready;
}
