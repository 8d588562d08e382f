import type { Endpoint, Reply, Topic } from '@creative-network/contract';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import type { AnyArgs, Args } from './apiClient';
import { ApiError } from './apiError';
import { activeProfileId } from './sessionState';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 1 && error instanceof ApiError && error.isTemporary },
    // A write made offline fails at once with a toast. Only the outboxes queue.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** The profile that asked is part of the key, so a slow reply cannot land in another profile's cache. */
export type ApiKey = readonly [
  topic: Topic,
  path: string,
  profileId: string | null,
  args: AnyArgs,
  paged: boolean,
];

export function keyOf(endpoint: Endpoint, profileId: string | null, args: AnyArgs, paged: boolean): ApiKey {
  return [endpoint.topic, endpoint.path, endpoint.access ? null : profileId, args, paged];
}

/** Refetches what is on screen from these topics, and marks the rest of them stale, for every profile. */
export async function refreshTopics(...topics: Topic[]): Promise<void> {
  await queryClient.invalidateQueries({ predicate: ({ queryKey }) => topics.includes(queryKey[0] as Topic) });
}

/** Hands a read the reply that is already known, so that its screen opens with it and checks it afterwards. */
export function primeCached<E extends Endpoint>(endpoint: E, args: Args<E>, reply: Reply<E>): void {
  queryClient.setQueryData<unknown>(keyOf(endpoint, activeProfileId(), args as AnyArgs, false), reply, {
    updatedAt: 0,
  });
}

/** Rewrites one profile's cached replies from an endpoint. For a list, `update` gets each page in turn. */
export function updateCached<E extends Endpoint>(
  endpoint: E,
  update: (reply: Reply<E>, args: Args<E>, pageIndex: number) => Reply<E>,
  profileId: string | null = activeProfileId(),
): void {
  const prefix = keyOf(endpoint, profileId, {}, false).slice(0, 3);
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: prefix })) {
    if (state.data === undefined) continue;
    const [, , , args, paged] = queryKey as ApiKey;
    const rewrite = (reply: unknown, index = 0): Reply<E> =>
      update(reply as Reply<E>, args as Args<E>, index);
    const list = state.data as InfiniteData<unknown>;
    queryClient.setQueryData<unknown>(
      queryKey,
      paged ? { ...list, pages: list.pages.map(rewrite) } : rewrite(state.data),
      {
        updatedAt: state.dataUpdatedAt,
      },
    );
  }
}
