// Started by the app's tests, which cannot import the server. It lives until its parent lets go.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { prepareTestDatabase } from './database.ts';
import { startTestServer } from './server.ts';

await prepareTestDatabase();
const server = await startTestServer();

// Answers every request with the session token of a new account.
const sessions = createServer(async (_request, response) => response.end((await server.signIn()).token));
await once(sessions.listen(0, '127.0.0.1'), 'listening');

process.send({ serverUrl: server.url, sessionsUrl: `http://127.0.0.1:${sessions.address().port}` });
await once(process, 'disconnect');
sessions.close();
await server.close();
