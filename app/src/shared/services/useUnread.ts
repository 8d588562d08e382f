import { api } from '@creative-network/contract';
import { useActiveProfile, useProfiles } from './sessionState';
import { useApiQuery } from './useApiQuery';

interface Unread {
  notifications: number;
  messages: number;
}

/** Returns a function that gives the unread counts of any of the account's profiles. */
export function useUnread(): (profileId: string) => Unread {
  const { data } = useApiQuery(api.getBadges, {}, { offline: true, staleTime: 5_000 });
  return (profileId) =>
    data?.profiles.find((counts) => counts.profileId === profileId) ?? { notifications: 0, messages: 0 };
}

/** Notifications that wait for the account's other profiles. */
export function useUnreadElsewhere(): number {
  const unreadFor = useUnread();
  const active = useActiveProfile();
  const others = useProfiles().filter((profile) => profile.id !== active.id);
  return others.reduce((total, profile) => total + unreadFor(profile.id).notifications, 0);
}
