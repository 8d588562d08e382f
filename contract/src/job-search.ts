import { z } from 'zod';
import { clientId, id, pageQuery, queryFlag, queryList, searchQuery, timestamp } from './fields.ts';
import { checkBudget, choice, JOB_TYPES } from './job-input.ts';
import { LIMITS } from './limits.ts';
import { ART_TYPES } from './rules/disciplines.ts';
import { amount, currencyCode } from './rules/money.ts';
import { BUDGET_PERIODS } from './rules/pay.ts';
import { text } from './rules/text.ts';

export const JOB_SORTS = ['newest', 'closing'] as const;
export type JobSort = (typeof JOB_SORTS)[number];

const artType = choice('Art type', ART_TYPES);
const jobType = choice('Job type', JOB_TYPES);

const filterFields = z
  .object({
    q: searchQuery,
    artType: z.array(artType).max(ART_TYPES.length),
    jobType: z.array(jobType).max(JOB_TYPES.length),
    location: text('Location', LIMITS.location),
    /** Remote jobs only; with a location, that place or remote. False does not narrow the list. */
    remote: z.boolean(),
    paidOnly: z.boolean(),
    budgetMin: amount,
    budgetMax: amount,
    currency: currencyCode,
    budgetPeriod: choice('Pay period', BUDGET_PERIODS),
  })
  .partial();

/** Any amount can bound a search, whatever places the currency has. */
function checkRange({ budgetMin, budgetMax }: JobFilter, context: z.RefinementCtx): void {
  checkBudget({ budgetMin, budgetMax }, context);
}

export type JobFilter = z.infer<typeof filterFields>;
export const jobFilter = filterFields.superRefine(checkRange);

const queryAmount = z.coerce.number<number>('An amount must be a number, such as 25.5').pipe(amount);

export const jobFilterQuery = filterFields
  .extend({
    artType: queryList(artType),
    jobType: queryList(jobType),
    remote: queryFlag,
    paidOnly: queryFlag,
    budgetMin: queryAmount,
    budgetMax: queryAmount,
  })
  .partial()
  .superRefine(checkRange);

export const jobSearchQuery = jobFilterQuery.safeExtend({
  ...pageQuery.shape,
  sort: choice('Sort', JOB_SORTS).default('newest'),
});
export type JobSearchQuery = z.infer<typeof jobSearchQuery>;

export const newSavedSearch = z.object({ clientId, filter: jobFilter });
export type NewSavedSearch = z.infer<typeof newSavedSearch>;

export const savedSearch = z.object({ id, filter: filterFields, createdAt: timestamp });
export type SavedSearch = z.infer<typeof savedSearch>;

/** The filter without the parts that narrow nothing, in one order, so that equal filters serialise alike. */
export function tidyFilter(filter: JobFilter): JobFilter {
  const tidy: JobFilter = {
    q: filter.q?.trim() || undefined,
    artType: ART_TYPES.filter((type) => filter.artType?.includes(type)),
    jobType: JOB_TYPES.filter((type) => filter.jobType?.includes(type)),
    location: filter.location?.trim() || undefined,
    remote: filter.remote || undefined,
    paidOnly: filter.paidOnly || undefined,
    budgetMin: filter.budgetMin,
    budgetMax: filter.budgetMax,
    currency: filter.currency,
    budgetPeriod: filter.budgetPeriod,
  };
  return Object.fromEntries(
    Object.entries(tidy).filter(([, value]) =>
      Array.isArray(value) ? value.length > 0 : value !== undefined,
    ),
  );
}
