import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { keepAppOnDevice } from '@/shared/device';
import { preloadScreens } from '@/shared/routes';
import { useIsOnline } from '@/shared/services';

/** How long the first screen's pictures have the link to themselves, once its replies are drawn. */
const HEAD_START_MS = 400;

function UntilQuiet({ onQuiet }: { onQuiet: () => void }): null {
  const isFetching = useIsFetching() > 0;
  useEffect(() => {
    if (isFetching) return undefined;
    const timer = setTimeout(onQuiet, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [isFetching, onQuiet]);
  return null;
}

/** Fetches the rest of the app once the first screen has what it needs. */
export function Preloader(): ReactElement | null {
  const [isQuiet, setIsQuiet] = useState(false);
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isQuiet || !isOnline) return;
    keepAppOnDevice();
    void preloadScreens();
  }, [isQuiet, isOnline]);
  return isQuiet ? null : <UntilQuiet onQuiet={() => setIsQuiet(true)} />;
}
