import { api, type Job } from '@creative-network/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { apply } from '../../../test/applications.ts';
import type { Client } from '../../../test/client.ts';
import { useServer } from '../../../test/harness.ts';
import { postJob } from '../../../test/jobs.ts';
import { block } from '../../../test/network.ts';
import { DAY } from '../../platform/clock.ts';

const server = useServer();
let owner: Client;
let studio: Client;

beforeAll(async () => {
  owner = await server.person();
  studio = await owner.studio();
});

describe('invitations', () => {
  const invite = (poster: Client, job: Job, invitee: Client) =>
    poster.attempt(api.inviteToApply, { params: { id: job.id }, body: { profileId: invitee.id } });

  test('reach the creator once, and mark their application', async () => {
    const [poster, mira] = [await server.person(), await server.person()];
    const job = await postJob(poster);
    const state = async () =>
      (await poster.call(api.listInvitableJobs, { params: { id: mira.id } })).items[0].state;
    expect(await state()).toBe('invitable');

    const [first, again] = [await invite(poster, job, mira), await invite(poster, job, mira)];
    expect(again.body.id).toBe(first.body.id);
    expect(await state()).toBe('invited');
    expect(await mira.all(api.listNotifications)).toMatchObject([
      { type: 'job_invite', targetId: job.id, count: 1 },
    ]);
    expect(await mira.all(api.listJobInvitations)).toMatchObject([{ job: { id: job.id } }]);

    expect((await apply(mira, job)).invited).toBe(true);
    expect(await state()).toBe('applied');
    expect(await mira.all(api.listJobInvitations)).toEqual([]);
  });

  test('need an open job of your own, and someone who can be reached', async () => {
    const [job, mira, blocker] = [await postJob(studio), await server.person(), await server.person()];
    await block(blocker, owner);
    expect((await invite(studio, job, blocker)).status).toBe(404);
    expect((await invite(studio, job, owner)).status).toBe(403);
    expect((await invite(blocker, await postJob(mira), await server.person())).status).toBe(404);

    const params = { id: (await invite(studio, job, mira)).body.id };
    expect((await studio.attempt(api.dismissJobInvitation, { params })).status).toBe(404);
    await mira.call(api.dismissJobInvitation, { params });
    expect(await mira.all(api.listJobInvitations)).toEqual([]);

    await studio.call(api.closeJob, { params: { id: job.id } });
    expect((await invite(studio, job, await server.person())).body.code).toBe('job_closed');
  });

  test('are limited to 20 a day for the whole account, also when sent at once', async () => {
    const personal = await server.person();
    const posters = [personal, await personal.studio()];
    const jobs = [await postJob(posters[0]), await postJob(posters[1])];
    const people = await Promise.all(Array.from({ length: 12 }, () => server.person()));
    const replies = await Promise.all(
      people.flatMap((person) => jobs.map((job, index) => invite(posters[index], job, person))),
    );
    expect(replies.filter((reply) => reply.status === 201)).toHaveLength(20);
    expect(replies.filter((reply) => reply.body.code === 'limit_reached')).toHaveLength(4);

    server.clock.advance(DAY);
    expect((await invite(personal, jobs[0], await server.person())).status).toBe(201);
  });
});
