import { api, type Job } from '@creative-network/contract';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { apply, readApplication, tell, timelineOf, withdraw } from '../../../test/applications.ts';
import type { Client } from '../../../test/client.ts';
import { useServer } from '../../../test/harness.ts';
import { postJob } from '../../../test/jobs.ts';
import { publish } from '../../../test/posts.ts';

const server = useServer();
let owner: Client;
let studio: Client;

beforeAll(async () => {
  owner = await server.person();
  studio = await owner.studio();
});

const attempt = (applicant: Client, job: Job, body = {}) =>
  applicant.attempt(api.applyToJob, { params: { id: job.id }, body });
const received = (job: Job) => studio.all(api.listApplicants, { params: { id: job.id } });
const write = (author: Client, { id }: { id: string }, text: string, clientId?: string) =>
  author.attempt(api.writeOnTimeline, { params: { id }, body: { text, clientId } });

describe('applying', () => {
  test('sends the profile, note, document, samples, answers and quote', async () => {
    const job = await postJob(studio, {
      currency: 'EUR',
      budgetMin: 100,
      budgetPeriod: 'daily',
      questions: [
        { text: 'Own a camera?', kind: 'yes_no', required: true },
        { text: 'Which lenses?', kind: 'text', required: false },
      ],
    });
    const mira = await server.person();
    const [resume, first, second] = [
      await mira.upload('resume.pdf'),
      await mira.upload(),
      await mira.upload('transparent.png'),
    ];
    const sent = await apply(mira, job, {
      coverNote: '  Hello  ',
      documentMediaId: resume.id,
      sampleMediaIds: [second.id, first.id],
      answers: [
        { questionId: job.questions[1].id, value: '35 mm' },
        { questionId: job.questions[0].id, value: false },
      ],
      quote: { amount: 250.5 },
    });

    const [seen] = await received(job);
    expect(seen).toMatchObject({
      id: sent.id,
      jobId: job.id,
      applicant: { id: mira.id },
      status: 'submitted',
      coverNote: 'Hello',
      document: { id: resume.id, name: 'resume.pdf' },
      samples: [{ id: second.id }, { id: first.id }],
      answers: [
        { question: 'Own a camera?', value: false },
        { question: 'Which lenses?', value: '35 mm' },
      ],
      quote: { amount: 250.5, currency: 'EUR', period: 'daily' },
    });
    expect((await fetch(seen.document.url)).status).toBe(200);
    expect(await mira.all(api.listMyApplications)).toMatchObject([
      { id: sent.id, job: { title: job.title } },
    ]);
  });

  test('is refused for a job of the same account, and a second time from any profile', async () => {
    const job = await postJob(studio);
    expect((await attempt(owner, job)).status).toBe(403);

    const mira = await server.person();
    const first = await apply(mira, job);
    expect((await attempt(mira, job)).body).toMatchObject({ code: 'already_applied', existingId: first.id });
    expect((await attempt(await mira.studio(), job)).body.code).toBe('already_applied');
    expect(await received(job)).toHaveLength(1);
  });

  test('a retry after a lost reply succeeds with the first application, even once the job has closed', async () => {
    const [job, mira] = [await postJob(studio), await server.person()];
    const body = { clientId: randomUUID(), coverNote: 'Hello' };
    const first = await apply(mira, job, body);
    await studio.call(api.closeJob, { params: { id: job.id } });
    expect((await apply(mira, job, body)).id).toBe(first.id);
    expect(await timelineOf(mira, first)).toEqual(['applied']);
  });

  test('a cover note holds 2,000 characters as a reader counts them', async () => {
    const [job, mira] = [await postJob(studio), await server.person()];
    const coverNote = `${'a'.repeat(1_999)}👩🏽‍🎨`;
    expect((await attempt(mira, job, { coverNote: `a${coverNote}` })).body.fields.coverNote).toMatch(/2,000/);
    expect((await apply(mira, job, { coverNote })).coverNote).toBe(coverNote);
  });

  test('names the field at fault, and keeps nothing', async () => {
    const job = await postJob(studio, {
      currency: 'JPY',
      budgetMin: 1,
      questions: [{ text: 'Free in May?', kind: 'yes_no', required: true }],
    });
    const [{ id: questionId }] = job.questions;
    const mira = await server.person();
    const answers = [{ questionId, value: true }];
    const faults = [
      [{}, `answers.${questionId}`],
      [{ answers: [{ questionId, value: 'maybe' }] }, `answers.${questionId}`],
      [{ answers: [...answers, { questionId: randomUUID(), value: true }] }, 'answers'],
      [{ answers, quote: { amount: 10.5 } }, 'quote.amount'],
      [{ answers, quote: { amount: -1 } }, 'quote.amount'],
      [{ answers, documentMediaId: (await mira.upload()).id }, 'documentMediaId'],
      [{ answers, sampleMediaIds: [(await owner.upload()).id] }, 'sampleMediaIds'],
      [{ answers, sampleMediaIds: Array.from({ length: 7 }, () => randomUUID()) }, 'sampleMediaIds'],
    ];
    for (const [body, field] of faults) {
      const refusal = await attempt(mira, job, body);
      expect([refusal.status, Object.keys(refusal.body.fields)]).toEqual([400, [field]]);
    }
    expect(await received(job)).toEqual([]);
  });

  test('an answer keeps the question as it was asked', async () => {
    const job = await postJob(studio, {
      questions: [{ text: 'Can you drive?', kind: 'yes_no', required: true }],
    });
    const [question] = job.questions;
    const sent = await apply(await server.person(), job, {
      answers: [{ questionId: question.id, value: true }],
    });
    await studio.call(api.editJob, {
      params: { id: job.id },
      body: { questions: [{ ...question, text: 'Can you swim?' }] },
    });
    expect((await readApplication(studio, sent)).answers).toMatchObject([
      { question: 'Can you drive?', value: true },
    ]);
  });

  test("offers the acting profile's own work as samples", async () => {
    const mira = await server.person();
    const [posted, removed] = [await mira.upload(), await mira.upload()];
    await publish(mira, { mediaIds: [posted.id] });
    await publish(mira, { mediaIds: [posted.id] });
    await mira.call(api.deletePost, { params: { id: (await publish(mira, { mediaIds: [removed.id] })).id } });

    expect(await mira.all(api.listSampleChoices, { query: { source: 'posts' } })).toMatchObject([
      { id: posted.id },
    ]);
    expect(await mira.all(api.listSampleChoices, { query: { source: 'gallery' } })).toEqual([]);
    expect(await (await mira.studio()).all(api.listSampleChoices, { query: { source: 'posts' } })).toEqual(
      [],
    );
  });

  test('new applications group into one notification for the job', async () => {
    const poster = await server.person();
    const job = await postJob(poster);
    for (let count = 0; count < 3; count++) await apply(await server.person(), job);
    expect(await poster.all(api.listNotifications)).toMatchObject([
      { type: 'application', targetId: job.id, count: 3 },
    ]);
  });
});

