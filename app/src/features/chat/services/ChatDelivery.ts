import { api, type ServerFrame } from '@creative-network/contract';
import { useEffect } from 'react';
import { isOnScreen, openScreen } from '@/shared/routes';
import { activeProfileId, onFrame, showToast, switchProfile } from '@/shared/services';
import { addToHistory, refetch } from './history';
import {
  discardMessage,
  FAIL_AFTER_MS,
  findOutgoing,
  resendWaiting,
  updateOutgoing,
  useOutbox,
} from './outbox';

/** A message normally follows its acknowledgement at once, but a repeated one is only acknowledged. */
const ECHO_WAIT_MS = 1_000;

async function settleWithoutEcho(clientId: string): Promise<void> {
  if (!findOutgoing(clientId)) return;
  await Promise.all([refetch(api.listMessages), refetch(api.listConversations)]);
  discardMessage(clientId);
}

/** Someone who has moved on from the chat would otherwise believe that it was sent. */
function fail(clientId: string, refusal?: string): void {
  const message = findOutgoing(clientId);
  if (!message) return;
  updateOutgoing(clientId, { status: 'failed', refusal });
  const { profileId, conversationId } = message;
  if (profileId === activeProfileId() && isOnScreen(conversationId)) return;
  showToast('A message was not sent', {
    label: 'Open',
    onPress: () => {
      switchProfile(profileId);
      openScreen('Chat', { conversationId });
    },
  });
}

function handle(frame: ServerFrame): void {
  switch (frame.type) {
    case 'ready':
      return resendWaiting();
    case 'message.ack':
      setTimeout(() => void settleWithoutEcho(frame.clientId), ECHO_WAIT_MS);
      return updateOutgoing(frame.clientId, { status: 'sent' });
    case 'message.error':
      return fail(frame.clientId, frame.message);
    case 'message.new':
      addToHistory(frame.profileId, frame.message);
      if (frame.message.senderId === frame.profileId) discardMessage(frame.message.clientId);
      return void refetch(api.listConversations);
    case 'read':
      return void refetch(api.listConversations);
  }
}

/** Sends, receives and times out messages for all of the account's profiles, whichever screen shows. */
export function ChatDelivery(): null {
  const oldest = useOutbox(({ messages }) => messages.find(({ status }) => status === 'sending'));

  useEffect(() => onFrame(handle), []);

  useEffect(() => {
    if (!oldest) return undefined;
    const timer = setTimeout(() => fail(oldest.clientId), oldest.triedAt + FAIL_AFTER_MS - Date.now());
    return () => clearTimeout(timer);
  }, [oldest]);

  return null;
}
