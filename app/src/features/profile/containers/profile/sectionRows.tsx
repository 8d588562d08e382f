import type {
  GalleryItem,
  PortfolioProject,
  ProfileSection,
  ProfileSections,
  Skill,
} from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MediaThumbnail, openViewer, tileRatio } from '@/features/media';
import { Chip, ChipRow, Tappable } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { space } from '@/styles';
import { HistoryCard } from '../../components/HistoryCard';
import { ProjectTile } from '../../components/ProjectTile';
import { educationPeriod, experiencePeriod, SECTIONS } from '../../services/wording';

/** Every tab draws full-width rows into one list, so the header above them never remounts. */
export interface ProfileRow {
  id: string;
  content: ReactElement;
}

const GALLERY_COLUMNS = 3;
const GALLERY_GAP = 2;
const LEAD_RATIO = 4 / 3;

function inRowsOf<Item>(count: number, items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / count) }, (_, row) =>
    items.slice(row * count, (row + 1) * count),
  );
}

/** Two abreast. With an odd number, the first takes a row of its own. */
function portfolioRows(projects: PortfolioProject[], width: number): ProfileRow[] {
  const leads = projects.length % 2;
  return [...inRowsOf(1, projects.slice(0, leads)), ...inRowsOf(2, projects.slice(leads))].map((row) => {
    const tileWidth = (width - space.sm * (row.length + 1)) / row.length;
    const cover = row[0]?.media[0];
    const ratio = row.length === 2 ? 1 : Math.max(LEAD_RATIO, cover ? tileRatio(cover) : 2);
    return {
      id: row.map(({ id }) => id).join(),
      content: (
        <View style={styles.projects}>
          {row.map((project, column) => (
            <ProjectTile key={column} project={project} width={tileWidth} height={tileWidth / ratio} />
          ))}
        </View>
      ),
    };
  });
}

function galleryRows(items: GalleryItem[], width: number): ProfileRow[] {
  const side = (width - GALLERY_GAP * (GALLERY_COLUMNS - 1)) / GALLERY_COLUMNS;
  const media = items.map((item) => item.media);
  return inRowsOf(GALLERY_COLUMNS, items).map((row, rowIndex) => ({
    id: row.map(({ id }) => id).join(),
    content: (
      <View style={styles.gallery}>
        {row.map((item, column) => {
          const index = rowIndex * GALLERY_COLUMNS + column;
          return (
            <Tappable
              key={column}
              label={item.caption ?? `Piece ${index + 1} of ${items.length}`}
              onPress={() => openViewer({ media, index })}
            >
              <MediaThumbnail media={item.media} width={side} height={side} />
            </Tappable>
          );
        })}
      </View>
    ),
  }));
}

function skillRows(skills: Skill[]): ProfileRow[] {
  const content = (
    <ChipRow style={styles.skills}>
      {skills.map(({ id, name }) => (
        <Chip key={id} label={name} onPress={() => openScreen('Search', { q: name, tab: 'people' })} />
      ))}
    </ChipRow>
  );
  return skills.length > 0 ? [{ id: 'skills', content }] : [];
}

export function sectionRows(section: ProfileSection, sections: ProfileSections, width: number): ProfileRow[] {
  const { icon } = SECTIONS[section];
  switch (section) {
    case 'portfolio':
      return portfolioRows(sections.portfolio, width);
    case 'gallery':
      return galleryRows(sections.gallery, width);
    case 'skills':
      return skillRows(sections.skills);
    case 'experience':
      return sections.experience.map((item, index, all) => ({
        id: item.id,
        content: (
          <HistoryCard
            icon={icon}
            title={item.role}
            subtitle={item.organization}
            period={experiencePeriod(item)}
            description={item.description}
            isLast={index === all.length - 1}
          />
        ),
      }));
    case 'education':
      return sections.education.map((item, index, all) => ({
        id: item.id,
        content: (
          <HistoryCard
            icon={icon}
            title={item.institution}
            subtitle={item.field}
            period={educationPeriod(item)}
            isLast={index === all.length - 1}
          />
        ),
      }));
  }
}

const styles = StyleSheet.create({
  projects: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm, paddingBottom: space.md },
  gallery: { flexDirection: 'row', gap: GALLERY_GAP, paddingBottom: GALLERY_GAP },
  skills: { paddingHorizontal: space.lg },
});
