import type { Availability, ProfileKind } from '@creative-network/contract';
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
    availability: Availability | null;
    avatar_media_id: string | null;
    cover_media_id: string | null;
    created_at: Date;
    hidden_at: Date | null;
  };
  portfolio_projects: {
    id: string;
    profile_id: string;
    title: string;
    description: string | null;
    year: number | null;
    position: number;
    created_at: Date;
  };
  gallery_items: { id: string; profile_id: string; caption: string | null; position: number };
  skills: { id: string; profile_id: string; name: string; position: number };
}
