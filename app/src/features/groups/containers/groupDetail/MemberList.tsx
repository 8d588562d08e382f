import { api, type Group, type GroupMember, type Membership } from '@creative-network/contract';
import type { ReactElement, ReactNode } from 'react';
import { Button, confirm, EmptyState, PagedList, PersonRow, StatusPill } from '@/shared/components';
import { isolate, useApiMutation, usePagedQuery } from '@/shared/services';

const EMPTY_TITLES = {
  active: 'No members yet',
  invited: 'No open invitations',
  removed: 'Nobody has been removed',
};

interface MemberListProps {
  group: Group;
  status: Membership['status'];
  header: ReactNode;
}

export function MemberList({ group: { id, membership }, status, header }: MemberListProps): ReactElement {
  const members = usePagedQuery(api.listGroupMembers, { params: { id }, query: { status } });
  const remove = useApiMutation(api.removeGroupMember);
  const inviteBack = useApiMutation(api.inviteToGroup, { successMessage: 'Invitation sent' });

  async function askToRemove({ profileId, profile }: GroupMember): Promise<void> {
    const confirmed = await confirm({
      title: `Remove ${isolate(profile.displayName)}?`,
      message: 'They lose the group and its chat, and only an admin can invite them back.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) remove.mutate({ params: { id, profileId } });
  }

  function control(member: GroupMember): ReactNode {
    if (member.role === 'admin') return <StatusPill label="Admin" />;
    if (membership?.role !== 'admin') return null;
    const { profileId } = member;
    const { label, onPress } = {
      active: { label: 'Remove', onPress: () => askToRemove(member) },
      invited: { label: 'Withdraw', onPress: () => remove.mutate({ params: { id, profileId } }) },
      removed: {
        label: 'Invite back',
        onPress: () => inviteBack.mutate({ params: { id }, body: { profileId } }),
      },
    }[member.status];
    return (
      <Button
        small
        variant="outline"
        label={label}
        accessibilityLabel={`${label}: ${member.profile.displayName}`}
        onPress={onPress}
      />
    );
  }

  return (
    <PagedList
      query={members}
      header={header}
      keyOf={(member) => member.profileId}
      renderItem={(member) => (
        <PersonRow
          profile={member.profile}
          subtitle={`@${member.profile.handle}`}
          trailing={control(member)}
        />
      )}
      empty={<EmptyState icon="people-outline" title={EMPTY_TITLES[status]} />}
    />
  );
}
