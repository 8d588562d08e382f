import { type ProfileSections } from '@creative-network/contract';
import { type PagedListProps, useColumnWidth } from '@/shared/components';
import { type ApiQuery } from '@/shared/services';
import type { ProfileTab } from '../../services/tabs';
import { sectionRows, type ProfileRow } from './sectionRows';

type Rows = PagedListProps<ProfileRow>['query'];

/** The rows of the chosen tab. With no tab chosen yet, the list is loading. */
export function useTabContent(
  _id: string,
  tab: ProfileTab | undefined,
  sections: ApiQuery<ProfileSections>,
): Rows {
  const width = useColumnWidth(0);
  return {
    items:
      tab && tab !== 'posts' && tab !== 'jobs' && sections.data ? sectionRows(tab, sections.data, width) : [],
    isPending: !tab || sections.isPending,
    isPaused: sections.isPaused,
    error: sections.data ? null : sections.error,
    hasMore: false,
    isLoadingMore: false,
    loadMore: () => undefined,
    refresh: async () => void (await sections.refetch()),
    retry: () => void sections.refetch(),
  };
}
