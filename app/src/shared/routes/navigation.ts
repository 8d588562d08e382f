import {
  CommonActions,
  createNavigationContainerRef,
  getPathFromState,
  StackActions,
} from '@react-navigation/native';
import { serverUrl } from '../device/serverUrl';
import type { RootParams, ScreenName, ScreenParams, StackParams } from './params';
import { STACK_PATHS, TAB_PATHS, WEB_ROOT } from './paths';

export const navigationRef = createNavigationContainerRef<RootParams>();

type Destination<Names extends ScreenName = ScreenName> = {
  [Name in Names]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[Names];

/** Opens any screen from anywhere. A double tap opens it once. */
export function openScreen(...[name, params]: Destination): void {
  if (name in TAB_PATHS) {
    navigationRef.dispatch(CommonActions.navigate('Tabs', { screen: name, params }, { pop: true }));
    return;
  }
  const current = navigationRef.getCurrentRoute();
  if (current?.name === name && JSON.stringify(current.params) === JSON.stringify(params)) return;
  navigationRef.dispatch(StackActions.push(name, params));
}

/** Opens a screen in place of this one, as when a form gives way to what it made. */
export function replaceScreen(...[name, params]: Destination<keyof StackParams>): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

/** Whether the screen in front was opened for the thing with this id. */
export function isOnScreen(id: string): boolean {
  return Object.values(navigationRef.getCurrentRoute()?.params ?? {}).includes(id);
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** A screen's web address, to share. */
export function linkTo(...[name, params]: Destination<keyof StackParams>): string {
  const config = { path: WEB_ROOT, screens: STACK_PATHS };
  return serverUrl + getPathFromState<StackParams>({ routes: [{ name, params }] }, config);
}
