import type { Availability, ProfileKind, ProfileSection } from '@creative-network/contract';
import type { Generated } from 'kysely';

export interface ProfileTables {
  profiles: {
    id: string;
    account_id: string;
    kind: ProfileKind;
    handle: string;
    display_name: string;
    headline: string | null;
    bio: string | null;
    location: string | null;
    disciplines: Generated<string[]>;
    links: Generated<string[]>;
    availability: Availability | null;
    rate_amount: string | null;
    rate_currency: string | null;
    rate_period: string | null;
    avatar_media_id: string | null;
    cover_media_id: string | null;
    created_at: Date;
    hidden_at: Date | null;
    search: Generated<string>;
    name_search: Generated<string>;
    place: Generated<string>;
  };
  portfolio_projects: {
    id: string;
    profile_id: string;
    title: string;
    description: string | null;
    year: number | null;
    position: number;
    post_id: string | null;
    created_at: Date;
    search: Generated<string>;
  };
  gallery_items: { id: string; profile_id: string; caption: string | null; position: number };
  experiences: {
    id: string;
    profile_id: string;
    role: string;
    organization: string;
    start_date: string;
    end_date: string | null;
    description: string | null;
    position: number;
  };
  educations: {
    id: string;
    profile_id: string;
    institution: string;
    field: string | null;
    start_year: number;
    end_year: number | null;
    position: number;
  };
  profile_views: {
    id: Generated<string>;
    viewed_id: string;
    viewer_id: string;
    day: string;
    viewed_at: Date;
  };
  skills: { id: string; profile_id: string; name: string; position: number };
}

export const SECTION_TABLES = {
  portfolio: 'portfolio_projects',
  gallery: 'gallery_items',
  experience: 'experiences',
  education: 'educations',
  skills: 'skills',
} as const satisfies Record<ProfileSection, keyof ProfileTables>;
