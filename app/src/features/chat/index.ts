import type { Feature } from '@/shared/routes';
import { ChatScreen } from './containers/chat/ChatScreen';
import { InboxScreen } from './containers/inbox/InboxScreen';
import { ChatDelivery } from './services/ChatDelivery';

export const chatFeature: Feature = {
  screens: { Inbox: InboxScreen, Chat: ChatScreen },
  Background: ChatDelivery,
};
