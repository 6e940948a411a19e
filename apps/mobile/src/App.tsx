import { ApiContext } from '@school-transport/api-client';
import { CloseLabel, ScriptRoot, TapGuard, ToastProvider } from '@school-transport/ui';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useLaunch } from './hooks/use-launch';
import { useLanguage } from './languages/shown-language';
import { Navigation } from './navigation/Navigation';
import { canRestart } from './navigation/restart';
import { CrashBoundary } from './screens/app/CrashBoundary';
import { GestureRoot } from './screens/app/GestureRoot';
import { UsableBuild } from './screens/app/UsableBuild';
import { api } from './services/api';
import { queryClient } from './services/query-client';
import { strings } from './strings';

export function App(): ReactElement | null {
  const language = useLanguage();
  if (!useLaunch(canRestart)) return null;
  return (
    <GestureRoot style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ScriptRoot script={language}>
          <CrashBoundary>
            <ApiContext value={api}>
              <QueryClientProvider client={queryClient}>
                <ToastProvider>
                  <UsableBuild>
                    <TapGuard>
                      <CloseLabel value={strings.common.close}>
                        <Navigation />
                      </CloseLabel>
                    </TapGuard>
                  </UsableBuild>
                </ToastProvider>
              </QueryClientProvider>
            </ApiContext>
          </CrashBoundary>
        </ScriptRoot>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
