import type { Post } from '@creative-network/contract';
import { tapFeedback } from '@/shared/device';
import { useActiveProfile } from '@/shared/services';
import { makeWish, useGranted, useUnsent, wishKey, type Mark } from './outbox';

/** The active profile's heart or bookmark on a post, with what the server has yet to show laid over it. */
export function useMark(
  postId: string,
  mark: Mark,
  served: boolean,
): [value: boolean, set: (value: boolean) => void] {
  const subject = { profileId: useActiveProfile().id, postId, mark };
  const key = wishKey(subject);
  const unsent = useUnsent((wishes) => wishes[key]?.value);
  const granted = useGranted((wishes) => wishes[key]?.value);
  return [unsent ?? granted ?? served, (value) => makeWish({ ...subject, value })];
}

export interface Like {
  liked: boolean;
  count: number;
  set: (liked: boolean) => void;
}

export function useLike(post: Post): Like {
  const [liked, setLiked] = useMark(post.id, 'liked', post.liked);
  return {
    liked,
    count: post.likeCount + Number(liked) - Number(post.liked),
    set: (value) => {
      if (value) tapFeedback();
      setLiked(value);
    },
  };
}
