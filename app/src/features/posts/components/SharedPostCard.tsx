import type { SharedPost } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { MediaCarousel } from '@/features/media';
import { Box, IconButton, LinkedText } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { formatAgo } from '@/shared/services';
import { makeStyles, radius, space } from '@/styles';
import { ORIGINAL_REMOVED } from '../services/wording';
import { Byline } from './Byline';
import { GoneNotice } from './GoneNotice';

const BORDER = 1;

/** The original, inside a share. */
export function SharedPostCard({ post, width }: { post: SharedPost | null; width: number }): ReactElement {
  const styles = useStyles();
  if (!post) return <GoneNotice text={ORIGINAL_REMOVED} />;
  const open = (): void => openScreen('PostDetail', { postId: post.id });
  const endsInPicture = post.media.length > 0 && post.media.every(({ kind }) => kind !== 'document');
  return (
    <Box style={[styles.card, !endsInPicture && styles.padded]}>
      <Box style={styles.head}>
        <Byline small author={post.author} detail={formatAgo(post.createdAt)} />
        <IconButton
          icon="chevron-forward"
          label="Open the original post"
          color="secondary"
          size={20}
          onPress={open}
        />
      </Box>
      {post.text !== '' && (
        <LinkedText withTags variant="small" text={post.text} numberOfLines={4} style={styles.text} />
      )}
      {post.media.length > 0 && (
        <MediaCarousel media={post.media} width={width - 2 * BORDER} onPress={open} />
      )}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { overflow: 'hidden', borderWidth: BORDER, borderColor: colors.divider, borderRadius: radius.card },
  padded: { paddingBottom: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm, paddingVertical: space.xs },
  // In padding, a browser would show the top of the line that it cut.
  text: { marginHorizontal: space.sm, marginBottom: space.sm },
}));
