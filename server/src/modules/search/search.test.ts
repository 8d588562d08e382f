import { api } from '@creative-network/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { ids, insertPosts } from '../../../test/discovery.ts';
import { makeGroup } from '../../../test/groups.ts';
import { useServer } from '../../../test/harness.ts';
import { block, connect } from '../../../test/network.ts';
import { publish } from '../../../test/posts.ts';
import { DAY } from '../../platform/clock.ts';
import { SAMPLED_ROWS } from './newest-matches.ts';

const server = useServer();
let reader, painter, director;

const work = async (query, client = reader) =>
  ids(await client.all(api.searchWork, { query: { limit: 2, ...query } }));
const people = async (query) => ids(await reader.all(api.searchPeople, { query: { limit: 1, ...query } }));
const addProject = (owner, body) => owner.call(api.addPortfolioProject, { body });

async function later(create) {
  server.clock.advance(1_000);
  return create();
}

beforeAll(async () => {
  reader = await server.person();
  painter = await server.person({
    displayName: 'Søren Müller',
    location: 'São Paulo',
    disciplines: ['visual_art'],
  });
  director = await server.person({ displayName: 'Aiko Tanaka', location: 'Kyoto', disciplines: ['film'] });
  await painter.call(api.updateProfile, { params: { id: painter.id }, body: { availability: 'freelance' } });
  await director.call(api.updateProfile, { params: { id: director.id }, body: { availability: 'not_now' } });
});

describe('work', () => {
  test('finds posts and portfolio projects by text and alt text, newest first', async () => {
    const picture = await painter.upload();
    const post = await later(() => publish(painter, { text: 'The Lighthouse at dusk' }));
    const project = await later(() =>
      addProject(director, { title: 'Keepers', description: 'Three lighthouses' }),
    );
    const described = await later(() =>
      publish(painter, { text: '', mediaIds: [picture.id], alts: { [picture.id]: 'A red lighthouse' } }),
    );

    expect(await reader.all(api.searchWork, { query: { q: ' LIGHTH', limit: 1 } })).toMatchObject([
      { type: 'post', id: described.id, author: { id: painter.id } },
      { type: 'project', id: project.id, profile: { id: director.id } },
      { type: 'post', id: post.id },
    ]);
    expect(await work({ q: 'dusk, lighthouse!' })).toEqual([post.id]);
    expect(await work({ q: 'lighthouse', discipline: 'film' })).toEqual([project.id]);
    expect(await work({ q: 'lighthouse', location: 'sao paulo' })).toEqual([described.id, post.id]);
    expect(await work({ q: 'lighthouse', available: true })).toEqual([described.id, post.id]);
    expect(await work({ q: 'lighthouse', available: false })).toHaveLength(3);
  });

  test('a tag finds exactly that tag, and typed words find it too', async () => {
    const tagged = await later(() => publish(painter, { text: 'Day one #Ink' }));
    const project = await later(() => addProject(painter, { title: 'Birds', description: 'In #ink.' }));
    const longer = await later(() => publish(painter, { text: '#inktober in ink' }));
    expect(await work({ tag: '#INK' })).toEqual([project.id, tagged.id]);
    expect(await work({ tag: 'inktober' })).toEqual([longer.id]);
    expect(await work({ q: '#ink' })).toEqual([longer.id, project.id, tagged.id]);
    expect(await work({ tag: "'" })).toEqual([]);
  });

  test('includes your own and your connections’ work, and nothing that you may not see', async () => {
    const [friend, blocked] = [await server.person(), await server.person()];
    await connect(reader, friend);
    await block(reader, blocked);
    const text = 'Etching';
    const own = await later(() => publish(reader, { text }));
    const friends = await later(() => publish(friend, { text }));
    const group = await makeGroup(painter, { privacy: 'private' }, [friend]);
    const inGroup = await later(() => publish(painter, { text, groupId: group.id }));
    await publish(blocked, { text });
    await addProject(blocked, { title: text });
    await publish(painter, { text, sharedPostId: own.id });
    await painter.call(api.deletePost, { params: { id: (await publish(painter, { text })).id } });

    expect(await work({ q: text })).toEqual([friends.id, own.id]);
    expect(await work({ q: text }, friend)).toContain(inGroup.id);
  });

  test('a place with many creators gives the same work as one with few', async () => {
    const post = await publish(director, { text: 'Kabuki' });
    await publish(painter, { text: 'Kabuki' });
    const kyoto = () => Promise.all([work({ q: 'kabuki', location: 'kyoto' }), work({ location: 'kyoto' })]);
    const withFew = await kyoto();
    expect(withFew[0]).toEqual([post.id]);

    await sql`insert into profiles (id, account_id, kind, handle, display_name, created_at, place)
      select gen_random_uuid(), account_id, 'business', 'local' || n, 'Local', created_at, place
      from profiles, generate_series(1, 250) n where id = ${director.id}`.execute(server.ctx.db);
    expect(await kyoto()).toEqual(withFew);
  });

  test('pages through exactly the matches, however common each word is', async () => {
    const works = Array.from({ length: SAMPLED_ROWS * 3 }, (_, n) => {
      const has = { oboe: n % 5 > 0, harp: n % 11 === 0, zither: n < 4 || n % (SAMPLED_ROWS + 1) < 2 };
      const words = Object.keys(has).filter((word) => has[word]);
      const discipline = n % 3 ? 'film' : 'music';
      return { words, discipline, age: DAY + n, text: `Sketch ${words.join(' ')}`, id: '' };
    });
    // Every seventh becomes a project, which counts as film like its creator.
    const posted = await insertPosts(server, director, works);
    works.forEach((each, n) => Object.assign(each, { id: posted[n] }, n % 7 === 0 && { discipline: 'film' }));
    const projects = posted.filter((_, n) => n % 7 === 0);
    await sql`with moved as (delete from posts where id = any(${projects}) returning *)
      insert into portfolio_projects (id, profile_id, title, position, created_at, search)
      select id, author_id, text, 0, created_at, search from moved`.execute(server.ctx.db);

    const search = fc.record({
      words: fc.subarray(['oboe', 'harp', 'zither'], { minLength: 1 }),
      discipline: fc.constantFrom(undefined, 'film', 'music'),
    });
    await fc.assert(
      fc.asyncProperty(search, async ({ words, discipline }) => {
        const expected = works.filter(
          (each) =>
            words.every((word) => each.words.includes(word)) &&
            (discipline ?? each.discipline) === each.discipline,
        );
        const limit = Math.min(50, Math.ceil(expected.length / 4) || 1);
        expect(await work({ q: words.join(' '), discipline, limit })).toEqual(ids(expected));
      }),
      { seed: 7, numRuns: 20 },
    );
  });
});

