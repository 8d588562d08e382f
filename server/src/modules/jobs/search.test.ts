import { api, JOB_LIMITS } from '@creative-network/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { useServer } from '../../../test/harness.ts';
import { postJob, postProject } from '../../../test/jobs.ts';
import { block, report } from '../../../test/network.ts';

const server = useServer();
let poster, reader;

beforeEach(async () => {
  server.clock.set('2027-03-01T12:00:00Z');
  await server.ctx.db.deleteFrom('jobs').execute();
  [poster, reader] = [await server.person({ displayName: 'Ateliê Sol' }), await server.person()];
});

/** Posts a job for each entry, titled by its key. */
async function postAll(jobs) {
  const posted = {};
  for (const [title, fields] of Object.entries(jobs)) {
    server.clock.advance(1);
    posted[title] = await postJob(poster, { title, ...fields });
  }
  return posted;
}

const inOrder = async (query) => (await reader.all(api.listJobs, { query })).map(({ title }) => title);
const find = async (query) => (await inOrder(query)).sort();
const alertsOf = async (person) =>
  (await person.all(api.listNotifications))
    .filter(({ type }) => type === 'job_match')
    .map(({ subject }) => subject)
    .sort();

describe('filters', () => {
  test('currencies are never converted, and the list can say what that hides', async () => {
    const pay = { budgetMin: 500, budgetMax: 500, currency: 'EUR' };
    await postAll({
      euro: pay,
      yen: { ...pay, currency: 'JPY' },
      monthly: { ...pay, budgetPeriod: 'monthly' },
      none: {},
    });
    const query = { budgetMin: 400, budgetMax: 900, currency: 'eur', budgetPeriod: 'fixed' };
    expect(await find(query)).toEqual(['euro']);
    expect(await reader.call(api.countJobs, { query })).toMatchObject({
      total: { count: 1 },
      otherPay: { count: 2 },
    });
    expect(await find({ budgetMin: 400, budgetMax: 900 })).toEqual(['euro', 'monthly', 'yen']);
  });

  test('the budget filter, in a search and in a saved search, agrees with a plain reference', async () => {
    const end = fc.constantFrom(undefined, 0, 0.01, 99.99, 100, 100.01, 500);
    const range = fc
      .record({ budgetMin: end, budgetMax: end })
      .filter(({ budgetMin = 0, budgetMax = Infinity }) => budgetMin <= budgetMax);
    const pay = fc.record({
      currency: fc.constantFrom('USD', 'EUR'),
      budgetPeriod: fc.constantFrom('fixed', 'daily'),
    });
    const stated = ({ budgetMin, budgetMax }) => budgetMin !== undefined || budgetMax !== undefined;
    const overlaps = (a, b) =>
      Math.max(a.budgetMin ?? 0, b.budgetMin ?? 0) <=
      Math.min(a.budgetMax ?? Infinity, b.budgetMax ?? Infinity);
    const matches = (job, filter) =>
      (!stated(filter) || (stated(job) && overlaps(job, filter))) &&
      (!filter.paidOnly || (stated(job) && job.budgetMax !== 0)) &&
      (!filter.currency || (filter.currency === job.currency && filter.budgetPeriod === job.budgetPeriod));
    const merged = (...parts) => fc.tuple(...parts).map((values) => Object.assign({}, ...values));
    const filters = merged(range, fc.oneof(pay, fc.constant({})), fc.record({ paidOnly: fc.boolean() }));
    const jobs = Object.fromEntries(
      fc.sample(merged(range, pay), { seed: 1, numRuns: 40 }).map((job, index) => [`job ${index}`, job]),
    );
    const expected = (filter) =>
      Object.keys(jobs)
        .filter((title) => matches(jobs[title], filter))
        .sort();

    const watchers = [];
    for (const filter of fc.sample(filters, { seed: 2, numRuns: 10 })) {
      const person = await server.person();
      await person.call(api.createSavedSearch, { body: { filter } });
      watchers.push({ person, filter });
    }
    await postAll(jobs);

    for (const { person, filter } of watchers) expect(await alertsOf(person)).toEqual(expected(filter));
    const agrees = fc.asyncProperty(
      filters,
      async (filter) => void expect(await find(filter)).toEqual(expected(filter)),
    );
    await fc.assert(agrees, { seed: 3, numRuns: 100 });
  });

  test('types combine, and remote with a place means either', async () => {
    await postAll({
      a: { artType: 'film', location: 'São Paulo, Brazil' },
      b: { artType: 'music', jobType: 'contract', remote: true },
      c: { artType: 'design', location: 'Łódź' },
    });
    expect(await find({ artType: ['film', 'music'] })).toEqual(['a', 'b']);
    expect(await find({ artType: ['film', 'music'], jobType: 'contract' })).toEqual(['b']);
    expect(await find({ location: 'sao paulo' })).toEqual(['a']);
    expect(await find({ remote: true })).toEqual(['b']);
    expect(await find({ remote: true, location: 'lodz' })).toEqual(['b', 'c']);
    expect(await find({ remote: false, q: ' ', location: '' })).toEqual(['a', 'b', 'c']);
  });

  test.each([
    { budgetMin: 'lots' },
    { budgetMin: 9, budgetMax: 1 },
    { artType: 'dance' },
    { sort: 'pay' },
    { cursor: 'nonsense' },
  ])('%j is refused', async (query) =>
    expect((await reader.attempt(api.listJobs, { query })).status).toBe(400),
  );
});

