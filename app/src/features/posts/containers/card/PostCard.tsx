import { disciplineLabel, type Post } from '@creative-network/contract';
import { memo, type ReactElement } from 'react';
import { MediaCarousel } from '@/features/media';
import { Box, Icon, IconButton, LinkedText, Tappable, Text, useColumnWidth } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { formatAgo, joinFacts } from '@/shared/services';
import { makeStyles, size, space } from '@/styles';
import { Byline } from '../../components/Byline';
import { SharedPostCard } from '../../components/SharedPostCard';
import { useLike } from '../../services/useMarks';
import { excerptOf } from '../../services/wording';
import { usePostMenu } from '../usePostMenu';
import { PostActions } from './PostActions';

interface PostCardProps {
  post: Post;
  /** On a group's own page, where naming the group says nothing. */
  hideGroup?: boolean;
  /** On the post's own screen, where the text is whole and the comments are at hand. */
  detail?: { onComment: () => void; onGone: () => void };
}

function GroupLink({ group }: { group: NonNullable<Post['group']> }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      label={`Group ${group.name}`}
      onPress={() => openScreen('GroupDetail', { groupId: group.id })}
      style={styles.group}
    >
      <Icon
        name={group.privacy === 'private' ? 'lock-closed-outline' : 'people-outline'}
        size={15}
        color="brand"
      />
      <Text
        variant="detail"
        weight="semibold"
        color="brand"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.shrinks}
      >
        {group.name}
      </Text>
    </Tappable>
  );
}

/** A post from edge to edge of the screen's column. */
export const PostCard = memo(function PostCard({ post, hideGroup, detail }: PostCardProps): ReactElement {
  const styles = useStyles();
  const width = useColumnWidth(0);
  const like = useLike(post);
  const menu = usePostMenu(post, detail?.onGone);
  const open = (): void => openScreen('PostDetail', { postId: post.id });

  const isShare = post.sharedPostId !== null;
  const isCaption = post.media.some(({ kind }) => kind !== 'document');
  const shownText = detail ? post.text : excerptOf(post.text);
  const words = post.text !== '' && (
    <Box style={styles.inset}>
      <LinkedText
        withTags
        text={shownText}
        variant={isCaption || isShare ? 'small' : 'body'}
        selectable={detail !== undefined}
      />
      {shownText !== post.text && (
        <Tappable onPress={open} style={styles.more}>
          <Text variant="small" weight="semibold" color="secondary">
            Read more
          </Text>
        </Tappable>
      )}
    </Box>
  );
  const facts = joinFacts(
    isShare ? 'Shared' : post.discipline && disciplineLabel(post.discipline),
    formatAgo(post.createdAt),
    post.editedAt && 'Edited',
  );

  return (
    <Box role="article" style={styles.card}>
      <Box style={styles.head}>
        <Byline author={post.author} detail={facts} />
        {post.group && !hideGroup && <GroupLink group={post.group} />}
        <IconButton icon="md:more-vert" label="Post options" color="text" onPress={() => menu.open()} />
      </Box>
      <Box style={styles.body}>
        {!isCaption && words}
        {post.media.length > 0 && (
          <MediaCarousel media={post.media} width={width} onDoubleTap={() => like.set(true)} />
        )}
        {isShare && (
          <Box style={styles.inset}>
            <SharedPostCard post={post.sharedPost} width={width - 2 * space.sm} />
          </Box>
        )}
      </Box>
      <PostActions post={post} like={like} onComment={detail?.onComment ?? open} />
      {isCaption && words}
      {menu.sheet}
    </Box>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingBottom: space.sm, borderBottomWidth: 1, borderColor: colors.card },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm, paddingBottom: space.sm },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '35%',
    minHeight: size.target,
    paddingLeft: space.sm,
  },
  shrinks: { flexShrink: 1 },
  body: { gap: space.sm, paddingBottom: 2 },
  inset: { paddingHorizontal: space.sm },
  more: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: size.target,
    marginVertical: -space.sm,
  },
}));
