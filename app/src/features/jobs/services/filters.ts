import {
  ART_TYPE_LABELS,
  formatPay,
  JOB_TYPE_LABELS,
  tidyFilter,
  type JobFilter,
  type JobSort,
} from '@creative-network/contract';
import { createAccountStore, isolate, useActiveProfile } from '@/shared/services';

interface JobSearch {
  filter: JobFilter;
  sort: JobSort;
}

const EVERYTHING: JobSearch = { filter: {}, sort: 'newest' };
const useSearches = createAccountStore<Record<string, JobSearch | undefined>>('job-filters', {});

export interface RememberedSearch extends JobSearch {
  setFilter: (filter: JobFilter) => void;
  setSort: (sort: JobSort) => void;
}

/** What the Jobs list shows. Each profile's is kept on the device. */
export function useRememberedSearch(): RememberedSearch {
  const { id } = useActiveProfile();
  const search = useSearches((searches) => searches[id]) ?? EVERYTHING;
  const change = (part: Partial<JobSearch>): void =>
    useSearches.setState((searches) => ({ [id]: { ...(searches[id] ?? EVERYTHING), ...part } }));
  return {
    ...search,
    setFilter: (filter) => change({ filter: tidyFilter(filter) }),
    setSort: (sort) => change({ sort }),
  };
}

export const ANY_CURRENCY_AND_PERIOD: JobFilter = { currency: undefined, budgetPeriod: undefined };

interface FilterPart {
  label: string;
  /** The filter with this part taken off. */
  without: JobFilter;
}

/** Everything that narrows the list but its keywords, which the search field shows. */
export function partsOf(filter: JobFilter): FilterPart[] {
  const part = (label: string, change: JobFilter): FilterPart => ({
    label,
    without: { ...filter, ...change },
  });
  const { artType = [], jobType = [], location, remote, paidOnly, budgetMin, budgetMax } = filter;
  return [
    ...artType.map((type) =>
      part(ART_TYPE_LABELS[type], { artType: artType.filter((other) => other !== type) }),
    ),
    ...jobType.map((type) =>
      part(JOB_TYPE_LABELS[type], { jobType: jobType.filter((other) => other !== type) }),
    ),
    location && part(location, { location: undefined }),
    remote && part(location ? 'Or remote' : 'Remote', { remote: false }),
    paidOnly && part('Paid only', { paidOnly: false }),
    (budgetMin ?? budgetMax) !== undefined &&
      part(formatPay(filter), { budgetMin: undefined, budgetMax: undefined, ...ANY_CURRENCY_AND_PERIOD }),
  ].flatMap((each) => each || []);
}

export function describeFilter(filter: JobFilter): string {
  const labels = partsOf(filter).map(({ label }) => isolate(label));
  return [...(filter.q ? [`“${isolate(filter.q)}”`] : []), ...labels].join(' · ') || 'All jobs';
}
