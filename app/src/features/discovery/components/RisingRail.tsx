import type { ProfileCard } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar, Bone, Box, Later, Section, Skeleton, Tappable, Text } from '@/shared/components';
import { avatarSize, radius, space } from '@/styles';

const BONES = 6;
const CREATOR_WIDTH = 78;
/** Any larger, and a name under its avatar is cut to a few letters. */
const NAME_SCALE = 1.3;

interface RisingRailProps {
  creators: ProfileCard[];
  isPending: boolean;
  onOpen: (creator: ProfileCard) => void;
}

function RailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Box style={styles.bones}>
        {Array.from({ length: BONES }, (_, index) => (
          <Box key={index} style={styles.creator}>
            <Bone width={avatarSize.rail} height={avatarSize.rail} borderRadius={radius.pill} />
            {/* An empty name keeps the rail at its final height, at any text size. */}
            <Text variant="tiny" maxFontSizeMultiplier={NAME_SCALE}>
              {'\u00a0'}
            </Text>
          </Box>
        ))}
      </Box>
    </Skeleton>
  );
}

export function RisingRail({ creators, isPending, onOpen }: RisingRailProps): ReactElement | null {
  const inView = Math.ceil(useWindowDimensions().width / CREATOR_WIDTH);
  if (!isPending && creators.length === 0) return null;
  const faces = creators.map((creator) => (
    <Tappable
      key={creator.id}
      label={`${creator.displayName}, rising creator`}
      onPress={() => onOpen(creator)}
      style={styles.creator}
    >
      <Avatar profile={creator} size="rail" ring />
      <Text
        variant="tiny"
        color="brand"
        numberOfLines={1}
        maxFontSizeMultiplier={NAME_SCALE}
        style={styles.name}
      >
        {creator.displayName}
      </Text>
    </Tappable>
  ));
  return (
    <Box style={styles.rail}>
      <Section title="Rising creators" style={styles.title} />
      {isPending ? (
        <RailSkeleton />
      ) : (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.line}>
          {faces.slice(0, inView)}
          <Later>{faces.slice(inView)}</Later>
        </ScrollView>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  rail: { gap: space.sm, paddingBottom: space.sm },
  title: { paddingHorizontal: space.md },
  line: { gap: space.xs, paddingHorizontal: space.sm },
  bones: { flexDirection: 'row', gap: space.xs, overflow: 'hidden' },
  creator: { alignItems: 'center', gap: space.xs, width: CREATOR_WIDTH },
  name: { maxWidth: '100%' },
});
