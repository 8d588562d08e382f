import { api } from '@creative-network/contract';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { serverUrl } from '../device/serverUrl';

const RECHECK_WHILE_OFFLINE_MS = 3_000;

/** "Online" means that our own server answers. Returns the function that stops watching. */
export function watchConnection(): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}${api.getHealth.path}`,

    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: RECHECK_WHILE_OFFLINE_MS,
    useNativeReachability: false,
  });
  // A browser reports coming back online to TanStack Query's own listener, but not always to NetInfo.
  const stopFollowing = onOnlineChange((online) => online && checkConnection());
  const stopProbing = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null) onlineManager.setOnline(isInternetReachable);
  });
  return () => {
    stopFollowing();
    stopProbing();
  };
}

export function checkConnection(): void {
  void NetInfo.refresh();
}

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
