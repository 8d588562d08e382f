import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  FloatingButton,
  IconButton,
  PagedList,
  Screen,
  SearchPill,
  useIsReadingOn,
} from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { refreshTopics } from '@/shared/services';
import { space } from '@/styles';
import { JobsSkeleton } from '../../components/JobsSkeleton';
import { partsOf } from '../../services/filters';
import { JobCard } from '../card/JobCard';
import { FilterSheet } from './FilterSheet';
import { ResultsHeader } from './ResultsHeader';
import { useJobs } from './useJobs';

export function JobsScreen(): ReactElement {
  const jobs = useJobs();
  const { filter, setFilter } = jobs;
  const [isFiltering, setIsFiltering] = useState(false);
  const listKey = JSON.stringify([filter, jobs.sort]);
  const [isReadingOn, onScroll] = useIsReadingOn(listKey);
  const activeFilters = partsOf(filter).length;

  const empty = jobs.isFiltered ? (
    <EmptyState
      icon="search-outline"
      title="No jobs match"
      message="Take a filter off, or save this search to hear when one is posted."
      action={{ label: 'Show all jobs', onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState
      icon="briefcase-outline"
      title="No open jobs yet"
      message="Hiring? Post a job, or a project with several roles."
    />
  );

  return (
    <Screen
      title="Jobs"
      left={<IconButton icon="md:assignment" label="My jobs" onPress={() => openScreen('MyJobs')} />}
      actions={
        <IconButton
          icon="md:bookmark-border"
          label="Saved jobs and searches"
          onPress={() => openScreen('SavedJobs')}
        />
      }
    >
      <View style={styles.search}>
        <SearchPill
          label="Search jobs"
          value={filter.q ?? ''}
          onSearch={(q) => setFilter({ ...filter, q })}
          style={styles.pill}
        />
        <IconButton
          icon="md:tune"
          label={activeFilters > 0 ? `Filters, ${activeFilters} on` : 'Filters'}
          color={activeFilters > 0 ? 'onBrand' : 'brand'}
          background={activeFilters > 0 ? 'brand' : 'card'}
          onPress={() => setIsFiltering(true)}
        />
      </View>
      <PagedList
        // A new search starts from the top.
        key={listKey}
        query={jobs.list}
        onRefresh={() => refreshTopics('jobs')}
        header={<ResultsHeader jobs={jobs} />}
        renderItem={(job) => <JobCard job={job} />}
        skeleton={<JobsSkeleton />}
        empty={empty}
        underFloatingButton
        onScroll={onScroll}
      />
      {!isReadingOn && (
        <FloatingButton extended icon="add" label="Post job" onPress={() => openScreen('JobForm')} />
      )}
      <FilterSheet
        visible={isFiltering}
        filter={filter}
        onApply={setFilter}
        onClose={() => setIsFiltering(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
  },
  pill: { flex: 1 },
});
