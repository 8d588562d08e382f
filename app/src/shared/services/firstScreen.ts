import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsOnline } from './online';

/** How long the first screen's pictures have the device to themselves, once its replies are drawn. */
const HEAD_START_MS = 400;

const useIsSettled = create(() => false);

/** Mount it with the first screen. It tells `useCanWorkAhead` when that screen has what it needs. */
export function FirstScreenWatch(): null {
  const isSettled = useIsSettled();
  const isFetching = useIsFetching({ predicate: () => !isSettled }) > 0;
  useEffect(() => {
    if (isFetching || isSettled) return undefined;
    const timer = setTimeout(() => useIsSettled.setState(true), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [isFetching, isSettled]);
  useEffect(() => () => useIsSettled.setState(false), []);
  return null;
}

/** For requests that nobody is waiting for: true when the server answers and the first screen has loaded. */
export function useCanWorkAhead(): boolean {
  const isSettled = useIsSettled();
  return useIsOnline() && isSettled;
}
