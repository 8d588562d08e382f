import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Overlays } from '@/shared/components';
import { queryClient, useSessionStage } from '@/shared/services';
import { SystemTheme } from '@/styles';
import { Navigation } from './Navigation';
import { useStartup } from './useStartup';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement | null {
  const isReady = useStartup();
  const stage = useSessionStage();
  if (!isReady) return null;

  return (
    <SystemTheme>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <Navigation key={stage} stage={stage} />
          <Overlays />
        </QueryClientProvider>
      </SafeAreaProvider>
    </SystemTheme>
  );
}
