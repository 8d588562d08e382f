import { api, SOCKET_CLOSE } from '@creative-network/contract';
import pg from 'pg';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { migrations } from '../../migrations/index.ts';
import { apply, decide, timelineOf } from '../applications.ts';
import { runCommand, startServerProcess, type ServerProcess } from '../command.ts';
import { createPostgresDatabase } from '../database.ts';
import { useTemporaryPaths } from '../folders.ts';
import { postJob } from '../jobs.ts';
import { like, publish } from '../posts.ts';
import { freePorts } from '../processes.ts';
import { credentialsOf, registerPerson, signInWithPassword } from '../people.ts';
import { signInBrowser } from '../sign-in.ts';
import { openSocket } from '../socket.ts';
import { connectedPair, startWriters, through } from './writers.ts';

const newPath = useTemporaryPaths();
const patiently = { timeout: 30_000 };
let settings: Record<string, string>;
let database: pg.Client;
let first: ServerProcess;
let second: ServerProcess;

/** A load balancer with no sticky routing: each request goes to the other server. */
function balancedBrowser() {
  let requests = 0;
  return signInBrowser(first.url, (url) => url.replace(first.url, requests++ % 2 ? first.url : second.url));
}

beforeAll(async () => {
  const { location } = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  const ports = await freePorts(2);
  settings = {
    DATABASE_URL: location.url,
    PUBLIC_URL: `http://127.0.0.1:${ports[0]}`,
    ...inject('s3Settings'),
  };
  [first, second] = await Promise.all(
    ports.map((port) => startServerProcess({ ...settings, PORT: String(port), DATA_DIR: newPath() })),
  );
  database = new pg.Client(location.url);
  await database.connect();
});
afterAll(() => Promise.all([first.stop(), second.stop(), database.end()]));

test('two servers that start at once on an empty database migrate it once', async () => {
  expect((first.output() + second.output()).match(/migrated the database/g)).toHaveLength(1);
  expect((await database.query('select name from migrations')).rowCount).toBe(Object.keys(migrations).length);
});

test('sign-in works when every step lands on another server', async () => {
  const session = await signInWithPassword(
    second.url,
    { ...credentialsOf('roamer'), register: true },
    balancedBrowser(),
  );
  const person = await through(first.url, session).addProfile();
  expect((await session.call(api.getMe)).profiles).toMatchObject([{ id: person.id }]);
});

test('wrong passwords are counted across servers', async () => {
  await registerPerson(first.url, 'guessed');
  const statuses = [];
  for (let guess = 0; guess < 11; guess++) {
    const target = guess % 2 ? first.url : second.url;
    const browser = signInBrowser(first.url, (url) => url.replace(first.url, target));
    statuses.push((await browser.submit({ ...credentialsOf('guessed'), password: `guess ${guess}` })).status);
  }
  expect(statuses.at(0)).toBe(400);
  expect(statuses.at(-1)).toBe(429);
});

test.each([
  ['signing out on one server', (person) => person.call(api.signOut)],
  ["the operator's suspension", (_person, handle) => runCommand(['suspend', handle], settings)],
])('%s ends the session and its socket on the other', async (_way, revoke) => {
  const handle = `gone_${crypto.randomUUID().slice(0, 8)}`;
  const person = await registerPerson(first.url, handle);
  const elsewhere = through(second.url, person);
  const socket = await openSocket(elsewhere);
  await revoke(person, handle);
  expect(await socket.closed).toBe(SOCKET_CLOSE.unauthorized);
  expect((await elsewhere.attempt(api.getMe)).status).toBe(401);
});

test('a burst of messages, and a notification, reach a socket on the other server once and in order', async () => {
  const { author, reader, conversation } = await connectedPair(first.url);
  const [speaker, listener] = [await openSocket(author), await openSocket(through(second.url, reader))];
  const texts = Array.from({ length: 100 }, (_, index) => `Line ${index}`);
  await Promise.all(texts.map((text) => speaker.say(conversation.id, text)));
  await like(author, await publish(reader));

  await listener.next(({ notification }) => notification?.type === 'like');
  await listener.next(({ message }) => message?.text === texts.at(-1));
  expect(listener.frames.flatMap(({ message }) => message?.text ?? [])).toEqual(texts);
});

test('an upload to one server is served by the other, with ranges', async () => {
  const { url } = await (await registerPerson(first.url)).upload('clip-with-gps.mp4');
  const response = await fetch(url.replace(first.url, second.url), { headers: { range: 'bytes=4-7' } });
  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test('a Discovery cursor from one server keeps its order on the other', async () => {
  const [author, viewer] = [await registerPerson(first.url), await registerPerson(first.url)];
  const { id: mediaId } = await author.upload('transparent.png');
  const posts = [];
  while (posts.length < 9) posts.push(await publish(author, { mediaIds: [mediaId] }));
  const ours = (items) => items.map(({ id }) => id).filter((id) => posts.some((post) => post.id === id));
  await expect.poll(async () => ours(await viewer.all(api.getDiscovery)), patiently).toHaveLength(9);

  const start = await viewer.call(api.getDiscovery, { query: { limit: 3 } });
  await like(viewer, posts[0]);
  const seen = [...start.items];
  for (let cursor = start.nextCursor; cursor;) {
    const page = await through(second.url, viewer).call(api.getDiscovery, { query: { limit: 3, cursor } });
    seen.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(ours(seen)).toEqual(ours(posts).reverse());
});

test('background work is done once, whichever server is left', async () => {
  const [poster, applicant] = [await registerPerson(first.url), await registerPerson(first.url)];
  for (const [going, staying] of [
    [first, second],
    [second, first],
  ]) {
    const job = await postJob(poster);
    const application = await apply(applicant, job);
    await decide(poster, job, [application], 'shortlisted');
    await going.stop('SIGKILL');
    await database.query("update held_decisions set due_at = due_at - interval '1 minute'");
    await expect
      .poll(() => timelineOf(through(staying.url, applicant), application), patiently)
      .toEqual(['applied', 'shortlisted']);
    await going.start();
  }
  const leaders =
    "select from pg_locks join pg_database on oid = database where locktype = 'advisory' and datname = current_database()";
  expect((await database.query(leaders)).rowCount).toBe(1);
});

test('one server dies mid-chat, and the other carries on', async () => {
  const writers = await startWriters(first.url, second.url);
  const listener = await openSocket(through(second.url, writers.reader));
  await writers.progress();
  const before = writers.acknowledged.messages.length;
  await first.stop('SIGKILL');
  await writers.progress();
  await writers.stopAndVerify(second.url);

  // The listener hears every later message, or is told to fetch what it missed.
  const later = writers.acknowledged.messages.slice(before);
  const heard = Promise.all(later.map((id) => listener.next(({ message }) => message?.id === id)));
  if (!(await heard.catch(() => false))) expect(await listener.closed).toBe(SOCKET_CLOSE.resync);
});
