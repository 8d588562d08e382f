import { api } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { ConnectionPicker, useOpenChat } from '@/features/network';
import { EmptyState, IconButton, PagedList, PersonRow, Screen } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { useActiveProfile, usePagedQuery } from '@/shared/services';
import { ConversationRow } from '../../components/ConversationRow';
import { useOutbox } from '../../services/outbox';

export function InboxScreen(): ReactElement {
  const readerId = useActiveProfile().id;
  const inbox = usePagedQuery(api.listConversations, {}, { offline: true });
  const failed = useOutbox(({ messages }) => messages).filter(
    ({ status, profileId }) => status === 'failed' && profileId === readerId,
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const start = useOpenChat(() => setIsChoosing(false));
  const choose = (): void => setIsChoosing(true);

  return (
    <Screen title="Inbox" actions={<IconButton icon="md:add" label="New message" onPress={choose} />}>
      <PagedList
        query={inbox}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            readerId={readerId}
            hasFailed={failed.some(({ conversationId }) => conversationId === conversation.id)}
            onPress={() => openScreen('Chat', { conversationId: conversation.id })}
          />
        )}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title="No messages yet"
            message="You can write to your connections, and in the groups that you join."
            action={{ label: 'Start a chat', onPress: choose }}
          />
        }
      />
      <ConnectionPicker
        title="New message"
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        renderPerson={(profile) => (
          <PersonRow profile={profile} onPress={() => start.mutate({ body: { profileId: profile.id } })} />
        )}
      />
    </Screen>
  );
}
