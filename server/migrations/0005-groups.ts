export default /* sql */ `
  create table groups (
    id uuid primary key,
    name text not null,
    description text not null default '',
    tags text[] not null default '{}',
    privacy text not null check (privacy in ('public', 'private')),
    cover_media_id uuid references media on delete set null,
    created_by_id uuid references profiles on delete set null,
    search tsvector not null default '',
    created_at timestamptz(3) not null
  );
  create index groups_search on groups using gin (search);
  create index groups_time on groups (created_at desc, id desc);
  create index groups_founder on groups (created_by_id);
  create index groups_cover on groups (cover_media_id) where cover_media_id is not null;
  create trigger forget after delete on groups for each row execute function forget_subject();

  create table group_members (
    group_id uuid not null references groups on delete cascade,
    profile_id uuid not null references profiles on delete cascade,
    role text not null check (role in ('admin', 'member')),
    status text not null check (status in ('invited', 'active', 'removed')),
    joined_at timestamptz(3),
    -- When the status was last set.
    since timestamptz(3) not null,
    primary key (group_id, profile_id)
  );
  create index group_members_profile on group_members (profile_id, status, group_id);
  create index group_members_list on group_members (group_id, status, since, profile_id);

  -- A group whose last admin left, or is being deleted, passes to its longest-standing member.
  create function keep_an_admin(wanted uuid) returns void language sql as $$
    update group_members set role = 'admin'
    where group_id = wanted and role <> 'admin' and profile_id = (
      select profile_id from group_members join profiles on profiles.id = profile_id
      where group_id = wanted and status = 'active' and hidden_at is null
      order by role = 'admin' desc, joined_at, profile_id limit 1)
  $$;

  create function keep_admins_for_profile() returns trigger language plpgsql as $$
  begin
    perform keep_an_admin(group_id) from group_members where profile_id = new.id and status = 'active';
    return null;
  end $$;
  create trigger keep_admins after update of hidden_at on profiles
    for each row execute function keep_admins_for_profile();
`;
