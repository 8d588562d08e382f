import type { Generated } from 'kysely';

export interface PostTables {
  posts: {
    id: string;
    author_id: string;
    account_id: string;
    group_id: string | null;
    is_private: Generated<boolean>;
    text: string;
    discipline: string | null;
    shared_post_id: string | null;
    search: Generated<string>;
    like_count: Generated<number>;
    comment_count: Generated<number>;
    share_count: Generated<number>;
    engagement: Generated<number>;
    created_at: Date;
    edited_at: Date | null;
    deleted_at: Date | null;
  };
  likes: { post_id: string; profile_id: string; account_id: string; created_at: Date };
  comments: {
    id: string;
    post_id: string;
    author_id: string;
    account_id: string;
    text: string;
    created_at: Date;
    deleted_at: Date | null;
  };
  saved_posts: { profile_id: string; post_id: string; saved_at: Date };
}
