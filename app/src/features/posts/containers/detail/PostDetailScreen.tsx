import { LIMITS, type Post } from '@creative-network/contract';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import {
  Box,
  Button,
  Later,
  PagedList,
  QueryView,
  Screen,
  SendField,
  Text,
  type ListHandle,
} from '@/shared/components';
import { useReducedMotion } from '@/shared/device';
import { openScreen, useLeave, type ScreenProps } from '@/shared/routes';
import { plural } from '@/shared/services';
import { size, space } from '@/styles';
import { CommentRow } from '../../components/CommentRow';
import { PostSkeleton } from '../../components/PostSkeleton';
import { PostUnavailable } from '../../components/PostUnavailable';
import { useLike } from '../../services/useMarks';
import { usePost } from '../../services/usePost';
import { PostCard } from '../card/PostCard';
import { MoreFromCreator } from './MoreFromCreator';
import { useComments } from './useComments';

/** Keeps the heading, and a little of what is above it, in view over a new comment. */
const ABOVE_COMMENTS = 120;

function CommentsHeading({ post }: { post: Post }): ReactElement {
  const { count } = useLike(post);
  return (
    <Box style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading">
        {post.commentCount > 0 ? plural(post.commentCount, 'comment') : 'Comments'}
      </Text>
      {count > 0 && (
        <Button
          small
          variant="text"
          icon="heart"
          label={plural(count, 'like')}
          onPress={() => openScreen('PostLikers', { postId: post.id })}
        />
      )}
    </Box>
  );
}

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { postId } = route.params;
  const query = usePost(postId);
  const list = useRef<ListHandle>(null);
  const input = useRef<TextInput>(null);
  const animated = !useReducedMotion();

  function showNewest(): void {
    const offset = (list.current?.getFirstItemOffset() ?? 0) - ABOVE_COMMENTS;
    list.current?.scrollToOffset({ offset: Math.max(offset, 0), animated });
  }
  const comments = useComments(postId, () => setTimeout(showNewest));
  const isShown = query.data !== undefined && query.error?.code !== 'not_found';
  const detail = {
    onComment: () => input.current?.focus(),
    onGone: useLeave(),
  };

  return (
    <Screen
      title="Post"
      footer={
        isShown && (
          <SendField
            ref={input}
            label="Write a comment"
            max={LIMITS.comment}
            draft={comments.draft}
            isSending={comments.isSending}
            onSend={comments.send}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<PostSkeleton />} missing={<PostUnavailable />}>
        {(post) => (
          <PagedList
            ref={list}
            query={comments.list}
            onRefresh={query.refetch}
            inset={0}
            header={
              <>
                <PostCard post={post} detail={detail} />
                <Later>
                  <MoreFromCreator post={post} />
                  <CommentsHeading post={post} />
                </Later>
              </>
            }
            renderItem={(comment) => (
              <CommentRow comment={comment} onDelete={() => void comments.remove(comment)} />
            )}
            empty={
              <Text variant="small" color="secondary" style={styles.none}>
                No comments yet. Be the first to say something.
              </Text>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.control,
    paddingHorizontal: space.sm,
  },
  none: { paddingHorizontal: space.sm },
});
