import { useDeferredValue, type ReactNode } from 'react';

/** Mounts what cannot be seen yet just after the rest of its screen, giving way to frames and touches. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
