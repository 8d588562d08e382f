import { api } from '@creative-network/contract';
import { beforeAll, describe, expect, test } from 'vitest';
import { useServer } from '../../test/harness.ts';
import { buildWorld, READERS, type World } from '../../test/world.ts';

const server = useServer();
let world: World;
let secrets: string[];

beforeAll(async () => {
  world = await buildWorld(server);
  const accounts = await server.ctx.db.selectFrom('accounts').select(['id', 'email']).execute();
  secrets = accounts.flatMap(({ id, email }) => [id, email]);
}, 120_000);

const UNBLOCKED = ['owner', 'sibling', 'connection', 'stranger', 'member', 'invited', 'removed'];
const without = (...left) => UNBLOCKED.filter((reader) => !left.includes(reader));
const OTHERS = without('owner', 'sibling');
const INSIDERS = ['owner', 'member'];

/** Who may ever come across each of the owner's words, on any path. */
const AUDIENCES = {
  zzprofile: UNBLOCKED,
  zzportfolio: UNBLOCKED,
  zzpost: UNBLOCKED,
  zzcomment: UNBLOCKED,
  zzjob: UNBLOCKED,
  zzprivate: INSIDERS,
  zzdirect: ['owner', 'connection'],
  zztimeline: ['owner', 'connection'],
  zzdraft: ['owner'],
  zzownonly: ['owner'],
};

const of = (thing: keyof World) => () => ({ params: { id: world[thing].id } });
const ofOwner = () => ({ params: { id: world.readers.owner.id } });
const asking = (query) => () => ({ query });
const plain = () => ({});

/** An endpoint, its arguments, a word, and exactly who finds that word there (left out, the word's whole audience). */
const PATHS: [name: keyof typeof api, args: () => object, word: string, finders?: string[]][] = [
  ['getMe', plain, 'zzprofile', ['owner', 'sibling']],
  ['getMedia', of('upload'), 'resume.pdf', ['owner', 'sibling']],
  ['getProfile', ofOwner, 'zzprofile'],
  ['getProfileSections', ofOwner, 'zzportfolio'],
  ['getPortfolioProject', of('portfolio'), 'zzportfolio'],
  ['listProfileViews', plain, 'zzprofile', OTHERS],
  ['listConnections', plain, 'zzprofile', ['connection']],
  ['listSuggestions', asking({ limit: 50 }), 'zzprofile', without('owner', 'sibling', 'connection')],
  ['listBlocks', plain, 'Blocked', ['owner']],
  ['listReports', plain, 'Employer', ['owner', 'sibling']],

  ['getPost', of('post'), 'zzpost'],
  ['getPost', of('privatePost'), 'zzprivate'],
  ['getPost', of('bystanderShare'), 'zzpost'],
  ['getFeed', plain, 'zzpost', ['owner', 'connection']],
  ['getFeed', plain, 'zzprivate'],
  ['listProfilePosts', ofOwner, 'zzpost'],
  ['listGroupPosts', of('group'), 'zzprivate'],
  ['listLikers', of('bystanderPost'), 'zzprofile'],
  ['listLikers', of('privatePost'), 'Stranger', INSIDERS],
  ['listComments', of('bystanderPost'), 'zzcomment'],
  ['listComments', of('privatePost'), 'zzprivate'],
  ['listLiked', plain, 'zzpost'],
  ['listLiked', plain, 'zzprivate'],
  ['listSaved', plain, 'zzpost'],
  ['listSaved', plain, 'zzprivate'],

  ['getDiscovery', asking({ lane: 'trending' }), 'zzpost', without('owner', 'sibling', 'connection')],
  ['getDiscovery', asking({ lane: 'fresh' }), 'zzpost', without('owner', 'sibling', 'connection')],
  ['listRisingCreators', plain, 'zzprofile', without('owner', 'sibling', 'connection')],
  ['searchWork', asking({ q: 'zz' }), 'zzpost'],
  ['searchWork', asking({ q: 'zz' }), 'zzportfolio'],
  ['searchWork', asking({ q: 'zz' }), 'zzprivate'],
  ['searchPeople', asking({ q: 'zz' }), 'zzprofile'],

  ['listJobs', asking({ q: 'zz' }), 'zzjob'],
  ['countJobs', asking({ q: 'zz', budgetMin: 1, currency: 'JPY' }), '"count":1', UNBLOCKED],
  ['listPostedJobs', plain, 'zzdraft'],
  ['listSavedJobs', plain, 'zzjob'],
  ['listProfileJobs', ofOwner, 'zzjob'],
  ['listProfileProjects', ofOwner, 'zzjob'],
  ['getJob', of('job'), 'zzjob'],
  ['getJob', of('draft'), 'zzdraft'],
  ['getProject', of('project'), 'zzjob'],
  ['listSavedSearches', plain, 'zzownonly'],

  ['listMyApplications', plain, 'zzownonly'],
  ['listMyApplications', plain, 'zzjob', ['connection']],
  ['getApplication', of('sent'), 'zzownonly'],
  ['getApplication', of('received'), 'Received note', ['owner', 'connection']],
  ['listTimeline', of('received'), 'zztimeline'],
  ['listSampleChoices', plain, 'png-named', ['owner']],
  ['getHiringOverview', of('job'), 'zzjob', ['owner']],
  ['listApplicants', of('job'), 'Received note', ['owner']],
  ['listApplicants', of('employerJob'), 'zzownonly', []],
  ['listApplicantIds', of('job'), '"ids"', ['owner']],
  ['exportApplicants', of('job'), 'Received note', ['owner']],
  ['listJobInvitations', plain, 'zzjob', ['stranger']],
  ['listInvitableJobs', () => ({ params: { id: world.bystander.id } }), 'zzjob', ['owner']],

  ['listGroups', plain, 'Circle', READERS.filter((reader) => reader !== 'deleting')],
  ['getGroup', of('group'), 'Circle', READERS.filter((reader) => reader !== 'deleting')],
  ['listGroupMembers', of('group'), 'zzprofile', INSIDERS],
  ['listConversations', plain, 'zzdirect'],
  ['listConversations', plain, 'zzprivate'],
  ['getConversation', of('direct'), 'zzdirect'],
  ['listMessages', of('direct'), 'zzdirect'],
  ['listMessages', () => ({ params: { id: world.group.conversationId } }), 'zzprivate'],
  ['listNotifications', plain, 'zzprofile', OTHERS],
];

