import {
  api,
  type Connection,
  type ProfileCard,
  type Relationship,
  type Suggestion,
} from '@creative-network/contract';
import { confirm } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import {
  isolate,
  refreshTopics,
  showToast,
  updateCached,
  useActiveProfile,
  useApiMutation,
  usePagedQuery,
  type ApiMutation,
  type PagedQuery,
} from '@/shared/services';

type ConnectionChange = (typeof api)[
  'requestConnection' | 'acceptConnection' | 'declineConnection' | 'withdrawConnection'];

export const STRANGERS: Relationship = { state: 'none', connectionId: null };

export function relationshipOf({ id, status, profile, requesterId }: Connection): Relationship {
  if (status === 'accepted') return { state: 'connected', connectionId: id };
  if (status !== 'pending') return STRANGERS;
  return { state: requesterId === profile.id ? 'incoming' : 'outgoing', connectionId: id };
}

function outcomeOf({ status, profile }: Connection): string {
  const name = isolate(profile.displayName);
  return {
    pending: `Request sent to ${name}`,
    accepted: `You and ${name} are connected`,
    declined: 'Request declined',
    withdrawn: 'Request withdrawn',
  }[status];
}

export function useConnectionChange<E extends ConnectionChange>(endpoint: E): ApiMutation<E> {
  const actingId = useActiveProfile().id;
  return useApiMutation(endpoint, {
    refresh: ['profiles', 'posts', 'notifications'],
    onSuccess(reply) {
      const connection = reply as Connection;
      const relationship = relationshipOf(connection);
      updateCached(
        api.getProfile,
        (seen) => (seen.id === connection.profile.id ? { ...seen, relationship } : seen),
        actingId,
      );
      showToast(outcomeOf(connection));
    },
    onError(error) {
      // The other side may have acted first, and then the button is out of date.
      if (!error.isTemporary) void refreshTopics('connections', 'profiles');
      return false;
    },
  });
}

/** Returns a function that asks, then removes. */
export function useRemoveConnection(): (connectionId: string, profile: ProfileCard) => Promise<void> {
  const remove = useApiMutation(api.removeConnection, {
    refresh: ['profiles', 'posts', 'chat'],
    successMessage: 'Connection removed',
  });
  return async (id, profile) => {
    const isSure = await confirm({
      title: `Remove ${isolate(profile.displayName)}?`,
      message: "Their posts leave your feed, and you can't message each other until you connect again.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isSure) remove.mutate({ params: { id } });
  };
}

export function useOpenChat(onOpened?: () => void): ApiMutation<typeof api.openConversation> {
  return useApiMutation(api.openConversation, {
    onSuccess: ({ id }) => {
      onOpened?.();
      openScreen('Chat', { conversationId: id });
    },
  });
}

export function useSuggestions(): PagedQuery<Suggestion> {
  return usePagedQuery(api.listSuggestions);
}
