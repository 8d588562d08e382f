import { tidyFilter, type JobFilter } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Predicate } from '../../access/profiles.ts';
import { opaque } from '../../platform/database/opaque.ts';
import { searchTerms } from '../../platform/text-search.ts';

/** A filter in the form that the database tests, and that `saved_searches` stores. Null narrows nothing. */
export interface Criteria {
  terms: string | null;
  facet_terms: string | null;
  place_terms: string | null;
  remote: boolean | null;
  budget_min: number | null;
  budget_max: number | null;
}

/** No indexed word is punctuation, so this matches nothing. */
const NO_WORD = "'-'";

function termsOf(typed: string | undefined): string | null {
  return typed ? (searchTerms(typed) ?? NO_WORD) : null;
}

/** A `tsquery` over `jobs.facets`. Every value comes from one of the contract's fixed lists. */
function facetTermsOf({ artType, jobType, currency, budgetPeriod, paidOnly }: JobFilter): string | null {
  const wanted = [artType?.join(' | '), jobType?.join(' | '), currency, budgetPeriod, paidOnly && 'paid'];
  return wanted.flatMap((choices) => (choices ? `(${choices})` : [])).join(' & ') || null;
}

export function criteriaOf(given: JobFilter): Criteria {
  const filter = tidyFilter(given);
  return {
    terms: termsOf(filter.q),
    facet_terms: facetTermsOf(filter),
    place_terms: termsOf(filter.location),
    remote: filter.remote ?? null,
    budget_min: filter.budgetMin ?? null,
    budget_max: filter.budgetMax ?? null,
  };
}

type Value = RawBuilder<unknown>;

// Null for a job with no budget. Written as the text index has them.
const PAYS_UP_TO = sql`coalesce(job.budget_max, case when job.budget_min is not null then 'Infinity'::numeric end)`;
const PAYS_FROM = sql`coalesce(job.budget_min, case when job.budget_max is not null then 0::numeric end)`;

/** What each criterion asks of the `jobs` row named `job`. Place and remote go together, so they are tested apart. */
const TESTS = [
  { name: 'budget_min', type: 'numeric', test: (least: Value) => sql`${PAYS_UP_TO} >= ${least}` },
  { name: 'budget_max', type: 'numeric', test: (most: Value) => sql`${PAYS_FROM} <= ${most}` },
  { name: 'terms', type: 'tsquery', test: (terms: Value) => sql`job.search @@ ${terms}` },
  { name: 'facet_terms', type: 'tsquery', test: (terms: Value) => sql`job.facets @@ ${terms}` },
] as const;

/** The `jobs` row named `job` meets these criteria. */
export function meetsCriteria(criteria: Criteria): Predicate {
  const tests = TESTS.flatMap(({ name, type, test }) =>
    criteria[name] === null ? [] : test(opaque(criteria[name], type)),
  );
  const places = [
    ...(criteria.remote ? [sql`job.remote`] : []),
    ...(criteria.place_terms ? [sql`job.place @@ ${opaque(criteria.place_terms, 'tsquery')}`] : []),
  ];
  if (places.length > 0) tests.push(sql`(${sql.join(places, sql` or `)})`);
  return sql`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}

/** The `jobs` row named `job` meets the criteria in the `saved_searches` row named `wanted`. */
export function meetsSavedSearch(): Predicate {
  const tests = TESTS.map(({ name, test }) => {
    const value = sql.ref(`wanted.${name}`);
    return sql`(${value} is null or ${test(value)})`;
  });
  return sql`(${sql.join(tests, sql` and `)} and (wanted.remote is null and wanted.place_terms is null
    or wanted.remote and job.remote or job.place @@ wanted.place_terms))`;
}
