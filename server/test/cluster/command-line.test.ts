import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { api, SOCKET_CLOSE } from '@creative-network/contract';
import pg from 'pg';
import { afterAll, beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import { OPERATIONS } from '../../src/commands/operations.ts';
import { SETTING_DESCRIPTIONS } from '../../src/config.ts';
import { runCommand, startServerProcess, type ServerProcess } from '../command.ts';
import { createPostgresDatabase, testDatabase } from '../database.ts';
import { useTemporaryPaths } from '../folders.ts';
import { publish } from '../posts.ts';
import { freePort } from '../processes.ts';
import { AWKWARD_TEXT, buildSampleNetwork, type SampleNetwork } from '../sample-network.ts';
import { credentialsOf, registerPerson, signInWithPassword } from '../people.ts';
import { openSocket } from '../socket.ts';
import { through } from './writers.ts';

const newPath = useTemporaryPaths();
const embedded = { DATA_DIR: newPath() };
let server: ServerProcess;
let network: SampleNetwork;

/** Prints each place that the process connects to. */
const REPORT_CONNECTIONS = `--import=data:text/javascript,${encodeURIComponent(`
  import net from 'node:net';
  const { connect } = net.Socket.prototype;
  net.Socket.prototype.connect = function (...given) {
    const [first, second] = given.flat();
    console.log('connects to ' + (first.host ?? second) + ':' + (first.port ?? first));
    return connect.apply(this, given);
  };`)}`;

async function succeed(args: string[], settings = embedded) {
  const { code, stdout, stderr } = await runCommand(args, settings);
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  return stdout;
}

async function expectOneLine(args: string[], settings: Record<string, string>, cause: string) {
  const { code, stdout, stderr } = await runCommand(args, { PORT: '0', DATA_DIR: newPath(), ...settings });
  expect({ code, stdout, lines: stderr.trim().split('\n') }).toEqual({
    code: 1,
    stdout: '',
    lines: [expect.stringContaining(cause)],
  });
}

beforeAll(async () => {
  server = await startServerProcess(embedded);
  network = await buildSampleNetwork(() => registerPerson(server.url));
});
afterAll(() => server.stop());

test('--help names every command and setting', async () => {
  const help = await succeed(['--help']);
  const settings = SETTING_DESCRIPTIONS.map(({ name }) => name);
  for (const name of ['serve', 'demo', 'restore', ...Object.keys(OPERATIONS), ...settings])
    expect(help).toContain(`  ${name} `);
  expect(help).not.toContain('undefined');
  expect((await runCommand(['bakcup'])).stderr).toContain('Did you mean backup?');
});

test('what stops start-up is named in one line', async () => {
  await expectOneLine([], { PORT: 'eighty' }, 'PORT must be a number');
  await expectOneLine([], { PORT: server.port }, `Port ${server.port} is in use`);
  await expectOneLine([], embedded, 'in use by another process');
  await expectOneLine(
    [],
    { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/network` },
    'Cannot connect to the database',
  );
  await expectOneLine(['backup', newPath()], {}, 'There is no database in');

  const file = newPath();
  await writeFile(file, '');
  await expectOneLine([], { DATA_DIR: file }, file);

  const { location } = await testDatabase();
  const client = new pg.Client(location.url);
  await client.connect();
  await client.query("insert into migrations (name) values ('9999-future')").finally(() => client.end());
  await expectOneLine([], { DATABASE_URL: location.url }, 'newer release');
});

test("the operator's commands work through the running server, and only with its key", async () => {
  expect(await succeed(['reports'])).toMatch(/^post \S+ by @/);
  await expectOneLine(['suspend', 'nobody'], embedded, 'No account has');

  const socket = await openSocket(await registerPerson(server.url, 'forgetful'));
  const { email } = credentialsOf('forgetful');
  const password = (await succeed(['reset-password', email])).trim().split(' ').at(-1);
  expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized);
  await signInWithPassword(server.url, { email, password });
  expect(server.output()).not.toContain(password);

  const { port } = JSON.parse(await readFile(path.join(embedded.DATA_DIR, 'operator.json'), 'utf8'));
  expect((await fetch(`http://127.0.0.1:${port}/reports`, { method: 'POST' })).status).toBe(403);
});

test('a backup of the running embedded server moves it to PostgreSQL and object storage', async () => {
  const backup = newPath();
  expect(await succeed(['backup', backup])).toMatch(/Saved posts: 2\n.*Backed up \d+ rows/s);
  const { location } = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  const scaled = { DATA_DIR: newPath(), DATABASE_URL: location.url, ...inject('s3Settings') };
  await succeed(['restore', backup], scaled);
  expect((await runCommand(['restore', backup], scaled)).stderr).toContain('never overwrites');

  const moved = await startServerProcess({ ...scaled, NODE_OPTIONS: REPORT_CONNECTIONS });
  onTestFinished(() => moved.stop());
  const owner = through(moved.url, network.owner);
  const post = await owner.call(api.getPost, { params: { id: network.things.post.id } });
  expect(post).toMatchObject({ text: AWKWARD_TEXT, likeCount: 1 });
  expect((await fetch(post.media[0].url)).status).toBe(200);

  // Through sign-in, uploads and links in people's words, it contacts only what its settings name.
  const link = `http://portfolio.localhost:${server.port}/`;
  await buildSampleNetwork(() => registerPerson(moved.url));
  await owner.call(api.updateProfile, { params: { id: owner.id }, body: { links: [link] } });
  await publish(owner, { text: link });
  const configured = [scaled.DATABASE_URL, scaled.S3_ENDPOINT].map(
    (url) => `connects to ${new URL(url).host}`,
  );
  expect(new Set(moved.output().match(/connects to \S+/g))).toEqual(new Set(configured));
});

test('with the server stopped, commands open the database themselves', async () => {
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await succeed(['remove', network.things.post.id])).toBe('Removed the post\n');
});
