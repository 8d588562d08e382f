import {
  type Education,
  type Experience,
  type PortfolioProject,
  type ProfileSection,
} from '@creative-network/contract';
import type { IconName } from '@/shared/components';
import { formatMonth, joinFacts, plural } from '@/shared/services';

interface SectionWords {
  label: string;
  icon: IconName;
  /** What one item is called. */
  noun: string;
  emptyTitle: string;
  /** Tells the owner what belongs here. */
  invitation: string;
}

export const SECTIONS: Record<ProfileSection, SectionWords> = {
  portfolio: {
    label: 'Portfolio',
    icon: 'albums-outline',
    noun: 'project',
    emptyTitle: 'No projects yet',
    invitation: 'Show your best work, one project at a time, with its pictures and its story.',
  },
  gallery: {
    label: 'Gallery',
    icon: 'images-outline',
    noun: 'piece',
    emptyTitle: 'No gallery yet',
    invitation: 'Single pictures and clips: studies, stills and work in progress.',
  },
  experience: {
    label: 'Experience',
    icon: 'briefcase-outline',
    noun: 'role',
    emptyTitle: 'No experience listed',
    invitation: 'Jobs, commissions and residencies all count.',
  },
  education: {
    label: 'Education',
    icon: 'school-outline',
    noun: 'education',
    emptyTitle: 'No education listed',
    invitation: 'Degrees, apprenticeships and short courses.',
  },
  skills: {
    label: 'Skills',
    icon: 'sparkles-outline',
    noun: 'skill',
    emptyTitle: 'No skills listed',
    invitation: 'People who hire search by skill. Name your crafts and tools.',
  },
};

export function projectFacts({ year, media }: PortfolioProject): string {
  return joinFacts(year?.toString(), media.length > 1 && plural(media.length, 'piece'));
}

export function experiencePeriod({ startDate, endDate }: Experience): string {
  return [...new Set([formatMonth(startDate), endDate ? formatMonth(endDate) : 'Present'])].join(' – ');
}

export function educationPeriod({ startYear, endYear }: Education): string {
  return [...new Set([startYear, endYear ?? 'Present'])].join(' – ');
}
