import { api } from '@creative-network/contract';
import { apply, decide } from './applications.ts';
import type { Client } from './client.ts';
import { makeGroup } from './groups.ts';
import { postJob, postProject } from './jobs.ts';
import { connect, report, request } from './network.ts';
import { commentOn, like, publish } from './posts.ts';
import { openSocket } from './socket.ts';

export const AWKWARD_TEXT = 'São Paulo 👩🏽‍🎨 "quoted" \\ back\nslash \u2028 استوديو';

/** Three people with one of nearly everything, made through the API. `owner` owns most of it. */
export async function buildSampleNetwork(newPerson: () => Promise<Client>) {
  const [owner, friend, stranger] = [await newPerson(), await newPerson(), await newPerson()];
  const [picture, document] = [await owner.upload('transparent.png'), await friend.upload('resume.pdf')];
  await connect(owner, friend);
  const connection = await request(stranger, owner);
  await friend.call(api.recordProfileView, { params: { id: owner.id } });

  const [portfolio, gallery, experience, education, skill] = [
    await owner.call(api.addPortfolioProject, { body: { title: 'Blue hour', mediaIds: [picture.id] } }),
    await owner.call(api.addGalleryItem, { body: { mediaId: picture.id } }),
    await owner.call(api.addExperience, {
      body: { role: 'Painter', organization: 'Atelier', startDate: '2020-02-29' },
    }),
    await owner.call(api.addEducation, { body: { institution: 'Art school', startYear: 2015 } }),
    await owner.call(api.addSkill, { body: { name: 'Gouache' } }),
  ];

  const post = await publish(owner, { text: AWKWARD_TEXT, mediaIds: [picture.id] });
  await like(friend, post);
  await friend.call(api.savePost, { params: { id: post.id } });
  const comment = await commentOn(friend, post);
  await report(stranger, 'post', (await publish(friend)).id);

  const job = await postJob(owner, { budgetMin: 12.345, currency: 'KWD', budgetPeriod: 'hourly' });
  const draft = await postJob(owner, { status: 'draft' });
  const project = await postProject(owner);
  const application = await apply(friend, job, { coverNote: AWKWARD_TEXT, documentMediaId: document.id });
  const decision = await decide(owner, job, [application], 'shortlisted');
  const invitation = await owner.call(api.inviteToApply, {
    params: { id: project.roles[0].id },
    body: { profileId: friend.id },
  });
  const savedSearch = await friend.call(api.createSavedSearch, { body: { filter: { q: 'painter' } } });

  const group = await makeGroup(owner, {}, [friend]);
  const conversation = await owner.call(api.openConversation, { body: { profileId: friend.id } });
  const chat = await openSocket(owner);
  await chat.say(conversation.id, AWKWARD_TEXT);
  chat.socket.close();
  const [notification] = await owner.all(api.listNotifications);

  const things = {
    picture,
    document,
    connection,
    portfolio,
    gallery,
    experience,
    education,
    skill,
    post,
    comment,
    job,
    draft,
    project,
    application,
    decision,
    invitation,
    savedSearch,
    group,
    conversation,
    notification,
  };
  return { owner, friend, stranger, things };
}

export type SampleNetwork = Awaited<ReturnType<typeof buildSampleNetwork>>;
