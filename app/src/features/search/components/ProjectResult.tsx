import { api, type PortfolioPage } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TileFace, TileFrame } from '@/features/posts';
import { Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { isolate, joinFacts, primeCached } from '@/shared/services';
import { space } from '@/styles';

/** As large as the creator's name below it can get. */
const MAX_TEXT_SCALE = 1.4;

export function ProjectResult({ project, width }: { project: PortfolioPage; width: number }): ReactElement {
  const { id, title, description, year, media, profile } = project;
  const isTitleOnFace = media.length === 0 && !description;

  function open(): void {
    primeCached(api.getPortfolioProject, { params: { id } }, project);
    openScreen('PortfolioProject', { projectId: id });
  }

  return (
    <TileFrame
      creator={profile}
      width={width}
      label={`Project by ${isolate(profile.displayName)}: ${title}`}
      onPress={open}
    >
      <TileFace media={media} text={description ?? title} width={width} />
      <View style={styles.caption}>
        {!isTitleOnFace && (
          <Text variant="small" weight="semibold" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {title}
          </Text>
        )}
        <Text variant="detail" color="secondary" numberOfLines={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {joinFacts('Portfolio', year?.toString())}
        </Text>
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: space.sm, paddingVertical: 8 } });
