import { focusManager } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import {
  activeProfileId,
  keepOfflineCache,
  restoreSession,
  sessionToken,
  watchConnection,
} from '@/shared/services';
import { prefetchFor } from './features';
import { fontsLoaded } from './fonts';
import { holdOpeningLink, openingScreen } from './links';

async function restore(): Promise<void> {
  await restoreSession();
  const isSignedIn = sessionToken() !== null;
  if (Platform.OS !== 'web' || !isSignedIn) await holdOpeningLink();
  if (isSignedIn && activeProfileId()) prefetchFor(await openingScreen());
}

function followAppState(): () => void {
  const listener = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => listener.remove();
}

/** Reads the fonts and all that the device holds, behind the splash screen. True once a screen can be drawn. */
export function useStartup(): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => void Promise.allSettled([fontsLoaded, restore()]).then(() => setIsReady(true)), []);
  useEffect(watchConnection, []);
  useEffect(followAppState, []);
  useEffect(() => {
    if (!isReady) return undefined;
    SplashScreen.hide();
    return keepOfflineCache();
  }, [isReady]);

  return isReady;
}
