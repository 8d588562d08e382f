export default /* sql */ `
  create table profiles (
    id uuid primary key,
    account_id uuid not null references accounts on delete cascade,
    kind text not null check (kind in ('personal', 'business')),
    handle text not null constraint profiles_handle unique,
    display_name text not null,
    headline text,
    bio text,
    location text,
    disciplines text[] not null default '{}',
    availability text,
    avatar_media_id uuid references media on delete set null,
    cover_media_id uuid references media on delete set null,
    created_at timestamptz(3) not null,
    -- Set while the account is being deleted or is suspended.
    hidden_at timestamptz(3)
  );
  create index profiles_account on profiles (account_id);
  create index profiles_hidden on profiles (id) where hidden_at is not null;
  create index profiles_avatar on profiles (avatar_media_id) where avatar_media_id is not null;
  create index profiles_cover on profiles (cover_media_id) where cover_media_id is not null;
  create trigger forget after delete on profiles for each row execute function forget_subject();

  create table portfolio_projects (
    id uuid primary key,
    profile_id uuid not null references profiles on delete cascade,
    title text not null,
    description text,
    year integer,
    position integer not null,
    created_at timestamptz(3) not null
  );
  create index portfolio_projects_profile on portfolio_projects (profile_id, position);
  create trigger forget after delete on portfolio_projects for each row execute function forget_subject();

  create table gallery_items (
    id uuid primary key,
    profile_id uuid not null references profiles on delete cascade,
    caption text,
    position integer not null
  );
  create index gallery_items_profile on gallery_items (profile_id, position);
  create trigger forget after delete on gallery_items for each row execute function forget_subject();

  create table skills (
    id uuid primary key,
    profile_id uuid not null references profiles on delete cascade,
    name text not null,
    position integer not null
  );
  create unique index skills_name on skills (profile_id, lower(name));
`;
