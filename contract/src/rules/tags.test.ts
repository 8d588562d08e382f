import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitAtTags } from './tags.ts';

test.each([
  ['#film', ['#film']],
  ['Shot on #35mm, in (#São_Paulo).', ['#35mm', '#São_Paulo']],
  ['新作 #油絵 #تصميم', ['#油絵', '#تصميم']],
  ['We are #1 at C# and F#minor', []],
  ['https://example.org/#work and example.org/a#b', []],
  ['# alone', []],
])('the tags of %j', (text, tags) => {
  expect(
    splitAtTags(text)
      .filter((part) => part.isTag)
      .map((part) => part.text),
  ).toEqual(tags);
});

test('the parts join up to the text', () => {
  const texts = fc.string({ unit: fc.constantFrom('#', 'a', '1', ' ', '\n', 'é', '/', '👩🏽‍🎨') });
  fc.assert(
    fc.property(
      texts,
      (text) =>
        splitAtTags(text)
          .map((part) => part.text)
          .join('') === text,
    ),
    { seed: 1 },
  );
});
