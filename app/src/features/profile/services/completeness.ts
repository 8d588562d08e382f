import type { Profile, ProfileSection, ProfileSections } from '@creative-network/contract';

export interface Step {
  label: string;
  section: ProfileSection | 'header';
  /** Where its form opens, if not at the top. */
  field?: 'headline' | 'bio' | 'availability';
  isDone: boolean;
}

/** What makes a profile worth hiring from, the most telling first. */
export function stepsOf(profile: Profile, sections: ProfileSections): Step[] {
  const isPerson = profile.kind === 'personal';
  const ofPeople: Step[] = [
    {
      label: 'Availability',
      section: 'header',
      field: 'availability',
      isDone: profile.availability !== null,
    },
    { label: 'Skills', section: 'skills', isDone: sections.skills.length > 0 },
    { label: 'Experience', section: 'experience', isDone: sections.experience.length > 0 },
  ];
  return [
    { label: 'First project', section: 'portfolio', isDone: sections.portfolio.length > 0 },
    { label: isPerson ? 'Photo' : 'Logo', section: 'header', isDone: profile.avatarUrl !== null },
    { label: 'Headline', section: 'header', field: 'headline', isDone: profile.headline !== null },
    ...(isPerson ? ofPeople : []),
    { label: 'Bio', section: 'header', field: 'bio', isDone: profile.bio !== null },
    { label: 'Cover', section: 'header', isDone: profile.coverUrl !== null },
  ];
}
