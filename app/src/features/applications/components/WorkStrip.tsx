import type { Media } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaThumbnail, Pill } from '@/features/media';
import { Box } from '@/shared/components';
import { space } from '@/styles';

const SHOWN = 3;
const GAP = 2;

interface WorkStripProps {
  work: Media[];
  width: number;
  caption?: string;
}

/** The first pieces side by side. Its height depends on the width alone, so cards line up. */
export function WorkStrip({ work, width, caption }: WorkStripProps): ReactElement {
  const shown = work.slice(0, SHOWN);
  const tileWidth = (width - GAP * (shown.length - 1)) / shown.length;
  return (
    <Box style={styles.strip}>
      {shown.map((media) => (
        <MediaThumbnail key={media.id} media={media} width={tileWidth} height={Math.round(width * 0.4)} />
      ))}
      {caption && <Pill text={caption} style={styles.caption} />}
      {work.length > SHOWN && <Pill text={`+${work.length - SHOWN}`} style={styles.more} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: GAP },
  caption: { left: space.sm, bottom: space.sm },
  more: { right: space.sm, bottom: space.sm },
});
