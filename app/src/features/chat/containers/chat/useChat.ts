import { api, type Conversation, type Message } from '@creative-network/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  onFrame,
  sendFrame,
  useActiveProfile,
  useApiQuery,
  usePagedQuery,
  type ApiQuery,
  type PagedQuery,
} from '@/shared/services';
import { discardMessage, useOutbox, type OutgoingMessage } from '../../services/outbox';

interface Chat {
  profileId: string;
  conversation: ApiQuery<Conversation>;
  history: PagedQuery<Message>;
  /** Oldest first, then what is still on its way. */
  rows: (Message | OutgoingMessage)[];
}

/** Messages count as read only while they are in front of the reader. */
function useReadReceipts(profileId: string, conversationId: string, sequence: number | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || sequence === undefined) return undefined;
    function report(): void {
      if (focusManager.isFocused()) sendFrame({ type: 'read', profileId, conversationId, sequence });
    }
    report();
    const stops = [focusManager.subscribe(report), onFrame(({ type }) => type === 'ready' && report())];
    return () => stops.forEach((stop) => stop());
  }, [isFocused, profileId, conversationId, sequence]);
}

export function useChat(conversationId: string): Chat {
  const profileId = useActiveProfile().id;
  const params = { id: conversationId };
  const conversation = useApiQuery(api.getConversation, { params }, { offline: true });
  const history = usePagedQuery(api.listMessages, { params, query: { limit: 40 } }, { offline: true });
  const outbox = useOutbox(({ messages }) => messages);
  const stored = history.items;

  useReadReceipts(profileId, conversationId, stored[0]?.sequence);

  // A message whose acknowledgement was lost turns up in the history after a reconnect.
  useEffect(() => {
    for (const { senderId, clientId } of stored) if (senderId === profileId) discardMessage(clientId);
  }, [stored, profileId]);

  const outgoing = outbox.filter(
    (message) =>
      message.profileId === profileId &&
      message.conversationId === conversationId &&
      !stored.some(({ clientId }) => clientId === message.clientId),
  );
  return { profileId, conversation, history, rows: [...[...stored].reverse(), ...outgoing] };
}
