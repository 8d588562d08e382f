import { ART_TYPES } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PostTile, TileGrid } from '@/features/posts';
import { choicesOf, EmptyState, PagedList, Screen, SearchPill, Tabs } from '@/shared/components';
import { openScreen, type ScreenProps } from '@/shared/routes';
import { isolate } from '@/shared/services';
import { space } from '@/styles';
import { MatchingPeople } from '../../components/MatchingPeople';
import { PersonResult } from '../../components/PersonResult';
import { ProjectResult } from '../../components/ProjectResult';
import { SearchFilters, type Filters } from '../../components/SearchFilters';
import { useSearch, type SearchTab } from './useSearch';

const TABS = choicesOf<SearchTab>({ work: 'Work', people: 'People' });
const LOOKS_IN: Record<SearchTab, string> = {
  work: 'Work is found by its words, #tags and alt text.',
  people: 'People are found by name, handle, headline and skills.',
};

export function SearchScreen({ route, navigation }: ScreenProps<'Search'>): ReactElement {
  const { params = {} } = route;
  const typed = params.q ?? '';
  const tab = params.tab === 'people' ? 'people' : 'work';
  // The filters are part of the address, so that a reload or a shared link keeps them.
  const filters: Filters = {
    discipline: ART_TYPES.find((artType) => artType === params.discipline),
    location: params.location || undefined,
    available: params.available === 'true' || undefined,
  };
  const setFilters = ({ discipline, location, available }: Filters): void =>
    navigation.setParams({ discipline, location, available: available && 'true' });
  const { work, people, peopleBesideWork } = useSearch(typed, tab, filters);
  const showTab = (next: SearchTab): void => navigation.setParams({ tab: next });

  function nextStep(): { label: string; onPress: () => void } {
    if (Object.values(filters).some(Boolean))
      return { label: 'Clear filters', onPress: () => setFilters({}) };
    if (!typed) return { label: 'Post your work', onPress: () => openScreen('Composer') };
    if (tab === 'people') return { label: 'Search work instead', onPress: () => showTab('work') };
    return { label: 'Open Discovery', onPress: () => openScreen('Discovery') };
  }

  const header = (
    <View style={styles.filters}>
      <SearchFilters value={filters} onChange={setFilters} />
    </View>
  );
  const title = typed ? `No ${tab} found for “${isolate(typed)}”` : `No ${tab} found`;
  const empty = (
    <EmptyState icon="search-outline" title={title} message={LOOKS_IN[tab]} action={nextStep()} />
  );

  const hasNoWork = !work.isPending && !work.error && work.items.length === 0;
  const matchingPeople = peopleBesideWork.length > 0 && (
    <MatchingPeople
      notice={hasNoWork ? `${title}.` : undefined}
      people={peopleBesideWork}
      onSeeAll={() => showTab('people')}
    />
  );

  return (
    <Screen
      wide
      title="Search"
      center={
        <SearchPill
          label="Search work and people"
          autoFocus={!typed}
          value={typed}
          onSearch={(q) => navigation.setParams({ q })}
          style={styles.pill}
        />
      }
    >
      <Tabs tabs={TABS} value={tab} onChange={showTab} />
      {tab === 'work' ? (
        <TileGrid
          search={typed}
          query={work}
          header={
            <>
              {header}
              {matchingPeople}
            </>
          }
          empty={matchingPeople ? <></> : empty}
          renderTile={(found, width) =>
            found.type === 'post' ? (
              <PostTile post={found} width={width} />
            ) : (
              <ProjectResult project={found} width={width} />
            )
          }
        />
      ) : (
        <PagedList
          search={typed}
          query={people}
          header={header}
          empty={empty}
          renderItem={(person) => <PersonResult person={person} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pill: { marginRight: space.xs },
  filters: { paddingVertical: space.xs },
});
