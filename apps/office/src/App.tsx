import { ApiContext } from '@school-transport/api-client';
import { fontAssets, TapGuard, ToastProvider } from '@school-transport/ui';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Entrance } from './navigation/Entrance';
import { api, queryClient } from './services/api';

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  if (!fontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider>
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>
          <ToastProvider>
            <TapGuard>
              <Entrance />
            </TapGuard>
          </ToastProvider>
        </QueryClientProvider>
      </ApiContext>
    </SafeAreaProvider>
  );
}
