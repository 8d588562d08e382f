import type { PortfolioPage } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TileFace, TileFrame } from '@/features/posts';
import { Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { isolate, joinFacts } from '@/shared/services';
import { space } from '@/styles';

export function ProjectTile({ project, width }: { project: PortfolioPage; width: number }): ReactElement {
  const { id, title, description, year, media, profile } = project;
  const isTitleOnFace = media.length === 0 && !description;
  return (
    <TileFrame
      creator={profile}
      width={width}
      label={`Project by ${isolate(profile.displayName)}: ${title}`}
      onPress={() => openScreen('PortfolioProject', { projectId: id })}
    >
      <TileFace media={media} text={description ?? title} width={width} />
      <View style={styles.caption}>
        {!isTitleOnFace && (
          <Text variant="small" weight="semibold" numberOfLines={2}>
            {title}
          </Text>
        )}
        <Text variant="detail" color="secondary" numberOfLines={1}>
          {joinFacts('Portfolio', year?.toString())}
        </Text>
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: space.sm, paddingVertical: 8 } });
