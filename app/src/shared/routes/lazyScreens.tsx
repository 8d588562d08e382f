import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { accountStoresRestored } from '../services/accountStore';
import type { Feature, ScreenName } from './params';

type Screens = Feature['screens'];

const loaders = new Map<ScreenName, () => Promise<unknown>>();

/**
 * Screens that a browser fetches apart from the first load. A phone has them in its one bundle.
 * `React.lazy` would not do: it never tries again after a failure, and it delays even a screen that is already here.
 */
export function lazyScreens<Name extends ScreenName>(
  load: () => Promise<Required<Pick<Screens, NoInfer<Name>>>>,
  names: Name[],
): Screens {
  let loaded: Screens | undefined;

  async function fetchScreens(): Promise<Screens> {
    const screens = await load();
    await accountStoresRestored();
    loaded = screens;
    return screens;
  }
  for (const name of names) loaders.set(name, fetchScreens);

  function standInFor(name: Name): ComponentType {
    return function LazyScreen(props: object): ReactElement | null {
      const [screens, setScreens] = useState(() => loaded);
      const [failure, setFailure] = useState<unknown>();
      useEffect(() => void fetchScreens().then(setScreens, setFailure), []);
      if (failure) throw failure;
      const Screen = screens?.[name] as ComponentType | undefined;
      return Screen ? <Screen {...props} /> : null;
    };
  }
  return Object.fromEntries(names.map((name) => [name, standInFor(name)]));
}

/** Fetches screens ahead of need, all unless some are named, so that they open at once and with no network. */
export async function preloadScreens(names = [...loaders.keys()]): Promise<void> {
  await Promise.allSettled(names.map((name) => loaders.get(name)?.()));
}
