import { tidyFilter, type JobFilter } from '@creative-network/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Predicate } from '../../access/profiles.ts';
import { searchTerms } from '../../platform/text-search.ts';

/** A filter in the form that the database tests, and that `saved_searches` stores. Null narrows nothing. */
export interface Criteria {
  terms: string | null;
  place_terms: string | null;
  art_types: string[] | null;
  job_types: string[] | null;
  remote: boolean | null;
  paid_only: boolean | null;
  budget_min: number | null;
  budget_max: number | null;
  currency: string | null;
  budget_period: string | null;
}

/** No indexed word is punctuation, so this matches nothing. */
const NO_WORD = "'-'";

function termsOf(typed: string | undefined): string | null {
  return typed ? (searchTerms(typed) ?? NO_WORD) : null;
}

export function criteriaOf(given: JobFilter): Criteria {
  const filter = tidyFilter(given);
  return {
    terms: termsOf(filter.q),
    place_terms: termsOf(filter.location),
    art_types: filter.artType ?? null,
    job_types: filter.jobType ?? null,
    remote: filter.remote ?? null,
    paid_only: filter.paidOnly ?? null,
    budget_min: filter.budgetMin ?? null,
    budget_max: filter.budgetMax ?? null,
    currency: filter.currency ?? null,
    budget_period: filter.budgetPeriod ?? null,
  };
}

type Value = RawBuilder<unknown>;

const HAS_BUDGET = sql`coalesce(job.budget_min, job.budget_max) is not null`;

/** What each criterion asks of the `jobs` row named `job`, cheapest first. `where` covers place and remote together. */
const TESTS = {
  art_types: (types: Value) => sql`job.art_type = any(${types}::text[])`,
  job_types: (types: Value) => sql`job.job_type = any(${types}::text[])`,
  currency: (code: Value) => sql`job.currency = ${code}`,
  budget_period: (period: Value) => sql`job.budget_period = ${period}`,
  paid_only: () => sql`${HAS_BUDGET} and job.budget_max is distinct from 0`,
  budget_min: (least: Value) => sql`${HAS_BUDGET} and (job.budget_max is null or job.budget_max >= ${least})`,
  budget_max: (most: Value) => sql`${HAS_BUDGET} and coalesce(job.budget_min, 0) <= ${most}`,
  terms: (terms: Value) => sql`job.search @@ ${terms}::tsquery`,
};
const TESTED = Object.keys(TESTS) as (keyof typeof TESTS)[];

/** The `jobs` row named `job` meets these criteria. */
export function meetsCriteria(criteria: Criteria): Predicate {
  const tests = TESTED.filter((name) => criteria[name] !== null).map((name) =>
    TESTS[name](sql.val(criteria[name])),
  );
  const places = [
    ...(criteria.remote ? [sql`job.remote`] : []),
    ...(criteria.place_terms ? [sql`job.place @@ ${criteria.place_terms}::tsquery`] : []),
  ];
  if (places.length > 0) tests.push(sql`(${sql.join(places, sql` or `)})`);
  return sql`(${sql.join([sql`true`, ...tests], sql` and `)})`;
}

/** The `jobs` row named `job` meets the criteria in the `saved_searches` row named `wanted`. */
export function meetsSavedSearch(): Predicate {
  const tests = TESTED.map((name) => {
    const value = sql.ref(`wanted.${name}`);
    return sql`(${value} is null or ${TESTS[name](value)})`;
  });
  return sql`(${sql.join(tests, sql` and `)} and (wanted.remote is null and wanted.place_terms is null
    or wanted.remote and job.remote or job.place @@ wanted.place_terms))`;
}
