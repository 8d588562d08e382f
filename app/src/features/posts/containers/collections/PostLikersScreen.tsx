import { api } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { EmptyState, PagedList, PersonRow, Screen } from '@/shared/components';
import { goBack, type ScreenProps } from '@/shared/routes';
import { usePagedQuery } from '@/shared/services';

export function PostLikersScreen({ route }: ScreenProps<'PostLikers'>): ReactElement {
  const likers = usePagedQuery(api.listLikers, { params: { id: route.params.postId } });
  return (
    <Screen title="Likes">
      <PagedList
        query={likers}
        renderItem={(profile) => <PersonRow profile={profile} />}
        empty={
          <EmptyState
            icon="heart-outline"
            title="No likes yet"
            action={{ label: 'Back to the post', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
