import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** A browser proxy to our server whose TCP connections can be cut, as when a phone loses its signal. */
export async function layCable(serverUrl: string) {
  const { host, hostname, port } = new URL(serverUrl);
  const open = new Set<Socket>();
  let isCut = false;

  const proxy = createServer((browser) => {
    if (isCut) return void browser.destroy();
    open.add(browser);
    browser.on('close', () => open.delete(browser)).on('error', () => browser.destroy());
    browser.once('data', (first) => {
      const [method, target] = first.toString('latin1').split(' ');
      if (!target.includes(host)) return void browser.destroy();
      const server = connect(Number(port), hostname).on('error', () => browser.destroy());
      browser.on('close', () => server.destroy());
      server.pipe(browser);
      // A WebSocket asks for a tunnel. Other requests name the server in their first line, which it does not expect.
      if (method === 'CONNECT') {
        browser.write('HTTP/1.1 200 OK\r\n\r\n');
        return void browser.pipe(server);
      }
      const forward = (chunk: Buffer) =>
        server.write(chunk.toString('latin1').replace(/^([A-Z]+ )http:\/\/[^/]+/, '$1'), 'latin1');
      forward(first);
      browser.on('data', forward);
    });
  }).listen(0, '127.0.0.1');
  await once(proxy.unref(), 'listening');

  return {
    /** Options for `open`. */
    options: { proxy: { server: `http://127.0.0.1:${proxy.address().port}` } },
    cut() {
      isCut = true;
      for (const socket of open) socket.destroy();
    },
    mend() {
      isCut = false;
    },
  };
}
