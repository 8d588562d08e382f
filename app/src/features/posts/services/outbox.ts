import { api, type Endpoint, type Post } from '@creative-network/contract';
import { useEffect } from 'react';
import { create } from 'zustand';
import { navigationRef } from '@/shared/routes';
import {
  afterDrawing,
  ApiError,
  call,
  createAccountStore,
  isOnline,
  messageOf,
  onOnlineChange,
  queryClient,
  sessionToken,
  showError,
  showToast,
} from '@/shared/services';
import { changeCachedPost, findCachedPost, pendingPostReplies } from './cachedPosts';

export type Mark = 'liked' | 'saved';

/** What a profile wants a post's heart or bookmark to be. A later wish replaces an earlier one. */
interface Wish {
  profileId: string;
  postId: string;
  mark: Mark;
  value: boolean;
}

type Wishes = Record<string, Wish | undefined>;

const RETRY_MS = 5_000;
const LISTS: Record<Mark, Endpoint[]> = {
  liked: [api.listLiked, api.listLikers, api.getProfile],
  saved: [api.listSaved],
};
const COLLECTIONS = { liked: 'Liked', saved: 'Saved' } as const;
const VERBS: Record<Mark, string> = { liked: 'like', saved: 'save' };

const useUnsent = createAccountStore<Wishes>(
  'post-outbox',
  {},
  (wishes) => Object.values(wishes).filter(Boolean).length,
);
/** Granted wishes, kept for as long as a reply from before them can still arrive. */
const useGranted = create<Wishes>(() => ({}));

function wishKey({ profileId, postId, mark }: Omit<Wish, 'value'>): string {
  return `${profileId}/${postId}/${mark}`;
}

/** What the profile last chose, for as long as the server's replies may say otherwise. */
export function wishedValue(subject: Omit<Wish, 'value'>): boolean | undefined {
  const key = wishKey(subject);
  return (useUnsent.getState()[key] ?? useGranted.getState()[key])?.value;
}

export function onWishesChange(listener: () => void): () => void {
  const stops = [useUnsent.subscribe(listener), useGranted.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}

function forget(store: typeof useUnsent, wish: Wish): void {
  const { [wishKey(wish)]: latest, ...others } = store.getState();
  if (latest === wish) store.setState(others, true);
}

async function request({ profileId, postId, mark, value }: Wish): Promise<Partial<Post>> {
  const args = { params: { id: postId } };
  if (mark === 'liked') return call(value ? api.likePost : api.unlikePost, args, { profileId });
  await call(value ? api.savePost : api.unsavePost, args, { profileId });
  return { saved: value };
}

/** A post that leaves Liked or Saved under a stray tap may be hard to find again. */
function offerUndo(wish: Wish): void {
  const collection = COLLECTIONS[wish.mark];
  const isLeavingView =
    !wish.value && navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === collection;
  if (!isLeavingView || !findCachedPost(wish.profileId, wish.postId)) return;
  showToast(`Removed from ${collection}`, {
    label: 'Undo',
    onPress: () => makeWish({ ...wish, value: true }),
  });
}

async function grant(wish: Wish, changes: Partial<Post>): Promise<void> {
  const { profileId, postId, mark } = wish;
  useGranted.setState({ [wishKey(wish)]: wish });
  changeCachedPost(profileId, postId, changes);
  forget(useUnsent, wish);
  offerUndo(wish);
  for (const { topic, path } of LISTS[mark]) void queryClient.invalidateQueries({ queryKey: [topic, path] });

  await pendingPostReplies();
  if (useGranted.getState()[wishKey(wish)] !== wish) return;
  changeCachedPost(profileId, postId, changes);
  forget(useGranted, wish);
}

/** Returns whether the server gave a final answer. */
async function deliver(wish: Wish): Promise<boolean> {
  try {
    void grant(wish, await request(wish));
  } catch (error) {
    // After a 401 the wish waits for the same account to sign in again.
    if (error instanceof ApiError && (error.isTemporary || error.status === 401)) return false;
    forget(useUnsent, wish);
    const verb = `${wish.value ? '' : 'un'}${VERBS[wish.mark]}`;
    showError(`Couldn't ${verb} the post. ${messageOf(error)}`, () => makeWish(wish));
  }
  return true;
}

let sending: Promise<void> | undefined;

/** One at a time, so that a like and the unlike after it cannot pass each other. */
async function sendAll(): Promise<void> {
  await afterDrawing();
  const postponed = new Set<Wish>();
  const next = (): Wish | undefined =>
    isOnline() && sessionToken() !== null
      ? Object.values(useUnsent.getState()).find((wish) => wish && !postponed.has(wish))
      : undefined;
  for (let wish = next(); wish; wish = next()) {
    if (!(await deliver(wish))) postponed.add(wish);
  }
}

export function flushOutbox(): Promise<void> {
  sending ??= sendAll().finally(() => (sending = undefined));
  return sending;
}

export function makeWish(wish: Wish): void {
  useUnsent.setState({ [wishKey(wish)]: { ...wish } });
  void flushOutbox();
}

/** Sends what waits, now and whenever there is a new chance. */
export function OutboxSender(): null {
  const hasUnsent = useUnsent((wishes) => Object.keys(wishes).length > 0);
  useEffect(() => {
    if (!hasUnsent) return undefined;
    const flush = (): void => void flushOutbox();
    flush();
    const timer = setInterval(flush, RETRY_MS);
    const stop = onOnlineChange(flush);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [hasUnsent]);
  return null;
}
