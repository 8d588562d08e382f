import { api, type Post } from '@creative-network/contract';
import type { ReactNode } from 'react';
import { dropFromLists, useSafety } from '@/features/safety';
import { confirm, showMenu, type MenuAction } from '@/shared/components';
import { linkTo, openScreen } from '@/shared/routes';
import { activeProfileId, call, refreshTopics, shareLink, showToast, withRetry } from '@/shared/services';
import { titleOf } from '../services/wording';

interface PostMenu {
  /** `first` goes above the actions that every post has. */
  open: (...first: MenuAction[]) => void;
  sheet: ReactNode;
}

async function deleteAfterAsking({ id }: Post, onGone?: () => void): Promise<void> {
  const profileId = activeProfileId();
  const isSure = await confirm({
    title: 'Delete this post?',
    message: "Its likes and comments go with it. This can't be undone.",
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (!isSure) return;
  withRetry(async () => {
    await call(api.deletePost, { params: { id } }, { profileId });
    onGone?.();
    dropFromLists(id);
    showToast('Post deleted');
    void refreshTopics('posts', 'profiles');
  });
}

/** `onGone` runs once the post is deleted or hidden. */
export function usePostMenu(post: Post, onGone?: () => void): PostMenu {
  const { id: postId } = post;
  const safety = useSafety({ kind: 'post', id: postId, owner: post.author }, onGone);
  return {
    sheet: safety.sheet,
    open: (...first) =>
      showMenu(titleOf(post), [
        ...first,
        post.isOwn && {
          label: 'Edit post',
          icon: 'create-outline',
          onPress: () => openScreen('Composer', { postId }),
        },
        {
          label: 'Share link',
          icon: 'link-outline',
          onPress: () => shareLink(linkTo('PostDetail', { postId }), titleOf(post)),
        },
        ...safety.actions,
        post.canDelete && {
          label: 'Delete post',
          icon: 'trash-outline',
          destructive: true,
          onPress: () => deleteAfterAsking(post, onGone),
        },
      ]),
  };
}
