import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, PagedList, Screen, SearchPill } from '@/shared/components';
import { refreshTopics } from '@/shared/services';
import { space } from '@/styles';
import { JobsSkeleton } from '../../components/JobsSkeleton';
import { partsOf } from '../../services/filters';
import { JobCard } from '../card/JobCard';
import { FilterSheet } from './FilterSheet';
import { ResultsHeader } from './ResultsHeader';
import { Shortcuts } from './Shortcuts';
import { useJobs } from './useJobs';

export function JobsScreen(): ReactElement {
  const jobs = useJobs();
  const { filter, setFilter } = jobs;
  const [isFiltering, setIsFiltering] = useState(false);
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
    <Screen title="Jobs">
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
        search={JSON.stringify([filter, jobs.sort])}
        query={jobs.list}
        onRefresh={() => refreshTopics('jobs')}
        header={
          <>
            <Shortcuts />
            <ResultsHeader jobs={jobs} />
          </>
        }
        renderItem={(job) => <JobCard job={job} />}
        skeleton={<JobsSkeleton />}
        empty={empty}
      />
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
