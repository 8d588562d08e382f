import { api, LIMITS, postText, type Post } from '@creative-network/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { savedUploads, useFormUploads, type SavedUpload, type Uploads } from '@/features/media';
import { openScreen } from '@/shared/routes';
import {
  type FormDraft,
  showToast,
  useActiveProfile,
  useApiMutation,
  useFormDraft,
  useIsOnline,
} from '@/shared/services';
import { changeCachedPost } from '../../services/cachedPosts';
import { showPublished } from '../../services/published';

const composerValues = z.object({
  text: postText,
  /** Empty for the feed. */
  groupId: z.string(),
  discipline: z.string(),
  files: z.custom<SavedUpload[]>(),
});
export type ComposerValues = z.infer<typeof composerValues>;

export interface ComposerTask {
  editing?: Post;
  sharing?: Post;
  groupId?: string | undefined;
}

interface Composer {
  control: Control<ComposerValues>;
  uploads: Uploads;
  /** Why it cannot be sent yet, where that is not plain to see. */
  obstacle: string | undefined;
  /** There is something to send, within the limits. */
  canSend: boolean;
  isShare: boolean;
  isSending: boolean;
  /** The last try failed, and the draft is still here. */
  hasFailed: boolean;
  draft: FormDraft;
  send: () => void;
}

function draftNameOf({ editing, sharing, groupId }: ComposerTask): string {
  if (editing) return `post/edit/${editing.id}`;
  return sharing ? `post/share/${sharing.id}` : `post/new/${groupId ?? 'feed'}`;
}

export function useComposer(task: ComposerTask, onDone: () => void): Composer {
  const { editing, sharing } = task;
  const profileId = useActiveProfile().id;
  const form = useForm<ComposerValues>({
    mode: 'onChange',
    resolver: zodResolver(composerValues),
    defaultValues: {
      text: editing?.text ?? '',
      groupId: task.groupId ?? '',
      discipline: editing?.discipline ?? '',
      files: savedUploads(editing?.media ?? []),
    },
  });
  const { control } = form;
  const draft = useFormDraft(draftNameOf(task), form);
  const uploads = useFormUploads(form, 'files', { max: LIMITS.postAttachments });

  const [hasFailed, setHasFailed] = useState(false);
  const [text, groupId, discipline] = useWatch({ control, name: ['text', 'groupId', 'discipline'] });
  const content = {
    text,
    mediaIds: uploads.mediaIds,
    // Empty alt text takes away what was there.
    alts: Object.fromEntries(uploads.mediaIds.map((id) => [id, uploads.alts[id] ?? ''])),
  };

  function finish(): void {
    draft.clear();
    onDone();
  }
  const outcome = {
    form,
    refresh: ['profiles' as const],
    onError: () => {
      setHasFailed(true);
      return false;
    },
  };
  const update = useApiMutation(api.updatePost, {
    ...outcome,
    successMessage: 'Post saved',
    onSuccess: (post) => {
      changeCachedPost(profileId, post.id, post);
      finish();
    },
  });
  const create = useApiMutation(api.createPost, {
    ...outcome,
    onSuccess: (post) => {
      showPublished(post);
      showToast(sharing ? 'Post shared' : 'Post published', {
        label: 'View',
        onPress: () => openScreen('PostDetail', { postId: post.id }),
      });
      finish();
    },
    // The first try was published after all, so what has changed since becomes an edit.
    onAlreadyCreated: (id) =>
      update.mutate({ params: { id }, body: { ...content, discipline: discipline || undefined } }),
  });

  function send(): void {
    form.clearErrors();
    if (editing)
      return update.mutate({
        params: { id: editing.id },
        body: { ...content, discipline: discipline || null },
      });
    create.mutate({
      body: {
        ...content,
        clientId: draft.clientId,
        discipline: discipline || null,
        groupId: groupId || null,
        sharedPostId: sharing?.id,
      },
    });
  }

  const isShare = Boolean(sharing ?? editing?.sharedPostId);
  const hasContent = isShare || text.trim() !== '' || uploads.items.length > 0;
  const obstacle = useIsOnline() ? uploads.obstacle : "You're offline. Your draft is kept.";
  return {
    control,
    uploads,
    obstacle,
    hasFailed,
    canSend: hasContent && postText.safeParse(text).success,
    isShare,
    isSending: create.isPending || update.isPending,
    draft,
    send,
  };
}
