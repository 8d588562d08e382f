import { splitAtLinks } from './splitAtLinks';

test.each([
  ['My reel: https://vimeo.com/123?h=ab_c.', ['https://vimeo.com/123?h=ab_c']],
  ['See (www.mira.art), or behance.net/mira!', ['https://www.mira.art', 'https://behance.net/mira']],
  ['Three.js/WebGL, reel.mov and mira@example.com', []],
  ['https://vimeo.com@example.test/123 and javascript:alert(1)', []],
])('the links in %j', (text, urls) => {
  const parts = splitAtLinks(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
