import { api } from '@creative-network/contract';
import { useState, type ReactElement } from 'react';
import { ConnectionPicker } from '@/features/network';
import { Button, PersonRow, StatusPill } from '@/shared/components';
import { useApiMutation, usePagedQuery } from '@/shared/services';

interface InviteSheetProps {
  groupId: string;
  visible: boolean;
  onClose: () => void;
}

export function InviteSheet({ groupId, visible, onClose }: InviteSheetProps): ReactElement {
  const params = { id: groupId };
  const members = usePagedQuery(api.listGroupMembers, visible ? { params, query: { limit: 50 } } : null);
  const invited = usePagedQuery(
    api.listGroupMembers,
    visible ? { params, query: { status: 'invited', limit: 50 } } : null,
  );
  const [justInvited, setJustInvited] = useState<string[]>([]);
  const invite = useApiMutation(api.inviteToGroup, {
    onSuccess: (_reply, { body }) => setJustInvited((earlier) => [...earlier, body.profileId]),
  });

  // Past the first pages a member shows an Invite button, which the server takes as already done.
  function standingOf(profileId: string): string | undefined {
    if (members.items.some((member) => member.profileId === profileId)) return 'Member';
    const isInvited =
      justInvited.includes(profileId) || invited.items.some((member) => member.profileId === profileId);
    return isInvited ? 'Invited' : undefined;
  }

  return (
    <ConnectionPicker
      title="Invite to the group"
      visible={visible}
      onClose={() => {
        setJustInvited([]);
        onClose();
      }}
      renderPerson={(profile) => {
        const standing = standingOf(profile.id);
        const button = (
          <Button
            small
            label="Invite"
            accessibilityLabel={`Invite ${profile.displayName}`}
            loading={invite.pendingArgs?.body.profileId === profile.id}
            onPress={() => invite.mutate({ params, body: { profileId: profile.id } })}
          />
        );
        return (
          <PersonRow
            profile={profile}
            subtitle={`@${profile.handle}`}
            onPress={null}
            trailing={standing ? <StatusPill label={standing} /> : button}
          />
        );
      }}
    />
  );
}
