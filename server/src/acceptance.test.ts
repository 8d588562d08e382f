import { randomUUID } from 'node:crypto';
import { api } from '@creative-network/contract';
import { expect, test } from 'vitest';
import { apply } from '../test/applications.ts';
import { makeGroup } from '../test/groups.ts';
import { useServer } from '../test/harness.ts';
import { postJob } from '../test/jobs.ts';
import { connect } from '../test/network.ts';
import { credentialsOf, signInWithPassword } from '../test/people.ts';
import { publish } from '../test/posts.ts';
import { openSocket } from '../test/socket.ts';

// Checks 6, 7 and 8 are beside the profile and post tests.
const server = useServer();
const two = async () => [await server.person(), await server.person()];
const at = ({ id }) => ({ params: { id } });

test('acceptance checks 1 and 2: a new handle starts with an empty feed, and is then taken', async () => {
  const newcomer = await signInWithPassword(server.url, { ...credentialsOf('mira'), register: true });
  const mira = await newcomer.addProfile({ handle: 'mira_lens' });
  expect(await mira.call(api.getFeed)).toEqual({ items: [], nextCursor: null });
  expect(await mira.call(api.getProfile, at(mira))).toMatchObject({ handle: 'mira_lens' });

  const second = await (
    await server.signIn()
  ).attempt(api.createProfile, { body: { handle: ' @Mira_Lens', displayName: 'Mira' } });
  expect(second).toMatchObject({ status: 409, body: { fields: { handle: 'Handle taken' } } });
});

test("acceptance check 3: a business profile's job shows the business name", async () => {
  const [owner, reader] = await two();
  const job = await postJob(await owner.studio({ displayName: 'Northlight Studio' }));
  expect((await reader.call(api.getJob, at(job))).poster).toMatchObject({
    kind: 'business',
    displayName: 'Northlight Studio',
  });
});

test('acceptance checks 4 and 5: a chat opens only once the two are connected', async () => {
  const [a, b] = await two();
  const openChat = () => a.attempt(api.openConversation, { body: { profileId: b.id } });
  expect((await openChat()).status).toBe(403);
  await connect(a, b);
  expect((await openChat()).body).toMatchObject({ profile: { id: b.id }, canSend: true });
});

test('acceptance check 9: a budget of 400–900 finds only the job that overlaps it', async () => {
  const [poster, reader] = await two();
  const overlapping = await postJob(poster, { budgetMin: 100, budgetMax: 500 });
  await postJob(poster, { budgetMin: 1_000, budgetMax: 2_000 });
  expect(await reader.all(api.listJobs, { query: { budgetMin: 400, budgetMax: 900 } })).toMatchObject([
    { id: overlapping.id },
  ]);
});

test('acceptance check 10: applying again creates no second application', async () => {
  const [poster, applicant] = await two();
  const job = await postJob(poster);
  const { id } = await apply(applicant, job);
  expect(await applicant.attempt(api.applyToJob, { ...at(job), body: {} })).toMatchObject({
    status: 409,
    body: { code: 'already_applied' },
  });
  expect((await applicant.call(api.getJob, at(job))).myApplication).toMatchObject({ id });
  expect(await poster.all(api.listApplicants, at(job))).toHaveLength(1);
});

test('acceptance check 11: a message retried after a reconnect is delivered once', async () => {
  const [a, b] = await two();
  await connect(a, b);
  const chat = await a.call(api.openConversation, { body: { profileId: b.id } });
  const [dropping, recipient, clientId] = [await openSocket(a), await openSocket(b), randomUUID()];
  dropping.send({ type: 'message.send', clientId, conversationId: chat.id, text: 'Once' });
  await recipient.next('message.new');
  dropping.socket.terminate();

  const reconnected = await openSocket(a);
  expect(await reconnected.say(chat.id, 'Once', { clientId })).toMatchObject({ type: 'message.ack' });
  await reconnected.say(chat.id, 'Next');
  expect((await recipient.next('message.new')).message.text).toBe('Next');
});

test('acceptance check 12: a private group is found, but neither joined nor read', async () => {
  const [admin, outsider] = await two();
  const group = await makeGroup(admin, { name: 'Darkroom Circle', privacy: 'private' });
  await publish(admin, { groupId: group.id });
  expect(await outsider.all(api.listGroups, { query: { q: 'darkroom' } })).toMatchObject([{ id: group.id }]);
  expect((await outsider.attempt(api.joinGroup, at(group))).status).toBe(403);
  expect((await outsider.attempt(api.listGroupPosts, at(group))).status).toBe(404);
});
