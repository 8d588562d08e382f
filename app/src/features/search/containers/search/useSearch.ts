import { api, splitAtTags, type FoundPerson, type FoundWork } from '@creative-network/contract';
import { useState } from 'react';
import { usePagedQuery, type PagedQuery } from '@/shared/services';
import type { Filters } from '../../components/SearchFilters';

export type SearchTab = 'work' | 'people';

interface Search {
  work: PagedQuery<FoundWork>;
  people: PagedQuery<FoundPerson>;
  /** Those to show on the Work tab. */
  peopleBesideWork: FoundPerson[];
}

function isOneTag(text: string): boolean {
  const parts = splitAtTags(text);
  return parts.length === 1 && parts.every((part) => part.isTag);
}

export function useSearch(typed: string, tab: SearchTab, filters: Filters): Search {
  // A tag that was tapped means exactly that tag. One that is being typed may be half finished.
  const [openedWith] = useState(typed);
  const workWords = typed === openedWith && isOneTag(typed) ? { tag: typed } : { q: typed };

  const work = usePagedQuery(
    api.searchWork,
    { query: { ...workWords, ...filters } },
    { enabled: tab === 'work', keepPrevious: true },
  );
  const mayMeanPeople = typed !== '' && !isOneTag(typed);
  const people = usePagedQuery(
    api.searchPeople,
    { query: { q: typed, ...filters } },
    { enabled: tab === 'people' || mayMeanPeople, keepPrevious: true },
  );
  return { work, people, peopleBesideWork: mayMeanPeople ? people.items : [] };
}
