export { InboxScreen as Inbox } from './containers/inbox/InboxScreen';
export { ChatScreen as Chat } from './containers/chat/ChatScreen';
