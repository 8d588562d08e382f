import { api } from '@creative-network/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openScreen } from '@/shared/routes';
import { choose, openApp, person } from '../../../test/app';

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

test("a visitor reads a creator's work, history and posts, then asks to connect", async () => {
  const mira = await person({ displayName: 'Mira Lens', availability: 'freelance', links: ['mira.example'] });
  await mira.call(api.addPortfolioProject, { body: { title: 'Tides', description: 'Ink on paper' } });
  await mira.call(api.addExperience, {
    body: { role: 'Gaffer', organization: 'Kiln', startDate: '2020-03-01' },
  });
  await mira.call(api.createPost, { body: { text: 'A study in blue' } });
  await openApp(await person({ displayName: 'Vic Visitor' }), 'Profile', { profileId: mira.id });

  expect(await screen.findByRole('link', { name: 'mira.example' })).toBeOnTheScreen();
  expect(screen.getByText('Open to freelance')).toBeOnTheScreen();
  await press('Connect with Mira Lens');
  expect(await screen.findByRole('button', { name: 'Pending' })).toBeOnTheScreen();

  for (const [name, content] of [
    ['Experience', 'Mar 2020 – Present'],
    ['Posts', 'A study in blue'],
    ['Portfolio', 'Tides'],
  ]) {
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByText(content)).toBeOnTheScreen();
  }
  await press('Tides');
  expect(await screen.findByText('Ink on paper')).toBeOnTheScreen();
  expect((await mira.call(api.listProfileViews)).items).toMatchObject([
    { viewer: { displayName: 'Vic Visitor' } },
  ]);
});

test('the owner edits the header, and reorders by button and by drag', async () => {
  const me = await person();
  for (const name of ['Ink', 'Oil', 'Clay']) await me.call(api.addSkill, { body: { name } });
  const params = { id: me.id };
  const skills = async () =>
    (await me.call(api.getProfileSections, { params })).skills.map(({ name }) => name);
  await openApp(me, 'EditProfile');

  await press('Details');
  fireEvent.changeText(await screen.findByLabelText('Rate'), '25.50');
  await press('Save');
  await press('Skills');
  expect((await me.call(api.getProfile, { params })).rate).toMatchObject({ amount: 25.5, period: 'daily' });

  await press('More for Clay');
  await choose('Move to top');
  await waitFor(async () => expect(await skills()).toEqual(['Clay', 'Ink', 'Oil']));

  fireEvent(screen.getByRole('button', { name: 'Edit Ink' }), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });
  const drag = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({
    state,
    translationY: -500,
  }));
  act(() => fireGestureHandler(getByGestureTestId('drag-handle'), drag));
  await waitFor(async () => expect(await skills()).toEqual(['Oil', 'Clay', 'Ink']));
});

test('a request is accepted in Network, and its sender is blocked and unblocked', async () => {
  const [me, pat] = [await person(), await person({ displayName: 'Pat' })];
  await pat.call(api.requestConnection, { body: { addresseeId: me.id } });
  await openApp(me, 'Network', { tab: 'requests' });
  await press('Accept Pat');
  expect(await screen.findByText('No requests')).toBeOnTheScreen();

  act(() => openScreen('Profile', { profileId: pat.id }));
  expect(await screen.findByRole('button', { name: 'Message Pat' })).toBeOnTheScreen();
  await press('More');
  await choose(`Block @${(await pat.call(api.getMe)).profiles[0].handle}`);
  await choose('Block');
  expect(await screen.findByText('Pat is blocked')).toBeOnTheScreen();

  act(() => openScreen('Blocked'));
  await press('Unblock Pat');
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  act(() => openScreen('Viewers'));
  expect(await screen.findByText('No views yet')).toBeOnTheScreen();
});
