import { api, type ServerFrame } from '@creative-network/contract';
import { useEffect } from 'react';
import { onFrame } from '@/shared/services';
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

function handle(frame: ServerFrame): void {
  switch (frame.type) {
    case 'ready':
      return resendWaiting();
    case 'message.ack':
      setTimeout(() => void settleWithoutEcho(frame.clientId), ECHO_WAIT_MS);
      return updateOutgoing(frame.clientId, { status: 'sent' });
    case 'message.error':
      return updateOutgoing(frame.clientId, { status: 'failed', refusal: frame.message });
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
    const fail = (): void => updateOutgoing(oldest.clientId, { status: 'failed' });
    const timer = setTimeout(fail, oldest.triedAt + FAIL_AFTER_MS - Date.now());
    return () => clearTimeout(timer);
  }, [oldest]);

  return null;
}
