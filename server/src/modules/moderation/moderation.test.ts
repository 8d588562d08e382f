import { api } from '@creative-network/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/harness.ts';
import { jobBody, postProject } from '../../../test/jobs.ts';
import { report } from '../../../test/network.ts';
import { publish } from '../../../test/posts.ts';
import { buildSampleNetwork } from '../../../test/sample-network.ts';
import { credentialsOf, registerPerson, signInWithPassword } from '../../../test/people.ts';
import { runOperation } from '../../commands/operations.ts';

const server = useServer();

async function operate(command: string, argument = '') {
  const lines = [];
  await runOperation(server.ctx, command, argument, (line) => lines.push(line));
  return lines.join('\n');
}

test('reports are listed as plain text until they are dismissed or their target is removed', async () => {
  const [author, reporter] = [await server.person({ handle: 'loud' }), await server.person()];
  const [first, second] = [await publish(author, { text: 'Buy\u001b[2J\nnow' }), await publish(author)];
  await report(reporter, 'post', first.id);
  await report(reporter, 'post', second.id);
  expect(await operate('reports')).toContain(`post ${first.id} by @loud\n  "Buy [2J now"\n  spam`);

  await operate('remove', first.id);
  expect(await operate('dismiss', second.id)).toBe('Closed 1 report');
  expect(await operate('reports')).toBe('No open reports');
  expect((await author.all(api.getFeed)).map(({ id }) => id)).toEqual([second.id]);
});

test("every kind of content can be removed, a suspended author's too", async () => {
  const { owner, friend, things } = await buildSampleNetwork(server.person);
  const body = { handle: 'spammer', bio: 'Spam', avatarMediaId: things.picture.id };
  await owner.call(api.updateProfile, { params: { id: owner.id }, body });
  const commenter = await friend.call(api.getProfile, { params: { id: friend.id } });
  await operate('remove', things.comment.id);
  expect(await friend.call(api.getPost, { params: { id: things.post.id } })).toMatchObject({
    commentCount: 0,
  });

  await operate('suspend', 'spammer');
  const reads = {
    post: api.getPost,
    job: api.getJob,
    project: api.getProject,
    group: api.getGroup,
    portfolio: api.getPortfolioProject,
  };
  for (const kind of [...Object.keys(reads), 'gallery']) await operate('remove', things[kind].id);
  await operate('remove', owner.id);
  await operate('unsuspend', 'spammer');

  for (const [kind, read] of Object.entries(reads)) {
    expect((await friend.attempt(read, { params: { id: things[kind].id } })).status, kind).toBe(404);
  }
  expect(await friend.call(api.getProfile, { params: { id: owner.id } })).toMatchObject({
    bio: null,
    avatarUrl: null,
  });
  expect(await friend.all(api.listMyApplications)).toMatchObject([{ job: null }]);
  await server.runTask('sweep-uploads');
  expect((await fetch(things.picture.url)).status).toBe(404);
  await expect(operate('remove', commenter.handle)).rejects.toThrow('is not an id');
  await expect(operate('remove', things.job.id)).rejects.toThrow('Nothing that can be removed');
});

test('a project whose only role was removed can be given another', async () => {
  const poster = await server.person();
  const { id, roles } = await postProject(poster);
  await operate('remove', roles[0].id);
  const role = await poster.call(api.addRole, { params: { id }, body: jobBody() });
  expect((await poster.call(api.getProject, { params: { id } })).roles).toMatchObject([{ id: role.id }]);
});

test('a suspended account is signed out, hidden and kept out until the suspension is undone', async () => {
  const [person, other] = [await registerPerson(server.url, 'mira'), await server.person()];
  const seePerson = async () => (await other.attempt(api.getProfile, { params: { id: person.id } })).status;

  await operate('suspend', ' @Mira');
  expect((await person.attempt(api.getMe)).status).toBe(401);
  expect(await seePerson()).toBe(404);
  await expect(signInWithPassword(server.url, credentialsOf('mira'))).rejects.toThrow('suspended');

  await operate('unsuspend', 'MIRA@example.test');
  expect(await seePerson()).toBe(200);
  await signInWithPassword(server.url, credentialsOf('mira'));
  await expect(operate('suspend', 'nobody')).rejects.toThrow('No account has');
});
