import { api } from '@creative-network/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, person } from '../../../test/app';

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

test('a group is created, and opens with its chat', async () => {
  await openApp(await person(), 'CreateGroup');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Indie Film Crew');
  fireEvent.press(screen.getByRole('button', { name: 'Create group' }));
  expect(await screen.findByText('Public group · 1 member')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Chat' }));
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});
