export default /* sql */ `
  -- Searches and rankings of one discipline read only its posts.
  create index posts_discipline on posts (discipline, created_at desc, id desc) where discipline is not null;

  -- One pass tests a search's words, place and discipline together.
  drop index profiles_search, profiles_name, profiles_place, profiles_disciplines;
  create index profiles_search on profiles using gin (search, name_search, place, disciplines) with (fastupdate = off);

  -- A profile counts its open jobs without reading them.
  create index jobs_open_of_poster on jobs (poster_id, closes_at) where status = 'open';

  -- The two ends of the budget join the text index, so that one pass tests them along with the words.
  drop index jobs_search;
  create index jobs_search on jobs using gin (
    search, place, facets,
    (coalesce(budget_max, case when budget_min is not null then 'Infinity'::numeric end)),
    (coalesce(budget_min, case when budget_max is not null then 0::numeric end))
  ) with (fastupdate = off) where status = 'open';
`;
