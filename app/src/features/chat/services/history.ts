import { api, type Endpoint, type Message } from '@creative-network/contract';
import { queryClient, updateCached } from '@/shared/services';

const queriesOf = ({ topic, path }: Endpoint): { queryKey: string[] } => ({ queryKey: [topic, path] });

/** A request that is under way may have been answered before the change, so it starts again. */
export async function refetch(endpoint: Endpoint): Promise<void> {
  await queryClient.cancelQueries(queriesOf(endpoint));
  await queryClient.invalidateQueries(queriesOf(endpoint));
}

/** Puts a message that came over the socket into that profile's loaded history. */
export function addToHistory(profileId: string, message: Message): void {
  updateCached(
    api.listMessages,
    (page, { params }, pageIndex) => {
      if (params.id !== message.conversationId || pageIndex > 0) return page;
      const others = page.items.filter(({ id }) => id !== message.id);
      return { ...page, items: [message, ...others].sort((a, b) => b.sequence - a.sequence) };
    },
    profileId,
  );
  if (queryClient.isFetching(queriesOf(api.listMessages)) > 0) void refetch(api.listMessages);
}