describe('people', () => {
  test('puts the exact handle first, then names, then headlines and skills', async () => {
    const exact = await later(() => server.person({ handle: 'mira', displayName: 'M. L.' }));
    const named = await later(() => server.person({ displayName: 'Mira Lens' }));
    const byHandle = await later(() => server.person({ handle: 'the_mirage' }));
    const headline = await later(() => server.person({ headline: 'Assistant to Mira' }));
    const skilled = await later(() => server.person());
    await skilled.call(api.addSkill, { body: { name: 'Miramar lighting' } });

    expect(await people({ q: '@Mira' })).toEqual(ids([exact, byHandle, named, skilled, headline]));
    await named.call(api.updateProfile, { params: { id: named.id }, body: { displayName: 'Nora Lens' } });
    await block(exact, reader);
    expect(await people({ q: 'mira' })).toEqual(ids([byHandle, skilled, headline]));
  });

  test('ignores accents, and browses by filters alone', async () => {
    expect(await people({ q: 'soren mull' })).toEqual([painter.id]);
    expect(await people({ available: true })).toEqual([painter.id]);
    expect(await people({ discipline: 'Film', location: 'kyo' })).toEqual([director.id]);
    expect(await people({ q: 'aiko', location: 'sao paulo' })).toEqual([]);
  });
});

test.each(['%', '_', '*', "' | !", '\\', '():&'])('%s finds nothing', async (q) => {
  expect([await work({ q }), await people({ q })]).toEqual([[], []]);
});
