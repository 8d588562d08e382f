import { LIMITS, type Endpoint, type Page, type Reply } from '@creative-network/contract';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryFunctionContext,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { afterDrawing } from './afterDrawing';
import { send, type AnyArgs, type Args, type ArgsAnd } from './apiClient';
import type { ApiError } from './apiError';
import { keyOf, queryClient, type ApiKey } from './queryCache';
import { activeProfileId, useIdentity } from './sessionState';

interface QueryOptions {
  enabled?: boolean;
  /** Keep the reply on the device, to show after a cold start with no network. */
  offline?: boolean;
  /** Go on showing the last reply while one for new arguments loads, as when typing a search. */
  keepPrevious?: boolean;
  staleTime?: number;
}

function useQueryBasics<Data>(endpoint: Endpoint, args: AnyArgs, paged: boolean, options: QueryOptions = {}) {
  const { offline = false, keepPrevious = false, ...passed } = options;
  const queryKey = keyOf(
    endpoint,
    useIdentity((identity) => identity.activeProfileId),
    args,
    paged,
  );
  const [, , profileId] = queryKey;
  return {
    profileId,
    basics: {
      ...passed,
      queryKey,
      meta: { offline },
      ...(offline && { gcTime: Infinity }),
      placeholderData: (previous: Data | undefined, from?: { queryKey: ApiKey }) =>
        keepPrevious && from?.queryKey[2] === profileId ? previous : undefined,
    },
  };
}

const sendAfterDrawing: typeof send = (...request) => afterDrawing().then(() => send(...request));

export type ApiQuery<Data> = UseQueryResult<Data, ApiError>;

/** Reads an endpoint as the active profile. With `null` for its arguments, it waits. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  ...[args, options]: ArgsAnd<Args<E> | null, QueryOptions>
): ApiQuery<Reply<E>> {
  const given = (args ?? {}) as AnyArgs;
  const { basics, profileId } = useQueryBasics<object>(endpoint, given, false, options);
  return useQuery<object, ApiError, object, ApiKey>({
    ...basics,
    ...(args === null && { enabled: false }),
    queryFn: ({ signal }) => sendAfterDrawing(endpoint, given, { profileId, signal }) as Promise<object>,
  }) as ApiQuery<Reply<E>>;
}

export interface PagedQuery<Item, FirstPage = Page<Item>> {
  items: Item[];
  /** For what only the first page carries, such as counts. */
  firstPage: FirstPage | undefined;
  /** Nothing has arrived yet. */
  isPending: boolean;
  /** Waiting for the network to come back. */
  isPaused: boolean;
  error: ApiError | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  /** Starts again from the first page. */
  refresh: () => Promise<void>;
  /** Repeats the request that failed. */
  retry: () => void;
}

type ItemOf<E extends Endpoint> = Reply<E> extends Page<infer Item> ? Item : never;

type Pages = InfiniteData<Page<unknown>, string | undefined>;

function startOver(queryKey: ApiKey): Promise<void> {
  queryClient.setQueryData<Pages>(
    queryKey,
    (list) => list && { pages: list.pages.slice(0, 1), pageParams: [undefined] },
  );
  return queryClient.invalidateQueries({ queryKey, exact: true });
}

/** A refresh takes the place of the request for a page, whichever began first, so it is then made again. */
async function addPage(list: UseInfiniteQueryResult<Pages, ApiError>): Promise<void> {
  const after = await list.fetchNextPage({ cancelRefetch: false });
  if (after.isSuccess && after.hasNextPage && after.data.pages.length === list.data?.pages.length)
    await addPage(after);
}

function pagingOf(endpoint: Endpoint, args: AnyArgs, profileId: string | null, ask: typeof send) {
  return {
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<unknown>) => page.nextCursor,
    queryFn({ pageParam: cursor, signal }: QueryFunctionContext<ApiKey, string | undefined>) {
      // A short first page shows soonest. After it, long pages interrupt a scroll less often.
      const query = { ...(cursor && { limit: LIMITS.pageSizeMax }), ...args.query, cursor };
      return ask(endpoint, { ...args, query }, { profileId, signal }) as Promise<Page<unknown>>;
    },
  };
}

/** Asks for the first page of a list that `usePagedQuery` is about to read with the same arguments. */
export function prefetchList<E extends Endpoint>(endpoint: E, args: Args<E>): void {
  const queryKey = keyOf(endpoint, activeProfileId(), args as AnyArgs, true);
  void queryClient.prefetchInfiniteQuery({
    queryKey,
    ...pagingOf(endpoint, args as AnyArgs, queryKey[2], send),
  });
}

/** Reads a list page by page, as the active profile. With `null` for its arguments, it waits. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  ...[args, options]: ArgsAnd<Args<E> | null, QueryOptions>
): PagedQuery<ItemOf<E>, Reply<E>> {
  const given = (args ?? {}) as AnyArgs;
  const { basics, profileId } = useQueryBasics<Pages>(endpoint, given, true, options);
  const list = useInfiniteQuery<Page<unknown>, ApiError, Pages, ApiKey, string | undefined>({
    ...basics,
    ...(args === null && { enabled: false }),
    // A list must not move under someone who only glanced at another app.
    refetchOnWindowFocus: false,
    ...pagingOf(endpoint, given, profileId, sendAfterDrawing),
  });

  const { queryKey } = basics;
  const hasExpired = list.error?.code === 'cursor_expired';
  useEffect(() => {
    if (hasExpired) void startOver(queryKey);
  }, [hasExpired, queryKey]);

  // Offline, the earlier results would stay for good, as if they answered the new search.
  const isStranded = list.isPlaceholderData && list.isPaused;
  const pages = isStranded ? undefined : list.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return {
    items: items as ItemOf<E>[],
    firstPage: pages?.[0] as Reply<E> | undefined,
    isPending: list.isPending || isStranded,
    isPaused: list.isPaused,
    error: list.error,
    hasMore: list.hasNextPage,
    isLoadingMore: list.isFetchingNextPage,
    loadMore: () => {
      if (list.hasNextPage && !list.isError && !list.isPlaceholderData && !list.isFetchingNextPage)
        void addPage(list);
    },
    refresh: () => startOver(queryKey),
    retry: () => void (list.isFetchNextPageError ? list.fetchNextPage() : list.refetch()),
  };
}
