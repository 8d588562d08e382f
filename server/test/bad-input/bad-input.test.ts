import { readdirSync, readFileSync } from 'node:fs';
import { api, clientFrame, errorBody, paramNames, pathOf, type Endpoint } from '@creative-network/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { inputPath, type Client } from '../client.ts';
import { useServer } from '../harness.ts';
import { buildSampleNetwork, type SampleNetwork } from '../sample-network.ts';
import { signInBrowser } from '../sign-in.ts';
import { openSocket, rawSocket } from '../socket.ts';
import { exampleOf, fieldPaths, toJsonSchema } from './examples.ts';
import { ODD_CURSORS, ODD_VALUES, RAW_BODIES, RAW_URL_PARTS } from './odd-values.ts';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
/** Every odd value that a schema lets through is sent, and this many for each field of those that it refuses. */
const REFUSED_PER_FIELD = 6;
const RANDOM_PER_FIELD = 2;

const server = useServer();
const tried = { requests: 0, accepted: 0, files: 0, frames: 0 };
let draws = 0;
let network: SampleNetwork;

afterAll(() => console.info(`Bad inputs tried with seed ${SEED}:`, tried));

const draw = <Value>(values: fc.Arbitrary<Value>, numRuns: number) =>
  fc.sample(values, { seed: SEED + ++draws, numRuns });
const people = () => [network.owner, network.friend, network.stranger];
const knownIds = () => [...people(), ...Object.values(network.things)].flatMap((thing) => thing?.id ?? []);
const brief = (value: unknown) =>
  JSON.stringify(value, (_key, part) => (part?.slice && part.length > 60 ? part.slice(0, 20) : part));

/** Inputs that differ from a good one in one field each. */
function* oddInputs(schema, among = network) {
  const shape = toJsonSchema(schema);
  for (const path of fieldPaths(shape)) {
    const name = path.findLast((key) => typeof key === 'string') ?? '';
    const values = [
      ...ODD_VALUES,
      ...draw(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), RANDOM_PER_FIELD),
      ...(name === 'cursor' ? ODD_CURSORS : []),
      ...(/Ids?$|^ids$/.test(name) && name !== 'clientId' ? knownIds() : []),
    ];
    const inputs = values.map((value) => exampleOf(shape, among, { path, value }));
    const accepted = inputs.filter((input) => schema.safeParse(input).success);
    yield* accepted;
    yield* draw(
      fc.constantFrom(...inputs.filter((input) => !accepted.includes(input)), null),
      REFUSED_PER_FIELD,
    );
  }
}

function goodInput(endpoint: Endpoint) {
  const example = (schema) => schema && exampleOf(toJsonSchema(schema), network);
  return { query: example(endpoint.query), body: example(endpoint.body) };
}

function paramsWith(endpoint: Endpoint, id: string) {
  return Object.fromEntries(
    paramNames(endpoint).map((name, index) => [name, index ? network.friend.id : id]),
  );
}

/** Sends bad input to one endpoint, and collects the answers that are server errors or not in the error format. */
async function faultsOf(endpoint: Endpoint) {
  const faults: string[] = [];
  function judge(sent: unknown, status: number, answer: unknown) {
    tried.requests += 1;
    if (status < 300) tried.accepted += 1;
    const isClear = status < 400 || status === 431 || errorBody.safeParse(answer).success;
    if (status >= 500 || !isClear) faults.push(`${status} for ${brief(sent)}`);
    return status;
  }
  async function send(caller: Client, args) {
    const { status, body } = await caller.attempt(endpoint, args);
    return judge(args, status, body);
  }
  async function sendRaw(address: string, headers = {}, body?: string) {
    const init = { method: endpoint.method, headers: { ...network.owner.headers, ...headers }, body };
    const response = await fetch(server.url + address, init);
    judge([address, headers, body], response.status, await response.json().catch(() => undefined));
  }

  // Every caller with the id of every kind of thing. The best answer shows where a request gets furthest.
  let best = { status: Infinity, caller: network.owner, params: {} };
  for (const caller of people()) {
    for (const id of paramNames(endpoint).length > 0 ? knownIds() : ['']) {
      const params = paramsWith(endpoint, id);
      const status = await send(caller, { params, ...goodInput(endpoint) });
      const rank = status === 404 ? 499 : status;
      if (rank < best.status) best = { status: rank, caller, params };
    }
  }

  for (const part of ['query', 'body'].filter((name) => endpoint[name])) {
    const good = goodInput(endpoint);
    for (const input of oddInputs(endpoint[part])) {
      const args = { ...good, params: best.params, [part]: input };
      // What can be done only once, such as applying, gets further from someone new.
      if ((await send(best.caller, args)) === 409)
        await send(await (endpoint.access ? server.signIn() : server.person()), args);
    }
  }

  const address = pathOf(endpoint, best.params);
  for (const part of RAW_URL_PARTS) {
    if (endpoint.query) await sendRaw(`${address}?q=${part}&cursor=${part}&limit=1&limit=2`);
    if (address !== endpoint.path) await sendRaw(endpoint.path.replace(/:\w+/g, part));
  }
  for (const type of endpoint.body || endpoint.upload
    ? ['application/json', 'multipart/form-data; boundary=a']
    : []) {
    for (const body of RAW_BODIES) await sendRaw(address, { 'content-type': type }, body);
  }
  await sendRaw(address, { 'x-profile-id': "'ÿ" });
  await sendRaw(address, { authorization: 'Bearer ÿ' });
  return { faults, reachedStatus: best.status };
}

