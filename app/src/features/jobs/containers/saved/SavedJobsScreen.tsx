import { api, type SavedSearch } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, PagedList, Row, Screen, Tabs } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { useApiMutation, usePagedQuery } from '@/shared/services';
import { space } from '@/styles';
import { JobsSkeleton } from '../../components/JobsSkeleton';
import { describeFilter, useRememberedSearch } from '../../services/filters';
import { JobCard } from '../card/JobCard';

const TABS = [
  { value: 'jobs', label: 'Jobs' },
  { value: 'searches', label: 'Searches' },
] as const;
const BROWSE = { label: 'Browse jobs', onPress: () => openScreen('Jobs') };

function SavedJobs(): ReactElement {
  return (
    <PagedList
      query={usePagedQuery(api.listSavedJobs)}
      renderItem={(job) => <JobCard job={job} />}
      skeleton={<JobsSkeleton />}
      empty={
        <EmptyState
          icon="bookmark-outline"
          title="No saved jobs"
          message="Tap the bookmark on a job to keep it here."
          action={BROWSE}
        />
      }
    />
  );
}

function SavedSearches(): ReactElement {
  const { setFilter } = useRememberedSearch();
  const remove = useApiMutation(api.deleteSavedSearch, { successMessage: 'Saved search removed' });

  function renderSearch({ id, filter }: SavedSearch): ReactElement {
    const title = describeFilter(filter);
    return (
      <Row
        icon="notifications-outline"
        title={title}
        subtitle="Notifies you of new matches"
        onPress={() => {
          setFilter(filter);
          openScreen('Jobs');
        }}
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Delete ${title}`}
            onPress={() => remove.mutate({ params: { id } })}
          />
        }
      />
    );
  }

  return (
    <PagedList
      query={usePagedQuery(api.listSavedSearches)}
      renderItem={renderSearch}
      empty={
        <EmptyState
          icon="notifications-outline"
          title="No saved searches"
          message="Search or filter the jobs, then tap Save search to hear when a match is posted."
          action={BROWSE}
        />
      }
    />
  );
}

export function SavedJobsScreen(): ReactElement {
  const [tab, setTab] = useState<'jobs' | 'searches'>('jobs');
  return (
    <Screen title="Saved jobs">
      <Tabs tabs={TABS} value={tab} onChange={setTab} />
      <View style={styles.list}>{tab === 'jobs' ? <SavedJobs /> : <SavedSearches />}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, paddingTop: space.sm } });
