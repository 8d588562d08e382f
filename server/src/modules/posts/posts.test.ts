import { api } from '@creative-network/contract';
import { expect, test } from 'vitest';
import { useServer } from '../../../test/harness.ts';
import { publish, share, like, commentOn } from '../../../test/posts.ts';
const server = useServer();
test('a post comes back whole', async () => {
  const [a, b] = [await server.person(), await server.person()];
  const p = await publish(a, { text: 'hi #Blue' });
  await like(b, p);
  await commentOn(b, p);
  await share(b, p);
  expect((await a.call(api.getFeed)).items).toMatchObject([{ likeCount: 1, commentCount: 1, shareCount: 1 }]);
  expect((await b.call(api.getFeed)).items).toMatchObject([{ sharedPost: { id: p.id } }]);
});
