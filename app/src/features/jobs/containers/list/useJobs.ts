import { api, tidyFilter, type JobCard, type JobCount } from '@creative-network/contract';
import { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from '@/shared/services';
import { useRememberedSearch, type RememberedSearch } from '../../services/filters';

export interface Jobs extends RememberedSearch {
  list: PagedQuery<JobCard>;
  total: JobCount | undefined;
  isFiltered: boolean;
  /** Jobs left out only for their currency or period, if there are any. */
  otherPay: JobCount | undefined;
  hasAlert: boolean;
  isChangingAlert: boolean;
  toggleAlert: () => void;
}

export function useJobs(): Jobs {
  const search = useRememberedSearch();
  const { filter, sort } = search;
  const isFiltered = Object.keys(filter).length > 0;
  const list = usePagedQuery(api.listJobs, { query: { ...filter, sort } }, { keepPrevious: true });
  const { total, otherPay } = useApiQuery(api.countJobs, { query: filter }).data ?? {};

  const alerts = usePagedQuery(api.listSavedSearches, isFiltered ? {} : null);
  const alert = alerts.items.find(
    (saved) => JSON.stringify(tidyFilter(saved.filter)) === JSON.stringify(filter),
  );
  const create = useApiMutation(api.createSavedSearch, {
    successMessage: "Search saved. You'll hear of new matches",
  });
  const remove = useApiMutation(api.deleteSavedSearch, { successMessage: 'Saved search removed' });

  return {
    ...search,
    list,
    total,
    isFiltered,
    otherPay: otherPay?.count ? otherPay : undefined,
    hasAlert: alert !== undefined,
    isChangingAlert: create.isPending || remove.isPending,
    toggleAlert: () =>
      alert ? remove.mutate({ params: { id: alert.id } }) : create.mutate({ body: { filter } }),
  };
}
