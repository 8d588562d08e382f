import { APP_SCHEME } from '@creative-network/contract';
import {
  findFocusedRoute,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { deviceKey } from '@/shared/device';
import {
  openScreen,
  STACK_PATHS,
  TAB_PATHS,
  WEB_ROOT,
  type RootParams,
  type ScreenName,
} from '@/shared/routes';
import type { SessionStage } from '@/shared/services';

const WAITING_LINK_KEY = deviceKey('waiting-link');
const { Welcome, Onboarding, ...signedInPaths } = STACK_PATHS;
const path = Platform.OS === 'web' ? WEB_ROOT : undefined;

type LinkConfig = LinkingOptions<RootParams>['config'];

const CONFIGS: Record<SessionStage, LinkConfig> = {
  signedOut: { path, screens: { Welcome } },
  onboarding: { path, screens: { Onboarding } },
  // The tabs lie under a screen that was opened by its link, so Back always has somewhere to go.
  signedIn: { path, initialRouteName: 'Tabs', screens: { Tabs: { screens: TAB_PATHS }, ...signedInPaths } },
};

export function linkingFor(stage: SessionStage): LinkingOptions<RootParams> {
  // A phone's opening link is held instead. The navigator would give up on it after 150 ms on a slow start,
  // and would open it again at each later sign-in. A browser does not use `getInitialURL`.
  return {
    prefixes: [`${APP_SCHEME}://`],
    config: CONFIGS[stage],
    getInitialURL: () => null,
    // The navigator's own listener would give the link's parameters to the screen in front, with its state kept.
    subscribe() {
      const listener = Linking.addEventListener('url', ({ url }) =>
        stage === 'signedIn' ? openScreenAt(url) : void holdLink(url),
      );
      return () => listener.remove();
    },
  };
}

function stateOf(url: string): InitialState | undefined {
  return getStateFromPath<RootParams>(url.replace(/^(https?:\/\/[^/]+|[\w.]+:\/\/)/, ''), CONFIGS.signedIn);
}

function openScreenAt(url: string): void {
  const state = stateOf(url);
  const route = state && findFocusedRoute(state);
  if (route) openScreen(...([route.name, route.params] as Parameters<typeof openScreen>));
}

/** Keeps a link that needs a sign-in first. It goes to the device, since a browser leaves the page to sign in. */
async function holdLink(url: string | null): Promise<void> {
  if (url && stateOf(url)) await AsyncStorage.setItem(WAITING_LINK_KEY, url);
}

export async function holdOpeningLink(): Promise<void> {
  await holdLink(await Linking.getInitialURL());
}

/** The screen that the app was started for. */
export async function openingScreen(): Promise<ScreenName> {
  const state = stateOf((await Linking.getInitialURL()) ?? '');
  return (state && (findFocusedRoute(state)?.name as ScreenName | undefined)) ?? 'Home';
}

export async function takeHeldLink(): Promise<InitialState | undefined> {
  const url = await AsyncStorage.getItem(WAITING_LINK_KEY);
  await AsyncStorage.removeItem(WAITING_LINK_KEY);
  return url ? stateOf(url) : undefined;
}
