import type { Media } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton, Tappable, Text } from '@/shared/components';
import { joinFacts, shareFile } from '@/shared/services';
import { makeStyles, radius, size, space } from '@/styles';
import { openDocument } from '../services/documents';
import { formatBytes } from '../services/labels';
import { MediaThumbnail } from './MediaThumbnail';

const SHARE =
  Platform.OS === 'web'
    ? ({ verb: 'Download', icon: 'download-outline' } as const)
    : ({ verb: 'Share', icon: 'share-outline' } as const);

export function DocumentCard({ media, style }: { media: Media; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <Tappable label={`Open ${media.name}`} onPress={() => void openDocument(media)} style={styles.open}>
        <MediaThumbnail media={media} width={size.target} height={size.control} style={styles.page} />
        <View style={styles.words}>
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {media.name}
          </Text>
          <Text variant="detail" color="secondary">
            {joinFacts('PDF', formatBytes(media.sizeBytes))}
          </Text>
        </View>
      </Tappable>
      <IconButton
        icon={SHARE.icon}
        label={`${SHARE.verb} ${media.name}`}
        size={22}
        onPress={() => shareFile(media)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.page,
  },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  page: { borderRadius: radius.small },
  words: { flex: 1 },
}));
