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
      // A WebSocket asks for a tunnel. Other requests are passed on as they are.
      if (method === 'CONNECT') browser.write('HTTP/1.1 200 OK\r\n\r\n');
      else server.write(first);
      browser.on('close', () => server.destroy());
      browser.pipe(server).pipe(browser);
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
