import { randomUUID } from 'node:crypto';
import { api, type Endpoint } from '@creative-network/contract';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Modal } from 'react-native';
import { App } from '@/root/App';
import { keepToken } from '@/shared/device/tokenStore';
import { navigationRef, openScreen } from '@/shared/routes';
import { call, setProfiles, switchProfile, type Args } from '@/shared/services';

type ProfileFields = Partial<Args<typeof api.createProfile>['body']>;

function clientFor(token: string, id = '') {
  const callAs = <E extends Endpoint>(endpoint: E, args = {} as Args<E>) =>
    call(endpoint, args, { token, profileId: id });
  return {
    token,
    id,
    call: callAs,
    async addProfile(fields: ProfileFields = {}) {
      const handle = `p_${randomUUID().slice(0, 8)}`;
      const profile = await callAs(api.createProfile, { body: { handle, displayName: handle, ...fields } });
      return clientFor(token, profile.id);
    },
  };
}

export type Person = ReturnType<typeof clientFor>;

/** A new account that has no profile yet. */
export async function account(): Promise<Person> {
  return clientFor((await axios.get(process.env.TEST_SESSIONS_URL)).data);
}

/** A new account on the real server, acting as its personal profile. */
export async function person(fields?: ProfileFields): Promise<Person> {
  return (await account()).addProfile(fields);
}

/** Starts the app with whatever the device holds, as after a restart. */
export async function startApp() {
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Starts the whole app signed in as this person, and opens a screen if one is named. */
export async function openApp(who: Person, ...destination: Parameters<typeof openScreen> | []) {
  await keepToken(who.token);
  setProfiles((await who.call(api.getMe)).profiles);
  if (who.id) switchProfile(who.id);
  await startApp();
  if (destination.length > 0) act(() => openScreen(...destination));
}

/** Presses a button in a menu or a question. iOS acts only once the dialog has left, which no test renderer reports. */
export async function choose(name: string) {
  const button = await screen.findByRole('button', { name });
  const dialog = screen.UNSAFE_getAllByType(Modal).findLast((modal) => modal.props.visible);
  const { onDismiss } = dialog.props;
  fireEvent.press(button);
  await act(async () => onDismiss?.());
}
