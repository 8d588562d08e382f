import { api } from '@creative-network/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, person } from '../../../test/app';

test('Search finds work, then people, and offers a way out of filters that leave nothing', async () => {
  const word = `riso${Date.now()}`;
  const printer = await person({ displayName: 'Ana Prints', headline: word, location: 'São Paulo' });
  await printer.call(api.addPortfolioProject, { body: { title: word } });
  await printer.call(api.createPost, { body: { text: word } });
  await openApp(await person(), 'Search', { q: word });

  expect(await screen.findByRole('button', { name: `Project by Ana Prints: ${word}` })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Post by Ana Prints: ${word}` })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'People' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Place' }));
  fireEvent.changeText(await screen.findByLabelText('City or country'), 'Oslo');
  fireEvent.press(screen.getByRole('button', { name: 'Show results' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));
  expect(await screen.findByText(`${word} · São Paulo`)).toBeOnTheScreen();
});
