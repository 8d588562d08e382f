import { api, DECISIONS, type Job } from '@creative-network/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applicants,
  apply,
  decide,
  letUndoTimePass,
  readApplication,
  tell,
  timelineOf,
  withdraw,
} from '../../../test/applications.ts';
import type { Client } from '../../../test/client.ts';
import { useServer } from '../../../test/harness.ts';
import { postJob, postProject } from '../../../test/jobs.ts';
import { block } from '../../../test/network.ts';
import { DAY, HOUR } from '../../platform/clock.ts';

const server = useServer();

async function hiring(count: number, fields = {}) {
  const poster = await server.person();
  const job = await postJob(poster, fields);
  return { poster, job, params: { id: job.id }, sent: await applicants(server, job, count) };
}

const undo = (poster: Client, { id }: { id: string }) => poster.attempt(api.undoDecision, { params: { id } });
const told = (sent) =>
  Promise.all(sent.map(async (each) => (await readApplication(each.person, each)).status));
const names = async (poster: Client, job: Job, query = {}) =>
  (await poster.all(api.listApplicants, { params: { id: job.id }, query }))
    .map((each) => each.applicant.displayName)
    .sort();

describe('the list of applicants', () => {
  test("is the poster's alone", async () => {
    const { params, sent } = await hiring(1);
    const [{ person, id }] = sent;
    const replies = await Promise.all([
      ...[
        api.listApplicants,
        api.listApplicantIds,
        api.getHiringOverview,
        api.exportApplicants,
        api.finishHiring,
      ].map((endpoint) => person.attempt(endpoint, { params })),
      person.attempt(api.decide, { params, body: { applicationIds: [id], status: 'hired' } }),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual(replies.map(() => 404));
  });

  test('pages in the same order as its ids', async () => {
    const { poster, params } = await hiring(7);
    const listed = await poster.all(api.listApplicants, { params, query: { limit: 3 } });
    expect(listed).toHaveLength(7);
    expect((await poster.call(api.listApplicantIds, { params })).ids).toEqual(listed.map(({ id }) => id));
  });

  test('filters by words, status, unseen and answers, keeping a reworded question apart', async () => {
    const { poster, job, params } = await hiring(0, {
      questions: [{ text: 'Can you drive?', kind: 'yes_no', required: true }],
    });
    let [question] = job.questions;
    const send = async (displayName: string, value: boolean, coverNote?: string) =>
      apply(await server.person({ displayName }), job, {
        coverNote,
        answers: [{ questionId: question.id, value }],
      });
    const [zoe, bo] = [
      await send('Zoë', true, 'Steadicam in São Paulo'),
      await send('Bo', false, 'Steadicam'),
    ];
    [question] = (
      await poster.call(api.editJob, {
        params,
        body: { questions: [{ ...question, text: 'Can you swim?' }] },
      })
    ).questions;
    await send('Cy', true);
    await decide(poster, job, [bo], 'shortlisted');
    await poster.call(api.viewApplication, { params: { id: zoe.id } });

    const { questions } = await poster.call(api.getHiringOverview, { params });
    expect(questions).toMatchObject([
      { question: 'Can you drive?', yes: 1, no: 1 },
      { question: 'Can you swim?', yes: 1, no: 0 },
    ]);
    expect(await names(poster, job, { yes: questions[0].questionId })).toEqual(['Zoë']);
    expect(await names(poster, job, { no: questions[0].questionId })).toEqual(['Bo']);
    expect(await names(poster, job, { q: 'steadi' })).toEqual(['Bo', 'Zoë']);
    expect(await names(poster, job, { q: 'zoe sao' })).toEqual(['Zoë']);
    expect(await names(poster, job, { q: '%' })).toEqual([]);
    expect(await names(poster, job, { status: 'shortlisted' })).toEqual(['Bo']);
    expect(await names(poster, job, { status: 'shortlisted,submitted' })).toHaveLength(3);
    expect(await names(poster, job, { unseen: true })).toEqual(['Cy']);
  });

  test('counts each role of a project by status', async () => {
    const poster = await server.person();
    const project = await postProject(poster, [{ title: 'Gaffer' }, { title: 'Editor', openings: 2 }], {
      title: 'Night Train',
    });
    const [first, second, , blocked] = await applicants(server, project.roles[1], 4);
    await tell(poster, first, 'hired');
    await withdraw(second.person, second);
    await block(poster, blocked.person);

    expect(await poster.call(api.getHiringOverview, { params: { id: project.roles[0].id } })).toMatchObject({
      projectTitle: 'Night Train',
      role: { title: 'Gaffer' },
      roles: [
        { title: 'Gaffer', unseen: 0, counts: { submitted: 0 } },
        {
          title: 'Editor',
          openings: 2,
          unseen: 1,
          counts: { submitted: 1, hired: 1, withdrawn: 1, rejected: 0 },
        },
      ],
    });
  });

  test("shows the profile's own work where no samples were sent", async () => {
    const { poster, sent } = await hiring(1);
    const [{ person }] = sent;
    const picture = await person.upload();
    await person.call(api.addGalleryItem, { body: { mediaId: picture.id } });
    expect((await readApplication(poster, sent[0])).profileWork).toMatchObject([{ id: picture.id }]);
  });

  test('a private note never reaches the applicant', async () => {
    const { poster, sent } = await hiring(1);
    const [{ person, id }] = sent;
    const note = (author: Client, text: string) =>
      author.attempt(api.setPrivateNote, { params: { id }, body: { text } });
    await note(poster, 'Too pricey');
    expect((await note(person, 'Hire me')).status).toBe(403);
    expect((await readApplication(poster, { id })).privateNote).toBe('Too pricey');
    expect(
      JSON.stringify([await person.all(api.listMyApplications), await timelineOf(person, { id })]),
    ).not.toContain('pricey');
    await note(poster, ' ');
    expect((await readApplication(poster, { id })).privateNote).toBeNull();
  });

  test('exports as a spreadsheet in which typed text stays text', async () => {
    const { poster, job, params } = await hiring(0, {
      currency: 'USD',
      budgetMin: 1,
      questions: [{ text: '+Reel?', kind: 'text', required: false }],
    });
    const answers = [{ questionId: job.questions[0].id, value: '@SUM(A1)' }];
    await apply(await server.person({ displayName: '=1+1' }), job, {
      coverNote: 'Hi, "Zoë"\nhere',
      answers,
      quote: { amount: 25.5 },
    });
    const leaver = await server.person();
    await withdraw(leaver, await apply(leaver, job, { coverNote: 'Secret' }));

    const response = await fetch(`${server.url}/jobs/${params.id}/applications.csv`, {
      headers: poster.headers,
    });
    const csv = Buffer.from(await response.arrayBuffer()).toString();
    expect(response.headers.get('content-disposition')).toContain('attachment');
    expect(csv).toMatch(/^\uFEFF"Name"/);
    for (const cell of [
      `"'=1+1"`,
      `"'+Reel?"`,
      `"'@SUM(A1)"`,
      '"Hi, ""Zoë""\nhere"',
      ',25.5,"USD"',
      '"Withdrawn"',
    ])
      expect(csv).toContain(cell);
    expect(csv).not.toContain('Secret');
  });
});

describe('decisions', () => {
  test('reach only the chosen applicants, once the Undo time is over', async () => {
    const { poster, job, sent } = await hiring(4);
    const decision = await decide(poster, job, [sent[0], sent[2]], 'rejected', 'Thank you');
    await server.runTask('deliver-decisions');
    expect((await readApplication(poster, sent[2])).status).toBe('rejected');
    expect(await told(sent)).toEqual(['submitted', 'submitted', 'submitted', 'submitted']);

    await letUndoTimePass(server);
    expect(await told(sent)).toEqual(['rejected', 'submitted', 'rejected', 'submitted']);
    expect(await timelineOf(sent[2].person, sent[2])).toEqual(['applied', 'rejected', 'Thank you']);
    expect(await sent[2].person.all(api.listNotifications)).toMatchObject([
      { type: 'application_status', detail: 'rejected' },
    ]);
    expect((await undo(poster, decision)).body.message).toMatch(/too late/);
  });

  test('leave no trace for the applicant while held, or once undone', async () => {
    const { poster, job, params, sent } = await hiring(1);
    const [{ person }] = sent;
    const everything = () =>
      Promise.all([
        person.all(api.listMyApplications),
        timelineOf(person, sent[0]),
        person.all(api.listNotifications),
        person.call(api.getJob, { params }),
      ]);
    const before = await everything();

    const decision = await decide(poster, job, sent, 'hired', 'Welcome');
    expect(await everything()).toEqual(before);
    expect((await undo(person, decision)).status).toBe(404);
    expect((await undo(poster, decision)).status).toBe(204);
    await letUndoTimePass(server);
    expect(await everything()).toEqual(before);
    expect((await readApplication(poster, sent[0])).status).toBe('submitted');
  });

  test('pass over someone who withdrew meanwhile, and applications to other jobs', async () => {
    const [{ poster, job, sent }, other] = [await hiring(3), await hiring(1)];
    await withdraw(sent[0].person, sent[0]);
    await decide(poster, job, [...sent, ...other.sent], 'shortlisted');
    await withdraw(sent[1].person, sent[1]);
    await letUndoTimePass(server);
    expect(await told([...sent, ...other.sent])).toEqual([
      'withdrawn',
      'withdrawn',
      'shortlisted',
      'submitted',
    ]);
  });

  test('any run of decisions and undos tells the applicant only the last that stands', async () => {
    const poster = await server.person();
    const person = await server.person();
    const steps = fc.array(fc.oneof(fc.constantFrom(...DECISIONS), fc.nat(3)), {
      minLength: 1,
      maxLength: 7,
    });
    const property = fc.asyncProperty(steps, async (run) => {
      const job = await postJob(poster);
      const sent = await apply(person, job);
      const standing = [];
      for (const step of run) {
        if (typeof step === 'string')
          standing.push({ ...(await decide(poster, job, [sent], step)), status: step });
        else if (standing.length > 0) await undo(poster, standing.splice(step % standing.length, 1)[0]);
        expect((await readApplication(poster, sent)).status).toBe(standing.at(-1)?.status ?? 'submitted');
      }
      await letUndoTimePass(server);
      expect(await timelineOf(person, sent)).toEqual([
        'applied',
        ...standing.slice(-1).map(({ status }) => status),
      ]);
    });
    await fc.assert(property, { seed: 3, numRuns: 15 });
  });

  test('racing hires fill the last opening once', async () => {
    const { poster, job, params, sent } = await hiring(7, { openings: 2 });
    await tell(poster, sent[0], 'hired');
    const results = await Promise.allSettled(
      sent
        .slice(1)
        .map((each, index) =>
          index % 2 ? tell(poster, each, 'hired') : decide(poster, job, [each], 'hired'),
        ),
    );
    const refused = results.filter((result) => result.status === 'rejected');
    expect(refused.map(({ reason }) => reason.message)).toEqual(
      Array(5).fill(expect.stringContaining('Every opening is filled')),
    );
    await letUndoTimePass(server);
    expect((await told(sent)).filter((status) => status === 'hired')).toHaveLength(2);
    expect((await poster.call(api.getHiringOverview, { params })).role.counts.hired).toBe(2);
  });

  test('openings can be lowered to the hires that the poster sees, and no further', async () => {
    const { poster, params, sent } = await hiring(2, { openings: 2 });
    for (const each of sent) await tell(poster, each, 'hired');
    const lower = () => poster.call(api.editJob, { params, body: { openings: 1 } });
    await expect(lower()).rejects.toThrow('You have already hired 2 people');

    await sent[0].person.call(api.deleteAccount);
    expect(await lower()).toMatchObject({ openings: 1, applicants: { hired: 1 } });
  });

  test('neither a bulk hire nor an Undo can overfill the openings', async () => {
    const { poster, job, sent } = await hiring(2);
    await expect(decide(poster, job, sent, 'hired')).rejects.toThrow('Only 1 opening is left');
    await tell(poster, sent[0], 'hired');
    const reversal = await decide(poster, job, [sent[0]], 'rejected');
    await decide(poster, job, [sent[1]], 'hired');
    expect((await undo(poster, reversal)).body.code).toBe('limit_reached');
    await letUndoTimePass(server);
    expect(await told(sent)).toEqual(['rejected', 'hired']);
  });
});

describe('everyone gets an answer', () => {
  test('finishing closes the job, tells held decisions and answers all who are undecided, once', async () => {
    const { poster, job, params, sent } = await hiring(5);
    await decide(poster, job, [sent[0]], 'hired');
    await decide(poster, job, [sent[1]], 'shortlisted');
    await withdraw(sent[2].person, sent[2]);
    await block(poster, sent[3].person);

    const finish = () => poster.call(api.finishHiring, { params, body: { message: 'Thank you' } });
    expect((await finish()).status).toBe('closed');
    await finish();
    expect(await told(sent)).toEqual(['hired', 'rejected', 'withdrawn', 'rejected', 'rejected']);
    expect(await timelineOf(sent[0].person, sent[0])).toEqual(['applied', 'hired']);
    expect(await timelineOf(sent[1].person, sent[1])).toEqual(['applied', 'rejected', 'Thank you']);
  });

  test('a poster with people waiting is reminded weekly, until they are answered', async () => {
    const { poster, params, sent } = await hiring(3);
    await tell(poster, sent[0], 'rejected');
    async function reminderAfter(time: number) {
      await poster.call(api.readAllNotifications);
      server.clock.advance(time);
      await server.runTask('remind-posters');
      const unread = await poster.all(api.listNotifications, { query: { show: 'unread' } });
      return unread.map(({ type, detail }) => `${type} ${detail}`);
    }
    expect(await reminderAfter(6 * DAY)).toEqual([]);
    expect(await reminderAfter(DAY)).toEqual(['applicants_waiting 2']);
    await tell(poster, sent[1], 'shortlisted');
    await poster.call(api.closeJob, { params });
    expect(await reminderAfter(6 * DAY)).toEqual([]);
    expect(await reminderAfter(DAY)).toEqual(['applicants_waiting 2']);
    await poster.call(api.finishHiring, { params });
    expect(await reminderAfter(7 * DAY)).toEqual([]);
  });

  test('30 days after closing, those left see "Closed without a decision"', async () => {
    const { poster, params, sent } = await hiring(2);
    const [left, answered] = sent;
    await tell(poster, answered, 'rejected');
    await poster.call(api.closeJob, { params });

    server.clock.advance(30 * DAY - HOUR);
    await server.runTask('announce-lapses');
    expect((await readApplication(left.person, left)).lapsedAt).toBeNull();
    server.clock.advance(HOUR);
    expect((await readApplication(left.person, left)).lapsedAt).not.toBeNull();
    expect((await readApplication(answered.person, answered)).lapsedAt).toBeNull();

    await server.runTask('announce-lapses');
    await server.runTask('announce-lapses');
    expect(await left.person.all(api.listNotifications)).toMatchObject([{ detail: 'lapsed', count: 1 }]);
    expect((await tell(poster, left, 'hired')).lapsedAt).toBeNull();
  });

  test.each(['reopenJob', 'editJob'] as const)(
    'a job that %s opens after its lapse reminds, and lapses again',
    async (way) => {
      const today = () => ({ deadline: server.clock.now().toISOString().slice(0, 10), timeZone: 'UTC' });
      const { poster, params, sent } = await hiring(1, today());
      const unread = async (reader: Client) =>
        (await reader.all(api.listNotifications, { query: { show: 'unread' } })).map(
          ({ type, detail }) => `${type} ${detail}`,
        );
      server.clock.advance(31 * DAY);
      await server.runTask('announce-lapses');

      await poster.call(api[way], { params, body: today() });
      for (const reader of [poster, sent[0].person]) await reader.call(api.readAllNotifications);
      await server.runTask('remind-posters');
      expect(await unread(poster)).toEqual(['applicants_waiting 1']);
      server.clock.advance(31 * DAY);
      await server.runTask('announce-lapses');
      expect(await unread(sent[0].person)).toEqual(['application_status lapsed']);
    },
  );
});
