import type { ProfileCard } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Box, Tappable, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { size, space } from '@/styles';

interface BylineProps {
  author: ProfileCard;
  /** The line under the name. */
  detail: string;
  small?: boolean;
}

export function Byline({ author, detail, small }: BylineProps): ReactElement {
  return (
    <Tappable
      label={`${author.displayName}'s profile, ${detail}`}
      onPress={() => openScreen('Profile', { profileId: author.id })}
      style={styles.byline}
    >
      <Avatar profile={author} size={small ? 'chat' : 'post'} />
      <Box style={styles.words}>
        <Text variant="small" weight="semibold" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="detail" color="secondary" numberOfLines={1}>
          {detail}
        </Text>
      </Box>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
  },
  words: { flex: 1 },
});
