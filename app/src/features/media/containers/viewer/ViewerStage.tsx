import { mediaNoun } from '@creative-network/contract';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '@/shared/components';
import { showError } from '@/shared/services';
import { makeStyles, radius, size, space } from '@/styles';
import { DocumentCard } from '../../components/DocumentCard';
import { MediaThumbnail } from '../../components/MediaThumbnail';
import { Pager, type PagerHandle } from '../../components/Pager';
import { PagerArrows } from '../../components/PagerArrows';
import { useHeartBurst } from '../../components/useHeartBurst';
import { useKeys } from '../../device/useKeys';
import { closeViewer, type Viewing } from '../../services/viewer';
import { PicturePage } from './PicturePage';
import { VideoPage } from './VideoPage';

const OVER_PICTURE = { color: 'onPicture', background: 'scrim' } as const;

export function ViewerStage({
  viewing,
  box,
}: {
  viewing: Viewing;
  box: { width: number; height: number };
}): ReactElement {
  const { media, onDoubleTap } = viewing;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pager = useRef<PagerHandle>(null);
  const [index, setIndex] = useState(viewing.index ?? 0);
  const [zoomed, setZoomed] = useState(false);
  const [isBare, setIsBare] = useState(false);
  const [attempt, setAttempt] = useState(0);
  const [heart, showHeart] = useHeartBurst();
  const current = media[index];
  const isPicture = current?.kind === 'image';

  function turnBy(pages: number): void {
    setZoomed(false);
    pager.current?.turnBy(pages);
  }
  useKeys({
    ArrowLeft: () => turnBy(-1),
    ArrowRight: () => turnBy(1),
    '+': () => setZoomed(isPicture),
    '-': () => setZoomed(false),
  });

  function likeOrZoom(): void {
    if (!onDoubleTap) return setZoomed(!zoomed);
    showHeart();
    onDoubleTap();
  }

  function renderPage(page: number): ReactElement | undefined {
    const item = media[page];
    if (!item) return undefined;
    const onError = (): void =>
      showError(`Couldn't load this ${mediaNoun(item.kind)}`, () => setAttempt(attempt + 1));
    if (item.kind === 'image') {
      return (
        <PicturePage
          key={attempt}
          {...{ box, onError }}
          media={item}
          isCurrent={page === index}
          zoomed={zoomed && page === index}
          onZoomedChange={setZoomed}
          onTap={() => setIsBare(!isBare)}
          onDoubleTap={likeOrZoom}
          onDismiss={closeViewer}
        />
      );
    }
    // The player's own controls stay clear of ours and of the home bar.
    const margin = Math.max(insets.top, insets.bottom) + size.target + 2 * space.sm;
    const frame = { width: box.width, height: box.height - (box.height > box.width ? 2 * margin : 0) };
    return (
      <View style={styles.centred}>
        {item.kind === 'document' && <DocumentCard media={item} style={styles.document} />}
        {item.kind === 'video' &&
          (page === index ? (
            <VideoPage key={attempt} media={item} box={frame} onError={onError} />
          ) : (
            <MediaThumbnail media={item} {...frame} fit="contain" />
          ))}
      </View>
    );
  }

  const edges = { left: insets.left + space.sm, right: insets.right + space.sm };
  return (
    <>
      <Pager
        ref={pager}
        count={media.length}
        {...{ index, renderPage, ...box }}
        locked={zoomed}
        onIndexChange={setIndex}
      />
      {heart}
      {!(isBare && isPicture) && (
        <>
          <View style={[styles.bar, edges, { top: insets.top + space.sm }]}>
            <IconButton {...OVER_PICTURE} icon="md:close" label="Close viewer" onPress={closeViewer} />
            {media.length > 1 && (
              <Text
                aria-live="polite"
                variant="small"
                weight="semibold"
                color="onPicture"
                style={styles.place}
              >
                {`${index + 1} of ${media.length}`}
              </Text>
            )}
            {isPicture ? (
              <IconButton
                {...OVER_PICTURE}
                icon={zoomed ? 'md:zoom-out' : 'md:zoom-in'}
                label={zoomed ? 'Zoom out' : 'Zoom in'}
                onPress={() => setZoomed(!zoomed)}
              />
            ) : (
              <View style={styles.gap} />
            )}
          </View>
          <PagerArrows index={index} count={media.length} onTurn={turnBy} />
          {isPicture && current.alt && !zoomed ? (
            <ScrollView tabIndex={0} style={[styles.caption, edges, { bottom: insets.bottom + space.md }]}>
              <Text variant="small" color="onPicture" align="center" style={styles.captionText}>
                {current.alt}
              </Text>
            </ScrollView>
          ) : null}
        </>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  centred: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  document: { width: '85%', maxWidth: size.column },
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  place: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
  gap: { width: size.target },
  caption: {
    position: 'absolute',
    maxHeight: '20%',
    borderRadius: radius.field,
    backgroundColor: colors.scrim,
  },
  captionText: { padding: space.sm },
}));
