import type { Post } from '@creative-network/contract';
import { useSyncExternalStore } from 'react';
import { tapFeedback } from '@/shared/device';
import { activeProfileId, useActiveProfile } from '@/shared/services';
import { makeWish, onWishesChange, wishedValue, type Mark } from './outbox';

type MarkState = [value: boolean, set: (value: boolean) => void];

/** The active profile's heart or bookmark on a post, with what the server has yet to show laid over it. */
export function readMark(postId: string, mark: Mark, served: boolean): MarkState {
  const subject = { profileId: activeProfileId() ?? '', postId, mark };
  return [wishedValue(subject) ?? served, (value) => makeWish({ ...subject, value })];
}

/** The same, kept up to date. */
export function useMark(postId: string, mark: Mark, served: boolean): MarkState {
  const subject = { profileId: useActiveProfile().id, postId, mark };
  const wished = useSyncExternalStore(onWishesChange, () => wishedValue(subject));
  return [wished ?? served, (value) => makeWish({ ...subject, value })];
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
