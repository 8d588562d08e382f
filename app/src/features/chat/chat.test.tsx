import { api } from '@creative-network/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { newClientId } from '@/shared/services';
import { openApp, person } from '../../../test/app';
import { sendMessage } from './services/outbox';

test('a chat is started from the Inbox, and its message reaches the other side', async () => {
  const [ada, jun] = [await person(), await person({ displayName: 'Jun Park' })];
  const request = await ada.call(api.requestConnection, { body: { addresseeId: jun.id } });
  await jun.call(api.acceptConnection, { params: { id: request.id } });

  await openApp(ada, 'Inbox');
  fireEvent.press(await screen.findByRole('button', { name: 'Start a chat' }));
  fireEvent.press(await screen.findByText('Jun Park'));
  fireEvent.changeText(await screen.findByLabelText('Message'), 'See you at the read-through');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Sending…')).toBeNull());
  const { items } = await jun.call(api.listConversations);
  expect(items).toMatchObject([{ unreadCount: 1, lastMessage: { text: 'See you at the read-through' } }]);
});

test('a message that is refused after its chat was left raises an alert that leads back to it', async () => {
  const [ada, jun] = [await person(), await person()];
  const { id } = await ada.call(api.requestConnection, { body: { addresseeId: jun.id } });
  await jun.call(api.acceptConnection, { params: { id } });
  const { id: conversationId } = await ada.call(api.openConversation, { body: { profileId: jun.id } });
  await jun.call(api.removeConnection, { params: { id } });

  await openApp(ada, 'Menu');
  act(() =>
    sendMessage({
      clientId: newClientId(),
      profileId: ada.id,
      conversationId,
      text: 'Too late',
      media: null,
    }),
  );
  expect(await screen.findByText('A message was not sent')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(await screen.findByText('Failed to send. You can message only your connections')).toBeOnTheScreen();
});

test('a group is created, and opens with its chat', async () => {
  await openApp(await person(), 'CreateGroup');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Indie Film Crew');
  fireEvent.press(screen.getByRole('button', { name: 'Create group' }));
  expect(await screen.findByText('Public group · 1 member')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Chat' }));
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});
