import type { Generated } from 'kysely';

export interface PostTables {
  posts: {
    id: string;
    author_id: string;
    group_id: string | null;
    is_private: Generated<boolean>;
    text: string;
    discipline: string | null;
    shared_post_id: string | null;
    like_count: Generated<number>;
    comment_count: Generated<number>;
    share_count: Generated<number>;
    engagement: Generated<number>;
    created_at: Date;
    edited_at: Date | null;
    deleted_at: Date | null;
  };
  likes: { post_id: string; profile_id: string; created_at: Date };
}
