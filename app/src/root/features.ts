import { applicationsFeature } from '@/features/applications';
import { authFeature } from '@/features/auth';
import { chatFeature } from '@/features/chat';
import { discoveryFeature } from '@/features/discovery';
import { groupsFeature } from '@/features/groups';
import { jobsFeature } from '@/features/jobs';
import { mediaFeature } from '@/features/media';
import { menuFeature } from '@/features/menu';
import { networkFeature } from '@/features/network';
import { notificationsFeature } from '@/features/notifications';
import { postsFeature } from '@/features/posts';
import { profileFeature } from '@/features/profile';
import { safetyFeature } from '@/features/safety';
import { searchFeature } from '@/features/search';
import { settingsFeature } from '@/features/settings';
import { switcherFeature } from '@/features/switcher';
import { preloadScreens, type Feature, type ScreenName } from '@/shared/routes';
import type { ComponentType } from 'react';
import { LiveConnection } from './LiveConnection';
import { ScreenChanges } from './ScreenChanges';

const features: Feature[] = [
  applicationsFeature,
  authFeature,
  chatFeature,
  discoveryFeature,
  groupsFeature,
  jobsFeature,
  mediaFeature,
  menuFeature,
  networkFeature,
  notificationsFeature,
  postsFeature,
  profileFeature,
  safetyFeature,
  searchFeature,
  settingsFeature,
  switcherFeature,
];

const screens = new Map(features.flatMap((feature) => Object.entries(feature.screens)));

export const backgrounds: ComponentType[] = [
  ...features.flatMap((feature) => feature.Background ?? []),
  LiveConnection,
  ScreenChanges,
];

/** Asks for a screen's code and its first replies, without waiting for either. */
export function prefetchFor(name: ScreenName): void {
  void preloadScreens([name]);
  for (const feature of features) feature.prefetch?.[name]?.();
}

export function screensNamed<Name extends ScreenName>(
  names: Name[],
): { name: Name; component: ComponentType }[] {
  return names.flatMap((name) => {
    const component = screens.get(name) as ComponentType | undefined;
    return component ? [{ name, component }] : [];
  });
}
