import {
  api,
  APPLICATION_STATUSES,
  isUndecided,
  type ApplicantFilter,
  type Application,
  type HiringOverview,
} from '@creative-network/contract';
import { useState } from 'react';
import type { ScreenProps } from '@/shared/routes';
import {
  call,
  shareFile,
  showToast,
  useApiQuery,
  usePagedQuery,
  withRetry,
  type ApiQuery,
  type PagedQuery,
} from '@/shared/services';
import { fromParams, toFilter, toParams, type ApplicantView } from './applicantView';

/** What "Select all" takes from a mixed list, so that rejecting the rest cannot take back a hire. */
const UNDECIDED = APPLICATION_STATUSES.filter(isUndecided);

interface Applicants {
  overview: ApiQuery<HiringOverview>;
  list: PagedQuery<Application>;
  view: ApplicantView;
  filter: ApplicantFilter;
  /** Also empties the selection, so that nobody out of sight stays selected. */
  changeView: (change: Partial<ApplicantView>) => void;
  selection: ReadonlySet<string>;
  toggle: (applicationId: string) => void;
  deselect: (applicationIds: Iterable<string>) => void;
  /** Everyone who passes the filter, loaded or not. */
  selectAll: () => void;
  selectAllLabel: string;
  isSelectingAll: boolean;
  exportList: (title: string) => void;
}

export function useApplicants({ route, navigation }: ScreenProps<'Applicants'>): Applicants {
  const params = { id: route.params.jobId };
  const view = fromParams(route.params);
  const [selection, setSelection] = useState<ReadonlySet<string>>(new Set());
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const filter = toFilter(view);

  function selectAll(): void {
    const query = { ...filter, status: filter.status ?? UNDECIDED };
    withRetry(async () => {
      setIsSelectingAll(true);
      const { ids } = await call(api.listApplicantIds, { params, query }).finally(() =>
        setIsSelectingAll(false),
      );
      if (ids.length === 0) showToast('Everyone in this list has an answer');
      // If the view changed meanwhile, that emptied the selection, and these ids are no longer wanted.
      else setSelection((current) => (current === selection ? new Set(ids) : current));
    });
  }

  function exportList(title: string): void {
    withRetry(async () => {
      const text = await call(api.exportApplicants, { params, query: filter });
      await shareFile({ name: `${title} applicants.csv`, mime: 'text/csv', text });
    });
  }

  return {
    overview: useApiQuery(api.getHiringOverview, { params }, { keepPrevious: true }),
    list: usePagedQuery(api.listApplicants, { params, query: filter }, { keepPrevious: view.q !== '' }),
    view,
    filter,
    changeView(change) {
      navigation.setParams(toParams({ ...view, ...change }));
      setSelection(new Set());
    },
    selection,
    toggle: (id) =>
      setSelection((current) => (current.has(id) ? without(current, [id]) : new Set(current).add(id))),
    deselect: (ids) => setSelection((current) => without(current, ids)),
    selectAll,
    selectAllLabel: view.status === 'all' ? 'Select undecided' : 'Select all',
    isSelectingAll,
    exportList,
  };
}

function without(selection: ReadonlySet<string>, ids: Iterable<string>): Set<string> {
  const rest = new Set(selection);
  for (const id of ids) rest.delete(id);
  return rest;
}