let topic: string;

test.each(Object.entries<Endpoint>(api))(
  '%s never answers bad input with a server error',
  async (_name, endpoint) => {
    if (topic !== endpoint.topic) network = await buildSampleNetwork(server.person);
    const { faults, reachedStatus } = await faultsOf(endpoint);
    // After a write that went through, things are no longer as the next endpoint needs them.
    topic = endpoint.method !== 'GET' && !endpoint.creates && reachedStatus < 300 ? '' : endpoint.topic;
    expect(faults).toEqual([]);
  },
);

test('no frame causes a server error, before or after signing in', async () => {
  network = await buildSampleNetwork(server.person);
  // A frame's profileId names its sender, where a request's names someone else.
  const typed = clientFrame.options.flatMap((schema) => [
    ...oddInputs(schema, { ...network, stranger: network.owner }),
  ]);
  const frames = [...RAW_BODIES, ...typed.map((frame) => JSON.stringify(frame) ?? '')];
  const faults = [];
  let signedIn = await openSocket(network.owner);

  async function check(connection, frame: string) {
    tried.frames += 1;
    connection.socket.send(frame);
    connection.send({ type: 'ping' });
    const isOpen = await connection.next('pong').catch(() => false);
    if (connection.frames.splice(0).some(({ code }) => code === 'internal')) faults.push(brief(frame));
    return isOpen;
  }

  for (const frame of frames) if (!(await check(signedIn, frame))) signedIn = await openSocket(network.owner);
  for (const frame of draw(fc.constantFrom(...frames), 60)) await check(await rawSocket(server.url), frame);
  expect(faults).toEqual([]);
  expect(await signedIn.say(network.things.conversation.id, 'Still here')).toMatchObject({
    type: 'message.ack',
  });
});

test.each(readdirSync(inputPath('')))(
  '%s, cut short or with bytes changed, is stored or refused',
  async (name) => {
    const uploader = await server.person();
    const original = readFileSync(inputPath(name));
    const damage = fc.record({
      length: fc.oneof(fc.constant(original.length), fc.nat(original.length)),
      changes: fc.array(fc.tuple(fc.nat(Math.min(original.length, 1500)), fc.nat(255)), {
        minLength: 1,
        maxLength: 8,
      }),
    });
    for (const { length, changes } of draw(fc.noBias(damage), 6)) {
      const bytes = Buffer.from(original.subarray(0, length));
      for (const [offset, byte] of changes) bytes[offset] = byte;
      const body = new FormData();
      body.set(
        'file',
        new Blob([bytes]),
        draw(fc.constantFrom('a%00b', '%ed%a0%80', '../a', 'é'.repeat(3000)), 1)[0],
      );
      tried.files += 1;
      expect(
        (await uploader.attempt(api.uploadMedia, { body })).status,
        brief({ length, changes }),
      ).toBeLessThan(500);
    }
  },
);

test('file links and the sign-in pages never answer bad input with a server error', async () => {
  const { url } = await (await server.person()).upload('transparent.png');
  const browser = signInBrowser(server.url);
  const { formUrl, exchange } = await browser.begin();
  const faults = [];
  for (const value of ODD_VALUES.filter((each) => typeof each === 'string' && each.length < 1000)) {
    const query = (name: string) => new URLSearchParams({ [name]: value });
    const attempts = {
      width: () => fetch(`${url}?${query('w')}`),
      signature: () => fetch(`${url}?${query('signature')}&${query('expires')}`),
      code: () => exchange(value),
      email: () => browser.visit(formUrl, { email: value, password: value }),
      state: async () => (await signInBrowser(server.url).begin({ state: value, nonce: value })).response,
      client: async () => (await signInBrowser(server.url).begin({ client_id: value })).response,
      redirect: async () => (await signInBrowser(server.url).begin({ redirect_uri: value })).response,
    };
    for (const [place, attempt] of Object.entries(attempts)) {
      const response = await attempt();
      await response.arrayBuffer();
      tried.requests += 1;
      const isServerError =
        response.status >= 500 || response.headers.get('location')?.includes('server_error');
      if (isServerError) faults.push(`${place}: ${brief(value)}`);
    }
  }
  expect(faults).toEqual([]);
});
