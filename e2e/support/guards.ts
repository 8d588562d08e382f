import AxeBuilder from '@axe-core/playwright';
import { expect, type BrowserContext, type Page } from '@playwright/test';

// Chromium logs every refusal and dropped connection by itself, and journeys cause both on purpose.
const NETWORK_NOTICE =
  /^Failed to load resource: (net::|the server responded with a status of 4)|^WebSocket connection to/;

/** Collects what must never happen in a browser: errors, and requests to anyone but our server. */
export function watchForFaults(context: BrowserContext, serverUrl: string, faults: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOTICE.test(message.text())) {
      faults.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== serverUrl) faults.push(`Outside request: ${url}`);
  });
}

/** Fails on a serious or critical axe finding. Each page is checked when its journey ends; call it for screens on the way. */
export async function expectAccessible(page: Page) {
  const findings = async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
      );
  };
  // Polled, because text that is still fading in has too little contrast.
  await expect.poll(findings, { message: `Accessibility of ${page.url()}`, timeout: 30_000 }).toEqual([]);
}
