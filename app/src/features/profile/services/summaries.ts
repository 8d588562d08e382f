import type { Media, ProfileSection, ProfileSections } from '@creative-network/contract';
import { joinFacts } from '@/shared/services';
import { educationPeriod, experiencePeriod, projectFacts } from './wording';

/** An item of any section, as a row in the editor. */
export interface Summary {
  id: string;
  title: string;
  subtitle?: string;
  picture?: Media;
}

export function summariesOf(section: ProfileSection, sections: ProfileSections): Summary[] {
  switch (section) {
    case 'portfolio':
      return sections.portfolio.map((item) => ({
        id: item.id,
        title: item.title,
        subtitle: projectFacts(item),
        picture: item.media[0],
      }));
    case 'gallery':
      return sections.gallery.map(({ id, caption, media }) => ({
        id,
        title: caption ?? media.name,
        picture: media,
      }));
    case 'experience':
      return sections.experience.map((item) => ({
        id: item.id,
        title: item.role,
        subtitle: joinFacts(item.organization, experiencePeriod(item)),
      }));
    case 'education':
      return sections.education.map((item) => ({
        id: item.id,
        title: item.institution,
        subtitle: joinFacts(item.field, educationPeriod(item)),
      }));
    case 'skills':
      return sections.skills.map(({ id, name }) => ({ id, title: name }));
  }
}
