import type { ReactElement } from 'react';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';
import { useIsTopmost } from './useIsTopmost';

/** Draws toasts, menus and questions. A modal covers all else, so each holds one of these, and the newest draws. */
export function Overlays(): ReactElement | null {
  if (!useIsTopmost('overlays')) return null;
  return (
    <>
      <DialogHost />
      <ToastHost />
    </>
  );
}