describe('keywords', () => {
  test('match the title, description, skills, place and poster, by prefix and without accents', async () => {
    await postAll({
      Illustrator: { description: 'A sci-fi sleeve.', skills: ['Risograph'], location: 'São Paulo' },
      Runner: {},
    });
    for (const q of ['ILLUS', 'scifi', 'riso sleeve', 'sao paulo', 'atelie illustrator!'])
      expect(await find({ q })).toEqual(['Illustrator']);
    for (const q of ['%', "' | !", 'illustrator runner']) expect(await find({ q })).toEqual([]);
  });

  test('miss no match of any prefix, page after page', async () => {
    const words = ['qua', 'quart', 'quartz', 'quasar', 'qa', 'жёлтый', 'quo-vadis'];
    const poster = await server.person();
    const posted = [];
    for (const chosen of fc.sample(fc.subarray(words, { minLength: 1 }), { numRuns: 25, seed: 7 })) {
      const { id } = await postJob(poster, { title: 'Prefixed', description: chosen.join(' ') });
      posted.push({ id, chosen });
    }
    for (const word of words) {
      for (let letters = 2; letters <= word.length; letters++) {
        const typed = word.slice(0, letters);
        const found = await poster.all(api.listJobs, { query: { q: `prefixed ${typed}`, limit: 5 } });
        const expected = posted.filter(({ chosen }) => chosen.some((each) => each.startsWith(typed)));
        expect(found.map(({ id }) => id).sort(), typed).toEqual(expected.map(({ id }) => id).sort());
      }
    }
  });

  test("follow a job's edit and its poster's new name", async () => {
    const { Runner } = await postAll({ Runner: {} });
    await poster.call(api.editJob, { params: { id: Runner.id }, body: { title: 'Gaffer' } });
    await poster.call(api.updateProfile, { params: { id: poster.id }, body: { displayName: 'Blue Room' } });
    expect([
      await find({ q: 'blue gaffer' }),
      await find({ q: 'atelie' }),
      await find({ q: 'runner' }),
    ]).toEqual([['Gaffer'], [], []]);
  });
});

