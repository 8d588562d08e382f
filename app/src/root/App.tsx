import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ICON_FONTS, Overlays } from '@/shared/components';
import {
  keepOfflineCache,
  queryClient,
  restoreSession,
  sessionToken,
  useSessionStage,
  watchConnection,
} from '@/shared/services';
import { holdOpeningLink } from './links';
import { Navigation } from './Navigation';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...ICON_FONTS };

void SplashScreen.preventAutoHideAsync();

async function restore(): Promise<void> {
  await restoreSession();
  if (Platform.OS !== 'web' || !sessionToken()) await holdOpeningLink();
}

function useIsReady(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  const [hasFonts, fontError] = useFonts(FONTS);
  const isReady = isRestored && (hasFonts || fontError !== null || Platform.OS === 'web');

  useEffect(watchConnection, []);
  useEffect(() => {
    void restore().finally(() => setIsRestored(true));
    const listener = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => listener.remove();
  }, []);
  useEffect(() => {
    if (!isReady) return undefined;
    SplashScreen.hide();
    return keepOfflineCache();
  }, [isReady]);

  return isReady;
}

export function App(): ReactElement | null {
  const isReady = useIsReady();
  const stage = useSessionStage();
  if (!isReady) return null;

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        <Navigation key={stage} stage={stage} />
        <Overlays />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
