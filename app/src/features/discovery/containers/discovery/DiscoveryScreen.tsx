import type { DiscoveryLane } from '@creative-network/contract';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PostTile, TileGrid } from '@/features/posts';
import {
  Box,
  choicesOf,
  IconButton,
  Screen,
  SegmentSwitch,
  Text,
  type ListHandle,
} from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { space } from '@/styles';
import { DisciplineChips } from '../../components/DisciplineChips';
import { RisingRail } from '../../components/RisingRail';
import { Onward } from './Onward';
import { useDiscovery, type DiscoveryView } from './useDiscovery';

const LANES = choicesOf<DiscoveryLane>({ trending: 'Trending', fresh: 'Fresh' });
const LANE_HINTS: Record<DiscoveryLane, string> = {
  trending: 'Most loved this week',
  fresh: 'Least seen comes first',
};

export function DiscoveryScreen(): ReactElement {
  const { view, setView, posts, creators } = useDiscovery();
  const grid = useRef<ListHandle>(null);

  function showFromTop(next: DiscoveryView): void {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
    setView(next);
  }

  return (
    <Screen
      wide
      title="Discovery"
      actions={<IconButton icon="md:search" label="Search" size={26} onPress={() => openScreen('Search')} />}
    >
      <TileGrid
        ref={grid}
        query={posts}
        renderTile={(post, width) => <PostTile post={post} width={width} />}
        onRefresh={creators.refresh}
        header={
          <Box style={styles.header}>
            <RisingRail
              creators={creators.items}
              isPending={creators.isPending && !creators.isPaused}
              onOpen={({ id }) => openScreen('Profile', { profileId: id })}
            />
            <Box style={styles.lanes}>
              <SegmentSwitch tabs={LANES} value={view.lane} onChange={(lane) => setView({ ...view, lane })} />
              <Text variant="detail" color="secondary">
                {LANE_HINTS[view.lane]}
              </Text>
            </Box>
            <DisciplineChips
              value={view.discipline}
              onChange={(discipline) => setView({ ...view, discipline })}
            />
          </Box>
        }
        empty={<Onward isEmpty view={view} onShow={showFromTop} />}
        footer={<Onward view={view} onShow={showFromTop} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs, paddingBottom: space.sm },
  lanes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
});
