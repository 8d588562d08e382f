import { api } from '@creative-network/contract';
import type { ReactElement } from 'react';
import { Button, EmptyState, PagedList, PersonRow, Screen } from '@/shared/components';
import { useApiMutation, usePagedQuery } from '@/shared/services';
import { SHOWN_IN } from '../../services/hiding';

export function BlockedScreen(): ReactElement {
  const blocks = usePagedQuery(api.listBlocks);
  const unblock = useApiMutation(api.unblockProfile, {
    refresh: [...SHOWN_IN.profile, 'search'],
    successMessage: 'Unblocked',
  });

  return (
    <Screen title="Blocked">
      <PagedList
        query={blocks}
        keyOf={({ profile }) => profile.id}
        renderItem={({ profile }) => (
          <PersonRow
            profile={profile}
            subtitle={`@${profile.handle}`}
            onPress={null}
            trailing={
              <Button
                small
                variant="outline"
                label="Unblock"
                accessibilityLabel={`Unblock ${profile.displayName}`}
                loading={unblock.pendingArgs?.params.profileId === profile.id}
                onPress={() => unblock.mutate({ params: { profileId: profile.id } })}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="ban-outline"
            title="Nobody is blocked"
            message="To block someone, open the menu on their profile or on one of their posts."
          />
        }
      />
    </Screen>
  );
}
