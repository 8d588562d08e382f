import { api } from '@creative-network/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { person } from '../../../test/app';
import { call } from './apiClient';
import { useFormDraft } from './drafts';
import { formatAgo, formatCount, formatDate, isolate, toDate, toDay } from './format';
import { withinCaps } from './offlineCache';
import { keyOf, queryClient, refreshTopics } from './queryCache';
import { setProfiles, switchProfile, useSessionToken } from './sessionState';
import { hideToast, useToast, withRetry } from './toast';
import { usePagedQuery } from './useApiQuery';

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

async function ownerWithStudio() {
  const owner = await person();
  const studio = await owner.addProfile({ kind: 'business' });
  useSessionToken.setState({ token: owner.token });
  setProfiles((await owner.call(api.getMe)).profiles);
  return { owner, studio };
}

test("a reply that was asked for before a switch never shows as the new profile's", async () => {
  const { owner, studio } = await ownerWithStudio();
  await owner.call(api.createPost, { body: { text: 'Mine' } });
  await studio.call(api.createPost, { body: { text: "The studio's" } });

  const seen: string[] = [];
  const { result } = renderHook(
    () => {
      const feed = usePagedQuery(api.getFeed, {}, { keepPrevious: true });
      seen.push(...feed.items.map((post) => post.text));
      return feed;
    },
    { wrapper },
  );
  act(() => switchProfile(studio.id));
  await waitFor(() => expect(result.current.items).toHaveLength(1));
  expect(new Set(seen)).toEqual(new Set(["The studio's"]));

  act(() => switchProfile(owner.id));
  expect(result.current.items).toEqual([]);
  await waitFor(() => expect(result.current.items).toMatchObject([{ text: 'Mine' }]));
});

test.each(['before', 'after'])('the next page arrives when a refresh starts just %s it', async (when) => {
  const { owner } = await ownerWithStudio();
  for (const text of ['One', 'Two', 'Three']) await owner.call(api.createPost, { body: { text } });
  const { result } = renderHook(() => usePagedQuery(api.getFeed, { query: { limit: 1 } }), { wrapper });
  await waitFor(() => expect(result.current.items).toHaveLength(1));

  act(() => {
    if (when === 'before') void refreshTopics(api.getFeed.topic);
    result.current.loadMore();
    if (when === 'after') void refreshTopics(api.getFeed.topic);
  });
  await waitFor(() => expect(result.current.items).toMatchObject([{ text: 'Three' }, { text: 'Two' }]));
  expect(queryClient.isFetching()).toBe(0);
});

test('a failed write offers Retry, unless it has ended the session', async () => {
  const { owner } = await ownerWithStudio();
  async function actionAfterFailing() {
    hideToast();
    const saving = call(api.saveJob, { params: { id: owner.id } });
    withRetry(() => saving);
    await saving.catch(() => undefined);
    return useToast.getState().current?.action?.label;
  }
  expect(await actionAfterFailing()).toBe('Retry');
  await owner.call(api.signOut);
  expect(await actionAfterFailing()).toBeUndefined();
  expect(useSessionToken.getState().token).toBeNull();
});

describe('a form draft', () => {
  const openForm = () =>
    renderHook(() => {
      const form = useForm({ defaultValues: { title: '' } });
      return { form, draft: useFormDraft('job', form) };
    });
  const type = (opened, title: string) => act(() => opened.result.current.form.setValue('title', title));
  function titleOnOpening() {
    const opened = openForm();
    const title = opened.result.current.form.getValues('title');
    opened.unmount();
    return title;
  }

  test('comes back with its client id, for its own profile only', async () => {
    const { studio } = await ownerWithStudio();
    const first = openForm();
    type(first, 'Gaffer');
    const { clientId } = first.result.current.draft;
    first.unmount();

    const second = openForm();
    expect(second.result.current.form.getValues('title')).toBe('Gaffer');
    expect(second.result.current.draft).toMatchObject({ clientId, wasRestored: true });
    second.unmount();

    switchProfile(studio.id);
    expect(titleOnOpening()).toBe('');
  });

  test("goes along with a switch, without destroying the other profile's", async () => {
    const { owner, studio } = await ownerWithStudio();
    switchProfile(studio.id);
    const earlier = openForm();
    type(earlier, 'Editor');
    earlier.unmount();

    switchProfile(owner.id);
    const opened = openForm();
    type(opened, 'Gaffer');
    act(() => switchProfile(studio.id));
    expect(opened.result.current.form.getValues('title')).toBe('Gaffer');
    act(() => opened.result.current.draft.clear());
    opened.unmount();

    expect(titleOnOpening()).toBe('Editor');
    switchProfile(owner.id);
    expect(titleOnOpening()).toBe('');
  });
});

test("the offline cache keeps a list's first page, and drops the oldest single things when it is full", () => {
  const kept = (queryKey, data, dataUpdatedAt) => ({ queryKey, state: { data, dataUpdatedAt } });
  const feed = kept(keyOf(api.getFeed, 'a', {}, true), { pages: ['one', 'two'], pageParams: [null, 'c'] }, 0);
  const profile = (by: string, at: number) =>
    kept(keyOf(api.getProfile, by, { params: { id: String(at) } }, false), 'x'.repeat(120_000), at);

  const result = withinCaps([profile('a', 2), profile('a', 3), profile('a', 4), profile('b', 1), feed]);
  expect(result.map(({ state }) => state.dataUpdatedAt)).toEqual([0, 4, 3, 1]);
  expect(result[0].state.data).toEqual({ pages: ['one'], pageParams: [null] });
});

test('days, ages, counts and right-to-left names are written as people expect', () => {
  expect(toDay(toDate('2027-03-14'))).toBe('2027-03-14');
  expect(formatDate('2027-03-14')).toBe('14 Mar 2027');
  const now = new Date(2027, 2, 14, 12);
  const ago = (minutes: number) => formatAgo(new Date(now.getTime() - minutes * 60_000).toISOString(), now);
  expect([-2, 59, 60, 2880, 14_400, 144_000].map(ago)).toEqual([
    'Just now',
    '59m ago',
    '1h ago',
    '2d ago',
    '4 Mar',
    '4 Dec 2026',
  ]);
  expect([999, 1_099, 1_250, 999_999, 1_500_000].map(formatCount)).toEqual([
    '999',
    '1K',
    '1.2K',
    '999K',
    '1.5M',
  ]);
  expect(['Mira', 'استوديو نور'].map(isolate)).toEqual(['Mira', '\u2068استوديو نور\u2069']);
});
