import { useEffect } from 'react';
import { dismissDialog } from '@/shared/components';
import { rememberFocus, restoreFocus } from '@/shared/device';
import { navigationRef } from '@/shared/routes';
import { hideToastWithAction } from '@/shared/services';

/** The tabs count as one screen here, since they share the tab bar. */
function topOfStack(): string | undefined {
  return navigationRef.getRootState()?.routes.at(-1)?.key;
}

function followNavigation(): () => void {
  let [screen, top] = [navigationRef.getCurrentRoute()?.key, topOfStack()];
  return navigationRef.addListener('state', () => {
    const [nextScreen, nextTop] = [navigationRef.getCurrentRoute()?.key, topOfStack()];
    if (nextScreen !== screen) dismissDialog();
    if (nextTop !== top) restoreFocus(nextTop);
    [screen, top] = [nextScreen, nextTop];
  });
}

/** Nothing is still on offer after its screen or session has gone, and the keyboard keeps its place. */
export function ScreenChanges(): null {
  useEffect(followNavigation, []);
  useEffect(() => rememberFocus(topOfStack), []);
  useEffect(() => dismissDialog, []);
  useEffect(() => hideToastWithAction, []);
  return null;
}
