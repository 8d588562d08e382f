import { once } from 'node:events';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { api } from '@creative-network/contract';
import { afterAll, beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import { Client, inputPath } from '../client.ts';
import { startServerProcess, type ServerProcess } from '../command.ts';
import { testDatabase } from '../database.ts';
import { useTemporaryPaths } from '../folders.ts';
import { freePort } from '../processes.ts';
import { registerPerson } from '../people.ts';
import { openSocket } from '../socket.ts';
import { connectedPair, startWriters, through } from './writers.ts';

const newPath = useTemporaryPaths();
const settings = { DATA_DIR: newPath(), DATABASE_URL: '' };
const patiently = { timeout: 30_000 };
let server: ServerProcess;

const filesIn = (part: string) =>
  readdir(path.join(settings.DATA_DIR, part), { recursive: true }).catch(() => []);

async function siblingWith(changes: Record<string, string>) {
  const sibling = await startServerProcess({ ...settings, ...changes });
  onTestFinished(() => sibling.stop());
  return sibling;
}

/** Sends the first half of an upload, and waits until the server is writing it. */
async function halfAnUpload(person: Client) {
  const form = new FormData();
  form.set(
    'file',
    new Blob([await readFile(inputPath('resume.pdf')), ' '.repeat(2_000_000), '%%EOF']),
    'long.pdf',
  );
  const encoded = new Response(form);
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const headers = {
    ...person.headers,
    ...Object.fromEntries(encoded.headers),
    'content-length': bytes.length,
  };
  const sending = request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => undefined);
  sending.write(bytes.subarray(0, 1_000_000));
  await expect.poll(() => filesIn('scratch'), patiently).not.toEqual([]);
  return { sending, rest: bytes.subarray(1_000_000) };
}

beforeAll(async () => {
  settings.DATABASE_URL = (await testDatabase()).location.url;
  server = await startServerProcess(settings);
});
afterAll(() => server.stop());

test('an upload that is cut off leaves nothing behind, and its retry works', async () => {
  const person = await registerPerson(server.url);
  (await halfAnUpload(person)).sending.destroy();
  await expect.poll(() => filesIn('scratch'), patiently).toEqual([]);
  expect(await filesIn('media')).toEqual([]);
  expect((await fetch((await person.upload('resume.pdf')).url)).status).toBe(200);
});

test('a failed write to the data folder is not acknowledged, and its retry works', async () => {
  const person = await registerPerson(server.url);
  await person.upload('resume.pdf');
  const media = path.join(settings.DATA_DIR, 'media');
  await rename(media, `${media}.away`);
  await writeFile(media, 'not a folder');
  await expect(person.upload('transparent.png')).rejects.toThrow('answered 503');
  await rm(media);
  await rename(`${media}.away`, media);
  expect((await fetch((await person.upload('transparent.png')).url)).status).toBe(200);
});

test.each([
  ['refuses the write', async () => ({ S3_SECRET_ACCESS_KEY: 'wrong-secret-key' })],
  ['is down', async () => ({ S3_ENDPOINT: `http://127.0.0.1:${await freePort()}` })],
])('when object storage %s, uploads get 503 and the rest works', async (_fault, changes) => {
  const sibling = await siblingWith({ ...inject('s3Settings'), ...(await changes()) });
  const person = await registerPerson(sibling.url);
  await expect(person.upload('resume.pdf')).rejects.toThrow('answered 503');
  await person.call(api.createPost, { body: { text: 'Words still work' } });
  expect(sibling.output()).not.toContain('wrong-secret-key');
});

test('with the identity provider unreachable, sign-in says so and sessions go on', async () => {
  const person = await registerPerson(server.url);
  const sibling = await siblingWith({
    OIDC_ISSUER: `http://127.0.0.1:${await freePort()}`,
    OIDC_CLIENT_ID: 'web',
  });
  const idToken = [{ alg: 'RS256' }, {}, 'signature']
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const refused = await new Client(sibling.url).attempt(api.signIn, { body: { idToken } });
  expect(refused).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  await through(sibling.url, person).call(api.createPost, { body: { text: 'Still signed in' } });
});

test('a socket that stops reading is dropped, holds nobody up, and finds every message later', async () => {
  const { author, reader, conversation } = await connectedPair(server.url);
  const [speaker, stalled] = [await openSocket(author), await openSocket(reader)];
  stalled.socket.pause();
  // 20 MB, which is more than the system's buffers and the server's limit together.
  const sent = [];
  while (sent.length < 200) sent.push((await speaker.say(conversation.id, '👨‍👩‍👧‍👦'.repeat(4000))).id);

  stalled.socket.resume();
  expect(await stalled.closed).toBe(1006);
  expect(stalled.frames.filter(({ message }) => message).length).toBeLessThan(sent.length);
  const history = await reader.all(api.listMessages, { params: { id: conversation.id } });
  expect(history.map(({ id }) => id).sort()).toEqual(sent.sort());
});

test('SIGTERM finishes the request in hand, sends sockets away and exits cleanly', async () => {
  const person = await registerPerson(server.url);
  const { sending, rest } = await halfAnUpload(person);
  const writers = await startWriters(server.url);
  const socket = await openSocket(person);
  // One that does not answer the close keeps the server listening for a moment.
  (await openSocket(person)).socket.pause();
  await writers.progress();

  const exit = server.stop('SIGTERM');
  expect(await socket.closed).toBe(1001);
  await expect(openSocket(person)).rejects.toThrow(/503|ECONN/);
  const [response] = await once(sending.end(rest), 'response');
  const upload = await json(response);
  expect([response.statusCode, await exit]).toEqual([201, 0]);

  await server.start();
  expect((await (await fetch(upload.url)).arrayBuffer()).byteLength).toBe(upload.sizeBytes);
  await writers.stopAndVerify();
});
