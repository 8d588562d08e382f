import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import { queryClient, type ApiKey } from './queryCache';

/** Android cannot read back an entry over about 2 MB, and a character takes up to three bytes. */
const CHARACTERS_IN_ALL = 600_000;
const CHARACTERS_PER_PROFILE = 300_000;
/** Raise it when a reply that is kept offline changes shape. */
const FORMAT = '1';

type KeptQuery = DehydratedState['queries'][number];

/** A list keeps its first page, and a failed refresh is forgotten. */
function trimmed(query: KeptQuery): KeptQuery {
  const [, , , , paged] = query.queryKey as ApiKey;
  const list = query.state.data as InfiniteData<unknown>;
  const data = paged ? { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) } : list;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Things named by an id pile up without end, so they give way to the feed and the inbox, oldest first. */
function byWorth(a: KeptQuery, b: KeptQuery): number {
  const hasId = (query: KeptQuery): number => Number((query.queryKey as ApiKey)[3].params !== undefined);
  return hasId(a) - hasId(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}

export function withinCaps(queries: KeptQuery[]): KeptQuery[] {
  const usedByProfile = new Map<string | null, number>();
  let usedInAll = 0;
  return queries
    .map(trimmed)
    .sort(byWorth)
    .filter((query) => {
      const [, , profileId] = query.queryKey as ApiKey;
      const length = JSON.stringify(query).length;
      const used = (usedByProfile.get(profileId) ?? 0) + length;
      if (used > CHARACTERS_PER_PROFILE || usedInAll + length > CHARACTERS_IN_ALL) return false;
      usedByProfile.set(profileId, used);
      usedInAll += length;
      return true;
    });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'offline-cache',
  serialize: (client) =>
    JSON.stringify({
      ...client,
      clientState: { mutations: [], queries: withinCaps(client.clientState.queries) },
    }),
});

export async function restoreOfflineCache(): Promise<void> {
  const kept = await persister.restoreClient();
  if (kept?.buster !== FORMAT) return;
  hydrate(queryClient, kept.clientState, { defaultOptions: { queries: { gcTime: Infinity } } });
}

/** Saves the replies that were asked for with `offline: true`. Returns the function that stops it. */
export function keepOfflineCache(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const hasChanged =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
    if (!hasChanged || !event.query.meta?.offline) return;
    const clientState = dehydrate(queryClient, {
      shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
    });
    void persister.persistClient({ buster: FORMAT, timestamp: Date.now(), clientState });
  });
}
