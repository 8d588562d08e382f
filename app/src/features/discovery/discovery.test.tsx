import { api } from '@creative-network/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, person } from '../../../test/app';

test('Discovery shows a stranger’s work, narrows it by discipline and leads on to Fresh', async () => {
  const stranger = await person({ displayName: 'Mira Stage', disciplines: ['theater'] });
  const text = `A paper forest, ${Date.now()}`;
  await stranger.call(api.createPost, { body: { text } });
  await openApp(await person(), 'Discovery');
  const tile = { name: `Post by Mira Stage: ${text}` };

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Theater' }));
  expect(await screen.findByText("That's all of this week in Theater")).toBeOnTheScreen();
  expect(screen.getByRole('button', tile)).toBeOnTheScreen();
  expect((await screen.findAllByRole('button', { name: /rising creator$/ })).length).toBeGreaterThan(0);

  fireEvent.press(screen.getByRole('button', { name: 'See fresh work' }));
  expect(await screen.findByRole('tab', { name: 'Fresh', selected: true })).toBeOnTheScreen();
  expect(await screen.findByRole('button', tile)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Other' }));
  await waitFor(() => expect(screen.queryByRole('button', tile)).toBeNull());
});
