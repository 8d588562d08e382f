export default /* sql */ `
  create table posts (
    id uuid primary key,
    author_id uuid not null references profiles on delete cascade,
    group_id uuid references groups on delete cascade,
    -- The group's privacy, which never changes.
    is_private boolean not null default false,
    text text not null,
    discipline text,
    -- No foreign key: a share outlives its original.
    shared_post_id uuid,
    like_count integer not null default 0,
    comment_count integer not null default 0,
    share_count integer not null default 0,
    -- The trending score's numerator, with each other account's part capped.
    engagement integer not null default 0,
    created_at timestamptz(3) not null,
    edited_at timestamptz(3),
    deleted_at timestamptz(3)
  );
  create index posts_author on posts (author_id, created_at desc, id desc);
  create index posts_group on posts (group_id, created_at desc, id desc) where group_id is not null;
  create index posts_time on posts (created_at desc, id desc);
  create trigger forget after delete on posts for each row execute function forget_subject();

  create table likes (
    post_id uuid not null references posts on delete cascade,
    profile_id uuid not null references profiles on delete cascade,
    created_at timestamptz(3) not null,
    primary key (post_id, profile_id)
  );
  create index likes_profile on likes (profile_id, created_at desc, post_id desc);
`;
