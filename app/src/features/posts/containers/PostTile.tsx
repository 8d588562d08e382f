import type { Post } from '@creative-network/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeMedia } from '@/features/media';
import { Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { formatCount } from '@/shared/services';
import { size, space } from '@/styles';
import { LikeButton } from '../components/LikeButton';
import { coverOf, TileFace } from '../components/TileFace';
import { TileFrame } from '../components/TileFrame';
import { readMark, useLike } from '../services/useMarks';
import { ORIGINAL_REMOVED, summaryOf, titleOf } from '../services/wording';
import { usePostMenu } from './usePostMenu';

function TileHeart({ post }: { post: Post }): ReactElement {
  const like = useLike(post);
  return (
    <LikeButton like={like} size={19} color="onPicture" style={styles.heart}>
      {like.count > 0 && (
        <Text variant="detail" weight="semibold" color="onPicture" maxFontSizeMultiplier={1.4}>
          {formatCount(like.count)}
        </Text>
      )}
    </LikeButton>
  );
}

export const PostTile = memo(function PostTile({ post, width }: { post: Post; width: number }): ReactElement {
  const menu = usePostMenu(post);
  const media = post.media.length > 0 ? post.media : (post.sharedPost?.media ?? []);
  const text = post.text || (post.sharedPost?.text ?? ORIGINAL_REMOVED);
  const cover = coverOf(media);
  const summary = cover && (cover.alt || !post.text) ? describeMedia(cover) : summaryOf(text);

  function openMenu(): void {
    const [saved, setSaved] = readMark(post.id, 'saved', post.saved);
    menu.open({
      label: saved ? 'Remove from Saved' : 'Save',
      icon: saved ? 'bookmark' : 'bookmark-outline',
      onPress: () => setSaved(!saved),
    });
  }

  return (
    <>
      <TileFrame
        creator={post.author}
        width={width}
        label={`${titleOf(post)}: ${summary}`}
        onPress={() => openScreen('PostDetail', { postId: post.id })}
        onMenu={openMenu}
        trailing={<TileHeart post={post} />}
      >
        <TileFace media={media} text={text} width={width} />
      </TileFrame>
      {menu.sheet}
    </>
  );
});

const styles = StyleSheet.create({
  heart: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    minWidth: size.target,
    paddingLeft: space.xs,
    paddingRight: 12,
  },
});
