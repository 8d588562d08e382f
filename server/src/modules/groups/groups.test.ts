import { api } from '@creative-network/contract';
import { expect, test } from 'vitest';
import { makeGroup } from '../../../test/groups.ts';
import { useServer } from '../../../test/harness.ts';

const server = useServer();
const people = (count) => Promise.all(Array.from({ length: count }, () => server.person()));

test('the founder is its admin, and anyone can find and join a public group', async () => {
  const [founder, joiner] = await people(2);
  const group = await makeGroup(founder, { name: 'São Paulo Muralists', tags: ['Visual Art'] });
  expect(group).toMatchObject({
    tags: ['visual_art'],
    memberCount: 1,
    membership: { role: 'admin', status: 'active' },
  });

  const params = { id: group.id };
  expect(await joiner.all(api.listGroups, { query: { q: 'sao mural' } })).toMatchObject([
    { id: group.id, membership: null },
  ]);
  await Promise.all([joiner.call(api.joinGroup, { params }), joiner.call(api.joinGroup, { params })]);
  expect(await joiner.all(api.listGroups, { query: { show: 'joined' } })).toMatchObject([
    { memberCount: 2, membership: { role: 'member' } },
  ]);
  const members = await joiner.all(api.listGroupMembers, { params, query: { limit: 1 } });
  expect(members.map(({ profileId }) => profileId)).toEqual([founder.id, joiner.id]);
});

test('an invitation to a private group grants no reading, and can be declined or accepted', async () => {
  const [founder, member, guest] = await people(3);
  const params = { id: (await makeGroup(founder, { privacy: 'private' }, [member])).id };
  const invite = () => member.call(api.inviteToGroup, { params, body: { profileId: guest.id } });

  expect((await guest.attempt(api.joinGroup, { params })).status).toBe(403);
  expect((await guest.attempt(api.inviteToGroup, { params, body: { profileId: guest.id } })).status).toBe(
    403,
  );
  await invite();
  expect(await guest.all(api.listNotifications)).toMatchObject([
    { type: 'group_invite', actorId: member.id, subject: 'Analog Photography' },
  ]);
  expect(await guest.call(api.getGroup, { params })).toMatchObject({
    createdById: null,
    conversationId: null,
    memberCount: 2,
  });
  expect((await guest.attempt(api.listGroupMembers, { params })).status).toBe(404);

  await guest.call(api.leaveGroup, { params });
  expect(await guest.all(api.listNotifications)).toEqual([]);
  expect((await guest.attempt(api.joinGroup, { params })).status).toBe(403);
  await invite();
  expect(await guest.call(api.joinGroup, { params })).toMatchObject({
    memberCount: 3,
    conversationId: expect.any(String),
  });
});

test('only an admin removes a member, or brings one back', async () => {
  const [admin, member, removed] = await people(3);
  const { id } = await makeGroup(admin, {}, [member, removed]);
  const removal = { params: { id, profileId: removed.id } };
  const invitation = { params: { id }, body: { profileId: removed.id } };

  expect((await member.attempt(api.removeGroupMember, removal)).status).toBe(403);
  await admin.call(api.removeGroupMember, removal);
  await removed.call(api.leaveGroup, { params: { id } });
  expect((await removed.attempt(api.joinGroup, { params: { id } })).status).toBe(403);
  expect((await member.attempt(api.inviteToGroup, invitation)).status).toBe(403);
  await admin.call(api.inviteToGroup, invitation);
  expect(await removed.call(api.joinGroup, { params: { id } })).toMatchObject({
    membership: { status: 'active' },
  });
});

test('the longest-standing member takes over when the last admin leaves or deletes their account', async () => {
  const [founder, second, third, fourth] = await people(4);
  const params = { id: (await makeGroup(founder, {}, [second, third, fourth])).id };
  const roles = async () =>
    (await fourth.all(api.listGroupMembers, { params })).map(({ profileId, role }) => [profileId, role]);

  await founder.call(api.leaveGroup, { params });
  expect(await roles()).toEqual([
    [second.id, 'admin'],
    [third.id, 'member'],
    [fourth.id, 'member'],
  ]);
  await second.call(api.deleteAccount);
  expect(await roles()).toEqual([
    [third.id, 'admin'],
    [fourth.id, 'member'],
  ]);
  expect((await fourth.call(api.getGroup, { params })).memberCount).toBe(2);
});
