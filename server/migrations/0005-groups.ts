export default /* sql */ `
  create table groups (
    id uuid primary key,
    name text not null,
    description text not null default '',
    tags text[] not null default '{}',
    privacy text not null check (privacy in ('public', 'private')),
    cover_media_id uuid references media on delete set null,
    created_by_id uuid references profiles on delete set null,
    created_at timestamptz(3) not null
  );
  create trigger forget after delete on groups for each row execute function forget_subject();

  create table group_members (
    group_id uuid not null references groups on delete cascade,
    profile_id uuid not null references profiles on delete cascade,
    role text not null check (role in ('admin', 'member')),
    status text not null check (status in ('invited', 'active', 'removed')),
    joined_at timestamptz(3),
    primary key (group_id, profile_id)
  );
  create index group_members_profile on group_members (profile_id, status, group_id);
`;
