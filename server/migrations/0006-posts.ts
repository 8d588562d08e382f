export default /* sql */ `
  -- No counter is indexed and pages are left with room, so that a like rewrites one row and no index.
  create table posts (
    id uuid primary key,
    author_id uuid not null references profiles on delete cascade,
    -- The author's. Here and below it is a copy, because a cascade removes the profile before triggers run.
    account_id uuid not null,
    created_at timestamptz(3) not null,
    like_count integer not null default 0,
    comment_count integer not null default 0,
    share_count integer not null default 0,
    -- The trending score's numerator, with each other account's part capped.
    engagement integer not null default 0,
    -- The group's privacy, which never changes.
    is_private boolean not null default false,
    group_id uuid references groups on delete cascade,
    -- No foreign key: a share outlives its original.
    shared_post_id uuid,
    edited_at timestamptz(3),
    deleted_at timestamptz(3),
    discipline text,
    text text not null,
    search tsvector not null default ''
  ) with (fillfactor = 85);
  create index posts_author on posts (author_id, created_at desc, id desc);
  create index posts_group on posts (group_id, created_at desc, id desc) where group_id is not null;
  create index posts_time on posts (created_at desc, id desc) include (author_id, group_id);
  create index posts_search on posts using gin (search, discipline);
  create trigger forget after delete on posts for each row execute function forget_subject();

  create table likes (
    post_id uuid not null references posts on delete cascade,
    profile_id uuid not null references profiles on delete cascade,
    account_id uuid not null,
    created_at timestamptz(3) not null,
    primary key (post_id, profile_id)
  );
  create index likes_profile on likes (profile_id, created_at desc, post_id desc);
  create index likes_post on likes (post_id, created_at desc, profile_id desc);

  create table comments (
    id uuid primary key,
    post_id uuid not null references posts on delete cascade,
    author_id uuid not null references profiles on delete cascade,
    account_id uuid not null,
    created_at timestamptz(3) not null,
    deleted_at timestamptz(3),
    text text not null
  );
  create index comments_post on comments (post_id, created_at desc, id desc);
  create index comments_author on comments (author_id);

  create table saved_posts (
    profile_id uuid not null references profiles on delete cascade,
    -- No foreign key: a save outlives its post.
    post_id uuid not null,
    saved_at timestamptz(3) not null,
    primary key (profile_id, post_id)
  );
  create index saved_posts_time on saved_posts (profile_id, saved_at desc, post_id desc);

  -- How many likes, comments or shares an account has on another account's post. Only tally() writes here.
  create table post_tallies (
    post_id uuid not null references posts on delete cascade,
    account_id uuid not null,
    total integer not null,
    kind text not null,
    primary key (post_id, account_id, kind)
  );

  -- Counts one like, comment or share in (step 1) or out (step -1).
  create function tally(post uuid, account uuid, what text, step integer) returns void language plpgsql as $$
  declare
    weight constant integer := case what when 'like' then 1 when 'comment' then 2 else 3 end;
    cap constant integer := case what when 'comment' then 3 else 1 end;
    is_by_another boolean;
    nth integer;
  begin
    -- This comes first because its row lock puts everything that follows in single file.
    update posts set
      like_count = like_count + step * (what = 'like')::integer,
      comment_count = comment_count + step * (what = 'comment')::integer,
      share_count = share_count + step * (what = 'share')::integer,
      engagement = engagement + step * weight * (account_id <> account)::integer
    where id = post returning account_id <> account into is_by_another;
    if is_by_another is not true then return; end if;

    insert into post_tallies as earlier (post_id, account_id, kind, total) values (post, account, what, step)
    on conflict (post_id, account_id, kind) do update set total = earlier.total + step
    returning greatest(total, total - step) into nth;

    if nth > cap then
      update posts set engagement = engagement - step * weight where id = post;
    elsif nth = 1 and step < 0 then
      delete from post_tallies where post_id = post and account_id = account and kind = what;
    end if;
  end $$;

  create function tally_like() returns trigger language plpgsql as $$
  begin
    if tg_op = 'INSERT' then perform tally(new.post_id, new.account_id, 'like', 1);
    else perform tally(old.post_id, old.account_id, 'like', -1);
    end if;
    return null;
  end $$;
  create trigger tally after insert or delete on likes for each row execute function tally_like();

  -- Comments and shares count while their row exists and is not marked deleted.
  create function tally_comment() returns trigger language plpgsql as $$
  begin
    if tg_op <> 'INSERT' and old.deleted_at is null then perform tally(old.post_id, old.account_id, 'comment', -1); end if;
    if tg_op <> 'DELETE' and new.deleted_at is null then perform tally(new.post_id, new.account_id, 'comment', 1); end if;
    return null;
  end $$;
  create trigger tally after insert or delete or update of deleted_at on comments
    for each row execute function tally_comment();

  create function tally_share() returns trigger language plpgsql as $$
  begin
    if old.shared_post_id is not null and old.deleted_at is null then
      perform tally(old.shared_post_id, old.account_id, 'share', -1);
    end if;
    if new.shared_post_id is not null and new.deleted_at is null then
      perform tally(new.shared_post_id, new.account_id, 'share', 1);
    end if;
    return null;
  end $$;
  create trigger tally after insert or delete or update of deleted_at on posts
    for each row execute function tally_share();
`;
