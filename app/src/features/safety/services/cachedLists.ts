import type { Topic } from '@creative-network/contract';
import { queryClient } from '@/shared/services';

const TOPICS: readonly unknown[] = [
  'posts',
  'discovery',
  'search',
  'jobs',
  'profiles',
  'connections',
] satisfies Topic[];
/** Deep enough for a search result's post's author. */
const DEPTH = 2;

interface List {
  items: unknown[];
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isList(value: unknown): value is List {
  return isRecord(value) && Array.isArray(value.items);
}

/** The item is that thing, or holds it, as a post holds its author. */
function involves(item: unknown, id: string, depth = DEPTH): boolean {
  if (!isRecord(item)) return false;
  return item.id === id || (depth > 0 && Object.values(item).some((part) => involves(part, id, depth - 1)));
}

function pagesOf(data: unknown): List[] {
  return (isRecord(data) && Array.isArray(data.pages) ? data.pages : [data]).filter(isList);
}

function rewrite(queryKey: readonly unknown[], itemsOf: (page: List, index: number) => unknown[]): void {
  const state = queryClient.getQueryState(queryKey);
  if (!isRecord(state?.data)) return;
  const pages = pagesOf(state.data).map((page, index) => ({ ...page, items: itemsOf(page, index) }));
  queryClient.setQueryData(queryKey, isList(state.data) ? pages[0] : { ...state.data, pages }, {
    updatedAt: state.dataUpdatedAt,
  });
}

/**
 * Takes a post, job or profile out of every cached list, or out of one profile's, with no refetch to shuffle the rest.
 * Returns a function that puts it back in its places.
 */
export function dropFromLists(id: string, onlyForProfileId?: string | null): () => void {
  const restorers: (() => void)[] = [];
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const [topic, , profileId] = queryKey;
    if (!TOPICS.includes(topic) || (onlyForProfileId && profileId !== onlyForProfileId)) continue;
    const before = pagesOf(state.data);
    if (!before.some((page) => page.items.some((item) => involves(item, id)))) continue;

    rewrite(queryKey, (page) => page.items.filter((item) => !involves(item, id)));
    restorers.push(() =>
      rewrite(queryKey, (page, index) => {
        const items = page.items.filter((item) => !involves(item, id));
        before[index]?.items.forEach((item, place) => involves(item, id) && items.splice(place, 0, item));
        return items;
      }),
    );
  }
  return () => restorers.forEach((restore) => restore());
}
