import { api, type ProjectCard } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { CoverPicture, Tappable, Text } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { plural, usePagedQuery } from '@/shared/services';
import { makeStyles, radius, space } from '@/styles';

function ProjectTile({ project }: { project: ProjectCard }): ReactElement {
  const styles = useStyles();
  return (
    <Tappable onPress={() => openScreen('Project', { projectId: project.id })} style={styles.tile}>
      <View style={styles.cover}>
        <CoverPicture url={project.cover?.url} />
      </View>
      <View style={styles.words}>
        <Text weight="bold" numberOfLines={1}>
          {project.title}
        </Text>
        <Text variant="small" color="secondary">
          {project.openRoles > 0 ? plural(project.openRoles, 'open role') : 'No open roles'}
        </Text>
      </View>
    </Tappable>
  );
}

/** A rail of a profile's projects, to go above its open jobs. It draws nothing while there are none. */
export function ProfileProjects({ profileId }: { profileId: string }): ReactElement | null {
  const styles = useStyles();
  const projects = usePagedQuery(api.listProfileProjects, { params: { id: profileId } });
  if (projects.items.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.rail}
      scrollEventThrottle={500}
      onScroll={projects.loadMore}
    >
      {projects.items.map((project) => (
        <ProjectTile key={project.id} project={project} />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rail: { gap: space.sm, padding: space.sm },
  tile: { width: 230, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  cover: { height: 110 },
  words: { padding: space.sm, paddingHorizontal: space.md },
}));
