import { api, type PortfolioProject } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaThumbnail } from '@/features/media';
import { Icon, Tappable, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { primeCached } from '@/shared/services';
import { makeStyles, radius, space } from '@/styles';
import { findLoadedCard } from '../services/queries';
import { projectFacts } from '../services/wording';

interface ProjectTileProps {
  project: PortfolioProject;
  width: number;
  height: number;
}

/** The profile's page has all of the project already, so it opens offline too. */
function open(project: PortfolioProject): void {
  const profile = findLoadedCard(project.profileId);
  if (profile) primeCached(api.getPortfolioProject, { params: { id: project.id } }, { ...project, profile });
  openScreen('PortfolioProject', { projectId: project.id });
}

/** The caption lies under the cover, so nothing tints the work. */
export function ProjectTile({ project, width, height }: ProjectTileProps): ReactElement {
  const styles = useStyles();
  const [cover] = project.media;
  const facts = projectFacts(project);
  return (
    <Tappable label={project.title} onPress={() => open(project)} style={{ width }}>
      <View style={[styles.frame, { height }]}>
        {cover ? (
          <MediaThumbnail media={cover} width={width} height={height} />
        ) : (
          <Icon name="document-text-outline" size={34} color="brand" />
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="small" weight="bold" numberOfLines={2}>
          {project.title}
        </Text>
        {facts ? (
          <Text variant="detail" color="secondary">
            {facts}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.brandSoft,
  },
  caption: { paddingTop: 8, paddingHorizontal: space.xs },
}));
