import type { Media } from '@creative-network/contract';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Picture } from '../../components/Picture';
import { describeMedia } from '../../services/labels';
import { fitInside, ratioOf, stillRatio } from '../../services/shape';
import { useZoom, type ZoomOptions } from './useZoom';

interface PicturePageProps extends Omit<ZoomOptions, 'fitted'> {
  media: Media;
  isCurrent: boolean;
  onError: () => void;
}

/** Shows the still, which is often cached already, until the largest size arrives. */
export function PicturePage({ media, isCurrent, onError, ...zoom }: PicturePageProps): ReactElement {
  const fitted = fitInside(media, zoom.box);
  const { gesture, style } = useZoom({ ...zoom, fitted });
  const [hasLargest, setHasLargest] = useState(false);
  const hasWholeStill = stillRatio(media) === ratioOf(media);

  return (
    <GestureDetector gesture={gesture} touchAction={zoom.zoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={styles.page}>
        <Animated.View accessible role="img" aria-label={describeMedia(media)} style={[fitted, style]}>
          {hasWholeStill && !hasLargest && (
            <Picture
              url={media.url}
              width={fitted.width}
              placeholder={media.placeholder}
              style={StyleSheet.absoluteFill}
            />
          )}
          {(isCurrent || hasLargest) && (
            <Image
              source={media.url}
              contentFit="contain"
              // Kept at full size, to stay sharp when zoomed.
              allowDownscaling={false}
              accessibilityLabel=""
              draggable={false}
              onDisplay={() => setHasLargest(true)}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
