import { randomUUID } from 'node:crypto';
import { api } from '@creative-network/contract';
import { apply } from './applications.ts';
import { makeGroup } from './groups.ts';
import { postJob, postProject } from './jobs.ts';
import { block, connect, report } from './network.ts';
import { commentOn, like, publish, share } from './posts.ts';
import type { TestServer } from './server.ts';
import { openSocket } from './socket.ts';

export const READERS = [
  'owner',
  'sibling',
  'connection',
  'stranger',
  'member',
  'invited',
  'removed',
  'blocked',
  'blockedSibling',
  'deleting',
] as const;

/**
 * One person, the owner, who has made one of everything, and people in every relation to them.
 * Each thing of the owner's holds a word of its own that starts with `zz`.
 */
export async function buildWorld(server: TestServer) {
  const person = (displayName: string) => server.person({ displayName, disciplines: ['film'] });
  const owner = await person('zzprofile');
  const [connection, stranger, member, invited, removed, blocked, deleting, employer, bystander] =
    await Promise.all(
      [
        'Connection',
        'Stranger',
        'Member',
        'Invited',
        'Removed',
        'Blocked',
        'Deleting',
        'Employer',
        'Bystander',
      ].map(person),
    );
  const [sibling, blockedSibling] = [await owner.studio(), await blocked.studio()];
  const readers = {
    owner,
    sibling,
    connection,
    stranger,
    member,
    invited,
    removed,
    blocked,
    blockedSibling,
    deleting,
  };
  const everyone = Object.values(readers);
  const picture = async () => (await owner.upload()).id;

  await owner.call(api.updateProfile, { params: { id: owner.id }, body: { avatarMediaId: await picture() } });
  const portfolio = await owner.call(api.addPortfolioProject, {
    body: { title: 'zzportfolio', mediaIds: [await picture()] },
  });
  await owner.call(api.addGalleryItem, { body: { mediaId: await picture(), caption: 'zzportfolio' } });
  await owner.call(api.addExperience, {
    body: { role: 'zzportfolio', organization: 'A', startDate: '2020-01-01' },
  });
  await owner.call(api.addEducation, { body: { institution: 'zzportfolio', startYear: 2015 } });
  await owner.call(api.addSkill, { body: { name: 'zzportfolio' } });
  for (const other of [connection, blocked]) await connect(owner, other);

  // Everyone starts inside the private group, so that their likes, saves and notifications outlive their access.
  const group = await makeGroup(owner, { name: 'Circle', privacy: 'private' }, everyone.slice(1));
  const post = await publish(owner, { text: 'zzpost', mediaIds: [await picture()] });
  const privatePost = await publish(owner, {
    text: 'zzprivate',
    groupId: group.id,
    mediaIds: [await picture()],
  });
  await commentOn(owner, privatePost, 'zzprivate');
  const bystanderPost = await publish(bystander);
  await like(owner, bystanderPost);
  await commentOn(owner, bystanderPost, 'zzcomment');
  const bystanderShare = await share(bystander, post);
  await commentOn(bystander, post);

  const project = await postProject(
    owner,
    [{ title: 'zzjob', referenceMediaIds: [await picture()], budgetMin: 5, currency: 'EUR' }],
    {
      title: 'zzjob',
      coverMediaId: await picture(),
    },
  );
  const [job] = project.roles;
  const draft = await postJob(owner, {
    title: 'zzdraft',
    status: 'draft',
    referenceMediaIds: [await picture()],
  });
  await owner.call(api.createSavedSearch, { body: { filter: { q: 'zzownonly' } } });

  // The owner on both sides of hiring: the connection applies to the owner, and the owner to the employer.
  const received = await apply(connection, job, {
    coverNote: 'Received note',
    documentMediaId: (await connection.upload('resume.pdf')).id,
  });
  await owner.call(api.setPrivateNote, { params: { id: received.id }, body: { text: 'zzownonly' } });
  await owner.call(api.writeOnTimeline, { params: { id: received.id }, body: { text: 'zztimeline' } });
  const employerJob = await postJob(employer);
  const upload = await owner.upload('resume.pdf');
  const sent = await apply(owner, employerJob, { coverNote: 'zzownonly', documentMediaId: upload.id });
  await report(owner, 'job', (await postJob(employer)).id);

  for (const reader of everyone) {
    await reader.call(api.saveJob, { params: { id: job.id } });
    for (const { id } of [post, privatePost]) {
      await like(reader, { id });
      await reader.call(api.savePost, { params: { id } });
    }
    await commentOn(owner, await publish(reader), 'Nice');
    await owner.call(api.recordProfileView, { params: { id: reader.id } });
  }
  for (const { id } of [stranger, blocked])
    await owner.call(api.inviteToApply, { params: { id: job.id }, body: { profileId: id } });

  const direct = await owner.call(api.openConversation, { body: { profileId: connection.id } });
  const [ownerSocket, connectionSocket] = [await openSocket(owner), await openSocket(connection)];
  await connectionSocket.say(direct.id, 'Their own words');
  await ownerSocket.say(direct.id, 'zzdirect', { mediaId: await picture() });
  await ownerSocket.say(group.conversationId, 'zzprivate');
  for (const { socket } of [ownerSocket, connectionSocket]) socket.close();
  await owner.call(api.registerDevice, { body: { token: randomUUID(), platform: 'ios' } });
  await makeGroup(owner, { name: 'Nobody else came', coverMediaId: await picture() });

  const params = { id: group.id };
  for (const leaver of [sibling, connection, stranger, invited])
    await leaver.call(api.leaveGroup, { params });
  await owner.call(api.inviteToGroup, { params, body: { profileId: invited.id } });
  await owner.call(api.removeGroupMember, { params: { ...params, profileId: removed.id } });
  await block(owner, blocked);
  await deleting.call(api.deleteAccount);

  return {
    readers,
    bystander,
    employer,
    portfolio,
    group,
    post,
    privatePost,
    bystanderPost,
    bystanderShare,
    project,
    job,
    draft,
    received,
    sent,
    employerJob,
    upload,
    direct,
  };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
