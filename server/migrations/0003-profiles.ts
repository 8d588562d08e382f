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
    links text[] not null default '{}',
    availability text check (availability in ('freelance', 'full_time', 'not_now')),
    rate_amount numeric,
    rate_currency text,
    rate_period text,
    avatar_media_id uuid references media on delete set null,
    cover_media_id uuid references media on delete set null,
    created_at timestamptz(3) not null,
    -- Set while the account is being deleted or is suspended.
    hidden_at timestamptz(3),
    -- Name, handle, headline and skills.
    search tsvector not null default '',
    -- Name and handle alone.
    name_search tsvector not null default '',
    place tsvector not null default '',
    check (num_nulls(rate_amount, rate_currency, rate_period) in (0, 3))
  );
  create index profiles_search on profiles using gin (search) with (fastupdate = off);
  create index profiles_name on profiles using gin (name_search) with (fastupdate = off);
  create index profiles_place on profiles using gin (place) with (fastupdate = off);
  create index profiles_disciplines on profiles using gin (disciplines) with (fastupdate = off);
  create index profiles_newest on profiles (created_at desc, id desc);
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
    -- The post that it was last published as. No foreign key: that post may be deleted.
    post_id uuid,
    created_at timestamptz(3) not null,
    -- Title, description and alt text.
    search tsvector not null default ''
  );
  create index portfolio_projects_search on portfolio_projects using gin (search) with (fastupdate = off);
  create index portfolio_projects_newest on portfolio_projects (created_at desc, id desc);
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

  create table experiences (
    id uuid primary key,
    profile_id uuid not null references profiles on delete cascade,
    role text not null,
    organization text not null,
    start_date date not null,
    end_date date check (end_date >= start_date),
    description text,
    position integer not null
  );
  create index experiences_profile on experiences (profile_id, position);

  create table educations (
    id uuid primary key,
    profile_id uuid not null references profiles on delete cascade,
    institution text not null,
    field text,
    start_year integer not null,
    end_year integer check (end_year >= start_year),
    position integer not null
  );
  create index educations_profile on educations (profile_id, position);

  create table skills (
    id uuid primary key,
    profile_id uuid not null references profiles on delete cascade,
    name text not null,
    position integer not null
  );
  create unique index skills_name on skills (profile_id, lower(name));

  create table profile_views (
    id uuid primary key default gen_random_uuid(),
    viewed_id uuid not null references profiles on delete cascade,
    viewer_id uuid not null references profiles on delete cascade,
    -- The date in the viewed account's time zone.
    day date not null,
    viewed_at timestamptz(3) not null,
    unique (viewer_id, viewed_id, day)
  );
  create index profile_views_viewed on profile_views (viewed_id, viewed_at desc, id desc);
`;
