import { WEB_ROOT } from '../routes/paths';

/** Installs the service worker, so that the app opens with no network. */
export function keepAppOnDevice(): void {
  // The development server has no worker, and a browser offers none on plain http away from localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Home's address has no last slash, so the scope has none.
  const scope = `/${WEB_ROOT}`;
  // A browser may refuse, as in a private window. The app then needs the network to open.
  navigator.serviceWorker.register(`${scope}/service-worker.js`, { scope }).catch(() => undefined);
}