/** These answer with nothing that anyone wrote. */
const IMPERSONAL = ['getHealth', 'getSignInOptions', 'getBadges', 'getNotificationSettings'];

async function read(reader: string, name: keyof typeof api, args: object) {
  const { status, body } = await world.readers[reader].attempt(api[name], args);
  expect([200, 404, ...(reader === 'deleting' ? [401] : [])], reader).toContain(status);
  return JSON.stringify(body);
}

test('every read path is in the matrix', () => {
  const reads = Object.keys(api).filter((name) => api[name].method === 'GET');
  expect(new Set([...PATHS.map(([name]) => name), ...IMPERSONAL])).toEqual(new Set(reads));
});

test.each(PATHS.map(([name, args, word, finders]) => ({ name, args, word, finders })))(
  '$name shows $word to its audience only',
  async ({ name, args, word, finders }) => {
    const found = [];
    for (const reader of READERS) {
      const text = await read(reader, name, args());
      if (text.includes(word)) found.push(reader);
      const forbidden = Object.keys(AUDIENCES).filter((each) => !AUDIENCES[each].includes(reader));
      expect(
        [...forbidden, ...secrets].filter((each) => text.includes(each)),
        `leaked to ${reader}`,
      ).toEqual([]);
    }
    expect(found).toEqual(finders ?? AUDIENCES[word]);
  },
);

test("a private post's picture is served only on a member's own link, until they leave", async () => {
  const { member } = world.readers;
  const { url } = (await member.call(api.getPost, of('privatePost')())).media[0];
  expect((await fetch(url)).status).toBe(200);
  expect((await fetch(url.split('?')[0])).status).toBe(404);
  expect((await fetch(url.replace(member.id, world.readers.stranger.id))).status).toBe(404);
  await member.call(api.leaveGroup, of('group')());
  expect((await fetch(url)).status).toBe(404);
});

describe("while the owner's account is being deleted", () => {
  beforeAll(() => world.readers.owner.call(api.deleteAccount));

  test.each(PATHS.map(([name, args]) => ({ name, args })))(
    '$name shows nothing of theirs',
    async ({ name, args }) => {
      for (const reader of OTHERS)
        expect(await read(reader, name, args()), reader).not.toMatch(
          new RegExp(Object.keys(AUDIENCES).join('|')),
        );
    },
  );

  test('their pictures are not served, and their application is hidden', async () => {
    expect((await fetch(world.post.media[0].url)).status).toBe(404);
    expect(await world.employer.all(api.listApplicants, of('employerJob')())).toEqual([]);
  });
});
