import { randomUUID } from 'node:crypto';
import { api } from '@creative-network/contract';
import { beforeEach, describe, expect, test } from 'vitest';
import { applicants, apply, readApplication, tell, withdraw } from '../../../test/applications.ts';
import { useServer } from '../../../test/harness.ts';
import { jobBody, postJob, postProject } from '../../../test/jobs.ts';
import { endOfDay } from './deadline.ts';

const server = useServer();
beforeEach(() => server.clock.set('2027-03-01T12:00:00Z'));

const at = ({ id }) => ({ params: { id } });
const read = (reader, job) => reader.call(api.getJob, at(job));
const edit = (poster, job, body) => poster.call(api.editJob, { ...at(job), body });
const changesHeardBy = async (person) =>
  (await person.all(api.listNotifications))
    .filter(({ type }) => type === 'job_changed')
    .map(({ detail }) => detail);

describe('posting', () => {
  test('a job keeps every field, and is shown as the profile that posted it', async () => {
    const studio = await (await server.person()).studio({ displayName: 'Kiln Works' });
    const brief = await studio.upload('resume.pdf');
    const fields = {
      location: 'Porto',
      remote: true,
      budgetMin: 12.345,
      budgetMax: 20,
      currency: 'KWD',
      budgetPeriod: 'daily',
      deadline: '2027-03-14',
      timeZone: 'Asia/Tokyo',
      startsOn: '2027-04-01',
      endsOn: '2027-04-09',
      openings: 2,
      skills: ['Gouache'],
      questions: [{ text: 'Free in April?', kind: 'yes_no', required: true }],
      deliverables: 'One sleeve',
      usageRights: 'Print',
      credit: 'On the back',
      testTerms: 'paid',
    };
    const posted = await postJob(studio, { ...fields, referenceMediaIds: [brief.id] });

    expect(await read(await server.person(), posted)).toMatchObject({
      ...fields,
      status: 'open',
      posterId: studio.id,
      poster: { displayName: 'Kiln Works' },
      references: [{ id: brief.id }],
      own: false,
      applicants: null,
    });
  });

  test.each([
    [{ title: '  ' }, 'title'],
    [{ artType: 'dance' }, 'artType'],
    [{ budgetMin: 900, budgetMax: 400 }, 'budgetMax'],
    [{ budgetMin: -1 }, 'budgetMin'],
    [{ budgetMin: 25.505 }, 'budgetMin'],
    [{ budgetMax: 0.5, currency: 'jpy' }, 'budgetMax'],
    [{ currency: 'EURO' }, 'currency'],
    [{ deadline: '2027-02-30' }, 'deadline'],
    [{ deadline: '2027-02-28' }, 'deadline'],
    [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
    [{ startsOn: '2027-05-02', endsOn: '2027-05-01' }, 'endsOn'],
    [{ questions: [{ text: 'Why?' }, { text: 'Why?' }] }, 'questions.1.text'],
    [{ referenceMediaIds: [randomUUID()] }, 'referenceMediaIds'],
  ])('%j is refused at %s', async (fields, field) => {
    const { status, body } = await (await server.person()).attempt(api.createJob, { body: jobBody(fields) });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  test("a draft is its poster's alone until it is published", async () => {
    const [poster, reader] = [await server.person(), await server.person()];
    const draft = await postJob(poster, { status: 'draft' });
    expect((await reader.attempt(api.getJob, at(draft))).status).toBe(404);
    expect(await poster.all(api.listPostedJobs, { query: { status: 'draft' } })).toMatchObject([
      { id: draft.id },
    ]);
    expect((await poster.attempt(api.closeJob, at(draft))).status).toBe(409);

    await poster.call(api.publishJob, at(draft));
    expect(await read(reader, draft)).toMatchObject({ status: 'open' });
    expect((await poster.attempt(api.deleteDraftJob, at(draft))).status).toBe(409);
  });

  test('a draft project is deleted with its roles, by its poster only, and never once published', async () => {
    const [poster, other] = [await server.person(), await server.person()];
    const draft = await postProject(poster, [{}, {}], { status: 'draft' });
    const published = await postProject(poster, [{}, {}]);
    expect((await other.attempt(api.deleteDraftProject, at(draft))).status).toBe(404);
    expect((await other.attempt(api.deleteDraftProject, at(published))).status).toBe(403);
    expect((await poster.attempt(api.deleteDraftProject, at(published))).status).toBe(409);

    await poster.call(api.deleteDraftProject, at(draft));
    expect((await poster.attempt(api.getProject, at(draft))).status).toBe(404);
    expect(await poster.all(api.listPostedJobs)).toMatchObject([{ status: 'open' }, { status: 'open' }]);
  });

  test("only the posting profile can change a job, not even its account's others", async () => {
    const owner = await server.person();
    const job = await postJob(await owner.studio());
    for (const other of [owner, await server.person()]) {
      for (const endpoint of [api.editJob, api.closeJob, api.reopenJob, api.publishJob]) {
        expect((await other.attempt(endpoint, { ...at(job), body: {} })).status).toBe(403);
      }
    }
    expect(await read(owner, job)).toMatchObject({ own: true, applicants: null });
  });
});

describe('deadlines', () => {
  test.each([
    ['2027-03-14', 'America/Los_Angeles', '2027-03-15T07:00:00.000Z'],
    ['2027-03-13', 'America/Havana', '2027-03-14T05:00:00.000Z'],
    ['2027-03-14', 'Asia/Katmandu', '2027-03-14T18:15:00.000Z'],
    ['2027-03-14', 'Pacific/Kiritimati', '2027-03-14T10:00:00.000Z'],
    ['2027-03-14', 'Pacific/Pago_Pago', '2027-03-15T11:00:00.000Z'],
  ])('%s in %s ends at %s', (day, zone, end) => expect(endOfDay(day, zone).toISOString()).toBe(end));

  test("a job closes at the end of the poster's day, with no timer, and can be reopened", async () => {
    const [poster, early, late] = [await server.person(), await server.person(), await server.person()];
    const job = await postJob(poster, {
      title: 'Zoetrope',
      deadline: '2027-03-14',
      timeZone: 'America/Los_Angeles',
    });
    const listed = () => late.all(api.listJobs, { query: { q: 'zoetrope' } });

    server.clock.set('2027-03-15T06:59:59Z');
    await apply(early, job);
    expect(await listed()).toMatchObject([{ status: 'open' }]);

    server.clock.set('2027-03-15T07:00:00Z');
    expect((await late.attempt(api.applyToJob, { ...at(job), body: {} })).body.message).toBe(
      'This job is closed',
    );
    expect(await listed()).toEqual([]);
    expect(await poster.all(api.listPostedJobs, { query: { status: 'closed' } })).toMatchObject([
      { status: 'closed' },
    ]);
    expect(await edit(poster, job, { title: 'Zoetrope maker' })).toMatchObject({ status: 'closed' });

    expect((await poster.attempt(api.reopenJob, { ...at(job), body: {} })).body.fields).toHaveProperty(
      'deadline',
    );
    await poster.call(api.reopenJob, { ...at(job), body: { deadline: '2027-03-20' } });
    await apply(late, job);
  });

  test.each(['Asia/Tokyo', 'America/Los_Angeles'])(
    '14 March picked in %s survives an edit made elsewhere',
    async (timeZone) => {
      const poster = await server.person();
      const job = await postJob(poster, { deadline: '2027-03-14', timeZone });
      const edited = await edit(poster, job, {
        title: 'Painter',
        deadline: job.deadline,
        timeZone: 'Europe/Lisbon',
      });
      expect(edited).toMatchObject({ deadline: '2027-03-14', closesAt: job.closesAt });
    },
  );
});

describe('editing', () => {
  test('an edit keeps what it leaves out, and is checked against it', async () => {
    const poster = await server.person();
    const job = await postJob(poster, {
      budgetMin: 25.5,
      budgetMax: 90,
      currency: 'EUR',
      skills: ['Ink'],
      remote: true,
    });
    expect(await edit(poster, job, { title: 'Inker' })).toEqual({ ...job, title: 'Inker' });
    for (const body of [{ budgetMax: 20 }, { currency: 'JPY' }]) {
      expect((await poster.attempt(api.editJob, { ...at(job), body })).status).toBe(400);
    }
  });

  test('applicants still in the running hear of new pay or dates, and of nothing else', async () => {
    const poster = await server.person();
    const job = await postJob(poster, { budgetMin: 100 });
    const [waiting, gone, rejected] = await applicants(server, job, 3);
    await withdraw(gone.person, gone);
    await tell(poster, rejected, 'rejected');

    await edit(poster, job, { title: 'Painter', budgetMin: 100 });
    expect(await changesHeardBy(waiting.person)).toEqual([]);
    await edit(poster, job, { budgetMin: 80, deadline: '2027-04-01' });
    expect(await changesHeardBy(waiting.person)).toEqual(['pay and dates']);
    expect([await changesHeardBy(gone.person), await changesHeardBy(rejected.person)]).toEqual([[], []]);
  });

  test('rewording a question never changes what someone answered', async () => {
    const poster = await server.person();
    const job = await postJob(poster, {
      questions: [{ text: 'Can you drive?', kind: 'yes_no' }, { text: 'Why you?' }],
    });
    const [drive, why] = job.questions;
    const application = await apply(await server.person(), job, {
      answers: [{ questionId: drive.id, value: true }],
    });

    const { questions } = await edit(poster, job, { questions: [why, { ...drive, text: 'Can you sail?' }] });
    expect(questions[0].id).toBe(why.id);
    expect(questions[1].id).not.toBe(drive.id);
    expect((await readApplication(poster, application)).answers).toEqual(application.answers);
  });

  test("the poster sees counts, and everyone sees the poster's record", async () => {
    const poster = await server.person();
    const job = await postJob(poster, { openings: 3 });
    const [first, second, rejected, waiting, gone] = await applicants(server, job, 5);
    expect((await read(poster, job)).posterRecord).toMatchObject({ hires: 0, answeredShare: null });
    await tell(poster, first, 'hired');
    await tell(poster, second, 'hired');
    await tell(poster, rejected, 'rejected');
    await withdraw(gone.person, gone);
    expect(
      (await poster.attempt(api.editJob, { ...at(job), body: { openings: 1 } })).body.fields,
    ).toHaveProperty('openings');

    expect((await poster.call(api.closeJob, at(job))).applicants).toEqual({
      total: 4,
      unseen: 1,
      undecided: 1,
      hired: 2,
    });
    expect(await read(await waiting.person.studio(), job)).toMatchObject({
      posterRecord: { hires: 2, answeredShare: 0.75 },
      myApplication: { id: waiting.id, status: 'submitted' },
    });
  });
});

describe('projects', () => {
  const FIVE_ROLES = ['Editor', 'Gaffer', 'Composer', 'Colourist', 'Runner'].map((title) => ({ title }));

  test('a repeat after a lost reply makes one project', async () => {
    const poster = await server.person();
    const clientId = randomUUID();
    const [first, repeat] = await Promise.all(
      [0, 1].map(() => postProject(poster, FIVE_ROLES, { clientId })),
    );
    expect(repeat).toEqual(first);
    expect(first.roles).toMatchObject(FIVE_ROLES);
    expect(await poster.all(api.listPostedJobs)).toHaveLength(5);
    expect((await read(poster, first.roles[0])).otherRoles).toMatchObject(FIVE_ROLES.slice(1));
  });

  test('one refused role publishes nothing', async () => {
    const poster = await server.person();
    const roles = [jobBody(), jobBody({ deadline: '2027-01-01' })];
    const { body } = await poster.attempt(api.createProject, {
      body: { title: 'Tide', brief: 'A play.', roles },
    });
    expect(Object.keys(body.fields)).toEqual(['roles.1.deadline']);
    expect([
      await poster.all(api.listPostedJobs),
      await poster.all(api.listProfileProjects, at(poster)),
    ]).toEqual([[], []]);
  });

  test("roles take the project's place and dates unless they have their own, and follow its edits", async () => {
    const poster = await server.person();
    const project = await postProject(poster, [{}, { remote: true }], {
      location: 'Porto',
      startsOn: '2027-05-01',
    });
    const added = await poster.call(api.addRole, { ...at(project), body: jobBody({ title: 'Runner' }) });
    const [{ person }] = await applicants(server, added, 1);

    const body = { title: 'Daybreak', location: 'Faro', startsOn: '2027-06-01' };
    expect((await poster.call(api.editProject, { ...at(project), body })).roles).toMatchObject([
      { location: 'Faro', startsOn: '2027-06-01' },
      { location: null, remote: true, startsOn: '2027-06-01' },
      { title: 'Runner', location: 'Faro' },
    ]);
    expect(await changesHeardBy(person)).toEqual(['dates']);
    expect(await person.all(api.listJobs, { query: { q: 'daybreak' } })).toHaveLength(3);
    expect((await person.attempt(api.addRole, { ...at(project), body: jobBody() })).status).toBe(403);
  });

  test('a draft project is hidden, and is published whole', async () => {
    const [poster, reader] = [await server.person(), await server.person()];
    const cover = await poster.upload();
    const project = await postProject(poster, [{}], { status: 'draft', coverMediaId: cover.id });
    const added = await poster.call(api.addRole, { ...at(project), body: jobBody() });
    expect((await reader.attempt(api.getProject, at(project))).status).toBe(404);

    await poster.call(api.publishJob, at(added));
    const [card] = await reader.all(api.listProfileProjects, at(poster));
    expect(card).toMatchObject({ id: project.id, openRoles: 2 });
    expect((await fetch(card.cover.url)).status).toBe(200);
  });
});
