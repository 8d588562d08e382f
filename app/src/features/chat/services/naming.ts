import type { Conversation, ProfileCard } from '@creative-network/contract';

/** The name and picture that stand for a conversation. */
export function faceOf({ group, profile }: Conversation): Pick<ProfileCard, 'displayName' | 'avatarUrl'> {
  if (group) return { displayName: group.name, avatarUrl: group.coverUrl };
  return profile ?? { displayName: 'Deleted profile', avatarUrl: null };
}
