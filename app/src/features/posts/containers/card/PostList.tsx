import type { Post } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { PagedList, type PagedListProps } from '@/shared/components';
import { PostSkeleton } from '../../components/PostSkeleton';
import { PostCard } from './PostCard';

type PostListProps = Omit<PagedListProps<Post>, 'renderItem'> & { hideGroup?: boolean };

/** A card is recycled only into one of the same build. */
function buildOf(post: Post): string {
  return post.sharedPostId ? 'share' : (post.media[0]?.kind ?? 'text');
}

export function PostList({ hideGroup, ...list }: PostListProps): ReactElement {
  return (
    <PagedList
      inset={0}
      skeleton={<PostSkeleton />}
      getItemType={buildOf}
      {...list}
      renderItem={(post) => <PostCard post={post} hideGroup={hideGroup} />}
    />
  );
}
