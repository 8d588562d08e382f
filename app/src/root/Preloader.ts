import { useEffect } from 'react';
import { keepAppOnDevice } from '@/shared/device';
import { preloadScreens } from '@/shared/routes';
import { useCanWorkAhead } from '@/shared/services';

/** Fetches the rest of the app. */
export function Preloader(): null {
  const canWorkAhead = useCanWorkAhead();
  useEffect(() => {
    if (!canWorkAhead) return;
    keepAppOnDevice();
    void preloadScreens();
  }, [canWorkAhead]);
  return null;
}
