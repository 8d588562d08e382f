import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { isDeviceKey } from '../device/deviceKey';

interface Registration {
  restored: Promise<void> | void;
  wipe: () => void;
  countUnsent: () => number;
}

const stores: Registration[] = [];

/**
 * A zustand store of plain data that belongs to the signed-in account. It is read from the device before the
 * first screen shows, and wiped on sign-out. With `countUnsent`, signing out first warns of what would be lost.
 */
export function createAccountStore<State extends object>(
  name: string,
  initial: State,
  countUnsent: (state: State) => number = () => 0,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initial, { name, storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
  );
  stores.push({
    restored: store.persist.rehydrate(),
    wipe: () => store.setState(initial, true),
    countUnsent: () => countUnsent(store.getState()),
  });
  return store;
}

export async function accountStoresRestored(): Promise<void> {
  await Promise.all(stores.map(async (store) => store.restored));
}

export async function wipeAccountStores(): Promise<void> {
  for (const store of stores) store.wipe();
  // This also reaches the offline cache, and the stores of screens that have not been loaded.
  await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => !isDeviceKey(key)));
}

export function countUnsent(): number {
  return stores.reduce((total, store) => total + store.countUnsent(), 0);
}
