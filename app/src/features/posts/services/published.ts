import { api, type Post } from '@creative-network/contract';
import { create } from 'zustand';
import { updateCached } from '@/shared/services';

export const useLastPublished = create<{ postId: string | null }>(() => ({ postId: null }));

/** Puts a new post at the top of its author's Home without waiting for the refetch. */
export function showPublished(post: Post): void {
  updateCached(
    api.getFeed,
    (page, _args, pageIndex) => {
      const others = page.items.filter(({ id }) => id !== post.id);
      return { ...page, items: pageIndex === 0 ? [post, ...others] : others };
    },
    post.authorId,
  );
  useLastPublished.setState({ postId: post.id });
}
