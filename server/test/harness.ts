import { afterAll, beforeAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './server.ts';

/** One real server for the tests of a file. Its fields are there once the tests start. */
export function useServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)), 120_000);
  afterAll(() => server.close());
  return server;
}
