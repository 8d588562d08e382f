import type { Generated } from 'kysely';

export interface GroupTables {
  groups: {
    id: string;
    name: string;
    description: Generated<string>;
    tags: Generated<string[]>;
    privacy: 'public' | 'private';
    cover_media_id: string | null;
    created_by_id: string | null;
    search: Generated<string>;
    created_at: Date;
  };
  group_members: {
    group_id: string;
    profile_id: string;
    role: 'admin' | 'member';
    status: 'invited' | 'active' | 'removed';
    joined_at: Date | null;
    since: Date;
  };
}
