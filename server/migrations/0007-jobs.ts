export default /* sql */ `
  create table projects (
    id uuid primary key,
    poster_id uuid not null references profiles on delete cascade,
    title text not null,
    brief text not null,
    created_at timestamptz(3) not null
  );
  create index projects_poster on projects (poster_id, created_at desc);
  create trigger forget after delete on projects for each row execute function forget_subject();

  create table jobs (
    id uuid primary key,
    poster_id uuid not null references profiles on delete cascade,
    project_id uuid references projects on delete cascade,
    title text not null,
    status text not null check (status in ('draft', 'open', 'closed')),
    openings integer not null default 1,
    questions jsonb not null default '[]',
    -- The end of the deadline's day in the poster's time zone.
    closes_at timestamptz(3),
    -- When the poster closed it by hand.
    closed_at timestamptz(3),
    created_at timestamptz(3) not null
  );
  create index jobs_poster on jobs (poster_id, created_at desc, id desc);
  create trigger forget after delete on jobs for each row execute function forget_subject();
`;
