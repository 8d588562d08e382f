// Keeps the app's own files in the browser, and nothing else: API calls and pictures pass it by.
//
// The page comes from the server whenever the server answers, so a reload always gets the newest version. A new worker
// waits until every tab has closed, so an open tab keeps the files of its own version after the server has lost them.
import { enable as enableNavigationPreload } from 'workbox-navigation-preload';
import { addRoute, precache, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

/** Written in by `scripts/finish-web.ts`. */
declare const APP_FILES: PrecacheEntry[];

const PATIENCE_SECONDS = 4;

/** A proxy answers 502 or 503 for a server that is down. */
async function refuseServerError({ response }: { response: Response }): Promise<Response> {
  if (response.status >= 500) throw new Error(`The server answered ${response.status}`);
  return response;
}

precache(APP_FILES);
enableNavigationPreload();
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: PATIENCE_SECONDS,
      plugins: [
        { fetchDidSucceed: refuseServerError },
        new PrecacheFallbackPlugin({ fallbackURL: 'index.html' }),
      ],
    }),
    // The worker's scope is a prefix, which the API's /applications also has.
    { allowlist: [/^\/app\b/] },
  ),
);
addRoute();
