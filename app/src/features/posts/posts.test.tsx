import { api } from '@creative-network/contract';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { openScreen } from '@/shared/routes';
import { countUnsent, refreshTopics, switchProfile } from '@/shared/services';
import { choose, openApp, person } from '../../../test/app';
import { flushOutbox } from './services/outbox';
import { excerptOf } from './services/wording';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const publish = (author, body = {}) =>
  author.call(api.createPost, { body: { text: 'Colour studies', ...body } });

afterEach(() => onlineManager.setOnline(true));

test('a first post is written, liked, discussed, saved and deleted', async () => {
  await openApp(await person({ displayName: 'Mira Lens' }));
  expect(await screen.findByText('Connect with creatives to fill your feed')).toBeOnTheScreen();
  await press('New post');
  expect(await screen.findByRole('button', { name: 'Publish' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Text'), 'a'.repeat(3001));
  expect(await screen.findByText('A post can be at most 3,000 characters')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Text'), 'Colour studies #setdesign');
  await press('Publish');

  await press('Like, 0 likes');
  await press('Save');
  await press('Comment, 0 comments');
  fireEvent.changeText(await screen.findByLabelText('Write a comment'), 'More soon');
  await press('Send');
  await press('Delete comment');
  await choose('Delete');
  expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
  await press('1 like');
  expect(await screen.findByRole('heading', { name: 'Likes' })).toBeOnTheScreen();

  act(() => openScreen('Liked'));
  const tile = await screen.findByRole('button', { name: 'Post by Mira Lens: Colour studies #setdesign' });
  fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await choose('Delete post');
  await choose('Delete');
  expect(await screen.findByText('Nothing liked yet')).toBeOnTheScreen();
  act(() => openScreen('Saved'));
  expect(await screen.findByText('Post unavailable')).toBeOnTheScreen();
});

test('whatever happens between taps, each profile sees and ends with what it last chose', async () => {
  const mira = await person();
  const profiles = [mira, await mira.addProfile({ kind: 'business' })];
  const params = { id: (await publish(await person())).id };
  await openApp(mira, 'PostDetail', { postId: params.id });
  const chosen = profiles.map(() => ({ liked: false, saved: false }));
  let active = 0;

  async function tap(mark: 'liked' | 'saved', on: RegExp, off: RegExp) {
    const [before, after] = chosen[active][mark] ? [on, off] : [off, on];
    await press(before);
    chosen[active][mark] = !chosen[active][mark];
    expect(screen.getByRole('button', { name: after })).toBeOnTheScreen();
  }
  const steps = {
    like: () => tap('liked', /^Unlike/, /^Like/),
    save: () => tap('saved', /^Unsave$/, /^Save$/),
    switch: () => act(() => switchProfile(profiles[(active = 1 - active)].id)),
    disconnect: () => act(() => onlineManager.setOnline(false)),
    reconnect: () => act(() => onlineManager.setOnline(true)),
    refetch: () => void refreshTopics('posts'),
  };
  for (const step of [steps.like, steps.switch, steps.save]) await step();

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.constantFrom('like', 'like', ...Object.keys(steps)), { minLength: 8 }),
      async (names) => {
        for (const name of names) await steps[name]();
        await steps.reconnect();
        await act(flushOutbox);
        await waitFor(() => expect(countUnsent()).toBe(0));
        const likeCount = chosen.filter(({ liked }) => liked).length;
        for (const [index, profile] of profiles.entries()) {
          expect(await profile.call(api.getPost, { params })).toMatchObject({ ...chosen[index], likeCount });
        }
      },
    ),
    { seed: 8, numRuns: 5, endOnFailure: true },
  );
});

test.each([
  ['Short enough', 'Short enough'],
  [`${'a'.repeat(275)} #setdesign`, `${'a'.repeat(275)}…`],
  ['1\n2\n3\n4\n5\n6\n7', '1\n2\n3\n4\n5\n6…'],
  ['🎨'.repeat(300), `${'🎨'.repeat(280)}…`],
])('an excerpt cuts neither a tag nor a character (%#)', (text, excerpt) => {
  expect(excerptOf(text)).toBe(excerpt);
});
