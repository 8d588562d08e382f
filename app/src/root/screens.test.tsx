import { api, APP_SCHEME } from '@creative-network/contract';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef, STACK_PATHS, TAB_PATHS, type ScreenName } from '@/shared/routes';
import { account, openApp, person, startApp } from '../../test/app';
import appConfig from '../../app.json';

/** Mira, with something of her own for every screen to show. */
async function populate() {
  const mira = await person({ displayName: 'Mira Lens' });
  const tomas = await person({ displayName: 'Tomas Reyes' });
  const { id: requestId } = await tomas.call(api.requestConnection, { body: { addresseeId: mira.id } });
  await mira.call(api.acceptConnection, { params: { id: requestId } });
  await tomas.call(api.recordProfileView, { params: { id: mira.id } });

  const post = await mira.call(api.createPost, { body: { text: 'Harbour at dawn' } });
  const onPost = { params: { id: post.id } };
  await Promise.all([
    tomas.call(api.likePost, onPost),
    mira.call(api.likePost, onPost),
    mira.call(api.savePost, onPost),
  ]);

  const role = {
    title: 'Gaffer',
    description: 'Light the deck.',
    artType: 'film',
    jobType: 'freelance',
  } as const;
  const project = await mira.call(api.createProject, {
    body: { title: 'Night Ferry', brief: 'A short.', roles: [role] },
  });
  const jobId = project.roles[0].id;
  return {
    mira,
    postId: post.id,
    jobId,
    projectId: project.id,
    application: await tomas.call(api.applyToJob, {
      params: { id: jobId },
      body: { coverNote: 'I own the lamps' },
    }),
    work: await mira.call(api.addPortfolioProject, { body: { title: 'Salt Marsh' } }),
    group: await mira.call(api.createGroup, {
      body: { name: 'Analog Club', description: 'Film only', privacy: 'public' },
    }),
    conversation: await mira.call(api.openConversation, { body: { profileId: tomas.id } }),
  };
}

type World = Awaited<ReturnType<typeof populate>>;
type Visit = (world: World) => [expected: string | RegExp, params?: object];

const VISITS: Record<Exclude<ScreenName, 'Welcome' | 'Onboarding'>, Visit> = {
  Home: () => [/Harbour at dawn/],
  Discovery: () => ['Trending'],
  Jobs: () => ['Post job'],
  Notifications: () => [/liked your post/],
  Menu: () => ['Switch profile'],
  Settings: () => ['Group invitations'],
  CreateBusinessProfile: () => ['Business name'],
  Composer: () => ['Publish'],
  PostDetail: ({ postId }) => [/Harbour at dawn/, { postId }],
  PostLikers: ({ postId }) => ['Tomas Reyes', { postId }],
  Saved: () => [/Harbour at dawn/],
  Liked: () => [/Harbour at dawn/],
  Search: () => [/Harbour at dawn/, { q: 'harbour', tab: 'work' }],
  Profile: ({ mira }) => ['Salt Marsh', { profileId: mira.id }],
  EditProfile: () => ['Edit profile'],
  PortfolioProject: ({ work }) => ['Salt Marsh', { projectId: work.id }],
  Viewers: () => ['Tomas Reyes'],
  Network: () => ['Tomas Reyes'],
  Blocked: () => [/blocked/],
  Reported: () => ['Nothing is reported'],
  JobForm: () => ['Posting as'],
  JobDetail: ({ jobId }) => ['Light the deck.', { jobId }],
  Project: ({ projectId }) => ['A short.', { projectId }],
  MyJobs: () => ['Gaffer', { tab: 'posted' }],
  SavedJobs: () => [/No saved jobs/],
  Applicants: ({ jobId }) => ['Tomas Reyes', { jobId }],
  Application: ({ application }) => ['I own the lamps', { applicationId: application.id }],
  Groups: () => ['Analog Club'],
  GroupDetail: ({ group }) => ['Film only', { groupId: group.id }],
  CreateGroup: () => [/^Description/],
  Inbox: () => ['No messages yet'],
  Chat: ({ conversation }) => ['Tomas Reyes', { conversationId: conversation.id }],
};

let world: World;
beforeAll(async () => void (world = await populate()));

async function expectScreen(name: string, text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe(name);
}

test('every screen with a link is visited here', () => {
  expect([...Object.keys(VISITS), 'Welcome', 'Onboarding'].sort()).toEqual(
    Object.keys({ ...TAB_PATHS, ...STACK_PATHS }).sort(),
  );
});

test('Welcome opens', async () => {
  await startApp();
  await expectScreen('Welcome', 'Sign in or create account');
});

test('Onboarding opens', async () => {
  await openApp(await account());
  await expectScreen('Onboarding', 'Create profile');
});

test.each(Object.keys(VISITS))('%s opens', async (name) => {
  const [expected, params] = VISITS[name](world);
  await openApp(world.mira, name, params);
  await expectScreen(name, expected);
});

test("a link in the app's own scheme opens its screen, with the tabs under it", async () => {
  expect(appConfig.expo.scheme).toBe(APP_SCHEME);
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`${APP_SCHEME}://jobs/${world.jobId}`);
  await openApp(world.mira);
  await expectScreen('JobDetail', 'Light the deck.');
  act(() => navigationRef.goBack());
  await expectScreen('Home', /Harbour at dawn/);
});

test('a link that arrives while the app is open lies over the screen in front, even one of its own kind', async () => {
  const other = await world.mira.call(api.createPost, { body: { text: 'Fog on the pier' } });
  await openApp(world.mira, 'PostDetail', { postId: other.id });
  await expectScreen('PostDetail', /Fog on the pier/);
  const [, receive] = jest.mocked(Linking.addEventListener).mock.lastCall;
  for (const path of ['sign-in?code=1', 'posts/%E0', `posts/${world.postId}`, `posts/${world.postId}`])
    await act(async () => receive({ url: `${APP_SCHEME}://${path}` }));
  await expectScreen('PostDetail', /Harbour at dawn/);
  act(() => navigationRef.goBack());
  await expectScreen('PostDetail', /Fog on the pier/);
});

test('a link that arrives at Welcome opens after signing in', async () => {
  await startApp();
  const [, receive] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => receive({ url: `${APP_SCHEME}://jobs/${world.jobId}` }));
  screen.unmount();
  await openApp(world.mira);
  await expectScreen('JobDetail', 'Light the deck.');
});
