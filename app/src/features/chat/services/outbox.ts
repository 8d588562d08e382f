import type { Media } from '@creative-network/contract';
import { createAccountStore, sendFrame } from '@/shared/services';

export const FAIL_AFTER_MS = 30_000;

export interface OutgoingMessage {
  clientId: string;
  profileId: string;
  conversationId: string;
  text: string | null;
  media: Media | null;
  /** A message is `sent` here between its acknowledgement and its arrival in the history. */
  status: 'sending' | 'sent' | 'failed';
  /** The server's reason for refusing it. */
  refusal?: string;
  triedAt: number;
}

export const useOutbox = createAccountStore<{ messages: OutgoingMessage[] }>(
  'unsent-messages',
  { messages: [] },
  ({ messages }) => messages.filter(({ status }) => status !== 'sent').length,
);

export function findOutgoing(clientId: string): OutgoingMessage | undefined {
  return useOutbox.getState().messages.find((message) => message.clientId === clientId);
}

export function updateOutgoing(clientId: string, change: Partial<OutgoingMessage>): void {
  useOutbox.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientId === clientId ? { ...message, ...change } : message,
    ),
  }));
}

export function discardMessage(clientId: string): void {
  if (!findOutgoing(clientId)) return;
  useOutbox.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientId !== clientId),
  }));
}

function transmit({ profileId, clientId, conversationId, text, media }: OutgoingMessage): void {
  sendFrame({ type: 'message.send', profileId, clientId, conversationId, text, mediaId: media?.id });
}

/** Also retries: the server stores a `clientId` once, however often it is sent. */
export function sendMessage(draft: Omit<OutgoingMessage, 'status' | 'triedAt'>): void {
  const message: OutgoingMessage = { ...draft, status: 'sending', refusal: undefined, triedAt: Date.now() };
  discardMessage(draft.clientId);
  useOutbox.setState(({ messages }) => ({ messages: [...messages, message] }));
  transmit(message);
}

/** A failed message waits for its Retry button. */
export function resendWaiting(): void {
  for (const message of useOutbox.getState().messages) if (message.status !== 'failed') transmit(message);
}
