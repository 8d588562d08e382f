import type { Comment } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Avatar, Box, IconButton, LinkedText, Tappable, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { formatAgo } from '@/shared/services';
import { makeStyles, radius, size, space } from '@/styles';

export function CommentRow({ comment, onDelete }: { comment: Comment; onDelete: () => void }): ReactElement {
  const styles = useStyles();
  const { author } = comment;
  return (
    <Box style={styles.row}>
      <Tappable
        label={`${author.displayName}'s profile`}
        onPress={() => openScreen('Profile', { profileId: author.id })}
        style={styles.author}
      >
        <Avatar profile={author} size="chat" />
      </Tappable>
      <Box style={styles.bubble}>
        <Text variant="small" weight="semibold">
          {author.displayName}
          <Text
            variant="detail"
            weight="regular"
            color="secondary"
          >{`  ${formatAgo(comment.createdAt)}`}</Text>
        </Text>
        <LinkedText withTags variant="small" text={comment.text} selectable />
      </Box>
      {comment.isOwn && (
        <IconButton
          icon="trash-outline"
          label="Delete comment"
          color="secondary"
          size={18}
          onPress={onDelete}
        />
      )}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: 3, paddingRight: space.sm },
  author: { alignItems: 'center', justifyContent: 'center', width: size.target, height: size.target },
  bubble: {
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
