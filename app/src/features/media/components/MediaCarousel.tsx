import { STILL_RATIO_LIMIT, type Media } from '@creative-network/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { Box } from '@/shared/components';
import { space } from '@/styles';
import { describeMedia } from '../services/labels';
import { clamp, ratioOf } from '../services/shape';
import { openViewer } from '../services/viewer';
import { DocumentCard } from './DocumentCard';
import { MediaThumbnail } from './MediaThumbnail';
import { Pager, type PagerHandle } from './Pager';
import { PagerArrows } from './PagerArrows';
import { Pill } from './Pill';
import { useHeartBurst } from './useHeartBurst';

const DOUBLE_TAP_MS = 280;
const TALLEST_RATIO = 2 / 3;
/** Leaves room for the author above and the actions below. */
const SHARE_OF_WINDOW = 0.7;

interface MediaCarouselProps {
  media: Media[];
  width: number;
  onDoubleTap?: () => void;
  /** In place of opening the viewer. The index is into `media`. */
  onPress?: (index: number) => void;
}

/** Halfway between the first picture, which most people see, and the tallest, which needs the room. */
function frameRatio(shown: Media[]): number {
  const ratios = shown.map((each) => clamp(ratioOf(each), TALLEST_RATIO, STILL_RATIO_LIMIT));
  return Math.sqrt((ratios[0] ?? 1) * Math.min(...ratios));
}

/** Returns the handler for a tap. With `onDoubleTap`, a single tap waits to see whether a second follows. */
function useTaps(onDoubleTap: (() => void) | undefined): (onSingleTap: () => void) => void {
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(waiting.current), []);
  return (onSingleTap) => {
    if (!onDoubleTap) return onSingleTap();
    const isSecond = waiting.current !== undefined;
    clearTimeout(waiting.current);
    waiting.current = undefined;
    if (isSecond) return onDoubleTap();
    waiting.current = setTimeout(() => {
      waiting.current = undefined;
      onSingleTap();
    }, DOUBLE_TAP_MS);
  };
}

function Slides({
  media,
  shown,
  width,
  onDoubleTap,
  onPress,
}: MediaCarouselProps & { shown: Media[] }): ReactElement {
  const [index, setIndex] = useState(0);
  const pager = useRef<PagerHandle>(null);
  const [heart, showHeart] = useHeartBurst();
  const tap = useTaps(
    onDoubleTap &&
      (() => {
        showHeart();
        onDoubleTap();
      }),
  );
  const ratio = frameRatio(shown);
  const height = Math.round(Math.min(width / ratio, useWindowDimensions().height * SHARE_OF_WINDOW));

  function slide(page: number): ReactElement | undefined {
    const item = shown[page];
    if (!item) return undefined;
    const open = (): void =>
      onPress ? onPress(media.indexOf(item)) : openViewer({ media: shown, index: page, onDoubleTap });
    const place = shown.length > 1 ? `, ${page + 1} of ${shown.length}` : '';
    return (
      <Pressable role="button" aria-label={describeMedia(item) + place} onPress={() => tap(open)}>
        <MediaThumbnail media={item} width={width} height={height} fit="contain" />
      </Pressable>
    );
  }

  if (shown.length === 1)
    return (
      <Box style={{ width }}>
        {slide(0)}
        {heart}
      </Box>
    );
  return (
    <Box style={{ width }}>
      <Pager
        ref={pager}
        count={shown.length}
        {...{ index, width, height }}
        onIndexChange={setIndex}
        renderPage={slide}
      />
      <Pill text={`${index + 1}/${shown.length}`} style={styles.place} />
      <PagerArrows index={index} count={shown.length} onTurn={(pages) => pager.current?.turnBy(pages)} />
      {heart}
    </Box>
  );
}

/** Pictures and videos, uncropped, with any PDFs as cards below. */
export function MediaCarousel(props: MediaCarouselProps): ReactElement {
  const shown = props.media.filter(({ kind }) => kind !== 'document');
  const documents = props.media.filter(({ kind }) => kind === 'document');
  return (
    <Box style={styles.stack}>
      {/* The key starts a recycled card at its first picture. */}
      {shown.length > 0 && (
        <Slides key={shown.length > 1 ? shown.map(({ id }) => id).join() : ''} {...props} shown={shown} />
      )}
      {documents.map((document) => (
        <DocumentCard key={document.id} media={document} style={styles.document} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  place: { top: space.sm, right: space.sm },
  document: { marginHorizontal: space.sm },
});
