import { api, type Media, type SampleSource } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MediaThumbnail } from '@/features/media';
import { choicesOf, EmptyState, PagedList, SegmentSwitch, Tappable, Text } from '@/shared/components';
import { usePagedQuery } from '@/shared/services';
import { makeStyles, radius, space } from '@/styles';

const COLUMNS = 3;
const SOURCES: Record<SampleSource, string> = { portfolio: 'Portfolio', gallery: 'Gallery', posts: 'Posts' };

interface SamplePickerProps {
  /** The ids of the chosen samples, in order. */
  chosenIds: (string | undefined)[];
  onToggle: (media: Media) => void;
  onUpload: () => void;
}

export function SamplePicker({ chosenIds, onToggle, onUpload }: SamplePickerProps): ReactElement {
  const styles = useStyles();
  const [source, setSource] = useState<SampleSource>('portfolio');
  const [width, setWidth] = useState(0);
  const work = usePagedQuery(api.listSampleChoices, { query: { source } }, { staleTime: 0 });
  const side = Math.max(0, (width - 2 * space.lg - (COLUMNS - 1) * space.xs) / COLUMNS);

  function renderPiece(media: Media): ReactElement {
    const place = chosenIds.indexOf(media.id) + 1;
    return (
      <Tappable
        role="checkbox"
        aria-checked={place > 0}
        label={media.alt ?? media.name}
        onPress={() => onToggle(media)}
      >
        <MediaThumbnail media={media} width={side} height={side} style={styles.piece} />
        <View style={[styles.mark, place > 0 && styles.chosen]}>
          {place > 0 && (
            <Text variant="small" weight="bold" color="onBrand" maxFontSizeMultiplier={1.2}>
              {place}
            </Text>
          )}
        </View>
      </Tappable>
    );
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={styles.sources}>
        <SegmentSwitch tabs={choicesOf(SOURCES)} value={source} onChange={setSource} />
      </View>
      <PagedList
        query={work}
        columns={COLUMNS}
        inset={space.lg}
        gap={space.xs}
        renderItem={renderPiece}
        empty={
          <EmptyState
            icon="images-outline"
            title={`No work in your ${source} yet`}
            message="Look under the other tabs, or upload samples for this application."
            action={{ label: 'Upload samples', onPress: onUpload }}
          />
        }
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  sources: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  piece: { borderRadius: radius.field },
  mark: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onPicture,
    backgroundColor: colors.scrim,
  },
  chosen: { backgroundColor: colors.brand },
}));
