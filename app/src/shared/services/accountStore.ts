import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Registration {
  restore: () => Promise<void> | void;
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
    restore: () => store.persist.rehydrate(),
    wipe: () => store.setState(initial, true),
    countUnsent: () => countUnsent(store.getState()),
  });
  return store;
}

export async function restoreAccountStores(): Promise<void> {
  await Promise.all(stores.map(async (store) => store.restore()));
}

export function wipeAccountStores(): void {
  for (const store of stores) store.wipe();
}

export function countUnsent(): number {
  return stores.reduce((total, store) => total + store.countUnsent(), 0);
}
