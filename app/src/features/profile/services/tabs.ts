import {
  type Profile,
  type ProfileKind,
  type ProfileSection,
  type ProfileSections,
} from '@creative-network/contract';
import type { Choice } from '@/shared/components';
import { SECTIONS } from './wording';

export type ProfileTab = ProfileSection | 'posts' | 'jobs';

const PERSONAL_TABS: ProfileTab[] = [
  'portfolio',
  'jobs',
  'gallery',
  'experience',
  'education',
  'skills',
  'posts',
];

const STUDIO_TABS: ProfileTab[] = [
  'portfolio',
  'jobs',
  'gallery',
  'posts',
  'skills',
  'experience',
  'education',
];

function labelOf(tab: ProfileTab): string {
  if (tab === 'posts') return 'Posts';
  return tab === 'jobs' ? 'Jobs' : SECTIONS[tab].label;
}

/** Jobs come second, where a phone shows them without scrolling. A person has that tab only while hiring. */
export function tabsOf(kind: ProfileKind, isHiring: boolean): Choice<ProfileTab>[] {
  const personal = PERSONAL_TABS.filter((tab) => tab !== 'jobs' || isHiring);
  return (kind === 'business' ? STUDIO_TABS : personal).map((value) => ({ value, label: labelOf(value) }));
}

/** The first tab with something in it, work before history. */
export function openingTab({ kind, counts }: Profile, sections: ProfileSections): ProfileTab {
  const sizeOf = (tab: ProfileTab): number => {
    if (tab === 'posts') return counts.posts;
    return tab === 'jobs' ? counts.openJobs : sections[tab].length;
  };
  const order: ProfileTab[] =
    kind === 'business'
      ? STUDIO_TABS
      : ['portfolio', 'gallery', 'posts', 'experience', 'skills', 'education'];
  return order.find((tab) => sizeOf(tab) > 0) ?? 'portfolio';
}
