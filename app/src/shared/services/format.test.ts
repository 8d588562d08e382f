import { directionOf, formatWhole, isolate, joinFacts } from './format';

test.each([
  ['مرحبا بالعالم #design', 'rtl'],
  ['12 · שלום', 'rtl'],
  ['Hello مرحبا', 'ltr'],
  [`${isolate('ليلى')} liked your post`, 'ltr'],
  [joinFacts('رسامة كتب', 'القاهرة'), 'rtl'],
  ['', 'ltr'],
])('"%s" reads %s', (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});

test('whole numbers are grouped in thousands', () => {
  expect([0, 999, 1_204, 1_000_000].map(formatWhole)).toEqual(['0', '999', '1,204', '1,000,000']);
});
