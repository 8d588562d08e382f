import type { Post } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, Tappable, Text, type IconName } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { formatCount, plural } from '@/shared/services';
import { size, space } from '@/styles';
import { LikeButton } from '../../components/LikeButton';
import { useMark, type Like } from '../../services/useMarks';

const ICON = 25;

function Count({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <Text variant="small" weight="semibold" maxFontSizeMultiplier={1.4}>
      {formatCount(count)}
    </Text>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  count?: number;
  isOn?: boolean;
  onPress: () => void;
}

function Action({ icon, label, count = 0, isOn, onPress }: ActionProps): ReactElement {
  return (
    <Tappable label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={ICON} color={isOn ? 'brand' : 'text'} />
      <Count count={count} />
    </Tappable>
  );
}

function canBeShared(post: Post): boolean {
  return post.group?.privacy !== 'private' && (post.sharedPostId === null || post.sharedPost !== null);
}

export function PostActions({
  post,
  like,
  onComment,
}: {
  post: Post;
  like: Like;
  onComment: () => void;
}): ReactElement {
  const [saved, setSaved] = useMark(post.id, 'saved', post.saved);
  return (
    <Box style={styles.row}>
      <LikeButton like={like} size={ICON + 1} color="text" style={styles.action}>
        <Count count={like.count} />
      </LikeButton>
      <Action
        icon="chatbubble-outline"
        label={`Comment, ${plural(post.commentCount, 'comment')}`}
        count={post.commentCount}
        onPress={onComment}
      />
      {canBeShared(post) && (
        <Action
          icon="paper-plane-outline"
          label={`Share, ${plural(post.shareCount, 'share')}`}
          count={post.shareCount}
          onPress={() => openScreen('Composer', { sharePostId: post.sharedPostId ?? post.id })}
        />
      )}
      <Box style={styles.spacer} />
      <Action
        icon={saved ? 'bookmark' : 'bookmark-outline'}
        label={saved ? 'Unsave' : 'Save'}
        isOn={saved}
        onPress={() => setSaved(!saved)}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spacer: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.sm,
  },
});
