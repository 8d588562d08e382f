import { api } from '@creative-network/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { keepToken } from '@/shared/device/tokenStore';
import { openScreen } from '@/shared/routes';
import { refreshTopics } from '@/shared/services';
import { account, choose, openApp, person, startApp } from '../../../test/app';
import { fetchOverNode, registerInSheet } from '../../../test/browser-sheet';

jest.mock('expo-web-browser');

const WELCOME = 'Sign in or create account';

async function signInThroughSheet(name: string, tamper = (url: string) => url) {
  globalThis.fetch = fetchOverNode;
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url) => ({
    type: 'success',
    url: await registerInSheet(tamper(url), `${name}.${Platform.OS}@example.test`),
  }));
  await startApp();
  fireEvent.press(await screen.findByRole('button', { name: WELCOME }));
}

test("a first sign-in through the provider's sheet leads to Onboarding", async () => {
  await signInThroughSheet('first');
  expect(await screen.findByRole('button', { name: 'Create profile' })).toBeOnTheScreen();
});

test.each(['nonce', 'state'])('an answer with another %s is refused', async (param) => {
  await signInThroughSheet(param, (url) => url.replace(`${param}=`, `${param}=other`));
  expect(await screen.findByText(/^Sign-in failed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: WELCOME })).toBeOnTheScreen();
});

test('onboarding refuses a taken handle at its field, then creates the profile', async () => {
  const other = await person();
  const taken = (await other.call(api.getMe)).profiles[0].handle;
  const newcomer = await account();
  await openApp(newcomer);

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Mira Léns');
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('mira_lens');
  fireEvent.changeText(screen.getByLabelText('Handle'), ` @${taken.toUpperCase()}`);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Photography' }));
  fireEvent.press(screen.getByRole('button', { name: 'Create profile' }));
  expect(await screen.findByText('Handle taken')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Handle'), `${taken}_2`);
  fireEvent.press(screen.getByRole('button', { name: 'Create profile' }));
  expect(await screen.findByRole('tab', { name: 'Menu' })).toBeOnTheScreen();
  expect((await newcomer.call(api.getMe)).profiles).toMatchObject([
    { displayName: 'Mira Léns', handle: `${taken}_2` },
  ]);
});

test('a session that ended elsewhere returns to Welcome', async () => {
  const mira = await person();
  await openApp(mira, 'Menu');
  await mira.call(api.signOut);
  await act(() => refreshTopics('account'));
  expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
});

test('a token that the keychain kept through a reinstall is not used', async () => {
  await keepToken((await person()).token);
  await AsyncStorage.clear();
  await startApp();
  expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
});

test('signing out warns of a draft, then leaves nothing of the account on the device', async () => {
  const mira = await person({ displayName: 'Mira Lens' });
  await openApp(mira, 'CreateBusinessProfile');
  fireEvent.changeText(await screen.findByLabelText('Business name'), 'Secret Studio');
  act(() => openScreen('Settings'));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(await screen.findByText('Sign out and lose 1 unsent item?')).toBeOnTheScreen();
  await choose('Sign out anyway');

  expect(await screen.findByText(WELCOME)).toBeOnTheScreen();
  const kept = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(kept).not.toMatch(new RegExp(`Secret Studio|Mira Lens|${mira.id}`));
  await waitFor(() => expect(mira.call(api.getMe)).rejects.toMatchObject({ status: 401 }));
});
