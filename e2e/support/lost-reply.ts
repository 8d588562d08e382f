import type { Page } from '@playwright/test';

/** The server handles the next request to this path, but its reply never arrives. */
export function loseNextReply(page: Page, path: string) {
  return page.route(
    (url) => url.pathname === path,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
