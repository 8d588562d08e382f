import type { Media } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box, Icon, Text } from '@/shared/components';
import { makeStyles, radius, space } from '@/styles';
import { formatLength } from '../services/labels';
import { fitInside, ratioOf, stillRatio } from '../services/shape';
import { Picture } from './Picture';
import { Pill } from './Pill';

/** Below this width there is room for an icon but not for words. */
const ROOMY = 100;

interface MediaThumbnailProps {
  media: Media;
  width: number;
  height: number;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** Any kind of upload in a box of a given size. Whatever holds it gives the label and takes the tap. */
export function MediaThumbnail({
  media,
  width,
  height,
  fit = 'cover',
  style,
}: MediaThumbnailProps): ReactElement {
  const styles = useStyles();
  const isRoomy = Math.min(width, height) >= ROOMY;
  const drawnWidth =
    fit === 'cover' ? Math.max(width, height * stillRatio(media)) : fitInside(media, { width, height }).width;

  return (
    <Box aria-hidden style={[styles.box, styles[media.kind], { width, height }, style]}>
      {(media.kind === 'image' || media.placeholder !== null) && (
        <Picture
          url={media.url}
          width={drawnWidth}
          placeholder={media.placeholder}
          fit={fit}
          whole={fit === 'contain' && media.kind === 'image' && stillRatio(media) !== ratioOf(media)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {media.kind === 'video' && (
        <Box style={[styles.play, isRoomy && styles.largePlay]}>
          <Icon name="md:play-arrow" size={isRoomy ? 30 : 20} color="onPicture" />
        </Box>
      )}
      {isRoomy && media.durationSec !== null && (
        <Pill text={formatLength(media.durationSec)} style={styles.length} />
      )}
      {media.kind === 'document' && (
        <>
          <Icon name="document-text-outline" size={isRoomy ? 40 : 26} color="brand" />
          {isRoomy && (
            <Text
              variant="detail"
              weight="semibold"
              color="brand"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
              style={styles.name}
            >
              {media.name}
            </Text>
          )}
        </>
      )}
    </Box>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: { alignItems: 'center', justifyContent: 'center', gap: space.xs, overflow: 'hidden' },
  image: { backgroundColor: colors.card },
  video: { backgroundColor: colors.stage },
  document: { backgroundColor: colors.brandSoft },
  play: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
  largePlay: { padding: space.sm },
  length: { top: space.sm, left: space.sm },
  name: { maxWidth: '100%', paddingHorizontal: space.sm },
}));
