const { fork } = require('node:child_process');
const path = require('node:path');

/** The real server runs in a process of its own, away from the phone's globals. */
module.exports = async () => {
  const server = fork(path.join(__dirname, '../../server/test/serve-app-tests.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const { serverUrl, sessionsUrl } = await new Promise((resolve, reject) => {
    server.once('message', resolve).once('exit', () => reject(new Error('The test server did not start')));
  });
  globalThis.testServer = server;
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  process.env.TEST_SESSIONS_URL = sessionsUrl;
};
