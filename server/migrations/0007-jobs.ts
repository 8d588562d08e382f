// One index each, because the planner passes over a single one that leads with art_type.
const NEWEST_OF_EACH_ART = ['visual_art', 'design', 'photography', 'film', 'music', 'theater', 'other'].map(
  (art) =>
    `create index jobs_newest_${art} on jobs (created_at desc, id desc) include (open_until, word_bits)
    where status = 'open' and art_type = '${art}';`,
);

export default /* sql */ `
  create table projects (
    id uuid primary key,
    poster_id uuid not null references profiles on delete cascade,
    title text not null,
    brief text not null,
    location text,
    remote boolean not null default false,
    starts_on date,
    ends_on date,
    created_at timestamptz(3) not null
  );
  create index projects_poster on projects (poster_id, created_at desc, id desc);
  create trigger forget after delete on projects for each row execute function forget_subject();

  -- A Bloom filter of how the words begin. A text can match a search only if it has every bit that the search has.
  create function word_bits(words tsvector) returns bit(1024) language plpgsql immutable parallel safe as $$
  declare
    bits bit(1024) := 0::bit(1024);
    word text collate "C";
  begin
    foreach word in array tsvector_to_array(words) loop
      for letters in 3 .. least(length(word), 5) loop
        bits := set_bit(bits, hashtext(left(word, letters)) & 1023, 1);
      end loop;
    end loop;
    return bits;
  end $$;

  -- The columns that searches test come first, where they are cheapest to reach.
  create table jobs (
    id uuid primary key,
    poster_id uuid not null references profiles on delete cascade,
    -- When it was published; for a draft, when it was saved.
    created_at timestamptz(3) not null,
    open_until timestamptz(3) not null generated always as (coalesce(closes_at, '3000-01-01Z')) stored,
    remote boolean not null default false,
    status text not null check (status in ('draft', 'open', 'closed')),
    art_type text not null,
    job_type text not null,
    currency text not null default 'USD',
    budget_period text not null default 'fixed',
    budget_min numeric check (budget_min >= 0),
    budget_max numeric check (budget_max >= coalesce(budget_min, 0)),
    -- The fixed choices as words, so that one pass over the text index tests them along with the keywords.
    facets tsvector not null generated always as (array_to_tsvector(array[art_type, job_type, currency, budget_period,
      case when coalesce(budget_min, budget_max) is not null and budget_max is distinct from 0 then 'paid' else 'not_paid' end])) stored,
    place tsvector not null default '',
    search tsvector not null default '',
    word_bits bit(1024) not null generated always as (word_bits(search)) stored,
    project_id uuid references projects on delete cascade,
    -- A role's place in its project.
    position integer not null default 0,
    title text not null,
    location text,
    openings integer not null default 1,
    deadline date,
    time_zone text not null default 'UTC',
    -- The end of the deadline's day in the poster's time zone.
    closes_at timestamptz(3),
    -- When the poster closed it by hand.
    closed_at timestamptz(3),
    starts_on date,
    ends_on date,
    description text not null,
    skills text[] not null default '{}',
    questions jsonb not null default '[]',
    deliverables text,
    usage_rights text,
    credit text,
    test_terms text
  );
  create index jobs_poster on jobs (poster_id, created_at desc, id desc);
  create index jobs_project on jobs (project_id, position) where project_id is not null;
  create index jobs_newest on jobs (created_at desc, id desc) include (open_until, word_bits) where status = 'open';
  create index jobs_closing on jobs (open_until, id) include (created_at, word_bits) where status = 'open';
  ${NEWEST_OF_EACH_ART.join('\n')}
  create index jobs_search on jobs using gin (search, place, facets) with (fastupdate = off) where status = 'open';
  create trigger forget after delete on jobs for each row execute function forget_subject();

  create table saved_jobs (
    profile_id uuid not null references profiles on delete cascade,
    job_id uuid not null references jobs on delete cascade,
    saved_at timestamptz(3) not null,
    primary key (profile_id, job_id)
  );
  create index saved_jobs_order on saved_jobs (profile_id, saved_at desc, job_id desc);
  create index saved_jobs_job on saved_jobs (job_id);

  -- The filter is kept as typed, to show it again, and as columns, to test a new job against every search at once.
  create table saved_searches (
    id uuid primary key,
    profile_id uuid not null references profiles on delete cascade,
    filter jsonb not null,
    terms tsquery,
    place_terms tsquery,
    facet_terms tsquery,
    remote boolean,
    budget_min numeric,
    budget_max numeric,
    created_at timestamptz(3) not null
  );
  create index saved_searches_profile on saved_searches (profile_id, created_at desc, id desc);
`;
