import type { Post, Topic } from '@creative-network/contract';
import { notifyManager, type Query } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { queryClient } from '@/shared/services';

const TOPICS_WITH_POSTS: readonly unknown[] = ['posts', 'discovery', 'search'] satisfies Topic[];

/** A cached reply, or a part of one: a post, a page, a list of pages, or something else. */
interface Cached {
  id?: string;
  likeCount?: number;
  items?: Cached[];
  pages?: Cached[];
}

function queriesWithPosts(): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => TOPICS_WITH_POSTS.includes(queryKey[0]) });
}

function postIn(cached: Cached | undefined, postId: string): Post | undefined {
  if (cached?.id === postId && cached.likeCount !== undefined) return cached as Post;
  for (const part of cached?.pages ?? cached?.items ?? []) {
    const post = postIn(part, postId);
    if (post) return post;
  }
  return undefined;
}

function changed(cached: Cached, postId: string, changes: Partial<Post>): Cached {
  if (cached.pages) return { ...cached, pages: cached.pages.map((page) => changed(page, postId, changes)) };
  if (cached.items) return { ...cached, items: cached.items.map((item) => changed(item, postId, changes)) };
  return cached.id === postId ? { ...cached, ...changes } : cached;
}

export function findCachedPost(profileId: string, postId: string): Post | undefined {
  return queriesWithPosts()
    .filter(({ queryKey }) => queryKey[2] === profileId)
    .map(({ state }) => postIn(state.data as Cached | undefined, postId))
    .find(Boolean);
}

function onCacheChange(listener: () => void): () => void {
  // Batched, because the cache also changes while another component renders.
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener));
}

/** The post as one of this profile's lists has it. */
export function useCachedPost(profileId: string, postId: string | null): Post | undefined {
  return useSyncExternalStore(onCacheChange, () => (postId ? findCachedPost(profileId, postId) : undefined));
}

/** Changes a post wherever this profile has it cached, with no refetch to move a list under its reader. */
export function changeCachedPost(profileId: string, postId: string, changes: Partial<Post>): void {
  for (const { queryKey, state } of queriesWithPosts()) {
    const cached = state.data as Cached | undefined;
    if (queryKey[2] !== profileId || !cached || !postIn(cached, postId)) continue;
    queryClient.setQueryData(queryKey, changed(cached, postId, changes), { updatedAt: state.dataUpdatedAt });
  }
}

/** Resolves once every request for posts that is under way now has ended. */
export async function pendingPostReplies(): Promise<void> {
  const underWay = queriesWithPosts().filter(({ state }) => state.fetchStatus === 'fetching');
  await Promise.allSettled(underWay.map(async (query) => query.promise));
}
