import { api, SECTION_LIMITS } from '@creative-network/contract';
import { describe, expect, it } from 'vitest';
import { makeGroup } from '../../../test/groups.ts';
import { useServer } from '../../../test/harness.ts';
import { connect, request } from '../../../test/network.ts';
import { like, publish, share } from '../../../test/posts.ts';
import { DAY, HOUR } from '../../platform/clock.ts';
import { matchesSearch } from '../../platform/text-search.ts';

const server = useServer();
const two = () => Promise.all([server.person(), server.person()]);
const read = (reader, { id }) => reader.call(api.getProfile, { params: { id } });
const sectionsOf = (reader, { id }) => reader.call(api.getProfileSections, { params: { id } });
const edit = (me, body) => me.attempt(api.updateProfile, { params: { id: me.id }, body });
const open = (viewer, { id }) => viewer.call(api.recordProfileView, { params: { id } });

async function isFoundBy(table, { id }, column, typed) {
  const query = server.ctx.db.selectFrom(table).select('id').where('id', '=', id);
  return (await query.where(matchesSearch(column, typed)).execute()).length === 1;
}

describe('the header', () => {
  it('changes what is sent, keeps what is left out and clears what is null or blank', async () => {
    const me = await server.person({ headline: 'Painter', bio: 'Oils', location: 'Porto' });
    const [avatar, cover] = [await me.upload(), await me.upload('panorama.jpg')];
    const rate = { amount: 25.5, currency: 'USD', period: 'hourly' };
    await edit(me, { avatarMediaId: avatar.id, coverMediaId: cover.id, availability: 'freelance', rate });
    const { body } = await edit(me, { headline: ' ', location: 'São Paulo', avatarMediaId: null });

    expect(body).toMatchObject({
      headline: null,
      bio: 'Oils',
      availability: 'freelance',
      rate,
      avatarUrl: null,
    });
    expect((await fetch(body.coverUrl)).status).toBe(200);
    expect((await edit(me, {})).body).toEqual(body);
    expect((await edit(me, { rate: null })).body.rate).toBeNull();
    expect(await isFoundBy('profiles', me, 'place', 'sao paulo')).toBe(true);
    expect(await isFoundBy('profiles', me, 'search', 'painter')).toBe(false);
  });

  it('takes links as people type them, and only web addresses', async () => {
    const me = await server.person();
    const links = [
      ' Example.com ',
      'example.com',
      'HTTP://www.Vimeo.com/Mira?x=1',
      'atelier.example:8080/é',
      'bücher.example',
    ];
    expect((await edit(me, { links })).body.links).toEqual([
      'https://example.com',
      'http://www.vimeo.com/Mira?x=1',
      'https://atelier.example:8080/é',
      'https://bücher.example',
    ]);
    const refused = [
      'javascript:alert(1)',
      'javascript://a.example/%0Aalert(1)',
      'ftp://a.example',
      'mailto:a@b.example',
      'https://bank.example@evil.example',
      'my site',
      '@mira',
      '',
    ];
    for (const link of refused) {
      expect((await edit(me, { links: [link] })).body.fields, link).toEqual({
        'links.0': 'Enter a web address, such as example.com',
      });
    }
  });

  it("refuses a taken handle, an inexact rate, another's picture and another's profile", async () => {
    const [me, other] = await two();
    const { handle } = await read(me, other);
    expect((await edit(me, { handle: `@${handle.toUpperCase()}` })).body.fields).toEqual({
      handle: 'Handle taken',
    });
    expect(
      (await edit(me, { rate: { amount: 10.5, currency: 'JPY', period: 'daily' } })).body.fields,
    ).toEqual({
      'rate.amount': 'JPY has no decimal places',
    });
    expect((await edit(me, { coverMediaId: (await other.upload()).id })).status).toBe(400);
    const foreign = await me.attempt(api.updateProfile, { params: { id: other.id }, body: { bio: 'Mine' } });
    expect(foreign.status).toBe(403);
  });

  it('says how the reader stands with it, and tells only the owner of sibling profiles', async () => {
    const [a, b] = await two();
    const studio = await a.studio();
    const stateOf = async (reader, subject) => (await read(reader, subject)).relationship.state;
    expect([await stateOf(a, a), await stateOf(a, studio), await stateOf(b, a)]).toEqual([
      'self',
      'sibling',
      'none',
    ]);

    const { id } = await request(a, b);
    expect((await read(b, a)).relationship).toEqual({ state: 'incoming', connectionId: id });
    expect(await stateOf(a, b)).toBe('outgoing');
    await b.call(api.acceptConnection, { params: { id } });
    expect([await stateOf(a, b), await stateOf(b, studio)]).toEqual(['connected', 'none']);
  });

  it('counts works, likes and connections, but nothing private or deleted', async () => {
    const [me, fan] = await two();
    const leaver = await server.person();
    await connect(me, fan);
    await connect(leaver, me);
    await leaver.call(api.deleteAccount);
    const group = await makeGroup(me, { privacy: 'private' }, [fan]);
    const posts = [await publish(me), await publish(me), await publish(me, { groupId: group.id })];
    for (const post of posts) await like(fan, post);
    await me.call(api.deletePost, { params: { id: posts[1].id } });
    await share(me, await publish(fan));
    await me.call(api.addPortfolioProject, { body: { title: 'Tides' } });

    expect((await read(fan, me)).counts).toEqual({
      works: 2,
      likes: 1,
      connections: 1,
      posts: 2,
      openJobs: 0,
    });
  });
});

