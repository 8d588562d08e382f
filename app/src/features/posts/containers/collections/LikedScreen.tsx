import { api } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '@/shared/components';
import { openScreen } from '@/shared/routes';
import { usePagedQuery } from '@/shared/services';
import { TileGrid } from '../../components/TileGrid';
import { PostTile } from '../PostTile';

export function LikedScreen(): ReactElement {
  const liked = usePagedQuery(api.listLiked);
  return (
    <Screen wide title="Liked">
      <TileGrid
        query={liked}
        renderTile={(post, width) => <PostTile post={post} width={width} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title="Nothing liked yet"
            message="Work that you like collects here. Only you see this page."
            action={{ label: 'Open Discovery', onPress: () => openScreen('Discovery') }}
          />
        }
      />
    </Screen>
  );
}
