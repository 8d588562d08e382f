import type { Media, PortfolioPage } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DocumentCard, MediaThumbnail, openViewer, tileRatio } from '@/features/media';
import {
  LinkedText,
  PersonRow,
  ScrollBody,
  Section,
  Tappable,
  Text,
  useColumnWidth,
} from '@/shared/components';
import { space } from '@/styles';
import { ProjectTile } from '../../components/ProjectTile';
import { useSections } from '../../services/queries';
import { projectFacts } from '../../services/wording';

const OTHER_PROJECTS = 8;
const OTHER_SIDE = 150;
/** A picture taller than this for its width is cropped on the page, and whole in the viewer. */
const TALLEST_RATIO = 1 / 3;

function Piece({ media, viewable }: { media: Media; viewable: Media[] }): ReactElement {
  const width = useColumnWidth(0);
  if (media.kind === 'document') {
    return (
      <View style={styles.document}>
        <DocumentCard media={media} />
      </View>
    );
  }
  const index = viewable.indexOf(media);
  const ratio = media.width && media.height ? media.width / media.height : tileRatio(media);
  return (
    <Tappable
      label={media.alt ?? `Piece ${index + 1} of ${viewable.length}`}
      onPress={() => openViewer({ media: viewable, index })}
    >
      <MediaThumbnail
        media={media}
        width={width}
        height={width / Math.max(ratio, TALLEST_RATIO)}
        fit={ratio < TALLEST_RATIO ? 'cover' : 'contain'}
      />
    </Tappable>
  );
}

/** The cover, the words, then every other piece in its own proportions. */
export function ProjectStory({ project }: { project: PortfolioPage }): ReactElement {
  const [cover, ...rest] = project.media;
  const viewable = project.media.filter(({ kind }) => kind !== 'document');
  const others = useSections(project.profileId).data?.portfolio.filter(({ id }) => id !== project.id) ?? [];
  const facts = projectFacts(project);

  return (
    <ScrollBody style={styles.page}>
      {cover && <Piece media={cover} viewable={viewable} />}
      <View style={styles.words}>
        <View>
          <Text role="heading" aria-level={2} variant="title">
            {project.title}
          </Text>
          {facts ? (
            <Text variant="small" color="secondary">
              {facts}
            </Text>
          ) : null}
        </View>
        {project.description ? <LinkedText withTags text={project.description} selectable /> : null}
        <PersonRow profile={project.profile} chevron />
      </View>
      {rest.map((media) => (
        <Piece key={media.id} media={media} viewable={viewable} />
      ))}
      {others.length > 0 && (
        <>
          <Section title="More projects" style={styles.more} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.rail}
            contentContainerStyle={styles.tiles}
          >
            {others.slice(0, OTHER_PROJECTS).map((other) => (
              <ProjectTile key={other.id} project={other} width={OTHER_SIDE} height={OTHER_SIDE} />
            ))}
          </ScrollView>
        </>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.xs, paddingHorizontal: 0, paddingTop: 0 },
  words: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  document: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  more: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs },
  rail: { flexGrow: 0 },
  tiles: { gap: space.sm, paddingHorizontal: space.lg },
});