describe('sections', () => {
  const cases = {
    portfolio: [
      api.addPortfolioProject,
      api.editPortfolioProject,
      api.deletePortfolioProject,
      (title, mediaId) => ({ title, year: 2024, mediaIds: [mediaId] }),
    ],
    gallery: [
      api.addGalleryItem,
      api.editGalleryItem,
      api.deleteGalleryItem,
      (caption, mediaId) => ({ caption, mediaId }),
    ],
    experience: [
      api.addExperience,
      api.editExperience,
      api.deleteExperience,
      (role) => ({ role, organization: 'Kiln', startDate: '2020-03-14' }),
    ],
    education: [
      api.addEducation,
      api.editEducation,
      api.deleteEducation,
      (institution) => ({ institution, startYear: 2015, endYear: 2019 }),
    ],
    skills: [api.addSkill, api.editSkill, api.deleteSkill, (name) => ({ name })],
  };

  it.each(Object.keys(cases))(
    'adds once, edits, reorders and deletes in %s, for its owner only',
    async (section) => {
      const [add, replace, remove, fields] = cases[section];
      const [me, other] = await two();
      const { id: mediaId } = await me.upload();
      const items = [];
      for (const name of ['One', 'Two', 'Three']) {
        const body = { ...fields(name, mediaId), clientId: crypto.randomUUID() };
        items.push(await me.call(add, { body }));
        expect(await me.call(add, { body })).toEqual(items.at(-1));
      }
      const [one, second, three] = items.map(({ id }) => id);
      expect(items[2]).toMatchObject({ ...fields('Three', mediaId), profileId: me.id, order: 2 });

      const theirs = fields('Theirs', (await other.upload()).id);
      expect((await other.attempt(replace, { params: { id: one }, body: theirs })).status).toBe(404);
      expect((await other.attempt(remove, { params: { id: one } })).status).toBe(404);
      await other.call(api.reorderSection, { body: { section, ids: [second] } });
      expect((await sectionsOf(other, me))[section]).toEqual(items);

      await me.call(replace, { params: { id: one }, body: fields('First', mediaId) });
      await me.call(api.reorderSection, { body: { section, ids: [three, crypto.randomUUID()] } });
      await me.call(remove, { params: { id: second } });
      expect((await sectionsOf(other, me))[section]).toMatchObject([
        { id: three, order: 0 },
        { id: one, order: 1, ...fields('First', mediaId) },
      ]);
    },
  );

  it('names the field at fault', async () => {
    const me = await server.person();
    const fieldsOf = async (endpoint, body) =>
      Object.keys((await me.attempt(endpoint, { body })).body.fields);
    const role = { role: 'Gaffer', organization: 'Kiln' };
    expect(
      await fieldsOf(api.addExperience, { ...role, startDate: '2020-02-01', endDate: '2020-01-31' }),
    ).toEqual(['endDate']);
    expect(await fieldsOf(api.addExperience, { ...role, startDate: '2021-02-29' })).toEqual(['startDate']);
    expect(await fieldsOf(api.addExperience, { ...role, startDate: '0000-01-01' })).toEqual(['startDate']);
    expect(await fieldsOf(api.addEducation, { institution: 'RCA', startYear: 2020, endYear: 2019 })).toEqual([
      'endYear',
    ]);
    expect(await fieldsOf(api.addPortfolioProject, { title: 'Tides', year: 24 })).toEqual(['year']);
    expect(await fieldsOf(api.addGalleryItem, { mediaId: (await me.upload('resume.pdf')).id })).toEqual([
      'mediaId',
    ]);
  });

  it('keeps skills unique, and search up to date with them', async () => {
    const me = await server.person();
    const { id } = await me.call(api.addSkill, { body: { name: 'Décor painting' } });
    const repeat = await me.attempt(api.addSkill, { body: { name: ' decor   PAINTING' } });
    expect(repeat.body.fields).toEqual({ name: 'You already list this skill' });
    expect(await isFoundBy('profiles', me, 'search', 'decor')).toBe(true);

    await me.call(api.editSkill, { params: { id }, body: { name: 'Gilding' } });
    await edit(me, { displayName: 'Mira Lens' });
    expect(await isFoundBy('profiles', me, 'search', 'decor')).toBe(false);
    expect(await isFoundBy('profiles', me, 'search', 'mira gild')).toBe(true);
    await me.call(api.deleteSkill, { params: { id } });
    expect(await isFoundBy('profiles', me, 'search', 'gild')).toBe(false);
  });

  it('holds its limit when adds race', async () => {
    const me = await server.person();
    const body = { institution: 'RCA', startYear: 2020 };
    const replies = await Promise.all(
      Array.from({ length: SECTION_LIMITS.education + 3 }, () => me.attempt(api.addEducation, { body })),
    );
    expect(replies.filter((reply) => reply.body.code === 'limit_reached')).toHaveLength(3);
    expect((await sectionsOf(me, me)).education.map(({ order }) => order)).toEqual([
      ...Array(SECTION_LIMITS.education).keys(),
    ]);
  });

  it('posts a project to the feed once, and again after that post is deleted', async () => {
    const [me, other] = await two();
    const mediaIds = [(await me.upload()).id, (await me.upload('resume.pdf')).id];
    const alts = { [mediaIds[0]]: 'A harbour at dusk' };
    const project = await me.call(api.addPortfolioProject, {
      body: { title: 'Tides', year: 2024, description: 'Ink', mediaIds, alts },
    });
    const params = { id: project.id };
    expect(await isFoundBy('portfolio_projects', project, 'search', 'tides harbour')).toBe(true);
    expect((await other.attempt(api.postPortfolioProject, { params })).status).toBe(404);

    const [{ postId }] = await Promise.all([1, 2].map(() => me.call(api.postPortfolioProject, { params })));
    expect(await me.all(api.getFeed)).toMatchObject([
      {
        id: postId,
        text: 'Tides (2024)\n\nInk',
        mediaIds,
        media: [{ alt: 'A harbour at dusk' }, { alt: null }],
      },
    ]);
    expect((await read(other, me)).counts.works).toBe(1);

    await me.call(api.deletePost, { params: { id: postId } });
    expect(await other.call(api.getPortfolioProject, { params })).toMatchObject({
      postId: null,
      profile: { id: me.id },
    });
    expect((await read(other, me)).counts.works).toBe(1);
    expect((await me.call(api.postPortfolioProject, { params })).postId).toEqual(expect.any(String));
  });
});

