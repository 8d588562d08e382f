import { api, type Post } from '@creative-network/contract';
import { useEffect } from 'react';
import { useActiveProfile, useApiQuery, type ApiQuery } from '@/shared/services';
import { changeCachedPost, useCachedPost } from './cachedPosts';

/** One post. It shows at once from any list that has it, and those lists take on what the server then says. */
export function usePost(postId: string): ApiQuery<Post> {
  const profileId = useActiveProfile().id;
  const query = useApiQuery(api.getPost, { params: { id: postId } });
  const listed = useCachedPost(profileId, query.data ? null : postId);

  const fresh = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;
  useEffect(() => {
    if (fresh) changeCachedPost(profileId, fresh.id, fresh);
  }, [profileId, fresh]);

  return listed ? ({ ...query, data: listed } as ApiQuery<Post>) : query;
}
