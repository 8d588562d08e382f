import { api } from '@creative-network/contract';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { apply, readApplication, tell, timelineOf } from '../../../test/applications.ts';
import type { Client } from '../../../test/client.ts';
import { useServer } from '../../../test/harness.ts';
import { postJob } from '../../../test/jobs.ts';
import { block } from '../../../test/network.ts';

const server = useServer();
let owner: Client;
let studio: Client;

beforeAll(async () => {
  owner = await server.person();
  studio = await owner.studio();
});

const write = (author: Client, { id }: { id: string }, text: string, clientId?: string) =>
  author.attempt(api.writeOnTimeline, { params: { id }, body: { text, clientId } });

describe('the timeline', () => {
  test('shows each step once, and each one notifies', async () => {
    const [job, mira] = [await postJob(studio), await server.person()];
    const sent = await apply(mira, job);
    const view = (reader: Client) => reader.call(api.viewApplication, { params: { id: sent.id } });
    await view(mira);
    expect((await readApplication(mira, sent)).viewedAt).toBeNull();

    await Promise.all([view(studio), view(studio)]);
    await tell(studio, sent, 'shortlisted');
    await tell(studio, sent, 'shortlisted');
    await tell(studio, sent, 'hired', 'Welcome');
    expect(await timelineOf(mira, sent)).toEqual(['applied', 'viewed', 'shortlisted', 'hired', 'Welcome']);
    expect(await mira.all(api.listNotifications)).toMatchObject([
      { type: 'application_status', detail: 'hired', count: 2, subject: job.title },
      { type: 'application_viewed', count: 1 },
    ]);
  });

  test('someone who is hired without a word can write first', async () => {
    const mira = await server.person();
    const sent = await apply(mira, await postJob(studio));
    await tell(studio, sent, 'shortlisted');
    expect((await write(mira, sent, 'Any news?')).status).toBe(403);
    await tell(studio, sent, 'hired');
    await write(mira, sent, 'When do I start?');
    expect((await timelineOf(studio, sent)).at(-1)).toBe('When do I start?');
  });

  test('the applicant can reply once the poster has written, until either blocks the other', async () => {
    const [job, mira] = [await postJob(studio), await server.person()];
    const sent = await apply(mira, job);
    expect((await write(mira, sent, 'Any news?')).status).toBe(403);

    const clientId = randomUUID();
    await Promise.all([
      write(studio, sent, 'Free on Monday?', clientId),
      write(studio, sent, 'Free on Monday?', clientId),
    ]);
    expect(await readApplication(mira, sent)).toMatchObject({ canMessage: true, hasNewMessage: true });
    await mira.call(api.viewApplication, { params: { id: sent.id } });
    expect((await readApplication(mira, sent)).hasNewMessage).toBe(false);
    expect(await mira.all(api.listNotifications, { query: { show: 'unread' } })).toEqual([]);

    await write(mira, sent, 'Yes');
    expect((await readApplication(studio, sent)).hasNewMessage).toBe(true);
    expect(await timelineOf(studio, sent)).toEqual(['applied', 'Free on Monday?', 'Yes']);

    await block(mira, studio);
    expect([(await write(mira, sent, 'Hello')).status, (await write(studio, sent, 'Hello')).status]).toEqual([
      404, 404,
    ]);
    expect(await timelineOf(mira, sent)).toEqual(['applied', 'Yes']);
  });
});