describe('viewers', () => {
  it('acceptance check 6: two visits in a day are one view, and your own are none', async () => {
    const [a, b] = await two();
    await Promise.all([open(b, a), open(b, a), open(a, a), open(await a.studio(), a)]);
    await read(await server.person(), a);
    expect(await a.all(api.listProfileViews)).toMatchObject([{ viewedId: a.id, viewer: { id: b.id } }]);
  });

  it("starts a new day at the viewed account's midnight, and forgets after 90 days", async () => {
    server.clock.set('2027-03-01T14:30:00Z');
    const [inTokyo, inUtc] = await two();
    const visitor = await server.person();
    await inTokyo.call(api.reportTimeZone, { body: { timeZone: 'Asia/Tokyo' } });
    for (const step of [0, HOUR]) {
      server.clock.advance(step);
      await Promise.all([open(visitor, inTokyo), open(visitor, inUtc)]);
    }
    expect(await inTokyo.all(api.listProfileViews, { query: { limit: 1 } })).toHaveLength(2);
    expect(await inUtc.all(api.listProfileViews)).toHaveLength(1);

    // Moving the views back keeps the sessions alive.
    server.clock.advance(-90 * DAY + HOUR / 2);
    await open(inUtc, visitor);
    server.clock.advance(-DAY);
    await open(inTokyo, visitor);
    server.clock.set('2027-03-01T15:30:00Z');
    expect(await visitor.all(api.listProfileViews)).toMatchObject([{ viewerId: inUtc.id }]);
    await server.runTask('drop-old-views');
    const kept = server.ctx.db
      .selectFrom('profile_views')
      .select('viewer_id')
      .where('viewed_id', '=', visitor.id);
    expect(await kept.execute()).toEqual([{ viewer_id: inUtc.id }]);
  });
});