describe('races', () => {
  test('applies from two profiles of one account make one application', async () => {
    const [job, mira] = [await postJob(studio), await server.person()];
    const sibling = await mira.studio();
    const replies = await Promise.all(
      [mira, sibling, mira, sibling, mira, sibling].map((each) => attempt(each, job)),
    );
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 409, 409, 409, 409, 409]);
    expect(await received(job)).toHaveLength(1);
  });

  test.each([api.closeJob, api.finishHiring])('no application slips in behind $path', async (closing) => {
    const people = await Promise.all(Array.from({ length: 8 }, () => server.person()));
    for (let round = 0; round < 4; round++) {
      const job = await postJob(studio);
      const early = people.slice(0, 2 * round).map((person) => attempt(person, job));
      const atClose = studio.call(closing, { params: { id: job.id } }).then(() => received(job));
      const replies = await Promise.all([
        ...early,
        ...people.slice(2 * round).map((person) => attempt(person, job)),
      ]);

      const accepted = replies.filter((reply) => reply.status === 201);
      for (const reply of replies) if (reply.status !== 201) expect(reply.body.code).toBe('job_closed');
      expect((await atClose).map(({ id }) => id).sort()).toEqual(accepted.map(({ body }) => body.id).sort());
      const status = closing === api.finishHiring ? 'rejected' : 'submitted';
      expect((await received(job)).map((each) => each.status)).toEqual(accepted.map(() => status));
    }
  });
});