describe('the list', () => {
  test('sorts by newest or closing soon, and pages through ties', async () => {
    await postAll({ late: { deadline: '2027-05-01' }, never: {}, soon: { deadline: '2027-03-02' } });
    expect(await inOrder({ limit: 1 })).toEqual(['soon', 'never', 'late']);
    expect(await inOrder({ limit: 1, sort: 'closing' })).toEqual(['soon', 'late', 'never']);
    await postProject(poster, Array(7).fill({}));
    for (const sort of ['newest', 'closing']) {
      const ids = (await reader.all(api.listJobs, { query: { sort, limit: 3 } })).map(({ id }) => id);
      expect([ids.length, new Set(ids).size]).toEqual([10, 10]);
    }
  });

  test('counts up to a cap', async () => {
    for (let made = 0; made < 4; made++) await postProject(poster, Array(25).fill({}));
    expect((await reader.call(api.countJobs)).total).toEqual({ count: 100, more: false });
    await postJob(poster);
    expect((await reader.call(api.countJobs)).total).toEqual({ count: 100, more: true });
  });

  test('finds matches, in order, that lie behind thousands of newer jobs', async () => {
    await postAll({ 'Luthier a': {}, 'Luthier b': {}, 'Luthier c': {} });
    await sql`insert into jobs (id, poster_id, status, title, description, art_type, job_type, created_at)
      select gen_random_uuid(), ${poster.id}, 'open', 'Filler', '', 'visual_art', 'freelance', ${server.clock.now()}::timestamptz + interval '1 ms'
      from generate_series(1, 8500)`.execute(server.ctx.db);
    server.clock.advance(1);
    await postAll({ 'Luthier d': {}, 'Luthier e': {}, 'Luthier f': {} });
    for (const limit of [1, 2, 20]) {
      const titles = await inOrder({ q: 'luthier', artType: 'visual_art', limit });
      expect(titles.map((title) => title.at(-1)).join('')).toBe('fedcba');
    }
  });

  test('leaves out drafts, closed and reported jobs, and those of a blocked poster', async () => {
    const { closed, reported } = await postAll({
      open: {},
      draft: { status: 'draft' },
      closed: {},
      reported: {},
    });
    await poster.call(api.closeJob, { params: { id: closed.id } });
    await report(reader, 'job', reported.id);
    expect(await find({})).toEqual(['open']);
    expect((await reader.call(api.countJobs)).total.count).toBe(1);
    await block(poster, reader);
    expect(await find({})).toEqual([]);
    expect((await reader.attempt(api.listProfileJobs, { params: { id: poster.id } })).status).toBe(404);
  });
});

describe('saving', () => {
  test('a saved job is set, not toggled, and stays listed after it closes', async () => {
    const params = { id: (await postJob(poster)).id };
    await Promise.all([0, 1].map(() => reader.call(api.saveJob, { params })));
    await poster.call(api.closeJob, { params });
    expect(await reader.all(api.listSavedJobs)).toMatchObject([{ ...params, saved: true, status: 'closed' }]);
    await reader.call(api.unsaveJob, { params });
    expect(await reader.all(api.listSavedJobs)).toEqual([]);
  });

  test('a saved search notifies once for each match that is published, until it is deleted', async () => {
    const save = (filter) => reader.call(api.createSavedSearch, { body: { filter } });
    const searches = [
      await save({ q: 'edit', location: 'lisbon', remote: true }),
      await save({ q: 'editor', artType: ['film'] }),
    ];
    const { 'Editor draft': draft } = await postAll({
      'Editor both': { artType: 'film', remote: true },
      'Editor here': { location: 'Lisbon' },
      'Editor away': { location: 'Oslo' },
      'Editor draft': { status: 'draft', remote: true },
      Gaffer: { artType: 'film', remote: true },
    });
    expect(await alertsOf(reader)).toEqual(['Editor both', 'Editor here']);
    await poster.call(api.publishJob, { params: { id: draft.id } });

    for (const { id } of searches) await reader.call(api.deleteSavedSearch, { params: { id } });
    await postAll({ 'Editor late': { remote: true } });
    expect(await alertsOf(reader)).toEqual(['Editor both', 'Editor draft', 'Editor here']);
  });

  test('the same search is saved once, and there is a limit', async () => {
    const save = (filter) => reader.attempt(api.createSavedSearch, { body: { filter } });
    const twins = await Promise.all([
      save({ artType: ['film', 'music'] }),
      save({ artType: ['music', 'film'], remote: false }),
    ]);
    expect(twins[1].body.id).toBe(twins[0].body.id);
    for (let made = 1; made < JOB_LIMITS.savedSearches; made++) await save({ budgetMin: made });
    expect((await save({ q: 'more' })).body.code).toBe('limit_reached');
  });
});
