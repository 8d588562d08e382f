import { api, type ProfileCard, type ReportTarget, type Topic } from '@creative-network/contract';
import { confirm } from '@/shared/components';
import { activeProfileId, call, isolate, refreshTopics, showToast, withRetry } from '@/shared/services';
import { dropFromLists } from './cachedLists';

export interface SafetyTarget {
  kind: ReportTarget;
  id: string;
  /** The profile that wrote it, or the profile itself. */
  owner: ProfileCard;
}

/** What else can show each kind of thing. Discovery is left out, because a refetch would reorder it. */
export const SHOWN_IN: Record<ReportTarget, Topic[]> = {
  post: ['posts'],
  job: ['jobs', 'applications'],
  profile: [
    'safety',
    'profiles',
    'connections',
    'posts',
    'jobs',
    'applications',
    'groups',
    'chat',
    'notifications',
  ],
};

export function dismissPost(id: string, onHidden?: () => void): void {
  withRetry(async () => {
    await call(api.hidePost, { params: { id } });
    const restore = dropFromLists(id);
    onHidden?.();
    const undo = async (): Promise<void> => {
      await call(api.unhidePost, { params: { id } });
      restore();
    };
    showToast('Post hidden', { label: 'Undo', onPress: () => withRetry(undo) });
  });
}

export async function blockAfterAsking(profile: ProfileCard, onHidden?: () => void): Promise<void> {
  const name = isolate(profile.displayName);
  const blocker = { profileId: activeProfileId() };
  const isSure = await confirm({
    title: `Block ${name}?`,
    message:
      "You won't see each other or be able to get in touch, and any connection ends. They aren't told.",
    confirmLabel: 'Block',
    destructive: true,
  });
  if (!isSure) return;
  withRetry(async () => {
    await call(api.blockProfile, { params: { profileId: profile.id } }, blocker);
    dropFromLists(profile.id, blocker.profileId);
    onHidden?.();
    showToast(`${name} is blocked`);
    void refreshTopics(...SHOWN_IN.profile);
  });
}
