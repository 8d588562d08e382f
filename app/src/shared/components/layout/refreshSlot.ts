import { createContext } from 'react';

/** A browser has no pull-to-refresh, so a list hands its refresh to the screen, which shows a button for it. */
export const RefreshSlot = createContext<(slot: { refresh: () => void } | null) => void>(() => undefined);