describe('withdrawing', () => {
  test("ends the poster's access, and applying again reuses the application", async () => {
    const [job, mira] = [await postJob(studio), await server.person()];
    const sent = await apply(mira, job, {
      coverNote: 'Zeppelin',
      documentMediaId: (await mira.upload('resume.pdf')).id,
    });
    const { document } = await readApplication(studio, sent);

    await withdraw(mira, sent);
    expect(await readApplication(studio, sent)).toMatchObject({
      status: 'withdrawn',
      coverNote: null,
      document: null,
    });
    expect((await fetch(document.url)).status).toBe(404);
    expect(
      await studio.all(api.listApplicants, { params: { id: job.id }, query: { q: 'zeppelin' } }),
    ).toEqual([]);
    expect((await readApplication(mira, sent)).coverNote).toBe('Zeppelin');
    expect(
      (await studio.attempt(api.setApplicationStatus, { params: { id: sent.id }, body: { status: 'hired' } }))
        .status,
    ).toBe(409);

    expect(await apply(mira, job, { coverNote: 'Again' })).toMatchObject({
      id: sent.id,
      status: 'submitted',
      coverNote: 'Again',
      document: null,
    });
    expect(await timelineOf(studio, sent)).toEqual(['applied', 'withdrawn', 'applied']);
  });

  test('applying again as another profile carries nothing over', async () => {
    const [job, mira] = [await postJob(studio), await server.person()];
    const sent = await apply(mira, job);
    await write(studio, sent, 'Hello Mira');
    await studio.call(api.setPrivateNote, { params: { id: sent.id }, body: { text: 'Strong' } });
    await withdraw(mira, sent);

    const sibling = await mira.studio();
    expect(await apply(sibling, job)).toMatchObject({
      id: sent.id,
      applicantId: sibling.id,
      canMessage: false,
    });
    expect(await timelineOf(sibling, sent)).toEqual(['applied']);
    expect((await readApplication(studio, sent)).privateNote).toBeNull();
  });

  test('cannot reset a rejection', async () => {
    const [job, mira] = [await postJob(studio), await server.person()];
    const sent = await apply(mira, job);
    await tell(studio, sent, 'rejected');
    await expect(withdraw(mira, sent)).rejects.toThrow('409');
    expect((await attempt(mira, job)).body.code).toBe('already_applied');
  });
});

describe('privacy', () => {
  test('an application is 404 to another applicant, and to the other profiles of both parties', async () => {
    const [job, mira, rival] = [await postJob(studio), await server.person(), await server.person()];
    const sent = await apply(mira, job, { documentMediaId: (await mira.upload('resume.pdf')).id });
    await apply(rival, job);

    const params = { id: sent.id };
    for (const outsider of [rival, owner, await mira.studio()]) {
      const replies = await Promise.all([
        outsider.attempt(api.getApplication, { params }),
        outsider.attempt(api.listTimeline, { params }),
        outsider.attempt(api.viewApplication, { params }),
        outsider.attempt(api.setApplicationStatus, { params, body: { status: 'withdrawn' } }),
        outsider.attempt(api.setPrivateNote, { params, body: { text: 'Hello' } }),
        write(outsider, sent, 'Hello'),
      ]);
      expect(replies.map((reply) => reply.status)).toEqual(replies.map(() => 404));
    }
    expect((await rival.attempt(api.getMedia, { params: { id: sent.documentMediaId } })).status).toBe(404);
    expect((await fetch(sent.document.url.split('?')[0])).status).toBe(404);
  });

  test('each party keeps to its own statuses', async () => {
    const [job, mira] = [await postJob(studio), await server.person()];
    const sent = await apply(mira, job);
    await expect(tell(mira, sent, 'hired')).rejects.toThrow('403');
    await expect(withdraw(studio, sent)).rejects.toThrow('403');
  });

  test("the applicant keeps the application when the poster's account is purged, without the poster's words", async () => {
    const [poster, mira] = [await server.person(), await server.person()];
    const sent = await apply(mira, await postJob(poster), { coverNote: 'Mine' });
    await tell(poster, sent, 'shortlisted', 'Call me');
    const { db } = server.ctx;
    await db
      .deleteFrom('accounts')
      .where('id', '=', db.selectFrom('profiles').select('account_id').where('id', '=', poster.id))
      .execute();

    expect(await mira.all(api.listMyApplications)).toMatchObject([
      { job: null, coverNote: 'Mine', canMessage: false },
    ]);
    expect(await timelineOf(mira, sent)).toEqual(['applied', 'shortlisted']);
    expect((await withdraw(mira, sent)).status).toBe('withdrawn');
  });
});

test('a Los Angeles deadline of 14 March 2027 takes applications until 07:00 UTC', async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  const [poster, early, late] = [await server.person(), await server.person(), await server.person()];
  const job = await postJob(poster, { deadline: '2027-03-14', timeZone: 'America/Los_Angeles' });
  server.clock.set('2027-03-15T06:59:59Z');
  expect((await attempt(early, job)).status).toBe(201);
  server.clock.set('2027-03-15T07:00:00Z');
  expect((await attempt(late, job)).body).toEqual({ code: 'job_closed', message: 'This job is closed' });
});
