import { splitAtLinks } from './links';

test.each([
  ['My reel: https://example.com/reel.', ['https://example.com/reel']],
  ['(see https://example.com/a?b=1#c) #ink', ['https://example.com/a?b=1#c', '#ink']],
  ['https://example.org/wiki/Blue_(film), then', ['https://example.org/wiki/Blue_(film)']],
  ['作品はhttps://example.jp/works。', ['https://example.jp/works']],
  ['https://example.com/\u202Egpj.exe', ['https://example.com/']],
  ['See (www.mira.art), or behance.net/mira!', ['https://www.mira.art', 'https://behance.net/mira']],
  ['Three.js/WebGL, reel.mov and mira@example.com', []],
  ['https://example.com@example.test/123', []],
  ['Cut short at https://example.com/reel.…', []],
  ['javascript:alert(1) or https:// alone', []],
])('%s links to %j', (text, links) => {
  const parts = splitAtLinks(text);
  expect(
    parts.filter(({ kind }) => kind !== 'plain').map((part) => ('url' in part ? part.url : part.text)),
  ).toEqual(links);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
