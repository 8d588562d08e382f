import { holdsEveryWord } from './fitting';

test('a long word needs a smaller size, unless a line may break inside it anyway', () => {
  expect(holdsEveryWord('A Kunstgewerbeschule', 20, 150)).toBe(false);
  expect(holdsEveryWord('A Kunstgewerbeschule', 12, 150)).toBe(true);
  expect(holdsEveryWord('Black-and-white-photos', 20, 150)).toBe(true);
  expect(holdsEveryWord('新しい絵本のためのスケッチを描きました', 20, 150)).toBe(true);
});
