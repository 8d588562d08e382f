import { api, type ProfileSections } from '@creative-network/contract';
import { StyleSheet, View } from 'react-native';
import { JobCard } from '@/features/jobs';
import { PostCard } from '@/features/posts';
import { useColumnWidth, type PagedListProps } from '@/shared/components';
import { useActiveProfile, usePagedQuery, type ApiQuery } from '@/shared/services';
import { space } from '@/styles';
import type { ProfileTab } from '../../services/tabs';
import { SectionActions } from './SectionActions';
import { sectionRows, type ProfileRow } from './sectionRows';

type Rows = PagedListProps<ProfileRow>['query'];

/** The rows of the chosen tab. With no tab chosen yet, the list is loading. */
export function useTabContent(
  id: string,
  tab: ProfileTab | undefined,
  sections: ApiQuery<ProfileSections>,
): Rows {
  const width = useColumnWidth(0);
  const isSelf = useActiveProfile().id === id;
  const posts = usePagedQuery(
    api.listProfilePosts,
    { params: { id } },
    { enabled: tab === 'posts', offline: true },
  );
  const jobs = usePagedQuery(api.listProfileJobs, { params: { id } }, { enabled: tab === 'jobs' });

  if (tab === 'posts') {
    const items = posts.items.map((post) => ({
      id: post.id,
      content: (
        <View style={styles.post}>
          <PostCard post={post} />
        </View>
      ),
    }));
    return { ...posts, items };
  }
  if (tab === 'jobs') {
    const items = jobs.items.map((job) => ({
      id: job.id,
      content: (
        <View style={styles.job}>
          <JobCard job={job} hidePoster />
        </View>
      ),
    }));
    return { ...jobs, items };
  }
  const items = tab && sections.data ? sectionRows(tab, sections.data, width) : [];
  const count = tab && sections.data ? sections.data[tab].length : 0;
  const actions =
    tab && isSelf && count > 0
      ? [{ id: 'actions', content: <SectionActions section={tab} count={count} /> }]
      : [];
  return {
    items: [...actions, ...items],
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

const styles = StyleSheet.create({
  post: { paddingBottom: space.sm },
  job: { paddingHorizontal: space.sm, paddingBottom: space.sm },
});
