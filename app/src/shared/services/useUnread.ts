import { api } from '@creative-network/contract';
import { useApiQuery } from './useApiQuery';

export interface Unread {
  notifications: number;
  messages: number;
}

/** Returns a function that gives the unread counts of any of the account's profiles. */
export function useUnread(): (profileId: string) => Unread {
  const { data } = useApiQuery(api.getBadges, {}, { offline: true, staleTime: 5_000 });
  return (profileId) =>
    data?.profiles.find((counts) => counts.profileId === profileId) ?? { notifications: 0, messages: 0 };
}
