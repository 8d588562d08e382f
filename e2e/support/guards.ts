import AxeBuilder from '@axe-core/playwright';
import { expect, type BrowserContext, type Page } from '@playwright/test';

// Chromium logs every refusal and dropped connection by itself, and journeys cause both on purpose.
const NETWORK_NOTICE =
  /^Failed to load resource: (net::|the server responded with a status of 4)|^WebSocket connection to/;

/** Collects what must never happen in a browser: errors, and requests to any but these origins. */
export function watchForFaults(context: BrowserContext, origins: string[], faults: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOTICE.test(message.text())) {
      faults.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  function checkDestination(request: { url(): string }) {
    const url = new URL(request.url().replace(/^ws/, 'http'));
    if (url.protocol.startsWith('http') && !origins.includes(url.origin))
      faults.push(`Outside request: ${request.url()}`);
  }
  context.on('request', checkDestination);
  context.on('page', (page) => page.on('websocket', checkDestination));
}

/** What axe finds serious or critical. */
export async function accessibilityFaults(page: Page) {
  const { violations, passes } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
    );
  // A page that has drawn nothing yet would pass every rule.
  const sawContent = passes.some(({ id }) => id === 'color-contrast' || id === 'aria-roles');
  return sawContent || faults.length > 0 ? faults : ['axe found nothing to check'];
}

/** Each page is checked when its journey ends. Call it for sheets and states on the way. */
export async function expectAccessible(page: Page) {
  // Polled, because text that is still fading in has too little contrast.
  await expect
    .poll(() => accessibilityFaults(page), { message: `Accessibility of ${page.url()}`, timeout: 30_000 })
    .toEqual([]);
}
