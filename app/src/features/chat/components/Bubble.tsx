import type { Media, ProfileCard } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MediaThumbnail, openViewer, tileRatio } from '@/features/media';
import { Avatar, LinkedText, Tappable, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { makeStyles, radius, size, space } from '@/styles';

const PICTURE_WIDTH = 220;

interface BubbleProps {
  text: string | null;
  media: Media | null;
  /** Left out on one's own messages. */
  sender?: ProfileCard;
  /** The first of a run from one sender carries their picture and, in a group, their name. */
  startsRun?: boolean;
  showsName?: boolean;
  /** The time or the delivery state, under the bubble. */
  children?: ReactNode;
}

export function Bubble({ text, media, sender, startsRun, showsName, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, !sender && styles.ownRow, startsRun && styles.firstOfRun]}>
      {sender &&
        (startsRun ? (
          <Tappable
            label={`${sender.displayName}'s profile`}
            onPress={() => openScreen('Profile', { profileId: sender.id })}
            style={styles.avatar}
          >
            <Avatar profile={sender} size="chat" />
          </Tappable>
        ) : (
          <View style={styles.indent} />
        ))}
      <View style={[styles.column, !sender && styles.ownColumn]}>
        {sender && startsRun && showsName && (
          <Text variant="detail" color="secondary" numberOfLines={1}>
            {sender.displayName}
          </Text>
        )}
        {media && (
          <Tappable
            label={`Open the photo from ${sender?.displayName ?? 'you'}`}
            onPress={() => openViewer({ media: [media] })}
            style={styles.picture}
          >
            <MediaThumbnail media={media} width={PICTURE_WIDTH} height={PICTURE_WIDTH / tileRatio(media)} />
          </Tappable>
        )}
        {text !== null && (
          <View style={[styles.bubble, sender ? styles.theirs : styles.own]}>
            <LinkedText text={text} selectable color={sender ? 'text' : 'onBrand'} />
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 3, paddingLeft: 3, paddingRight: space.sm, paddingTop: 3 },
  ownRow: { justifyContent: 'flex-end' },
  firstOfRun: { paddingTop: space.sm },
  avatar: { alignItems: 'center', width: size.target, height: size.target },
  indent: { width: size.target },
  column: { maxWidth: '78%', alignItems: 'flex-start', gap: 2 },
  ownColumn: { alignItems: 'flex-end' },
  picture: { borderRadius: radius.card, overflow: 'hidden' },
  bubble: { maxWidth: '100%', paddingHorizontal: 12, paddingVertical: 8, borderRadius: radius.card },
  theirs: { backgroundColor: colors.card, borderTopLeftRadius: 0 },
  own: { backgroundColor: colors.brand, borderTopRightRadius: 0 },
}));
