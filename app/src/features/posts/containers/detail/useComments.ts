import { api, newComment, type Comment } from '@creative-network/contract';
import { confirm } from '@/shared/components';
import {
  updateCached,
  useApiMutation,
  useMessageDraft,
  usePagedQuery,
  type MessageDraft,
  type PagedQuery,
} from '@/shared/services';

interface Comments {
  list: PagedQuery<Comment>;
  draft: MessageDraft;
  isSending: boolean;
  send: () => void;
  remove: (comment: Comment) => Promise<void>;
}

function showFirst(comment: Comment): void {
  updateCached(
    api.listComments,
    (page, { params }, pageIndex) =>
      params.id === comment.postId && pageIndex === 0
        ? { ...page, items: [comment, ...page.items.filter(({ id }) => id !== comment.id)] }
        : page,
    comment.authorId,
  );
}

export function useComments(postId: string, onSent: () => void): Comments {
  const params = { id: postId };
  const list = usePagedQuery(api.listComments, { params });
  const draft = useMessageDraft(`comment/${postId}`, newComment);
  const creation = useApiMutation(api.createComment, {
    ...draft.afterSending,
    onSuccess: (comment, args) => {
      draft.afterSending.onSuccess(comment, args);
      showFirst(comment);
      onSent();
    },
  });
  const deletion = useApiMutation(api.deleteComment, { successMessage: 'Comment deleted' });

  async function remove({ id }: Comment): Promise<void> {
    const isSure = await confirm({
      title: 'Delete your comment?',
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isSure) deletion.mutate({ params: { id } });
  }

  return {
    list,
    draft,
    remove,
    isSending: creation.isPending,
    send: () => creation.mutate({ params, body: draft.body }),
  };
}
