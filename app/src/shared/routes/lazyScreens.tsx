import { use, type ComponentType, type ReactElement } from 'react';
import { accountStoresRestored } from '../services/accountStore';
import type { Feature, ScreenName } from './params';

type Screens = Feature['screens'];

const loaders: (() => Promise<unknown>)[] = [];
const failures = new Set<() => void>();

/** Screens that a browser fetches apart from the first load. A phone has them in its one bundle. */
export function lazyScreens<Name extends ScreenName>(
  load: () => Promise<Required<Pick<Screens, NoInfer<Name>>>>,
  names: Name[],
): Screens {
  let loaded: Screens | undefined;
  let loading: Promise<Screens> | undefined;

  function start(): Promise<Screens> {
    loading ??= load().then(
      async (screens) => {
        await accountStoresRestored();
        loaded = screens;
        return screens;
      },
      (error: unknown) => {
        failures.add(() => (loading = undefined));
        throw error;
      },
    );
    return loading;
  }
  loaders.push(start);

  function standInFor(name: Name): ComponentType {
    return function LazyScreen(props: object): ReactElement {
      // Reading the module's state here is the point, so the compiler must not cache it.
      'use no memo';
      const Screen = (loaded ?? use(start()))[name] as ComponentType;
      return <Screen {...props} />;
    };
  }
  return Object.fromEntries(names.map((name) => [name, standInFor(name)]));
}

/** Fetches every screen ahead of need, and again those that failed, so that all open at once and with no network. */
export async function preloadScreens(): Promise<void> {
  for (const forget of failures) forget();
  failures.clear();
  await Promise.allSettled(loaders.map((start) => start()));
}
