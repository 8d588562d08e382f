import { api, type BodyInput } from '@creative-network/contract';
import type { Client } from './client.ts';

export function publish(author: Client, fields: BodyInput<typeof api.createPost> = {}) {
  return author.call(api.createPost, { body: { text: 'A study in blue', ...fields } });
}

export function share(sharer: Client, post: { id: string }) {
  return publish(sharer, { text: '', sharedPostId: post.id });
}

export function like(liker: Client, { id }: { id: string }) {
  return liker.call(api.likePost, { params: { id } });
}

export function commentOn(author: Client, { id }: { id: string }, text = 'Lovely light') {
  return author.call(api.createComment, { params: { id }, body: { text } });
}
