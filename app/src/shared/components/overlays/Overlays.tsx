import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Draws toasts, menus and questions. A modal covers all else, so each holds one of these, and the newest draws. */
export function Overlays(): ReactElement | null {
  const id = useId();
  const isTopmost = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);

  if (!isTopmost) return null;
  return (
    <>
      <DialogHost />
      <ToastHost />
    </>
  );
}
