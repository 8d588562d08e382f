import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Bone, PagedList, Skeleton, type PagedListProps } from '@/shared/components';
import { radius, size, space } from '@/styles';

const GAP = space.sm;
const NARROWEST_WHEN_WIDE = 220;
const BONE_RATIOS = [0.65, 1, 0.8, 1.1, 0.7];

interface TileGridProps<Item> extends Omit<PagedListProps<Item>, 'renderItem' | 'columns' | 'inset' | 'gap'> {
  renderTile: (item: Item, width: number) => ReactElement | null;
}

function GridSkeleton({ columns }: { columns: number }): ReactElement {
  return (
    <Skeleton>
      <View style={styles.columns}>
        {Array.from({ length: columns }, (_, column) => (
          <View key={column} style={styles.column}>
            {[0, 1, 2].map((row) => (
              <Bone
                key={row}
                aspectRatio={BONE_RATIOS[(column * 3 + row) % BONE_RATIOS.length]}
                borderRadius={radius.tile}
              />
            ))}
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

/** A paged masonry grid: two columns on a phone, more on a wide screen. Give its `Screen` `wide`. */
export function TileGrid<Item>({ renderTile, ...list }: TileGridProps<Item>): ReactElement {
  const [measured, setMeasured] = useState<number>();
  const expected = Math.min(useWindowDimensions().width, size.wideColumn);
  const width = measured ?? expected;
  const columns = Math.max(2, Math.floor(width / NARROWEST_WHEN_WIDE));
  const tileWidth = (width - GAP * (columns + 1)) / columns;
  return (
    // A screen under another measures 0 on the web, which would lose the reader's place.
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width)}
    >
      <PagedList
        skeleton={<GridSkeleton columns={columns} />}
        {...list}
        columns={columns}
        inset={GAP}
        gap={GAP}
        renderItem={(item) => renderTile(item, tileWidth)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  columns: { flexDirection: 'row', gap: GAP },
  column: { flex: 1, gap: GAP },
});
